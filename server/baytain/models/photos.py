from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from baytain.clock import get_current_time
from baytain.models.base import Model

MAX_PHOTO_COUNT = 6


class Photo(Model):
    __tablename__ = "photos"
    __table_args__ = (
        # Deferred, so that one transaction can reorder a profile's photos.
        UniqueConstraint("profile_id", "order", deferrable=True, initially="DEFERRED"),
        CheckConstraint(f'"order" BETWEEN 0 AND {MAX_PHOTO_COUNT - 1}', name="order_range"),
    )

    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    storage_key: Mapped[str] = mapped_column(unique=True)
    card_storage_key: Mapped[str] = mapped_column(unique=True)
    # The idempotency key of the upload.
    client_id: Mapped[str | None]
    order: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
