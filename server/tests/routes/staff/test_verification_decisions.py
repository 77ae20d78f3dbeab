from datetime import date

import pytest

from baytain.models.profile_options import Gender
from baytain.models.profiles import AccountStatus
from dev.factories.members import create_staff
from dev.factories.pairs import create_conversation
from tests.support.clients import call_server, run_concurrently
from tests.support.notifications import list_notification_kinds
from tests.support.staff import create_waiting_submission, list_audit_actions, prepare_decision

each_decision = pytest.mark.parametrize("decision", ["approve", "reject"])


@pytest.fixture
def file_paths(adapters, submission):
    storage_keys = (submission.id_image_key, submission.selfie_key)
    return [adapters.file_storage.get_path(storage_key) for storage_key in storage_keys]


def test_approval_verifies_profile(pending_candidate, send_decision):
    send_decision("approve")

    assert pending_candidate.is_discoverable
    assert pending_candidate.first_verified_at is not None


def test_member_reads_reject_reason_and_note(test_client, pending_candidate, send_decision):
    send_decision("reject", reason="image_unreadable", note=" The flash hides the date. ")

    verification = test_client.get("/verification", pending_candidate).json

    assert verification["stage"] == "rejected"
    assert verification["rejectReason"] == "image_unreadable"
    assert verification["rejectNote"] == "The flash hides the date."


@pytest.mark.parametrize("body", [{"reason": None}, {"reason": "other"}, {"note": "a" * 301}])
def test_invalid_rejection_body_keeps_submission_pending(submission, send_decision, body):
    response = send_decision("reject", **body)

    assert (response.status_code, submission.status) == (422, "pending")


@each_decision
def test_decision_erases_files(submission, send_decision, file_paths, decision):
    send_decision(decision)

    assert not any(path.exists() for path in file_paths)
    assert (submission.id_image_key, submission.selfie_key) == (None, None)


def test_failed_transaction_keeps_files(submission, send_decision, file_paths, monkeypatch):
    def raise_error(_reviewer):
        raise RuntimeError

    monkeypatch.setattr("baytain.operations.verification_queue.open_next_review", raise_error)

    send_decision("approve")

    assert all(path.exists() for path in file_paths)
    assert submission.status == "pending"


@pytest.mark.parametrize(
    ("decision", "expected_kind"),
    [("approve", "verification_approved"), ("reject", "verification_rejected")],
)
def test_member_is_notified(test_client, pending_candidate, send_decision, decision, expected_kind):
    socket = test_client.connect_socket(pending_candidate)

    send_decision(decision)

    assert socket.list_event_names() == ["account:update", "notification:new"]
    assert list_notification_kinds(test_client, pending_candidate) == [expected_kind]


def test_approval_resumes_chats(test_client, pending_candidate, male_candidate, send_decision):
    create_conversation(male_candidate, pending_candidate)
    socket = test_client.connect_socket(male_candidate)

    send_decision("approve")

    assert socket.list_payloads("conversation:update")[0]["state"]["canSend"]


@each_decision
def test_decision_returns_oldest_remaining_review(send_decision, decision):
    _, oldest = create_waiting_submission(hours=1), create_waiting_submission(hours=2)

    assert send_decision(decision).json["nextReview"]["id"] == str(oldest.id)


def test_last_decision_returns_no_review(send_decision):
    assert send_decision("approve").json == {"nextReview": None}


@pytest.mark.parametrize(
    ("decision", "expected_action"),
    [("approve", "submission_approved"), ("reject", "submission_rejected")],
)
def test_decision_and_next_review_are_audited(send_decision, decision, expected_action):
    create_waiting_submission()

    send_decision(decision)

    assert list_audit_actions() == [expected_action, "submission_viewed"]


@each_decision
@pytest.mark.parametrize(
    ("field_name", "value"),
    [("display_name", "Hana"), ("dob", date(1990, 5, 5)), ("gender", Gender.MALE)],
)
def test_decision_on_outdated_identity_is_rejected(
    test_client, staff, pending_candidate, submission, decision, field_name, value
):
    request = prepare_decision(test_client, staff, submission, decision)
    setattr(pending_candidate, field_name, value)

    response = call_server(request)

    assert (response.json["code"], submission.status) == ("identity_changed", "pending")


@each_decision
def test_repeated_decision_notifies_once(test_client, pending_candidate, send_decision, decision):
    send_decision(decision)

    assert send_decision(decision).status_code == 200
    assert len(list_notification_kinds(test_client, pending_candidate)) == 1


def test_reviewer_cannot_reverse_decision(send_decision):
    send_decision("reject")

    assert send_decision("approve").json["code"] == "submission_already_decided"


def test_blocked_account_cannot_be_approved(pending_candidate, send_decision):
    pending_candidate.user.set_status(AccountStatus.BLOCKED)

    assert send_decision("approve").status_code == 404


@each_decision
def test_only_one_concurrent_reviewer_decides(test_client, submission, decision):
    responses = run_concurrently(
        [
            prepare_decision(test_client, create_staff(), submission, "approve"),
            prepare_decision(test_client, create_staff(), submission, decision),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert len(list_audit_actions()) == 1


def test_concurrent_rename_is_never_verified(test_client, staff, pending_candidate, submission):
    changes = {"displayName": "Hana"}

    run_concurrently(
        [
            prepare_decision(test_client, staff, submission, "approve"),
            test_client.prepare_request("PATCH", "/profile", pending_candidate, json=changes),
        ]
    )

    assert (pending_candidate.display_name, pending_candidate.verification) == ("Hana", "pending")
