"""URLs that name one private resource and one viewer. Routes check access again on each fetch."""

from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256
from typing import Literal
from uuid import UUID

from itsdangerous import BadSignature, TimestampSigner

from baytain.context import derive_key, get_settings
from baytain.errors.common import NotFoundError

SIGNED_URL_LIFETIME = timedelta(minutes=15)

ResourceType = Literal["photos", "id-images", "selfies", "exports"]


@dataclass(frozen=True)
class UrlClaims:
    resource_id: UUID
    viewer_user_id: UUID


def create_signed_url(resource_type: ResourceType, claims: UrlClaims) -> str:
    payload = f"{claims.resource_id.hex}.{claims.viewer_user_id.hex}"
    token = _create_signer(resource_type).sign(payload).decode()
    return f"{get_settings().public_url}/files/{resource_type}/{token}"


def verify_url_token(resource_type: ResourceType, token: str) -> UrlClaims:
    """Raise NotFoundError if token is altered, expired or signed for another resource_type."""
    max_age = int(SIGNED_URL_LIFETIME.total_seconds())
    try:
        payload = _create_signer(resource_type).unsign(token, max_age).decode()
    except BadSignature as error:
        raise NotFoundError from error
    resource_id, viewer_user_id = payload.split(".")
    return UrlClaims(UUID(resource_id), UUID(viewer_user_id))


def _create_signer(resource_type: ResourceType) -> TimestampSigner:
    return TimestampSigner(derive_key("signed-url"), salt=resource_type, digest_method=sha256)
