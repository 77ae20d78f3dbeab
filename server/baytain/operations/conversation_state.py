"""Applies a change of a profile to its conversations. Call these after making the change.

Each locks the conversations, so a concurrent message either commits first or sees the change.
"""

from itertools import permutations
from uuid import UUID

from sqlalchemy import ColumnElement, false, or_, select

from baytain.database import db
from baytain.models.chat import Conversation, Message, MessageKind
from baytain.models.profiles import AccountStatus, Profile
from baytain.operations.locks import lock_rows
from baytain.policies.actors import Actor, select_guardian_ids
from baytain.policies.chat_access import (
    Participant,
    build_participation_condition,
    get_send_restriction,
    load_participants,
)
from baytain.policies.pairs import load_pairs
from baytain.realtime.publishing import emit_event, emit_session_event
from baytain.schemas.chat import (
    ConversationClosedEvent,
    ConversationUpdateEvent,
    GuardianChatAccessEvent,
    MessageResponse,
    NewMessageEvent,
)
from baytain.serializers.chat import serialize_chat_state

ConversationSides = tuple[Conversation, Participant, Participant]


def update_conversation_closure(profile: Profile, other_profile_id: UUID | None = None) -> None:
    """Recompute closed for the conversation with other_profile_id, or for all of profile's."""
    conditions = [build_participation_condition(other_profile_id)] if other_profile_id else []
    conversations = lock_conversations([profile], *conditions)
    other_ids = [conversation.get_other_profile_id(profile.id) for conversation in conversations]
    pairs = load_pairs(Actor(profile.user, profile), other_ids)
    for conversation, own_side, other_side in _load_sides(profile, conversations):
        is_deleted = AccountStatus.DELETING in (own_side.status, other_side.status)
        is_closed = is_deleted or pairs[other_side.profile_id].is_blocked
        if conversation.closed != is_closed or is_deleted:
            conversation.closed = is_closed
            event_type = ConversationClosedEvent if is_closed else ConversationUpdateEvent
            _emit_state(event_type, conversation, own_side, other_side)


def emit_conversation_updates(profile: Profile) -> None:
    """Emit the current state of each open conversation of profile to its readers.

    In a closed one, the event would disclose the activity of profile to a blocked member.
    """
    conversations = lock_conversations([profile], ~Conversation.closed)
    for conversation, own_side, other_side in _load_sides(profile, conversations):
        _emit_state(ConversationUpdateEvent, conversation, own_side, other_side)


def add_guardian_access_notices(profile: Profile, is_started: bool) -> None:
    """Record a change of guardian chat access in each thread of profile, and update the banners."""
    emit_event(
        db.session.scalars(select_guardian_ids(profile.id)),
        GuardianChatAccessEvent(profile_id=profile.id, is_allowed=is_started),
    )
    kind = MessageKind.GUARDIAN_ACCESS_STARTED if is_started else MessageKind.GUARDIAN_ACCESS_ENDED
    for conversation, own_side, other_side in _load_sides(profile, lock_conversations([profile])):
        conversation.last_sequence_number += 1
        notice = Message(
            conversation_id=conversation.id,
            sender_user_id=profile.user_id,
            sequence_number=conversation.last_sequence_number,
            kind=kind,
        )
        db.session.add(notice)
        db.session.flush()
        event = NewMessageEvent(
            interest_id=conversation.interest_id, message=MessageResponse.model_validate(notice)
        )
        emit_session_event(own_side.reader_session_ids + other_side.reader_session_ids, event)
        _emit_state(ConversationUpdateEvent, conversation, own_side, other_side)


def lock_conversations(
    profiles: list[Profile], *conditions: ColumnElement[bool]
) -> list[Conversation]:
    """Lock the conversations of profiles that match conditions."""
    has_participant = or_(
        false(), *(build_participation_condition(profile.id) for profile in profiles)
    )
    conversation_ids = list(
        db.session.scalars(select(Conversation.id).where(has_participant, *conditions))
    )
    return lock_rows(Conversation, conversation_ids) if conversation_ids else []


def _load_sides(profile: Profile, conversations: list[Conversation]) -> list[ConversationSides]:
    other_ids = [conversation.get_other_profile_id(profile.id) for conversation in conversations]
    participants = load_participants([profile.id, *other_ids])
    return [
        (conversation, participants[profile.id], participants[other_id])
        for conversation, other_id in zip(conversations, other_ids, strict=True)
    ]


def _emit_state(
    event_type: type[ConversationUpdateEvent], conversation: Conversation, *sides: Participant
) -> None:
    """Emit to each reader the state of conversation from that reader's side."""
    for own_side, other_side in permutations(sides):
        for session_id in own_side.reader_session_ids:
            is_guardian = session_id in own_side.guardian_session_ids
            restriction = get_send_restriction(
                sides, is_closed=conversation.closed, is_guardian=is_guardian
            )
            event = event_type(
                interest_id=conversation.interest_id,
                profile_id=own_side.profile_id,
                state=serialize_chat_state(own_side, other_side, restriction),
            )
            emit_session_event([session_id], event)
