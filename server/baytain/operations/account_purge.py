"""The scheduled job that erases a deleted account: first its images, then its rows."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, delete, exists, select, update

from baytain.clock import get_current_time
from baytain.database import db
from baytain.models.accounts import User
from baytain.models.photos import Photo
from baytain.models.profiles import AccountStatus, Profile
from baytain.models.reports import Report, ReportedMessage, ReportStatus
from baytain.models.verification import VerificationSubmission
from baytain.operations.due_rows import process_due_rows
from baytain.operations.locks import acquire_advisory_lock
from baytain.operations.stored_files import delete_files_after_commit

PURGE_DELAY = timedelta(days=7)

SUBMISSION_HAS_FILES = VerificationSubmission.id_image_key.is_not(None)


def purge_deleted_accounts() -> None:
    # As two simultaneous jobs, each step would skip the accounts that the other has locked.
    _erase_remaining_images()
    _purge_due_accounts()


def _erase_remaining_images() -> None:
    has_images = exists().where(Photo.profile_id == Profile.id) | exists().where(
        VerificationSubmission.profile_id == Profile.id, SUBMISSION_HAS_FILES
    )
    due_users = _select_deleted_users().where(User.profile.has(has_images))
    process_due_rows(
        due_users, lambda user_ids: _erase_images(_lock_profiles(user_ids)), batch_size=1
    )


def _purge_due_accounts() -> None:
    cutoff = get_current_time() - PURGE_DELAY
    due_users = _select_deleted_users().where(User.deletion_requested_at <= cutoff)
    process_due_rows(due_users, _purge_users, batch_size=1)


def _select_deleted_users() -> Select[datetime | None, UUID]:
    return select(User.deletion_requested_at, User.id).where(User.status == AccountStatus.DELETING)


def _lock_profiles(user_ids: list[UUID]) -> list[UUID]:
    statement = select(Profile.id).where(Profile.user_id.in_(user_ids)).order_by(Profile.id)
    return list(db.session.scalars(statement.with_for_update()))


def _purge_users(user_ids: list[UUID]) -> None:
    # A cascade has no lock order, so two schedulers that purge related accounts would deadlock.
    acquire_advisory_lock("account-purge")
    profile_ids = _lock_profiles(user_ids)
    _erase_images(profile_ids)
    _redact_reports(user_ids, profile_ids)
    # Every other table references the member by a foreign key that cascades or is set to null.
    db.session.execute(delete(User).where(User.id.in_(user_ids)))


def _erase_images(profile_ids: list[UUID]) -> None:
    photo_keys = db.session.execute(
        delete(Photo)
        .where(Photo.profile_id.in_(profile_ids))
        .returning(Photo.storage_key, Photo.card_storage_key)
    ).all()
    submission_keys = db.session.execute(
        delete(VerificationSubmission)
        .where(VerificationSubmission.profile_id.in_(profile_ids), SUBMISSION_HAS_FILES)
        .returning(VerificationSubmission.id_image_key, VerificationSubmission.selfie_key)
    ).all()
    delete_files_after_commit(
        [key for row in [*photo_keys, *submission_keys] for key in row if key]
    )


def _redact_reports(user_ids: list[UUID], profile_ids: list[UUID]) -> None:
    """Delete the resolved reports about the members; reduce their other reports to a reference."""
    is_about_member = Report.target_profile_id.in_(profile_ids)
    db.session.execute(delete(Report).where(is_about_member, Report.status != ReportStatus.OPEN))
    report_ids = db.session.scalars(
        update(Report)
        .where(is_about_member | Report.reporter_user_id.in_(user_ids))
        .values(reporter_user_id=None, client_id=None, reason=None, text=None)
        .returning(Report.id)
    ).all()
    db.session.execute(delete(ReportedMessage).where(ReportedMessage.report_id.in_(report_ids)))
