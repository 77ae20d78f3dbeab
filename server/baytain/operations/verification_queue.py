"""The pending submissions of active accounts, which only staff can list and open."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import Bundle

from baytain.clock import get_current_time
from baytain.database import db
from baytain.errors.common import NotFoundError
from baytain.errors.staff import SubmissionAlreadyDecidedError
from baytain.models.accounts import Role, User
from baytain.models.audit import AuditAction
from baytain.models.profiles import AccountStatus, Profile
from baytain.models.verification import SubmissionStatus, VerificationSubmission
from baytain.operations.audit_log import record_staff_action
from baytain.operations.locks import lock_row
from baytain.operations.staff_queues import get_queue_size
from baytain.pagination import fetch_page
from baytain.schemas.common import PageQuery
from baytain.schemas.staff_verifications import (
    NextReviewResponse,
    VerificationQueueItem,
    VerificationQueuePage,
    VerificationReview,
)
from baytain.serializers.staff_verifications import serialize_review
from baytain.signed_urls import UrlClaims

# For this long after a reviewer opens a submission, open_next_review gives colleagues another.
RESERVATION_DURATION = timedelta(minutes=5)


@dataclass(frozen=True)
class Review:
    reviewer: User
    submission: VerificationSubmission
    profile: Profile


def list_pending_submissions(reviewer: User, query: PageQuery) -> VerificationQueuePage:
    item_columns: Bundle[object] = Bundle(
        "item",
        VerificationSubmission.id,
        VerificationSubmission.submitted_at,
        Profile.display_name,
        Profile.first_verified_at.is_not(None).label("is_reverification"),
        _build_reservation_condition(reviewer).label("is_opened_by_colleague"),
    )
    page = fetch_page(
        _select_queue().with_only_columns(item_columns),
        VerificationSubmission.submitted_at,
        VerificationSubmission.id,
        query,
        is_ascending=True,
    )
    return VerificationQueuePage(
        items=[VerificationQueueItem.model_validate(row) for row in page.rows],
        next_cursor=page.next_cursor,
        queue_size=get_queue_size(_select_queue().with_only_columns(VerificationSubmission.id)),
    )


def open_review(reviewer: User, submission_id: UUID) -> VerificationReview:
    review = lock_review(reviewer, submission_id)
    require_pending_submission(review)
    return _start_review(review)


def open_next_review(reviewer: User) -> NextReviewResponse:
    """Open the oldest submission that no colleague has reserved."""
    row = db.session.execute(
        _select_queue()
        .where(~_build_reservation_condition(reviewer))
        .order_by(VerificationSubmission.submitted_at, VerificationSubmission.id)
        .limit(1)
        .with_for_update(of=VerificationSubmission, key_share=True, skip_locked=True)
    ).one_or_none()
    if row is None:
        return NextReviewResponse(next_review=None)
    review = Review(reviewer, row.VerificationSubmission, row.Profile)
    return NextReviewResponse(next_review=_start_review(review))


def open_submission_file(claims: UrlClaims, *, is_selfie: bool) -> str:
    """Record the view of a pending submission's ID image or selfie, and return its storage key."""
    row = db.session.execute(
        _select_queue()
        .add_columns(User)
        .join(User, User.id == claims.viewer_user_id)
        .where(
            VerificationSubmission.id == claims.resource_id,
            User.role == Role.STAFF,
            User.status == AccountStatus.ACTIVE,
        )
    ).one_or_none()
    if row is None:
        raise NotFoundError
    submission, profile, reviewer = row
    storage_key: str | None = submission.selfie_key if is_selfie else submission.id_image_key
    if storage_key is None:
        raise NotFoundError
    action = AuditAction.SELFIE_VIEWED if is_selfie else AuditAction.ID_IMAGE_VIEWED
    record_review_action(Review(reviewer, submission, profile), action)
    return storage_key


def lock_review(reviewer: User, submission_id: UUID) -> Review:
    """Lock the profile, then the submission. Raise NotFoundError unless the account is active."""
    submission = db.session.get(VerificationSubmission, submission_id)
    if submission is None:
        raise NotFoundError
    profile = lock_row(Profile, submission.profile_id)
    if profile.account_status is not AccountStatus.ACTIVE:
        raise NotFoundError
    return Review(reviewer, lock_row(VerificationSubmission, submission_id), profile)


def require_pending_submission(review: Review) -> None:
    if review.submission.status is not SubmissionStatus.PENDING:
        raise SubmissionAlreadyDecidedError


def record_review_action(review: Review, action: AuditAction) -> None:
    record_staff_action(
        review.reviewer, action, review.profile.user_id, submission_id=review.submission.id
    )


def _start_review(review: Review) -> VerificationReview:
    """Reserve the submission for review.reviewer, and record the view."""
    review.submission.reviewer_id = review.reviewer.id
    review.submission.opened_at = get_current_time()
    record_review_action(review, AuditAction.SUBMISSION_VIEWED)
    return serialize_review(review.profile, review.reviewer)


def _select_queue() -> Select[VerificationSubmission, Profile]:
    return (
        select(VerificationSubmission, Profile)
        .join_from(VerificationSubmission, Profile)
        .where(
            VerificationSubmission.status == SubmissionStatus.PENDING,
            Profile.account_status == AccountStatus.ACTIVE,
        )
    )


def _build_reservation_condition(reviewer: User) -> ColumnElement[bool]:
    """Match the submissions that a colleague of reviewer has reserved. The value is never null."""
    is_recent = VerificationSubmission.opened_at > get_current_time() - RESERVATION_DURATION
    return (is_recent & (VerificationSubmission.reviewer_id != reviewer.id)).is_(True)
