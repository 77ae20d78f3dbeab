from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from baytain.database import db
from baytain.models.verification import (
    RejectReason,
    SubmissionStatus,
    VerificationStatus,
    VerificationSubmission,
)
from dev.factories.members import create_candidate
from dev.factories.photos import create_photo
from dev.factories.rows import insert_row
from tests.support.clients import call_server, run_concurrently
from tests.support.images import build_file_part
from tests.support.storage import fill_storage_after, list_stored_keys

DECISION_TIME = datetime(2026, 5, 4, 9, 30, tzinfo=UTC)


def create_candidate_with_photo(verification=VerificationStatus.NONE, **overrides):
    profile = create_candidate(verification=verification, **overrides)
    create_photo(profile)
    return profile


def create_decided_submission(profile, status, **overrides):
    insert_row(
        VerificationSubmission(
            profile_id=profile.id, status=status, decided_at=DECISION_TIME, **overrides
        )
    )


def create_rejected_candidate():
    profile = create_candidate_with_photo(
        VerificationStatus.REJECTED, reject_reason=RejectReason.IMAGE_UNREADABLE
    )
    create_decided_submission(profile, SubmissionStatus.REJECTED, note="Too dark")
    return profile


def prepare_submission(test_client, member, selfie=None):
    data = {"idImage": build_file_part(), "selfie": build_file_part(selfie)}
    return test_client.prepare_request("POST", "/verification", member, data=data)


def submit_verification(test_client, member, selfie=None):
    return call_server(prepare_submission(test_client, member, selfie))


def list_pending_submissions():
    return db.session.scalars(
        select(VerificationSubmission).filter_by(status=SubmissionStatus.PENDING)
    ).all()


def test_submission_sets_profile_pending(test_client):
    candidate = create_candidate_with_photo()

    response = submit_verification(test_client, candidate)

    assert (response.json["stage"], candidate.verification) == ("in_review", "pending")


@pytest.mark.parametrize(
    ("create_member", "expected_code"),
    [
        (lambda: create_candidate_with_photo(completed_steps=3), "profile_incomplete"),
        (lambda: create_candidate(verification=VerificationStatus.NONE), "photo_required"),
        (lambda: create_candidate_with_photo(VerificationStatus.VERIFIED), "already_verified"),
    ],
)
def test_ineligible_profile_cannot_submit(test_client, create_member, expected_code):
    response = submit_verification(test_client, create_member())

    assert response.json["code"] == expected_code


def test_parallel_retries_create_one_submission(test_client):
    candidate = create_candidate_with_photo()

    responses = run_concurrently([prepare_submission(test_client, candidate) for _ in range(3)])

    assert {response.status_code for response in responses} == {200}
    assert len(list_pending_submissions()) == 1


def test_submission_and_last_photo_removal_cannot_both_succeed(test_client):
    candidate = create_candidate(verification=VerificationStatus.NONE)
    photo = create_photo(candidate)
    requests = [
        prepare_submission(test_client, candidate),
        test_client.prepare_request("DELETE", f"/photos/{photo.id}", candidate),
    ]

    responses = run_concurrently(requests)

    assert sorted(response.status_code for response in responses) == [200, 422]


def test_invalid_selfie_stores_no_id_image(test_client):
    candidate = create_candidate_with_photo()
    expected_keys = list_stored_keys()

    submit_verification(test_client, candidate, selfie=b"%PDF-1.7")

    assert list_stored_keys() == expected_keys


def test_full_storage_leaves_no_partial_submission(test_client, monkeypatch):
    candidate = create_candidate_with_photo()
    expected_keys = list_stored_keys()
    fill_storage_after(monkeypatch, file_count=1)

    response = submit_verification(test_client, candidate)

    assert (response.json["code"], candidate.verification) == ("storage_unavailable", "none")
    assert (list_pending_submissions(), list_stored_keys()) == ([], expected_keys)


def test_rejection_has_reason_note_and_erasure_time(test_client):
    expected_fields = {
        "stage": "rejected",
        "rejectReason": "image_unreadable",
        "rejectNote": "Too dark",
        "filesErasedAt": "2026-05-04T09:30:00Z",
    }

    response = test_client.get("/verification", create_rejected_candidate())

    assert expected_fields.items() <= response.json.items()


def test_resubmission_clears_rejection(test_client):
    candidate = create_rejected_candidate()
    expected_fields = {
        "stage": "in_review",
        "rejectReason": None,
        "rejectNote": None,
        "filesErasedAt": None,
    }

    submit_verification(test_client, candidate)

    assert expected_fields.items() <= test_client.get("/verification", candidate).json.items()


def test_reverification_enters_queue_only_on_upload(test_client):
    candidate = create_candidate_with_photo(VerificationStatus.VERIFIED)
    create_decided_submission(candidate, SubmissionStatus.APPROVED)
    test_client.patch("/profile", candidate, json={"displayName": "Zainab"})
    count_before_upload = len(list_pending_submissions())

    submit_verification(test_client, candidate)

    assert (count_before_upload, len(list_pending_submissions())) == (0, 1)
