"""Server-to-client events. Every socket joins exactly one room: that of its session.

The recipients' sessions are read from the database for each event, so a revoked session receives
nothing, even if the worker that holds its socket has missed the revocation.
"""

from collections.abc import Iterable
from uuid import UUID

from flask_socketio import SocketIO, disconnect
from sqlalchemy import any_, select

from baytain.database import db, run_after_commit
from baytain.models.accounts import AuthSession, User
from baytain.models.profiles import AccountStatus, Profile
from baytain.policies.actors import list_acting_user_ids
from baytain.query_planning import build_id_array_parameter
from baytain.schemas.common import ServerEvent

socketio = SocketIO()

SESSION_IDS_STATEMENT = select(AuthSession.id).where(
    AuthSession.user_id == any_(build_id_array_parameter("user_ids"))
)


def get_room_name(session_id: UUID) -> str:
    return f"session:{session_id}"


def emit_session_event(session_ids: Iterable[UUID], event: ServerEvent) -> None:
    """Emit event to the sockets of the sessions in session_ids, after the commit."""
    rooms = [get_room_name(session_id) for session_id in session_ids]
    # Socket.IO treats an empty room list as a broadcast.
    if rooms:
        payload = event.model_dump(mode="json")
        # The type stubs omit the list form of `to`, which python-socketio documents.
        run_after_commit(lambda: socketio.emit(event.event_name, payload, to=rooms))  # type: ignore[arg-type]


def emit_event(user_ids: Iterable[UUID], event: ServerEvent) -> None:
    """Emit event to every session of the users in user_ids, after the commit."""
    parameters = {"user_ids": list(user_ids)}
    emit_session_event(db.session.connection().scalars(SESSION_IDS_STATEMENT, parameters), event)


def emit_user_event(user_id: UUID, event: ServerEvent) -> None:
    """Emit event to user_id, unless that account is blocked or deleted."""
    if db.session.get_one(User, user_id).status is AccountStatus.ACTIVE:
        emit_event([user_id], event)


def emit_profile_event(profile: Profile, event: ServerEvent) -> None:
    """Emit event to the candidate and the current guardians of profile."""
    emit_event(list_acting_user_ids(profile), event)


def disconnect_socket(socket_id: str) -> None:
    run_after_commit(lambda: disconnect(socket_id, namespace="/"))
