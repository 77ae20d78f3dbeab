"""Access to the dependencies that were passed to create_app."""

import hmac

from flask import current_app

from baytain.adapters.container import Adapters
from baytain.settings import Settings


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings


def get_adapters() -> Adapters:
    adapters: Adapters = current_app.extensions["adapters"]
    return adapters


def derive_key(purpose: str) -> bytes:
    """Return a 32-byte key that is derived from SECRET_KEY and unique to purpose."""
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.digest(secret_key.encode(), purpose.encode(), "sha256")
