from pydantic import Field

from baytain.schemas.common import Schema


class QueueSize(Schema):
    count: int
    is_capped: bool = Field(description="If true, more than count items are waiting.")


class QueuePage(Schema):
    next_cursor: str | None
    queue_size: QueueSize
