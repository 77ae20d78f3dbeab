"""The rows and columns of a data export, by file name.

Columns are listed explicitly, and lists apply the app's visibility conditions, so that an export
discloses nothing that the app hides. Other members appear only as ids, without their text.
The statements are built once, because building them takes longer than executing them.
"""

from functools import cache

from sqlalchemy import Executable, bindparam, case, select

from baytain.models.accounts import AuthSession, Role, User
from baytain.models.blocks import Block
from baytain.models.chat import Conversation, Message, MessageKind
from baytain.models.guardians import GuardianActivity, GuardianLink
from baytain.models.interests import Interest
from baytain.models.notifications import Notification, NotificationPreference
from baytain.models.photo_requests import PhotoRequest
from baytain.models.profiles import Profile
from baytain.models.purchases import Purchase
from baytain.models.reports import Report
from baytain.models.shortlist import ShortlistEntry
from baytain.models.verification import VerificationSubmission
from baytain.operations.interest_lists import IS_SENT, STATEMENT_BY_CATEGORY
from baytain.policies.notification_delivery import RECIPIENT_ID, build_notification_condition
from baytain.policies.profile_access import VIEWER_ID, VISIBILITY_CONDITION, get_viewer_parameters

# Only messages can be too large for memory. Fetching in batches takes more round trips.
MESSAGE_BATCH_SIZE = 500

USER_ID = bindparam("user_id", type_=User.id.type)

ACCOUNT_STATEMENTS: dict[str, Executable] = {
    "sessions": select(AuthSession.last_used_at).filter_by(user_id=USER_ID),
    "notification-preferences": select(
        NotificationPreference.category, NotificationPreference.is_enabled
    ).filter_by(user_id=USER_ID),
    "reports": select(Report.target_profile_id, Report.reason, Report.text, Report.created_at)
    .filter_by(reporter_user_id=USER_ID)
    .order_by(Report.created_at),
}
CANDIDATE_STATEMENTS: dict[str, Executable] = {
    "verifications": select(
        VerificationSubmission.status,
        VerificationSubmission.reason,
        VerificationSubmission.submitted_at,
        VerificationSubmission.decided_at,
    )
    .filter_by(profile_id=VIEWER_ID)
    .order_by(VerificationSubmission.submitted_at),
    "messages-sent": select(Conversation.interest_id, Message.body, Message.sent_at)
    .join_from(Message, Conversation)
    .where(Message.sender_user_id == USER_ID, Message.kind == MessageKind.TEXT)
    .order_by(Message.conversation_id, Message.sequence_number)
    .execution_options(yield_per=MESSAGE_BATCH_SIZE),
    "shortlist": select(ShortlistEntry.listed_profile_id, ShortlistEntry.created_at)
    .join(Profile, Profile.id == ShortlistEntry.listed_profile_id)
    .where(ShortlistEntry.profile_id == VIEWER_ID, VISIBILITY_CONDITION),
    "photo-requests-sent": select(PhotoRequest.to_profile_id, PhotoRequest.created_at)
    .join(Profile, Profile.id == PhotoRequest.to_profile_id)
    .where(PhotoRequest.from_profile_id == VIEWER_ID, VISIBILITY_CONDITION),
    "photo-requests-received": select(
        PhotoRequest.from_profile_id, PhotoRequest.status, PhotoRequest.created_at
    )
    .join(Profile, Profile.id == PhotoRequest.from_profile_id)
    .where(PhotoRequest.to_profile_id == VIEWER_ID, VISIBILITY_CONDITION),
    "blocks": select(Block.blocked_profile_id, Block.created_at).filter_by(
        blocker_profile_id=VIEWER_ID
    ),
    "purchases": select(
        Purchase.store,
        Purchase.status,
        Purchase.amount_minor,
        Purchase.currency,
        Purchase.period_end,
        Purchase.created_at,
    )
    .filter_by(user_id=USER_ID)
    .order_by(Purchase.created_at),
}
INTEREST_STATEMENTS: dict[str, Executable] = {
    f"interests-{category}": statement.with_only_columns(
        Interest.id,
        Interest.from_profile_id,
        Interest.to_profile_id,
        Interest.status,
        case((IS_SENT, Interest.note)).label("note"),
        Interest.is_sent_by_guardian,
        Interest.created_at,
        Interest.expires_at,
        Interest.responded_at,
    ).order_by(Interest.created_at)
    for category, statement in STATEMENT_BY_CATEGORY.items()
}


@cache
def build_export_statements(role: Role | None, *, has_profile: bool) -> dict[str, Executable]:
    """The statements take get_export_parameters."""
    notifications = (
        select(Notification.kind, Notification.created_at, Notification.read_at)
        .where(build_notification_condition(role))
        .order_by(Notification.created_at)
    )
    statements = {
        **ACCOUNT_STATEMENTS,
        "notifications": notifications,
        **_build_guardian_statements(has_profile=has_profile),
    }
    return statements | CANDIDATE_STATEMENTS | INTEREST_STATEMENTS if has_profile else statements


def get_export_parameters(user: User) -> dict[str, object]:
    viewer_parameters = {} if user.profile is None else get_viewer_parameters(user.profile)
    return {USER_ID.key: user.id, RECIPIENT_ID.key: user.id, **viewer_parameters}


def _build_guardian_statements(*, has_profile: bool) -> dict[str, Executable]:
    if has_profile:
        is_own_link = GuardianLink.candidate_id == VIEWER_ID
        is_own_activity = GuardianActivity.profile_id == VIEWER_ID
    else:
        is_own_link = GuardianLink.guardian_id == USER_ID
        is_own_activity = GuardianActivity.guardian_id == USER_ID
    return {
        "guardian-links": select(
            GuardianLink.relationship, GuardianLink.status, GuardianLink.linked_at
        )
        .where(is_own_link, GuardianLink.linked_at.is_not(None))
        .order_by(GuardianLink.linked_at),
        "guardian-activity": select(
            GuardianActivity.action, GuardianActivity.changed_fields, GuardianActivity.created_at
        )
        .where(is_own_activity)
        .order_by(GuardianActivity.created_at),
    }
