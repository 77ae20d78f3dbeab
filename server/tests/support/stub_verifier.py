from datetime import timedelta
from decimal import Decimal

from baytain.adapters.receipts import Price, StoreSubscription, SubscriptionState
from baytain.clock import get_current_time
from baytain.models.purchases import Store


def build_subscription(state=SubscriptionState.ACTIVE, remaining_time=timedelta(days=30)):
    period_end = None if remaining_time is None else get_current_time() + remaining_time
    return StoreSubscription("1000", state, period_end, Price(Decimal("2.99"), "KWD"))


class StubVerifier:
    """Returns or raises result: a subscription, an error, or a function of the receipt."""

    def __init__(self):
        self.result = build_subscription()
        self.receipts = []

    def verify_receipt(self, receipt, user_id):
        self.receipts.append(receipt)
        result = self.result(receipt) if callable(self.result) else self.result
        if isinstance(result, Exception):
            raise result
        return result


def install_stub_verifier(adapters):
    verifier = StubVerifier()
    adapters.receipt_verifiers = {Store.APP_STORE: verifier}
    return verifier
