import errno
from unittest.mock import Mock

from baytain.context import get_settings


def fill_storage_after(monkeypatch, file_count):
    """Let file_count writes succeed, then fail the next one as a full disk does."""
    outcomes = [None] * file_count + [OSError(errno.ENOSPC, "No space left on device")]
    monkeypatch.setattr("os.fsync", Mock(side_effect=outcomes))


def list_stored_keys():
    return {path.name for path in get_settings().storage_directory.rglob("*") if path.is_file()}
