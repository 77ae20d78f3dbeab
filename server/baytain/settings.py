from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, Field, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url


def normalize_database_url(database_url: str) -> str:
    """Select the psycopg driver for a postgres:// or postgresql:// URL."""
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    return url.render_as_string(hide_password=False)


DatabaseUrl = Annotated[
    str, Field(pattern=r"^postgres(ql)?(\+psycopg)?://"), AfterValidator(normalize_database_url)
]
BaseUrl = Annotated[str, Field(pattern=r"^https?://"), AfterValidator(lambda url: url.rstrip("/"))]


class Settings(BaseSettings):
    """Configuration of create_app. Each field is read from the variable of the same name."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    secret_key: SecretStr = Field(min_length=32)
    database_url: DatabaseUrl
    storage_directory: Path
    public_url: BaseUrl
    operator_name: str
    operator_email: str
    redis_url: str | None = None
    allowed_origins: list[str] = []
    database_pool_size: PositiveInt = 10
    sign_in_requests_per_ip_per_hour: PositiveInt = 100
    browsing_requests_per_minute: PositiveInt = 120
    browsing_requests_per_hour: PositiveInt = 1500
    messages_per_minute: PositiveInt = 120
    uploads_per_hour: PositiveInt = 30
