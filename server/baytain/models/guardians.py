from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from baytain.clock import get_current_time
from baytain.models.accounts import User
from baytain.models.base import Model

INVITE_CODE_LENGTH = 8
MAX_CANDIDATE_COUNT = 5


class GuardianLinkStatus(StrEnum):
    OPEN = auto()
    ACTIVE = auto()
    REVOKED = auto()


class GuardianRelationship(StrEnum):
    FATHER = auto()
    MOTHER = auto()
    BROTHER = auto()
    SISTER = auto()
    GRANDPARENT = auto()
    UNCLE = auto()
    AUNT = auto()
    OTHER_RELATIVE = auto()
    APPOINTED_WALI = auto()


class GuardianAction(StrEnum):
    PROFILE_EDITED = auto()
    PHOTO_ADDED = auto()
    PHOTO_REMOVED = auto()
    MAIN_PHOTO_CHANGED = auto()
    INTEREST_SENT = auto()
    INTEREST_ACCEPTED = auto()
    INTEREST_DECLINED = auto()
    INTEREST_WITHDRAWN = auto()
    SHORTLIST_ENTRY_ADDED = auto()
    SHORTLIST_ENTRY_REMOVED = auto()
    CHAT_VIEWED = auto()
    CHAT_LIST_VIEWED = auto()


class GuardianLink(Model):
    __tablename__ = "guardian_links"
    __table_args__ = (
        Index(None, "candidate_id", "status"),
        Index(None, "candidate_id", unique=True, postgresql_where=text("status = 'open'")),
        Index(
            None,
            "candidate_id",
            "guardian_id",
            unique=True,
            postgresql_where=text("status = 'active'"),
        ),
    )

    candidate_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    guardian_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    code: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    status: Mapped[GuardianLinkStatus] = mapped_column(default=GuardianLinkStatus.OPEN)
    relationship: Mapped[GuardianRelationship | None]
    linked_at: Mapped[datetime | None]


class GuardianActivity(Model):
    """One entry of the activity log of the candidate profile_id."""

    __tablename__ = "guardian_activities"
    __table_args__ = (Index(None, "profile_id", "created_at", "id"),)

    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    guardian_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    action: Mapped[GuardianAction]
    other_profile_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profiles.id", ondelete="SET NULL"), index=True
    )
    changed_fields: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    guardian: Mapped[User | None] = relationship()


class InviteCodeAttempt(Model):
    """One entry of an unknown, used or expired invite code by guardian_id."""

    __tablename__ = "invite_code_attempts"

    guardian_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
