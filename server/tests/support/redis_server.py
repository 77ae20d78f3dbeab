import subprocess
from contextlib import contextmanager

from tests.support.local_servers import LOOPBACK_HOST


class RedisServer:
    def __init__(self, port, directory):
        self.port = port
        self._directory = directory
        self._process = None

    def start_process(self):
        self._process = subprocess.Popen(
            ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(self.port), "--save", ""],
            cwd=self._directory,
            stdout=subprocess.PIPE,
            text=True,
        )
        is_ready = any("Ready to accept connections" in line for line in self._process.stdout)
        assert is_ready, f"redis-server did not start on port {self.port}"

    def kill_process(self):
        self._process.kill()
        self._process.communicate()

    @contextmanager
    def simulate_outage(self):
        self.kill_process()
        try:
            yield
        finally:
            self.start_process()
