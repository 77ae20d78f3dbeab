"""Blocks between members. Both writes are idempotent, because the app's outbox retries."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import selectinload

from baytain.database import db
from baytain.models.blocks import Block
from baytain.models.photo_requests import PhotoRequest, PhotoRequestStatus
from baytain.models.profiles import Profile
from baytain.models.shortlist import ShortlistEntry
from baytain.operations.conversation_state import update_conversation_closure
from baytain.operations.interests import cancel_pending_interest
from baytain.operations.locks import lock_pair, lock_rows
from baytain.operations.profile_access_events import emit_profile_access_event
from baytain.pagination import Page, fetch_page
from baytain.policies.actors import Actor
from baytain.policies.pairs import Pair, load_pair
from baytain.policies.safety_access import require_ever_visible_target
from baytain.policies.visible_names import get_visible_name
from baytain.realtime.publishing import emit_profile_event, emit_user_event
from baytain.schemas.common import PageQuery
from baytain.schemas.photo_requests import PhotoRequestUpdateEvent
from baytain.schemas.profile_cards import ProfileAccessEvent


def block_profile(actor: Actor, target_id: UUID) -> None:
    pair = lock_pair(actor, target_id)
    if pair.is_blocked_by_actor:
        return

    require_ever_visible_target(pair)
    _publish_change(actor.profile, target_id)
    reverse_pair = load_pair(Actor(pair.target.user, pair.target), actor.profile.id)
    db.session.add(
        Block(
            blocker_profile_id=actor.profile.id,
            blocked_profile_id=target_id,
            blocker_name=get_visible_name(reverse_pair),
            blocked_name=get_visible_name(pair),
        )
    )
    cancel_pending_interest(pair)
    _delete_photo_requests(pair)
    _delete_shortlist_entries(pair)
    update_conversation_closure(actor.profile, target_id)


def unblock_profile(actor: Actor, target_id: UUID) -> None:
    """Remove the actor's block, if any. The pair stays blocked while target_id has its own."""
    lock_rows(Profile, [actor.profile.id, target_id])
    deleted_block_id = db.session.scalar(
        delete(Block)
        .filter_by(blocker_profile_id=actor.profile.id, blocked_profile_id=target_id)
        .returning(Block.id)
    )
    if deleted_block_id is not None:
        update_conversation_closure(actor.profile, target_id)
        _publish_change(actor.profile, target_id)


def list_blocks(profile: Profile, query: PageQuery) -> Page[Block]:
    statement = (
        select(Block)
        .filter_by(blocker_profile_id=profile.id)
        .options(selectinload(Block.blocked_profile).load_only(Profile.account_status))
    )
    return fetch_page(statement, Block.created_at, Block.id, query)


def _delete_photo_requests(pair: Pair) -> None:
    """Delete pending and granted requests. A denial stays, so unblocking keeps its cooldown."""
    profiles = {profile.id: profile for profile in (pair.actor.profile, pair.target)}
    owner_ids = db.session.scalars(
        delete(PhotoRequest)
        .where(
            PhotoRequest.from_profile_id.in_(profiles.keys()),
            PhotoRequest.to_profile_id.in_(profiles.keys()),
            PhotoRequest.status != PhotoRequestStatus.DENIED,
        )
        .returning(PhotoRequest.to_profile_id)
    )
    for owner_id in owner_ids.all():
        emit_user_event(profiles[owner_id].user_id, PhotoRequestUpdateEvent())


def _delete_shortlist_entries(pair: Pair) -> None:
    profile_ids = [pair.actor.profile.id, pair.target.id]
    db.session.execute(
        delete(ShortlistEntry).where(
            ShortlistEntry.profile_id.in_(profile_ids),
            ShortlistEntry.listed_profile_id.in_(profile_ids),
        )
    )


def _publish_change(blocker: Profile, blocked_profile_id: UUID) -> None:
    """Call this while the block does not exist: emit_profile_access_event skips a blocked pair."""
    emit_profile_event(blocker, ProfileAccessEvent(other_profile_id=blocked_profile_id))
    emit_profile_access_event(blocker, viewer_profile_id=blocked_profile_id)
