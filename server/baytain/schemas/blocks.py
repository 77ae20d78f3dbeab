from datetime import datetime
from uuid import UUID

from pydantic import Field

from baytain.schemas.common import Schema


class BlockedMember(Schema):
    id: UUID = Field(description="The id of the blocked profile.")
    display_name: str | None = Field(
        description="The name that the blocker could see when blocking. Null after deletion."
    )
    blocked_at: datetime


class BlockedMemberPage(Schema):
    items: list[BlockedMember]
    next_cursor: str | None
