import pytest

from baytain.models.profile_options import PhotoVisibility
from baytain.models.profiles import AccountStatus
from baytain.operations.verification_queue import RESERVATION_DURATION
from dev.factories.members import create_staff
from dev.factories.photos import create_photo, create_submission
from tests.support.clients import run_concurrently
from tests.support.queries import count_queries
from tests.support.staff import create_waiting_submission, list_audit_actions

QUEUE_PATH = "/staff/verifications"
NEXT_PATH = "/staff/verifications/next"


def test_queue_is_paged_oldest_first(test_client, staff):
    middle, newest, oldest = [create_waiting_submission(hours) for hours in (2, 1, 3)]

    first_page = test_client.get(QUEUE_PATH, staff, params={"pageSize": 2}).json
    last_page = test_client.get(QUEUE_PATH, staff, params={"cursor": first_page["nextCursor"]}).json

    item_ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert item_ids == [str(oldest.id), str(middle.id), str(newest.id)]


@pytest.mark.parametrize("status", [AccountStatus.BLOCKED, AccountStatus.DELETING])
def test_inactive_account_is_not_reviewable(
    test_client, staff, pending_candidate, submission, open_review, status
):
    pending_candidate.user.set_status(status)

    assert test_client.get(QUEUE_PATH, staff).json["items"] == []
    assert open_review(submission).status_code == 404


@pytest.mark.parametrize(("item_count", "is_capped"), [(2, False), (3, True)])
def test_queue_size_is_capped(test_client, staff, monkeypatch, item_count, is_capped):
    monkeypatch.setattr("baytain.operations.staff_queues.MAX_QUEUE_COUNT", 2)
    for _ in range(item_count):
        create_waiting_submission()

    response = test_client.get(QUEUE_PATH, staff)

    assert response.json["queueSize"] == {"count": 2, "isCapped": is_capped}


def test_query_count_does_not_grow_with_queue(test_client, staff):
    empty_count = count_queries(test_client.prepare_request("GET", QUEUE_PATH, staff))
    for _ in range(5):
        create_waiting_submission()

    assert count_queries(test_client.prepare_request("GET", QUEUE_PATH, staff)) == empty_count


def test_public_photo_is_restricted_for_reviewer(pending_candidate, submission, open_review):
    pending_candidate.photo_visibility = PhotoVisibility.ALL
    create_photo(pending_candidate)

    assert open_review(submission).json["photos"][0]["isRestricted"]


def test_review_is_audited(submission, open_review):
    open_review(submission)

    assert list_audit_actions() == ["submission_viewed"]


def test_review_names_previous_reject_reason(pending_candidate, send_decision, open_review):
    send_decision("reject", reason="underage")

    response = open_review(create_submission(pending_candidate))

    assert response.json["previousRejectReason"] == "underage"


def test_decided_submission_does_not_open(submission, send_decision, open_review):
    send_decision("approve", create_staff())

    assert open_review(submission).json["code"] == "submission_already_decided"


@pytest.mark.parametrize("is_colleague", [True, False])
def test_queue_marks_submission_opened_by_colleague(
    test_client, staff, submission, open_review, is_colleague
):
    open_review(submission, create_staff() if is_colleague else staff)

    response = test_client.get(QUEUE_PATH, staff)

    assert response.json["items"][0]["isOpenedByColleague"] is is_colleague


def test_next_review_skips_reserved_submission(test_client, staff, submission, open_review):
    open_review(create_waiting_submission(hours=1), create_staff())

    assert test_client.post(NEXT_PATH, staff).json["nextReview"]["id"] == str(submission.id)


def test_reservation_expires(test_client, staff, submission, open_review, clock):
    open_review(submission, create_staff())

    clock.shift(RESERVATION_DURATION)

    assert test_client.post(NEXT_PATH, staff).json["nextReview"]["id"] == str(submission.id)


def test_concurrent_reviewers_receive_different_submissions(test_client):
    expected_ids = {str(create_waiting_submission().id) for _ in range(3)}

    responses = run_concurrently(
        [test_client.prepare_request("POST", NEXT_PATH, create_staff()) for _ in range(3)]
    )

    assert {response.json["nextReview"]["id"] for response in responses} == expected_ids
