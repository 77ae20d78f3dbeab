"""A decision that its reviewer repeats, as after a lost response, succeeds and changes nothing."""

from uuid import UUID

from baytain.clock import get_current_time
from baytain.errors.staff import IdentityChangedError
from baytain.models.accounts import User
from baytain.models.audit import AuditAction
from baytain.models.notifications import NotificationKind
from baytain.models.profiles import Profile
from baytain.models.verification import (
    RejectReason,
    SubmissionStatus,
    VerificationStatus,
    VerificationSubmission,
)
from baytain.operations.conversation_state import emit_conversation_updates
from baytain.operations.notifications import send_notification
from baytain.operations.profile_access_events import emit_profile_access_event
from baytain.operations.stored_files import delete_files_after_commit
from baytain.operations.verification_queue import (
    Review,
    lock_review,
    record_review_action,
    require_pending_submission,
)
from baytain.realtime.publishing import emit_profile_event
from baytain.schemas.me import AccountUpdateEvent
from baytain.schemas.staff_verifications import DecisionRequest, RejectionRequest, ReviewedIdentity


def approve_submission(reviewer: User, submission_id: UUID, request: DecisionRequest) -> None:
    review = lock_review(reviewer, submission_id)
    if _is_replay(review, SubmissionStatus.APPROVED):
        return
    _validate_decision(review, request)
    _record_decision(review, SubmissionStatus.APPROVED, AuditAction.SUBMISSION_APPROVED)

    profile = review.profile
    profile.verification = VerificationStatus.VERIFIED
    profile.last_verified_name = profile.display_name
    profile.first_verified_at = profile.first_verified_at or get_current_time()
    emit_profile_event(profile, AccountUpdateEvent())
    emit_profile_access_event(profile)
    emit_conversation_updates(profile)
    send_notification(profile, NotificationKind.VERIFICATION_APPROVED)


def reject_submission(reviewer: User, submission_id: UUID, request: RejectionRequest) -> None:
    review = lock_review(reviewer, submission_id)
    if _is_replay(review, SubmissionStatus.REJECTED):
        return
    _validate_decision(review, request)
    review.submission.note = request.note or None
    reject_profile(reviewer, review.profile, request.reason)
    send_notification(review.profile, NotificationKind.VERIFICATION_REJECTED)


def reject_profile(reviewer: User, profile: Profile, reason: RejectReason) -> None:
    """Reject profile and its pending submission, if any. The caller must hold its lock."""
    if submission := profile.pending_submission:
        submission.reason = reason
        review = Review(reviewer, submission, profile)
        _record_decision(review, SubmissionStatus.REJECTED, AuditAction.SUBMISSION_REJECTED)
    profile.verification = VerificationStatus.REJECTED
    profile.reject_reason = reason
    emit_profile_event(profile, AccountUpdateEvent())


def close_submission(
    submission: VerificationSubmission, status: SubmissionStatus, reviewer_id: UUID | None
) -> None:
    """Set the final status of submission, and erase its ID image and selfie after the commit."""
    submission.status = status
    submission.reviewer_id = reviewer_id
    submission.decided_at = get_current_time()
    storage_keys = (submission.id_image_key, submission.selfie_key)
    delete_files_after_commit([key for key in storage_keys if key is not None])
    submission.id_image_key = submission.selfie_key = None


def _is_replay(review: Review, status: SubmissionStatus) -> bool:
    submission = review.submission
    return submission.status is status and submission.reviewer_id == review.reviewer.id


def _validate_decision(review: Review, request: DecisionRequest) -> None:
    require_pending_submission(review)
    if request.identity != ReviewedIdentity.model_validate(review.profile):
        raise IdentityChangedError


def _record_decision(review: Review, status: SubmissionStatus, action: AuditAction) -> None:
    close_submission(review.submission, status, review.reviewer.id)
    record_review_action(review, action)
