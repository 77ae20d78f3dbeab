import pytest

from dev.factories.pairs import create_message
from tests.support.chat import list_stored_messages, send_message


def test_replay_is_stored_once(conversation, sender_socket):
    for _ in range(2):
        send_message(sender_socket, conversation, clientId="replayed-id")

    assert len(list_stored_messages()) == 1


@pytest.mark.parametrize(
    ("is_delivered", "is_closed", "expected_event_names"),
    [(False, False, ["message:new"]), (True, False, []), (False, True, [])],
)
def test_replay_emits_only_undelivered_message_of_open_chat(
    conversation,
    sender,
    sender_socket,
    recipient_socket,
    is_delivered,
    is_closed,
    expected_event_names,
):
    message = create_message(conversation, sender)
    message.delivered_at = message.sent_at if is_delivered else None
    conversation.closed = is_closed

    send_message(sender_socket, conversation, clientId=message.client_id)

    assert recipient_socket.list_event_names() == expected_event_names


def test_replay_leaves_no_gap_in_sequence_numbers(conversation, sender_socket):
    for _ in range(2):
        send_message(sender_socket, conversation, clientId="replayed-id")

    acknowledgement = send_message(sender_socket, conversation)

    assert acknowledgement["data"]["sequenceNumber"] == 2


def test_replay_returns_original_after_closure(conversation, sender_socket):
    original = send_message(sender_socket, conversation, clientId="replayed-id")
    conversation.closed = True

    assert send_message(sender_socket, conversation, clientId="replayed-id") == original


@pytest.mark.usefixtures("single_message_rate_limit")
def test_replay_returns_original_at_rate_limit(conversation, sender_socket):
    original = send_message(sender_socket, conversation, clientId="replayed-id")

    assert send_message(sender_socket, conversation, clientId="replayed-id") == original


def test_recipient_gets_one_push_despite_replay(adapters, conversation, recipient, sender_socket):
    recipient.user.push_token = "recipient-device"

    for _ in range(2):
        send_message(sender_socket, conversation, clientId="replayed-id")

    assert [push.push_token for push in adapters.push_sender.sent_messages] == ["recipient-device"]
