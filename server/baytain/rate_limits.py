from uuid import UUID

from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from limits import RateLimitItemPerMinute
from redis import RedisError

from baytain.context import get_settings
from baytain.errors.common import RateLimitError

limiter = Limiter(get_remote_address)


def enforce_message_rate_limit(user_id: UUID) -> None:
    rate_limit = RateLimitItemPerMinute(get_settings().messages_per_minute)
    try:
        is_allowed = limiter.limiter.hit(rate_limit, "message", str(user_id))
    except RedisError:
        # Flask-Limiter's in-memory fallback covers only routes. This limit fails open.
        return
    if not is_allowed:
        raise RateLimitError
