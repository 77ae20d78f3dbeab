from sqlalchemy.dialects.postgresql import insert

from baytain.database import db
from baytain.errors.common import AccountBlockedError
from baytain.models.accounts import AuthSession, Language, User
from baytain.models.profiles import AccountStatus
from baytain.operations.locks import lock_row
from baytain.operations.sessions import create_session_token, revoke_session
from baytain.operations.sign_in_codes import consume_sign_in_code
from baytain.schemas.auth import SessionResponse
from baytain.schemas.me import Account


def sign_in_user(identifier: str, code: str, language: Language | None) -> SessionResponse:
    consume_sign_in_code(identifier, code)
    user = lock_or_create_user(identifier)
    # Only an account that staff had blocked keeps its identifier after a deletion request.
    if user.status is AccountStatus.DELETING:
        raise AccountBlockedError
    if language is not None:
        user.language = language
    return SessionResponse(token=create_session_token(user), user=Account.model_validate(user))


def sign_out_user(auth_session: AuthSession) -> None:
    lock_row(User, auth_session.user_id).push_token = None
    revoke_session(auth_session)


def lock_or_create_user(identifier: str) -> User:
    # Unlike DO NOTHING, DO UPDATE locks and returns an existing row.
    statement = (
        insert(User)
        .values(phone_or_email=identifier)
        .on_conflict_do_update(
            index_elements=[User.phone_or_email],
            index_where=User.phone_or_email.is_not(None),
            set_={"phone_or_email": identifier},
        )
        .returning(User)
    )
    return db.session.scalars(statement).one()
