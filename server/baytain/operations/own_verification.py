"""The member's side of verification."""

from baytain.database import db
from baytain.errors.own_verification import AlreadyVerifiedError, PhotoRequiredError
from baytain.models.verification import (
    VerificationStatus,
    VerificationSubmission,
)
from baytain.operations.locks import lock_own_profile
from baytain.operations.own_profile import require_complete_profile
from baytain.operations.stored_files import store_files
from baytain.policies.actors import Actor
from baytain.realtime.publishing import emit_profile_event
from baytain.schemas.me import AccountUpdateEvent


def submit_verification(actor: Actor, id_image: bytes, selfie: bytes) -> None:
    """Queue actor.profile for review. A retry keeps the submission that is already pending."""
    profile = lock_own_profile(actor)
    if profile.verification is VerificationStatus.VERIFIED:
        raise AlreadyVerifiedError
    require_complete_profile(profile)
    if not profile.photos:
        raise PhotoRequiredError

    if profile.pending_submission is None:
        id_image_key, selfie_key = store_files([id_image, selfie])
        submission = VerificationSubmission(id_image_key=id_image_key, selfie_key=selfie_key)
        profile.submissions.insert(0, submission)
        db.session.flush()
    profile.verification = VerificationStatus.PENDING
    profile.reject_reason = None
    emit_profile_event(profile, AccountUpdateEvent())
