import json
from threading import Thread

import pytest
from werkzeug import Request, Response
from werkzeug.serving import make_server

from tests.support.local_servers import LOOPBACK_HOST
from tests.support.waiting import TIMEOUT_SECONDS


class MockHttpServer:
    """Replaces the API of a store or an SMS gateway."""

    def __init__(self):
        self.requests = []
        self._responses = {}
        self.server = make_server(LOOPBACK_HOST, 0, Request.application(self._handle_request))
        self.url = f"http://{LOOPBACK_HOST}:{self.server.port}"

    def set_response(self, route, body, status_code=200, headers=None):
        """route has the form "GET /path"."""
        self._responses[route] = Response(json.dumps(body), status_code, headers)

    def list_requests(self, route):
        return [request for request in self.requests if get_route(request) == route]

    def _handle_request(self, request):
        request.get_data(parse_form_data=True)
        self.requests.append(request)
        return self._responses.get(get_route(request), Response(status=501))


def get_route(request):
    return f"{request.method} {request.path}"


@pytest.fixture(autouse=True)
def direct_connection(monkeypatch):
    monkeypatch.setenv("no_proxy", LOOPBACK_HOST)


@pytest.fixture
def mock_server(monkeypatch):
    monkeypatch.setattr("baytain.adapters.store_requests.STORE_TIMEOUT_SECONDS", TIMEOUT_SECONDS)
    mock_server = MockHttpServer()
    Thread(target=mock_server.server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    yield mock_server
    mock_server.server.shutdown()
