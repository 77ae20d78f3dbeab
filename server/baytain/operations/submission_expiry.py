"""The scheduled job that limits the retention of an ID image and a selfie without a decision."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from baytain.clock import get_current_time
from baytain.database import db
from baytain.models.notifications import NotificationKind
from baytain.models.profiles import AccountStatus, Profile
from baytain.models.verification import SubmissionStatus, VerificationStatus, VerificationSubmission
from baytain.operations.due_rows import process_due_rows
from baytain.operations.notifications import send_notification
from baytain.operations.verification_decisions import close_submission
from baytain.realtime.publishing import emit_profile_event
from baytain.schemas.me import AccountUpdateEvent

SUBMISSION_LIFETIME = timedelta(days=30)


def expire_submissions() -> None:
    due_submissions = (
        select(VerificationSubmission.submitted_at, VerificationSubmission.id)
        # The join makes process_due_rows lock the profile too.
        .join(Profile)
        .where(
            VerificationSubmission.status == SubmissionStatus.PENDING,
            VerificationSubmission.submitted_at <= get_current_time() - SUBMISSION_LIFETIME,
            # purge_deleted_accounts erases the files of a deleted account.
            Profile.account_status != AccountStatus.DELETING,
        )
    )
    process_due_rows(due_submissions, _record_expiry, batch_size=1)


def _record_expiry(submission_ids: list[UUID]) -> None:
    for submission_id in submission_ids:
        submission = db.session.get_one(VerificationSubmission, submission_id)
        close_submission(submission, SubmissionStatus.EXPIRED, reviewer_id=None)
        profile = db.session.get_one(Profile, submission.profile_id)
        profile.verification = VerificationStatus.REJECTED
        emit_profile_event(profile, AccountUpdateEvent())
        send_notification(profile, NotificationKind.VERIFICATION_REJECTED)
