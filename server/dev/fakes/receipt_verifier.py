from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from baytain.adapters.receipts import (
    InvalidReceiptError,
    Price,
    ReceiptOwnerMismatchError,
    StoreSubscription,
    SubscriptionState,
)
from baytain.clock import get_current_time

ACTIVE_RECEIPT_PREFIX = "fake-active:"
SUBSCRIPTION_PERIOD = timedelta(days=30)
PRICE = Price(Decimal("9.99"), "GBP")


def create_active_receipt(user_id: UUID) -> str:
    return f"{ACTIVE_RECEIPT_PREFIX}{user_id}"


class FakeReceiptVerifier:
    """Accepts `fake-active:<user_id>` from that user, and rejects every other receipt."""

    def verify_receipt(self, receipt: str, user_id: UUID) -> StoreSubscription:
        if not receipt.startswith(ACTIVE_RECEIPT_PREFIX):
            raise InvalidReceiptError(f"receipt does not start with {ACTIVE_RECEIPT_PREFIX}")
        if receipt != create_active_receipt(user_id):
            raise ReceiptOwnerMismatchError(f"receipt does not name {user_id}")
        period_end = get_current_time() + SUBSCRIPTION_PERIOD
        return StoreSubscription(receipt, SubscriptionState.ACTIVE, period_end, PRICE)
