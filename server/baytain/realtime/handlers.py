"""Authentication, validation and the transaction that all client-to-server events share."""

import logging
from collections.abc import Callable
from typing import Any, TypeVar

from flask import request
from flask_socketio import join_room
from pydantic import Field, ValidationError
from socketio.exceptions import ConnectionRefusedError

from baytain.database import commit_transaction
from baytain.errors.common import ApiError, InvalidSessionError
from baytain.errors.unhandled import convert_unhandled_exception
from baytain.operations import sessions
from baytain.operations.message_receipts import emit_undelivered_messages
from baytain.policies.actors import SocketActor
from baytain.realtime.publishing import get_room_name, socketio
from baytain.schemas.common import ClientEvent, EmptyResponse, Schema
from baytain.serializers.errors import serialize_api_error, serialize_validation_error

logger = logging.getLogger(__name__)

EventType = TypeVar("EventType", bound=ClientEvent)
Acknowledgement = dict[str, Any]


class SocketCredentials(Schema):
    token: str = Field(pattern=r"^[A-Za-z0-9_.-]+$")


def register_connection_handlers() -> None:
    socketio.on_event("connect", handle_connect)
    socketio.on_event("disconnect", handle_disconnect)


def register_event_handler(
    event_type: type[EventType], handler: Callable[[SocketActor, EventType], Schema | None]
) -> None:
    """Acknowledge each event_type with {"data": handler's result} or {"error": ErrorResponse}."""

    def handle_event(payload: object = None, *_extra_arguments: object) -> Acknowledgement:
        try:
            actor = sessions.authenticate_socket(_get_socket_id())
            result = handler(actor, event_type.model_validate(payload)) or EmptyResponse()
            commit_transaction()
            return {"data": result.model_dump(mode="json")}
        except ApiError as error:
            error_response = serialize_api_error(error)
        except ValidationError as error:
            error_response = serialize_validation_error(error)
        except Exception as error:
            logger.exception("Handler of %s failed", event_type.event_name)
            error_response = serialize_api_error(convert_unhandled_exception(error))
        return {"error": error_response.model_dump(mode="json")}

    socketio.on_event(event_type.event_name, handle_event)


def handle_connect(credentials: object) -> None:
    try:
        _register_socket(SocketCredentials.model_validate(credentials).token)
    except (InvalidSessionError, ValidationError) as error:
        raise ConnectionRefusedError(InvalidSessionError.code) from error
    except Exception as error:
        # Socket.IO reports no other exception, so the app would wait instead of retrying.
        logger.exception("Handler of connect failed")
        raise ConnectionRefusedError(convert_unhandled_exception(error).code) from error


def handle_disconnect(_reason: str) -> None:
    try:
        sessions.remove_socket_connection(_get_socket_id())
        commit_transaction()
    except Exception:
        # Socket.IO would keep the socket in its room. The row is deleted with its session.
        logger.exception("Handler of disconnect failed")


def _register_socket(token: str) -> None:
    auth_session = sessions.authenticate_token(token)
    sessions.add_socket_connection(auth_session, _get_socket_id())
    commit_transaction()
    join_room(get_room_name(auth_session.id))
    # After joining, so that each message is either found here or emitted live.
    emit_undelivered_messages(auth_session.user)
    commit_transaction()


def _get_socket_id() -> str:
    # Flask-SocketIO adds the attribute to Flask's request object.
    socket_id: str = request.sid  # type: ignore[attr-defined]
    return socket_id
