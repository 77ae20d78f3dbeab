import pytest

from baytain.database import commit_transaction
from baytain.errors.common import GuardianLinkInactiveError
from baytain.models.profile_options import Gender
from baytain.models.profiles import AccountStatus
from baytain.operations.guardian_links import revoke_all_links
from baytain.operations.own_profile import edit_profile
from baytain.policies.actors import resolve_actor
from baytain.schemas.profile_steps import ProfileChanges
from dev.factories.guardians import create_invite
from dev.factories.members import create_candidate, create_guardian, create_staff
from dev.factories.pairs import create_conversation
from tests.support.chat import list_message_kinds
from tests.support.clients import run_concurrently
from tests.support.guardians import get_link_path
from tests.support.notifications import list_notification_kinds


@pytest.fixture
def candidate(male_candidate):
    profile = create_candidate(Gender.FEMALE, guardian_chat_access=True)
    create_conversation(male_candidate, profile)
    return profile


@pytest.fixture
def guardian(candidate):
    return create_guardian(candidate)


@pytest.fixture
def link_path(candidate, guardian):
    return get_link_path(candidate, guardian)


@pytest.mark.parametrize("member_name", ["candidate", "guardian"])
def test_either_side_can_end_link(test_client, request, candidate, link_path, member_name):
    test_client.delete(link_path, request.getfixturevalue(member_name))

    assert test_client.get("/guardian-links", candidate).json["guardians"] == []


@pytest.mark.parametrize("create_member", [create_candidate, create_guardian, create_staff])
def test_unrelated_account_cannot_end_link(test_client, link_path, create_member):
    assert test_client.delete(link_path, create_member()).status_code == 404


def test_guardian_cannot_end_link_of_other_guardian(test_client, candidate, link_path):
    assert test_client.delete(link_path, create_guardian(candidate)).status_code == 404


@pytest.mark.parametrize(
    ("member_name", "expected_kinds"), [("guardian", ["guardian_left"]), ("candidate", [])]
)
def test_candidate_is_notified_only_when_guardian_leaves(
    test_client, request, candidate, link_path, member_name, expected_kinds
):
    test_client.delete(link_path, request.getfixturevalue(member_name))

    assert list_notification_kinds(test_client, candidate) == expected_kinds


def test_revocation_reaches_guardian_socket(test_client, candidate, guardian, link_path):
    socket = test_client.connect_socket(guardian)

    test_client.delete(link_path, candidate)

    assert socket.list_event_names() == ["guardian:unlink"]
    assert socket.list_payloads("guardian:unlink") == [{"profileId": str(candidate.id)}]


def test_end_of_last_link_resets_chat_access(test_client, candidate, link_path):
    test_client.delete(link_path, candidate)

    assert not candidate.guardian_chat_access


def test_end_of_last_link_adds_notice(test_client, candidate, link_path):
    test_client.delete(link_path, candidate)

    assert list_message_kinds() == ["guardian_access_ended"]


def test_end_of_last_link_updates_other_party(test_client, candidate, male_candidate, link_path):
    socket = test_client.connect_socket(male_candidate)

    test_client.delete(link_path, candidate)

    assert {"conversation:update", "profile:access"} <= set(socket.list_event_names())


def test_chat_access_stays_while_other_link_is_active(test_client, candidate, link_path):
    create_guardian(candidate)

    test_client.delete(link_path, candidate)

    assert candidate.guardian_chat_access
    assert list_message_kinds() == []


def test_new_link_adds_notice_if_other_guardian_is_suspended(test_client, candidate, guardian):
    guardian.set_status(AccountStatus.BLOCKED)
    body = {"code": create_invite(candidate).code, "relationship": "aunt"}

    test_client.post("/guardian-links", create_guardian(), json=body)

    assert list_message_kinds() == ["guardian_access_started"]


def test_leaving_staff_blocked_candidate_adds_notice(test_client, candidate, guardian, link_path):
    candidate.user.set_status(AccountStatus.BLOCKED)

    test_client.delete(link_path, guardian)

    assert list_message_kinds() == ["guardian_access_ended"]


def test_parallel_revocations_succeed_and_add_one_notice(
    test_client, candidate, guardian, link_path
):
    responses = run_concurrently(
        [
            test_client.prepare_request("DELETE", link_path, member)
            for member in (candidate, candidate, guardian)
        ]
    )

    assert {response.status_code for response in responses} == {200}
    assert list_message_kinds() == ["guardian_access_ended"]


def test_two_guardians_leaving_in_parallel_reset_chat_access(test_client, candidate, guardian):
    run_concurrently(
        [
            test_client.prepare_request("DELETE", get_link_path(candidate, member), member)
            for member in (guardian, create_guardian(candidate))
        ]
    )

    assert not candidate.guardian_chat_access


def test_chat_access_enabled_during_leave_ends_disabled(
    test_client, candidate, guardian, link_path
):
    candidate.guardian_chat_access = False
    body = {"guardianChatAccess": True}

    run_concurrently(
        [
            test_client.prepare_request("PATCH", "/privacy", candidate, json=body),
            test_client.prepare_request("DELETE", link_path, guardian),
        ]
    )

    assert not candidate.guardian_chat_access


def test_write_authorized_before_revocation_is_rejected(
    test_client, candidate, guardian, link_path
):
    actor = resolve_actor(guardian, candidate.id)
    test_client.delete(link_path, candidate)

    with pytest.raises(GuardianLinkInactiveError):
        edit_profile(actor, ProfileChanges(city="Leeds"))


def test_revoke_all_links_ends_every_link_of_guardian(test_client, candidate, male_candidate):
    guardian = create_guardian(candidate, male_candidate)

    revoke_all_links(guardian)
    commit_transaction()

    assert test_client.get("/linked-candidates", guardian).json["candidates"] == []
    assert list_message_kinds() == ["guardian_access_ended"]
