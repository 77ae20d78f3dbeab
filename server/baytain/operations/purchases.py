import logging

from sqlalchemy import exists, select

from baytain.adapters.receipts import (
    InvalidReceiptError,
    ReceiptOwnerMismatchError,
    StoreRequestError,
)
from baytain.context import get_adapters
from baytain.database import commit_transaction, db
from baytain.errors.purchases import (
    BillingUnavailableError,
    ReceiptOfAnotherAccountError,
    ReceiptRejectedError,
    StoreUnavailableError,
)
from baytain.models.accounts import User
from baytain.models.purchases import Purchase, PurchaseStatus, Store
from baytain.operations.subscriptions import sync_subscription
from baytain.policies.interest_limits import (
    FREE_DAILY_INTEREST_LIMIT,
    PREMIUM_DAILY_INTEREST_LIMIT,
)
from baytain.schemas.purchases import PremiumSummary

logger = logging.getLogger(__name__)


def get_premium_summary(user: User) -> PremiumSummary:
    has_pending_purchase = exists().where(
        Purchase.user_id == user.id,
        Purchase.status == PurchaseStatus.PENDING,
        Purchase.next_check_at.is_not(None),
    )
    return PremiumSummary(
        free_daily_interest_limit=FREE_DAILY_INTEREST_LIMIT,
        premium_daily_interest_limit=PREMIUM_DAILY_INTEREST_LIMIT,
        is_payment_pending=db.session.execute(select(has_pending_purchase)).scalar_one(),
    )


def submit_receipt(user: User, store: Store, receipt: str) -> Purchase:
    """Apply the receipt of a new or restored purchase. Submitting it again adds no time."""
    if store not in get_adapters().receipt_verifiers:
        raise BillingUnavailableError
    try:
        return sync_subscription(user.id, store, receipt)
    except StoreRequestError as error:
        logger.warning("Receipt verification with %s failed: %s", store, error)
        raise StoreUnavailableError from error
    except InvalidReceiptError as error:
        logger.info("Receipt from %s was rejected: %s", store, error)
        record_failed_purchase(user, store)
        # An error response would otherwise roll the failed Purchase back.
        commit_transaction()
        if isinstance(error, ReceiptOwnerMismatchError):
            raise ReceiptOfAnotherAccountError from error
        raise ReceiptRejectedError from error


def record_failed_purchase(user: User, store: Store) -> None:
    db.session.add(Purchase(user_id=user.id, store=store, status=PurchaseStatus.FAILED))
