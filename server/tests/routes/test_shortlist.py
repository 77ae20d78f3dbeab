from uuid import uuid4

import pytest
from sqlalchemy import select

from baytain.database import db
from baytain.models.guardians import GuardianAction, GuardianActivity
from baytain.models.notifications import Notification
from baytain.models.profile_options import Gender
from baytain.models.profiles import AccountStatus
from baytain.models.shortlist import ShortlistEntry
from baytain.models.verification import VerificationStatus
from dev.factories.members import create_candidate, create_guardian
from dev.factories.pairs import create_block
from dev.factories.shortlist import create_shortlist_entry
from tests.support.clients import run_concurrently
from tests.support.queries import count_queries, count_rows


def test_entries_are_listed_newest_first(test_client, female_candidate):
    for name in ("First", "Second"):
        target = create_candidate(Gender.MALE, display_name=name)
        test_client.put(f"/shortlist/{target.id}", female_candidate)

    response = test_client.get("/shortlist", female_candidate)

    assert [entry["card"]["displayName"] for entry in response.json["items"]] == ["Second", "First"]


def test_parallel_additions_create_one_entry(test_client, female_candidate, male_candidate):
    requests = [
        test_client.prepare_request("PUT", f"/shortlist/{male_candidate.id}", female_candidate)
        for _ in range(4)
    ]

    responses = run_concurrently(requests)

    assert {response.status_code for response in responses} == {200}
    assert count_rows(ShortlistEntry) == 1


def test_removal_deletes_only_own_entry(test_client, female_candidate, male_candidate):
    create_shortlist_entry(female_candidate, male_candidate)
    other_entry = create_shortlist_entry(create_candidate(Gender.FEMALE), male_candidate)

    test_client.delete(f"/shortlist/{male_candidate.id}", female_candidate)

    assert db.session.scalars(select(ShortlistEntry)).all() == [other_entry]


def test_removal_of_missing_entry_succeeds(test_client, female_candidate):
    response = test_client.delete(f"/shortlist/{uuid4()}", female_candidate)

    assert response.status_code == 200


def test_blocked_profile_cannot_be_added(test_client, female_candidate, male_candidate):
    create_block(male_candidate, female_candidate)

    response = test_client.put(f"/shortlist/{male_candidate.id}", female_candidate)

    assert response.status_code == 404


def test_locked_profile_cannot_be_added(test_client, female_candidate):
    target = create_candidate(Gender.MALE, locked=True)

    response = test_client.put(f"/shortlist/{target.id}", female_candidate)

    assert response.json["code"] == "profile_locked"


@pytest.mark.parametrize(
    ("attributes", "expected_access_levels"),
    [
        ({"verification": VerificationStatus.PENDING}, []),
        ({"account_status": AccountStatus.BLOCKED}, []),
        ({"account_status": AccountStatus.DELETING}, []),
        ({"locked": True}, ["locked"]),
    ],
)
def test_listed_card_follows_current_access(
    test_client, female_candidate, attributes, expected_access_levels
):
    create_shortlist_entry(female_candidate, create_candidate(Gender.MALE, **attributes))

    response = test_client.get("/shortlist", female_candidate)

    assert [entry["card"]["access"] for entry in response.json["items"]] == expected_access_levels


def test_listed_member_is_not_notified(test_client, female_candidate, male_candidate):
    listed_member_socket = test_client.connect_socket(male_candidate)

    test_client.put(f"/shortlist/{male_candidate.id}", female_candidate)

    assert (listed_member_socket.list_event_names(), count_rows(Notification)) == ([], 0)


def test_entry_does_not_change_response_to_listed_member(
    test_client, female_candidate, male_candidate
):
    expected_body = test_client.get(f"/profiles/{female_candidate.id}", male_candidate).json
    create_shortlist_entry(female_candidate, male_candidate)

    response = test_client.get(f"/profiles/{female_candidate.id}", male_candidate)

    assert response.json == expected_body


def test_candidate_sees_guardian_who_added_entry(test_client, female_candidate, male_candidate):
    guardian = create_guardian(female_candidate, display_name="Imran")
    test_client.put(f"/shortlist/{male_candidate.id}", guardian, acting_for=female_candidate)

    [entry] = test_client.get("/shortlist", female_candidate).json["items"]

    assert (entry["addedByName"], entry["isAddedByViewer"]) == ("Imran", False)


def test_guardian_sees_entry_of_candidate(test_client, female_candidate, male_candidate):
    guardian = create_guardian(female_candidate)
    create_shortlist_entry(female_candidate, male_candidate)

    [entry] = test_client.get("/shortlist", guardian, acting_for=female_candidate).json["items"]

    assert (entry["addedByName"], entry["isAddedByViewer"]) == ("Maryam", False)


def test_changes_are_emitted_to_acting_users_except_actor(
    test_client, female_candidate, male_candidate
):
    guardian = create_guardian(female_candidate)
    candidate_socket = test_client.connect_socket(female_candidate)
    guardian_socket = test_client.connect_socket(guardian)

    for method in ("PUT", "DELETE"):
        test_client.send_request(method, f"/shortlist/{male_candidate.id}", female_candidate)

    payloads = guardian_socket.list_payloads("shortlist:update")
    assert [payload["isShortlisted"] for payload in payloads] == [True, False]
    assert candidate_socket.list_event_names() == []


def test_deleted_guardian_is_not_named(test_client, female_candidate, male_candidate):
    guardian = create_guardian(female_candidate)
    create_shortlist_entry(female_candidate, male_candidate, guardian)
    guardian.set_status(AccountStatus.DELETING)

    [entry] = test_client.get("/shortlist", female_candidate).json["items"]

    assert entry["addedByName"] is None


def test_replayed_guardian_changes_are_logged_once(test_client, female_candidate, male_candidate):
    guardian = create_guardian(female_candidate)

    for method in ("PUT", "PUT", "DELETE", "DELETE"):
        test_client.send_request(
            method, f"/shortlist/{male_candidate.id}", guardian, acting_for=female_candidate
        )

    statement = select(GuardianActivity.action).order_by(GuardianActivity.created_at)
    assert db.session.scalars(statement).all() == [
        GuardianAction.SHORTLIST_ENTRY_ADDED,
        GuardianAction.SHORTLIST_ENTRY_REMOVED,
    ]


def test_query_count_is_independent_of_page_size(test_client, female_candidate):
    for _ in range(5):
        guardian = create_guardian(female_candidate)
        create_shortlist_entry(female_candidate, create_candidate(Gender.MALE), guardian)

    query_counts = {
        count_queries(
            test_client.prepare_request(
                "GET", "/shortlist", female_candidate, params={"pageSize": page_size}
            )
        )
        for page_size in (1, 5)
    }

    assert len(query_counts) == 1
