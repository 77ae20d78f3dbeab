from threading import Thread

import pytest
from werkzeug import Request, Response
from werkzeug.serving import make_server

from baytain.adapters.delivery import DeliveryError
from baytain.adapters.sms import GatewaySmsSender
from tests.support.local_servers import LOOPBACK_HOST, bind_unused_port, get_port
from tests.support.sign_in import request_code

PHONE_NUMBER = "+923001234567"


class MockGateway:
    def __init__(self):
        self.status_code = 202
        self.requests = []
        self.server = make_server(LOOPBACK_HOST, 0, Request.application(self.handle_request))
        self.url = get_gateway_url(self.server.port)

    def handle_request(self, request):
        self.requests.append((request.headers.get("Authorization"), request.json))
        return Response(status=self.status_code, headers={"Location": self.url})


def get_gateway_url(port):
    return f"http://{LOOPBACK_HOST}:{port}/messages"


@pytest.fixture(autouse=True)
def direct_connection(monkeypatch):
    monkeypatch.setenv("no_proxy", LOOPBACK_HOST)


@pytest.fixture
def gateway():
    mock_gateway = MockGateway()
    Thread(target=mock_gateway.server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    yield mock_gateway
    mock_gateway.server.shutdown()


@pytest.mark.parametrize(("token", "expected_header"), [("secret", "Bearer secret"), ("", None)])
def test_message_is_posted_as_json(gateway, token, expected_header):
    GatewaySmsSender(gateway.url, token).send_sms(PHONE_NUMBER, "کوڈ 123456")

    assert gateway.requests == [
        (expected_header, {"recipient": PHONE_NUMBER, "text": "کوڈ 123456"})
    ]


@pytest.mark.parametrize("status_code", [302, 307, 401, 500])
def test_non_2xx_status_raises_delivery_error(gateway, status_code):
    gateway.status_code = status_code

    with pytest.raises(DeliveryError, match=f"status {status_code}"):
        GatewaySmsSender(gateway.url).send_sms(PHONE_NUMBER, "Text")


def test_unreachable_gateway_fails_code_request(test_client, adapters):
    with bind_unused_port() as bound_socket:
        adapters.sms_sender = GatewaySmsSender(get_gateway_url(get_port(bound_socket)))

        response = request_code(test_client, PHONE_NUMBER)

    assert response.json["code"] == "sign_in_code_delivery_failed"


def test_failure_is_logged_without_phone_number(test_client, adapters, gateway, caplog):
    gateway.status_code = 500
    adapters.sms_sender = GatewaySmsSender(gateway.url)

    request_code(test_client, PHONE_NUMBER)

    assert "status 500" in caplog.text
    assert PHONE_NUMBER not in caplog.text


def test_unresponsive_gateway_times_out(monkeypatch):
    monkeypatch.setattr("baytain.adapters.sms.DELIVERY_TIMEOUT_SECONDS", 0.05)
    with bind_unused_port() as bound_socket:
        bound_socket.listen()
        sender = GatewaySmsSender(get_gateway_url(get_port(bound_socket)))

        with pytest.raises(DeliveryError, match="Timeout"):
            sender.send_sms(PHONE_NUMBER, "Text")
