from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from baytain.clock import get_current_time
from baytain.models.base import Model


class ReportReason(StrEnum):
    FAKE = auto()
    ABUSIVE = auto()
    NOT_SERIOUS = auto()
    OTHER = auto()


class ReportStatus(StrEnum):
    OPEN = auto()
    ACTIONED = auto()
    DISMISSED = auto()


class Report(Model):
    """The purge of either party leaves id, status, target_profile_id and created_at."""

    __tablename__ = "reports"
    __table_args__ = (
        Index(None, "reporter_user_id", "client_id", unique=True),
        Index(None, "status", "created_at", "id"),
    )

    reporter_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL")
    )
    # No foreign key: the reference outlives the purged profile.
    target_profile_id: Mapped[UUID] = mapped_column(index=True)
    client_id: Mapped[str | None]
    reason: Mapped[ReportReason | None]
    text: Mapped[str | None]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class ReportedMessage(Model):
    """A message that a report attaches. Staff can read no other messages."""

    __tablename__ = "reported_messages"

    report_id: Mapped[UUID] = mapped_column(
        ForeignKey("reports.id", ondelete="CASCADE"), index=True
    )
    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), index=True
    )
