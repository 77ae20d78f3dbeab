from typing import Annotated
from uuid import UUID

from pydantic import Field

from baytain.models.reports import ReportReason
from baytain.schemas.common import ClientId, Schema
from baytain.schemas.text import MULTILINE

MAX_REPORT_TEXT_LENGTH = 500


class SubmitReportRequest(Schema):
    client_id: ClientId
    target_profile_id: UUID
    reason: ReportReason
    text: Annotated[str, Field(max_length=MAX_REPORT_TEXT_LENGTH), MULTILINE] = ""
    interest_id: UUID | None = Field(None, description="The chat whose messages are attached.")
