"""Two production workers, with a Redis server and a database that only these tests use."""

import os
from contextlib import ExitStack

import pytest

from dev.database import drop_database, get_database_url, migrate_database
from tests.support.local_servers import find_unused_port
from tests.support.production_server import create_local_app, run_production_server
from tests.support.redis_server import RedisServer


@pytest.fixture(scope="session")
def database_url():
    url = get_database_url(f"baytain_faults_{os.getpid()}")
    migrate_database(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session", autouse=True)
def app_context(database_url, tmp_path_factory):
    with create_local_app(database_url, tmp_path_factory.mktemp("storage")).app_context():
        yield


@pytest.fixture
def redis_server(tmp_path):
    server = RedisServer(find_unused_port(), tmp_path)
    server.start_process()
    yield server
    server.kill_process()


@pytest.fixture
def smtp_port():
    return find_unused_port()


@pytest.fixture
def start_server(database_url, redis_server, smtp_port, tmp_path, tmp_path_factory):
    """Each worker has its own port, as on two hosts, so that a test can choose between them."""
    with ExitStack() as stack:
        yield lambda: stack.enter_context(
            run_production_server(
                tmp_path_factory.mktemp("host"),
                database_url,
                redis_port=redis_server.port,
                smtp_port=smtp_port,
                MESSAGES_PER_MINUTE="10000",
                PGAPPNAME="baytain-worker",
                STORAGE_DIRECTORY=str(tmp_path / "storage"),
            )
        )


@pytest.fixture
def server(start_server):
    return start_server()


@pytest.fixture
def servers(start_server):
    return start_server(), start_server()
