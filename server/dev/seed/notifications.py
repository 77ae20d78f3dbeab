from datetime import datetime

from baytain.models.accounts import User
from baytain.models.notifications import Notification, NotificationKind
from baytain.models.profiles import Profile
from dev.factories.rows import insert_row
from dev.seed.records import get_past_time

MAX_UNREAD_AGE_HOURS = 36


def seed_notification(
    profile: Profile,
    kind: NotificationKind,
    created_at: datetime,
    *,
    other_profile: Profile | None = None,
    acting_guardian: User | None = None,
    recipient: User | None = None,
) -> None:
    """Notify recipient, by default the candidate of profile."""
    insert_row(
        Notification(
            user_id=recipient.id if recipient else profile.user_id,
            kind=kind,
            profile_id=profile.id,
            other_profile_id=other_profile.id if other_profile else None,
            guardian_id=acting_guardian.id if acting_guardian else None,
            created_at=created_at,
            read_at=created_at if created_at < get_past_time(MAX_UNREAD_AGE_HOURS) else None,
        )
    )
