import sys
from typing import Annotated, NoReturn

from pydantic import (
    AfterValidator,
    Field,
    SecretStr,
    ValidationError,
    ValidationInfo,
    field_validator,
)

from baytain.adapters.email import SmtpSecurity
from baytain.deployment.store_settings import StoreSettings
from baytain.schemas.identifiers import normalize_email_address

# The length of 256 random bits in Base64.
MIN_SECRET_KEY_LENGTH = 43
MIN_DISTINCT_CHARACTER_COUNT = 12
# gunicorn stops when a worker exits with this status. After status 1 it restarts the worker.
CONFIGURATION_EXIT_STATUS = 4


class ProductionSettings(StoreSettings):
    """Settings, plus the configuration of the real adapters. .env.example describes each field."""

    secret_key: SecretStr
    redis_url: str = Field(pattern=r"^rediss?://")
    trusted_proxy_count: int = Field(0, ge=0)

    smtp_host: str
    smtp_port: int = Field(587, ge=1, le=65535)
    smtp_security: SmtpSecurity = SmtpSecurity.STARTTLS
    smtp_sender: Annotated[str, AfterValidator(normalize_email_address)]
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")

    sms_gateway_url: str | None = Field(None, pattern=r"^https?://")
    sms_gateway_token: SecretStr = SecretStr("")

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if len(value) < MIN_SECRET_KEY_LENGTH or len(set(value)) < MIN_DISTINCT_CHARACTER_COUNT:
            raise ValueError(
                f"must have at least {MIN_SECRET_KEY_LENGTH} random characters; "
                "generate it with `openssl rand -hex 32`"
            )
        return secret_key

    @field_validator("smtp_password")
    @classmethod
    def validate_smtp_password(cls, password: SecretStr, info: ValidationInfo) -> SecretStr:
        if bool(password) != bool(info.data.get("smtp_username")):
            raise ValueError("must be set together with SMTP_USERNAME")
        if password and info.data.get("smtp_security") is SmtpSecurity.NONE:
            raise ValueError("requires SMTP_SECURITY to be starttls or tls")
        return password


def load_production_settings() -> ProductionSettings:
    """Read the environment, or exit with one message that names every invalid variable."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        exit_with_configuration_errors(
            {
                str(details["loc"][0]).upper(): details["msg"].removeprefix("Value error, ")
                for details in error.errors()
            }
        )


def exit_with_configuration_errors(errors_by_variable: dict[str, str]) -> NoReturn:
    lines = [f"  {name}: {message}" for name, message in errors_by_variable.items()]
    heading = "Baytain cannot start. Correct these environment variables (see .env.example):"
    print(heading, *lines, sep="\n", file=sys.stderr)
    sys.exit(CONFIGURATION_EXIT_STATUS)
