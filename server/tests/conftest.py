import os

import hypothesis
import pytest
from sqlalchemy import text

from baytain.app import create_app
from baytain.database import db
from baytain.models.base import Model
from baytain.models.profile_options import Gender
from baytain.rate_limits import limiter
from dev.configuration import create_dev_settings, create_fake_adapters
from dev.database import drop_database, get_database_url, migrate_database
from dev.factories.members import create_candidate
from dev.factories.pairs import create_conversation
from dev.fakes.message_sender import FakeMessageSender
from tests.support.clients import ApiClient
from tests.support.start_time import START_TIME

hypothesis.settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=list(hypothesis.HealthCheck)
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    url = get_database_url(f"baytain_test_{os.getpid()}")
    drop_database(url)
    migrate_database(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def app(database_url, tmp_path_factory):
    settings = create_dev_settings(database_url, tmp_path_factory.mktemp("storage"))
    return create_app(settings, create_fake_adapters(settings, FakeMessageSender()))


@pytest.fixture
def settings(database_url, tmp_path):
    return create_dev_settings(database_url, tmp_path / "storage")


@pytest.fixture
def adapters(settings):
    return create_fake_adapters(settings, FakeMessageSender())


@pytest.fixture(autouse=True)
def app_context(app, settings, adapters):
    """Give each test its own settings, adapters, rate limits and empty tables."""
    app.extensions.update(settings=settings, adapters=adapters)
    with app.app_context():
        limiter.reset()
        yield
        db.session.rollback()
        db.session.execute(text(_build_delete_script()))
        db.session.commit()


def _build_delete_script():
    return ";".join(f"DELETE FROM {table.name}" for table in reversed(Model.metadata.sorted_tables))


@pytest.fixture
def test_client(app):
    return ApiClient(app)


@pytest.fixture(autouse=True)
def fixed_start_time(request, time_machine):
    if request.node.get_closest_marker("system_clock") is None:
        time_machine.move_to(START_TIME, tick=True)


@pytest.fixture
def clock(time_machine):
    """A clock that is frozen at START_TIME until clock.shift(timedelta) moves it."""
    time_machine.move_to(START_TIME, tick=False)
    return time_machine


@pytest.fixture
def female_candidate():
    return create_candidate(Gender.FEMALE)


@pytest.fixture
def male_candidate():
    return create_candidate(Gender.MALE)


@pytest.fixture
def conversation(female_candidate, male_candidate):
    return create_conversation(male_candidate, female_candidate)
