"""Read by `gunicorn` from the working directory. Pass --bind and --workers on the command line."""

import gc

from gunicorn.config import Config
from gunicorn.glogging import Logger
from gunicorn.workers.base import Worker

from baytain.deployment.structured_logging import JsonFormatter


class JsonLogger(Logger):
    def setup(self, cfg: Config) -> None:
        super().setup(cfg)
        for handler in self.error_log.handlers:
            handler.setFormatter(JsonFormatter())


wsgi_app = "baytain.wsgi:app"
worker_class = "gevent"
# Each open WebSocket occupies one connection; the default limit is 1,000.
worker_connections = 10_000
# gevent must patch the standard library before psycopg is imported, or queries block the worker.
preload_app = False
# Long enough to close worker_connections sockets and to finish the requests in progress.
graceful_timeout = 45
# Longer than a proxy's usual 60 s, so that the proxy never reuses a connection as it closes.
keepalive = 75
# Only TRUSTED_PROXY_COUNT decides which X-Forwarded headers apply.
forwarded_allow_ips = ""
control_socket_disable = True
logger_class = JsonLogger
# The application logs each request. gunicorn's access log would record signed URLs.
accesslog = None


def post_worker_init(worker: Worker) -> None:
    # Imported here, after gevent has patched the worker.
    from baytain.deployment.worker_tasks import start_worker_tasks

    start_worker_tasks(worker)
    # A full garbage collection pauses every request. This makes it skip the imported modules.
    gc.freeze()
