import pytest

from baytain.database import db
from tests.support.bad_input import create_scenario


@pytest.fixture
def scenario(monkeypatch):
    """Each request and event is rolled back, so that every example runs on the same rows."""
    monkeypatch.setattr("baytain.app.commit_transaction", db.session.flush)
    return create_scenario()
