"""Account lookup, and the staff block. A block deletes nothing, so that it can be reversed."""

from contextlib import ExitStack
from uuid import UUID

from sqlalchemy import func, select

from baytain.database import db
from baytain.errors.common import NotFoundError
from baytain.errors.staff import StaffAccountProtectedError
from baytain.models.accounts import Role, User
from baytain.models.audit import AuditAction
from baytain.models.profiles import AccountStatus, Profile
from baytain.models.reports import Report
from baytain.operations.audit_log import record_staff_action
from baytain.operations.conversation_state import emit_conversation_updates
from baytain.operations.guardian_links import lock_candidates, publish_link_change
from baytain.operations.linked_candidates import list_candidate_links
from baytain.operations.locks import lock_row
from baytain.operations.profile_access_events import emit_profile_access_event
from baytain.operations.users import find_user
from baytain.policies.actors import select_guardian_ids
from baytain.policies.staff_access import can_change_account_status
from baytain.realtime.publishing import emit_event
from baytain.schemas.guardians import GuardianLinkUpdateEvent, GuardianUnlinkEvent
from baytain.schemas.me import AccountUpdateEvent
from baytain.schemas.staff_accounts import StaffAccount
from baytain.serializers.staff_accounts import serialize_staff_account


def find_account(staff: User, identifier: str) -> StaffAccount | None:
    user = find_user(identifier)
    if user is None:
        record_staff_action(staff, AuditAction.ACCOUNT_NOT_FOUND, member_user_id=None)
        return None
    record_staff_action(staff, AuditAction.ACCOUNT_VIEWED, user.id)
    return load_account(staff, user)


def block_account(staff: User, user_id: UUID, report_id: UUID | None = None) -> StaffAccount:
    user = _change_status(user_id, AccountStatus.BLOCKED)
    record_staff_action(staff, AuditAction.ACCOUNT_BLOCKED, user.id, report_id=report_id)
    return load_account(staff, user)


def unblock_account(staff: User, user_id: UUID) -> StaffAccount:
    user = _change_status(user_id, AccountStatus.ACTIVE)
    record_staff_action(staff, AuditAction.ACCOUNT_UNBLOCKED, user.id)
    return load_account(staff, user)


def load_account(staff: User, user: User) -> StaffAccount:
    """Return user as staff see it. The caller must write the audit record."""
    report_count = db.session.execute(
        select(func.count(Report.id))
        .join(Profile, Profile.id == Report.target_profile_id)
        .where(Profile.user_id == user.id)
    ).scalar_one()
    return serialize_staff_account(user, staff, report_count)


def _change_status(user_id: UUID, status: AccountStatus) -> User:
    user = lock_row(User, user_id)
    if not can_change_account_status(user):
        raise StaffAccountProtectedError if user.role is Role.STAFF else NotFoundError
    if user.status is status:
        return user
    if user.profile is not None:
        _change_candidate_status(lock_row(Profile, user.profile.id), status)
    elif user.role is Role.GUARDIAN:
        _change_guardian_status(user, status)
    else:
        user.set_status(status)
    emit_event([user.id], AccountUpdateEvent())
    return user


def _change_candidate_status(profile: Profile, status: AccountStatus) -> None:
    guardian_ids = db.session.scalars(select_guardian_ids(profile.id)).all()
    if status is AccountStatus.BLOCKED:
        emit_profile_access_event(profile)
        profile.user.set_status(status)
        emit_event(guardian_ids, GuardianUnlinkEvent(profile_id=profile.id))
    else:
        profile.user.set_status(status)
        emit_profile_access_event(profile)
        emit_event(guardian_ids, GuardianLinkUpdateEvent())
    emit_conversation_updates(profile)


def _change_guardian_status(guardian: User, status: AccountStatus) -> None:
    candidate_ids = [profile.id for _, profile in list_candidate_links(guardian)]
    with ExitStack() as link_changes:
        for profile in lock_candidates(candidate_ids):
            link_changes.enter_context(publish_link_change(profile))
        guardian.set_status(status)
