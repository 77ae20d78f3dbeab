from sqlalchemy import literal, select, text

from baytain.database import db
from baytain.query_planning import disable_plan_caching


def test_statement_without_plan_caching_is_never_prepared(app):
    for _ in range(10):
        db.session.execute(select(literal(1).label("default_plan")))
        db.session.execute(disable_plan_caching(select(literal(1).label("uncached_plan"))))

    prepared_sql = " ".join(
        db.session.scalars(text("SELECT statement FROM pg_prepared_statements"))
    )

    assert "default_plan" in prepared_sql
    assert "uncached_plan" not in prepared_sql
