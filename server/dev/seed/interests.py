from datetime import datetime

from sqlalchemy import select

from baytain.database import db
from baytain.models.accounts import User
from baytain.models.chat import Conversation, Message, MessageKind
from baytain.models.guardians import GuardianAction, GuardianLink
from baytain.models.interests import Interest, InterestStatus
from baytain.models.notifications import NotificationKind
from baytain.models.profiles import Profile
from baytain.policies.interest_limits import INTEREST_LIFETIME
from dev.factories.pairs import create_interest, create_message
from dev.factories.rows import insert_row
from dev.seed.guardians import seed_guardian_activity
from dev.seed.notifications import seed_notification
from dev.seed.records import GuardianActivityRecord, InterestRecord, get_past_time


def seed_interest(record: InterestRecord, profiles: dict[str, Profile], guardian: User) -> None:
    sender, recipient = profiles[record.sender], profiles[record.recipient]
    responded_at = get_past_time(record.responded_hours_ago) if record.responded_hours_ago else None
    interest = create_interest(
        sender,
        recipient,
        record.status,
        note=record.note,
        sent_by_user_id=guardian.id if record.is_by_guardian else sender.user_id,
        is_sent_by_guardian=record.is_by_guardian,
        created_at=record.created_at,
        expires_at=record.created_at + INTEREST_LIFETIME,
        responded_at=responded_at,
        read_at=get_past_time(record.read_hours_ago) if record.read_hours_ago else responded_at,
    )
    _notify_acting_users(recipient, NotificationKind.INTEREST_RECEIVED, record.created_at, sender)

    if record.is_by_guardian:
        activity = GuardianActivityRecord(
            candidate=record.sender,
            action=GuardianAction.INTEREST_SENT,
            other=record.recipient,
            hours_ago=record.hours_ago,
        )
        seed_guardian_activity(activity, profiles, guardian)
    if responded_at and record.status is InterestStatus.ACCEPTED:
        _notify_acting_users(sender, NotificationKind.INTEREST_ACCEPTED, responded_at, recipient)
        _seed_conversation(interest, record, profiles)


def _notify_acting_users(
    profile: Profile, kind: NotificationKind, created_at: datetime, other_profile: Profile
) -> None:
    guardians = db.session.scalars(
        select(User).join(GuardianLink).where(GuardianLink.candidate_id == profile.id)
    )
    for user in [profile.user, *guardians]:
        seed_notification(profile, kind, created_at, other_profile=other_profile, recipient=user)


def _seed_conversation(
    interest: Interest, record: InterestRecord, profiles: dict[str, Profile]
) -> None:
    conversation = insert_row(
        Conversation(
            interest_id=interest.id,
            profile_a_id=interest.from_profile_id,
            profile_b_id=interest.to_profile_id,
            last_activity_at=interest.responded_at,
        )
    )
    for profile in (profiles[record.sender], profiles[record.recipient]):
        if profile.guardian_chat_access:
            _seed_guardian_access_notice(conversation, profile)

    read_count = len(record.messages) - record.unread_count
    for index, message in enumerate(record.messages):
        sent_at = message.created_at
        create_message(
            conversation,
            profiles[message.sender],
            message.body,
            sent_at=sent_at,
            delivered_at=sent_at,
            read_at=sent_at if index < read_count else None,
        )


def _seed_guardian_access_notice(conversation: Conversation, profile: Profile) -> None:
    conversation.last_sequence_number += 1
    insert_row(
        Message(
            conversation_id=conversation.id,
            sender_user_id=profile.user_id,
            sequence_number=conversation.last_sequence_number,
            kind=MessageKind.GUARDIAN_ACCESS_STARTED,
            sent_at=conversation.last_activity_at,
        )
    )
