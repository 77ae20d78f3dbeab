"""Rows that relate two profiles. Keyword arguments override model attributes."""

from uuid import uuid4

from baytain.clock import get_current_time
from baytain.models.blocks import Block
from baytain.models.chat import Conversation, Message
from baytain.models.interests import Interest, InterestStatus
from baytain.models.photo_requests import PhotoRequest, PhotoRequestStatus
from baytain.models.profiles import Profile
from baytain.policies.interest_limits import INTEREST_LIFETIME
from dev.factories.rows import insert_row


def create_interest(
    sender: Profile,
    recipient: Profile,
    status: InterestStatus = InterestStatus.PENDING,
    **overrides: object,
) -> Interest:
    now = get_current_time()
    defaults = {
        "from_profile_id": sender.id,
        "to_profile_id": recipient.id,
        "sent_by_user_id": sender.user_id,
        "client_id": uuid4().hex,
        "expires_at": now + INTEREST_LIFETIME,
        "responded_at": None if status is InterestStatus.PENDING else now,
    }
    return insert_row(Interest(status=status, **defaults | overrides))


def create_conversation(sender: Profile, recipient: Profile) -> Conversation:
    """Create an accepted interest from sender to recipient, and its conversation."""
    interest = create_interest(sender, recipient, InterestStatus.ACCEPTED)
    return insert_row(
        Conversation(interest_id=interest.id, profile_a_id=sender.id, profile_b_id=recipient.id)
    )


def create_message(
    conversation: Conversation, sender: Profile, body: str = "Assalamu alaikum", **overrides: object
) -> Message:
    conversation.last_sequence_number += 1
    message = insert_row(
        Message(
            conversation_id=conversation.id,
            sender_user_id=sender.user_id,
            sequence_number=conversation.last_sequence_number,
            client_id=uuid4().hex,
            body=body,
            **overrides,
        )
    )
    conversation.last_activity_at = message.sent_at
    return message


def create_block(blocker: Profile, blocked: Profile) -> Block:
    return insert_row(
        Block(
            blocker_profile_id=blocker.id,
            blocked_profile_id=blocked.id,
            blocker_name=blocker.display_name,
            blocked_name=blocked.display_name,
        )
    )


def create_photo_request(
    requester: Profile, owner: Profile, status: PhotoRequestStatus = PhotoRequestStatus.PENDING
) -> PhotoRequest:
    return insert_row(
        PhotoRequest(
            from_profile_id=requester.id,
            to_profile_id=owner.id,
            status=status,
            responded_at=None if status is PhotoRequestStatus.PENDING else get_current_time(),
        )
    )
