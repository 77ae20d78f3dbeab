"""Each test holds locks in its own transaction while a request waits for them."""

from uuid import UUID

import pytest

from baytain.database import db
from baytain.models.chat import Conversation
from baytain.models.notifications import NotificationKind
from baytain.models.profiles import Profile
from baytain.operations.account_deletion import delete_account
from baytain.operations.auth import sign_out_user
from baytain.operations.guardian_links import revoke_all_links
from baytain.operations.locks import lock_row
from baytain.operations.notifications import send_notification
from baytain.operations.sessions import authenticate_token
from baytain.operations.staff_accounts import block_account
from dev.factories.members import create_candidate, create_guardian, create_staff
from dev.factories.pairs import create_conversation
from tests.support.clients import call_during_transaction, create_token
from tests.support.images import build_file_part
from tests.support.interests import prepare_send
from tests.support.storage import list_stored_keys

each_end_of_guardian_access = pytest.mark.parametrize(
    "end_access",
    [revoke_all_links, delete_account, lambda guardian: block_account(create_staff(), guardian.id)],
    ids=["revocation", "deletion", "staff-block"],
)


@pytest.fixture
def guardian(female_candidate):
    return create_guardian(female_candidate)


@each_end_of_guardian_access
def test_guardian_upload_is_reauthorized_before_it_stores_files(
    test_client, female_candidate, guardian, end_access
):
    request = test_client.prepare_request(
        "POST", "/photos", guardian, acting_for=female_candidate, data={"photo": build_file_part()}
    )
    db.session.commit()
    end_access(guardian)

    response = call_during_transaction(request)

    assert (response.json.get("code"), list_stored_keys()) == ("guardian_link_inactive", set())


@each_end_of_guardian_access
def test_guardian_interest_is_reauthorized(
    test_client, female_candidate, male_candidate, guardian, end_access
):
    request = prepare_send(test_client, guardian, male_candidate, acting_for=female_candidate)
    db.session.commit()
    end_access(guardian)

    assert call_during_transaction(request).json.get("code") == "guardian_link_inactive"


def test_candidate_write_is_reauthorized_after_staff_block(test_client, female_candidate):
    request = test_client.prepare_request(
        "PATCH", "/privacy", female_candidate, json={"locked": True}
    )
    db.session.commit()
    block_account(create_staff(), female_candidate.user_id)

    assert call_during_transaction(request).json.get("code") == "account_blocked"


def test_push_token_is_not_registered_after_sign_out(test_client, female_candidate):
    token = create_token(female_candidate)
    request = test_client.prepare_request(
        "PUT", "/push-token", token=token, json={"pushToken": "device-1"}
    )
    db.session.commit()
    sign_out_user(authenticate_token(token))

    call_during_transaction(request)

    assert female_candidate.user.push_token is None


@pytest.mark.parametrize("member_name", ["female_candidate", "guardian"])
def test_deletion_does_not_deadlock_with_notification_to_member(
    request, test_client, female_candidate, member_name
):
    deletion = test_client.prepare_request("DELETE", "/me", request.getfixturevalue(member_name))
    db.session.commit()
    lock_row(Profile, female_candidate.id)

    response = call_during_transaction(
        deletion, lambda: send_notification(female_candidate, NotificationKind.INTEREST_RECEIVED)
    )

    assert response.status_code == 200


@pytest.mark.parametrize("conversation_ids", [(1, 2), (2, 1)], ids=["ascending", "descending"])
def test_guardian_deletion_locks_conversations_in_id_order(
    test_client, male_candidate, conversation_ids
):
    candidates = [create_candidate(guardian_chat_access=True) for _ in conversation_ids]
    for candidate, conversation_id in zip(candidates, conversation_ids, strict=True):
        create_conversation(candidate, male_candidate).id = UUID(int=conversation_id)
    deletion = test_client.prepare_request("DELETE", "/me", create_guardian(*candidates))
    db.session.commit()
    lock_row(Conversation, UUID(int=1))

    response = call_during_transaction(deletion, lambda: lock_row(Conversation, UUID(int=2)))

    assert response.status_code == 200
