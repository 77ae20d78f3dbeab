from datetime import timedelta

import pytest

from baytain.adapters.receipts import InvalidReceiptError, StoreRequestError, SubscriptionState
from baytain.clock import get_current_time
from baytain.database import db
from baytain.models.profiles import AccountStatus
from baytain.models.purchases import PurchaseStatus, Store
from baytain.operations.subscription_refresh import RETRY_INTERVAL, refresh_subscriptions
from dev.factories.members import create_candidate
from dev.factories.purchases import create_purchase
from tests.support.clients import run_concurrently
from tests.support.jobs import execute_job, prepare_job
from tests.support.stub_verifier import build_subscription, install_stub_verifier


@pytest.fixture
def verifier(adapters, clock):
    return install_stub_verifier(adapters)


@pytest.fixture
def purchase(clock, female_candidate):
    return create_purchase(female_candidate.user, provider_ref="1000")


def test_renewal_extends_premium(verifier, purchase, female_candidate):
    verifier.result = build_subscription(remaining_time=timedelta(days=60))

    execute_job(refresh_subscriptions)

    assert female_candidate.user.premium_until == purchase.period_end == verifier.result.period_end


def test_refund_ends_premium_and_checks(verifier, purchase, female_candidate):
    verifier.result = build_subscription(SubscriptionState.ENDED)

    execute_job(refresh_subscriptions)

    assert (female_candidate.user.is_premium, purchase.next_check_at) == (False, None)


@pytest.mark.parametrize(
    ("state", "remaining_time", "expected_status", "is_premium_expected"),
    [
        (SubscriptionState.ACTIVE, timedelta(days=30), PurchaseStatus.PAID, True),
        (SubscriptionState.PENDING, None, PurchaseStatus.PENDING, False),
        (SubscriptionState.ENDED, None, PurchaseStatus.FAILED, False),
    ],
)
def test_pending_payment_follows_store(
    verifier, female_candidate, state, remaining_time, expected_status, is_premium_expected
):
    user = female_candidate.user
    purchase = create_purchase(
        user, provider_ref="1000", status=PurchaseStatus.PENDING, period_end=None
    )
    verifier.result = build_subscription(state, remaining_time)

    execute_job(refresh_subscriptions)

    assert (purchase.status, user.is_premium) == (expected_status, is_premium_expected)


@pytest.mark.parametrize(
    ("remaining_time", "expected_interval"),
    [
        (timedelta(days=30), timedelta(days=1)),
        (timedelta(hours=4), timedelta(hours=2)),
        (timedelta(minutes=-1), timedelta(minutes=5)),
    ],
)
def test_checks_are_more_frequent_near_period_end(
    verifier, purchase, remaining_time, expected_interval
):
    verifier.result = build_subscription(remaining_time=remaining_time)

    execute_job(refresh_subscriptions)

    assert purchase.next_check_at == get_current_time() + expected_interval


@pytest.mark.usefixtures("purchase")
def test_repeated_and_parallel_runs_query_store_once(verifier):
    run_concurrently([prepare_job(refresh_subscriptions)] * 3)
    execute_job(refresh_subscriptions)

    assert verifier.receipts == ["1000"]


@pytest.mark.parametrize("error", [StoreRequestError(), InvalidReceiptError()])
def test_error_within_paid_period_keeps_premium_and_retries(
    verifier, purchase, female_candidate, error
):
    verifier.result = error

    execute_job(refresh_subscriptions)

    assert female_candidate.user.is_premium
    assert purchase.next_check_at == get_current_time() + RETRY_INTERVAL


def test_rejection_after_period_end_stops_checks(verifier, clock, purchase):
    verifier.result = InvalidReceiptError()
    clock.shift(timedelta(days=31))

    execute_job(refresh_subscriptions)

    assert purchase.next_check_at is None


def test_failing_purchase_does_not_stop_others(verifier, purchase):
    earlier_time = get_current_time() - timedelta(hours=1)
    create_purchase(create_candidate().user, provider_ref="2000", next_check_at=earlier_time)
    renewal = build_subscription(remaining_time=timedelta(days=60))
    verifier.result = {"2000": RuntimeError(), "1000": renewal}.get

    execute_job(refresh_subscriptions)

    assert (verifier.receipts, purchase.period_end) == (["2000", "1000"], renewal.period_end)


def test_deleted_account_is_skipped(verifier, purchase, female_candidate):
    female_candidate.user.set_status(AccountStatus.DELETING)

    execute_job(refresh_subscriptions)

    assert verifier.receipts == []


def test_purchase_without_verifier_stays_due(verifier, purchase):
    purchase.store = Store.GOOGLE_PLAY

    execute_job(refresh_subscriptions)

    assert purchase.next_check_at == get_current_time()


@pytest.mark.usefixtures("purchase")
def test_job_holds_no_transaction_during_store_request(verifier):
    transaction_states = []

    def record_transaction_state(receipt):
        transaction_states.append(db.session().in_transaction())
        return build_subscription()

    verifier.result = record_transaction_state

    execute_job(refresh_subscriptions)

    assert transaction_states == [False]
