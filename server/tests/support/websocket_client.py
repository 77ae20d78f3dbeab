"""A blocking Socket.IO client. python-socketio's handles each event on a new thread, unordered."""

import json
import time
from collections import deque
from typing import Any, Self

import websocket

from tests.support.local_servers import LOOPBACK_HOST
from tests.support.waiting import TIMEOUT_SECONDS

# Engine.IO packet types. Type 4 is followed by a Socket.IO packet type.
OPEN, CLOSE, PING, PONG = "0", "1", "2", "3"
CONNECT, DISCONNECT, EVENT, ACKNOWLEDGEMENT, CONNECT_ERROR = "40", "41", "42", "43", "44"
# One id suffices, because emit_event waits for each acknowledgement.
ACKNOWLEDGEMENT_ID = "1"

TRANSPORT_ERRORS = (ConnectionError, websocket.WebSocketConnectionClosedException)


class SocketRejectedError(Exception):
    """The server rejected or ended the session, as opposed to closing the transport."""


class WebSocketClient:
    def __init__(self, port: int, token: str, **options: Any) -> None:
        self._events: deque[list[Any]] = deque()
        self.connection = websocket.create_connection(
            f"ws://{LOOPBACK_HOST}:{port}/socket.io/?EIO=4&transport=websocket",
            timeout=TIMEOUT_SECONDS,
            http_no_proxy=[LOOPBACK_HOST],
            skip_utf8_validation=True,
            **options,
        )
        self._receive_packet(OPEN)
        self.connection.send(CONNECT + json.dumps({"token": token}))
        self._receive_packet(CONNECT)

    def __enter__(self) -> Self:
        return self

    def __exit__(self, *_exception_info: object) -> None:
        self.connection.shutdown()  # type: ignore[no-untyped-call]

    def emit_event(self, event_name: str, payload: object) -> Any:
        """Return the acknowledgement."""
        self.connection.send(EVENT + ACKNOWLEDGEMENT_ID + json.dumps([event_name, payload]))
        return self._receive_packet(ACKNOWLEDGEMENT + ACKNOWLEDGEMENT_ID)[0]

    def receive_event(self) -> list[Any]:
        """Return the name and payload of the next event."""
        return self._events.popleft() if self._events else self._receive_packet(EVENT)

    def _receive_packet(self, expected_prefix: str) -> Any:
        deadline = time.monotonic() + TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            packet = str(self.connection.recv())
            if packet.startswith(expected_prefix):
                return json.loads(packet.removeprefix(expected_prefix))
            if packet in ("", CLOSE):
                raise ConnectionResetError("The server closed the transport")
            if packet.startswith((DISCONNECT, CONNECT_ERROR)):
                raise SocketRejectedError(packet)
            if packet == PING:
                self.connection.send(PONG)
            elif packet.startswith(EVENT):
                self._events.append(json.loads(packet.removeprefix(EVENT)))
        raise AssertionError(f"No packet {expected_prefix} after {TIMEOUT_SECONDS} seconds")
