import pytest
from hypothesis import HealthCheck, settings

from baytain.database import db
from tests.support.bad_input import create_scenario

settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
settings.load_profile("seeded")


@pytest.fixture
def scenario(monkeypatch):
    """Each request and event is rolled back, so that every example meets the same rows."""
    monkeypatch.setattr("baytain.app.commit_transaction", db.session.flush)
    return create_scenario()
