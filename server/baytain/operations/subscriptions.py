"""Saves a store's subscription status as a Purchase, and derives User.premium_until from it."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert

from baytain.adapters.receipts import (
    ReceiptOwnerMismatchError,
    StoreSubscription,
    SubscriptionState,
)
from baytain.clock import get_current_time
from baytain.context import get_adapters
from baytain.database import commit_transaction, db
from baytain.models.accounts import User
from baytain.models.purchases import Purchase, PurchaseStatus, Store
from baytain.operations.locks import lock_row
from baytain.realtime.publishing import emit_profile_event
from baytain.schemas.me import AccountUpdateEvent

MIN_CHECK_INTERVAL = timedelta(minutes=5)
MAX_CHECK_INTERVAL = timedelta(days=1)
PENDING_CHECK_INTERVAL = timedelta(hours=1)


def sync_subscription(user_id: UUID, store: Store, receipt: str) -> Purchase:
    """Apply the store's current status, or raise InvalidReceiptError or StoreRequestError."""
    # The commit releases all locks and the connection for the duration of the store request.
    commit_transaction()
    subscription = get_adapters().receipt_verifiers[store].verify_receipt(receipt, user_id)

    user = lock_row(User, user_id)
    _release_expired_provider_ref(user, store, subscription.provider_ref)
    purchase = _upsert_purchase(user, store, subscription)
    _update_premium_until(user)
    return purchase


def _release_expired_provider_ref(user: User, store: Store, provider_ref: str) -> None:
    """The App Store reuses provider_ref when a relative subscribes with the same Apple Account."""
    db.session.execute(
        update(Purchase)
        .filter_by(store=store, provider_ref=provider_ref)
        .where(Purchase.user_id != user.id, Purchase.period_end <= get_current_time())
        .values(provider_ref=None, next_check_at=None)
    )


def _upsert_purchase(user: User, store: Store, subscription: StoreSubscription) -> Purchase:
    values: dict[str, object] = {
        "status": _get_purchase_status(subscription),
        "period_end": _get_period_end(subscription),
        "next_check_at": _get_next_check_time(subscription),
    }
    if price := subscription.price:
        values |= {"amount_minor": price.amount_minor, "currency": price.currency}
    purchase = db.session.scalar(
        insert(Purchase)
        .values(user_id=user.id, store=store, provider_ref=subscription.provider_ref, **values)
        .on_conflict_do_update(
            index_elements=[Purchase.store, Purchase.provider_ref],
            set_=values,
            where=Purchase.user_id == user.id,
        )
        .returning(Purchase)
        .execution_options(populate_existing=True)
    )
    if purchase is None:
        raise ReceiptOwnerMismatchError(f"provider_ref is bound to a user other than {user.id}")
    return purchase


def _update_premium_until(user: User) -> None:
    premium_until = db.session.scalar(
        select(func.max(Purchase.period_end)).where(Purchase.user_id == user.id)
    )
    if premium_until != user.premium_until and user.profile is not None:
        emit_profile_event(user.profile, AccountUpdateEvent())
    user.premium_until = premium_until


def _get_purchase_status(subscription: StoreSubscription) -> PurchaseStatus:
    if subscription.state is SubscriptionState.PENDING:
        return PurchaseStatus.PENDING
    return PurchaseStatus.PAID if subscription.period_end else PurchaseStatus.FAILED


def _get_period_end(subscription: StoreSubscription) -> datetime | None:
    """Only an active subscription has a period that ends in the future."""
    if subscription.state is SubscriptionState.ACTIVE or subscription.period_end is None:
        return subscription.period_end
    return min(subscription.period_end, get_current_time())


def _get_next_check_time(subscription: StoreSubscription) -> datetime | None:
    now = get_current_time()
    if subscription.state is SubscriptionState.PENDING:
        return now + PENDING_CHECK_INTERVAL
    if subscription.state is SubscriptionState.ENDED or subscription.period_end is None:
        return None
    # Checks become more frequent toward period_end, when the store renews.
    half_remaining_time = (subscription.period_end - now) / 2
    return now + max(MIN_CHECK_INTERVAL, min(half_remaining_time, MAX_CHECK_INTERVAL))
