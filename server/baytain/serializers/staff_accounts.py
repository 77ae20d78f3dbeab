from baytain.models.accounts import User
from baytain.models.profiles import AccountStatus, Profile
from baytain.policies.staff_access import can_change_account_status
from baytain.schemas.profile_cards import SignedPhoto
from baytain.schemas.staff_accounts import StaffAccount, StaffProfile, StaffProfileAttributes
from baytain.serializers.profile_cards import serialize_photos


def serialize_staff_account(user: User, staff: User, report_count: int) -> StaffAccount:
    profile = None if user.status is AccountStatus.DELETING else user.profile
    return StaffAccount(
        id=user.id,
        role=user.role,
        status=user.status,
        phone_or_email=user.phone_or_email,
        display_name=get_account_name(user),
        is_premium=user.is_premium,
        created_at=user.created_at,
        report_count=report_count if profile else 0,
        can_change_status=can_change_account_status(user),
        profile=_serialize_profile(profile, staff) if profile else None,
    )


def get_account_name(user: User) -> str | None:
    if user.status is AccountStatus.DELETING:
        return None
    return user.profile.display_name if user.profile else user.display_name


def serialize_staff_photos(profile: Profile, staff: User) -> list[SignedPhoto]:
    """Mark every photo as restricted, so that none reaches the disk of a reviewer's phone."""
    return [
        photo.model_copy(update={"is_restricted": True})
        for photo in serialize_photos(profile, staff)
    ]


def _serialize_profile(profile: Profile, staff: User) -> StaffProfile:
    return StaffProfile(
        **dict(StaffProfileAttributes.model_validate(profile)),
        photos=serialize_staff_photos(profile, staff),
    )
