"""How much of another member's profile an actor may see."""

from enum import Enum, auto

from sqlalchemy import ColumnElement, and_, exists, false

from baytain.errors.common import NotFoundError, VerificationRequiredError
from baytain.errors.interests import ProfileLockedError
from baytain.models.blocks import Block
from baytain.models.profiles import AccountStatus, Profile
from baytain.models.verification import VerificationStatus
from baytain.policies.pairs import Pair


class ProfileAccess(Enum):
    FULL = auto()
    LOCKED = auto()
    NONE = auto()


def is_profile_active(profile: Profile) -> bool:
    return (
        profile.verification is VerificationStatus.VERIFIED
        and profile.account_status is AccountStatus.ACTIVE
    )


def is_target_locked(pair: Pair) -> bool:
    return pair.target.locked and not pair.is_accepted


def get_profile_access(pair: Pair) -> ProfileAccess:
    viewer, target = pair.actor.profile, pair.target
    is_visible = (
        is_profile_active(viewer)
        and is_profile_active(target)
        and target.gender is viewer.gender.opposite
        and not pair.is_blocked
    )
    if not is_visible:
        return ProfileAccess.NONE
    return ProfileAccess.LOCKED if is_target_locked(pair) else ProfileAccess.FULL


def build_visibility_condition(viewer: Profile) -> ColumnElement[bool]:
    """Match the Profile rows for which get_profile_access does not return NONE."""
    if not is_profile_active(viewer):
        return false()
    return and_(
        Profile.verification == VerificationStatus.VERIFIED,
        Profile.account_status == AccountStatus.ACTIVE,
        Profile.gender == viewer.gender.opposite,
        build_not_blocked_condition(viewer),
    )


def build_not_blocked_condition(viewer: Profile) -> ColumnElement[bool]:
    """Match the Profile rows that have no block with viewer, in either direction."""
    return and_(
        ~exists().where(
            Block.blocker_profile_id == viewer.id, Block.blocked_profile_id == Profile.id
        ),
        ~exists().where(
            Block.blocker_profile_id == Profile.id, Block.blocked_profile_id == viewer.id
        ),
    )


def require_verified_profile(profile: Profile) -> None:
    if not is_profile_active(profile):
        raise VerificationRequiredError


def require_visible_target(pair: Pair) -> None:
    if get_profile_access(pair) is ProfileAccess.NONE:
        raise NotFoundError


def require_unlocked_target(pair: Pair) -> None:
    if is_target_locked(pair):
        raise ProfileLockedError
