from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, select, update
from sqlalchemy.orm import joinedload

from baytain.clock import get_current_time
from baytain.database import db
from baytain.models.accounts import Role, User
from baytain.models.notifications import Notification, NotificationCategory, NotificationKind
from baytain.models.profiles import Profile
from baytain.operations.notification_preferences import get_disabled_categories
from baytain.operations.push import send_push
from baytain.pagination import Page, build_capped_count, fetch_page
from baytain.policies.actors import list_acting_user_ids
from baytain.policies.chat_access import Participant
from baytain.policies.notification_delivery import (
    CATEGORY_BY_KIND,
    KINDS_SHARED_WITH_GUARDIANS,
    MANDATORY_KINDS,
    build_notification_condition,
)
from baytain.realtime.publishing import emit_user_event
from baytain.schemas.common import MAX_BADGE_COUNT, PageQuery
from baytain.schemas.notifications import NewNotificationEvent


def send_notification(
    profile: Profile,
    kind: NotificationKind,
    *,
    other_profile_id: UUID | None = None,
    guardian_id: UUID | None = None,
) -> None:
    """Notify the candidate of profile and, if kind is shared with them, the guardians."""
    category = CATEGORY_BY_KIND[kind]
    is_shared = kind in KINDS_SHARED_WITH_GUARDIANS
    recipient_ids = list_acting_user_ids(profile) if is_shared else [profile.user_id]
    for user_id in recipient_ids:
        is_enabled = category not in get_disabled_categories(user_id)
        if not is_enabled and kind not in MANDATORY_KINDS:
            continue
        notification = Notification(
            user_id=user_id,
            kind=kind,
            profile_id=profile.id,
            other_profile_id=other_profile_id,
            guardian_id=guardian_id,
        )
        db.session.add(notification)
        db.session.flush()
        emit_user_event(user_id, NewNotificationEvent())
        if is_enabled:
            send_push(db.session.get_one(User, user_id), category, notification.id)


def send_message_push(recipient: Participant) -> None:
    """Announce a chat message by push only: the Chats tab has its own unread badge."""
    category = NotificationCategory.MESSAGES
    if recipient.push_token and category not in get_disabled_categories(recipient.user_id):
        send_push(recipient, category, notification_id=None)


def delete_notifications(
    profile: Profile, kind: NotificationKind, *, other_profile_id: UUID
) -> None:
    """Delete the matching notifications of the candidate of profile and of the guardians."""
    db.session.execute(
        delete(Notification).filter_by(
            profile_id=profile.id, kind=kind, other_profile_id=other_profile_id
        )
    )


def list_notifications(user: User, query: PageQuery) -> Page[Notification]:
    statement = (
        select(Notification)
        .where(build_notification_condition(user.role))
        .params(recipient_id=user.id)
        .options(joinedload(Notification.profile), joinedload(Notification.guardian))
    )
    return fetch_page(statement, Notification.created_at, Notification.id, query)


def count_unread_notifications(user: User) -> int:
    statement = _select_unread_count(user.role)
    return db.session.execute(statement, {"recipient_id": user.id}).scalar_one()


def mark_notification_read(user: User, notification_id: UUID) -> None:
    _set_read_time(user, Notification.id == notification_id)


def mark_all_notifications_read(user: User) -> None:
    _set_read_time(user)


@cache
def _select_unread_count(role: Role | None) -> Select[int]:
    unread_ids = select(Notification.id).where(_build_unread_condition(role))
    return select(build_capped_count(unread_ids, MAX_BADGE_COUNT))


def _build_unread_condition(role: Role | None) -> ColumnElement[bool]:
    return build_notification_condition(role) & Notification.read_at.is_(None)


def _set_read_time(user: User, *conditions: ColumnElement[bool]) -> None:
    statement = (
        update(Notification)
        .where(_build_unread_condition(user.role), *conditions)
        .values(read_at=get_current_time())
    )
    db.session.execute(statement, {"recipient_id": user.id})
