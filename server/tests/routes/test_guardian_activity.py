from datetime import timedelta
from uuid import uuid4

import pytest

from baytain.models.guardians import GuardianAction, GuardianActivity
from baytain.models.profile_options import Gender
from baytain.models.profiles import AccountStatus
from baytain.models.verification import VerificationStatus
from dev.factories.members import create_candidate, create_guardian
from dev.factories.pairs import create_block, create_conversation, create_interest
from dev.factories.rows import insert_row
from tests.support.guardians import get_link_path
from tests.support.queries import count_queries


def create_activity(candidate, guardian, other_profile):
    return insert_row(
        GuardianActivity(
            profile_id=candidate.id,
            guardian_id=guardian.id,
            action=GuardianAction.SHORTLIST_ENTRY_ADDED,
            other_profile_id=other_profile.id,
        )
    )


def list_entries(test_client, candidate):
    return test_client.get("/guardian-activity", candidate).json["items"]


@pytest.fixture
def guardian(female_candidate):
    female_candidate.guardian_chat_access = True
    return create_guardian(female_candidate)


def test_edit_is_logged_with_guardian_and_changed_fields(test_client, female_candidate, guardian):
    changes = {"city": "Leeds", "prefAgeMax": 40, "occupation": female_candidate.occupation}

    test_client.patch("/profile", guardian, acting_for=female_candidate, json=changes)

    [entry] = list_entries(test_client, female_candidate)
    assert entry["guardianName"] == "Imran Siddiqui"
    assert entry["changedFields"] == ["city", "prefAgeMax"]


def test_edit_reaches_candidate_socket(test_client, female_candidate, guardian):
    socket = test_client.connect_socket(female_candidate)

    test_client.patch("/profile", guardian, acting_for=female_candidate, json={"city": "Leeds"})

    assert len(socket.list_payloads("guardian:activity")) == 1
    assert len(socket.list_payloads("notification:new")) == 1


def test_own_edit_is_not_logged(test_client, female_candidate):
    test_client.patch("/profile", female_candidate, json={"city": "Leeds"})

    assert list_entries(test_client, female_candidate) == []


def test_sent_interest_is_logged(test_client, female_candidate, male_candidate, guardian):
    body = {"clientId": uuid4().hex, "toProfileId": male_candidate.id}

    test_client.post("/interests", guardian, acting_for=female_candidate, json=body)

    [entry] = list_entries(test_client, female_candidate)
    assert (entry["action"], entry["otherMemberName"]) == ("interest_sent", "Yusuf")


@pytest.mark.parametrize(
    ("action", "expected_action"),
    [("accept", "interest_accepted"), ("decline", "interest_declined")],
)
def test_replayed_answer_is_logged_once(
    test_client, female_candidate, male_candidate, guardian, action, expected_action
):
    path = f"/interests/{create_interest(male_candidate, female_candidate).id}/{action}"

    for _ in range(2):
        test_client.post(path, guardian, acting_for=female_candidate)

    [entry] = list_entries(test_client, female_candidate)
    assert entry["action"] == expected_action


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(59, 1), (60, 2)])
def test_views_of_one_chat_within_one_minute_share_entry(
    test_client, clock, female_candidate, guardian, elapsed_seconds, expected_count
):
    conversation = create_conversation(create_candidate(Gender.MALE), female_candidate)
    path = f"/chats/{conversation.interest_id}"
    test_client.get(path, guardian, acting_for=female_candidate)
    clock.shift(timedelta(seconds=elapsed_seconds))

    test_client.get(path, guardian, acting_for=female_candidate)

    assert len(list_entries(test_client, female_candidate)) == expected_count


def test_view_of_each_chat_is_logged(test_client, female_candidate, guardian):
    for _ in range(2):
        conversation = create_conversation(create_candidate(Gender.MALE), female_candidate)
        test_client.get(f"/chats/{conversation.interest_id}", guardian, acting_for=female_candidate)

    assert len(list_entries(test_client, female_candidate)) == 2


@pytest.mark.parametrize(
    ("overrides", "expected_name"),
    [
        ({}, "Yusuf"),
        ({"locked": True}, "Y"),
        ({"verification": VerificationStatus.PENDING}, None),
        ({"account_status": AccountStatus.BLOCKED}, None),
        ({"account_status": AccountStatus.DELETING}, None),
    ],
)
def test_other_member_name_follows_profile_access(
    test_client, female_candidate, guardian, overrides, expected_name
):
    create_activity(female_candidate, guardian, create_candidate(Gender.MALE, **overrides))

    [entry] = list_entries(test_client, female_candidate)

    assert entry["otherMemberName"] == expected_name


@pytest.mark.parametrize(("has_thread", "expected_name"), [(False, None), (True, "Yusuf")])
def test_blocker_is_named_only_if_thread_exists(
    test_client, female_candidate, male_candidate, guardian, has_thread, expected_name
):
    if has_thread:
        create_conversation(male_candidate, female_candidate)
    create_block(male_candidate, female_candidate)
    create_activity(female_candidate, guardian, male_candidate)

    [entry] = list_entries(test_client, female_candidate)

    assert entry["otherMemberName"] == expected_name


def test_log_is_kept_after_link_ends(test_client, female_candidate, male_candidate, guardian):
    create_activity(female_candidate, guardian, male_candidate)

    test_client.delete(get_link_path(female_candidate, guardian), guardian)

    assert list_entries(test_client, female_candidate)[0]["guardianName"] == "Imran Siddiqui"


def test_deleted_guardian_is_not_named(test_client, female_candidate, male_candidate, guardian):
    create_activity(female_candidate, guardian, male_candidate)
    guardian.set_status(AccountStatus.DELETING)

    assert list_entries(test_client, female_candidate)[0]["guardianName"] is None


def test_log_omits_other_candidates(test_client, female_candidate, male_candidate):
    guardian = create_guardian(female_candidate, male_candidate)
    create_activity(male_candidate, guardian, female_candidate)

    assert list_entries(test_client, female_candidate) == []


def test_pages_list_newest_entry_first(test_client, female_candidate, male_candidate, guardian):
    activities = [create_activity(female_candidate, guardian, male_candidate) for _ in range(3)]

    first_page = test_client.get("/guardian-activity", female_candidate, params={"pageSize": 2})
    second_page = test_client.get(
        "/guardian-activity", female_candidate, params={"cursor": first_page.json["nextCursor"]}
    )

    entries = first_page.json["items"] + second_page.json["items"]
    assert [entry["id"] for entry in entries] == [str(row.id) for row in reversed(activities)]


def test_query_count_is_independent_of_entry_count(test_client, female_candidate, guardian):
    request = test_client.prepare_request("GET", "/guardian-activity", female_candidate)
    create_activity(female_candidate, guardian, create_candidate(Gender.MALE))
    expected_count = count_queries(request)
    for _ in range(4):
        create_activity(female_candidate, create_guardian(), create_candidate(Gender.MALE))

    assert count_queries(request) == expected_count
