"""Server-to-client events. Every socket joins exactly one room: that of its user."""

from collections.abc import Iterable
from uuid import UUID

from flask_socketio import SocketIO, disconnect

from baytain.database import db, run_after_commit
from baytain.models.accounts import User
from baytain.models.profiles import AccountStatus, Profile
from baytain.policies.actors import list_acting_user_ids
from baytain.schemas.common import ServerEvent

socketio = SocketIO()


def get_room_name(user_id: UUID) -> str:
    return f"user:{user_id}"


def emit_event(recipient_ids: Iterable[UUID], event: ServerEvent) -> None:
    """Emit event to the sockets of the users in recipient_ids, after the commit."""
    rooms = [get_room_name(user_id) for user_id in recipient_ids]
    # Socket.IO treats an empty room list as a broadcast.
    if rooms:
        payload = event.model_dump(mode="json")
        # The type stubs omit the list form of `to`, which python-socketio documents.
        run_after_commit(lambda: socketio.emit(event.event_name, payload, to=rooms))  # type: ignore[arg-type]


def emit_user_event(user_id: UUID, event: ServerEvent) -> None:
    """Emit event to user_id, unless that account is blocked or deleted."""
    if db.session.get_one(User, user_id).status is AccountStatus.ACTIVE:
        emit_event([user_id], event)


def emit_profile_event(profile: Profile, event: ServerEvent) -> None:
    """Emit event to the candidate and the current guardians of profile."""
    emit_event(list_acting_user_ids(profile), event)


def disconnect_socket(socket_id: str) -> None:
    run_after_commit(lambda: disconnect(socket_id, namespace="/"))
