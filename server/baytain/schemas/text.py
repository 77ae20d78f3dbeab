"""Normalization of typed text. Lengths count code points, after normalization."""

import unicodedata

import regex
from pydantic import BeforeValidator

# Control characters other than whitespace, lone surrogates, bidirectional overrides, and the
# placeholder of a pasted image.
DISALLOWED_PATTERN = regex.compile(
    r"[[\p{Cc}--\s]\p{Cs}\u202A-\u202E\u2066-\u2069\uFFFC]", regex.V1
)
INVISIBLE_PATTERN = regex.compile(r"[\s\p{Default_Ignorable_Code_Point}]+")
# Copied text can begin or end with a direction mark, a zero-width space or a byte order mark.
PADDING_CHARACTERS = " \u061c\u200b\u200e\u200f\u2060\ufeff"
PUNCTUATION_PATTERN = regex.compile(r"\p{P}")
DIGIT_PATTERN = regex.compile(r"\d")


def normalize_multiline_text(text: str) -> str:
    """Remove disallowed characters and outer whitespace. Invisible text becomes empty."""
    text = DISALLOWED_PATTERN.sub("", text)
    if INVISIBLE_PATTERN.fullmatch(text):
        return ""
    return "\n".join(text.strip().splitlines())


def normalize_single_line_text(text: str) -> str:
    line = " ".join(normalize_multiline_text(text).split())
    return unicodedata.normalize("NFC", line.strip(PADDING_CHARACTERS))


def normalize_digits(text: str) -> str:
    """Replace the decimal digits of every script with ASCII digits."""
    return DIGIT_PATTERN.sub(lambda match: str(unicodedata.decimal(match[0], match[0])), text)


def remove_invisible_characters(text: str) -> str:
    return INVISIBLE_PATTERN.sub("", text)


def normalize_code(text: str) -> str:
    """Return a typed or pasted code with ASCII digits, and without spaces and punctuation."""
    return normalize_digits(PUNCTUATION_PATTERN.sub("", remove_invisible_characters(text)))


# Usage: Annotated[str, Field(max_length=40), SINGLE_LINE]. Pydantic rejects non-string values.
SINGLE_LINE = BeforeValidator(
    lambda value: normalize_single_line_text(value) if isinstance(value, str) else value
)
MULTILINE = BeforeValidator(
    lambda value: normalize_multiline_text(value) if isinstance(value, str) else value
)
