"""Files are written before the commit that references them, and deleted after it."""

import logging
from collections.abc import Sequence
from functools import partial

from baytain.context import get_adapters
from baytain.database import run_after_commit
from baytain.errors.uploads import StorageUnavailableError
from baytain.thread_pool import run_in_native_thread

logger = logging.getLogger(__name__)


def store_files(contents: Sequence[bytes]) -> list[str]:
    """Store all of contents or none, and return their storage keys."""
    file_storage = get_adapters().file_storage
    storage_keys: list[str] = []
    try:
        for content in contents:
            storage_keys.append(run_in_native_thread(partial(file_storage.save_file, content)))
    except OSError as error:
        logger.exception("Writing to the storage directory failed")
        for storage_key in storage_keys:
            file_storage.delete_file(storage_key)
        raise StorageUnavailableError from error
    return storage_keys


def delete_files_after_commit(storage_keys: Sequence[str]) -> None:
    for storage_key in storage_keys:
        run_after_commit(partial(get_adapters().file_storage.delete_file, storage_key))
