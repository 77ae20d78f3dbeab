"""The list that a candidate shares with their guardians. The listed member is never notified."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import joinedload

from baytain.database import db
from baytain.models.guardians import GuardianAction
from baytain.models.profiles import Profile
from baytain.models.shortlist import ShortlistEntry
from baytain.operations.guardian_activity import record_guardian_activity
from baytain.operations.locks import lock_own_profile, lock_pair
from baytain.pagination import Page, fetch_page
from baytain.policies.actors import Actor, list_acting_user_ids
from baytain.policies.profile_access import (
    VISIBILITY_CONDITION,
    get_viewer_parameters,
    require_unlocked_target,
    require_verified_profile,
    require_visible_target,
)
from baytain.realtime.publishing import emit_event
from baytain.schemas.common import PageQuery
from baytain.schemas.shortlist import ShortlistUpdateEvent


def list_shortlist_entries(profile: Profile, query: PageQuery) -> Page[ShortlistEntry]:
    require_verified_profile(profile)
    statement = (
        select(ShortlistEntry)
        .join(Profile, Profile.id == ShortlistEntry.listed_profile_id)
        .where(ShortlistEntry.profile_id == profile.id, VISIBILITY_CONDITION)
        .params(get_viewer_parameters(profile))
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
    _publish_change(actor, listed_profile_id, is_shortlisted=True)


def remove_shortlist_entry(actor: Actor, listed_profile_id: UUID) -> None:
    """Delete the entry of listed_profile_id, if there is one."""
    lock_own_profile(actor)
    deleted_entry_id = db.session.scalar(
        delete(ShortlistEntry)
        .filter_by(profile_id=actor.profile.id, listed_profile_id=listed_profile_id)
        .returning(ShortlistEntry.id)
    )
    if deleted_entry_id is not None:
        _publish_change(actor, listed_profile_id, is_shortlisted=False)


def _publish_change(actor: Actor, listed_profile_id: UUID, *, is_shortlisted: bool) -> None:
    action = (
        GuardianAction.SHORTLIST_ENTRY_ADDED
        if is_shortlisted
        else GuardianAction.SHORTLIST_ENTRY_REMOVED
    )
    record_guardian_activity(actor, action, other_profile_id=listed_profile_id)
    event = ShortlistUpdateEvent(
        profile_id=actor.profile.id,
        other_profile_id=listed_profile_id,
        is_shortlisted=is_shortlisted,
    )
    emit_event(set(list_acting_user_ids(actor.profile)) - {actor.user.id}, event)
