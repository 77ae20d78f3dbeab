"""A candidate and a guardian who are referenced from every table."""

from dataclasses import dataclass
from functools import partial
from uuid import uuid4

from baytain.models.accounts import AuthSession, Language, SocketConnection, User
from baytain.models.audit import AuditAction, AuditRecord
from baytain.models.guardians import GuardianAction, GuardianActivity, InviteCodeAttempt
from baytain.models.notifications import (
    Notification,
    NotificationCategory,
    NotificationKind,
    NotificationPreference,
)
from baytain.models.profile_options import Gender
from baytain.models.profiles import Profile
from baytain.models.reports import Report, ReportStatus
from baytain.operations.sign_in_codes import send_sign_in_code
from dev.factories.members import create_candidate, create_guardian, create_staff
from dev.factories.pairs import (
    create_block,
    create_conversation,
    create_interest,
    create_message,
    create_photo_request,
)
from dev.factories.photos import create_photo, create_submission
from dev.factories.purchases import create_purchase
from dev.factories.reports import create_report
from dev.factories.rows import insert_row
from dev.factories.shortlist import create_shortlist_entry

# Each free-text value by or about a member holds that member's marker.
CANDIDATE_MARKER = "CandidateMarker"
GUARDIAN_MARKER = "GuardianMarker"


@dataclass(frozen=True)
class AccountRecords:
    candidate: Profile
    guardian: User
    other_candidate: Profile
    open_report: Report


def create_account_records():
    candidate = create_candidate(Gender.FEMALE, display_name=CANDIDATE_MARKER)
    guardian = create_guardian(candidate, display_name=GUARDIAN_MARKER)
    other_candidate = create_candidate(Gender.MALE)
    create_photo(candidate)
    create_purchase(candidate.user)
    for user in (candidate.user, guardian):
        _create_user_rows(user, candidate)
    _create_guardian_rows(guardian, candidate)
    _create_pair_rows(candidate, other_candidate)
    open_report = _create_reports(candidate, guardian, other_candidate)
    insert_row(
        AuditRecord(
            action=AuditAction.ID_IMAGE_VIEWED,
            staff_user_id=create_staff().id,
            submission_id=create_submission(candidate, note=CANDIDATE_MARKER).id,
        )
    )
    return AccountRecords(candidate, guardian, other_candidate, open_report)


def _create_user_rows(user, candidate):
    user.push_token = uuid4().hex
    send_sign_in_code(user.phone_or_email, Language.ENGLISH)
    auth_session = insert_row(AuthSession(user=user))
    insert_row(SocketConnection(auth_session_id=auth_session.id, socket_id=uuid4().hex))
    insert_row(AuditRecord(action=AuditAction.ACCOUNT_VIEWED, member_user_id=user.id))
    insert_row(
        Notification(
            user_id=user.id, kind=NotificationKind.VERIFICATION_APPROVED, profile_id=candidate.id
        )
    )
    insert_row(
        NotificationPreference(
            user_id=user.id, category=NotificationCategory.MESSAGES, is_enabled=False
        )
    )


def _create_guardian_rows(guardian, candidate):
    target = create_candidate(Gender.MALE)
    candidate.updated_by = guardian.id
    create_interest(candidate, target, sent_by_user_id=guardian.id, note=CANDIDATE_MARKER)
    create_shortlist_entry(candidate, target, guardian)
    insert_row(InviteCodeAttempt(guardian_id=guardian.id))
    insert_row(
        GuardianActivity(
            profile_id=candidate.id, guardian_id=guardian.id, action=GuardianAction.INTEREST_SENT
        )
    )


def _create_pair_rows(candidate, other_candidate):
    blocked_candidate = create_candidate(Gender.MALE)
    create_block(candidate, blocked_candidate)
    create_block(blocked_candidate, candidate)
    create_interest(create_candidate(Gender.MALE), candidate, note=CANDIDATE_MARKER)
    create_photo_request(candidate, other_candidate)
    create_photo_request(other_candidate, candidate)
    create_shortlist_entry(other_candidate, candidate)
    references = {"profile_id": other_candidate.id, "other_profile_id": candidate.id}
    insert_row(GuardianActivity(action=GuardianAction.CHAT_VIEWED, **references))
    insert_row(
        Notification(
            user_id=other_candidate.user_id, kind=NotificationKind.INTEREST_RECEIVED, **references
        )
    )


def _create_reports(candidate, guardian, other_candidate):
    conversation = create_conversation(candidate, other_candidate)
    message = create_message(conversation, candidate, CANDIDATE_MARKER)
    create_message(conversation, other_candidate, f"Salaam, {CANDIDATE_MARKER}")

    create_chat_report = partial(create_report, message_ids=[message.id], text=CANDIDATE_MARKER)
    create_chat_report(candidate, other_candidate)
    create_chat_report(
        candidate, other_candidate, reporter_user_id=guardian.id, text=GUARDIAN_MARKER
    )
    create_chat_report(other_candidate, candidate, status=ReportStatus.DISMISSED)
    return create_chat_report(other_candidate, candidate)
