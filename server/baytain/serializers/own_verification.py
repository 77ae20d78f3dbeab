from baytain.models.profiles import Profile
from baytain.models.verification import (
    VerificationStatus,
)
from baytain.schemas.own_verification import OwnVerification, VerificationStage


def serialize_own_verification(profile: Profile) -> OwnVerification:
    submission = profile.submissions[0] if profile.submissions else None
    stage = get_verification_stage(profile)
    return OwnVerification(
        stage=stage,
        submitted_at=submission.submitted_at if submission else None,
        files_erased_at=submission.decided_at if submission else None,
        reject_reason=profile.reject_reason,
        reject_note=submission.note if submission and stage is VerificationStage.REJECTED else None,
    )


def get_verification_stage(profile: Profile) -> VerificationStage:
    match profile.verification:
        case VerificationStatus.NONE:
            return VerificationStage.NOT_STARTED
        case VerificationStatus.PENDING:
            if profile.pending_submission is not None:
                return VerificationStage.IN_REVIEW
            return VerificationStage.RESUBMISSION_REQUIRED
        case VerificationStatus.VERIFIED:
            return VerificationStage.VERIFIED
        case VerificationStatus.REJECTED:
            return VerificationStage.REJECTED
