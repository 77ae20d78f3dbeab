"""The database session and the transaction of one request, socket event or job step."""

import logging
from collections.abc import Callable, Sequence
from enum import StrEnum
from typing import Any
from uuid import UUID

from flask_sqlalchemy import SQLAlchemy
from psycopg import Cursor
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Engine,
    ExecutionContext,
    Uuid,
    bindparam,
    cast,
    event,
    literal_column,
    select,
)

from baytain.models.base import Model

logger = logging.getLogger(__name__)

db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})

SIDE_EFFECTS_KEY = "side_effects"
# Shorter than the app's 15 s request timeout, so that the app receives the server's error.
DATABASE_TIMEOUT_SECONDS = 10


def build_engine_options(pool_size: int) -> dict[str, object]:
    """There is no pre-ping: the first statement on a lost connection renews the whole pool."""
    return {
        "connect_args": {
            "connect_timeout": DATABASE_TIMEOUT_SECONDS,
            # PostgreSQL starts its JIT compiler by estimated cost, which grows with the tables.
            "options": "-c timezone=UTC -c jit=off",
            "tcp_user_timeout": DATABASE_TIMEOUT_SECONDS * 1000,
        },
        # Statement parameters hold personal data, which must not reach the logs.
        "hide_parameters": True,
        # An overflow connection closes after one transaction, which slows a busy worker further.
        "max_overflow": 0,
        "pool_size": pool_size,
        "pool_timeout": DATABASE_TIMEOUT_SECONDS,
    }


@event.listens_for(Engine, "do_execute")
def execute_without_preparing(
    cursor: Cursor[Any], statement: str, parameters: dict[str, Any], context: ExecutionContext
) -> bool:
    """Implement the execution option prepare=False, which makes PostgreSQL plan each execution.

    psycopg prepares a repeated statement, whose cached plan then ignores its parameter values.
    """
    if context.execution_options.get("prepare", True):
        return False
    cursor.execute(statement, parameters, prepare=False)
    return True


def build_id_array_parameter(name: str) -> ColumnElement[Sequence[UUID]]:
    """Return a bound uuid[] whose length the subquery hides from PostgreSQL's planner.

    With a visible length below 10, PostgreSQL rejects its cached plan and plans each execution.
    """
    array_type = ARRAY(Uuid())
    return cast(select(bindparam(name, type_=array_type)).scalar_subquery(), array_type)


def inline_constant(value: StrEnum) -> ColumnElement[str]:
    """Render value as a literal. A cached plan cannot match a parameter to a partial index."""
    return literal_column(f"'{value}'")


def run_after_commit(side_effect: Callable[[], object]) -> None:
    """Schedule side_effect for after the commit. A rollback discards it."""
    db.session.info.setdefault(SIDE_EFFECTS_KEY, []).append(side_effect)


def commit_transaction() -> None:
    db.session.commit()
    for side_effect in db.session.info.pop(SIDE_EFFECTS_KEY, []):
        try:
            side_effect()
        except Exception:
            # The transaction is committed, so the caller must still receive its result.
            logger.exception("Side effect failed after commit")


def roll_back_transaction() -> None:
    db.session.rollback()
    db.session.info.pop(SIDE_EFFECTS_KEY, None)
