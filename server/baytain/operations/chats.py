"""The chat list and the pages of a thread."""

from functools import cache
from uuid import UUID

from sqlalchemy import Select, any_, select, true
from sqlalchemy.orm import aliased

from baytain.database import db
from baytain.models.chat import Conversation, Message
from baytain.models.guardians import GuardianAction
from baytain.operations.guardian_activity import record_guardian_activity
from baytain.operations.unread_messages import count_unread_messages, get_receipts
from baytain.pagination import fetch_page
from baytain.policies.actors import Actor
from baytain.policies.chat_access import (
    SendRestriction,
    Thread,
    build_participation_condition,
    get_send_restriction,
    load_participants,
    load_readable_thread,
    require_chat_access,
)
from baytain.policies.pairs import Pair, load_pairs
from baytain.query_planning import build_id_array_parameter
from baytain.schemas.chat import (
    ChatPage,
    ChatReceipts,
    ChatResponse,
    ChatState,
    ChatSummary,
    MessageListQuery,
    MessageResponse,
)
from baytain.schemas.common import PageQuery
from baytain.serializers.chat import serialize_chat_state
from baytain.serializers.profile_cards import serialize_interest_summary, serialize_profile_card

MESSAGE_PAGE_SIZE = 50

# Before acceptance, neither member learns the other's guardian setting.
AWAITING_ACCEPTANCE_STATE = ChatState(
    can_send=False,
    send_restriction=SendRestriction.AWAITING_ACCEPTANCE,
    can_own_guardian_read=False,
    can_other_guardian_read=False,
)


def list_chats(actor: Actor, query: PageQuery) -> ChatPage:
    require_chat_access(actor)
    statement = select(Conversation).where(build_participation_condition(actor.profile.id))
    page = fetch_page(statement, Conversation.last_activity_at, Conversation.id, query)
    if page.rows:
        # The previews are message text.
        record_guardian_activity(actor, GuardianAction.CHAT_LIST_VIEWED)
    conversation_ids = [conversation.id for conversation in page.rows]
    other_ids = [conversation.get_other_profile_id(actor.profile.id) for conversation in page.rows]
    pairs = load_pairs(actor, other_ids)
    last_messages = _load_last_messages(conversation_ids)
    unread_counts = count_unread_messages(actor, conversation_ids)
    items = [
        ChatSummary(
            id=conversation.id,
            interest_id=conversation.interest_id,
            other_profile=serialize_profile_card(pairs[other_id]),
            closed=conversation.closed,
            last_message=last_messages.get(conversation.id),
            last_activity_at=conversation.last_activity_at,
            unread_count=unread_counts[conversation.id],
        )
        for conversation, other_id in zip(page.rows, other_ids, strict=True)
    ]
    return ChatPage(items=items, next_cursor=page.next_cursor)


def open_chat(actor: Actor, interest_id: UUID) -> ChatResponse:
    thread = load_readable_thread(actor, interest_id)
    pair, conversation = thread.pair, thread.conversation
    return ChatResponse(
        interest=serialize_interest_summary(thread.interest, actor.profile),
        other_profile=serialize_profile_card(pair),
        state=_get_chat_state(pair, conversation) if conversation else AWAITING_ACCEPTANCE_STATE,
        receipts=get_receipts(pair, conversation) if conversation else ChatReceipts(),
        messages=_read_message_page(thread, MessageListQuery()),
    )


def list_messages(
    actor: Actor, interest_id: UUID, query: MessageListQuery
) -> list[MessageResponse]:
    return _read_message_page(load_readable_thread(actor, interest_id), query)


def _get_chat_state(pair: Pair, conversation: Conversation) -> ChatState:
    participants = load_participants([pair.actor.profile.id, pair.target.id])
    restriction = get_send_restriction(
        participants.values(), is_closed=conversation.closed, is_guardian=pair.actor.is_guardian
    )
    return serialize_chat_state(
        participants[pair.actor.profile.id], participants[pair.target.id], restriction
    )


def _read_message_page(thread: Thread, query: MessageListQuery) -> list[MessageResponse]:
    """Return one page in ascending order, and log a guardian's view."""
    if thread.conversation is None:
        return []
    record_guardian_activity(
        thread.pair.actor, GuardianAction.CHAT_VIEWED, other_profile_id=thread.pair.target.id
    )
    statement = select(Message.__table__).where(Message.conversation_id == thread.conversation.id)
    if query.before_sequence_number is not None:
        statement = statement.where(Message.sequence_number < query.before_sequence_number)
    if query.after_sequence_number is None:
        statement = statement.order_by(Message.sequence_number.desc())
    else:
        statement = statement.where(Message.sequence_number > query.after_sequence_number)
        statement = statement.order_by(Message.sequence_number)
    rows = db.session.execute(statement.limit(MESSAGE_PAGE_SIZE)).mappings()
    messages = [MessageResponse(**row) for row in rows]
    return sorted(messages, key=lambda message: message.sequence_number)


def _load_last_messages(conversation_ids: list[UUID]) -> dict[UUID, MessageResponse]:
    messages = db.session.scalars(_select_last_messages(), {"conversation_ids": conversation_ids})
    return {
        message.conversation_id: MessageResponse.model_validate(message) for message in messages
    }


@cache
def _select_last_messages() -> Select[Message]:
    last_message = aliased(
        Message,
        select(Message)
        .where(Message.conversation_id == Conversation.id, Message.body.is_not(None))
        .order_by(Message.sequence_number.desc())
        .limit(1)
        .lateral(),
    )
    return (
        select(last_message)
        .join_from(Conversation, last_message, true())
        .where(Conversation.id == any_(build_id_array_parameter("conversation_ids")))
    )
