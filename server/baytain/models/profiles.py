from datetime import date, datetime
from enum import StrEnum, auto
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, Computed, ForeignKey, Index, SmallInteger, Text, text
from sqlalchemy.ext.orderinglist import ordering_list
from sqlalchemy.orm import Mapped, mapped_column, relationship

from baytain.clock import get_current_time
from baytain.models.base import Model
from baytain.models.photos import Photo
from baytain.models.profile_options import (
    Beard,
    Gender,
    Hijab,
    MaritalHistory,
    PhotoVisibility,
    Prayer,
    Sect,
)
from baytain.models.value_tags import ValueTag, decode_value_mask, encode_value_mask
from baytain.models.verification import (
    RejectReason,
    SubmissionStatus,
    VerificationStatus,
    VerificationSubmission,
)

if TYPE_CHECKING:
    from baytain.models.accounts import User

MAX_VALUE_SIGNATURE = 2**10 - 1


class AccountStatus(StrEnum):
    ACTIVE = auto()
    BLOCKED = auto()
    DELETING = auto()


def calculate_age(dob: date) -> int:
    """Return the age on the current UTC date. 29 February counts as 1 March in common years."""
    today = get_current_time().date()
    is_before_birthday = (today.month, today.day) < (dob.month, dob.day)
    return today.year - dob.year - int(is_before_birthday)


class Profile(Model):
    """A candidate's profile. Step 1 creates the row; later steps' columns are null until saved."""

    __tablename__ = "profiles"
    __table_args__ = (
        Index(
            "ix_profiles_discover_by_activity",
            "gender",
            text("last_active_at DESC"),
            text("id DESC"),
            "marital_history",
            "sect",
            "country",
            "dob",
            postgresql_include=["value_mask", "value_count", "value_signature"],
            postgresql_where=text("is_discoverable"),
        ),
        Index(
            "ix_profiles_discover_by_filter",
            "gender",
            "marital_history",
            "sect",
            "country",
            "dob",
            postgresql_include=[
                "value_mask",
                "value_count",
                "value_signature",
                "last_active_at",
                "id",
            ],
            postgresql_where=text("is_discoverable"),
        ),
        Index(
            "ix_profiles_discover_by_signature",
            "gender",
            "country",
            "value_signature",
            "dob",
            postgresql_include=[
                "value_mask",
                "value_count",
                "last_active_at",
                "id",
                "marital_history",
                "sect",
            ],
            postgresql_where=text("is_discoverable"),
        ),
        # Frequent vacuuming keeps the visibility map current for index-only scans.
        {"postgresql_with": {"autovacuum_vacuum_scale_factor": 0.01}},
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)

    display_name: Mapped[str]
    gender: Mapped[Gender]
    dob: Mapped[date]
    country: Mapped[str]
    city: Mapped[str]

    sect: Mapped[Sect | None]
    prayer: Mapped[Prayer | None]
    hijab: Mapped[Hijab | None]
    beard: Mapped[Beard | None]
    marital_history: Mapped[MaritalHistory | None]
    value_mask: Mapped[int] = mapped_column(BigInteger, default=0)
    value_count: Mapped[int] = mapped_column(default=0)
    # value_mask folded into 10 bits. If one mask contains another, so does its signature.
    value_signature: Mapped[int] = mapped_column(
        SmallInteger,
        Computed(
            f"(value_mask | (value_mask >> 10) | (value_mask >> 20)) & {MAX_VALUE_SIGNATURE}", True
        ),
    )

    education: Mapped[str | None]
    occupation: Mapped[str | None]

    about: Mapped[str | None]
    pref_age_min: Mapped[int | None]
    pref_age_max: Mapped[int | None]
    pref_countries: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)

    completed_steps: Mapped[int] = mapped_column(default=0)
    verification: Mapped[VerificationStatus] = mapped_column(default=VerificationStatus.NONE)
    reject_reason: Mapped[RejectReason | None]
    first_verified_at: Mapped[datetime | None]
    # Existing threads show it while a changed display_name is not yet approved.
    last_verified_name: Mapped[str | None]

    photo_visibility: Mapped[PhotoVisibility] = mapped_column(default=PhotoVisibility.ACCEPTED)
    locked: Mapped[bool] = mapped_column(default=False)
    guardian_chat_access: Mapped[bool] = mapped_column(default=False)

    # A copy of User.status, written by User.set_status, so that Discover needs no join.
    account_status: Mapped[AccountStatus] = mapped_column(default=AccountStatus.ACTIVE)
    is_discoverable: Mapped[bool] = mapped_column(
        Computed("verification = 'verified' AND account_status = 'active' AND NOT locked", True)
    )
    last_active_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    user: Mapped["User"] = relationship(back_populates="profile", foreign_keys=user_id)
    updated_by_user: Mapped["User | None"] = relationship(foreign_keys=updated_by)
    # ordering_list keeps Photo.order equal to the index.
    photos: Mapped[list[Photo]] = relationship(
        order_by=Photo.order, collection_class=ordering_list("order"), cascade="all, delete-orphan"
    )
    # Newest first. Only the first can be pending.
    submissions: Mapped[list[VerificationSubmission]] = relationship(
        order_by=VerificationSubmission.decided_at.desc().nulls_first()
    )

    @property
    def age(self) -> int:
        return calculate_age(self.dob)

    @property
    def pending_submission(self) -> VerificationSubmission | None:
        if self.submissions and self.submissions[0].status is SubmissionStatus.PENDING:
            return self.submissions[0]
        return None

    @property
    def values(self) -> list[ValueTag]:
        return decode_value_mask(self.value_mask)

    @values.setter
    def values(self, tags: list[ValueTag]) -> None:
        self.value_mask = encode_value_mask(tags)
        self.value_count = self.value_mask.bit_count()
