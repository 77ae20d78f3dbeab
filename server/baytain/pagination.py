"""Keyset pagination. Cursors are encrypted because a sort key can be private data."""

from base64 import urlsafe_b64encode
from dataclasses import dataclass
from datetime import datetime
from typing import Generic, TypeVar
from uuid import UUID

from cryptography.fernet import Fernet, InvalidToken
from pydantic import BaseModel, ValidationError
from sqlalchemy import ScalarSelect, Select, SQLColumnExpression, func, select, tuple_

from baytain.context import derive_key
from baytain.database import db
from baytain.errors.common import InvalidCursorError
from baytain.schemas.common import PageQuery

RowType = TypeVar("RowType")
SortKeyType = TypeVar("SortKeyType", bound=BaseModel)


@dataclass(frozen=True)
class Page(Generic[RowType]):
    rows: list[RowType]
    next_cursor: str | None


class TimestampSortKey(BaseModel):
    timestamp: datetime
    id: UUID


def fetch_page(
    statement: Select[RowType],
    timestamp_column: SQLColumnExpression[datetime | None],
    id_column: SQLColumnExpression[UUID],
    page_query: PageQuery,
    *,
    is_ascending: bool = False,
) -> Page[RowType]:
    """Return one page of statement, ordered by (timestamp_column, id_column).

    A long list needs an index that ends with both columns, or PostgreSQL sorts all of its rows.
    """
    sort_columns = (timestamp_column, id_column)
    if page_query.cursor is not None:
        sort_key = decode_cursor(page_query.cursor, TimestampSortKey)
        row_key, cursor_key = tuple_(*sort_columns), (sort_key.timestamp, sort_key.id)
        statement = statement.where(row_key > cursor_key if is_ascending else row_key < cursor_key)

    results = db.session.execute(
        statement.add_columns(*sort_columns)
        .order_by(*(column.asc() if is_ascending else column.desc() for column in sort_columns))
        .limit(page_query.page_size + 1)
    ).all()

    rows = [row for row, _, _ in results[: page_query.page_size]]
    if len(results) == len(rows):
        return Page(rows, next_cursor=None)
    _, last_timestamp, last_id = results[len(rows) - 1]
    return Page(rows, encode_cursor(TimestampSortKey(timestamp=last_timestamp, id=last_id)))


def build_capped_count(row_ids: Select[UUID], max_count: int) -> ScalarSelect[int]:
    """Count row_ids up to max_count, so that the cost does not grow with their number."""
    return select(func.count()).select_from(row_ids.limit(max_count).subquery()).scalar_subquery()


def encode_cursor(sort_key: BaseModel) -> str:
    return _create_cipher().encrypt(sort_key.model_dump_json().encode()).decode()


def decode_cursor(cursor: str, sort_key_type: type[SortKeyType]) -> SortKeyType:
    try:
        return sort_key_type.model_validate_json(_create_cipher().decrypt(cursor.encode()))
    except (InvalidToken, ValidationError) as error:
        raise InvalidCursorError from error


def _create_cipher() -> Fernet:
    return Fernet(urlsafe_b64encode(derive_key("cursor")))
