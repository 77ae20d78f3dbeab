from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from baytain.clock import get_current_time
from baytain.models.base import Model


class MessageKind(StrEnum):
    TEXT = auto()
    GUARDIAN_ACCESS_STARTED = auto()
    GUARDIAN_ACCESS_ENDED = auto()


class Conversation(Model):
    """The thread of an accepted interest: profile A sent it and profile B accepted it."""

    __tablename__ = "conversations"

    interest_id: Mapped[UUID] = mapped_column(
        ForeignKey("interests.id", ondelete="CASCADE"), unique=True
    )
    profile_a_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    profile_b_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    closed: Mapped[bool] = mapped_column(default=False)
    last_sequence_number: Mapped[int] = mapped_column(default=0)
    last_activity_at: Mapped[datetime] = mapped_column(default=get_current_time)

    def get_other_profile_id(self, profile_id: UUID) -> UUID:
        return self.profile_b_id if profile_id == self.profile_a_id else self.profile_a_id


class Message(Model):
    """A member's text, or a notice that the sender's guardian chat access changed."""

    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence_number"),
        UniqueConstraint("sender_user_id", "client_id"),
        Index(
            "ix_messages_unread",
            "conversation_id",
            "sender_user_id",
            "sequence_number",
            postgresql_where=text("read_at IS NULL AND body IS NOT NULL"),
        ),
        Index(
            "ix_messages_undelivered",
            "conversation_id",
            "sender_user_id",
            "sequence_number",
            postgresql_where=text("delivered_at IS NULL AND body IS NOT NULL"),
        ),
    )

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    sender_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    sequence_number: Mapped[int]
    kind: Mapped[MessageKind] = mapped_column(default=MessageKind.TEXT)
    # client_id and body are null in a notice.
    client_id: Mapped[str | None]
    body: Mapped[str | None]
    sent_at: Mapped[datetime] = mapped_column(default=get_current_time)
    delivered_at: Mapped[datetime | None]
    read_at: Mapped[datetime | None]
