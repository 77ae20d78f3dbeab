import errno
from unittest.mock import Mock


def fill_storage_after(monkeypatch, file_count):
    """Let file_count writes succeed, then fail the next one as a full disk does."""
    outcomes = [None] * file_count + [OSError(errno.ENOSPC, "No space left on device")]
    monkeypatch.setattr("os.fsync", Mock(side_effect=outcomes))
