from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from baytain.database import db
from baytain.models.accounts import User
from baytain.models.notifications import NotificationCategory, NotificationPreference
from baytain.policies.notification_delivery import list_categories
from baytain.schemas.notifications import CategoryPreference

# Built once, because it runs for every chat message.
DISABLED_CATEGORIES_STATEMENT = select(NotificationPreference.category).filter_by(
    user_id=bindparam("user_id"), is_enabled=False
)


def list_preferences(user: User) -> list[CategoryPreference]:
    disabled_categories = get_disabled_categories(user.id)
    return [
        CategoryPreference(category=category, is_enabled=category not in disabled_categories)
        for category in list_categories(user)
    ]


def set_preference(user: User, preference: CategoryPreference) -> None:
    db.session.execute(
        insert(NotificationPreference)
        .values(user_id=user.id, category=preference.category, is_enabled=preference.is_enabled)
        .on_conflict_do_update(
            index_elements=["user_id", "category"], set_={"is_enabled": preference.is_enabled}
        )
    )


def get_disabled_categories(user_id: UUID) -> set[NotificationCategory]:
    # The connection skips the ORM's result processing.
    connection = db.session.connection()
    return set(connection.scalars(DISABLED_CATEGORIES_STATEMENT, {"user_id": user_id}))
