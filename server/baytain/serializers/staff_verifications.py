from baytain.models.accounts import User
from baytain.models.profiles import Profile
from baytain.schemas.staff_verifications import (
    ReviewedIdentity,
    VerificationReview,
)
from baytain.serializers.staff_accounts import serialize_staff_photos
from baytain.signed_urls import UrlClaims, create_signed_url


def serialize_review(profile: Profile, reviewer: User) -> VerificationReview:
    """Describe the pending submission of profile, with signed URLs for reviewer."""
    submission, *earlier_submissions = profile.submissions
    claims = UrlClaims(submission.id, reviewer.id)
    return VerificationReview(
        id=submission.id,
        identity=ReviewedIdentity.model_validate(profile),
        age=profile.age,
        country=profile.country,
        submitted_at=submission.submitted_at,
        is_reverification=profile.first_verified_at is not None,
        previous_reject_reason=earlier_submissions[0].reason if earlier_submissions else None,
        id_image_url=create_signed_url("id-images", claims),
        selfie_url=create_signed_url("selfies", claims),
        photos=serialize_staff_photos(profile, reviewer),
    )
