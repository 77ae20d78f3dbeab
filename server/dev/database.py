"""Creates databases on the PostgreSQL server that DATABASE_URL names."""

import os
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from baytain.settings import normalize_database_url

SERVER_DIRECTORY = Path(__file__).parent.parent
DEFAULT_DATABASE_URL = "postgresql:///baytain_dev"


def get_database_url(database_name: str | None = None) -> str:
    """Return DATABASE_URL, with its database replaced by database_name if that is given."""
    database_url = normalize_database_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def create_database_if_missing(database_url: str) -> None:
    with _connect_to_server(database_url) as connection:
        existing_names = connection.scalars(text("SELECT datname FROM pg_database")).all()
        if make_url(database_url).database not in existing_names:
            connection.execute(text(f"CREATE DATABASE {_quote_name(connection, database_url)}"))


def drop_database(database_url: str) -> None:
    with _connect_to_server(database_url) as connection:
        quoted_name = _quote_name(connection, database_url)
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))


def create_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def migrate_database(database_url: str) -> None:
    create_database_if_missing(database_url)
    command.upgrade(create_alembic_config(database_url), "head")


def _connect_to_server(database_url: str) -> Connection:
    url = make_url(database_url).set(database="postgres")
    return create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect()


def _quote_name(connection: Connection, database_url: str) -> str:
    return connection.dialect.identifier_preparer.quote(str(make_url(database_url).database))
