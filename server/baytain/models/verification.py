from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from baytain.clock import get_current_time
from baytain.models.base import Model


class VerificationStatus(StrEnum):
    NONE = auto()
    PENDING = auto()
    VERIFIED = auto()
    REJECTED = auto()


class SubmissionStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()
    EXPIRED = auto()


class RejectReason(StrEnum):
    IMAGE_UNREADABLE = auto()
    DOCUMENT_EXPIRED = auto()
    FACE_MISMATCH = auto()
    NAME_MISMATCH = auto()
    BIRTH_DATE_MISMATCH = auto()
    UNDERAGE = auto()
    PHOTO_GUIDELINES = auto()


class VerificationSubmission(Model):
    __tablename__ = "verification_submissions"
    __table_args__ = (
        Index(None, "profile_id", "submitted_at"),
        Index(None, "profile_id", unique=True, postgresql_where=text("status = 'pending'")),
        Index(None, "submitted_at", "id", postgresql_where=text("status = 'pending'")),
    )

    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    # A decision or the expiry erases both files, sets their keys to null, and sets decided_at.
    id_image_key: Mapped[str | None] = mapped_column(unique=True)
    selfie_key: Mapped[str | None] = mapped_column(unique=True)
    status: Mapped[SubmissionStatus] = mapped_column(default=SubmissionStatus.PENDING)
    # While pending, the reviewer who opened it last, at opened_at; afterwards, the one who decided.
    reviewer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    reason: Mapped[RejectReason | None]
    note: Mapped[str | None]
    submitted_at: Mapped[datetime] = mapped_column(default=get_current_time)
    opened_at: Mapped[datetime | None]
    decided_at: Mapped[datetime | None]
