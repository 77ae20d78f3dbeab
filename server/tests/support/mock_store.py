"""A local HTTP server in place of a store's API, and a stub in place of a verifier."""

import json
from contextlib import contextmanager
from datetime import timedelta
from decimal import Decimal
from threading import Thread

from werkzeug import Request, Response
from werkzeug.serving import make_server

from baytain.adapters.receipts import Price, StoreSubscription, SubscriptionState
from baytain.clock import get_current_time
from baytain.models.purchases import Store
from tests.support.local_servers import LOOPBACK_HOST
from tests.support.waiting import TIMEOUT_SECONDS


class MockStore:
    def __init__(self):
        self.requests = []
        self._responses = {}
        self.server = make_server(LOOPBACK_HOST, 0, Request.application(self._handle_request))
        self.url = f"http://{LOOPBACK_HOST}:{self.server.port}"

    def set_response(self, route, body, status_code=200):
        """route has the form "GET /path"."""
        self._responses[route] = Response(json.dumps(body), status_code)

    def list_requests(self, route):
        return [request for request in self.requests if get_route(request) == route]

    def _handle_request(self, request):
        request.get_data(parse_form_data=True)
        self.requests.append(request)
        return self._responses.get(get_route(request), Response(status=501))


def get_route(request):
    return f"{request.method} {request.path}"


@contextmanager
def run_mock_store(monkeypatch):
    monkeypatch.setenv("no_proxy", LOOPBACK_HOST)
    monkeypatch.setattr("baytain.adapters.store_requests.STORE_TIMEOUT_SECONDS", TIMEOUT_SECONDS)
    store = MockStore()
    Thread(target=store.server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    yield store
    store.server.shutdown()


def build_subscription(state=SubscriptionState.ACTIVE, remaining_time=timedelta(days=30)):
    period_end = None if remaining_time is None else get_current_time() + remaining_time
    return StoreSubscription("1000", state, period_end, Price(Decimal("2.99"), "KWD"))


class StubVerifier:
    """Returns or raises result: a subscription, an error, or a function of the receipt."""

    def __init__(self):
        self.result = build_subscription()
        self.receipts = []

    def verify_receipt(self, receipt, user_id):
        self.receipts.append(receipt)
        result = self.result(receipt) if callable(self.result) else self.result
        if isinstance(result, Exception):
            raise result
        return result


def install_stub_verifier(adapters):
    verifier = StubVerifier()
    adapters.receipt_verifiers = {Store.APP_STORE: verifier}
    return verifier
