from datetime import timedelta

import pytest
from sqlalchemy import select

from baytain.database import db
from baytain.models.accounts import Language
from baytain.models.profiles import AccountStatus
from baytain.models.sign_in_codes import SignInCode
from dev.factories.members import create_user
from tests.support.clients import run_concurrently
from tests.support.sign_in import (
    EMAIL_ADDRESS,
    get_incorrect_code,
    receive_code,
    sign_in,
    verify_code,
)


def verify_concurrently(test_client, code, count):
    body = {"phoneOrEmail": EMAIL_ADDRESS, "code": code}
    return run_concurrently(
        [test_client.prepare_request("POST", "/auth/verify", json=body) for _ in range(count)]
    )


def test_first_sign_in_creates_account_without_role(test_client):
    user = sign_in(test_client).json["user"]

    assert (user["phoneOrEmail"], user["role"]) == (EMAIL_ADDRESS, None)


def test_token_authenticates_existing_account(test_client, female_candidate):
    token = sign_in(test_client, female_candidate.user.phone_or_email).json["token"]

    response = test_client.get("/me", token=token)

    assert response.json["profile"]["id"] == str(female_candidate.id)


@pytest.mark.parametrize("text", ["0300-1234567", "0092 300 1234567", "+92 0300 1234567"])
def test_every_format_of_number_signs_in_to_one_account(test_client, text):
    user = create_user(phone_or_email="+923001234567")

    assert sign_in(test_client, text, country="PK").json["user"]["id"] == str(user.id)


@pytest.mark.parametrize(
    "digits", ["٠١٢٣٤٥٦٧٨٩", "۰۱۲۳۴۵۶۷۸۹", "০১২৩৪৫৬৭৮৯", "０１２３４５６７８９"]
)
def test_code_is_accepted_in_any_script(test_client, digits):
    code = receive_code(test_client).translate(str.maketrans("0123456789", digits))

    assert verify_code(test_client, code).status_code == 200


@pytest.mark.parametrize("template", ["\u200e{} {} ", "{}-{}", "{}{}.", "{}{}۔"])
def test_code_is_accepted_with_separators(test_client, template):
    code = receive_code(test_client)

    assert verify_code(test_client, template.format(code[:3], code[3:])).status_code == 200


@pytest.mark.parametrize("code", ["", "12345", "1234567", "abcdef", "12345\x00", "\ud800", 123456])
def test_malformed_code_is_rejected_without_counting(test_client, code):
    receive_code(test_client)

    response = verify_code(test_client, code)

    assert response.status_code == 422
    assert db.session.scalar(select(SignInCode.failed_attempt_count)) == 0


def test_incorrect_code_is_rejected(test_client):
    response = verify_code(test_client, get_incorrect_code(receive_code(test_client)))

    assert (response.status_code, response.json["code"]) == (422, "sign_in_code_incorrect")


def test_code_of_another_identifier_is_rejected(test_client):
    code = receive_code(test_client, "other@example.com")

    assert verify_code(test_client, code).status_code == 422


@pytest.mark.parametrize(
    ("failure_count", "expected_error_code"), [(4, None), (5, "sign_in_code_attempt_limit_reached")]
)
def test_code_allows_five_attempts(test_client, failure_count, expected_error_code):
    code = receive_code(test_client)
    for _ in range(failure_count):
        verify_code(test_client, get_incorrect_code(code))

    assert verify_code(test_client, code).json.get("code") == expected_error_code


@pytest.mark.parametrize(
    ("seconds", "expected_error_code"), [(599, None), (600, "sign_in_code_expired")]
)
def test_code_expires_after_ten_minutes(test_client, clock, seconds, expected_error_code):
    code = receive_code(test_client)
    clock.shift(timedelta(seconds=seconds))

    assert verify_code(test_client, code).json.get("code") == expected_error_code


def test_code_is_single_use(test_client):
    code = receive_code(test_client)
    verify_code(test_client, code)

    assert verify_code(test_client, code).json["code"] == "sign_in_code_expired"


@pytest.fixture
def replaced_and_latest_codes(test_client, clock, monkeypatch):
    random_numbers = iter([1, 2])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(random_numbers))
    replaced_code = receive_code(test_client)
    clock.shift(timedelta(seconds=30))
    return replaced_code, receive_code(test_client)


def test_resend_replaces_previous_code(test_client, replaced_and_latest_codes):
    responses = [verify_code(test_client, code) for code in replaced_and_latest_codes]

    assert [response.status_code for response in responses] == [422, 200]


def test_replaced_code_stays_invalid_after_sign_in(test_client, replaced_and_latest_codes):
    replaced_code, latest_code = replaced_and_latest_codes
    verify_code(test_client, latest_code)

    assert verify_code(test_client, replaced_code).status_code == 422


def test_concurrent_uses_of_code_create_one_session(test_client):
    responses = verify_concurrently(test_client, receive_code(test_client), count=4)

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


def test_concurrent_attempts_stop_at_limit(test_client):
    verify_concurrently(test_client, get_incorrect_code(receive_code(test_client)), count=10)

    assert db.session.scalar(select(SignInCode.failed_attempt_count)) == 5


@pytest.mark.parametrize(("language", "expected_language"), [("ar", "ar"), (None, "ur")])
def test_language_is_stored_when_present(test_client, language, expected_language):
    user = create_user(phone_or_email=EMAIL_ADDRESS, language=Language.URDU)

    sign_in(test_client, language=language)

    assert user.language == expected_language


def test_blocked_account_signs_in_with_its_status(test_client):
    create_user(phone_or_email=EMAIL_ADDRESS, status=AccountStatus.BLOCKED)

    assert sign_in(test_client).json["user"]["status"] == "blocked"


def test_identifier_reserved_until_purge_is_rejected(test_client):
    create_user(phone_or_email=EMAIL_ADDRESS, status=AccountStatus.DELETING)

    assert sign_in(test_client).json["code"] == "account_blocked"
