import re
from collections.abc import Iterator
from contextlib import contextmanager
from email.message import Message as EmailMessage

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message
from aiosmtpd.smtp import SMTP, Envelope, Session

from tests.support.local_servers import LOOPBACK_HOST
from tests.support.waiting import TIMEOUT_SECONDS

UNKNOWN_RECIPIENT = "unknown-recipient@example.com"


class SmtpInbox(Message):
    """Keeps the latest sign-in code, and rejects UNKNOWN_RECIPIENT."""

    latest_code: str | None = None

    async def handle_RCPT(  # noqa: N802
        self, _server: SMTP, _session: Session, envelope: Envelope, address: str, _options: object
    ) -> str:
        if address == UNKNOWN_RECIPIENT:
            return f"550 {address} does not exist"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    def handle_message(self, message: EmailMessage) -> None:
        self.latest_code = re.findall(r"\d{6}", str(message.get_payload()))[0]


@contextmanager
def run_smtp_inbox(port: int) -> Iterator[SmtpInbox]:
    inbox = SmtpInbox()
    controller = Controller(inbox, LOOPBACK_HOST, port, ready_timeout=TIMEOUT_SECONDS)
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
