import logging

from baytain.adapters.push import PushMessage

logger = logging.getLogger(__name__)


class FakePushSender:
    """A PushSender that logs and records each message instead of sending it."""

    def __init__(self) -> None:
        self.sent_messages: list[PushMessage] = []

    def send_push(self, message: PushMessage) -> None:
        logger.info("Push to %s: %s", message.push_token, message.body)
        self.sent_messages.append(message)
