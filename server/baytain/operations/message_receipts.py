"""Delivered and read receipts. Each covers every earlier message and is idempotent."""

from dataclasses import dataclass

from sqlalchemy import func, select, update

from baytain.clock import get_current_time
from baytain.database import db
from baytain.errors.common import NotFoundError
from baytain.models.accounts import User
from baytain.models.chat import Conversation, Message
from baytain.models.profiles import AccountStatus
from baytain.operations.locks import lock_row
from baytain.operations.unread_messages import (
    ReceiptColumn,
    count_unread_thread_messages,
    load_last_undelivered_messages,
)
from baytain.policies.actors import SocketActor
from baytain.policies.chat_access import (
    Participant,
    build_participation_condition,
    load_participants,
)
from baytain.realtime.publishing import emit_event, emit_session_event
from baytain.schemas.chat import (
    MessageDeliveredEvent,
    MessageReadEvent,
    MessageResponse,
    NewMessageEvent,
    ReceiptRequest,
)


@dataclass(frozen=True)
class Receipt:
    """Acknowledges the messages of sender up to and including sequence_number."""

    conversation: Conversation
    sender: Participant
    sequence_number: int


def mark_messages_delivered(actor: SocketActor, request: ReceiptRequest) -> None:
    receipt = _lock_receipt(actor, request)
    if _store_receipt(receipt, Message.delivered_at):
        emit_session_event(receipt.sender.reader_session_ids, _build_delivered_event(receipt))


def emit_undelivered_messages(user: User) -> None:
    """Emit the latest undelivered message of each open conversation to a connecting user.

    The app acknowledges it, and fetches the earlier ones as a gap in the sequence numbers.
    """
    if user.profile is None or user.status is not AccountStatus.ACTIVE:
        return
    for interest_id, message in load_last_undelivered_messages(user.profile).items():
        event = NewMessageEvent(
            interest_id=interest_id, message=MessageResponse.model_validate(message)
        )
        emit_event([user.id], event)


def mark_messages_read(actor: SocketActor, request: ReceiptRequest) -> None:
    receipt = _lock_receipt(actor, request)
    is_changed = _store_receipt(receipt, Message.read_at)
    event = MessageReadEvent(
        **dict(_build_delivered_event(receipt)),
        unread_count=count_unread_thread_messages(actor.profile_id, receipt.conversation.id),
    )
    # Each device of the recipient clears its unread badges on this event.
    emit_event([actor.user_id], event)
    if is_changed:
        emit_session_event(receipt.sender.reader_session_ids, event)


def _lock_receipt(actor: SocketActor, request: ReceiptRequest) -> Receipt:
    conversation_id = db.session.scalar(
        select(Conversation.id).where(
            Conversation.interest_id == request.interest_id,
            build_participation_condition(actor.profile_id),
        )
    )
    if conversation_id is None:
        raise NotFoundError
    conversation = lock_row(Conversation, conversation_id)
    sender_id = conversation.get_other_profile_id(actor.profile_id)
    return Receipt(
        conversation,
        sender=load_participants([sender_id])[sender_id],
        # A larger number would make the sender's app show future messages as acknowledged.
        sequence_number=min(request.sequence_number, conversation.last_sequence_number),
    )


def _store_receipt(receipt: Receipt, receipt_column: ReceiptColumn) -> bool:
    """Set receipt_column, and delivered_at if it is null. Return whether any row changed."""
    # A receipt would disclose the reader's activity to a member whom they have blocked.
    if receipt.conversation.closed:
        return False
    now = get_current_time()
    result = db.session.connection().execute(
        update(Message)
        .where(
            Message.conversation_id == receipt.conversation.id,
            Message.sender_user_id == receipt.sender.user_id,
            Message.sequence_number <= receipt.sequence_number,
            Message.body.is_not(None),
            receipt_column.is_(None),
        )
        .values({"delivered_at": func.coalesce(Message.delivered_at, now), receipt_column.key: now})
    )
    return result.rowcount > 0


def _build_delivered_event(receipt: Receipt) -> MessageDeliveredEvent:
    return MessageDeliveredEvent(
        interest_id=receipt.conversation.interest_id,
        conversation_id=receipt.conversation.id,
        sender_user_id=receipt.sender.user_id,
        sequence_number=receipt.sequence_number,
    )
