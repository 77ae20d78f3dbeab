"""Invite codes. An invite is a GuardianLink whose status is open."""

import secrets
from datetime import timedelta

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from baytain.clock import get_current_time
from baytain.database import commit_transaction, db
from baytain.errors.guardians import (
    CandidateLimitError,
    GuardianAlreadyLinkedError,
    InviteCodeAttemptLimitError,
    InviteCodeExpiredError,
    InviteCodeUnknownError,
    InviteCodeUsedError,
)
from baytain.models.accounts import User
from baytain.models.guardians import (
    INVITE_CODE_LENGTH,
    MAX_CANDIDATE_COUNT,
    GuardianLink,
    GuardianLinkStatus,
    InviteCodeAttempt,
)
from baytain.models.notifications import NotificationKind
from baytain.models.profiles import AccountStatus, Profile
from baytain.operations.guardian_links import publish_link_change
from baytain.operations.linked_candidates import list_candidate_links
from baytain.operations.locks import lock_own_profile, lock_row
from baytain.operations.notifications import send_notification
from baytain.operations.own_profile import require_complete_profile
from baytain.operations.sessions import require_active_account
from baytain.policies.actors import Actor
from baytain.realtime.publishing import emit_event
from baytain.schemas.guardians import GuardianLinkUpdateEvent, RedeemInviteRequest

CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
INVITE_LIFETIME = timedelta(hours=48)
ATTEMPT_WINDOW = timedelta(hours=1)
MAX_ATTEMPTS_PER_WINDOW = 5


def find_invite(profile: Profile) -> GuardianLink | None:
    """Return the open invite of profile, which can be past its expiry."""
    return db.session.scalar(
        select(GuardianLink).filter_by(candidate_id=profile.id, status=GuardianLinkStatus.OPEN)
    )


def create_invite(actor: Actor) -> None:
    """Create an invite for actor.profile, and revoke the previous one."""
    profile = lock_own_profile(actor)
    require_complete_profile(profile)
    db.session.execute(
        update(GuardianLink)
        .filter_by(candidate_id=profile.id, status=GuardianLinkStatus.OPEN)
        .values(status=GuardianLinkStatus.REVOKED)
    )
    expires_at = get_current_time() + INVITE_LIFETIME
    # A random code can equal an earlier one, in which case nothing is inserted.
    while find_invite(profile) is None:
        db.session.execute(
            insert(GuardianLink)
            .values(candidate_id=profile.id, code=generate_invite_code(), expires_at=expires_at)
            .on_conflict_do_nothing(index_elements=[GuardianLink.code])
        )
    emit_event([profile.user_id], GuardianLinkUpdateEvent())


def generate_invite_code() -> str:
    return "".join(secrets.choice(CROCKFORD_ALPHABET) for _ in range(INVITE_CODE_LENGTH))


def redeem_invite(guardian: User, request: RedeemInviteRequest) -> tuple[GuardianLink, Profile]:
    """Activate the invite with request.code. After an error, the invite stays open."""
    # The lock serializes both the attempt count and the candidate count of guardian.
    require_active_account(lock_row(User, guardian.id).status)
    _require_remaining_attempts(guardian)
    try:
        link, profile = _lock_open_invite(guardian, request.code)
    except (InviteCodeUnknownError, InviteCodeUsedError, InviteCodeExpiredError):
        db.session.add(InviteCodeAttempt(guardian_id=guardian.id))
        # The request fails, and its rollback would discard the attempt.
        commit_transaction()
        raise
    _validate_new_candidate(guardian, profile)

    with publish_link_change(profile):
        link.status = GuardianLinkStatus.ACTIVE
        link.guardian_id = guardian.id
        link.relationship = request.relationship
        link.linked_at = get_current_time()
    emit_event([guardian.id], GuardianLinkUpdateEvent())
    send_notification(profile, NotificationKind.GUARDIAN_LINKED, guardian_id=guardian.id)
    return link, profile


def _require_remaining_attempts(guardian: User) -> None:
    is_own_attempt = InviteCodeAttempt.guardian_id == guardian.id
    cutoff = get_current_time() - ATTEMPT_WINDOW
    db.session.execute(
        delete(InviteCodeAttempt).where(is_own_attempt, InviteCodeAttempt.created_at <= cutoff)
    )
    statement = select(func.count(InviteCodeAttempt.id)).where(is_own_attempt)
    if db.session.execute(statement).scalar_one() >= MAX_ATTEMPTS_PER_WINDOW:
        raise InviteCodeAttemptLimitError


def _lock_open_invite(guardian: User, code: str) -> tuple[GuardianLink, Profile]:
    link = db.session.scalar(select(GuardianLink).filter_by(code=code))
    if link is None:
        raise InviteCodeUnknownError
    profile = lock_row(Profile, link.candidate_id)
    link = lock_row(GuardianLink, link.id)
    if profile.account_status is not AccountStatus.ACTIVE:
        raise InviteCodeUnknownError
    if link.status is GuardianLinkStatus.ACTIVE and link.guardian_id == guardian.id:
        raise GuardianAlreadyLinkedError
    if link.linked_at is not None:
        raise InviteCodeUsedError
    if link.status is not GuardianLinkStatus.OPEN or link.expires_at <= get_current_time():
        raise InviteCodeExpiredError
    return link, profile


def _validate_new_candidate(guardian: User, profile: Profile) -> None:
    linked_profiles = [linked_profile for _, linked_profile in list_candidate_links(guardian)]
    if profile in linked_profiles:
        raise GuardianAlreadyLinkedError
    if len(linked_profiles) >= MAX_CANDIDATE_COUNT:
        raise CandidateLimitError(limit=MAX_CANDIDATE_COUNT)
