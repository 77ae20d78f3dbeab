"""Production logs: one JSON object per line on stderr, without personal data.

gunicorn's master imports this module before gevent patches a worker, so it may import only the
standard library.
"""

import json
import logging
import sys
from contextvars import ContextVar
from datetime import UTC, datetime
from traceback import walk_tb

logger = logging.getLogger(__name__)

request_id_variable: ContextVar[str | None] = ContextVar("request_id", default=None)

# The messages of these packages never quote a request or a row.
TRUSTED_PACKAGES = ("apscheduler", "baytain")


class JsonFormatter(logging.Formatter):
    """Pass extra={"fields": {...}} to a logging call to add keys to its line."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "pid": record.process,
            "request_id": request_id_variable.get(),
            "message": record.getMessage() if _is_trusted(record) else _redact_message(record),
            **getattr(record, "fields", {}),
            "exceptions": _describe_chain(record.exc_info[1]) if record.exc_info else None,
        }
        return json.dumps(_omit_null_values(entry))


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.INFO, handlers=[handler])
    logging.captureWarnings(True)
    # Unless its logger has a level, each of these libraries adds a plain-text handler.
    for logger_name in ("engineio.server", "socketio.server"):
        logging.getLogger(logger_name).setLevel(logging.ERROR)
    sys.excepthook = lambda _type, exception, _traceback: log_uncaught_exception(exception)


def log_uncaught_exception(exception: BaseException | None) -> None:
    logger.error("Uncaught exception", exc_info=exception)


def _is_trusted(record: logging.LogRecord) -> bool:
    # gunicorn reports its life cycle at INFO, and quotes requests at the higher levels.
    if record.name == "gunicorn.error":
        return record.levelno == logging.INFO
    return record.name.partition(".")[0] in TRUSTED_PACKAGES


def _redact_message(record: logging.LogRecord) -> str:
    """Omit non-numeric arguments, and the details that libraries append after a colon."""
    if not isinstance(record.msg, str):
        return type(record.msg).__name__
    has_only_numbers = all(isinstance(argument, int | float) for argument in record.args or ())
    return (record.getMessage() if has_only_numbers else record.msg).partition(": ")[0]


def _describe_chain(exception: BaseException | None) -> list[dict[str, object]]:
    """Describe exception and its causes, outermost first."""
    chain: list[BaseException] = []
    while exception is not None and exception not in chain:
        chain.append(exception)
        exception = exception.__cause__ or exception.__context__
    return [_describe_exception(chained_exception) for chained_exception in chain]


def _describe_exception(exception: BaseException) -> dict[str, object]:
    """Omit the message, in which PostgreSQL, pydantic and smtplib quote the offending value."""
    diagnostics = getattr(exception, "diag", None)
    return _omit_null_values(
        {
            "type": f"{type(exception).__module__}.{type(exception).__qualname__}",
            "errno": exception.errno if isinstance(exception, OSError) else None,
            "sqlstate": getattr(diagnostics, "sqlstate", None),
            "constraint": getattr(diagnostics, "constraint_name", None),
            "frames": [
                f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
                for frame, line_number in walk_tb(exception.__traceback__)
            ],
        }
    )


def _omit_null_values(entry: dict[str, object]) -> dict[str, object]:
    return {key: value for key, value in entry.items() if value is not None}
