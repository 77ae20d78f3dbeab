from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from baytain.clock import get_current_time
from baytain.models.base import Model


class Store(StrEnum):
    APP_STORE = auto()
    GOOGLE_PLAY = auto()


class PurchaseStatus(StrEnum):
    PENDING = auto()
    PAID = auto()
    FAILED = auto()


class Purchase(Model):
    """A store subscription, which each renewal updates, or one failed attempt to buy it."""

    __tablename__ = "purchases"
    __table_args__ = (
        UniqueConstraint("store", "provider_ref"),
        Index(None, "next_check_at", postgresql_where=text("next_check_at IS NOT NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    store: Mapped[Store]
    status: Mapped[PurchaseStatus]
    # These four come only from the store, so an unverified receipt cannot reserve a provider_ref.
    provider_ref: Mapped[str | None]
    amount_minor: Mapped[int | None] = mapped_column(BigInteger)
    currency: Mapped[str | None]
    period_end: Mapped[datetime | None]
    # Null once the subscription has ended.
    next_check_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
