"""A sender and a recipient that recover as docs/realtime.md describes. Neither polls."""

import time
from contextlib import suppress

from requests import RequestException

from tests.support.waiting import TIMEOUT_SECONDS
from tests.support.websocket_client import TRANSPORT_ERRORS, SocketRejectedError

RETRY_DELAY_SECONDS = 0.1


class ServerOutageError(Exception):
    pass


RETRYABLE_ERRORS = (*TRANSPORT_ERRORS, RequestException, ServerOutageError, SocketRejectedError)


def raise_outage_error(error):
    """Any other code would fail the item in the app's outbox."""
    assert error["code"] == "service_unavailable"
    raise ServerOutageError


class ChatClient:
    def __init__(self, server, token, interest_id):
        self.server = server
        self.token = token
        self.interest_id = str(interest_id)
        self.retry_count = 0
        self._socket = None

    def connect_socket(self):
        self._socket = self.server.connect_socket(self.token)

    def call_with_retries(self, function):
        deadline = time.monotonic() + TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            with suppress(*RETRYABLE_ERRORS):
                if self._socket is None:
                    self.connect_socket()
                return function()
            if self._socket is not None:
                self._socket.connection.shutdown()
                self._socket = None
            self.retry_count += 1
            time.sleep(RETRY_DELAY_SECONDS)
        raise AssertionError(f"No success after {TIMEOUT_SECONDS} seconds")


class Sender(ChatClient):
    def __init__(self, *arguments):
        super().__init__(*arguments)
        self.acknowledged_bodies = []

    def send_messages(self, bodies):
        for body in bodies:
            message = self.call_with_retries(lambda body=body: self._send_message(body))
            self.acknowledged_bodies.append(message["body"])

    def _send_message(self, body):
        payload = {"interestId": self.interest_id, "clientId": body, "body": body}
        acknowledgement = self._socket.emit_event("message:send", payload)
        if "error" in acknowledgement:
            raise_outage_error(acknowledgement["error"])
        return acknowledgement["data"]


class Recipient(ChatClient):
    def __init__(self, *arguments):
        super().__init__(*arguments)
        self.received_bodies = []

    def connect_socket(self):
        super().connect_socket()
        self._fetch_missing_messages()

    def receive_messages(self, total_count):
        self.call_with_retries(lambda: self._handle_events(total_count))

    def _handle_events(self, total_count):
        while len(self.received_bodies) < total_count:
            event_name, payload = self._socket.receive_event()
            assert event_name == "message:new"
            message = payload["message"]
            next_sequence_number = len(self.received_bodies) + 1
            if message["sequenceNumber"] == next_sequence_number:
                self.received_bodies.append(message["body"])
            elif message["sequenceNumber"] > next_sequence_number:
                self._fetch_missing_messages()

    def _fetch_missing_messages(self):
        while messages := self._fetch_next_page():
            self.received_bodies += [message["body"] for message in messages]

    def _fetch_next_page(self):
        response = self.server.send_request(
            "GET",
            f"/chats/{self.interest_id}/messages",
            self.token,
            params={"afterSequenceNumber": len(self.received_bodies)},
        )
        if not response.ok:
            raise_outage_error(response.json())
        return response.json()["items"]
