import pytest

from baytain.models.chat import MessageKind
from baytain.models.profiles import AccountStatus
from dev.factories.members import create_candidate, create_guardian
from dev.factories.pairs import (
    create_block,
    create_conversation,
    create_interest,
    create_photo_request,
)
from dev.factories.shortlist import create_shortlist_entry
from tests.support.chat import list_message_kinds
from tests.support.clients import run_concurrently


@pytest.mark.parametrize(
    "changes", [{"photoVisibility": "request"}, {"locked": True}, {"guardianChatAccess": True}, {}]
)
def test_update_changes_only_given_fields(test_client, female_candidate, changes):
    create_guardian(female_candidate)

    response = test_client.patch("/privacy", female_candidate, json=changes)

    defaults = {"photoVisibility": "accepted", "locked": False, "guardianChatAccess": False}
    assert response.json == defaults | changes


@pytest.mark.parametrize("body", [{"photoVisibility": "friends"}, {"verification": "verified"}])
def test_invalid_body_is_rejected(test_client, female_candidate, body):
    response = test_client.patch("/privacy", female_candidate, json=body)

    assert response.status_code == 422


def test_chat_access_without_guardian_rejects_whole_update(test_client, female_candidate):
    response = test_client.patch(
        "/privacy", female_candidate, json={"guardianChatAccess": True, "locked": True}
    )

    assert response.json["code"] == "guardian_required"
    assert not female_candidate.locked


def test_each_change_of_chat_access_adds_one_notice(test_client, female_candidate, male_candidate):
    create_guardian(female_candidate)
    create_conversation(male_candidate, female_candidate)

    for is_allowed in (True, True, False, False):
        test_client.patch("/privacy", female_candidate, json={"guardianChatAccess": is_allowed})

    assert list_message_kinds() == [
        MessageKind.GUARDIAN_ACCESS_STARTED,
        MessageKind.GUARDIAN_ACCESS_ENDED,
    ]


def test_parallel_replays_of_chat_access_add_one_notice(
    test_client, female_candidate, male_candidate
):
    create_guardian(female_candidate)
    create_conversation(male_candidate, female_candidate)
    body = {"guardianChatAccess": True}

    run_concurrently(
        [
            test_client.prepare_request("PATCH", "/privacy", female_candidate, json=body)
            for _ in range(4)
        ]
    )

    assert list_message_kinds() == [MessageKind.GUARDIAN_ACCESS_STARTED]


def test_ending_suspended_chat_access_adds_no_notice(test_client, female_candidate, male_candidate):
    create_guardian(female_candidate).set_status(AccountStatus.BLOCKED)
    female_candidate.guardian_chat_access = True
    create_conversation(male_candidate, female_candidate)

    test_client.patch("/privacy", female_candidate, json={"guardianChatAccess": False})

    assert not female_candidate.guardian_chat_access
    assert list_message_kinds() == []


@pytest.mark.parametrize(
    "relate_profiles",
    [
        create_interest,
        lambda viewer, owner: create_interest(owner, viewer),
        create_photo_request,
        lambda viewer, owner: create_photo_request(owner, viewer),
        create_shortlist_entry,
    ],
    ids=["sent-interest", "received-interest", "sent-request", "received-request", "shortlist"],
)
def test_lock_emits_event_to_related_viewer_and_guardian(
    test_client, female_candidate, male_candidate, relate_profiles
):
    relate_profiles(male_candidate, female_candidate)
    sockets = [
        test_client.connect_socket(member)
        for member in (male_candidate, create_guardian(male_candidate))
    ]

    test_client.patch("/privacy", female_candidate, json={"locked": True})

    for socket in sockets:
        assert socket.list_payloads("profile:access") == [
            {"otherProfileId": str(female_candidate.id)}
        ]


def test_lock_emits_nothing_to_unrelated_member_or_guardian(
    test_client, female_candidate, male_candidate
):
    create_interest(create_candidate(male_candidate.gender), female_candidate)
    sockets = [
        test_client.connect_socket(member)
        for member in (male_candidate, create_guardian(male_candidate))
    ]

    test_client.patch("/privacy", female_candidate, json={"locked": True})

    assert [socket.list_event_names() for socket in sockets] == [[], []]


def test_lock_emits_nothing_to_blocked_member(test_client, female_candidate, male_candidate):
    create_conversation(male_candidate, female_candidate)
    create_block(female_candidate, male_candidate)
    socket = test_client.connect_socket(male_candidate)

    test_client.patch("/privacy", female_candidate, json={"locked": True})

    assert socket.list_event_names() == []


def test_unchanged_setting_emits_nothing_to_viewer(test_client, female_candidate, male_candidate):
    create_interest(male_candidate, female_candidate)
    socket = test_client.connect_socket(male_candidate)

    test_client.patch("/privacy", female_candidate, json={"locked": False})

    assert socket.list_event_names() == []


def test_update_emits_account_event_to_guardian(test_client, female_candidate):
    socket = test_client.connect_socket(create_guardian(female_candidate))

    test_client.patch("/privacy", female_candidate, json={"guardianChatAccess": True})

    assert "account:update" in socket.list_event_names()
