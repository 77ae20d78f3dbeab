from sqlalchemy import select

from baytain.database import db
from baytain.models.profiles import Profile
from baytain.models.verification import RejectReason, SubmissionStatus, VerificationSubmission
from baytain.operations.verification_queue import Review
from baytain.schemas.staff_verifications import (
    NextReviewResponse,
    ReviewedIdentity,
    VerificationReview,
)
from baytain.serializers.staff_accounts import serialize_staff_photos
from baytain.signed_urls import UrlClaims, create_signed_url


def serialize_review(review: Review) -> VerificationReview:
    submission, profile = review.submission, review.profile
    claims = UrlClaims(submission.id, review.reviewer.id)
    return VerificationReview(
        id=submission.id,
        identity=ReviewedIdentity.model_validate(profile),
        age=profile.age,
        country=profile.country,
        submitted_at=submission.submitted_at,
        is_reverification=profile.first_verified_at is not None,
        previous_reject_reason=_find_previous_reject_reason(profile),
        id_image_url=create_signed_url("id-images", claims),
        selfie_url=create_signed_url("selfies", claims),
        photos=serialize_staff_photos(profile, review.reviewer),
    )


def serialize_next_review(review: Review | None) -> NextReviewResponse:
    return NextReviewResponse(next_review=serialize_review(review) if review else None)


def _find_previous_reject_reason(profile: Profile) -> RejectReason | None:
    return db.session.scalar(
        select(VerificationSubmission.reason)
        .where(
            VerificationSubmission.profile_id == profile.id,
            VerificationSubmission.status != SubmissionStatus.PENDING,
        )
        .order_by(VerificationSubmission.submitted_at.desc())
        .limit(1)
    )
