import os
from collections.abc import Iterator
from contextlib import suppress
from datetime import datetime
from pathlib import Path
from uuid import UUID, uuid4

HEX_DIGIT_GLOB = "[0-9a-f]"
STORED_FILE_GLOB = f"{HEX_DIGIT_GLOB * 2}/{HEX_DIGIT_GLOB * 32}"


class FileStorage:
    """Private files under one directory. No other class builds a file path."""

    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory.resolve()
        self._root_directory.mkdir(mode=0o700, parents=True, exist_ok=True)

    def save_file(self, content: bytes) -> str:
        """Write content to disk and return its new storage key."""
        storage_key = uuid4().hex
        path = self.get_path(storage_key)
        path.parent.mkdir(mode=0o700, exist_ok=True)
        try:
            with path.open("xb") as file:
                file.write(content)
                file.flush()
                os.fsync(file.fileno())
        except OSError:
            path.unlink(missing_ok=True)
            raise
        return storage_key

    def delete_file(self, storage_key: str) -> None:
        self.get_path(storage_key).unlink(missing_ok=True)

    def iterate_storage_keys(self, written_before: datetime) -> Iterator[str]:
        """Yield the key of each file older than written_before, one subdirectory at a time."""
        for path in self._root_directory.glob(STORED_FILE_GLOB):
            # Another process can delete the file after it is listed.
            with suppress(FileNotFoundError):
                if path.stat().st_mtime < written_before.timestamp():
                    yield path.name

    def get_path(self, storage_key: str) -> Path:
        # Parsing storage_key as a UUID excludes path separators.
        file_name = UUID(storage_key).hex
        return self._root_directory / file_name[:2] / file_name
