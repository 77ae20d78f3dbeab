from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from baytain.clock import get_current_time
from baytain.models.accounts import User
from baytain.models.base import Model


class InterestStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    WITHDRAWN = auto()
    EXPIRED = auto()


class Interest(Model):
    __tablename__ = "interests"
    __table_args__ = (
        UniqueConstraint("sent_by_user_id", "client_id"),
        Index(
            "uq_interests_active_pair",
            text("LEAST(from_profile_id, to_profile_id)"),
            text("GREATEST(from_profile_id, to_profile_id)"),
            unique=True,
            postgresql_where=text("status IN ('pending', 'accepted')"),
        ),
        Index(None, "from_profile_id", "to_profile_id"),
        Index(None, "from_profile_id", "created_at", "id"),
        Index(None, "to_profile_id", "status", "created_at", "id"),
        Index(None, "expires_at", postgresql_where=text("status = 'pending'")),
    )

    from_profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    to_profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    sent_by_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL")
    )
    # Stored because sent_by_user_id becomes null when a guardian's account is purged.
    is_sent_by_guardian: Mapped[bool] = mapped_column(default=False)
    client_id: Mapped[str]
    note: Mapped[str] = mapped_column(default="")
    status: Mapped[InterestStatus] = mapped_column(default=InterestStatus.PENDING)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime]
    responded_at: Mapped[datetime | None]
    read_at: Mapped[datetime | None]

    sent_by_user: Mapped[User | None] = relationship()

    @property
    def current_status(self) -> InterestStatus:
        """The status, including an expiry that the scheduled job has not recorded yet."""
        if self.status is InterestStatus.PENDING and self.expires_at <= get_current_time():
            return InterestStatus.EXPIRED
        return self.status

    def get_other_profile_id(self, profile_id: UUID) -> UUID:
        return self.to_profile_id if profile_id == self.from_profile_id else self.from_profile_id
