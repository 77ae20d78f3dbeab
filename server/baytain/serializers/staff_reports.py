from sqlalchemy import select

from baytain.database import db
from baytain.models.accounts import Role, User
from baytain.models.chat import Message
from baytain.models.profiles import Profile
from baytain.models.reports import Report, ReportedMessage
from baytain.operations.report_queue import ReportReview
from baytain.schemas.staff_reports import AttachedMessage, ReportDetails, Reporter, ReportSummary
from baytain.serializers.staff_accounts import get_account_name, serialize_staff_account

MAX_OTHER_REPORT_COUNT = 20


def serialize_report(review: ReportReview) -> ReportDetails:
    report, target = review.report, review.target
    return ReportDetails(
        **dict(ReportSummary.model_validate(report)),
        reporter=_serialize_reporter(report),
        target=serialize_staff_account(target.user, review.reviewer) if target else None,
        messages=_serialize_messages(report),
        other_reports=_serialize_other_reports(report),
    )


def _serialize_reporter(report: Report) -> Reporter | None:
    user = db.session.get(User, report.reporter_user_id) if report.reporter_user_id else None
    display_name = get_account_name(user) if user else None
    if user is None or display_name is None:
        return None
    return Reporter(display_name=display_name, is_guardian=user.role is Role.GUARDIAN)


def _serialize_messages(report: Report) -> list[AttachedMessage]:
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


def _serialize_other_reports(report: Report) -> list[ReportSummary]:
    other_reports = db.session.scalars(
        select(Report)
        .where(Report.target_profile_id == report.target_profile_id, Report.id != report.id)
        .order_by(Report.created_at.desc())
        .limit(MAX_OTHER_REPORT_COUNT)
    )
    return [ReportSummary.model_validate(other_report) for other_report in other_reports]
