"""The rows and columns of a data export, by file name.

Columns are listed explicitly, and lists apply the app's visibility conditions, so that an export
discloses nothing that the app hides. Other members appear only as ids, without their text.
"""

from sqlalchemy import Executable, case, select

from baytain.models.accounts import AuthSession, User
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
from baytain.operations.interest_lists import select_interests
from baytain.operations.notifications import select_notifications
from baytain.policies.profile_access import build_visibility_condition, get_visible_gender
from baytain.schemas.interests import InterestCategory


def build_export_statements(user: User) -> dict[str, Executable]:
    statements = _build_account_statements(user) | _build_guardian_statements(user)
    if user.profile is not None:
        statements |= _build_candidate_statements(user.profile)
        statements |= _build_interest_statements(user.profile)
    return statements


def _build_account_statements(user: User) -> dict[str, Executable]:
    return {
        "sessions": select(AuthSession.last_used_at).filter_by(user_id=user.id),
        "notifications": select_notifications(user)
        .with_only_columns(Notification.kind, Notification.created_at, Notification.read_at)
        .order_by(Notification.created_at),
        "notification-preferences": select(
            NotificationPreference.category, NotificationPreference.is_enabled
        ).filter_by(user_id=user.id),
        "reports": select(Report.target_profile_id, Report.reason, Report.text, Report.created_at)
        .filter_by(reporter_user_id=user.id)
        .order_by(Report.created_at),
    }


def _build_guardian_statements(user: User) -> dict[str, Executable]:
    if user.profile is None:
        is_own_link = GuardianLink.guardian_id == user.id
        is_own_activity = GuardianActivity.guardian_id == user.id
    else:
        is_own_link = GuardianLink.candidate_id == user.profile.id
        is_own_activity = GuardianActivity.profile_id == user.profile.id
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


def _build_candidate_statements(profile: Profile) -> dict[str, Executable]:
    is_visible = build_visibility_condition(profile.id, get_visible_gender(profile))
    return {
        "verifications": select(
            VerificationSubmission.status,
            VerificationSubmission.reason,
            VerificationSubmission.submitted_at,
            VerificationSubmission.decided_at,
        )
        .filter_by(profile_id=profile.id)
        .order_by(VerificationSubmission.submitted_at),
        "messages-sent": select(Conversation.interest_id, Message.body, Message.sent_at)
        .join_from(Message, Conversation)
        .where(Message.sender_user_id == profile.user_id, Message.kind == MessageKind.TEXT)
        .order_by(Message.conversation_id, Message.sequence_number),
        "shortlist": select(ShortlistEntry.listed_profile_id, ShortlistEntry.created_at)
        .join(Profile, Profile.id == ShortlistEntry.listed_profile_id)
        .where(ShortlistEntry.profile_id == profile.id, is_visible),
        "photo-requests-sent": select(PhotoRequest.to_profile_id, PhotoRequest.created_at)
        .join(Profile, Profile.id == PhotoRequest.to_profile_id)
        .where(PhotoRequest.from_profile_id == profile.id, is_visible),
        "photo-requests-received": select(
            PhotoRequest.from_profile_id, PhotoRequest.status, PhotoRequest.created_at
        )
        .join(Profile, Profile.id == PhotoRequest.from_profile_id)
        .where(PhotoRequest.to_profile_id == profile.id, is_visible),
        "blocks": select(Block.blocked_profile_id, Block.created_at).filter_by(
            blocker_profile_id=profile.id
        ),
        "purchases": select(
            Purchase.store,
            Purchase.status,
            Purchase.amount_minor,
            Purchase.currency,
            Purchase.period_end,
            Purchase.created_at,
        )
        .filter_by(user_id=profile.user_id)
        .order_by(Purchase.created_at),
    }


def _build_interest_statements(profile: Profile) -> dict[str, Executable]:
    return {
        f"interests-{category}": select_interests(profile, category)
        .with_only_columns(
            Interest.id,
            Interest.from_profile_id,
            Interest.to_profile_id,
            Interest.status,
            case((Interest.from_profile_id == profile.id, Interest.note)).label("note"),
            Interest.is_sent_by_guardian,
            Interest.created_at,
            Interest.expires_at,
            Interest.responded_at,
        )
        .order_by(Interest.created_at)
        for category in InterestCategory
    }
