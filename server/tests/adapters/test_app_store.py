from dataclasses import replace
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec

from baytain.adapters.app_store import AppStoreEnvironment, AppStoreVerifier
from baytain.adapters.receipts import (
    InvalidReceiptError,
    ReceiptOwnerMismatchError,
    StoreRequestError,
    SubscriptionState,
)
from tests.support.local_servers import LOOPBACK_HOST, bind_unused_port, get_port

USER_ID = uuid4()
PRIVATE_KEY = ec.generate_private_key(ec.SECP256R1())
SIGNING_KEY = jwt.Key.load(PRIVATE_KEY, "ES256")
VERIFYING_KEY = jwt.Key.load(PRIVATE_KEY.public_key(), "ES256")
EXPIRY = datetime(2030, 2, 1, tzinfo=UTC)
STATUS_ROUTE = "GET /inApps/v1/subscriptions/1001"


@pytest.fixture
def store(mock_server):
    return mock_server


@pytest.fixture
def verifier(store):
    return AppStoreVerifier(
        api_url=store.url,
        environment=AppStoreEnvironment.PRODUCTION,
        bundle_id="app.baytain",
        product_id="premium",
        issuer_id="issuer",
        key_id="KEY1",
        signing_key=SIGNING_KEY,
    )


def convert_to_milliseconds(time):
    return int(time.timestamp() * 1000)


def build_item(status=1, renewal=None, **transaction_overrides):
    transaction = {
        "transactionId": "1001",
        "bundleId": "app.baytain",
        "environment": "Production",
        "productId": "premium",
        "appAccountToken": str(USER_ID),
        "expiresDate": convert_to_milliseconds(EXPIRY),
        "price": 9990,
        "currency": "GBP",
    } | transaction_overrides
    return {
        "originalTransactionId": "1000",
        "status": status,
        "signedTransactionInfo": jwt.encode(transaction, SIGNING_KEY),
        "signedRenewalInfo": jwt.encode(renewal or {}, SIGNING_KEY),
    }


def set_items(store, *items):
    store.set_response(STATUS_ROUTE, {"data": [{"lastTransactions": items}]})


def test_request_has_signed_token(store, verifier):
    set_items(store, build_item())

    verifier.verify_receipt("1001", USER_ID)

    token = store.requests[0].authorization.token
    claims = jwt.decode(token, VERIFYING_KEY, audience="appstoreconnect-v1")
    assert (claims["iss"], claims["bid"]) == ("issuer", "app.baytain")
    assert jwt.get_unverified_header(token)["kid"] == "KEY1"


def test_subscription_has_original_transaction_id_and_expiry(store, verifier):
    set_items(store, build_item(productId="other", status=2), build_item())

    subscription = verifier.verify_receipt("1001", USER_ID)

    assert (subscription.provider_ref, subscription.period_end) == ("1000", EXPIRY)


@pytest.mark.parametrize(
    ("status", "expected_state"),
    [
        (1, SubscriptionState.ACTIVE),
        (2, SubscriptionState.ENDED),
        (3, SubscriptionState.PENDING),
        (4, SubscriptionState.ACTIVE),
        (5, SubscriptionState.ENDED),
    ],
)
def test_status_determines_state(store, verifier, status, expected_state):
    set_items(store, build_item(status))

    assert verifier.verify_receipt("1001", USER_ID).state is expected_state


def test_grace_period_extends_period_end(store, verifier):
    grace_end = EXPIRY + timedelta(days=16)
    set_items(store, build_item(4, {"gracePeriodExpiresDate": convert_to_milliseconds(grace_end)}))

    assert verifier.verify_receipt("1001", USER_ID).period_end == grace_end


def test_refund_ends_period_at_revocation(store, verifier):
    revoked_at = EXPIRY - timedelta(days=20)
    set_items(store, build_item(revocationDate=convert_to_milliseconds(revoked_at)))

    subscription = verifier.verify_receipt("1001", USER_ID)

    assert (subscription.state, subscription.period_end) == (SubscriptionState.ENDED, revoked_at)


@pytest.mark.parametrize(
    ("price", "currency", "expected_amount_minor"),
    [(9990, "GBP", 999), (2990, "KWD", 2990), (1500000, "JPY", 1500), (2900000, "PKR", 290000)],
)
def test_price_is_converted_to_minor_units(store, verifier, price, currency, expected_amount_minor):
    set_items(store, build_item(price=price, currency=currency))

    assert verifier.verify_receipt("1001", USER_ID).price.amount_minor == expected_amount_minor


@pytest.mark.parametrize(
    "overrides", [{"bundleId": "app.other"}, {"productId": "other"}, {"environment": "Sandbox"}]
)
def test_other_product_is_rejected(store, verifier, overrides):
    set_items(store, build_item(**overrides))

    with pytest.raises(InvalidReceiptError, match="no subscription to premium"):
        verifier.verify_receipt("1001", USER_ID)


@pytest.mark.parametrize("account_token", ["", "7e3fb20b-4cdb-47cc-936d-99d65f608138"])
def test_other_account_token_is_rejected(store, verifier, account_token):
    set_items(store, build_item(appAccountToken=account_token))

    with pytest.raises(ReceiptOwnerMismatchError):
        verifier.verify_receipt("1001", USER_ID)


@pytest.mark.parametrize(
    ("status_code", "body", "expected_error"),
    [
        (400, {"errorCode": 4000006}, InvalidReceiptError),
        (404, {"errorCode": 4040010}, InvalidReceiptError),
        (404, {"errorCode": 4040006}, StoreRequestError),
        (404, "Not Found", StoreRequestError),
        (401, "", StoreRequestError),
        (429, {"errorCode": 4290000}, StoreRequestError),
        (500, {"errorCode": 5000001}, StoreRequestError),
        (200, "<html>", StoreRequestError),
    ],
)
def test_only_definitive_response_rejects_receipt(
    store, verifier, status_code, body, expected_error
):
    store.set_response(STATUS_ROUTE, body, status_code)

    with pytest.raises(expected_error):
        verifier.verify_receipt("1001", USER_ID)


def test_malformed_signed_payload_is_request_error(store, verifier):
    set_items(store, build_item() | {"signedTransactionInfo": "malformed"})

    with pytest.raises(StoreRequestError):
        verifier.verify_receipt("1001", USER_ID)


def test_connection_failure_is_request_error(verifier):
    with bind_unused_port() as bound_socket:
        verifier = replace(verifier, api_url=f"http://{LOOPBACK_HOST}:{get_port(bound_socket)}")

        with pytest.raises(StoreRequestError, match="ConnectionError"):
            verifier.verify_receipt("1001", USER_ID)
