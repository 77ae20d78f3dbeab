import pytest

from baytain.database import commit_transaction, db
from baytain.models.chat import MessageKind
from baytain.models.profile_options import Gender
from baytain.models.profiles import AccountStatus
from baytain.models.verification import VerificationStatus
from baytain.operations.conversation_state import (
    add_guardian_access_notices,
    emit_conversation_updates,
    update_conversation_closure,
)
from dev.factories.members import create_candidate, create_guardian
from dev.factories.pairs import create_block, create_conversation
from tests.support.chat import list_stored_messages


def set_guardian_access(profile, is_allowed):
    profile.guardian_chat_access = is_allowed
    add_guardian_access_notices(profile, is_allowed)
    commit_transaction()


def test_block_gives_both_members_same_closed_state(
    conversation, sender, recipient, sender_socket, recipient_socket
):
    create_block(sender, recipient)

    update_conversation_closure(sender, recipient.id)
    commit_transaction()

    [blocker_event] = sender_socket.list_payloads("conversation:closed")
    [blocked_event] = recipient_socket.list_payloads("conversation:closed")
    assert blocker_event["state"] == blocked_event["state"]
    assert blocked_event["state"]["sendRestriction"] == "closed"


@pytest.mark.parametrize("has_remaining_block", [False, True])
def test_only_removing_last_block_reopens(conversation, sender, recipient, has_remaining_block):
    block = create_block(sender, recipient)
    if has_remaining_block:
        create_block(recipient, sender)
    update_conversation_closure(sender, recipient.id)
    db.session.delete(block)

    update_conversation_closure(sender, recipient.id)

    assert conversation.closed is has_remaining_block


def test_deletion_closes_every_conversation(conversation, sender):
    second_conversation = create_conversation(create_candidate(Gender.MALE), sender)
    sender.user.set_status(AccountStatus.DELETING)

    update_conversation_closure(sender)

    assert [conversation.closed, second_conversation.closed] == [True, True]


def test_unblocking_deleted_member_does_not_reopen(conversation, sender, recipient):
    conversation.closed = True
    recipient.user.set_status(AccountStatus.DELETING)

    update_conversation_closure(sender, recipient.id)

    assert conversation.closed


@pytest.mark.usefixtures("conversation")
def test_reverification_pauses_open_thread(sender, recipient_socket):
    sender.verification = VerificationStatus.PENDING

    emit_conversation_updates(sender)
    commit_transaction()

    [event] = recipient_socket.list_payloads("conversation:update")
    assert event["state"]["sendRestriction"] == "paused"


@pytest.mark.usefixtures("conversation")
@pytest.mark.parametrize("status", [AccountStatus.BLOCKED, AccountStatus.DELETING])
def test_inactive_account_and_its_guardian_receive_nothing(
    test_client, sender, sender_socket, status
):
    sender.guardian_chat_access = True
    guardian_socket = test_client.connect_socket(create_guardian(sender))
    sender.user.set_status(status)

    emit_conversation_updates(sender)
    commit_transaction()

    assert sender_socket.list_event_names() + guardian_socket.list_event_names() == []


@pytest.mark.parametrize(
    ("is_allowed", "expected_kind"),
    [(True, MessageKind.GUARDIAN_ACCESS_STARTED), (False, MessageKind.GUARDIAN_ACCESS_ENDED)],
)
def test_access_change_leaves_notice_in_each_thread(
    conversation, sender, is_allowed, expected_kind
):
    second_conversation = create_conversation(create_candidate(Gender.MALE), sender)

    set_guardian_access(sender, is_allowed)

    assert {(notice.conversation_id, notice.kind) for notice in list_stored_messages()} == {
        (conversation.id, expected_kind),
        (second_conversation.id, expected_kind),
    }


@pytest.mark.usefixtures("conversation")
@pytest.mark.parametrize("is_allowed", [True, False])
def test_access_change_updates_banner_of_other_member(sender, recipient_socket, is_allowed):
    create_guardian(sender)

    set_guardian_access(sender, is_allowed)

    [event] = recipient_socket.list_payloads("conversation:update")
    assert event["state"]["canOtherGuardianRead"] is is_allowed


@pytest.mark.usefixtures("conversation")
def test_end_of_access_emits_only_access_event_to_guardian(test_client, sender):
    guardian_socket = test_client.connect_socket(create_guardian(sender))

    set_guardian_access(sender, is_allowed=False)

    assert guardian_socket.list_event_names() == ["chat:access"]
