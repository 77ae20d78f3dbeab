import logging
from dataclasses import dataclass

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class SentMessage:
    recipient: str
    text: str


class FakeMessageSender:
    """An EmailSender and SmsSender that logs and records each message instead of sending it."""

    def __init__(self) -> None:
        self.sent_messages: list[SentMessage] = []

    def send_email(self, recipient: str, subject: str, text: str) -> None:
        self.send_sms(recipient, text)

    def send_sms(self, recipient: str, text: str) -> None:
        logger.info("Message to %s: %s", recipient, text)
        self.sent_messages.append(SentMessage(recipient, text))
