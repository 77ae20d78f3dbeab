from datetime import datetime
from enum import StrEnum, auto
from secrets import token_urlsafe
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from baytain.clock import get_current_time
from baytain.models.base import Model
from baytain.models.profiles import AccountStatus, Profile


class Role(StrEnum):
    CANDIDATE = auto()
    GUARDIAN = auto()
    STAFF = auto()


class Language(StrEnum):
    ENGLISH = "en"
    ARABIC = "ar"
    URDU = "ur"


class User(Model):
    __tablename__ = "users"
    __table_args__ = (
        Index(None, "deletion_requested_at", postgresql_where=text("status = 'deleting'")),
        # Updating a column with a full unique index locks the row FOR UPDATE. That lock blocks
        # inserts that reference the user, whose transactions can hold a profile lock: a deadlock.
        Index(
            None, "phone_or_email", unique=True, postgresql_where=text("phone_or_email IS NOT NULL")
        ),
        Index(None, "push_token", unique=True, postgresql_where=text("push_token IS NOT NULL")),
    )

    # The subject of this user's session tokens.
    auth_uid: Mapped[str] = mapped_column(default=lambda: token_urlsafe(16))
    role: Mapped[Role | None]
    # Null after a deletion request has released the identifier.
    phone_or_email: Mapped[str | None]
    status: Mapped[AccountStatus] = mapped_column(default=AccountStatus.ACTIVE)
    # Guardians and staff only: a candidate's name is Profile.display_name.
    display_name: Mapped[str | None]
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    push_token: Mapped[str | None]
    premium_until: Mapped[datetime | None]
    consent_version: Mapped[str | None]
    consented_at: Mapped[datetime | None]
    deletion_requested_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    profile: Mapped[Profile | None] = relationship(
        back_populates="user", foreign_keys=Profile.user_id, passive_deletes="all"
    )

    @property
    def is_premium(self) -> bool:
        return self.premium_until is not None and self.premium_until > get_current_time()

    def set_status(self, status: AccountStatus) -> None:
        """Set status and its copy on the profile row."""
        self.status = status
        if self.profile is not None:
            self.profile.account_status = status


class AuthSession(Model):
    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)

    user: Mapped[User] = relationship()


class SocketConnection(Model):
    """An open socket. The row lets any worker disconnect it when its session is revoked."""

    __tablename__ = "socket_connections"

    socket_id: Mapped[str] = mapped_column(unique=True)
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
