from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from baytain.clock import get_current_time
from baytain.models.accounts import User
from baytain.models.base import Model
from baytain.models.profiles import Profile


class NotificationKind(StrEnum):
    INTEREST_RECEIVED = auto()
    INTEREST_ACCEPTED = auto()
    PHOTO_REQUEST_RECEIVED = auto()
    PHOTO_REQUEST_GRANTED = auto()
    VERIFICATION_APPROVED = auto()
    VERIFICATION_REJECTED = auto()
    PHOTO_REMOVED_BY_STAFF = auto()
    GUARDIAN_LINKED = auto()
    GUARDIAN_LEFT = auto()
    GUARDIAN_EDITED_PROFILE = auto()
    GUARDIAN_CHANGED_IDENTITY = auto()
    GUARDIAN_MANAGED_INTEREST = auto()


class NotificationCategory(StrEnum):
    INTERESTS = auto()
    MESSAGES = auto()
    PHOTO_REQUESTS = auto()
    VERIFICATION = auto()
    GUARDIANS = auto()


class Notification(Model):
    """A notification to user_id, who is the candidate profile_id or one of their guardians."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "user_id", postgresql_where=text("read_at IS NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    other_profile_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    # The guardian whose action caused the notification.
    guardian_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    read_at: Mapped[datetime | None]

    profile: Mapped[Profile] = relationship(foreign_keys=profile_id)
    guardian: Mapped[User | None] = relationship(foreign_keys=guardian_id)


class NotificationPreference(Model):
    """A user's choice for one category. A category without a row is enabled."""

    __tablename__ = "notification_preferences"
    __table_args__ = (UniqueConstraint("user_id", "category"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    category: Mapped[NotificationCategory]
    is_enabled: Mapped[bool]
