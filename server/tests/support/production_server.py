"""gunicorn with the production entry point, on the loopback interface."""

import json
import os
import shutil
import signal
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from threading import Thread
from typing import Any

import requests
from flask import Flask
from pydantic import SecretStr

from baytain.app import create_app
from dev.configuration import create_dev_settings, create_fake_adapters
from dev.database import SERVER_DIRECTORY
from dev.fakes.message_sender import FakeMessageSender
from tests.support.local_servers import LOOPBACK_HOST, bind_unused_port, get_port
from tests.support.waiting import TIMEOUT_SECONDS, wait_until
from tests.support.websocket_client import WebSocketClient

SECRET_KEY = "0123456789abcdef" * 4


class ProductionServer:
    def __init__(self, process: subprocess.Popen[str], port: int) -> None:
        self.process = process
        self.port = port
        self.log_lines: list[str] = []
        self._log_reader = Thread(target=self._read_log, daemon=True)
        self._log_reader.start()

    def send_request(
        self, method: str, path: str, token: str | None = None, **options: Any
    ) -> requests.Response:
        with requests.Session() as session:
            # Ignore the proxy variables.
            session.trust_env = False
            if token is not None:
                session.headers["Authorization"] = f"Bearer {token}"
            url = f"http://{LOOPBACK_HOST}:{self.port}{path}"
            return session.request(method, url, timeout=TIMEOUT_SECONDS, **options)

    def connect_socket(self, token: str, **options: Any) -> WebSocketClient:
        return WebSocketClient(self.port, token, **options)

    def list_log_entries(self, message_prefix: str = "") -> list[dict[str, Any]]:
        entries = [json.loads(line) for line in list(self.log_lines) if message_prefix in line]
        return [entry for entry in entries if entry["message"].startswith(message_prefix)]

    def wait_for_log_entry(self, message_prefix: str) -> dict[str, Any]:
        return wait_until(lambda: self.list_log_entries(message_prefix))[-1]

    def get_worker_pid(self) -> int:
        return int(self.wait_for_log_entry("Booting worker")["pid"])

    def wait_for_exit(self) -> int:
        exit_status = self.process.wait(TIMEOUT_SECONDS)
        self._log_reader.join(TIMEOUT_SECONDS)
        return exit_status

    def _read_log(self) -> None:
        assert self.process.stdout is not None
        for line in self.process.stdout:
            self.log_lines.append(line)


@contextmanager
def run_production_server(
    directory: Path,
    database_url: str,
    *,
    redis_port: int,
    smtp_port: int,
    port: int = 0,
    wsgi_app: str | None = None,
    **variables: str,
) -> Iterator[ProductionServer]:
    """Run one worker from a copy of the server, in directory, that has no dev package.

    Port 0 selects any unused port. wsgi_app replaces the entry point of gunicorn.conf.py.
    """
    shutil.copytree(SERVER_DIRECTORY / "baytain", directory / "baytain")
    shutil.copy(SERVER_DIRECTORY / "gunicorn.conf.py", directory)
    with bind_unused_port(port) as listener:
        # Requests wait in this socket's backlog whenever no worker is ready.
        listener.listen()
        port = get_port(listener)
        environment = {
            **{name: value for name, value in os.environ.items() if name.startswith("PG")},
            "SECRET_KEY": SECRET_KEY,
            "DATABASE_URL": database_url,
            "REDIS_URL": f"redis://{LOOPBACK_HOST}:{redis_port}",
            "STORAGE_DIRECTORY": str(directory / "storage"),
            "PUBLIC_URL": f"http://{LOOPBACK_HOST}:{port}",
            "OPERATOR_NAME": "Baytain",
            "OPERATOR_EMAIL": "support@baytain.example",
            "SMTP_HOST": LOOPBACK_HOST,
            "SMTP_PORT": str(smtp_port),
            "SMTP_SECURITY": "none",
            "SMTP_SENDER": "codes@baytain.example",
            **variables,
        }
        # --timeout 0 lets a worker start slowly on a busy machine.
        arguments = [f"--bind=fd://{listener.fileno()}", "--timeout=0"]
        if wsgi_app is not None:
            arguments.append(wsgi_app)
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", *arguments],
            cwd=directory,
            env=environment,
            pass_fds=[listener.fileno()],
            start_new_session=True,
            stdout=subprocess.PIPE,
            stderr=subprocess.STDOUT,
            text=True,
        )
    server = ProductionServer(process, port)
    with process:
        try:
            server.send_request("GET", "/health").raise_for_status()
            yield server
        finally:
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)
            server.wait_for_exit()
            # pytest shows this output if the test failed.
            print(*server.log_lines[-20:], sep="")


def create_local_app(database_url: str, storage_directory: Path) -> Flask:
    """Return an app for this process, whose tokens and signed URLs a ProductionServer accepts."""
    settings = create_dev_settings(database_url, storage_directory)
    settings.secret_key = SecretStr(SECRET_KEY)
    return create_app(settings, create_fake_adapters(settings, FakeMessageSender()))
