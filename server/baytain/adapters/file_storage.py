import os
from pathlib import Path
from uuid import UUID, uuid4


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

    def get_path(self, storage_key: str) -> Path:
        # Parsing storage_key as a UUID excludes path separators.
        file_name = UUID(storage_key).hex
        return self._root_directory / file_name[:2] / file_name
