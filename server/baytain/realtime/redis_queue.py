import logging
from collections.abc import Iterator
from typing import Any

import gevent
from redis import Redis, RedisError
from socketio import RedisManager

from baytain.realtime.local_sockets import close_all_sockets

logger = logging.getLogger(__name__)

RESUBSCRIBE_DELAY_SECONDS = 1


class RecoveringRedisManager(RedisManager):  # type: ignore[misc]
    """Makes this worker's clients reconnect after each interruption of its subscription.

    Redis does not store events, so a client whose socket stayed open would never see them.
    """

    def _listen(self) -> Iterator[bytes]:
        may_have_missed_events = False
        while True:
            try:
                for message in self._subscribe():
                    if message["type"] == "message":
                        yield message["data"]
                    # This message also follows a reconnection inside redis-py.
                    elif message["type"] == "subscribe":
                        logger.info("Redis subscription started")
                        if may_have_missed_events:
                            gevent.spawn(close_all_sockets)
                        may_have_missed_events = True
            except RedisError as error:
                logger.error("Redis subscription failed: %s", type(error).__name__)
                may_have_missed_events = True
                gevent.sleep(RESUBSCRIBE_DELAY_SECONDS)

    def _subscribe(self) -> Iterator[dict[str, Any]]:
        with Redis.from_url(self.redis_url) as redis, redis.pubsub() as subscription:
            subscription.subscribe(self.channel)
            yield from subscription.listen()
