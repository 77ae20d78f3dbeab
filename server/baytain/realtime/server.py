from typing import Any

from flask import Flask

from baytain.operations.message_receipts import mark_messages_delivered, mark_messages_read
from baytain.operations.messages import send_message
from baytain.realtime.handlers import register_connection_handlers, register_event_handler
from baytain.realtime.publishing import socketio
from baytain.realtime.redis_queue import RecoveringRedisManager
from baytain.schemas.chat import MarkDeliveredRequest, MarkReadRequest, SendMessageRequest
from baytain.settings import Settings

MAX_PACKET_BYTES = 64 * 1024


def attach_socket_server(app: Flask, settings: Settings) -> None:
    options: dict[str, Any] = {
        "async_mode": "gevent",
        # Handling one event at a time on each socket preserves the order of a burst.
        "async_handlers": False,
        # Android's WebSocket client sends the server's own URL as its Origin header.
        "cors_allowed_origins": [settings.public_url, *settings.allowed_origins],
        "max_http_buffer_size": MAX_PACKET_BYTES,
        "client_manager": RecoveringRedisManager(settings.redis_url)
        if settings.redis_url
        else None,
        # The polling transport would need sticky sessions.
        "transports": ["websocket"],
    }
    socketio.init_app(app, **options)
    register_connection_handlers()
    register_event_handler(SendMessageRequest, send_message)
    register_event_handler(MarkDeliveredRequest, mark_messages_delivered)
    register_event_handler(MarkReadRequest, mark_messages_read)
