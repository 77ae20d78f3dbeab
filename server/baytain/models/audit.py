from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from baytain.clock import get_current_time
from baytain.models.base import Model


class AuditAction(StrEnum):
    SUBMISSION_VIEWED = auto()
    ID_IMAGE_VIEWED = auto()
    SELFIE_VIEWED = auto()
    SUBMISSION_APPROVED = auto()
    SUBMISSION_REJECTED = auto()
    REPORT_VIEWED = auto()
    REPORT_DISMISSED = auto()
    PHOTO_REMOVED = auto()
    ACCOUNT_VIEWED = auto()
    ACCOUNT_NOT_FOUND = auto()
    ACCOUNT_BLOCKED = auto()
    ACCOUNT_UNBLOCKED = auto()


class AuditRecord(Model):
    """One view or decision by staff. It holds only foreign keys, which a purge sets to null."""

    __tablename__ = "audit_records"

    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity(), unique=True)
    action: Mapped[AuditAction]
    staff_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    member_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    submission_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("verification_submissions.id", ondelete="SET NULL"), index=True
    )
    report_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("reports.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
