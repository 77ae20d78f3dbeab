import pytest

from baytain.adapters.delivery import DeliveryError
from baytain.adapters.sms import GatewaySmsSender
from tests.support.local_servers import LOOPBACK_HOST, bind_unused_port, get_port
from tests.support.sign_in import request_code

PHONE_NUMBER = "+923001234567"


def get_gateway_url(port):
    return f"http://{LOOPBACK_HOST}:{port}"


@pytest.mark.parametrize(("token", "expected_header"), [("secret", "Bearer secret"), ("", None)])
def test_message_is_posted_as_json(mock_server, token, expected_header):
    mock_server.set_response("POST /", {}, 202)

    GatewaySmsSender(mock_server.url, token).send_sms(PHONE_NUMBER, "کوڈ 123456")

    [request] = mock_server.requests
    assert request.headers.get("Authorization") == expected_header
    assert request.json == {"recipient": PHONE_NUMBER, "text": "کوڈ 123456"}


@pytest.mark.parametrize("status_code", [302, 307, 401, 500])
def test_non_2xx_status_raises_delivery_error(mock_server, status_code):
    mock_server.set_response("POST /", {}, status_code, {"Location": mock_server.url})

    with pytest.raises(DeliveryError, match=f"status {status_code}"):
        GatewaySmsSender(mock_server.url).send_sms(PHONE_NUMBER, "Text")


def test_unreachable_gateway_fails_code_request(test_client, adapters):
    with bind_unused_port() as bound_socket:
        adapters.sms_sender = GatewaySmsSender(get_gateway_url(get_port(bound_socket)))

        response = request_code(test_client, PHONE_NUMBER)

    assert response.json["code"] == "sign_in_code_delivery_failed"


def test_failure_is_logged_without_phone_number(test_client, adapters, mock_server, caplog):
    mock_server.set_response("POST /", {}, 500)
    adapters.sms_sender = GatewaySmsSender(mock_server.url)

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
