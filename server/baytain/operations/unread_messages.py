"""Queries on the partial indexes of unread and undelivered messages.

Their cost does not depend on the length of a thread.
"""

from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    ScalarSelect,
    Select,
    SQLColumnExpression,
    any_,
    bindparam,
    case,
    func,
    select,
    true,
)
from sqlalchemy.orm import InstrumentedAttribute, aliased

from baytain.database import db
from baytain.models.chat import Conversation, Message
from baytain.models.profiles import Profile
from baytain.policies.actors import Actor
from baytain.policies.chat_access import build_participation_condition
from baytain.policies.pairs import Pair
from baytain.query_planning import build_id_array_parameter
from baytain.schemas.chat import MAX_UNREAD_COUNT, ChatReceipts

ReceiptColumn = InstrumentedAttribute[datetime | None]

RECIPIENT_PROFILE_ID = bindparam("profile_id", type_=Profile.id.type)


def list_unread_conversation_ids(actor: Actor) -> list[UUID]:
    """A guardian has none, because a guardian's reading could never clear them."""
    if actor.is_guardian:
        return []
    parameters = {"profile_id": actor.profile.id}
    return list(db.session.scalars(_select_unread_conversation_ids(), parameters))


def count_unread_messages(actor: Actor, conversation_ids: list[UUID]) -> dict[UUID, int]:
    """Count the incoming unread messages of each conversation, up to MAX_UNREAD_COUNT."""
    if actor.is_guardian:
        return dict.fromkeys(conversation_ids, 0)
    parameters = {"profile_id": actor.profile.id, "conversation_ids": conversation_ids}
    return dict(db.session.execute(_select_unread_counts(), parameters).all())


def count_unread_thread_messages(profile_id: UUID, conversation_id: UUID) -> int:
    parameters = {"profile_id": profile_id, "conversation_ids": [conversation_id]}
    _, unread_count = db.session.execute(_select_unread_counts(), parameters).one()
    return unread_count


def get_receipts(pair: Pair, conversation: Conversation) -> ChatReceipts:
    own_user_id, other_user_id = pair.actor.profile.user_id, pair.target.user_id
    outgoing_delivered, outgoing_read, incoming_read = db.session.execute(
        select(
            _build_last_acknowledged(Message.delivered_at, own_user_id),
            _build_last_acknowledged(Message.read_at, own_user_id),
            _build_last_acknowledged(Message.read_at, other_user_id),
        ).where(Conversation.id == conversation.id)
    ).one()
    return ChatReceipts(
        outgoing_delivered_sequence_number=outgoing_delivered,
        outgoing_read_sequence_number=outgoing_read,
        incoming_read_sequence_number=incoming_read,
    )


def load_last_undelivered_messages(recipient: Profile) -> dict[UUID, Message]:
    """Return the latest undelivered message of each open conversation, by interest id."""
    parameters = {"profile_id": recipient.id}
    return dict(db.session.execute(_select_last_undelivered_messages(), parameters).all())


@cache
def _select_unread_conversation_ids() -> Select[UUID]:
    return select(Conversation.id).where(
        build_participation_condition(RECIPIENT_PROFILE_ID),
        # PostgreSQL can turn EXISTS into a join that reads every unread message.
        _select_incoming_unacknowledged(Message.read_at).limit(1).scalar_subquery().is_not(None),
    )


@cache
def _select_unread_counts() -> Select[UUID, int]:
    unread_messages = _select_incoming_unacknowledged(Message.read_at).limit(MAX_UNREAD_COUNT)
    unread_count = func.cardinality(func.array(unread_messages.scalar_subquery()))
    return select(Conversation.id, unread_count).where(
        Conversation.id == any_(build_id_array_parameter("conversation_ids"))
    )


@cache
def _select_last_undelivered_messages() -> Select[UUID, Message]:
    message = aliased(
        Message,
        _select_incoming_unacknowledged(Message.delivered_at)
        .with_only_columns(Message)
        .order_by(None)
        .order_by(Message.sequence_number.desc())
        .limit(1)
        .lateral(),
    )
    return (
        select(Conversation.interest_id, message)
        .join_from(Conversation, message, true())
        .where(build_participation_condition(RECIPIENT_PROFILE_ID))
    )


def _build_last_acknowledged(
    receipt_column: ReceiptColumn, sender_user_id: UUID
) -> ColumnElement[int]:
    first_missing = _select_unacknowledged(receipt_column, sender_user_id).limit(1)
    return func.coalesce(first_missing.scalar_subquery() - 1, Conversation.last_sequence_number)


def _select_incoming_unacknowledged(receipt_column: ReceiptColumn) -> Select[int]:
    """A closed conversation has none, because it stores no receipt that could clear them."""
    statement = _select_unacknowledged(receipt_column, _select_other_user_id())
    return statement.where(~Conversation.closed)


def _select_unacknowledged(
    receipt_column: ReceiptColumn, sender_user_id: UUID | SQLColumnExpression[UUID]
) -> Select[int]:
    """Select the sequence numbers with a null receipt_column in the enclosing Conversation."""
    return (
        select(Message.sequence_number)
        .where(
            Message.conversation_id == Conversation.id,
            Message.sender_user_id == sender_user_id,
            Message.body.is_not(None),
            receipt_column.is_(None),
        )
        .order_by(Message.sequence_number)
        .correlate(Conversation)
    )


def _select_other_user_id() -> ScalarSelect[UUID]:
    other_profile_id = case(
        (Conversation.profile_a_id == RECIPIENT_PROFILE_ID, Conversation.profile_b_id),
        else_=Conversation.profile_a_id,
    )
    statement = select(Profile.user_id).where(Profile.id == other_profile_id)
    return statement.correlate(Conversation).scalar_subquery()
