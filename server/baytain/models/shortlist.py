from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from baytain.clock import get_current_time
from baytain.models.accounts import User
from baytain.models.base import Model


class ShortlistEntry(Model):
    __tablename__ = "shortlist_entries"
    __table_args__ = (
        UniqueConstraint("profile_id", "listed_profile_id"),
        Index(None, "profile_id", "created_at", "id"),
    )

    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    listed_profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    added_by_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    added_by_user: Mapped[User | None] = relationship()
