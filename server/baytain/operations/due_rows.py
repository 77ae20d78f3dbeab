"""The loop that the scheduled jobs share."""

import logging
from collections.abc import Callable
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, tuple_

from baytain.database import commit_transaction, db, roll_back_transaction

logger = logging.getLogger(__name__)

BATCH_SIZE = 1000


def process_due_rows(
    due_rows: Select[datetime, UUID] | Select[datetime | None, UUID],
    process_batch: Callable[[list[UUID]], object],
    batch_size: int = BATCH_SIZE,
) -> None:
    """Lock due_rows, oldest first, and pass each batch of ids to process_batch in a transaction.

    due_rows selects an indexed timestamp and the id. A row that is locked, or for which
    process_batch raises, is left for the next run.
    """
    sort_columns = list(due_rows.selected_columns)
    statement = due_rows.order_by(*sort_columns).with_for_update(skip_locked=True)
    remaining_rows = statement
    while rows := db.session.execute(remaining_rows.limit(batch_size)).all():
        row_ids = [row_id for _, row_id in rows]
        try:
            process_batch(row_ids)
            commit_transaction()
        except Exception:
            roll_back_transaction()
            if len(row_ids) > 1:
                # Smaller batches isolate the failing row.
                batch_size = len(row_ids) // 2
                continue
            logger.exception("Scheduled job failed for row %s", row_ids[0])
        remaining_rows = statement.where(tuple_(*sort_columns) > tuple(rows[-1]))
    commit_transaction()
