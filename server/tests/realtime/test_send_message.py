from datetime import timedelta
from unittest.mock import Mock

import pytest
from redis import RedisError

from baytain.models.guardians import GuardianLinkStatus
from baytain.models.interests import InterestStatus
from baytain.models.profile_options import Gender
from baytain.models.profiles import AccountStatus
from baytain.models.verification import VerificationStatus
from baytain.rate_limits import limiter
from dev.factories.members import create_candidate, create_guardian, create_guardian_link
from dev.factories.pairs import create_interest
from tests.support.chat import build_send_payload, list_stored_messages, send_message
from tests.support.queries import count_queries


def test_message_reaches_recipient(conversation, sender_socket, recipient_socket):
    acknowledgement = send_message(sender_socket, conversation)

    assert recipient_socket.list_payloads("message:new") == [
        {"interestId": str(conversation.interest_id), "message": acknowledgement["data"]}
    ]


def test_message_reaches_other_device_of_sender(test_client, conversation, sender, sender_socket):
    second_socket = test_client.connect_socket(sender)

    send_message(sender_socket, conversation)

    assert second_socket.list_event_names() == ["message:new"]


def test_send_executes_three_statements(conversation, sender_socket):
    event = sender_socket.prepare_event("message:send", build_send_payload(conversation))

    assert count_queries(event) == 3


@pytest.mark.usefixtures("single_message_rate_limit")
def test_rate_limit_spans_sockets_of_user(test_client, conversation, sender, sender_socket):
    send_message(sender_socket, conversation)

    acknowledgement = send_message(test_client.connect_socket(sender), conversation)

    assert acknowledgement["error"]["code"] == "rate_limit_exceeded"


@pytest.mark.usefixtures("single_message_rate_limit")
def test_rate_limit_is_separate_for_each_user(conversation, sender_socket, recipient_socket):
    send_message(sender_socket, conversation)

    assert "data" in send_message(recipient_socket, conversation)


def test_message_is_stored_during_redis_outage(monkeypatch, conversation, sender_socket):
    monkeypatch.setattr(limiter.limiter, "hit", Mock(side_effect=RedisError))

    send_message(sender_socket, conversation)

    assert len(list_stored_messages()) == 1


def test_sent_at_never_decreases(clock, conversation, sender_socket):
    first = send_message(sender_socket, conversation)
    clock.shift(timedelta(minutes=-1))

    second = send_message(sender_socket, conversation)

    assert second["data"]["sentAt"] == first["data"]["sentAt"]


@pytest.mark.parametrize("status", sorted(set(InterestStatus) - {InterestStatus.ACCEPTED}))
def test_send_requires_accepted_interest(conversation, sender, sender_socket, status):
    interest = create_interest(sender, create_candidate(Gender.MALE), status)

    acknowledgement = send_message(sender_socket, conversation, interestId=str(interest.id))

    assert acknowledgement["error"]["code"] == "chat_awaiting_acceptance"


def test_closed_conversation_rejects_message(conversation, sender_socket):
    conversation.closed = True

    assert send_message(sender_socket, conversation)["error"]["code"] == "chat_closed"


def test_rejected_message_has_no_effect(conversation, sender_socket, recipient_socket):
    conversation.closed = True

    send_message(sender_socket, conversation)

    assert list_stored_messages() == []
    assert conversation.last_sequence_number == 0
    assert recipient_socket.list_event_names() == []


@pytest.mark.parametrize("side", ["sender", "recipient"])
def test_reverification_pauses_sending(request, conversation, sender_socket, side):
    request.getfixturevalue(side).verification = VerificationStatus.PENDING

    assert send_message(sender_socket, conversation)["error"]["code"] == "chat_paused"


@pytest.mark.parametrize(
    ("side", "expected_code"), [("sender", "account_blocked"), ("recipient", "chat_paused")]
)
def test_staff_block_suspends_sending(request, conversation, sender_socket, side, expected_code):
    request.getfixturevalue(side).user.set_status(AccountStatus.BLOCKED)

    assert send_message(sender_socket, conversation)["error"]["code"] == expected_code


def test_third_member_cannot_send(test_client, conversation):
    socket = test_client.connect_socket(create_candidate())

    assert send_message(socket, conversation)["error"]["code"] == "not_found"


def test_guardian_cannot_send(test_client, conversation, sender):
    sender.guardian_chat_access = True
    socket = test_client.connect_socket(create_guardian(sender))

    assert send_message(socket, conversation)["error"]["code"] == "permission_denied"


@pytest.mark.parametrize(
    ("is_allowed", "link_status", "guardian_status", "expected_events"),
    [
        (True, GuardianLinkStatus.ACTIVE, AccountStatus.ACTIVE, ["message:new"]),
        (False, GuardianLinkStatus.ACTIVE, AccountStatus.ACTIVE, []),
        (True, GuardianLinkStatus.REVOKED, AccountStatus.ACTIVE, []),
        (True, GuardianLinkStatus.ACTIVE, AccountStatus.BLOCKED, []),
        (True, GuardianLinkStatus.ACTIVE, AccountStatus.DELETING, []),
    ],
)
def test_connected_guardian_receives_message_only_while_allowed(
    test_client,
    conversation,
    recipient,
    sender_socket,
    is_allowed,
    link_status,
    guardian_status,
    expected_events,
):
    recipient.guardian_chat_access = True
    guardian = create_guardian()
    link = create_guardian_link(recipient, guardian)
    guardian_socket = test_client.connect_socket(guardian)
    recipient.guardian_chat_access, link.status = is_allowed, link_status
    guardian.set_status(guardian_status)

    send_message(sender_socket, conversation)

    assert guardian_socket.list_event_names() == expected_events


@pytest.mark.parametrize(
    ("body", "expected_body"),
    [
        pytest.param("🌙" * 2000, "🌙" * 2000, id="2000 emoji"),
        pytest.param(" Sal\x00aam\ud83d\n", "Salaam", id="NUL and lone surrogate"),
        ("می\u200cخواهم عائشہ", "می\u200cخواهم عائشہ"),
        ("<b>100%</b> '{{count}}' $t(key)", "<b>100%</b> '{{count}}' $t(key)"),
        ("One\r\nTwo", "One\nTwo"),
    ],
)
def test_body_is_normalized(conversation, sender_socket, body, expected_body):
    assert send_message(sender_socket, conversation, body=body)["data"]["body"] == expected_body


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"body": "🌙" * 2001}, "text_too_long"),
        ({"body": " \n\u200b\x00"}, "required"),
        ({"body": 5}, "invalid_value"),
        ({"clientId": "with\x00nul-byte"}, "invalid_value"),
        ({"interestId": "not-a-uuid"}, "invalid_value"),
        ({"sentAt": "2001-01-01T00:00:00Z"}, "invalid_value"),
    ],
)
def test_invalid_field_is_rejected(conversation, sender_socket, overrides, expected_code):
    assert send_message(sender_socket, conversation, **overrides)["error"]["code"] == expected_code


@pytest.mark.parametrize("payload", [None, "text", 5, [[]]])
def test_payload_that_is_not_an_object_is_rejected(sender_socket, payload):
    assert sender_socket.emit_event("message:send", payload)["error"]["code"] == "invalid_input"
