import re

from pydantic import Field, ValidationInfo, field_validator

from baytain.errors.auth import SignInCodeFormatError
from baytain.models.accounts import Language
from baytain.models.sign_in_codes import CODE_LENGTH
from baytain.schemas.common import Schema
from baytain.schemas.identifiers import normalize_identifier
from baytain.schemas.me import Account
from baytain.schemas.text import normalize_code

CODE_PATTERN = re.compile(f"[0-9]{{{CODE_LENGTH}}}")


class SignInMethods(Schema):
    can_send_sms: bool


class IdentifierRequest(Schema):
    # Declared first, because the validator of phone_or_email reads it.
    country: str | None = Field(
        None, pattern=r"^[A-Z]{2}$", description="The country of a number in national format."
    )
    phone_or_email: str = Field(max_length=320)

    @field_validator("phone_or_email")
    @classmethod
    def normalize_phone_or_email(cls, text: str, info: ValidationInfo) -> str:
        return normalize_identifier(text, info.data.get("country"))


class SendCodeRequest(IdentifierRequest):
    language: Language | None = None


class SendCodeResponse(Schema):
    resend_delay_seconds: int


class VerifyCodeRequest(SendCodeRequest):
    code: str

    @field_validator("code")
    @classmethod
    def validate_code(cls, text: str) -> str:
        code = normalize_code(text)
        if not CODE_PATTERN.fullmatch(code):
            raise SignInCodeFormatError
        return code


class SessionResponse(Schema):
    token: str
    user: Account
