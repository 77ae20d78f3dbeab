"""Session tokens. A token is a JWT that refers to a revocable AuthSession row."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement, bindparam, delete, select, update
from sqlalchemy.orm import joinedload

from baytain.clock import get_current_time
from baytain.context import derive_key
from baytain.database import commit_transaction, db
from baytain.errors.common import AccountBlockedError, InvalidSessionError
from baytain.models.accounts import AuthSession, SocketConnection, User
from baytain.models.profiles import AccountStatus, Profile
from baytain.operations.due_rows import process_due_rows
from baytain.realtime.publishing import disconnect_socket

SESSION_IDLE_TIMEOUT = timedelta(days=30)
ACTIVITY_WRITE_INTERVAL = timedelta(minutes=15)
JWT_ALGORITHM = "HS256"

USER_LOADER = joinedload(AuthSession.user, innerjoin=True)
SESSION_BY_ID_STATEMENT = (
    select(AuthSession)
    .where(AuthSession.id == bindparam("id"))
    .options(USER_LOADER.joinedload(User.profile))
)
SESSION_BY_SOCKET_STATEMENT = (
    select(AuthSession)
    .join(SocketConnection)
    .where(SocketConnection.socket_id == bindparam("socket_id"))
    # Every message executes this. A handler that reads another column loads it on access.
    .options(USER_LOADER.load_only(User.status).joinedload(User.profile).load_only(Profile.user_id))
)


def create_session_token(user: User) -> str:
    auth_session = AuthSession(user=user)
    db.session.add(auth_session)
    db.session.flush()
    return encode_session_token(auth_session)


def encode_session_token(auth_session: AuthSession) -> str:
    claims = {"sub": auth_session.user.auth_uid, "jti": str(auth_session.id)}
    return jwt.encode(claims, _load_signing_key(), JWT_ALGORITHM)


def authenticate_token(token: str) -> AuthSession:
    try:
        claims = jwt.decode(token, _load_signing_key(), [JWT_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise InvalidSessionError from error
    return _resume_session(db.session.scalar(SESSION_BY_ID_STATEMENT, {"id": UUID(claims["jti"])}))


def authenticate_socket(socket_id: str) -> AuthSession:
    return _resume_session(db.session.scalar(SESSION_BY_SOCKET_STATEMENT, {"socket_id": socket_id}))


def require_active_account(user: User) -> None:
    if user.status is not AccountStatus.ACTIVE:
        raise AccountBlockedError


def add_socket_connection(auth_session: AuthSession, socket_id: str) -> None:
    db.session.add(SocketConnection(auth_session_id=auth_session.id, socket_id=socket_id))


def remove_socket_connection(socket_id: str) -> None:
    db.session.execute(delete(SocketConnection).where(SocketConnection.socket_id == socket_id))


def revoke_session(auth_session: AuthSession) -> None:
    _revoke_sessions(AuthSession.id == auth_session.id)


def revoke_all_sessions(user: User) -> None:
    _revoke_sessions(AuthSession.user_id == user.id)


def delete_expired_sessions() -> None:
    due_sessions = select(AuthSession.last_used_at, AuthSession.id).where(
        AuthSession.last_used_at <= get_current_time() - SESSION_IDLE_TIMEOUT
    )
    process_due_rows(
        due_sessions, lambda session_ids: _revoke_sessions(AuthSession.id.in_(session_ids))
    )


def _load_signing_key() -> jwt.Key:
    return jwt.Key.from_secret(derive_key("session-token"), JWT_ALGORITHM)


def _revoke_sessions(condition: ColumnElement[bool]) -> None:
    socket_ids = select(SocketConnection.socket_id).join(AuthSession).where(condition)
    for socket_id in db.session.scalars(socket_ids):
        disconnect_socket(socket_id)
    db.session.execute(delete(AuthSession).where(condition))


def _resume_session(auth_session: AuthSession | None) -> AuthSession:
    if auth_session is None or auth_session.user.status is AccountStatus.DELETING:
        raise InvalidSessionError
    idle_duration = get_current_time() - auth_session.last_used_at
    if idle_duration >= SESSION_IDLE_TIMEOUT:
        raise InvalidSessionError
    if idle_duration >= ACTIVITY_WRITE_INTERVAL:
        _record_activity(auth_session)
    return auth_session


def _record_activity(auth_session: AuthSession) -> None:
    # Each row is committed alone, so that its lock cannot violate the operation's lock order.
    now = get_current_time()
    db.session.execute(
        update(AuthSession).where(AuthSession.id == auth_session.id).values(last_used_at=now)
    )
    commit_transaction()
    if auth_session.user.profile is not None:
        auth_session.user.profile.last_active_at = now
        commit_transaction()
