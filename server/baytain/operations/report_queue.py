"""Open reports, and the three ways in which staff resolve one."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Bundle

from baytain.database import db
from baytain.errors.common import NotFoundError
from baytain.errors.staff import PhotoAlreadyRemovedError, ReportAlreadyResolvedError
from baytain.models.accounts import User
from baytain.models.audit import AuditAction
from baytain.models.notifications import NotificationKind
from baytain.models.profiles import AccountStatus, Profile
from baytain.models.reports import Report, ReportStatus
from baytain.models.verification import RejectReason
from baytain.operations.audit_log import record_staff_action
from baytain.operations.conversation_state import emit_conversation_updates
from baytain.operations.locks import lock_row
from baytain.operations.notifications import send_notification
from baytain.operations.photos import STATUSES_REQUIRING_PHOTO, delete_photo_with_files, list_photos
from baytain.operations.profile_access_events import emit_profile_access_event
from baytain.operations.staff_accounts import block_account
from baytain.operations.staff_queues import get_queue_size
from baytain.operations.verification_decisions import reject_profile
from baytain.pagination import fetch_page
from baytain.realtime.publishing import emit_profile_event
from baytain.schemas.common import PageQuery
from baytain.schemas.me import AccountUpdateEvent
from baytain.schemas.staff_reports import ReportQueueItem, ReportQueuePage

TARGET_JOIN_CONDITION = (Profile.id == Report.target_profile_id) & (
    Profile.account_status != AccountStatus.DELETING
)


@dataclass(frozen=True)
class ReportReview:
    reviewer: User
    report: Report
    # None after the reported member has deleted their account.
    target: Profile | None


def list_open_reports(query: PageQuery) -> ReportQueuePage:
    is_open = Report.status == ReportStatus.OPEN
    item_columns: Bundle[object] = Bundle(
        "item",
        Report.id,
        Report.reason,
        Report.created_at,
        Profile.display_name.label("target_name"),
    )
    statement = (
        select(item_columns).outerjoin_from(Report, Profile, TARGET_JOIN_CONDITION).where(is_open)
    )
    page = fetch_page(statement, Report.created_at, Report.id, query, is_ascending=True)
    return ReportQueuePage(
        items=[ReportQueueItem.model_validate(row) for row in page.rows],
        next_cursor=page.next_cursor,
        queue_size=get_queue_size(select(Report.id).where(is_open)),
    )


def open_report(reviewer: User, report_id: UUID) -> ReportReview:
    """A resolved report does not open: staff can read its messages only while they decide."""
    review = _load_review(reviewer, report_id)
    _record_report_action(review, AuditAction.REPORT_VIEWED)
    return review


def dismiss_report(reviewer: User, report_id: UUID) -> None:
    review = _resolve_report(reviewer, report_id, ReportStatus.DISMISSED)
    _record_report_action(review, AuditAction.REPORT_DISMISSED)


def block_reported_account(reviewer: User, report_id: UUID) -> None:
    review = _resolve_report(reviewer, report_id, ReportStatus.ACTIONED)
    block_account(reviewer, _require_target(review).user_id, report_id)


def remove_reported_photos(reviewer: User, report_id: UUID, photo_ids: set[UUID]) -> None:
    """Remove photo_ids from the reported profile, and reject it if no photo remains."""
    review = _resolve_report(reviewer, report_id, ReportStatus.ACTIONED)
    profile = _require_target(review)
    photos_by_id = {photo.id: photo for photo in list_photos(profile.id)}
    if not photo_ids <= photos_by_id.keys():
        raise PhotoAlreadyRemovedError
    for photo_id in photo_ids:
        delete_photo_with_files(photos_by_id.pop(photo_id))
        _record_report_action(review, AuditAction.PHOTO_REMOVED)

    emit_profile_access_event(profile)
    if not photos_by_id and profile.verification in STATUSES_REQUIRING_PHOTO:
        reject_profile(reviewer, profile, RejectReason.PHOTO_GUIDELINES)
        emit_conversation_updates(profile)
    else:
        emit_profile_event(profile, AccountUpdateEvent())
    send_notification(profile, NotificationKind.PHOTO_REMOVED_BY_STAFF)


def _load_review(reviewer: User, report_id: UUID) -> ReportReview:
    row = db.session.execute(
        select(Report, Profile)
        .outerjoin(Profile, TARGET_JOIN_CONDITION)
        .where(Report.id == report_id)
    ).one_or_none()
    if row is None:
        raise NotFoundError
    _require_open_report(row.Report)
    return ReportReview(reviewer, row.Report, row.Profile)


def _resolve_report(reviewer: User, report_id: UUID, status: ReportStatus) -> ReportReview:
    """Lock the reported user, their profile and the report, in that order, and set status."""
    review = _load_review(reviewer, report_id)
    if review.target is not None:
        lock_row(User, review.target.user_id)
        lock_row(Profile, review.target.id)
    _require_open_report(lock_row(Report, report_id))
    review.report.status = status
    return review


def _require_open_report(report: Report) -> None:
    if report.status is not ReportStatus.OPEN:
        raise ReportAlreadyResolvedError


def _require_target(review: ReportReview) -> Profile:
    if review.target is None or review.target.account_status is AccountStatus.DELETING:
        raise NotFoundError
    return review.target


def _record_report_action(review: ReportReview, action: AuditAction) -> None:
    member_user_id = review.target.user_id if review.target else None
    record_staff_action(review.reviewer, action, member_user_id, report_id=review.report.id)
