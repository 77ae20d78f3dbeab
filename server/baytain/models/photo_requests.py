from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from baytain.clock import get_current_time
from baytain.models.base import Model


class PhotoRequestStatus(StrEnum):
    PENDING = auto()
    GRANTED = auto()
    DENIED = auto()


class PhotoRequest(Model):
    """A request by from_profile_id to see the photos of to_profile_id."""

    __tablename__ = "photo_requests"
    __table_args__ = (
        UniqueConstraint("from_profile_id", "to_profile_id"),
        Index(None, "to_profile_id", "status", "created_at"),
    )

    from_profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    to_profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    status: Mapped[PhotoRequestStatus] = mapped_column(default=PhotoRequestStatus.PENDING)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    responded_at: Mapped[datetime | None]
