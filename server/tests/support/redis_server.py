import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from tests.support.local_servers import LOOPBACK_HOST


class RedisServer:
    _process: subprocess.Popen[str]

    def __init__(self, port: int, directory: Path) -> None:
        self.port = port
        self._directory = directory

    def start_process(self) -> None:
        self._process = subprocess.Popen(
            ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(self.port), "--save", ""],
            cwd=self._directory,
            stdout=subprocess.PIPE,
            text=True,
        )
        assert self._process.stdout is not None
        is_ready = any("Ready to accept connections" in line for line in self._process.stdout)
        assert is_ready, f"redis-server did not start on port {self.port}"

    def kill_process(self) -> None:
        self._process.kill()
        self._process.communicate()

    @contextmanager
    def simulate_outage(self) -> Iterator[None]:
        self.kill_process()
        try:
            yield
        finally:
            self.start_process()
