"""The typed content of the files in data/. A record refers to a member by its table name."""

import tomllib
from datetime import datetime, timedelta
from pathlib import Path

from pydantic import BaseModel, ConfigDict, Field, TypeAdapter

from baytain.clock import get_current_time
from baytain.models.guardians import GuardianAction
from baytain.models.interests import InterestStatus
from baytain.models.photo_requests import PhotoRequestStatus
from baytain.models.profile_options import (
    Beard,
    Gender,
    Hijab,
    MaritalHistory,
    PhotoVisibility,
    Prayer,
    Sect,
)
from baytain.models.reports import ReportReason
from baytain.models.value_tags import ValueTag
from baytain.models.verification import VerificationStatus

DATA_DIRECTORY = Path(__file__).parent / "data"


class Record(BaseModel):
    model_config = ConfigDict(extra="forbid")


class MemberRecord(Record):
    """The fields that model_dump returns are the arguments of create_candidate."""

    email: str | None = Field(None, exclude=True)
    portrait: str = Field(exclude=True)
    age: int = Field(exclude=True)
    submitted_hours_ago: float = Field(900, exclude=True)

    display_name: str
    gender: Gender
    city: str
    country: str
    sect: Sect
    prayer: Prayer
    hijab: Hijab | None = None
    beard: Beard | None = None
    marital_history: MaritalHistory
    education: str
    occupation: str
    values: list[ValueTag]
    about: str
    pref_age_min: int
    pref_age_max: int
    pref_countries: list[str]
    photo_visibility: PhotoVisibility
    verification: VerificationStatus = VerificationStatus.VERIFIED
    locked: bool = False
    guardian_chat_access: bool = False
    is_premium: bool = False


class TimedRecord(Record):
    hours_ago: float

    @property
    def created_at(self) -> datetime:
        return get_past_time(self.hours_ago)


class MessageRecord(TimedRecord):
    sender: str
    body: str


class InterestRecord(TimedRecord):
    sender: str
    recipient: str
    status: InterestStatus = InterestStatus.PENDING
    note: str = ""
    is_by_guardian: bool = False
    read_hours_ago: float | None = None
    responded_hours_ago: float | None = None
    messages: list[MessageRecord] = []
    unread_count: int = 0


class PhotoRequestRecord(TimedRecord):
    requester: str
    owner: str
    status: PhotoRequestStatus


class ShortlistRecord(TimedRecord):
    owner: str
    listed: str
    is_by_guardian: bool = False


class BlockRecord(TimedRecord):
    blocker: str
    blocked: str


class ReportRecord(TimedRecord):
    reporter: str
    target: str
    reason: ReportReason
    text: str


class GuardianActivityRecord(TimedRecord):
    candidate: str
    action: GuardianAction
    other: str | None = None
    changed_fields: list[str] = []


class GuardianRecord(Record):
    email: str
    display_name: str
    candidates: list[str]
    linked_hours_ago: float
    activities: list[GuardianActivityRecord]


class ActivityRecords(Record):
    guardian: GuardianRecord
    interests: list[InterestRecord]
    photo_requests: list[PhotoRequestRecord]
    shortlist_entries: list[ShortlistRecord]
    blocks: list[BlockRecord]
    reports: list[ReportRecord]


def read_member_records() -> dict[str, MemberRecord]:
    tables = _read_data_file("women.toml") | _read_data_file("men.toml")
    return TypeAdapter(dict[str, MemberRecord]).validate_python(tables)


def read_activity_records() -> ActivityRecords:
    return ActivityRecords.model_validate(_read_data_file("activity.toml"))


def get_past_time(hours_ago: float) -> datetime:
    return get_current_time() - timedelta(hours=hours_ago)


def _read_data_file(file_name: str) -> dict[str, object]:
    return tomllib.loads((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))
