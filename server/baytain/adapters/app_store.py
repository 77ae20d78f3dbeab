"""Verifies a transaction id with Get All Subscription Statuses of the App Store Server API."""

from dataclasses import dataclass, field
from datetime import timedelta
from decimal import Decimal
from enum import IntEnum, StrEnum
from http import HTTPStatus
from typing import Annotated
from urllib.parse import quote
from uuid import UUID

import jwt
from pydantic import AwareDatetime, BeforeValidator, Field

from baytain.adapters.receipts import (
    InvalidReceiptError,
    Price,
    ReceiptOwnerMismatchError,
    StoreSubscription,
    SubscriptionState,
)
from baytain.adapters.store_requests import (
    StoreModel,
    parse_response,
    require_success,
    send_store_request,
)
from baytain.clock import get_current_time

TOKEN_LIFETIME = timedelta(minutes=5)
# An invalid or unknown transaction id, original transaction id or account.
INVALID_RECEIPT_ERROR_CODES = {4000006, 4000008, 4040001, 4040005, 4040010}


class AppStoreEnvironment(StrEnum):
    PRODUCTION = "Production"
    SANDBOX = "Sandbox"


API_URL_BY_ENVIRONMENT = {
    AppStoreEnvironment.PRODUCTION: "https://api.storekit.apple.com",
    AppStoreEnvironment.SANDBOX: "https://api.storekit-sandbox.apple.com",
}


class AppStoreStatus(IntEnum):
    ACTIVE = 1
    EXPIRED = 2
    BILLING_RETRY = 3
    GRACE_PERIOD = 4
    REVOKED = 5


STATE_BY_STATUS = {
    AppStoreStatus.ACTIVE: SubscriptionState.ACTIVE,
    AppStoreStatus.EXPIRED: SubscriptionState.ENDED,
    AppStoreStatus.BILLING_RETRY: SubscriptionState.PENDING,
    AppStoreStatus.GRACE_PERIOD: SubscriptionState.ACTIVE,
    AppStoreStatus.REVOKED: SubscriptionState.ENDED,
}


def _decode_signed_payload(signed_payload: str) -> object:
    # TLS authenticates signed_payload: it is Apple's response to our request, never client input.
    try:
        return jwt.decode(signed_payload, options={"verify_signature": False})
    except jwt.InvalidTokenError as error:
        raise ValueError("signed_payload is not a JWS") from error


class Transaction(StoreModel):
    bundle_id: str
    environment: str
    product_id: str
    app_account_token: str = ""
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    price_milliunits: int | None = Field(None, alias="price")
    currency: str | None = None

    def get_price(self) -> Price | None:
        if self.price_milliunits is None or self.currency is None:
            return None
        return Price(Decimal(self.price_milliunits).scaleb(-3), self.currency)


class Renewal(StoreModel):
    grace_period_expires_date: AwareDatetime | None = None


class Subscription(StoreModel):
    original_transaction_id: str
    status: AppStoreStatus
    signed_transaction_info: Annotated[Transaction, BeforeValidator(_decode_signed_payload)]
    signed_renewal_info: Annotated[Renewal, BeforeValidator(_decode_signed_payload)]


class SubscriptionGroup(StoreModel):
    last_transactions: list[Subscription]


class StatusResponse(StoreModel):
    data: list[SubscriptionGroup]


class ErrorPayload(StoreModel):
    error_code: int


@dataclass(frozen=True)
class AppStoreVerifier:
    api_url: str
    environment: AppStoreEnvironment
    bundle_id: str
    product_id: str
    issuer_id: str
    key_id: str
    signing_key: jwt.Key = field(repr=False)

    def verify_receipt(self, receipt: str, user_id: UUID) -> StoreSubscription:
        subscriptions = [
            subscription
            for group in self._fetch_statuses(receipt).data
            for subscription in group.last_transactions
            if self._is_our_product(subscription.signed_transaction_info)
        ]
        if not subscriptions:
            raise InvalidReceiptError(f"receipt has no subscription to {self.product_id}")
        own_subscriptions = [
            subscription
            for subscription in subscriptions
            if subscription.signed_transaction_info.app_account_token.lower() == str(user_id)
        ]
        if not own_subscriptions:
            raise ReceiptOwnerMismatchError(f"appAccountToken is not {user_id}")
        return _convert_subscription(
            max(own_subscriptions, key=lambda item: item.signed_transaction_info.expires_date)
        )

    def _fetch_statuses(self, transaction_id: str) -> StatusResponse:
        url = f"{self.api_url}/inApps/v1/subscriptions/{quote(transaction_id, safe='')}"
        response = send_store_request("GET", url, token=self._create_token())
        if response.status_code in (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND):
            error_code = parse_response(response, ErrorPayload).error_code
            if error_code in INVALID_RECEIPT_ERROR_CODES:
                raise InvalidReceiptError(f"App Store returned errorCode {error_code}")
        require_success(response)
        return parse_response(response, StatusResponse)

    def _create_token(self) -> str:
        now = get_current_time()
        claims = {
            "iss": self.issuer_id,
            "aud": "appstoreconnect-v1",
            "bid": self.bundle_id,
            "iat": now,
            "exp": now + TOKEN_LIFETIME,
        }
        return jwt.encode(claims, self.signing_key, headers={"kid": self.key_id})

    def _is_our_product(self, transaction: Transaction) -> bool:
        return (
            transaction.environment == self.environment
            and transaction.bundle_id == self.bundle_id
            and transaction.product_id == self.product_id
        )


def _convert_subscription(subscription: Subscription) -> StoreSubscription:
    transaction = subscription.signed_transaction_info
    state, period_end = STATE_BY_STATUS[subscription.status], transaction.expires_date
    if transaction.revocation_date is not None:
        state, period_end = SubscriptionState.ENDED, min(period_end, transaction.revocation_date)
    elif subscription.status is AppStoreStatus.GRACE_PERIOD:
        period_end = subscription.signed_renewal_info.grace_period_expires_date or period_end
    return StoreSubscription(
        subscription.original_transaction_id, state, period_end, transaction.get_price()
    )
