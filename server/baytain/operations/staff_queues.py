from uuid import UUID

from sqlalchemy import Select, select

from baytain.database import db
from baytain.pagination import build_capped_count
from baytain.schemas.staff_queues import QueueSize

MAX_QUEUE_COUNT = 200


def get_queue_size(item_ids: Select[UUID]) -> QueueSize:
    statement = select(build_capped_count(item_ids, MAX_QUEUE_COUNT + 1))
    row_count = db.session.execute(statement).scalar_one()
    return QueueSize(count=min(row_count, MAX_QUEUE_COUNT), is_capped=row_count > MAX_QUEUE_COUNT)
