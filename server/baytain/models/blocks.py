from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from baytain.clock import get_current_time
from baytain.models.base import Model
from baytain.models.profiles import Profile


class Block(Model):
    __tablename__ = "blocks"
    __table_args__ = (
        UniqueConstraint("blocker_profile_id", "blocked_profile_id"),
        Index(None, "blocked_profile_id", "blocker_profile_id"),
    )

    blocker_profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    blocked_profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    # Each name or initial as the other side could see it at created_at; null if it was hidden.
    blocker_name: Mapped[str | None]
    blocked_name: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    blocked_profile: Mapped[Profile] = relationship(foreign_keys=blocked_profile_id)
