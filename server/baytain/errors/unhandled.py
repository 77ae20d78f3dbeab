"""Distinguishes an outage, which the app retries without limit, from a defect."""

import errno

from sqlalchemy import exc

from baytain.errors.common import ApiError, InternalError, ServiceUnavailableError
from baytain.errors.uploads import StorageUnavailableError

TRANSIENT_SQLSTATE_PREFIXES = (
    "08",  # Connection exception
    "25006",  # Read-only transaction, during a failover
    "40",  # Deadlock or serialization failure
    "53",  # Insufficient resources
    "57P",  # Shutdown or startup
)
DISK_FULL_ERRNOS = (errno.EDQUOT, errno.EFBIG, errno.ENOSPC)


def convert_unhandled_exception(exception: BaseException | None) -> ApiError:
    if _is_database_outage(exception):
        return ServiceUnavailableError()
    # An upload passes through a temporary file before it reaches the storage directory.
    if is_disk_full_error(exception):
        return StorageUnavailableError()
    return InternalError()


def is_disk_full_error(exception: BaseException | None) -> bool:
    return isinstance(exception, OSError) and exception.errno in DISK_FULL_ERRNOS


def _is_database_outage(exception: BaseException | None) -> bool:
    if not isinstance(exception, exc.DBAPIError):
        return isinstance(exception, exc.TimeoutError)
    sqlstate: str | None = getattr(exception.orig, "sqlstate", None)
    # A failed or lost connection has no SQLSTATE.
    if sqlstate is None:
        return isinstance(exception, exc.OperationalError)
    return exception.connection_invalidated or sqlstate.startswith(TRANSIENT_SQLSTATE_PREFIXES)
