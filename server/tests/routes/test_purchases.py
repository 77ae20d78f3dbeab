from datetime import timedelta
from threading import Barrier

import pytest
from sqlalchemy import select

from baytain.adapters.receipts import InvalidReceiptError, StoreRequestError, SubscriptionState
from baytain.database import db
from baytain.models.purchases import Purchase
from baytain.routes.purchases import MAX_PURCHASE_REQUESTS_PER_HOUR
from dev.factories.members import create_guardian, create_staff
from dev.factories.purchases import create_purchase
from tests.support.clients import run_concurrently
from tests.support.stub_verifier import build_subscription, install_stub_verifier

RECEIPT_BODY = {"store": "app_store", "receipt": "1001"}


@pytest.fixture
def verifier(adapters, clock):
    return install_stub_verifier(adapters)


def submit_receipt(test_client, member, **overrides):
    return test_client.post("/purchases", member, json=RECEIPT_BODY | overrides)


def submit_concurrently(test_client, verifier, members):
    barrier = Barrier(len(members))

    def respond_after_barrier(receipt):
        barrier.wait()
        return build_subscription()

    verifier.result = respond_after_barrier
    return run_concurrently(
        [
            test_client.prepare_request("POST", "/purchases", member, json=RECEIPT_BODY)
            for member in members
        ]
    )


def list_purchase_statuses():
    return sorted(db.session.scalars(select(Purchase.status)))


def test_purchase_is_saved_from_store_response(test_client, verifier, female_candidate):
    response = submit_receipt(test_client, female_candidate)

    purchase = db.session.scalars(select(Purchase)).one()
    assert (response.json["status"], response.json["isPremium"]) == ("paid", True)
    assert (purchase.provider_ref, purchase.amount_minor, purchase.currency) == (
        "1000",
        2990,
        "KWD",
    )
    assert female_candidate.user.premium_until == purchase.period_end == verifier.result.period_end


@pytest.mark.parametrize(("elapsed_days", "expected_limit"), [(29, 20), (30, 5)])
@pytest.mark.usefixtures("verifier")
def test_premium_limit_lasts_until_period_end(
    test_client, clock, female_candidate, elapsed_days, expected_limit
):
    submit_receipt(test_client, female_candidate)
    clock.shift(timedelta(days=elapsed_days))

    response = test_client.get("/me", female_candidate)

    assert response.json["interestQuota"]["dailyInterestLimit"] == expected_limit


@pytest.mark.usefixtures("verifier")
def test_purchase_emits_account_update_to_guardian(test_client, female_candidate):
    guardian_socket = test_client.connect_socket(create_guardian(female_candidate))

    submit_receipt(test_client, female_candidate)

    assert guardian_socket.list_event_names() == ["account:update"]


def test_parallel_replays_add_no_time_or_row(test_client, verifier, female_candidate):
    responses = submit_concurrently(test_client, verifier, [female_candidate] * 3)

    assert [response.status_code for response in responses] == [200] * 3
    assert list_purchase_statuses() == ["paid"]
    assert female_candidate.user.premium_until == build_subscription().period_end


@pytest.mark.parametrize("remaining_days", [-1, 20], ids=["expired", "refunded"])
def test_restore_of_ended_subscription_ends_premium(
    test_client, verifier, female_candidate, remaining_days
):
    submit_receipt(test_client, female_candidate)
    verifier.result = build_subscription(SubscriptionState.ENDED, timedelta(days=remaining_days))

    response = submit_receipt(test_client, female_candidate)

    assert response.json["isPremium"] is False
    assert not female_candidate.user.is_premium


def test_ended_subscription_leaves_another_active(test_client, verifier, female_candidate):
    active_purchase = create_purchase(female_candidate.user)
    verifier.result = build_subscription(SubscriptionState.ENDED, timedelta(days=-1))

    submit_receipt(test_client, female_candidate)

    assert female_candidate.user.premium_until == active_purchase.period_end


def test_pending_payment_grants_nothing(test_client, verifier, female_candidate):
    verifier.result = build_subscription(SubscriptionState.PENDING)

    response = submit_receipt(test_client, female_candidate)

    assert (response.json["status"], response.json["isPremium"]) == ("pending", False)


def test_summary_reports_only_own_pending_payment(
    test_client, verifier, female_candidate, male_candidate
):
    verifier.result = build_subscription(SubscriptionState.PENDING, remaining_time=None)

    submit_receipt(test_client, female_candidate)

    assert test_client.get("/premium", female_candidate).json["isPaymentPending"] is True
    assert test_client.get("/premium", male_candidate).json["isPaymentPending"] is False


def test_summary_has_both_daily_limits(test_client, male_candidate):
    assert test_client.get("/premium", male_candidate).json == {
        "freeDailyInterestLimit": 5,
        "premiumDailyInterestLimit": 20,
        "isPaymentPending": False,
    }


def test_rejected_receipt_records_failure_only(test_client, verifier, female_candidate):
    active_purchase = create_purchase(female_candidate.user)
    verifier.result = InvalidReceiptError()

    response = submit_receipt(test_client, female_candidate)

    assert (response.status_code, response.json["code"]) == (422, "receipt_rejected")
    assert list_purchase_statuses() == ["failed", "paid"]
    assert female_candidate.user.premium_until == active_purchase.period_end


def test_failed_payment_records_failure_only(test_client, female_candidate):
    test_client.post("/purchases/failures", female_candidate, json={"store": "google_play"})

    assert list_purchase_statuses() == ["failed"]
    assert female_candidate.user.premium_until is None


def test_store_outage_records_nothing(test_client, verifier, female_candidate):
    verifier.result = StoreRequestError()

    response = submit_receipt(test_client, female_candidate)

    assert (response.status_code, response.json["code"]) == (503, "store_unavailable")
    assert list_purchase_statuses() == []


def test_receipt_binds_to_one_of_two_concurrent_accounts(
    test_client, verifier, female_candidate, male_candidate
):
    responses = submit_concurrently(test_client, verifier, [female_candidate, male_candidate])

    error_codes = {response.json.get("code") for response in responses}
    assert error_codes == {None, "receipt_of_another_account"}
    assert list_purchase_statuses() == ["failed", "paid"]
    assert female_candidate.user.is_premium != male_candidate.user.is_premium


def test_expired_provider_ref_can_bind_to_another_account(
    test_client, verifier, clock, female_candidate, male_candidate
):
    submit_receipt(test_client, female_candidate)
    clock.shift(timedelta(days=31))
    verifier.result = build_subscription()

    submit_receipt(test_client, male_candidate)

    assert (female_candidate.user.is_premium, male_candidate.user.is_premium) == (False, True)


def test_no_connection_is_held_during_store_request(test_client, verifier, female_candidate):
    connection_counts = []

    def record_connection_count(receipt):
        connection_counts.append(db.engine.pool.checkedout())
        return build_subscription()

    verifier.result = record_connection_count

    submit_receipt(test_client, female_candidate)

    assert connection_counts == [0]


@pytest.mark.usefixtures("verifier")
def test_store_without_verifier_is_unavailable(test_client, female_candidate):
    response = submit_receipt(test_client, female_candidate, store="google_play")

    assert response.json["code"] == "billing_unavailable"


@pytest.mark.parametrize("create_member", [create_guardian, create_staff])
@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "/premium", None),
        ("POST", "/purchases", RECEIPT_BODY),
        ("POST", "/purchases/failures", {"store": "app_store"}),
    ],
)
def test_routes_are_for_candidates_only(test_client, create_member, method, path, body):
    assert test_client.send_request(method, path, create_member(), json=body).status_code == 403


@pytest.mark.parametrize("receipt", ["", "..", "a b", "a\n", "a\x00", "١٢٣", "a" * 2001])
def test_malformed_receipt_does_not_reach_store(test_client, verifier, female_candidate, receipt):
    response = submit_receipt(test_client, female_candidate, receipt=receipt)

    assert (response.status_code, verifier.receipts) == (422, [])


def test_requests_over_hourly_limit_do_not_reach_store(test_client, verifier, female_candidate):
    for _ in range(MAX_PURCHASE_REQUESTS_PER_HOUR):
        submit_receipt(test_client, female_candidate)

    response = submit_receipt(test_client, female_candidate)

    assert (response.status_code, len(verifier.receipts)) == (429, MAX_PURCHASE_REQUESTS_PER_HOUR)


@pytest.mark.parametrize(
    ("receipt_template", "expected_code"),
    [
        ("fake-active:{user_id}", None),
        ("fake-active:other", "receipt_of_another_account"),
        ("fake-invalid:{user_id}", "receipt_rejected"),
    ],
)
def test_fake_verifier_accepts_only_own_active_receipt(
    test_client, female_candidate, receipt_template, expected_code
):
    receipt = receipt_template.format(user_id=female_candidate.user_id)

    response = submit_receipt(test_client, female_candidate, receipt=receipt)

    assert response.json.get("code") == expected_code
