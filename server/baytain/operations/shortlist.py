"""The list that a candidate shares with their guardians. The listed member is never notified."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import joinedload

from baytain.database import db
from baytain.models.guardians import GuardianAction
from baytain.models.profiles import Profile
from baytain.models.shortlist import ShortlistEntry
from baytain.operations.guardian_activity import record_guardian_activity
from baytain.operations.locks import lock_pair
from baytain.pagination import Page, fetch_page
from baytain.policies.actors import Actor
from baytain.policies.profile_access import (
    build_visibility_condition,
    require_unlocked_target,
    require_verified_profile,
    require_visible_target,
)
from baytain.schemas.common import PageQuery


def list_shortlist_entries(profile: Profile, query: PageQuery) -> Page[ShortlistEntry]:
    require_verified_profile(profile)
    statement = (
        select(ShortlistEntry)
        .join(Profile, Profile.id == ShortlistEntry.listed_profile_id)
        .where(ShortlistEntry.profile_id == profile.id, build_visibility_condition(profile))
        .options(joinedload(ShortlistEntry.added_by_user))
    )
    return fetch_page(statement, ShortlistEntry.created_at, ShortlistEntry.id, query)


def add_shortlist_entry(actor: Actor, listed_profile_id: UUID) -> None:
    """Shortlist listed_profile_id. An existing entry keeps its added_by_user_id."""
    pair = lock_pair(actor, listed_profile_id)
    require_visible_target(pair)
    if pair.is_shortlisted:
        return
    require_unlocked_target(pair)
    db.session.add(
        ShortlistEntry(
            profile_id=actor.profile.id,
            listed_profile_id=listed_profile_id,
            added_by_user_id=actor.user.id,
        )
    )
    record_guardian_activity(
        actor, GuardianAction.SHORTLIST_ENTRY_ADDED, other_profile_id=listed_profile_id
    )


def remove_shortlist_entry(actor: Actor, listed_profile_id: UUID) -> None:
    """Delete the entry of listed_profile_id, if there is one."""
    deleted_entry_id = db.session.scalar(
        delete(ShortlistEntry)
        .filter_by(profile_id=actor.profile.id, listed_profile_id=listed_profile_id)
        .returning(ShortlistEntry.id)
    )
    if deleted_entry_id is not None:
        record_guardian_activity(
            actor, GuardianAction.SHORTLIST_ENTRY_REMOVED, other_profile_id=listed_profile_id
        )
