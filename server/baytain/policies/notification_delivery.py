"""Who receives each kind of notification, and who may still see one."""

from functools import cache

from sqlalchemy import ColumnElement, and_, bindparam, exists

from baytain.models.accounts import Role, User
from baytain.models.blocks import Block
from baytain.models.notifications import Notification, NotificationCategory, NotificationKind
from baytain.models.profiles import AccountStatus, Profile
from baytain.policies.actors import select_managed_profiles

CATEGORY_BY_KIND = {
    NotificationKind.INTEREST_RECEIVED: NotificationCategory.INTERESTS,
    NotificationKind.INTEREST_ACCEPTED: NotificationCategory.INTERESTS,
    NotificationKind.PHOTO_REQUEST_RECEIVED: NotificationCategory.PHOTO_REQUESTS,
    NotificationKind.PHOTO_REQUEST_GRANTED: NotificationCategory.PHOTO_REQUESTS,
    NotificationKind.VERIFICATION_APPROVED: NotificationCategory.VERIFICATION,
    NotificationKind.VERIFICATION_REJECTED: NotificationCategory.VERIFICATION,
    NotificationKind.PHOTO_REMOVED_BY_STAFF: NotificationCategory.VERIFICATION,
    NotificationKind.GUARDIAN_LINKED: NotificationCategory.GUARDIANS,
    NotificationKind.GUARDIAN_LEFT: NotificationCategory.GUARDIANS,
    NotificationKind.GUARDIAN_EDITED_PROFILE: NotificationCategory.GUARDIANS,
    NotificationKind.GUARDIAN_CHANGED_IDENTITY: NotificationCategory.GUARDIANS,
    NotificationKind.GUARDIAN_MANAGED_INTEREST: NotificationCategory.GUARDIANS,
}

KINDS_SHARED_WITH_GUARDIANS = {
    NotificationKind.INTEREST_RECEIVED,
    NotificationKind.INTEREST_ACCEPTED,
    NotificationKind.VERIFICATION_APPROVED,
}

# These change who controls a profile or hide it, so a preference disables only their push.
MANDATORY_KINDS = {
    NotificationKind.GUARDIAN_LINKED,
    NotificationKind.GUARDIAN_CHANGED_IDENTITY,
    NotificationKind.PHOTO_REMOVED_BY_STAFF,
}


def list_categories(user: User) -> list[NotificationCategory]:
    """Return the categories in which user can receive a notification."""
    if user.role is Role.GUARDIAN:
        return sorted({CATEGORY_BY_KIND[kind] for kind in KINDS_SHARED_WITH_GUARDIANS})
    return list(NotificationCategory) if user.role is Role.CANDIDATE else []


RECIPIENT_ID = bindparam("recipient_id", type_=User.id.type)


@cache
def build_notification_condition(role: Role | None) -> ColumnElement[bool]:
    """Match the rows of RECIPIENT_ID, except those about a blocked, closed or unlinked member."""
    conditions = [
        Notification.user_id == RECIPIENT_ID,
        ~exists().where(
            Profile.id == Notification.other_profile_id,
            Profile.account_status != AccountStatus.ACTIVE,
        ),
        ~exists().where(
            Block.blocker_profile_id == Notification.profile_id,
            Block.blocked_profile_id == Notification.other_profile_id,
        ),
        ~exists().where(
            Block.blocker_profile_id == Notification.other_profile_id,
            Block.blocked_profile_id == Notification.profile_id,
        ),
    ]
    if role is Role.GUARDIAN:
        managed_profile_ids = select_managed_profiles(RECIPIENT_ID).with_only_columns(Profile.id)
        conditions.append(Notification.profile_id.in_(managed_profile_ids))
    return and_(*conditions)
