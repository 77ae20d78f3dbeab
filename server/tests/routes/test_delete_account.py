from uuid import uuid4

import pytest
from sqlalchemy import select

from baytain.database import db
from baytain.models.accounts import Role
from baytain.models.chat import Conversation
from baytain.models.guardians import GuardianLink, GuardianLinkStatus
from baytain.models.profiles import AccountStatus
from baytain.models.verification import VerificationStatus
from dev.factories.guardians import create_invite
from dev.factories.members import create_candidate, create_guardian, create_staff, create_user
from dev.factories.pairs import create_conversation, create_interest, create_message
from dev.factories.photos import create_submission
from tests.support.chat import send_message
from tests.support.clients import create_token, run_concurrently
from tests.support.sign_in import sign_in

USER_FACTORIES = {
    "candidate": lambda: create_candidate().user,
    "candidate_without_profile": lambda: create_user(role=Role.CANDIDATE),
    "guardian": lambda: create_guardian(create_candidate()),
    "without_role": create_user,
}


@pytest.fixture(params=USER_FACTORIES)
def user(request):
    return USER_FACTORIES[request.param]()


def list_link_statuses():
    return set(db.session.scalars(select(GuardianLink.status)))


@pytest.mark.parametrize("status", [AccountStatus.ACTIVE, AccountStatus.BLOCKED])
def test_status_becomes_deleting(test_client, user, status):
    user.set_status(status)

    response = test_client.delete("/me", user)

    assert (response.status_code, user.status) == (200, AccountStatus.DELETING)


def test_staff_cannot_delete_own_account(test_client):
    assert test_client.delete("/me", create_staff()).json["code"] == "permission_denied"


def test_same_identifier_starts_new_account(test_client, user):
    identifier = user.phone_or_email
    test_client.delete("/me", user)

    account = sign_in(test_client, identifier).json["user"]

    assert account["role"] is None
    assert account["id"] != str(user.id)


def test_blocked_account_keeps_identifier_reserved(test_client, user):
    user.set_status(AccountStatus.BLOCKED)
    test_client.delete("/me", user)

    assert sign_in(test_client, user.phone_or_email).json["code"] == "account_blocked"


def test_other_session_is_revoked(test_client, user):
    token = create_token(user)

    test_client.delete("/me", user)

    assert test_client.get("/me", token=token).status_code == 401


def test_push_token_is_cleared(test_client):
    user = create_user(push_token=uuid4().hex)

    test_client.delete("/me", user)

    assert user.push_token is None


def test_deletion_is_logged_with_user_id(test_client, caplog, female_candidate):
    caplog.set_level("INFO", "baytain")

    test_client.delete("/me", female_candidate)

    assert f"Account deleted: {female_candidate.user_id}" in caplog.messages


def test_profile_is_not_found(test_client, female_candidate, male_candidate):
    test_client.delete("/me", female_candidate)

    assert test_client.get(f"/profiles/{female_candidate.id}", male_candidate).status_code == 404


@pytest.mark.parametrize(
    ("path", "params"), [("/discover", {}), ("/interests", {"category": "received"})]
)
def test_profile_is_omitted_from_lists(test_client, female_candidate, male_candidate, path, params):
    create_interest(female_candidate, male_candidate)

    test_client.delete("/me", female_candidate)

    assert test_client.get(path, male_candidate, params=params).json["items"] == []


def test_submission_is_omitted_from_review_queue(test_client):
    candidate = create_candidate(verification=VerificationStatus.PENDING)
    create_submission(candidate)

    test_client.delete("/me", candidate)

    assert test_client.get("/staff/verifications", create_staff()).json["items"] == []


def test_other_party_reads_thread_without_name(test_client, female_candidate, male_candidate):
    conversation = create_conversation(female_candidate, male_candidate)
    message = create_message(conversation, female_candidate)
    test_client.delete("/me", female_candidate)

    response = test_client.get(f"/chats/{conversation.interest_id}", male_candidate)

    assert message.body in response.text
    assert female_candidate.display_name not in response.text


def test_other_party_cannot_send(test_client, female_candidate, male_candidate):
    conversation = create_conversation(female_candidate, male_candidate)
    socket = test_client.connect_socket(male_candidate)

    test_client.delete("/me", female_candidate)

    assert conversation.closed
    assert "error" in send_message(socket, conversation)


def test_other_party_receives_events(test_client, female_candidate, male_candidate):
    create_conversation(female_candidate, male_candidate)
    socket = test_client.connect_socket(male_candidate)

    test_client.delete("/me", female_candidate)

    assert set(socket.list_event_names()) == {"profile:access", "conversation:closed"}


def test_candidate_deletion_revokes_links_and_invite(test_client, female_candidate):
    create_guardian(female_candidate)
    create_invite(female_candidate)

    test_client.delete("/me", female_candidate)

    assert list_link_statuses() == {GuardianLinkStatus.REVOKED}


def test_guardian_deletion_resets_chat_access(test_client):
    candidate = create_candidate(guardian_chat_access=True)

    test_client.delete("/me", create_guardian(candidate))

    assert list_link_statuses() == {GuardianLinkStatus.REVOKED}
    assert not candidate.guardian_chat_access


def test_guardian_cannot_delete_candidate(test_client, female_candidate):
    test_client.delete("/me", create_guardian(female_candidate), acting_for=female_candidate)

    assert female_candidate.account_status is AccountStatus.ACTIVE


def test_concurrent_deletions_keep_blocked_identifier_reserved(test_client):
    user = create_user(status=AccountStatus.BLOCKED)

    responses = run_concurrently(
        [test_client.prepare_request("DELETE", "/me", user) for _ in range(4)]
    )

    assert {response.status_code for response in responses} <= {200, 401}
    assert user.phone_or_email is not None


def test_concurrent_deletions_of_both_parties_succeed(
    test_client, female_candidate, male_candidate
):
    create_conversation(female_candidate, male_candidate)
    members = [female_candidate, male_candidate, create_guardian(female_candidate, male_candidate)]

    responses = run_concurrently(
        [test_client.prepare_request("DELETE", "/me", member) for member in members]
    )

    assert [response.status_code for response in responses] == [200, 200, 200]


@pytest.mark.parametrize("is_sender_deleted", [True, False])
def test_concurrent_acceptance_leaves_no_open_conversation(
    test_client, female_candidate, male_candidate, is_sender_deleted
):
    interest = create_interest(female_candidate, male_candidate)
    deleted_member = female_candidate if is_sender_deleted else male_candidate

    run_concurrently(
        [
            test_client.prepare_request("DELETE", "/me", deleted_member),
            test_client.prepare_request("POST", f"/interests/{interest.id}/accept", male_candidate),
        ]
    )

    assert db.session.scalar(select(Conversation).filter_by(closed=False)) is None


@pytest.mark.parametrize("is_guardian_deleted", [True, False])
def test_concurrent_code_entry_leaves_no_active_link(
    test_client, female_candidate, is_guardian_deleted
):
    guardian = create_guardian()
    body = {"code": create_invite(female_candidate).code, "relationship": "father"}
    deleted_member = guardian if is_guardian_deleted else female_candidate

    run_concurrently(
        [
            test_client.prepare_request("DELETE", "/me", deleted_member),
            test_client.prepare_request("POST", "/guardian-links", guardian, json=body),
        ]
    )

    assert GuardianLinkStatus.ACTIVE not in list_link_statuses()
