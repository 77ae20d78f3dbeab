"""Verifies a purchase token with purchases.subscriptionsv2.get of the Play Developer API."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from decimal import Decimal
from http import HTTPStatus
from urllib.parse import quote
from uuid import UUID

import jwt
from pydantic import AliasPath, AwareDatetime, BaseModel, Field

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

API_URL = "https://androidpublisher.googleapis.com"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
OAUTH_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(minutes=5)
TOKEN_EXPIRY_MARGIN = timedelta(minutes=1)
INVALID_RECEIPT_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}

# Every other subscriptionState has ended.
STATE_BY_NAME = {
    "SUBSCRIPTION_STATE_ACTIVE": SubscriptionState.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": SubscriptionState.ACTIVE,
    # A canceled subscription does not renew, but lasts until expiryTime.
    "SUBSCRIPTION_STATE_CANCELED": SubscriptionState.ACTIVE,
    "SUBSCRIPTION_STATE_PENDING": SubscriptionState.PENDING,
    "SUBSCRIPTION_STATE_ON_HOLD": SubscriptionState.PENDING,
    "SUBSCRIPTION_STATE_PAUSED": SubscriptionState.PENDING,
}


class TokenResponse(BaseModel, hide_input_in_errors=True):
    access_token: str
    expires_in: timedelta


class Money(StoreModel):
    currency_code: str
    units: int = 0
    nanos: int = 0


class LineItem(StoreModel):
    product_id: str
    expiry_time: AwareDatetime | None = None
    recurring_price: Money | None = Field(
        None, validation_alias=AliasPath("autoRenewingPlan", "recurringPrice")
    )

    def get_price(self) -> Price | None:
        money = self.recurring_price
        if money is None:
            return None
        return Price(money.units + Decimal(money.nanos).scaleb(-9), money.currency_code)


class SubscriptionPurchase(StoreModel):
    subscription_state: str
    acknowledgement_state: str | None = None
    line_items: list[LineItem]
    account_id: str | None = Field(
        None,
        validation_alias=AliasPath("externalAccountIdentifiers", "obfuscatedExternalAccountId"),
    )


@dataclass
class ServiceAccount:
    """Obtains OAuth access tokens, and reuses each until shortly before it expires."""

    token_url: str
    email: str
    signing_key: jwt.Key = field(repr=False)
    _access_token: str = field(default="", init=False, repr=False)
    _refresh_at: datetime | None = field(default=None, init=False)

    def get_access_token(self) -> str:
        now = get_current_time()
        if self._refresh_at is None or self._refresh_at <= now:
            token = self._fetch_token(now)
            self._access_token = token.access_token
            self._refresh_at = now + token.expires_in - TOKEN_EXPIRY_MARGIN
        return self._access_token

    def _fetch_token(self, now: datetime) -> TokenResponse:
        claims = {
            "iss": self.email,
            "aud": self.token_url,
            "scope": OAUTH_SCOPE,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        assertion = jwt.encode(claims, self.signing_key)
        response = send_store_request(
            "POST", self.token_url, form={"grant_type": OAUTH_GRANT_TYPE, "assertion": assertion}
        )
        require_success(response)
        return parse_response(response, TokenResponse)


@dataclass(frozen=True)
class GooglePlayVerifier:
    api_url: str
    package_name: str
    product_id: str
    service_account: ServiceAccount

    @property
    def _purchases_url(self) -> str:
        return f"{self.api_url}/androidpublisher/v3/applications/{self.package_name}/purchases"

    def verify_receipt(self, receipt: str, user_id: UUID) -> StoreSubscription:
        purchase = self._fetch_purchase(receipt)
        line_items = [item for item in purchase.line_items if item.product_id == self.product_id]
        if not line_items:
            raise InvalidReceiptError(f"receipt has no subscription to {self.product_id}")
        if purchase.account_id != str(user_id):
            raise ReceiptOwnerMismatchError(f"obfuscatedExternalAccountId is not {user_id}")

        state = STATE_BY_NAME.get(purchase.subscription_state, SubscriptionState.ENDED)
        is_unacknowledged = purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
        if state is SubscriptionState.ACTIVE and is_unacknowledged:
            self._acknowledge_purchase(receipt)
        line_item = line_items[0]
        return StoreSubscription(receipt, state, line_item.expiry_time, line_item.get_price())

    def _fetch_purchase(self, purchase_token: str) -> SubscriptionPurchase:
        url = f"{self._purchases_url}/subscriptionsv2/tokens/{quote(purchase_token, safe='')}"
        response = send_store_request("GET", url, token=self.service_account.get_access_token())
        if response.status_code in INVALID_RECEIPT_STATUSES:
            raise InvalidReceiptError(f"Google Play returned status {response.status_code}")
        require_success(response)
        return parse_response(response, SubscriptionPurchase)

    def _acknowledge_purchase(self, purchase_token: str) -> None:
        """Google refunds a purchase that is not acknowledged within three days."""
        url = (
            f"{self._purchases_url}/subscriptions/{self.product_id}"
            f"/tokens/{quote(purchase_token, safe='')}:acknowledge"
        )
        response = send_store_request("POST", url, token=self.service_account.get_access_token())
        require_success(response)
