from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import delete, text
from websocket import ABNF

from baytain.database import db
from baytain.models.accounts import AuthSession
from baytain.realtime.input_limit import MAX_CONNECTION_INPUT_BYTES
from baytain.realtime.server import MAX_PACKET_BYTES
from tests.support.clients import HAS_BLOCKED_QUERY_STATEMENT
from tests.support.waiting import wait_until
from tests.support.websocket_client import TRANSPORT_ERRORS, SocketRejectedError

pytestmark = pytest.mark.system_clock


def send_unfinished_packet(client, byte_count):
    fragment = b"a" * 32 * 1024
    for index in range(byte_count // len(fragment)):
        opcode = ABNF.OPCODE_CONT if index else ABNF.OPCODE_TEXT
        client.connection.send_frame(ABNF.create_frame(fragment, opcode, fin=0))


def test_revocation_without_redis_disconnects_socket(server, token):
    with server.connect_socket(token) as client:
        db.session.execute(delete(AuthSession))
        db.session.commit()

        with pytest.raises(SocketRejectedError):
            client.receive_event()


def test_oversized_packet_closes_socket(server, token):
    with server.connect_socket(token) as client, pytest.raises(TRANSPORT_ERRORS):
        client.emit_event("message:send", "a" * MAX_PACKET_BYTES)


def test_unfinished_packet_is_not_buffered_without_limit(server, token):
    with server.connect_socket(token) as client, pytest.raises(TRANSPORT_ERRORS):
        # The factor covers the kernel's socket buffers.
        send_unfinished_packet(client, 16 * MAX_CONNECTION_INPUT_BYTES)


def test_websocket_compression_is_declined(server, token):
    header = {"Sec-WebSocket-Extensions": "permessage-deflate"}

    with server.connect_socket(token, header=header) as client:
        assert "sec-websocket-extensions" not in client.connection.getheaders()


def test_chunked_body_is_read_only_up_to_limit(server):
    chunks = iter([b'{"phoneOrEmail": "', b"a" * 70_000, b'"}'])

    response = server.send_request(
        "POST", "/auth/request", data=chunks, headers={"Content-Type": "application/json"}
    )

    # The truncated body is not JSON. All of it would give an error on the field.
    assert response.json()["code"] == "invalid_input"


def test_shutdown_closes_sockets_and_finishes_requests(run_server, tmp_path, token):
    with (
        ThreadPoolExecutor() as executor,
        run_server(tmp_path) as server,
        server.connect_socket(token) as client,
    ):
        db.session.execute(text("LOCK TABLE blocks"))
        # Both clients close their connection, or gunicorn would wait until graceful_timeout.
        pending_response = executor.submit(
            server.send_request, "GET", "/blocks", token, headers={"Connection": "close"}
        )
        wait_until(lambda: db.session.scalar(HAS_BLOCKED_QUERY_STATEMENT))

        server.process.terminate()

        with pytest.raises(TRANSPORT_ERRORS):
            client.receive_event()
        client.connection.shutdown()
        db.session.rollback()
        assert pending_response.result().status_code == 200
        assert server.wait_for_exit() == 0
        # A worker that the master kills at graceful_timeout does not log this.
        assert server.list_log_entries("Worker exiting")
