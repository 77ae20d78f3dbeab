from datetime import timedelta

import pytest

from dev.factories.members import create_candidate, create_guardian
from dev.factories.pairs import create_message

each_receipt = pytest.mark.parametrize("event_name", ["message:delivered", "message:read"])


def emit_receipt(socket, event_name, conversation, sequence_number=1):
    payload = {"interestId": str(conversation.interest_id), "sequenceNumber": sequence_number}
    return socket.emit_event(event_name, payload)


@pytest.mark.parametrize(
    ("event_name", "column_name"),
    [
        ("message:delivered", "delivered_at"),
        ("message:read", "delivered_at"),
        ("message:read", "read_at"),
    ],
)
def test_receipt_covers_incoming_messages_up_to_sequence_number(
    conversation, sender, recipient, recipient_socket, event_name, column_name
):
    messages = [
        create_message(conversation, author) for author in [sender, recipient, sender, sender]
    ]

    emit_receipt(recipient_socket, event_name, conversation, sequence_number=3)

    has_receipts = [getattr(message, column_name) is not None for message in messages]
    assert has_receipts == [True, False, True, False]


@each_receipt
def test_repeated_receipt_reaches_sender_once(
    conversation, sender, sender_socket, recipient_socket, event_name
):
    create_message(conversation, sender)

    for _ in range(2):
        emit_receipt(recipient_socket, event_name, conversation)

    assert sender_socket.list_event_names() == [event_name]


@each_receipt
def test_receipt_cannot_cover_future_messages(
    conversation, sender, sender_socket, recipient_socket, event_name
):
    create_message(conversation, sender)

    emit_receipt(recipient_socket, event_name, conversation, sequence_number=500)

    assert sender_socket.list_payloads(event_name)[0]["sequenceNumber"] == 1


@each_receipt
def test_closed_conversation_emits_no_receipt_to_sender(
    conversation, sender, sender_socket, recipient_socket, event_name
):
    create_message(conversation, sender)
    conversation.closed = True

    emit_receipt(recipient_socket, event_name, conversation)

    assert sender_socket.list_event_names() == []


@each_receipt
@pytest.mark.parametrize("path_template", ["/chats", "/chats/{}", "/chats/{}/messages"])
def test_receipt_after_block_changes_no_response_to_blocked_member(
    test_client, conversation, sender, recipient, recipient_socket, event_name, path_template
):
    create_message(conversation, sender)
    test_client.put(f"/blocks/{sender.id}", recipient)
    path = path_template.format(conversation.interest_id)
    expected_body = test_client.get(path, sender).json

    emit_receipt(recipient_socket, event_name, conversation)

    assert test_client.get(path, sender).json == expected_body


@each_receipt
def test_guardian_cannot_set_receipt(test_client, conversation, recipient, event_name):
    recipient.guardian_chat_access = True
    socket = test_client.connect_socket(create_guardian(recipient))

    assert emit_receipt(socket, event_name, conversation)["error"]["code"] == "permission_denied"


@each_receipt
def test_third_member_cannot_set_receipt(test_client, conversation, event_name):
    socket = test_client.connect_socket(create_candidate())

    assert emit_receipt(socket, event_name, conversation)["error"]["code"] == "not_found"


def test_sequence_number_beyond_integer_range_is_rejected(conversation, recipient_socket):
    acknowledgement = emit_receipt(recipient_socket, "message:read", conversation, 2**31)

    assert acknowledgement["error"]["code"] == "number_too_large"


def test_reading_keeps_delivery_time(conversation, sender, recipient_socket):
    message = create_message(conversation, sender)
    delivered_at = message.delivered_at = message.sent_at - timedelta(hours=1)

    emit_receipt(recipient_socket, "message:read", conversation)

    assert message.delivered_at == delivered_at


def test_reader_receives_remaining_unread_count(conversation, sender, recipient_socket):
    for _ in range(3):
        create_message(conversation, sender)

    emit_receipt(recipient_socket, "message:read", conversation)

    assert recipient_socket.list_payloads("message:read")[0]["unreadCount"] == 2


def test_connecting_emits_latest_undelivered_message(test_client, conversation, sender, recipient):
    for author in [sender, sender, recipient]:
        create_message(conversation, author)

    socket = test_client.connect_socket(recipient)

    [event] = socket.list_payloads("message:new")
    assert event["message"]["sequenceNumber"] == 2


def test_connecting_skips_delivered_message(test_client, conversation, sender, recipient):
    create_message(conversation, sender, delivered_at=conversation.last_activity_at)

    assert test_client.connect_socket(recipient).list_event_names() == []


def test_connecting_skips_closed_conversation(test_client, conversation, sender, recipient):
    create_message(conversation, sender)
    conversation.closed = True

    assert test_client.connect_socket(recipient).list_event_names() == []


def test_guardian_reading_sets_no_receipt(test_client, conversation, sender, recipient):
    message = create_message(conversation, sender)
    recipient.guardian_chat_access = True
    guardian = create_guardian(recipient)

    test_client.connect_socket(guardian)
    test_client.get(f"/chats/{conversation.interest_id}", guardian, acting_for=recipient)

    assert (message.delivered_at, message.read_at) == (None, None)
