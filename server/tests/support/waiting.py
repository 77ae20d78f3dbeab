import time
from collections.abc import Callable
from typing import TypeVar

# The upper bound of every wait. No test asserts a duration.
TIMEOUT_SECONDS = 180
POLL_INTERVAL_SECONDS = 0.02

Result = TypeVar("Result")


def wait_until(get_result: Callable[[], Result]) -> Result:
    """Return the first truthy result of get_result."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"No result after {TIMEOUT_SECONDS} seconds"
        time.sleep(POLL_INTERVAL_SECONDS)
    return result
