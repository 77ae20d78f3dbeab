"""These tests run gunicorn while Redis is unreachable. fault_tests runs it with Redis."""

from functools import partial

import pytest
from pydantic import SecretStr

from baytain.database import db
from tests.support.clients import create_token
from tests.support.local_servers import bind_unused_port, find_unused_port, get_port
from tests.support.production_server import SECRET_KEY, run_production_server


@pytest.fixture(scope="session")
def smtp_port():
    return find_unused_port()


@pytest.fixture(scope="session")
def run_server(database_url, smtp_port):
    with bind_unused_port() as redis_socket:
        yield partial(
            run_production_server,
            database_url=database_url,
            redis_port=get_port(redis_socket),
            smtp_port=smtp_port,
        )


@pytest.fixture(scope="session")
def server(run_server, tmp_path_factory):
    with run_server(tmp_path_factory.mktemp("production")) as server:
        yield server


@pytest.fixture
def token(settings, female_candidate):
    settings.secret_key = SecretStr(SECRET_KEY)
    token = create_token(female_candidate)
    db.session.commit()
    return token
