from datetime import timedelta

import pytest

from baytain.models.profiles import AccountStatus
from baytain.models.verification import SubmissionStatus, VerificationStatus
from baytain.operations.submission_expiry import expire_submissions
from dev.factories.members import create_candidate, create_staff
from dev.factories.photos import create_submission
from tests.support.clients import call_server
from tests.support.jobs import execute_job, hold_row_lock
from tests.support.notifications import list_notification_kinds
from tests.support.staff import prepare_decision
from tests.support.storage import list_stored_keys

RETENTION_PERIOD = timedelta(days=30)


@pytest.fixture
def candidate(clock):
    return create_candidate(verification=VerificationStatus.PENDING)


@pytest.fixture(autouse=True)
def submission(candidate):
    return create_submission(candidate)


@pytest.mark.parametrize("account_status", [AccountStatus.ACTIVE, AccountStatus.BLOCKED])
@pytest.mark.parametrize(
    ("age", "expected_file_count"),
    [(RETENTION_PERIOD - timedelta(seconds=1), 2), (RETENTION_PERIOD, 0)],
)
def test_files_are_erased_after_30_days(clock, candidate, account_status, age, expected_file_count):
    candidate.user.set_status(account_status)
    clock.shift(age)

    execute_job(expire_submissions)

    assert len(list_stored_keys()) == expected_file_count


def test_expired_submission_is_reported_as_rejection_without_reason(test_client, clock, candidate):
    clock.shift(RETENTION_PERIOD)

    execute_job(expire_submissions)

    verification = test_client.get("/verification", candidate).json
    assert (verification["stage"], verification["rejectReason"]) == ("rejected", None)


def test_candidate_is_notified_once(test_client, clock, candidate):
    clock.shift(RETENTION_PERIOD)

    execute_job(expire_submissions)
    execute_job(expire_submissions)

    assert list_notification_kinds(test_client, candidate) == ["verification_rejected"]


def test_approved_submission_does_not_expire(test_client, clock, candidate, submission):
    call_server(prepare_decision(test_client, create_staff(), submission, "approve"))
    clock.shift(RETENTION_PERIOD)

    execute_job(expire_submissions)

    assert candidate.verification is VerificationStatus.VERIFIED


def test_submission_of_locked_profile_row_is_skipped(clock, candidate, submission):
    clock.shift(RETENTION_PERIOD)

    with hold_row_lock(candidate):
        execute_job(expire_submissions)

    assert submission.status is SubmissionStatus.PENDING
