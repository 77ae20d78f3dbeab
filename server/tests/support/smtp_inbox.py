import re
from contextlib import contextmanager

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message

from tests.support.local_servers import LOOPBACK_HOST
from tests.support.waiting import TIMEOUT_SECONDS

UNKNOWN_RECIPIENT = "unknown-recipient@example.com"


class SmtpInbox(Message):
    """Keeps the latest sign-in code, and refuses UNKNOWN_RECIPIENT."""

    latest_code = None

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if address == UNKNOWN_RECIPIENT:
            return f"550 {address} does not exist"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    def handle_message(self, message):
        self.latest_code = re.search(r"\d{6}", message.get_payload())[0]


@contextmanager
def run_smtp_inbox(port):
    controller = Controller(SmtpInbox(), LOOPBACK_HOST, port, ready_timeout=TIMEOUT_SECONDS)
    controller.start()
    try:
        yield controller.handler
    finally:
        controller.stop()
