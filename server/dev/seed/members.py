from datetime import date, timedelta

from baytain.clock import get_current_time
from baytain.models.accounts import User
from baytain.models.notifications import NotificationKind
from baytain.models.profiles import Profile
from baytain.models.verification import (
    RejectReason,
    SubmissionStatus,
    VerificationStatus,
    VerificationSubmission,
)
from dev.factories.members import create_candidate
from dev.factories.photos import PORTRAIT_DIRECTORY, create_photo, create_submission
from dev.factories.purchases import create_purchase
from dev.factories.rows import insert_row
from dev.seed.notifications import seed_notification
from dev.seed.records import MemberRecord, get_past_time, read_member_records

REVIEW_DURATION = timedelta(hours=6)
REJECTION_NOTE = "Glare hides the date of birth. Please try again away from direct light."


def seed_members(reviewer: User) -> dict[str, Profile]:
    """Create the candidates and return their profiles by table name."""
    profiles = {}
    for index, (name, record) in enumerate(read_member_records().items()):
        profile = create_candidate(
            **record.model_dump(),
            dob=_calculate_birth_date(record.age, days_since_birthday=10 + index * 5),
            last_active_at=get_past_time(1 + index),
        )
        profile.user.phone_or_email = record.email or f"{name}@example.com"
        profile.user.created_at = profile.updated_at = get_past_time(record.submitted_hours_ago)
        _seed_photos(profile, record.portrait)
        _seed_verification(profile, record, reviewer)
        if record.is_premium:
            create_purchase(profile.user)
        profiles[name] = profile
    return profiles


def _calculate_birth_date(age: int, days_since_birthday: int) -> date:
    return get_current_time().date() - timedelta(days=age * 365.25 + days_since_birthday)


def _seed_photos(profile: Profile, portrait_name: str) -> None:
    variant_names = sorted(path.stem for path in PORTRAIT_DIRECTORY.glob(f"{portrait_name}-*"))
    for order, name in enumerate([portrait_name, *variant_names]):
        create_photo(profile, name, order)


def _seed_verification(profile: Profile, record: MemberRecord, reviewer: User) -> None:
    submitted_at = get_past_time(record.submitted_hours_ago)
    if record.verification is VerificationStatus.PENDING:
        create_submission(profile, record.portrait, submitted_at=submitted_at)
        return

    decided_at = submitted_at + REVIEW_DURATION
    submission = VerificationSubmission(
        profile_id=profile.id,
        reviewer_id=reviewer.id,
        submitted_at=submitted_at,
        decided_at=decided_at,
    )
    if record.verification is VerificationStatus.VERIFIED:
        submission.status = SubmissionStatus.APPROVED
        profile.first_verified_at = decided_at
        seed_notification(profile, NotificationKind.VERIFICATION_APPROVED, decided_at)
    else:
        submission.status = SubmissionStatus.REJECTED
        submission.reason = profile.reject_reason = RejectReason.IMAGE_UNREADABLE
        submission.note = REJECTION_NOTE
        seed_notification(profile, NotificationKind.VERIFICATION_REJECTED, decided_at)
    insert_row(submission)
