from contextlib import suppress

import pytest
from hypothesis import given, strategies

from baytain.errors.auth import InvalidEmailError, InvalidPhoneNumberError
from baytain.errors.fields import FieldError
from baytain.schemas.identifiers import normalize_identifier


@pytest.mark.parametrize(
    ("text", "country", "expected_identifier"),
    [
        ("0300-1234567", "PK", "+923001234567"),
        ("0092 300 1234567", "PK", "+923001234567"),
        ("+92 0300 1234567", "PK", "+923001234567"),
        ("+92 300 1234567", "GB", "+923001234567"),
        ("\u202a+92 300\u20111234567\u202c", None, "+923001234567"),
        ("۰۳۰۰۱۲۳۴۵۶۷", "PK", "+923001234567"),
        ("০১৮১২৩৪৫৬৭৮", "BD", "+8801812345678"),
        ("050 123 4567", "AE", "+971501234567"),
        ("050 123 4567", "SA", "+966501234567"),
        ("＋92\N{MINUS SIGN}300 1234567", "GB", "+923001234567"),
        ("(416) 555-0142", "CA", "+14165550142"),
        (" Member.One+x@EXAMPLE.com ", None, "member.one+x@example.com"),
        ("\u200fmember@example.com\u00a0", "PK", "member@example.com"),
        ("member@example.com\N{NARROW NO-BREAK SPACE}", None, "member@example.com"),
        ("member@bücher.example", None, "member@xn--bcher-kva.example"),
    ],
)
def test_identifier_is_normalized(text, country, expected_identifier):
    assert normalize_identifier(text, country) == expected_identifier


@pytest.mark.parametrize(
    "text",
    [
        "member",
        "member@example",
        "mem ber@example.com",
        "member@example.com\n",
        "member@example.com\r\nBcc: other@example.com",
        "member@example.com, other@example.com",
        "Member <member@example.com>",
    ],
)
def test_invalid_email_address_is_rejected(text):
    with pytest.raises(InvalidEmailError):
        normalize_identifier(text)


@pytest.mark.parametrize(
    ("text", "country"),
    [
        ("0300 123456", "PK"),
        ("0300 12345678", "PK"),
        ("0300 1234567 ext 1", "PK"),
        ("0300 1234567", "ZZ"),
        ("1-800-FLOWERS", "US"),
        ("555 0142", "US"),
        ("0300 1234567", None),
        ("+999 1234567", None),
    ],
)
def test_invalid_phone_number_is_rejected(text, country):
    with pytest.raises(InvalidPhoneNumberError):
        normalize_identifier(text, country)


@given(
    text=strategies.text()
    | strategies.emails()
    | strategies.from_regex(r"\+?\d{9,13}", fullmatch=True),
    country=strategies.sampled_from([None, "GB", "PK", "SA", "US"]),
)
def test_any_text_becomes_ascii_or_raises_field_error(text, country):
    with suppress(FieldError):
        assert normalize_identifier(text, country).isascii()
