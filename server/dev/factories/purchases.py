from baytain.clock import get_current_time
from baytain.models.accounts import User
from baytain.models.purchases import Purchase, PurchaseStatus, Store
from dev.factories.rows import insert_row
from dev.fakes.receipt_verifier import PRICE, SUBSCRIPTION_PERIOD, create_active_receipt


def create_purchase(user: User, **overrides: object) -> Purchase:
    """Create a paid purchase that is due for a refresh, and give user its Premium period."""
    now = get_current_time()
    defaults = {
        "store": Store.APP_STORE,
        "status": PurchaseStatus.PAID,
        "provider_ref": create_active_receipt(user.id),
        "amount_minor": PRICE.amount_minor,
        "currency": PRICE.currency,
        "period_end": now + SUBSCRIPTION_PERIOD,
        "next_check_at": now,
    }
    purchase = insert_row(Purchase(user_id=user.id, **defaults | overrides))
    user.premium_until = purchase.period_end
    return purchase
