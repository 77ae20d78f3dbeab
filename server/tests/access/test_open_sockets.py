"""A socket that was connected before its user lost access to a conversation."""

import pytest

from baytain.database import commit_transaction, db
from baytain.operations.sessions import authenticate_token
from baytain.realtime.publishing import emit_event
from baytain.schemas.me import AccountUpdateEvent
from dev.factories.members import create_guardian, create_guardian_link, create_staff
from tests.support.chat import list_stored_messages, send_message
from tests.support.clients import create_token


def block_account(test_client, user_id):
    return test_client.post(f"/staff/accounts/{user_id}/block", create_staff())


def delete_account(test_client, member):
    return test_client.delete("/me", member)


@pytest.mark.parametrize("action", ["revoke", "end-chat-access", "staff-block", "deletion"])
def test_guardian_socket_receives_no_later_message(
    test_client, female_candidate, male_candidate, conversation, action
):
    guardian = create_guardian()
    link = create_guardian_link(female_candidate, guardian)
    female_candidate.guardian_chat_access = True
    guardian_socket = test_client.connect_socket(guardian)
    sender_socket = test_client.connect_socket(male_candidate)
    send_message(sender_socket, conversation, body="Before")
    actions = {
        "revoke": lambda: test_client.delete(f"/guardian-links/{link.id}", female_candidate),
        "end-chat-access": lambda: test_client.patch(
            "/privacy", female_candidate, json={"guardianChatAccess": False}
        ),
        "staff-block": lambda: block_account(test_client, guardian.id),
        "deletion": lambda: delete_account(test_client, guardian),
    }

    actions[action]()
    acknowledgement = send_message(sender_socket, conversation, body="After")

    assert "data" in acknowledgement
    payloads = guardian_socket.list_payloads("message:new")
    assert [payload["message"]["body"] for payload in payloads] == ["Before"]


@pytest.mark.parametrize("action", ["block", "staff-block", "deletion"])
def test_no_message_passes_between_open_sockets(
    test_client, female_candidate, male_candidate, conversation, action
):
    sockets = [test_client.connect_socket(member) for member in (female_candidate, male_candidate)]
    actions = {
        "block": lambda: test_client.put(f"/blocks/{male_candidate.id}", female_candidate),
        "staff-block": lambda: block_account(test_client, male_candidate.user_id),
        "deletion": lambda: delete_account(test_client, male_candidate),
    }

    actions[action]()
    for socket in sockets:
        if socket.is_connected:
            send_message(socket, conversation)

    assert list_stored_messages() == []
    assert [socket.list_payloads("message:new") for socket in sockets] == [[], []]


def revoke_session_without_disconnect(token):
    """Simulate a revocation on another worker while Redis is unreachable."""
    db.session.delete(authenticate_token(token))
    db.session.commit()


@pytest.mark.parametrize("role", ["candidate", "guardian"])
def test_message_skips_revoked_session(
    test_client, female_candidate, male_candidate, conversation, role
):
    female_candidate.guardian_chat_access = True
    reader = create_guardian(female_candidate) if role == "guardian" else female_candidate
    tokens = [create_token(reader) for _ in range(2)]
    sockets = [test_client.connect_socket(token=token) for token in tokens]
    revoke_session_without_disconnect(tokens[0])

    send_message(test_client.connect_socket(male_candidate), conversation)

    assert [socket.list_event_names() for socket in sockets] == [[], ["message:new"]]


def test_user_event_skips_revoked_session(test_client, female_candidate):
    tokens = [create_token(female_candidate) for _ in range(2)]
    sockets = [test_client.connect_socket(token=token) for token in tokens]
    revoke_session_without_disconnect(tokens[0])

    emit_event([female_candidate.user_id], AccountUpdateEvent())
    commit_transaction()

    assert [socket.list_event_names() for socket in sockets] == [[], ["account:update"]]


def test_revoked_session_cannot_send_message(test_client, female_candidate, conversation):
    token = create_token(female_candidate)
    socket = test_client.connect_socket(token=token)
    revoke_session_without_disconnect(token)

    assert send_message(socket, conversation)["error"]["code"] == "invalid_session"


def test_deletion_disconnects_every_socket_of_account(test_client, female_candidate):
    sockets = [test_client.connect_socket(female_candidate) for _ in range(2)]

    delete_account(test_client, female_candidate)

    assert [socket.is_connected for socket in sockets] == [False, False]
