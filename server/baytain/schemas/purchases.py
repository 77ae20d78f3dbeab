from datetime import datetime

from pydantic import Field

from baytain.models.purchases import PurchaseStatus, Store
from baytain.schemas.common import Schema


class PremiumSummary(Schema):
    free_daily_interest_limit: int
    premium_daily_interest_limit: int
    is_payment_pending: bool


class SubmitReceiptRequest(Schema):
    store: Store
    # The first character is restricted because receipt becomes a URL path segment.
    receipt: str = Field(
        pattern=r"^[A-Za-z0-9_-][!-~]*$",
        max_length=2000,
        description="The App Store transaction id or the Google Play purchase token.",
    )


class SubmitReceiptResponse(Schema):
    status: PurchaseStatus
    is_premium: bool
    premium_until: datetime | None


class PaymentFailureRequest(Schema):
    store: Store
