from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from baytain.models.chat import MessageKind
from baytain.policies.chat_access import SendRestriction
from baytain.schemas.common import ActorQuery, ClientEvent, ClientId, Schema, ServerEvent
from baytain.schemas.profile_cards import InterestSummary, ProfileCard
from baytain.schemas.text import MULTILINE

MAX_MESSAGE_LENGTH = 2000
MAX_UNREAD_COUNT = 100

# The upper bound is that of PostgreSQL's integer type.
SequenceNumber = Annotated[int, Field(ge=0, le=2**31 - 1)]


class MessageResponse(Schema):
    id: UUID
    conversation_id: UUID
    sequence_number: int = Field(description="Contiguous from 1 within the conversation.")
    sender_user_id: UUID
    kind: MessageKind
    client_id: str | None = Field(description="Null in a notice.")
    body: str | None = Field(description="Null in a notice.")
    sent_at: datetime
    delivered_at: datetime | None
    read_at: datetime | None


class MessageListQuery(ActorQuery):
    before_sequence_number: SequenceNumber | None = None
    after_sequence_number: SequenceNumber | None = Field(
        None, description="If set, the page starts here; otherwise it holds the latest messages."
    )


class MessageList(Schema):
    items: list[MessageResponse] = Field(description="In ascending sequence order.")


class ChatState(Schema):
    can_send: bool
    send_restriction: SendRestriction | None = Field(description="Null exactly if canSend.")
    can_own_guardian_read: bool
    can_other_guardian_read: bool


class ChatReceipts(Schema):
    """Each receipt applies to every message up to and including its sequence number."""

    outgoing_delivered_sequence_number: int = 0
    outgoing_read_sequence_number: int = 0
    incoming_read_sequence_number: int = 0


class ChatResponse(Schema):
    interest: InterestSummary
    other_profile: ProfileCard
    state: ChatState
    receipts: ChatReceipts
    messages: list[MessageResponse] = Field(description="The latest page, in ascending order.")


class ChatSummary(Schema):
    id: UUID = Field(description="The conversation id.")
    interest_id: UUID
    other_profile: ProfileCard
    closed: bool
    last_message: MessageResponse | None = Field(description="The latest text, never a notice.")
    last_activity_at: datetime
    unread_count: int = Field(description=f"At most {MAX_UNREAD_COUNT}; 0 for a guardian.")


class ChatPage(Schema):
    items: list[ChatSummary]
    next_cursor: str | None


class SendMessageRequest(ClientEvent):
    event_name = "message:send"

    interest_id: UUID
    client_id: ClientId
    body: Annotated[str, Field(min_length=1, max_length=MAX_MESSAGE_LENGTH), MULTILINE]


class ReceiptRequest(ClientEvent):
    """Acknowledges the other member's messages up to and including sequence_number."""

    interest_id: UUID
    sequence_number: SequenceNumber


class MarkDeliveredRequest(ReceiptRequest):
    event_name = "message:delivered"


class MarkReadRequest(ReceiptRequest):
    event_name = "message:read"


class NewMessageEvent(ServerEvent):
    event_name = "message:new"

    interest_id: UUID
    message: MessageResponse


class ReceiptEvent(ServerEvent):
    """Applies to the messages of sender_user_id up to and including sequence_number."""

    interest_id: UUID
    conversation_id: UUID
    sender_user_id: UUID
    sequence_number: int


class MessageDeliveredEvent(ReceiptEvent):
    event_name = "message:delivered"


class MessageReadEvent(ReceiptEvent):
    event_name = "message:read"

    unread_count: int = Field(description="The messages of senderUserId that remain unread.")


class ConversationUpdateEvent(ServerEvent):
    """The current state of a thread, from the side of the candidate profile_id."""

    event_name = "conversation:update"

    interest_id: UUID
    profile_id: UUID
    state: ChatState


class ConversationClosedEvent(ConversationUpdateEvent):
    event_name = "conversation:closed"


class GuardianChatAccessEvent(ServerEvent):
    """The candidate profile_id has started or ended the receiving guardian's chat access."""

    event_name = "chat:access"

    profile_id: UUID
    is_allowed: bool
