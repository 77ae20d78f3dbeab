from concurrent.futures import ThreadPoolExecutor
from contextvars import Context

from sqlalchemy import text

from baytain.database import commit_transaction, db
from baytain.models.profiles import AccountStatus
from baytain.operations.conversation_state import (
    add_guardian_access_notices,
    update_conversation_closure,
)
from dev.factories.members import create_guardian
from dev.factories.pairs import create_block
from tests.support.chat import build_send_payload, list_stored_messages
from tests.support.clients import run_concurrently

HAS_BLOCKED_QUERY = text(
    "SELECT EXISTS (SELECT FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


def send_during_transaction(socket, payload, finish_transaction=lambda: None):
    """Send payload, and commit the test's transaction once the send waits for one of its locks."""
    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(Context().run, socket.prepare_event("message:send", payload))
        while not (future.done() or db.session.scalar(HAS_BLOCKED_QUERY)):
            pass
        finish_transaction()
        commit_transaction()
        return future.result()


def test_parallel_sends_get_contiguous_sequence_numbers(
    test_client, conversation, sender, recipient
):
    sockets = [test_client.connect_socket(member) for member in [sender, recipient] * 3]

    run_concurrently(
        [
            socket.prepare_event("message:send", build_send_payload(conversation))
            for socket in sockets
        ]
    )

    assert [message.sequence_number for message in list_stored_messages()] == [1, 2, 3, 4, 5, 6]


def test_parallel_replays_return_one_message(test_client, conversation, sender):
    sockets = [test_client.connect_socket(sender) for _ in range(4)]
    payload = build_send_payload(conversation)

    acknowledgements = run_concurrently(
        [socket.prepare_event("message:send", payload) for socket in sockets]
    )

    assert len({acknowledgement["data"]["id"] for acknowledgement in acknowledgements}) == 1
    assert conversation.last_sequence_number == 1


def test_send_that_waits_for_block_is_refused(conversation, sender, recipient, sender_socket):
    create_block(recipient, sender)
    update_conversation_closure(recipient, sender.id)

    acknowledgement = send_during_transaction(sender_socket, build_send_payload(conversation))

    assert acknowledgement["error"]["code"] == "chat_closed"


def test_send_that_waits_for_end_of_access_skips_guardian(
    test_client, conversation, recipient, sender_socket
):
    recipient.guardian_chat_access = True
    guardian_socket = test_client.connect_socket(create_guardian(recipient))
    recipient.guardian_chat_access = False
    add_guardian_access_notices(recipient, is_started=False)

    send_during_transaction(sender_socket, build_send_payload(conversation))

    assert guardian_socket.list_payloads("message:new") == []


def test_send_does_not_deadlock_with_deletion_of_sender(conversation, sender, sender_socket):
    sender.user.set_status(AccountStatus.DELETING)
    sender.user.phone_or_email = None
    db.session.flush()

    acknowledgement = send_during_transaction(
        sender_socket, build_send_payload(conversation), lambda: update_conversation_closure(sender)
    )

    assert acknowledgement["error"]["code"] == "chat_closed"
