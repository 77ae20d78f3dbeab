from typing import Protocol


class SmsSender(Protocol):
    def send_sms(self, recipient: str, text: str) -> None: ...
