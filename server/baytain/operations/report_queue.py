"""The open reports, which only staff can list and open."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Bundle

from baytain.database import db
from baytain.errors.common import NotFoundError
from baytain.errors.staff import ReportAlreadyResolvedError
from baytain.models.accounts import Role, User
from baytain.models.audit import AuditAction
from baytain.models.chat import Message
from baytain.models.profiles import AccountStatus, Profile
from baytain.models.reports import Report, ReportedMessage, ReportStatus
from baytain.operations.audit_log import record_staff_action
from baytain.operations.staff_accounts import load_account
from baytain.operations.staff_queues import get_queue_size
from baytain.pagination import fetch_page
from baytain.schemas.common import PageQuery
from baytain.schemas.staff_reports import (
    AttachedMessage,
    ReportDetails,
    Reporter,
    ReportQueueItem,
    ReportQueuePage,
    ReportSummary,
)
from baytain.serializers.staff_accounts import get_account_name

MAX_OTHER_REPORT_COUNT = 20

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


def open_report(reviewer: User, report_id: UUID) -> ReportDetails:
    """A resolved report does not open: staff can read its messages only while they decide."""
    review = load_report_review(reviewer, report_id)
    record_report_action(review, AuditAction.REPORT_VIEWED)
    return ReportDetails(
        **dict(ReportSummary.model_validate(review.report)),
        reporter=_load_reporter(review.report),
        target=load_account(reviewer, review.target.user) if review.target else None,
        messages=_list_attached_messages(review.report),
        other_reports=_list_other_reports(review.report),
    )


def load_report_review(reviewer: User, report_id: UUID) -> ReportReview:
    row = db.session.execute(
        select(Report, Profile)
        .outerjoin(Profile, TARGET_JOIN_CONDITION)
        .where(Report.id == report_id)
    ).one_or_none()
    if row is None:
        raise NotFoundError
    require_open_report(row.Report)
    return ReportReview(reviewer, row.Report, row.Profile)


def require_open_report(report: Report) -> None:
    if report.status is not ReportStatus.OPEN:
        raise ReportAlreadyResolvedError


def record_report_action(review: ReportReview, action: AuditAction) -> None:
    member_user_id = review.target.user_id if review.target else None
    record_staff_action(review.reviewer, action, member_user_id, report_id=review.report.id)


def _load_reporter(report: Report) -> Reporter | None:
    user = db.session.get(User, report.reporter_user_id) if report.reporter_user_id else None
    display_name = get_account_name(user) if user else None
    if user is None or display_name is None:
        return None
    return Reporter(display_name=display_name, is_guardian=user.role is Role.GUARDIAN)


def _list_attached_messages(report: Report) -> list[AttachedMessage]:
    rows = db.session.execute(
        select(
            Message.id,
            Message.body,
            Message.sent_at,
            (Profile.id == report.target_profile_id).label("is_from_target"),
        )
        .join_from(ReportedMessage, Message)
        .join(Profile, Profile.user_id == Message.sender_user_id)
        .where(ReportedMessage.report_id == report.id)
        .order_by(Message.sequence_number)
    )
    return [AttachedMessage.model_validate(row) for row in rows]


def _list_other_reports(report: Report) -> list[ReportSummary]:
    other_reports = db.session.scalars(
        select(Report)
        .where(Report.target_profile_id == report.target_profile_id, Report.id != report.id)
        .order_by(Report.created_at.desc())
        .limit(MAX_OTHER_REPORT_COUNT)
    )
    return [ReportSummary.model_validate(other_report) for other_report in other_reports]
