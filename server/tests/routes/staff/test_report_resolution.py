import pytest

from dev.factories.members import create_staff
from dev.factories.pairs import create_conversation
from dev.factories.photos import create_photo
from dev.factories.reports import create_report
from tests.support.clients import run_concurrently
from tests.support.notifications import list_notification_kinds
from tests.support.staff import delete_user_row, list_audit_actions, prepare_decision


@pytest.fixture
def resolve_report(test_client, staff):
    return lambda report, action, *photos: test_client.post(
        f"/staff/reports/{report.id}/{action}", staff, json=build_photos_body(*photos)
    )


def build_photos_body(*photos):
    return {"photoIds": [photo.id for photo in photos]}


def prepare_photo_removal(test_client, report, photo):
    path = f"/staff/reports/{report.id}/remove-photos"
    return test_client.prepare_request("POST", path, create_staff(), json=build_photos_body(photo))


@pytest.mark.parametrize(
    ("action", "expected_statuses", "expected_audit_action"),
    [
        ("dismiss", ("dismissed", "active"), "report_dismissed"),
        ("remove-photos", ("actioned", "active"), "photo_removed"),
        ("block", ("actioned", "blocked"), "account_blocked"),
    ],
)
def test_action_resolves_report(
    resolve_report, report, male_candidate, action, expected_statuses, expected_audit_action
):
    resolve_report(report, action, create_photo(male_candidate))

    assert (report.status, male_candidate.user.status) == expected_statuses
    assert list_audit_actions() == [expected_audit_action]


@pytest.mark.parametrize(
    ("action", "expected_status"), [("dismiss", "dismissed"), ("block", "open")]
)
def test_report_of_purged_target_can_only_be_dismissed(
    resolve_report, report, male_candidate, action, expected_status
):
    delete_user_row(male_candidate)

    resolve_report(report, action)

    assert report.status == expected_status


def test_remaining_photo_keeps_profile_verified(resolve_report, report, male_candidate):
    *removed_photos, last_photo = [create_photo(male_candidate, order=order) for order in range(3)]

    resolve_report(report, "remove-photos", *removed_photos)

    assert (male_candidate.photos, last_photo.order) == ([last_photo], 0)
    assert male_candidate.verification == "verified"


def test_photo_removal_notifies_member(test_client, resolve_report, report, male_candidate):
    socket = test_client.connect_socket(male_candidate)

    resolve_report(report, "remove-photos", create_photo(male_candidate))

    assert "account:update" in socket.list_event_names()
    assert list_notification_kinds(test_client, male_candidate) == ["photo_removed_by_staff"]


def test_removing_last_photo_rejects_profile(resolve_report, report, male_candidate):
    resolve_report(report, "remove-photos", create_photo(male_candidate))

    assert male_candidate.verification == "rejected"
    assert male_candidate.reject_reason == "photo_guidelines"


def test_removing_last_photo_pauses_chats(
    test_client, resolve_report, report, female_candidate, male_candidate
):
    create_conversation(male_candidate, female_candidate)
    socket = test_client.connect_socket(female_candidate)

    resolve_report(report, "remove-photos", create_photo(male_candidate))

    assert socket.list_event_names() == ["profile:access", "conversation:update"]
    assert socket.list_payloads("conversation:update")[0]["state"]["sendRestriction"] == "paused"


def test_removing_last_photo_rejects_pending_submission(
    resolve_report, pending_candidate, submission, male_candidate
):
    report = create_report(male_candidate, pending_candidate)

    resolve_report(report, "remove-photos", create_photo(pending_candidate))

    assert (submission.status, submission.id_image_key) == ("rejected", None)


def test_photo_of_other_profile_is_rejected(resolve_report, report, female_candidate):
    response = resolve_report(report, "remove-photos", create_photo(female_candidate))

    assert (response.json["code"], report.status) == ("photo_already_removed", "open")


def test_only_one_concurrent_reviewer_resolves(test_client, report):
    responses = run_concurrently(
        [
            test_client.prepare_request(
                "POST", f"/staff/reports/{report.id}/{action}", create_staff()
            )
            for action in ("dismiss", "block")
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert len(list_audit_actions()) == 1


def test_concurrent_removals_leave_no_verified_profile_without_photo(
    test_client, report, male_candidate
):
    first_photo, second_photo = [create_photo(male_candidate, order=order) for order in range(2)]

    run_concurrently(
        [
            prepare_photo_removal(test_client, report, first_photo),
            test_client.prepare_request("DELETE", f"/photos/{second_photo.id}", male_candidate),
        ]
    )

    outcome = (male_candidate.verification, len(male_candidate.photos))
    assert outcome in {("verified", 1), ("rejected", 0)}


def test_concurrent_approval_does_not_verify_profile_without_photo(
    test_client, staff, pending_candidate, submission, male_candidate
):
    report = create_report(male_candidate, pending_candidate)

    run_concurrently(
        [
            prepare_photo_removal(test_client, report, create_photo(pending_candidate)),
            prepare_decision(test_client, staff, submission, "approve"),
        ]
    )

    assert pending_candidate.verification == "rejected"
