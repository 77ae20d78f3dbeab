import pytest
from sqlalchemy import literal, select, text

from baytain.database import db


@pytest.mark.parametrize(("can_prepare", "expected_count"), [(True, 1), (False, 0)])
def test_prepare_option_decides_whether_repeated_statement_is_prepared(
    app, can_prepare, expected_count
):
    label = f"prepare_option_{expected_count}"
    statement = select(literal(1).label(label)).execution_options(prepare=can_prepare)

    for _ in range(10):
        db.session.execute(statement)

    prepared_statements = db.session.scalars(text("SELECT statement FROM pg_prepared_statements"))
    assert sum(label in sql for sql in prepared_statements) == expected_count
