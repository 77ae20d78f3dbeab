import os
from datetime import timedelta

import pytest
from sqlalchemy import select

from baytain.clock import get_current_time
from baytain.database import db
from baytain.models.base import Model
from baytain.operations.orphaned_files import (
    GRACE_PERIOD,
    STORAGE_KEY_COLUMNS,
    delete_orphaned_files,
)
from dev.factories.photos import create_photo, create_submission
from tests.support.jobs import execute_job
from tests.support.storage import list_stored_keys

pytestmark = pytest.mark.system_clock


@pytest.fixture
def orphaned_key(adapters):
    return adapters.file_storage.save_file(b"image")


def backdate_files(settings):
    timestamp = (get_current_time() - 2 * GRACE_PERIOD).timestamp()
    for path in settings.storage_directory.rglob("*"):
        os.utime(path, (timestamp, timestamp))


def test_only_unreferenced_file_is_deleted(settings, monkeypatch, female_candidate, orphaned_key):
    monkeypatch.setattr("baytain.operations.orphaned_files.BATCH_SIZE", 2)
    create_photo(female_candidate)
    create_submission(female_candidate)
    referenced_keys = list_stored_keys() - {orphaned_key}
    backdate_files(settings)

    execute_job(delete_orphaned_files)

    assert list_stored_keys() == referenced_keys


def test_recent_file_is_kept(orphaned_key):
    execute_job(delete_orphaned_files)

    assert list_stored_keys() == {orphaned_key}


def test_file_of_open_transaction_is_kept(adapters, time_machine):
    with db.engine.connect() as connection:
        connection.execute(select(1))
        storage_key = adapters.file_storage.save_file(b"image")
        time_machine.move_to(get_current_time() + timedelta(days=2))

        execute_job(delete_orphaned_files)

    assert list_stored_keys() == {storage_key}


def test_file_without_storage_key_name_is_kept(settings, adapters, orphaned_key):
    adapters.file_storage.get_path(orphaned_key).with_name("backup.log").touch()
    backdate_files(settings)

    execute_job(delete_orphaned_files)

    assert list_stored_keys() == {"backup.log"}


def test_failing_deletion_does_not_stop_other_files(settings, adapters, orphaned_key):
    # unlink raises for a directory.
    adapters.file_storage.get_path("0" * 32).mkdir(parents=True)
    backdate_files(settings)

    execute_job(delete_orphaned_files)

    assert list_stored_keys() == set()


def test_every_storage_key_column_is_listed():
    key_columns = {
        (table.name, column.name)
        for table in Model.metadata.sorted_tables
        for column in table.columns
        if column.name.endswith("_key")
    }

    assert key_columns == {(column.table.name, column.name) for column in STORAGE_KEY_COLUMNS}
