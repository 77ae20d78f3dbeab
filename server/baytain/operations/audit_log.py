"""A record is written in the transaction of its action, so neither exists without the other."""

from collections.abc import Iterator
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import aliased

from baytain.database import db
from baytain.models.accounts import User
from baytain.models.audit import AuditAction, AuditRecord
from baytain.schemas.audit import AuditLogEntry

STREAM_BATCH_SIZE = 1000


def record_staff_action(
    staff: User,
    action: AuditAction,
    member_user_id: UUID | None,
    *,
    submission_id: UUID | None = None,
    report_id: UUID | None = None,
) -> None:
    db.session.add(
        AuditRecord(
            staff_user_id=staff.id,
            action=action,
            member_user_id=member_user_id,
            submission_id=submission_id,
            report_id=report_id,
        )
    )


def stream_audit_log(since: datetime | None, identifier: str | None) -> Iterator[AuditLogEntry]:
    """Yield the log, oldest first. identifier matches the staff member or the member."""
    staff, member = aliased(User), aliased(User)
    statement = (
        select(AuditRecord, staff.phone_or_email)
        .outerjoin(staff, staff.id == AuditRecord.staff_user_id)
        .outerjoin(member, member.id == AuditRecord.member_user_id)
        .order_by(AuditRecord.sequence_number)
        .execution_options(yield_per=STREAM_BATCH_SIZE)
    )
    if since is not None:
        statement = statement.where(AuditRecord.created_at >= since)
    if identifier is not None:
        statement = statement.where(
            (staff.phone_or_email == identifier) | (member.phone_or_email == identifier)
        )
    for record, staff_phone_or_email in db.session.execute(statement):
        yield AuditLogEntry(
            created_at=record.created_at,
            action=record.action,
            staff_phone_or_email=staff_phone_or_email,
            member_user_id=record.member_user_id,
            submission_id=record.submission_id,
            report_id=record.report_id,
        )
