from collections.abc import Callable
from concurrent.futures import Future
from typing import TypeVar

from gevent import get_hub

Result = TypeVar("Result")


def run_in_native_thread(function: Callable[[], Result]) -> Result:
    """Run function outside the event loop. It has no access to the Flask context."""
    future: Future[Result] = Future()

    # gevent prints every exception that escapes a task, so the future carries it instead.
    def resolve_future() -> None:
        try:
            future.set_result(function())
        except Exception as error:
            future.set_exception(error)

    get_hub().threadpool.apply(resolve_future)
    return future.result()
