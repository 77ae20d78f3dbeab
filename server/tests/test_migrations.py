import os

import pytest
from alembic import command
from sqlalchemy import NullPool, create_engine, inspect, text

from baytain.database import db
from baytain.models.base import Model
from dev.database import (
    create_alembic_config,
    create_database_if_missing,
    drop_database,
    get_database_url,
)

# Alembic's own comparison ignores check constraints and the conditions of partial indexes.
SCHEMA_STATEMENT = text("""
    SELECT tablename::text, indexdef FROM pg_indexes WHERE schemaname = 'public'
    UNION SELECT conrelid::regclass::text, concat_ws(' ', conname, pg_get_constraintdef(oid))
    FROM pg_constraint WHERE connamespace = 'public'::regnamespace
    UNION SELECT table_name::text, concat_ws(
        ' ', column_name, udt_name, character_maximum_length, numeric_precision, numeric_scale,
        is_nullable, is_identity, column_default, generation_expression
    )
    FROM information_schema.columns WHERE table_schema = 'public'
""")


@pytest.fixture
def empty_database_url():
    url = get_database_url(f"baytain_test_migrations_{os.getpid()}")
    create_database_if_missing(url)
    yield url
    drop_database(url)


@pytest.fixture
def engine(empty_database_url):
    return create_engine(empty_database_url, poolclass=NullPool)


def describe_schema(engine):
    with engine.connect() as connection:
        rows = connection.execute(SCHEMA_STATEMENT)
        return {(table, definition) for table, definition in rows if table != "alembic_version"}


def test_migrations_match_models(engine):
    Model.metadata.create_all(engine)

    assert describe_schema(db.engine) == describe_schema(engine)


def test_downgrade_reverses_upgrade(empty_database_url, engine):
    config = create_alembic_config(empty_database_url)
    command.upgrade(config, "head")

    command.downgrade(config, "base")

    assert inspect(engine).get_table_names() == ["alembic_version"]
    assert inspect(engine).get_enums() == []
