import json
import socket
from urllib.parse import urlsplit

import pytest
from sqlalchemy import text

from baytain.database import db
from dev.factories.pairs import create_conversation
from tests.support.chat import send_message
from tests.support.images import encode_image
from tests.support.local_servers import LOOPBACK_HOST
from tests.support.smtp_inbox import UNKNOWN_RECIPIENT, run_smtp_inbox
from tests.support.waiting import TIMEOUT_SECONDS, wait_until

pytestmark = pytest.mark.system_clock

EMAIL_ADDRESS = "private-address@example.com"
PRIVATE_TEXT = "private-text"


def read_log(server):
    """Return the log up to now. Parsing it verifies that each line is JSON."""
    request_id = server.send_request("GET", "/health").headers["X-Request-Id"]
    wait_until(lambda: request_id in "".join(server.log_lines))
    return json.dumps(server.list_log_entries())


def request_code(server, identifier):
    return server.send_request("POST", "/auth/request", json={"phoneOrEmail": identifier})


@pytest.fixture
def reject_inserts():
    """Make PostgreSQL reject messages and reports, with an error that quotes the row."""

    def alter_tables(action):
        for table_name in ("messages", "reports"):
            db.session.execute(text(f"ALTER TABLE {table_name} {action}"))
        db.session.commit()

    alter_tables("ADD CONSTRAINT always_false CHECK (false)")
    yield
    alter_tables("DROP CONSTRAINT always_false")


def test_request_is_logged_with_its_id_and_route(server):
    request_id = server.send_request("GET", "/profiles/1").headers["X-Request-Id"]

    entries = json.loads(read_log(server))

    [entry] = [entry for entry in entries if entry.get("request_id") == request_id]
    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/profiles/<id>", 401)


def test_sign_in_logs_no_address_code_or_token(server, smtp_port):
    with run_smtp_inbox(smtp_port) as inbox:
        request_code(server, EMAIL_ADDRESS)
    body = {"phoneOrEmail": EMAIL_ADDRESS, "code": inbox.latest_code}
    token = server.send_request("POST", "/auth/verify", json=body).json()["token"]
    with server.connect_socket(token):
        server.send_request("GET", "/me", token)

    entries = json.loads(read_log(server))

    # Either number could contain the code by chance.
    log = json.dumps([entry | {"pid": None, "request_id": None} for entry in entries])
    assert [value for value in (EMAIL_ADDRESS, inbox.latest_code, token) if value in log] == []


def test_smtp_rejection_logs_no_address(server, smtp_port):
    with run_smtp_inbox(smtp_port):
        request_code(server, UNKNOWN_RECIPIENT)

    log = read_log(server)

    assert "SMTPRecipientsRefused" in log
    assert UNKNOWN_RECIPIENT not in log


def test_file_request_logs_no_signed_url(server, token):
    profile = server.send_request("POST", "/photos", token, files={"photo": encode_image()}).json()
    path = urlsplit(profile["photos"][0]["fullUrl"]).path

    server.send_request("GET", path).raise_for_status()

    assert path.rpartition(".")[2] not in read_log(server)


@pytest.mark.usefixtures("reject_inserts")
def test_database_error_in_route_logs_no_row(server, token, male_candidate):
    db.session.commit()
    body = {"clientId": "report-1", "targetProfileId": str(male_candidate.id), "reason": "fake"}

    response = server.send_request("POST", "/reports", token, json=body | {"text": PRIVATE_TEXT})

    entry = server.wait_for_log_entry("Exception in reports.submit_report")
    assert entry["request_id"] == response.headers["X-Request-Id"]
    assert entry["exceptions"][1]["constraint"] == "always_false"
    assert PRIVATE_TEXT not in read_log(server)


@pytest.mark.usefixtures("reject_inserts")
def test_database_error_in_event_logs_no_row(server, token, female_candidate, male_candidate):
    conversation = create_conversation(female_candidate, male_candidate)
    db.session.commit()

    with server.connect_socket(token) as client:
        send_message(client, conversation, body=PRIVATE_TEXT)

    log = read_log(server)
    assert "Handler of message:send failed" in log
    assert PRIVATE_TEXT not in log


def test_malformed_packet_is_not_logged(server, token):
    with server.connect_socket(token) as client:
        client.connection.send(f'42{{"{PRIVATE_TEXT}": 1}}')
        client.emit_event("message:send", PRIVATE_TEXT)

    log = read_log(server)

    assert "message handler error" in log
    assert PRIVATE_TEXT not in log


@pytest.mark.parametrize(
    "request_head",
    [
        f"GET /files/photos/{PRIVATE_TEXT}",
        f"GET / HTTP/1.1\r\nHost: localhost\r\nAuthorization Bearer {PRIVATE_TEXT}",
        f"GET /{PRIVATE_TEXT}?query={PRIVATE_TEXT} HTTP/1.1\r\nHost: localhost",
    ],
    ids=["request-line", "header", "unknown-url"],
)
def test_invalid_request_is_not_quoted(server, request_head):
    with socket.create_connection((LOOPBACK_HOST, server.port), TIMEOUT_SECONDS) as connection:
        connection.sendall(f"{request_head}\r\n\r\n".encode())
        connection.recv(1024)

    assert PRIVATE_TEXT not in read_log(server)
