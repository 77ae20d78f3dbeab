"""The three ways in which staff resolve an open report."""

from uuid import UUID

from baytain.errors.common import NotFoundError
from baytain.errors.staff import PhotoAlreadyRemovedError
from baytain.models.accounts import User
from baytain.models.audit import AuditAction
from baytain.models.notifications import NotificationKind
from baytain.models.profiles import AccountStatus, Profile
from baytain.models.reports import Report, ReportStatus
from baytain.models.verification import RejectReason
from baytain.operations.conversation_state import emit_conversation_updates
from baytain.operations.locks import lock_row
from baytain.operations.notifications import send_notification
from baytain.operations.photos import STATUSES_REQUIRING_PHOTO, delete_photo_with_files
from baytain.operations.profile_access_events import emit_profile_access_event
from baytain.operations.report_queue import (
    ReportReview,
    load_report_review,
    record_report_action,
    require_open_report,
)
from baytain.operations.staff_accounts import block_account
from baytain.operations.verification_decisions import reject_profile
from baytain.realtime.publishing import emit_profile_event
from baytain.schemas.me import AccountUpdateEvent


def dismiss_report(reviewer: User, report_id: UUID) -> None:
    review = _resolve_report(reviewer, report_id, ReportStatus.DISMISSED)
    record_report_action(review, AuditAction.REPORT_DISMISSED)


def block_reported_account(reviewer: User, report_id: UUID) -> None:
    review = _resolve_report(reviewer, report_id, ReportStatus.ACTIONED)
    block_account(reviewer, _require_target(review).user_id, report_id)


def remove_reported_photos(reviewer: User, report_id: UUID, photo_ids: set[UUID]) -> None:
    """Remove photo_ids from the reported profile, and reject it if no photo remains."""
    review = _resolve_report(reviewer, report_id, ReportStatus.ACTIONED)
    profile = _require_target(review)
    photos_by_id = {photo.id: photo for photo in profile.photos}
    if not photo_ids <= photos_by_id.keys():
        raise PhotoAlreadyRemovedError
    for photo_id in photo_ids:
        delete_photo_with_files(profile, photos_by_id[photo_id])
        record_report_action(review, AuditAction.PHOTO_REMOVED)

    emit_profile_access_event(profile)
    if not profile.photos and profile.verification in STATUSES_REQUIRING_PHOTO:
        reject_profile(reviewer, profile, RejectReason.PHOTO_GUIDELINES)
        emit_conversation_updates(profile)
    else:
        emit_profile_event(profile, AccountUpdateEvent())
    send_notification(profile, NotificationKind.PHOTO_REMOVED_BY_STAFF)


def _resolve_report(reviewer: User, report_id: UUID, status: ReportStatus) -> ReportReview:
    """Lock the reported user, their profile and the report, in that order, and set status."""
    review = load_report_review(reviewer, report_id)
    if review.target is not None:
        lock_row(User, review.target.user_id)
        lock_row(Profile, review.target.id)
    require_open_report(lock_row(Report, report_id))
    review.report.status = status
    return review


def _require_target(review: ReportReview) -> Profile:
    if review.target is None or review.target.account_status is AccountStatus.DELETING:
        raise NotFoundError
    return review.target
