import json
import logging

import pytest
from pydantic import ValidationError

from baytain.deployment.structured_logging import JsonFormatter
from baytain.schemas.common import IdPath

PRIVATE_TEXT = "private-text"


@pytest.fixture(autouse=True)
def capture_info_level(caplog):
    caplog.set_level(logging.INFO)


def format_log(caplog):
    return "\n".join(JsonFormatter().format(record) for record in caplog.records)


def raise_chained_error(*_arguments):
    try:
        IdPath.model_validate({"id": PRIVATE_TEXT, PRIVATE_TEXT: 1})
    except ValidationError as error:
        raise KeyError(PRIVATE_TEXT) from error


def test_unhandled_exception_is_logged_without_messages_or_path(test_client, monkeypatch, caplog):
    monkeypatch.setattr("baytain.routes.photos.verify_url_token", raise_chained_error)

    test_client.get(f"/files/photos/{PRIVATE_TEXT}")

    log = format_log(caplog)
    assert "ValidationError" in log
    assert "raise_chained_error" in log
    assert PRIVATE_TEXT not in log


@pytest.mark.parametrize(
    ("logger_name", "arguments", "expected_message"),
    [
        ("gunicorn.error", ["Error handling %s", PRIVATE_TEXT], "Error handling %s"),
        ("gunicorn.error", ["Worker (pid:%s) exited", 7], "Worker (pid:7) exited"),
        ("gunicorn.error", [ValueError(PRIVATE_TEXT)], "ValueError"),
        ("py.warnings", [f"main.py:1: UserWarning: input_value={PRIVATE_TEXT}"], "main.py:1"),
        ("urllib3", ["Retrying %(url)s", {"url": PRIVATE_TEXT}], "Retrying %(url)s"),
    ],
)
def test_library_message_is_redacted(caplog, logger_name, arguments, expected_message):
    logging.getLogger(logger_name).warning(*arguments)

    assert json.loads(format_log(caplog))["message"] == expected_message
