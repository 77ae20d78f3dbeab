"""Bounds the memory that one WebSocket can occupy in a gunicorn worker.

Engine.IO checks a packet's size only after it has buffered and decompressed all of it, and it
queues unhandled packets without limit.
"""

from collections.abc import Iterable
from socket import socket
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

# About 10,000 typical messages. An app that reaches it reconnects and repeats the last one.
MAX_CONNECTION_INPUT_BYTES = 2 * 1024 * 1024


class InputLimitedSocket:
    """A socket proxy that reports end of file after MAX_CONNECTION_INPUT_BYTES."""

    def __init__(self, client_socket: socket) -> None:
        self._client_socket = client_socket
        self._remaining_byte_count = MAX_CONNECTION_INPUT_BYTES

    def __getattr__(self, name: str) -> object:
        return getattr(self._client_socket, name)

    def recv(self, buffer_size: int) -> bytes:
        if self._remaining_byte_count <= 0:
            return b""
        data = self._client_socket.recv(buffer_size)
        self._remaining_byte_count -= len(data)
        return data


def limit_websocket_input(wsgi_app: WSGIApplication) -> WSGIApplication:
    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if "HTTP_UPGRADE" in environ:
            # Compressed input could expand a thousandfold.
            environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
            environ["gunicorn.socket"] = InputLimitedSocket(environ["gunicorn.socket"])
        return wsgi_app(environ, start_response)

    return handle_request
