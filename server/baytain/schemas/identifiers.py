"""Normalization of an account's identifier: an E.164 phone number or an e-mail address."""

import phonenumbers
import regex
from email_validator import EmailNotValidError, validate_email

from baytain.errors.auth import InvalidEmailError, InvalidPhoneNumberError
from baytain.errors.fields import RequiredFieldError
from baytain.schemas.text import normalize_digits, remove_invisible_characters

# phonenumbers also parses letters, extensions and surrounding words, which no identifier has.
PHONE_NUMBER_PATTERN = regex.compile(r"[+＋0-9()./\p{Dash}]+")
# Text that is copied from a right-to-left message carries invisible direction marks.
FORMAT_CHARACTER_PATTERN = regex.compile(r"\p{Cf}")
HORIZONTAL_WHITESPACE_PATTERN = regex.compile(r"[\t\p{Zs}]")


def is_email_address(identifier: str) -> bool:
    return "@" in identifier


def normalize_identifier(text: str, country: str | None = None) -> str:
    """Normalize text, or raise FieldError. country applies to a number in national format."""
    visible_text = remove_invisible_characters(text)
    if not visible_text:
        raise RequiredFieldError
    has_letter = any(character.isalpha() for character in visible_text)
    if is_email_address(text) or (has_letter and country is None):
        return normalize_email_address(text)
    return normalize_phone_number(text, country)


def normalize_email_address(text: str) -> str:
    address = FORMAT_CHARACTER_PATTERN.sub("", text)
    address = HORIZONTAL_WHITESPACE_PATTERN.sub(" ", address).strip(" ")
    try:
        result = validate_email(address, allow_smtputf8=False, check_deliverability=False)
    except EmailNotValidError as error:
        raise InvalidEmailError from error
    return f"{result.local_part}@{result.ascii_domain}".lower()


def normalize_phone_number(text: str, country: str | None) -> str:
    compact_text = normalize_digits(remove_invisible_characters(text))
    if not PHONE_NUMBER_PATTERN.fullmatch(compact_text):
        raise InvalidPhoneNumberError
    try:
        number = phonenumbers.parse(compact_text, country)
    except phonenumbers.NumberParseException as error:
        raise InvalidPhoneNumberError from error
    # Only the length is checked: is_valid_number rejects ranges newer than the library's data.
    result = phonenumbers.is_possible_number_for_type_with_reason(
        number, phonenumbers.PhoneNumberType.MOBILE
    )
    if result != phonenumbers.ValidationResult.IS_POSSIBLE:
        raise InvalidPhoneNumberError
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
