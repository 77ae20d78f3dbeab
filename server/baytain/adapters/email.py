from typing import Protocol


class EmailSender(Protocol):
    def send_email(self, recipient: str, subject: str, text: str) -> None: ...
