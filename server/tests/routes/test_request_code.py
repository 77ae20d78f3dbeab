import re
from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from baytain.adapters.delivery import DeliveryError
from baytain.database import db
from baytain.models.accounts import User
from baytain.models.sign_in_codes import SignInCode
from baytain.operations.sign_in_codes import delete_expired_sign_in_codes
from dev.factories.members import create_user
from tests.support.clients import run_concurrently
from tests.support.sign_in import EMAIL_ADDRESS, receive_code, request_code, verify_code

PHONE_NUMBER = "+923001234567"


def fail_deliveries(monkeypatch, adapters):
    for method_name in ("send_email", "send_sms"):
        monkeypatch.setattr(adapters.email_sender, method_name, Mock(side_effect=DeliveryError))


def request_codes(test_client, clock, count):
    for _ in range(count):
        receive_code(test_client)
        clock.shift(timedelta(seconds=30))


def list_sign_in_codes():
    return db.session.scalars(select(SignInCode)).all()


@pytest.mark.parametrize(
    ("text", "fields", "expected_recipient"),
    [
        (" Member@EXAMPLE.com ", {}, EMAIL_ADDRESS),
        ("0300-1234567", {"country": "PK"}, PHONE_NUMBER),
    ],
)
def test_code_is_sent_to_normalized_identifier(
    test_client, adapters, text, fields, expected_recipient
):
    request_code(test_client, text, **fields)

    assert adapters.email_sender.sent_messages[0].recipient == expected_recipient


def test_response_is_identical_for_known_and_unknown_accounts(test_client):
    known_response = request_code(test_client, create_user().phone_or_email)

    unknown_response = request_code(test_client)

    assert (known_response.status, known_response.data) == (
        unknown_response.status,
        unknown_response.data,
    )


def test_request_creates_no_account(test_client):
    request_code(test_client)

    assert db.session.scalars(select(User)).all() == []


def test_row_holds_neither_code_nor_identifier(test_client):
    code = receive_code(test_client)

    [row] = list_sign_in_codes()
    assert code.encode() not in row.code_hash
    assert EMAIL_ADDRESS.encode() not in row.identifier_hash


@pytest.mark.parametrize("identifier", [EMAIL_ADDRESS, PHONE_NUMBER])
@pytest.mark.parametrize(
    ("language", "expected_word"), [(None, "code"), ("ar", "رمز"), ("ur", "کوڈ")]
)
def test_message_is_in_requested_language(
    test_client, adapters, identifier, language, expected_word
):
    request_code(test_client, identifier, language=language)

    assert re.search(rf"{expected_word}.*[0-9]{{6}}", adapters.email_sender.sent_messages[0].text)


@pytest.mark.parametrize("language", ["en", "ar", "ur"])
def test_sms_fits_one_segment(test_client, adapters, language):
    request_code(test_client, PHONE_NUMBER, language=language)

    assert len(adapters.sms_sender.sent_messages[0].text) <= 70


@pytest.mark.parametrize("text", ["", " ", "a\x00@example.com", "\ud800", "a" * 400, 5, None])
def test_invalid_identifier_is_reported_for_its_field(test_client, text):
    response = request_code(test_client, text)

    assert response.status_code == 422
    assert [error["field"] for error in response.json["validationErrors"]] == ["phoneOrEmail"]


@pytest.mark.parametrize(("seconds", "expected_status"), [(29, 429), (30, 200)])
def test_resend_requires_30_seconds(test_client, clock, seconds, expected_status):
    request_code(test_client)
    clock.shift(timedelta(seconds=seconds))

    assert request_code(test_client).status_code == expected_status


def test_cooldown_error_states_remaining_seconds(test_client, clock):
    request_code(test_client)
    clock.shift(timedelta(seconds=12.5))

    assert request_code(test_client).json["messageParameters"] == {"seconds": 18}


def test_cooldown_applies_to_every_format_of_identifier(test_client, clock):
    request_code(test_client, PHONE_NUMBER)

    response = request_code(test_client, "0300 1234567", country="PK")

    assert response.json["code"] == "sign_in_code_cooldown"


def test_eleventh_request_of_hour_is_rejected(test_client, clock):
    request_codes(test_client, clock, count=10)

    assert request_code(test_client).json["code"] == "sign_in_code_hourly_limit_reached"


def test_request_older_than_one_hour_is_not_counted(test_client, clock):
    request_codes(test_client, clock, count=10)
    clock.shift(timedelta(minutes=55))

    assert request_code(test_client).status_code == 200


def test_ip_address_limit_spans_identifiers(test_client, settings):
    settings.sign_in_requests_per_ip_per_hour = 2

    responses = [request_code(test_client, f"member-{index}@example.com") for index in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]


def test_concurrent_requests_send_one_code(test_client, adapters):
    body = {"phoneOrEmail": EMAIL_ADDRESS}

    run_concurrently(
        [test_client.prepare_request("POST", "/auth/request", json=body) for _ in range(6)]
    )

    assert len(adapters.email_sender.sent_messages) == 1


def test_delivery_holds_no_database_connection(test_client, adapters, monkeypatch):
    connection_counts = []
    monkeypatch.setattr(
        adapters.email_sender,
        "send_email",
        lambda *_: connection_counts.append(db.engine.pool.checkedout()),
    )

    request_code(test_client)

    assert connection_counts == [0]


@pytest.mark.parametrize("identifier", [EMAIL_ADDRESS, PHONE_NUMBER])
def test_failed_delivery_is_reported(test_client, adapters, monkeypatch, identifier):
    fail_deliveries(monkeypatch, adapters)

    response = request_code(test_client, identifier)

    assert (response.status_code, response.json["code"]) == (503, "sign_in_code_delivery_failed")


def test_failed_delivery_leaves_no_row(test_client, adapters, monkeypatch):
    fail_deliveries(monkeypatch, adapters)

    request_code(test_client)

    assert list_sign_in_codes() == []


def test_failed_resend_keeps_previous_code_valid(test_client, adapters, clock, monkeypatch):
    code = receive_code(test_client)
    clock.shift(timedelta(seconds=30))
    fail_deliveries(monkeypatch, adapters)

    request_code(test_client)

    assert verify_code(test_client, code).status_code == 200


def test_phone_number_is_rejected_without_sms_sender(test_client, adapters):
    adapters.sms_sender = None

    response = request_code(test_client, PHONE_NUMBER)

    assert response.json["code"] == "sms_unavailable"
    assert list_sign_in_codes() == []


@pytest.mark.parametrize(("sms_sender", "expected_value"), [(Mock(), True), (None, False)])
def test_methods_report_sms_availability(test_client, adapters, sms_sender, expected_value):
    adapters.sms_sender = sms_sender

    assert test_client.get("/auth/methods").json == {"canSendSms": expected_value}


@pytest.mark.parametrize(("minutes", "expected_row_count"), [(59, 1), (60, 0)])
def test_row_is_deleted_after_one_hour(test_client, clock, minutes, expected_row_count):
    request_code(test_client)
    clock.shift(timedelta(minutes=minutes))

    delete_expired_sign_in_codes()

    assert len(list_sign_in_codes()) == expected_row_count
