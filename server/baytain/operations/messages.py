"""Sending a message: the server's most frequent write, in two prebuilt statements."""

from uuid import uuid4

from limits import RateLimitItemPerMinute
from redis import RedisError
from sqlalchemy import DateTime, Text, Uuid, bindparam, func, select, true, update
from sqlalchemy.dialects.postgresql import insert

from baytain.clock import get_current_time
from baytain.context import get_settings
from baytain.database import db, roll_back_transaction
from baytain.errors.chat import ChatAwaitingAcceptanceError
from baytain.errors.common import ApiError, RateLimitError
from baytain.models.accounts import User
from baytain.models.chat import Conversation, Message, MessageKind
from baytain.models.profiles import Profile
from baytain.operations.notifications import send_message_push
from baytain.policies.actors import Actor
from baytain.policies.chat_access import (
    build_participation_condition,
    load_participants,
    load_readable_thread,
    require_send_access,
)
from baytain.rate_limits import limiter
from baytain.realtime.publishing import emit_event, emit_user_event
from baytain.schemas.chat import MessageResponse, NewMessageEvent, SendMessageRequest

LOCKED_CONVERSATION = (
    update(Conversation)
    .where(
        Conversation.interest_id == bindparam("thread_interest_id"),
        build_participation_condition(bindparam("profile_id", type_=Uuid())),
    )
    .values(
        last_sequence_number=Conversation.last_sequence_number + 1,
        # The time was read before the lock, and sent_at must follow the sequence order.
        last_activity_at=func.greatest(
            Conversation.last_activity_at, bindparam("now", type_=DateTime(timezone=True))
        ),
    )
    .returning(*Conversation.__table__.columns)
    .cte("locked_conversation")
)
MESSAGE_VALUES = select(
    bindparam("message_id", type_=Uuid()).label("id"),
    LOCKED_CONVERSATION.c.id.label("conversation_id"),
    LOCKED_CONVERSATION.c.last_sequence_number.label("sequence_number"),
    LOCKED_CONVERSATION.c.last_activity_at.label("sent_at"),
    bindparam("user_id", type_=Uuid()).label("sender_user_id"),
    bindparam("message_kind", MessageKind.TEXT.value, Text()).label("kind"),
    bindparam("message_client_id", type_=Text()).label("client_id"),
    bindparam("message_body", type_=Text()).label("body"),
)
INSERTED_MESSAGE = (
    insert(Message)
    .from_select(MESSAGE_VALUES.selected_columns.keys(), MESSAGE_VALUES)
    .on_conflict_do_nothing(index_elements=["sender_user_id", "client_id"])
    .returning(*Message.__table__.columns)
    .cte("inserted_message")
)
# Returns no row for a repeated client_id, or if the sender has no such conversation.
INSERT_MESSAGE_STATEMENT = select(
    INSERTED_MESSAGE,
    LOCKED_CONVERSATION.c.profile_a_id,
    LOCKED_CONVERSATION.c.profile_b_id,
    LOCKED_CONVERSATION.c.closed,
).join_from(INSERTED_MESSAGE, LOCKED_CONVERSATION, true())


def send_message(actor: Actor, request: SendMessageRequest) -> MessageResponse:
    """Create a message, or return the one that request.client_id already created.

    A replay overrides every ApiError. Looking it up only after one saves a statement per message.
    """
    try:
        return _create_message(actor, request)
    except ApiError:
        roll_back_transaction()
        original_message = db.session.scalar(
            select(Message).filter_by(sender_user_id=actor.user.id, client_id=request.client_id)
        )
        if original_message is None:
            raise
        message = MessageResponse.model_validate(original_message)
        if message.delivered_at is None:
            _repeat_message_event(actor, message)
        return message


def _repeat_message_event(actor: Actor, message: MessageResponse) -> None:
    """The first attempt may have ended between its commit and its event."""
    conversation = db.session.get_one(Conversation, message.conversation_id)
    if not conversation.closed:
        recipient = db.session.get_one(Profile, conversation.get_other_profile_id(actor.profile.id))
        event = NewMessageEvent(interest_id=conversation.interest_id, message=message)
        emit_user_event(recipient.user_id, event)


def _create_message(actor: Actor, request: SendMessageRequest) -> MessageResponse:
    """Insert, then authorize under the conversation lock. The caller rolls back on error."""
    _enforce_rate_limit(actor.user)
    parameters = {
        "message_id": uuid4(),
        "message_client_id": request.client_id,
        "message_body": request.body,
        "thread_interest_id": request.interest_id,
        "profile_id": actor.profile.id,
        "user_id": actor.user.id,
        "now": get_current_time(),
    }
    row = db.session.connection().execute(INSERT_MESSAGE_STATEMENT, parameters).mappings().first()
    if row is None:
        load_readable_thread(actor, request.interest_id)
        raise ChatAwaitingAcceptanceError

    participants = load_participants([row["profile_a_id"], row["profile_b_id"]])
    require_send_access(participants.values(), is_closed=row["closed"])
    sender = participants.pop(actor.profile.id)
    [recipient] = participants.values()

    message = MessageResponse(**{name: row[name] for name in MessageResponse.model_fields})
    event = NewMessageEvent(interest_id=request.interest_id, message=message)
    emit_event(sender.reader_ids + recipient.reader_ids, event)
    send_message_push(recipient.user)
    return message


def _enforce_rate_limit(user: User) -> None:
    rate_limit = RateLimitItemPerMinute(get_settings().messages_per_minute)
    try:
        is_allowed = limiter.limiter.hit(rate_limit, "message", str(user.id))
    except RedisError:
        # Flask-Limiter's in-memory fallback covers only routes. This limit fails open.
        return
    if not is_allowed:
        raise RateLimitError
