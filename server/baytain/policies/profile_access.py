"""How much of another member's profile an actor may see."""

from enum import Enum, auto
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, and_, bindparam, exists

from baytain.errors.common import NotFoundError, VerificationRequiredError
from baytain.errors.interests import ProfileLockedError
from baytain.models.blocks import Block
from baytain.models.profile_options import Gender
from baytain.models.profiles import AccountStatus, Profile
from baytain.models.verification import VerificationStatus
from baytain.policies.pairs import Pair

VIEWER_ID = bindparam("viewer_id", type_=Profile.id.type)
VISIBLE_GENDER = bindparam("visible_gender", type_=Profile.gender.type)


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


def get_visible_gender(viewer: Profile) -> Gender | None:
    """Return None, which matches no row, if viewer may see no profile."""
    return viewer.gender.opposite if is_profile_active(viewer) else None


def get_viewer_parameters(viewer: Profile) -> dict[str, object]:
    return {VIEWER_ID.key: viewer.id, VISIBLE_GENDER.key: get_visible_gender(viewer)}


def build_visibility_condition(
    viewer_id: UUID | BindParameter[UUID], visible_gender: Gender | BindParameter[Gender] | None
) -> ColumnElement[bool]:
    """Match the Profile rows for which get_profile_access does not return NONE."""
    return and_(
        Profile.verification == VerificationStatus.VERIFIED,
        Profile.account_status == AccountStatus.ACTIVE,
        Profile.gender == visible_gender,
        build_not_blocked_condition(viewer_id),
    )


def build_not_blocked_condition(viewer_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    """Match the Profile rows that have no block with viewer_id, in either direction."""
    return and_(
        ~exists().where(
            Block.blocker_profile_id == viewer_id, Block.blocked_profile_id == Profile.id
        ),
        ~exists().where(
            Block.blocker_profile_id == Profile.id, Block.blocked_profile_id == viewer_id
        ),
    )


# A statement with this condition takes get_viewer_parameters.
VISIBILITY_CONDITION = build_visibility_condition(VIEWER_ID, VISIBLE_GENDER)


def require_verified_profile(profile: Profile) -> None:
    if not is_profile_active(profile):
        raise VerificationRequiredError


def require_visible_target(pair: Pair) -> None:
    if get_profile_access(pair) is ProfileAccess.NONE:
        raise NotFoundError


def require_unlocked_target(pair: Pair) -> None:
    if is_target_locked(pair):
        raise ProfileLockedError
