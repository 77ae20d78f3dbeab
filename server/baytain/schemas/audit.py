from datetime import datetime
from uuid import UUID

from baytain.models.audit import AuditAction
from baytain.schemas.common import Schema


class AuditLogEntry(Schema):
    created_at: datetime
    action: AuditAction
    staff_phone_or_email: str | None
    member_user_id: UUID | None
    submission_id: UUID | None
    report_id: UUID | None
