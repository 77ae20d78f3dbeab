from datetime import datetime
from uuid import UUID

from pydantic import Field

from baytain.models.photos import MAX_PHOTO_COUNT
from baytain.models.reports import ReportReason, ReportStatus
from baytain.schemas.common import Schema
from baytain.schemas.staff_accounts import StaffAccount
from baytain.schemas.staff_queues import QueuePage


class ReportQueueItem(Schema):
    id: UUID
    reason: ReportReason | None
    target_name: str | None = Field(description="Null if the reported account was deleted.")
    created_at: datetime


class ReportQueuePage(QueuePage):
    items: list[ReportQueueItem]


class ReportSummary(Schema):
    id: UUID
    status: ReportStatus
    reason: ReportReason | None = Field(description="Null after either party was purged.")
    text: str | None
    created_at: datetime


class Reporter(Schema):
    display_name: str
    is_guardian: bool


class AttachedMessage(Schema):
    id: UUID
    is_from_target: bool
    body: str
    sent_at: datetime


class ReportDetails(ReportSummary):
    reporter: Reporter | None = Field(description="Null if that account was deleted.")
    target: StaffAccount | None = Field(description="Null if that account was deleted.")
    messages: list[AttachedMessage]
    other_reports: list[ReportSummary] = Field(description="The latest about the same member.")


class RemovePhotosRequest(Schema):
    photo_ids: set[UUID] = Field(min_length=1, max_length=MAX_PHOTO_COUNT)
