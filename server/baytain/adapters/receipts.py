from dataclasses import dataclass
from datetime import datetime
from decimal import ROUND_HALF_UP, Decimal
from enum import Enum, auto
from typing import Protocol
from uuid import UUID

# The ISO 4217 currencies whose minor unit is not one hundredth.
EXPONENT_BY_CURRENCY = {
    **dict.fromkeys(["BHD", "IQD", "JOD", "KWD", "LYD", "OMR", "TND"], 3),
    **dict.fromkeys(["BIF", "CLP", "DJF", "GNF", "ISK", "JPY", "KMF", "KRW"], 0),
    **dict.fromkeys(["PYG", "RWF", "UGX", "VND", "VUV", "XAF", "XOF", "XPF"], 0),
}
DEFAULT_CURRENCY_EXPONENT = 2


class InvalidReceiptError(Exception):
    """The store does not confirm that the receipt is the user's subscription to our product."""


class ReceiptOwnerMismatchError(InvalidReceiptError):
    """The store attributes the subscription to another user."""


class StoreRequestError(Exception):
    """The store returned no usable response. The receipt may still be valid."""


class SubscriptionState(Enum):
    ACTIVE = auto()
    # A first payment or a renewal is outstanding, and the store may still collect it.
    PENDING = auto()
    ENDED = auto()


@dataclass(frozen=True)
class Price:
    amount: Decimal
    currency: str

    @property
    def amount_minor(self) -> int:
        exponent = EXPONENT_BY_CURRENCY.get(self.currency, DEFAULT_CURRENCY_EXPONENT)
        return int(self.amount.scaleb(exponent).to_integral_value(ROUND_HALF_UP))


@dataclass(frozen=True)
class StoreSubscription:
    # Constant across renewals, and itself a valid receipt.
    provider_ref: str
    state: SubscriptionState
    # None if no period was ever paid.
    period_end: datetime | None
    price: Price | None


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str, user_id: UUID) -> StoreSubscription:
        """Return the store's current status, or raise InvalidReceiptError or StoreRequestError."""
