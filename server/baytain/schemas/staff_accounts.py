from datetime import datetime
from uuid import UUID

from pydantic import Field

from baytain.models.accounts import Role
from baytain.models.profile_options import Gender
from baytain.models.profiles import AccountStatus
from baytain.models.verification import VerificationStatus
from baytain.schemas.common import Schema
from baytain.schemas.profile_cards import SignedPhoto


class StaffProfileAttributes(Schema):
    id: UUID
    age: int
    gender: Gender
    city: str
    country: str
    education: str | None
    occupation: str | None
    about: str | None
    verification: VerificationStatus


class StaffProfile(StaffProfileAttributes):
    photos: list[SignedPhoto]


class StaffAccount(Schema):
    """An account as staff see it."""

    id: UUID
    role: Role | None
    status: AccountStatus
    phone_or_email: str | None
    display_name: str | None
    is_premium: bool
    created_at: datetime
    report_count: int = Field(description="The reports about this member, in any status.")
    can_change_status: bool
    profile: StaffProfile | None


class AccountLookupResponse(Schema):
    account: StaffAccount | None
