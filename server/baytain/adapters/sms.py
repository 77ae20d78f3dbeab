from dataclasses import dataclass, field
from http import HTTPStatus
from typing import Protocol

import requests

from baytain.adapters.delivery import DELIVERY_TIMEOUT_SECONDS, DeliveryError


class SmsSender(Protocol):
    def send_sms(self, recipient: str, text: str) -> None:
        """Send text to the E.164 number recipient, or raise DeliveryError."""


@dataclass(frozen=True)
class GatewaySmsSender:
    """Posts {"recipient", "text"} as JSON to the operator's own gateway."""

    url: str
    token: str = field(default="", repr=False)

    def send_sms(self, recipient: str, text: str) -> None:
        try:
            response = requests.post(
                self.url,
                json={"recipient": recipient, "text": text},
                headers={"Authorization": f"Bearer {self.token}"} if self.token else {},
                timeout=DELIVERY_TIMEOUT_SECONDS,
                allow_redirects=False,
            )
        except requests.RequestException as error:
            raise DeliveryError(f"SMS gateway request failed: {type(error).__name__}") from error
        if response.status_code >= HTTPStatus.MULTIPLE_CHOICES:
            raise DeliveryError(f"SMS gateway returned status {response.status_code}")
