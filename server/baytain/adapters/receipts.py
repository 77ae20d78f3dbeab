from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID


@dataclass(frozen=True)
class StoreSubscription:
    provider_ref: str
    period_end: datetime
    amount_minor: int
    currency: str


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str, user_id: UUID) -> StoreSubscription: ...
