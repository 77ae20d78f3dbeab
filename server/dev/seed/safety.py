"""Photo requests, blocks and reports."""

from sqlalchemy import ColumnElement, and_, select, update

from baytain.database import db
from baytain.models.chat import Conversation, Message, MessageKind
from baytain.models.notifications import NotificationKind
from baytain.models.photo_requests import PhotoRequestStatus
from baytain.models.profiles import Profile
from dev.factories.pairs import create_block, create_photo_request
from dev.factories.reports import create_report
from dev.seed.notifications import seed_notification
from dev.seed.records import BlockRecord, PhotoRequestRecord, ReportRecord


def seed_photo_request(record: PhotoRequestRecord, profiles: dict[str, Profile]) -> None:
    requester, owner = profiles[record.requester], profiles[record.owner]
    photo_request = create_photo_request(requester, owner, record.status)
    photo_request.created_at = created_at = record.created_at
    seed_notification(
        owner, NotificationKind.PHOTO_REQUEST_RECEIVED, created_at, other_profile=requester
    )
    if record.status is PhotoRequestStatus.GRANTED:
        photo_request.responded_at = created_at
        seed_notification(
            requester, NotificationKind.PHOTO_REQUEST_GRANTED, created_at, other_profile=owner
        )


def seed_block(record: BlockRecord, profiles: dict[str, Profile]) -> None:
    blocker, blocked = profiles[record.blocker], profiles[record.blocked]
    create_block(blocker, blocked).created_at = record.created_at
    db.session.execute(
        update(Conversation).where(_build_pair_condition(blocker, blocked)).values(closed=True)
    )


def seed_report(record: ReportRecord, profiles: dict[str, Profile]) -> None:
    """Create an open report that attaches the pair's messages, if they have any."""
    reporter, target = profiles[record.reporter], profiles[record.target]
    message_ids = db.session.scalars(
        select(Message.id)
        .join(Conversation)
        .where(_build_pair_condition(reporter, target), Message.kind == MessageKind.TEXT)
    )
    create_report(
        reporter,
        target,
        message_ids.all(),
        reason=record.reason,
        text=record.text,
        created_at=record.created_at,
    )


def _build_pair_condition(profile: Profile, other_profile: Profile) -> ColumnElement[bool]:
    profile_ids = [profile.id, other_profile.id]
    return and_(
        Conversation.profile_a_id.in_(profile_ids), Conversation.profile_b_id.in_(profile_ids)
    )
