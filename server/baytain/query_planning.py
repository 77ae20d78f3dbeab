"""Controls whether PostgreSQL reuses the plan of a statement that psycopg has prepared."""

from collections.abc import Sequence
from enum import StrEnum
from typing import Any
from uuid import UUID

from psycopg import Cursor
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Engine,
    Executable,
    ExecutionContext,
    Uuid,
    bindparam,
    cast,
    event,
    literal_column,
    select,
)


def build_id_array_parameter(name: str) -> ColumnElement[Sequence[UUID]]:
    """Return a bound uuid[] whose length the subquery hides from PostgreSQL's planner.

    With a visible length below 10, PostgreSQL rejects its cached plan and plans each execution.
    """
    array_type = ARRAY(Uuid())
    return cast(select(bindparam(name, type_=array_type)).scalar_subquery(), array_type)


def inline_constant(value: StrEnum) -> ColumnElement[str]:
    """Render value as a literal. A cached plan cannot match a parameter to a partial index."""
    return literal_column(f"'{value}'")


def disable_plan_caching(statement: Executable) -> Executable:
    """Make PostgreSQL plan each execution of statement for its parameter values."""
    return statement.execution_options(prepare=False)


@event.listens_for(Engine, "do_execute")
def _execute_without_preparing(
    cursor: Cursor[Any], statement: str, parameters: dict[str, Any], context: ExecutionContext
) -> bool:
    """SQLAlchemy does not pass prepare to psycopg. Return whether statement was executed here."""
    if context.execution_options.get("prepare", True):
        return False
    cursor.execute(statement, parameters, prepare=False)
    return True
