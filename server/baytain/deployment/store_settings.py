"""The optional App Store and Google Play settings, and the verifiers that they configure."""

from pathlib import Path
from typing import Annotated

import jwt
from pydantic import BaseModel, BeforeValidator, Field, InstanceOf, ValidationInfo, field_validator
from pydantic_core import from_json
from pydantic_settings import NoDecode

from baytain.adapters import app_store, google_play
from baytain.adapters.receipts import ReceiptVerifier
from baytain.models.purchases import Store
from baytain.settings import Settings


def _read_file(path: str) -> str:
    try:
        return Path(path).read_text(encoding="utf-8")
    except OSError as error:
        raise ValueError(f"must be the path of a readable file ({error.strerror})") from error


def _load_signing_key(pem: object, algorithm: str) -> jwt.Key:
    # Key.load also accepts a public key, which cannot sign.
    if "PRIVATE KEY" not in str(pem):
        raise ValueError("must contain a PEM private key")
    try:
        return jwt.Key.load(str(pem), algorithm)
    except (TypeError, ValueError, jwt.InvalidKeyError) as error:
        raise ValueError(f"must contain an unencrypted key for {algorithm}") from error


class ServiceAccountKey(BaseModel):
    client_email: str
    token_uri: str
    private_key: Annotated[
        InstanceOf[jwt.Key], BeforeValidator(lambda pem: _load_signing_key(pem, "RS256"))
    ]


AppStoreKeyFile = Annotated[
    InstanceOf[jwt.Key],
    BeforeValidator(lambda path: _load_signing_key(_read_file(path), "ES256")),
]
GooglePlayKeyFile = Annotated[
    ServiceAccountKey, BeforeValidator(lambda path: from_json(_read_file(path)))
]


class StoreSettings(Settings):
    """The variable of a key file holds its path; the field holds its parsed content."""

    application_id: str = "app.baytain"
    premium_product_id: str = "app.baytain.premium.monthly"

    app_store_key_file: AppStoreKeyFile | None = None
    app_store_key_id: str = ""
    app_store_issuer_id: str = ""
    app_store_environment: app_store.AppStoreEnvironment = app_store.AppStoreEnvironment.PRODUCTION

    google_play_key_file: Annotated[GooglePlayKeyFile | None, NoDecode] = Field(None, repr=False)

    @field_validator("app_store_key_id", "app_store_issuer_id")
    @classmethod
    def validate_app_store_identifier(cls, identifier: str, info: ValidationInfo) -> str:
        if bool(identifier) != bool(info.data.get("app_store_key_file")):
            raise ValueError("must be set together with a valid APP_STORE_KEY_FILE")
        return identifier


def create_receipt_verifiers(settings: StoreSettings) -> dict[Store, ReceiptVerifier]:
    """Return a verifier for each store that has a key file."""
    verifiers: dict[Store, ReceiptVerifier] = {}
    if settings.app_store_key_file is not None:
        verifiers[Store.APP_STORE] = app_store.AppStoreVerifier(
            api_url=app_store.API_URL_BY_ENVIRONMENT[settings.app_store_environment],
            environment=settings.app_store_environment,
            bundle_id=settings.application_id,
            product_id=settings.premium_product_id,
            issuer_id=settings.app_store_issuer_id,
            key_id=settings.app_store_key_id,
            signing_key=settings.app_store_key_file,
        )
    if (key := settings.google_play_key_file) is not None:
        verifiers[Store.GOOGLE_PLAY] = google_play.GooglePlayVerifier(
            api_url=google_play.API_URL,
            package_name=settings.application_id,
            product_id=settings.premium_product_id,
            service_account=google_play.ServiceAccount(
                key.token_uri, key.client_email, key.private_key
            ),
        )
    return verifiers
