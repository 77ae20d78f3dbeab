import logging
from secrets import token_hex
from time import perf_counter

from flask import Response, g, request

from baytain.deployment.structured_logging import request_id_variable

logger = logging.getLogger(__name__)


def start_request_log() -> None:
    g.request_id = token_hex(8)
    g.request_start_time = perf_counter()
    request_id_variable.set(g.request_id)


def finish_request_log(response: Response) -> Response:
    fields = {
        "method": request.method,
        # The rule, because a path can hold a signed token, and a query string a member's filters.
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "duration_ms": round((perf_counter() - g.request_start_time) * 1000, 1),
    }
    logger.info("Request finished", extra={"fields": fields})
    response.headers["X-Request-Id"] = g.request_id
    return response
