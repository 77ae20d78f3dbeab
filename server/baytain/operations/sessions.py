"""Session tokens. A token is a JWT that refers to a revocable AuthSession row."""

from datetime import datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement, bindparam, delete, select, update
from sqlalchemy.orm import joinedload

from baytain.clock import get_current_time
from baytain.context import derive_key
from baytain.database import commit_transaction, db
from baytain.errors.common import AccountBlockedError, InvalidSessionError, PermissionDeniedError
from baytain.models.accounts import AuthSession, SocketConnection, User
from baytain.models.profiles import AccountStatus, Profile
from baytain.operations.due_rows import process_due_rows
from baytain.policies.actors import SocketActor
from baytain.realtime.publishing import disconnect_socket

SESSION_IDLE_TIMEOUT = timedelta(days=30)
ACTIVITY_WRITE_INTERVAL = timedelta(minutes=15)
JWT_ALGORITHM = "HS256"

SESSION_BY_ID_STATEMENT = (
    select(AuthSession)
    .where(AuthSession.id == bindparam("id"))
    .options(joinedload(AuthSession.user, innerjoin=True).joinedload(User.profile))
)
# Every message executes this, so it loads no models.
SESSION_BY_SOCKET_STATEMENT = (
    select(AuthSession.id, AuthSession.last_used_at, User.id, User.status, Profile.id)
    .join_from(SocketConnection, AuthSession)
    .join(AuthSession.user)
    .outerjoin(User.profile)
    .where(SocketConnection.socket_id == bindparam("socket_id"))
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
    auth_session = db.session.scalar(SESSION_BY_ID_STATEMENT, {"id": UUID(claims["jti"])})
    if auth_session is None:
        raise InvalidSessionError
    _resume_session(auth_session.id, auth_session.last_used_at, auth_session.user.status)
    return auth_session


def authenticate_socket(socket_id: str) -> SocketActor:
    """Require that socket_id belongs to an active candidate. Other sockets only receive."""
    connection = db.session.connection()
    row = connection.execute(SESSION_BY_SOCKET_STATEMENT, {"socket_id": socket_id}).first()
    if row is None:
        raise InvalidSessionError
    session_id, last_used_at, user_id, status, profile_id = row
    _resume_session(session_id, last_used_at, status)
    require_active_account(status)
    if profile_id is None:
        raise PermissionDeniedError
    return SocketActor(user_id, profile_id)


def require_active_account(status: AccountStatus) -> None:
    if status is not AccountStatus.ACTIVE:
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


def _resume_session(session_id: UUID, last_used_at: datetime, status: AccountStatus) -> None:
    idle_duration = get_current_time() - last_used_at
    if status is AccountStatus.DELETING or idle_duration >= SESSION_IDLE_TIMEOUT:
        raise InvalidSessionError
    if idle_duration >= ACTIVITY_WRITE_INTERVAL:
        _record_activity(session_id)


def _record_activity(session_id: UUID) -> None:
    # Each row is committed alone, so that its lock cannot violate the operation's lock order.
    now = get_current_time()
    db.session.execute(update(AuthSession).filter_by(id=session_id).values(last_used_at=now))
    commit_transaction()
    user_id = select(AuthSession.user_id).filter_by(id=session_id).scalar_subquery()
    db.session.execute(update(Profile).filter_by(user_id=user_id).values(last_active_at=now))
    commit_transaction()
