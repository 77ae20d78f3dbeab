"""Clients that authenticate as a member, which is a User or a candidate's Profile."""

from concurrent.futures import ThreadPoolExecutor
from contextvars import Context
from functools import partial, partialmethod
from threading import Barrier

from sqlalchemy import text
from werkzeug import Response

from baytain.database import commit_transaction, db
from baytain.models.profiles import Profile
from baytain.operations.sessions import create_session_token
from baytain.realtime.publishing import socketio
from tests.support.waiting import wait_until

HAS_BLOCKED_QUERY_STATEMENT = text(
    "SELECT EXISTS (SELECT FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


def create_token(member):
    return create_session_token(member.user if isinstance(member, Profile) else member)


def call_server(function):
    """Commit the test's rows, call function with its own database session, then expire them."""
    db.session.commit()
    result = Context().run(function)
    db.session.expire_all()
    return result


def run_concurrently(functions):
    """Call each function on its own thread and database connection, all at the same moment."""
    barrier = Barrier(len(functions))

    def call_after_barrier(function):
        barrier.wait()
        return Context().run(function)

    with ThreadPoolExecutor(len(functions)) as executor:
        results = call_server(lambda: list(executor.map(call_after_barrier, functions)))
    # A deadlock rolls one request back, which would satisfy most assertions about the final state.
    assert all(result.status_code < 500 for result in results if isinstance(result, Response))
    return results


def call_during_transaction(function, finish_transaction=lambda: None):
    """Call function, and commit the test's transaction once function waits for one of its locks."""
    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(Context().run, function)
        try:
            wait_until(lambda: future.done() or db.session.scalar(HAS_BLOCKED_QUERY_STATEMENT))
            finish_transaction()
            commit_transaction()
        finally:
            # After an error, the executor would otherwise wait for function indefinitely.
            db.session.rollback()
    db.session.expire_all()
    return future.result()


class ApiClient:
    def __init__(self, app):
        self.app = app

    def prepare_request(
        self, method, path, member=None, *, token=None, acting_for=None, params=None, **options
    ):
        """Return a function that sends the request. options go to Werkzeug's test client."""
        token = create_token(member) if member else token
        if token:
            options["headers"] = {"Authorization": f"Bearer {token}", **options.get("headers", {})}
        if acting_for:
            params = {"actingProfileId": acting_for.id, **(params or {})}
        return partial(
            self.app.test_client().open, path, method=method, query_string=params, **options
        )

    def send_request(self, method, path, member=None, **options):
        return call_server(self.prepare_request(method, path, member, **options))

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")

    def connect_socket(self, member=None, *, token=None):
        return SocketClient(self.app, create_token(member) if member else token)


class SocketClient:
    def __init__(self, app, token):
        self._client = call_server(lambda: socketio.test_client(app, auth={"token": token}))

    @property
    def is_connected(self):
        return self._client.is_connected()

    def prepare_event(self, event_name, payload):
        """Return a function that emits the event and returns its acknowledgement."""
        return partial(self._client.emit, event_name, payload, callback=True)

    def emit_event(self, event_name, payload):
        return call_server(self.prepare_event(event_name, payload))

    def list_event_names(self):
        return [packet["name"] for packet in self._client.queue]

    def list_payloads(self, event_name):
        return [packet["args"][0] for packet in self._client.queue if packet["name"] == event_name]
