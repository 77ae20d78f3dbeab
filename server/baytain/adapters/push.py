from dataclasses import dataclass
from typing import Protocol
from uuid import UUID


@dataclass(frozen=True)
class PushMessage:
    push_token: str
    title: str
    body: str
    notification_id: UUID | None


class PushSender(Protocol):
    def send_push(self, message: PushMessage) -> None: ...
