from uuid import UUID

from sqlalchemy import Select, func, select

from baytain.database import db
from baytain.schemas.staff_queues import QueueSize

MAX_QUEUE_COUNT = 200


def get_queue_size(item_ids: Select[UUID]) -> QueueSize:
    """Count item_ids up to MAX_QUEUE_COUNT, so that the cost does not grow with the queue."""
    subquery = item_ids.limit(MAX_QUEUE_COUNT + 1).subquery()
    row_count = db.session.execute(select(func.count()).select_from(subquery)).scalar_one()
    return QueueSize(count=min(row_count, MAX_QUEUE_COUNT), is_capped=row_count > MAX_QUEUE_COUNT)
