"""Which user may act for which candidate."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, select
from sqlalchemy.orm import joinedload

from baytain.database import db
from baytain.errors.common import GuardianLinkInactiveError, PermissionDeniedError
from baytain.models.accounts import Role, User
from baytain.models.guardians import GuardianLink, GuardianLinkStatus
from baytain.models.profiles import AccountStatus, Profile
from baytain.query_planning import inline_constant


@dataclass(frozen=True)
class Actor:
    """A user and the candidate profile that the user acts for."""

    user: User
    profile: Profile

    @property
    def is_guardian(self) -> bool:
        return self.user.id != self.profile.user_id


@dataclass(frozen=True)
class SocketActor:
    """The candidate who emitted a socket event."""

    user_id: UUID
    profile_id: UUID


def resolve_actor(user: User, acting_profile_id: UUID | None) -> Actor:
    """Resolve a candidate to their own profile, and a guardian to acting_profile_id."""
    if acting_profile_id is None:
        if user.profile is None:
            raise PermissionDeniedError
        return Actor(user, user.profile)

    require_role(user, Role.GUARDIAN)
    profile = db.session.scalar(
        select_managed_profiles(user.id)
        .where(Profile.id == acting_profile_id)
        .options(joinedload(Profile.user))
    )
    if profile is None:
        raise GuardianLinkInactiveError
    return Actor(user, profile)


def require_role(user: User, role: Role) -> None:
    if user.role is not role:
        raise PermissionDeniedError


def select_managed_profiles(guardian_id: UUID | SQLColumnExpression[UUID]) -> Select[Profile]:
    """Select the profiles that guardian_id may act for. A staff block suspends a link."""
    return (
        select(Profile)
        .join(GuardianLink, GuardianLink.candidate_id == Profile.id)
        .where(
            GuardianLink.guardian_id == guardian_id,
            GuardianLink.status == GuardianLinkStatus.ACTIVE,
            Profile.account_status == AccountStatus.ACTIVE,
        )
    )


def select_guardian_ids(profile_id: UUID | SQLColumnExpression[UUID]) -> Select[UUID]:
    """Select the guardians who may act for profile_id. A staff block suspends a link."""
    return (
        select(User.id)
        .join(GuardianLink, GuardianLink.guardian_id == User.id)
        .where(
            GuardianLink.candidate_id == profile_id,
            GuardianLink.status == inline_constant(GuardianLinkStatus.ACTIVE),
            User.status == AccountStatus.ACTIVE,
        )
    )


def has_active_guardian(profile: Profile) -> bool:
    return db.session.scalar(select_guardian_ids(profile.id).limit(1)) is not None


def list_acting_user_ids(profile: Profile) -> list[UUID]:
    """Return the candidate and the guardians who may currently act for profile."""
    if profile.account_status is not AccountStatus.ACTIVE:
        return []
    return [profile.user_id, *db.session.scalars(select_guardian_ids(profile.id))]
