"""Sending a message. It is the server's most frequent write, so a success loads no models."""

from sqlalchemy import RowMapping, select, text
from sqlalchemy.exc import IntegrityError

from baytain.clock import get_current_time
from baytain.database import db, roll_back_transaction
from baytain.errors.chat import ChatAwaitingAcceptanceError
from baytain.errors.common import ApiError
from baytain.models.chat import Conversation, Message, MessageKind
from baytain.models.profiles import Profile
from baytain.operations.notifications import send_message_push
from baytain.policies.actors import Actor, SocketActor
from baytain.policies.chat_access import (
    load_participants,
    load_readable_thread,
    require_send_access,
)
from baytain.rate_limits import enforce_message_rate_limit
from baytain.realtime.publishing import emit_session_event, emit_user_event
from baytain.schemas.chat import MessageResponse, NewMessageEvent, SendMessageRequest

# The UPDATE locks the conversation, as every change of access to it does. :now is read before the
# lock, so greatest keeps sent_at in sequence order.
APPEND_MESSAGE_STATEMENT = text("""
    WITH conversation AS (
        UPDATE conversations
        SET last_sequence_number = last_sequence_number + 1,
            last_activity_at = greatest(last_activity_at, :now)
        WHERE interest_id = :interest_id AND :profile_id IN (profile_a_id, profile_b_id)
        RETURNING *
    ), message AS (
        INSERT INTO messages
            (id, kind, sender_user_id, client_id, body, conversation_id, sequence_number, sent_at)
        SELECT gen_random_uuid(), 'text', :user_id, :client_id, :body,
            conversation.id, last_sequence_number, last_activity_at
        FROM conversation
        RETURNING id, conversation_id, sequence_number, sent_at
    )
    SELECT message.*, profile_a_id, profile_b_id, closed FROM message, conversation
""").columns(
    Message.id,
    Message.conversation_id,
    Message.sequence_number,
    Message.sent_at,
    Conversation.profile_a_id,
    Conversation.profile_b_id,
    Conversation.closed,
)


def send_message(actor: SocketActor, request: SendMessageRequest) -> MessageResponse:
    """Create a message, or return the one that request.client_id already created."""
    try:
        return _create_message(actor, request)
    except (ApiError, IntegrityError):
        # A replay violates the uniqueness of client_id, unless a rule rejects it first.
        roll_back_transaction()
        original_message = db.session.scalar(
            select(Message).filter_by(sender_user_id=actor.user_id, client_id=request.client_id)
        )
        if original_message is None:
            raise
        return _replay_message(actor, original_message)


def _create_message(actor: SocketActor, request: SendMessageRequest) -> MessageResponse:
    enforce_message_rate_limit(actor.user_id)
    row = _append_message(actor, request)

    # Access is checked under the conversation's lock. An error rolls the message back.
    participants = load_participants([row["profile_a_id"], row["profile_b_id"]])
    sender = participants.pop(actor.profile_id)
    [recipient] = participants.values()
    require_send_access([sender, recipient], is_closed=row["closed"])

    message = MessageResponse(
        id=row["id"],
        conversation_id=row["conversation_id"],
        sequence_number=row["sequence_number"],
        sent_at=row["sent_at"],
        kind=MessageKind.TEXT,
        sender_user_id=actor.user_id,
        client_id=request.client_id,
        body=request.body,
        delivered_at=None,
        read_at=None,
    )
    event = NewMessageEvent(interest_id=request.interest_id, message=message)
    emit_session_event(sender.reader_session_ids + recipient.reader_session_ids, event)
    send_message_push(recipient)
    return message


def _append_message(actor: SocketActor, request: SendMessageRequest) -> RowMapping:
    parameters = {
        "interest_id": request.interest_id,
        "client_id": request.client_id,
        "body": request.body,
        "profile_id": actor.profile_id,
        "user_id": actor.user_id,
        "now": get_current_time(),
    }
    row = db.session.connection().execute(APPEND_MESSAGE_STATEMENT, parameters).mappings().first()
    if row is None:
        profile = db.session.get_one(Profile, actor.profile_id)
        # Raises NotFoundError for an interest that is hidden from profile.
        load_readable_thread(Actor(profile.user, profile), request.interest_id)
        raise ChatAwaitingAcceptanceError
    return row


def _replay_message(actor: SocketActor, original_message: Message) -> MessageResponse:
    message = MessageResponse.model_validate(original_message)
    conversation = db.session.get_one(Conversation, message.conversation_id)
    # The first attempt may have ended between its commit and its event.
    if message.delivered_at is None and not conversation.closed:
        recipient = db.session.get_one(Profile, conversation.get_other_profile_id(actor.profile_id))
        event = NewMessageEvent(interest_id=conversation.interest_id, message=message)
        emit_user_event(recipient.user_id, event)
    return message
