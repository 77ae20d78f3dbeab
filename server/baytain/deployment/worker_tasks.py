"""The background tasks of one gunicorn worker."""

import gevent
from gunicorn.workers.base import Worker

from baytain.deployment.structured_logging import log_uncaught_exception
from baytain.realtime.local_sockets import close_all_sockets, monitor_revocations

SHUTDOWN_POLL_INTERVAL_SECONDS = 0.5


def start_worker_tasks(worker: Worker) -> None:
    # gevent's own method prints the exception's message and the greenlet's arguments.
    gevent.get_hub().print_exception = (  # type: ignore[method-assign]
        lambda context, t, v, tb: log_uncaught_exception(
            v if isinstance(v, BaseException) else None
        )
    )
    gevent.spawn(monitor_revocations, worker.wsgi)
    gevent.spawn(_close_sockets_during_shutdown, worker)


def _close_sockets_during_shutdown(worker: Worker) -> None:
    """gunicorn waits for each open connection, and a WebSocket never ends by itself."""
    while True:
        gevent.sleep(SHUTDOWN_POLL_INTERVAL_SECONDS)
        # Repeated, because the worker accepts connections for another second.
        if not worker.alive:
            close_all_sockets()
