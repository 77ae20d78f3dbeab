from uuid import UUID

from sqlalchemy import func, select

from baytain.database import db
from baytain.models.accounts import User
from baytain.models.notifications import Notification, NotificationKind
from baytain.models.profiles import Profile
from baytain.realtime.publishing import emit_event
from baytain.schemas.notifications import NewNotificationEvent


def send_notification(
    profile: Profile,
    kind: NotificationKind,
    *,
    other_profile_id: UUID | None = None,
    guardian_id: UUID | None = None,
) -> None:
    db.session.add(
        Notification(
            user_id=profile.user_id,
            kind=kind,
            profile_id=profile.id,
            other_profile_id=other_profile_id,
            guardian_id=guardian_id,
        )
    )
    emit_event([profile.user_id], NewNotificationEvent())


def count_unread_notifications(user: User) -> int:
    return db.session.execute(
        select(func.count()).where(Notification.user_id == user.id, Notification.read_at.is_(None))
    ).scalar_one()
