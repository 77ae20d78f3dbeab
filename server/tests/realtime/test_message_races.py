from baytain.operations.account_deletion import delete_account
from baytain.operations.conversation_state import (
    add_guardian_access_notices,
    update_conversation_closure,
)
from dev.factories.members import create_guardian
from dev.factories.pairs import create_block
from tests.support.chat import build_send_payload, list_stored_messages
from tests.support.clients import call_during_transaction, run_concurrently


def prepare_send(socket, conversation):
    return socket.prepare_event("message:send", build_send_payload(conversation))


def prepare_replays(test_client, conversation, sender):
    sockets = [test_client.connect_socket(sender) for _ in range(4)]
    payload = build_send_payload(conversation)
    return [socket.prepare_event("message:send", payload) for socket in sockets]


def test_parallel_sends_get_contiguous_sequence_numbers(
    test_client, conversation, sender, recipient
):
    sockets = [test_client.connect_socket(member) for member in [sender, recipient] * 3]

    run_concurrently([prepare_send(socket, conversation) for socket in sockets])

    assert [message.sequence_number for message in list_stored_messages()] == [1, 2, 3, 4, 5, 6]


def test_parallel_replays_return_one_message(test_client, conversation, sender):
    acknowledgements = run_concurrently(prepare_replays(test_client, conversation, sender))

    assert len({acknowledgement["data"]["id"] for acknowledgement in acknowledgements}) == 1


def test_parallel_replays_use_one_sequence_number(test_client, conversation, sender):
    run_concurrently(prepare_replays(test_client, conversation, sender))

    assert conversation.last_sequence_number == 1


def test_send_that_waits_for_block_is_rejected(conversation, sender, recipient, sender_socket):
    create_block(recipient, sender)
    update_conversation_closure(recipient, sender.id)

    acknowledgement = call_during_transaction(prepare_send(sender_socket, conversation))

    assert acknowledgement["error"]["code"] == "chat_closed"


def test_send_that_waits_for_end_of_access_skips_guardian(
    test_client, conversation, recipient, sender_socket
):
    recipient.guardian_chat_access = True
    guardian_socket = test_client.connect_socket(create_guardian(recipient))
    recipient.guardian_chat_access = False
    add_guardian_access_notices(recipient, is_started=False)

    call_during_transaction(prepare_send(sender_socket, conversation))

    assert guardian_socket.list_payloads("message:new") == []


def test_send_that_waits_for_deletion_of_sender_is_rejected(conversation, sender, sender_socket):
    delete_account(sender.user)

    call_during_transaction(prepare_send(sender_socket, conversation))

    assert list_stored_messages() == []
