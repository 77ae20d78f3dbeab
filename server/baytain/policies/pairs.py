"""Loads the facts about two profiles that every access policy takes as input."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, exists, func, select, text
from sqlalchemy.orm import aliased

from baytain.database import db
from baytain.errors.common import NotFoundError
from baytain.models.blocks import Block
from baytain.models.interests import Interest, InterestStatus
from baytain.models.photo_requests import PhotoRequest
from baytain.models.photos import Photo
from baytain.models.profiles import Profile
from baytain.models.shortlist import ShortlistEntry
from baytain.policies.actors import Actor, select_guardian_ids
from baytain.query_planning import build_id_array_parameter


@dataclass(frozen=True)
class Pair:
    """The state between actor.profile and target, from the actor's side."""

    actor: Actor
    target: Profile
    # The accepted or unexpired pending interest, in either direction.
    interest: Interest | None
    # The actor's request for the target's photos.
    photo_request: PhotoRequest | None
    # When the target last declined an interest from the actor.
    last_declined_at: datetime | None
    is_blocked_by_actor: bool
    is_blocked_by_target: bool
    # The name that the actor could see when a block of the pair was created.
    target_name_at_block: str | None
    is_shortlisted: bool
    target_has_guardian: bool
    target_main_photo_id: UUID | None

    @property
    def is_blocked(self) -> bool:
        return self.is_blocked_by_actor or self.is_blocked_by_target

    @property
    def is_accepted(self) -> bool:
        return self.interest is not None and self.interest.status is InterestStatus.ACCEPTED


ACTOR_PROFILE_ID = bindparam("actor_profile_id", type_=Uuid())
BLOCK_BY_ACTOR = aliased(Block, name="block_by_actor")
BLOCK_BY_TARGET = aliased(Block, name="block_by_target")

# Built once, because constructing this statement takes longer than executing it.
PAIRS_STATEMENT = (
    select(
        Profile,
        Interest,
        PhotoRequest,
        # With the status in WHERE, PostgreSQL reads every interest that the target has declined.
        select(func.max(Interest.responded_at).filter(Interest.status == InterestStatus.DECLINED))
        .where(Interest.from_profile_id == ACTOR_PROFILE_ID, Interest.to_profile_id == Profile.id)
        .correlate(Profile)
        .label("last_declined_at"),
        BLOCK_BY_ACTOR.id.is_not(None).label("is_blocked_by_actor"),
        BLOCK_BY_TARGET.id.is_not(None).label("is_blocked_by_target"),
        func.coalesce(BLOCK_BY_ACTOR.blocked_name, BLOCK_BY_TARGET.blocker_name).label(
            "target_name_at_block"
        ),
        exists()
        .where(
            ShortlistEntry.profile_id == ACTOR_PROFILE_ID,
            ShortlistEntry.listed_profile_id == Profile.id,
        )
        .label("is_shortlisted"),
        select_guardian_ids(Profile.id).exists().label("target_has_guardian"),
        select(Photo.id)
        .where(Photo.profile_id == Profile.id, Photo.order == 0)
        .label("target_main_photo_id"),
    )
    .select_from(Profile)
    .outerjoin(
        Interest,
        # These three conditions match the index uq_interests_active_pair.
        (
            func.least(Interest.from_profile_id, Interest.to_profile_id)
            == func.least(ACTOR_PROFILE_ID, Profile.id)
        )
        & (
            func.greatest(Interest.from_profile_id, Interest.to_profile_id)
            == func.greatest(ACTOR_PROFILE_ID, Profile.id)
        )
        & text("interests.status IN ('pending', 'accepted')"),
    )
    .outerjoin(
        PhotoRequest,
        (PhotoRequest.from_profile_id == ACTOR_PROFILE_ID)
        & (PhotoRequest.to_profile_id == Profile.id),
    )
    .outerjoin(
        BLOCK_BY_ACTOR,
        (BLOCK_BY_ACTOR.blocker_profile_id == ACTOR_PROFILE_ID)
        & (BLOCK_BY_ACTOR.blocked_profile_id == Profile.id),
    )
    .outerjoin(
        BLOCK_BY_TARGET,
        (BLOCK_BY_TARGET.blocker_profile_id == Profile.id)
        & (BLOCK_BY_TARGET.blocked_profile_id == ACTOR_PROFILE_ID),
    )
    .where(Profile.id == any_(build_id_array_parameter("target_ids")))
)


def load_pairs(actor: Actor, target_ids: Iterable[UUID]) -> dict[UUID, Pair]:
    """Load the pair of each existing profile in target_ids with one query. Checks no access."""
    rows = db.session.execute(
        PAIRS_STATEMENT, {"actor_profile_id": actor.profile.id, "target_ids": list(target_ids)}
    )
    return {
        row.Profile.id: Pair(
            actor=actor,
            target=row.Profile,
            interest=None if _is_expired(row.Interest) else row.Interest,
            photo_request=row.PhotoRequest,
            last_declined_at=row.last_declined_at,
            is_blocked_by_actor=row.is_blocked_by_actor,
            is_blocked_by_target=row.is_blocked_by_target,
            target_name_at_block=row.target_name_at_block,
            is_shortlisted=row.is_shortlisted,
            target_has_guardian=row.target_has_guardian,
            target_main_photo_id=row.target_main_photo_id,
        )
        for row in rows
    }


def load_pair(actor: Actor, target_id: UUID) -> Pair:
    """Raise NotFoundError if no profile has target_id. Checks no access."""
    pair = load_pairs(actor, [target_id]).get(target_id)
    if pair is None:
        raise NotFoundError
    return pair


def _is_expired(interest: Interest | None) -> bool:
    return interest is not None and interest.current_status is InterestStatus.EXPIRED
