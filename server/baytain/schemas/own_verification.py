from datetime import datetime
from enum import StrEnum, auto

from pydantic import Field

from baytain.models.verification import RejectReason
from baytain.schemas.common import Schema
from baytain.schemas.uploads import UploadedFile


class VerificationStage(StrEnum):
    NOT_STARTED = auto()
    # The name or birth date changed after an approval, and no new ID has been uploaded.
    RESUBMISSION_REQUIRED = auto()
    IN_REVIEW = auto()
    VERIFIED = auto()
    REJECTED = auto()


class VerificationForm(Schema):
    id_image: UploadedFile
    selfie: UploadedFile


class OwnVerification(Schema):
    stage: VerificationStage
    submitted_at: datetime | None
    files_erased_at: datetime | None = Field(description="Of the latest ID photo and selfie.")
    reject_reason: RejectReason | None = Field(
        description="Null in the rejected stage if the submission expired without a decision."
    )
    reject_note: str | None
