"""The scheduled job that applies renewals, refunds and late payments."""

import logging
from datetime import datetime, timedelta

from sqlalchemy import select

from baytain.adapters.receipts import InvalidReceiptError
from baytain.clock import get_current_time
from baytain.context import get_adapters
from baytain.database import commit_transaction, db, roll_back_transaction
from baytain.models.accounts import User
from baytain.models.profiles import AccountStatus
from baytain.models.purchases import Purchase
from baytain.operations.subscriptions import sync_subscription

logger = logging.getLogger(__name__)

RETRY_INTERVAL = timedelta(minutes=5)


def refresh_subscriptions() -> None:
    """Query the store for each due purchase. One failure does not stop the others."""
    due_at = get_current_time()
    while purchase := _claim_due_purchase(due_at):
        purchase_id = purchase.id
        try:
            _refresh_purchase(purchase)
            commit_transaction()
        except Exception:
            roll_back_transaction()
            logger.exception("Refresh of purchase %s failed", purchase_id)


def _claim_due_purchase(due_at: datetime) -> Purchase | None:
    """Postpone one due purchase, so that other schedulers skip it and a failure is retried."""
    purchase = db.session.scalar(
        select(Purchase)
        .join(User)
        .where(
            Purchase.next_check_at <= due_at,
            Purchase.store.in_(list(get_adapters().receipt_verifiers)),
            User.status != AccountStatus.DELETING,
        )
        .order_by(Purchase.next_check_at)
        .limit(1)
        .with_for_update(of=Purchase, skip_locked=True)
    )
    if purchase is not None:
        purchase.next_check_at = get_current_time() + RETRY_INTERVAL
    commit_transaction()
    return purchase


def _refresh_purchase(purchase: Purchase) -> None:
    if purchase.provider_ref is None:
        raise ValueError(f"Purchase {purchase.id} has a next_check_at but no provider_ref")
    try:
        sync_subscription(purchase.user_id, purchase.store, purchase.provider_ref)
    except InvalidReceiptError:
        # Within a paid period this indicates wrong store settings, so it must not end Premium.
        if purchase.period_end is not None and purchase.period_end > get_current_time():
            raise
        purchase.next_check_at = None
