import os
from pathlib import Path

import pytest
from alembic import command
from sqlalchemy import MetaData, NullPool, create_engine, inspect, text

from baytain.database import db
from baytain.models.base import Model
from dev.database import (
    create_alembic_config,
    create_database_if_missing,
    drop_database,
    get_database_url,
)

REVISION_0001_ROWS_PATH = Path(__file__).parent / "support" / "revision_0001_rows.sql"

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


@pytest.fixture
def alembic_config(empty_database_url):
    return create_alembic_config(empty_database_url)


@pytest.fixture
def revision_0001_tables(alembic_config, engine):
    command.upgrade(alembic_config, "0001")
    with engine.begin() as connection:
        connection.exec_driver_sql(REVISION_0001_ROWS_PATH.read_text(encoding="utf-8"))
    metadata = MetaData()
    metadata.reflect(engine, only=lambda table_name, _: table_name != "alembic_version")
    return metadata.sorted_tables


def read_rows(engine, tables):
    with engine.connect() as connection:
        return {
            table.name: connection.execute(table.select().order_by("id")).all() for table in tables
        }


def describe_schema(engine):
    with engine.connect() as connection:
        rows = connection.execute(SCHEMA_STATEMENT)
        return {(table, definition) for table, definition in rows if table != "alembic_version"}


def test_migrations_match_models(engine):
    Model.metadata.create_all(engine)

    assert describe_schema(db.engine) == describe_schema(engine)


def test_upgrade_keeps_all_data_of_revision_0001(alembic_config, engine, revision_0001_tables):
    expected_rows = read_rows(engine, revision_0001_tables)

    command.upgrade(alembic_config, "head")

    assert read_rows(engine, revision_0001_tables) == expected_rows


@pytest.mark.usefixtures("revision_0001_tables")
def test_revision_0002_stores_blocker_name_of_pairs_with_conversation(alembic_config, engine):
    command.upgrade(alembic_config, "0002")

    with engine.connect() as connection:
        names = connection.execute(text("SELECT blocked_name, blocker_name FROM blocks")).all()
    assert dict(names) == {"Yusuf": "Maryam", "Omar": None}


def test_downgrade_reverses_upgrade(alembic_config, engine):
    command.upgrade(alembic_config, "head")

    command.downgrade(alembic_config, "base")

    assert inspect(engine).get_table_names() == ["alembic_version"]
    assert inspect(engine).get_enums() == []
