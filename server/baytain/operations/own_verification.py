"""The member's side of verification."""

from sqlalchemy import select

from baytain.database import db
from baytain.errors.own_verification import AlreadyVerifiedError, PhotoRequiredError
from baytain.models.profiles import Profile
from baytain.models.verification import (
    SubmissionStatus,
    VerificationStatus,
    VerificationSubmission,
)
from baytain.operations.locks import lock_own_profile
from baytain.operations.own_profile import require_complete_profile
from baytain.operations.photos import list_photos
from baytain.operations.stored_files import store_files
from baytain.policies.actors import Actor
from baytain.realtime.publishing import emit_profile_event
from baytain.schemas.me import AccountUpdateEvent


def submit_verification(actor: Actor, id_image: bytes, selfie: bytes) -> VerificationSubmission:
    """Queue actor.profile for review. A retry returns the submission that is already pending."""
    profile = lock_own_profile(actor)
    if profile.verification is VerificationStatus.VERIFIED:
        raise AlreadyVerifiedError
    require_complete_profile(profile)
    if not list_photos(profile.id):
        raise PhotoRequiredError

    submission = find_latest_submission(profile)
    if submission is None or submission.status is not SubmissionStatus.PENDING:
        id_image_key, selfie_key = store_files([id_image, selfie])
        submission = VerificationSubmission(
            profile_id=profile.id, id_image_key=id_image_key, selfie_key=selfie_key
        )
        db.session.add(submission)
        db.session.flush()
    profile.verification = VerificationStatus.PENDING
    profile.reject_reason = None
    emit_profile_event(profile, AccountUpdateEvent())
    return submission


def find_latest_submission(profile: Profile) -> VerificationSubmission | None:
    """Return the pending submission of profile, or else the one that was decided last."""
    return db.session.scalar(
        select(VerificationSubmission)
        .filter_by(profile_id=profile.id)
        .order_by(VerificationSubmission.decided_at.desc().nulls_first())
        .limit(1)
    )
