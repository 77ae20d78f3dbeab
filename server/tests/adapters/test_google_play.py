from datetime import UTC, datetime, timedelta
from uuid import uuid4

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from baytain.adapters.google_play import GooglePlayVerifier, ServiceAccount
from baytain.adapters.receipts import (
    InvalidReceiptError,
    ReceiptOwnerMismatchError,
    StoreRequestError,
    SubscriptionState,
)

USER_ID = uuid4()
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
SIGNING_KEY = jwt.Key.load(PRIVATE_KEY, "RS256")
VERIFYING_KEY = jwt.Key.load(PRIVATE_KEY.public_key(), "RS256")
PURCHASES_PATH = "/androidpublisher/v3/applications/app.baytain/purchases"
TOKEN_ROUTE = "POST /token"
PURCHASE_ROUTE = f"GET {PURCHASES_PATH}/subscriptionsv2/tokens/abc.AO-J1"
ACKNOWLEDGE_ROUTE = f"POST {PURCHASES_PATH}/subscriptions/premium/tokens/abc.AO-J1:acknowledge"


@pytest.fixture
def store(mock_server):
    mock_server.set_response(TOKEN_ROUTE, {"access_token": "access", "expires_in": 3600})
    mock_server.set_response(ACKNOWLEDGE_ROUTE, "", 204)
    set_purchase(mock_server)
    return mock_server


@pytest.fixture
def verifier(store):
    service_account = ServiceAccount(f"{store.url}/token", "play@baytain.example", SIGNING_KEY)
    return GooglePlayVerifier(store.url, "app.baytain", "premium", service_account)


def set_purchase(store, state="ACTIVE", acknowledgement="ACKNOWLEDGED", **overrides):
    price = {"currencyCode": "BHD", "units": "3", "nanos": 750_000_000}
    line_item = {
        "productId": "premium",
        "expiryTime": "2030-02-01T00:00:00.000000000Z",
        "autoRenewingPlan": {"autoRenewEnabled": True, "recurringPrice": price},
    }
    purchase = {
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement}",
        "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(USER_ID)},
        "lineItems": [line_item],
    }
    store.set_response(PURCHASE_ROUTE, purchase | overrides)


def verify_purchase(verifier):
    return verifier.verify_receipt("abc.AO-J1", USER_ID)


def test_access_token_is_requested_with_signed_assertion(store, verifier):
    verify_purchase(verifier)

    form = store.list_requests(TOKEN_ROUTE)[0].form
    claims = jwt.decode(form["assertion"], VERIFYING_KEY, audience=f"{store.url}/token")
    assert form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
    assert claims["iss"] == "play@baytain.example"
    assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"


def test_purchase_request_has_access_token(store, verifier):
    verify_purchase(verifier)

    assert store.list_requests(PURCHASE_ROUTE)[0].authorization.token == "access"


@pytest.mark.parametrize(("elapsed_minutes", "expected_request_count"), [(58, 1), (59, 2)])
def test_access_token_is_reused_until_near_expiry(
    store, verifier, clock, elapsed_minutes, expected_request_count
):
    verify_purchase(verifier)
    clock.shift(timedelta(minutes=elapsed_minutes))

    verify_purchase(verifier)

    assert len(store.list_requests(TOKEN_ROUTE)) == expected_request_count


def test_subscription_has_token_expiry_and_price(verifier):
    subscription = verify_purchase(verifier)

    assert subscription.provider_ref == "abc.AO-J1"
    assert subscription.period_end == datetime(2030, 2, 1, tzinfo=UTC)
    assert (subscription.price.amount_minor, subscription.price.currency) == (3750, "BHD")


@pytest.mark.parametrize(
    ("state_name", "expected_state"),
    [
        ("ACTIVE", SubscriptionState.ACTIVE),
        ("IN_GRACE_PERIOD", SubscriptionState.ACTIVE),
        ("CANCELED", SubscriptionState.ACTIVE),
        ("PENDING", SubscriptionState.PENDING),
        ("ON_HOLD", SubscriptionState.PENDING),
        ("PAUSED", SubscriptionState.PENDING),
        ("EXPIRED", SubscriptionState.ENDED),
        ("PENDING_PURCHASE_CANCELED", SubscriptionState.ENDED),
    ],
)
def test_subscription_state_determines_state(store, verifier, state_name, expected_state):
    set_purchase(store, state_name)

    assert verify_purchase(verifier).state is expected_state


def test_pending_purchase_needs_no_expiry_or_price(store, verifier):
    set_purchase(store, "PENDING", lineItems=[{"productId": "premium"}])

    subscription = verify_purchase(verifier)

    assert (subscription.period_end, subscription.price) == (None, None)


@pytest.mark.parametrize(
    ("state_name", "acknowledgement", "expected_request_count"),
    [("ACTIVE", "PENDING", 1), ("ACTIVE", "ACKNOWLEDGED", 0), ("PENDING", "PENDING", 0)],
)
def test_only_new_paid_purchase_is_acknowledged(
    store, verifier, state_name, acknowledgement, expected_request_count
):
    set_purchase(store, state_name, acknowledgement)

    verify_purchase(verifier)

    assert len(store.list_requests(ACKNOWLEDGE_ROUTE)) == expected_request_count


def test_other_product_is_rejected(store, verifier):
    set_purchase(store, lineItems=[{"productId": "other"}])

    with pytest.raises(InvalidReceiptError, match="no subscription to premium"):
        verify_purchase(verifier)


@pytest.mark.parametrize("identifiers", [{}, {"obfuscatedExternalAccountId": "other"}])
def test_other_account_id_is_rejected(store, verifier, identifiers):
    set_purchase(store, externalAccountIdentifiers=identifiers)

    with pytest.raises(ReceiptOwnerMismatchError):
        verify_purchase(verifier)


@pytest.mark.parametrize(
    ("route", "status_code", "expected_error"),
    [
        (PURCHASE_ROUTE, 400, InvalidReceiptError),
        (PURCHASE_ROUTE, 410, InvalidReceiptError),
        (PURCHASE_ROUTE, 403, StoreRequestError),
        (PURCHASE_ROUTE, 503, StoreRequestError),
        (PURCHASE_ROUTE, 200, StoreRequestError),
        (TOKEN_ROUTE, 400, StoreRequestError),
        (ACKNOWLEDGE_ROUTE, 500, StoreRequestError),
    ],
)
def test_only_definitive_response_rejects_receipt(
    store, verifier, route, status_code, expected_error
):
    set_purchase(store, acknowledgement="PENDING")
    store.set_response(route, {"error": {"code": status_code}}, status_code)

    with pytest.raises(expected_error):
        verify_purchase(verifier)


def test_receipt_stays_one_path_segment(store, verifier):
    store.set_response(f"GET {PURCHASES_PATH}/subscriptionsv2/tokens/a/b?c", {}, 400)

    with pytest.raises(InvalidReceiptError):
        verifier.verify_receipt("a/b?c", USER_ID)

    assert store.requests[-1].environ["RAW_URI"].endswith("/tokens/a%2Fb%3Fc")
