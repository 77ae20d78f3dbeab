from baytain.errors.common import AccountBlockedError
from baytain.models.accounts import AuthSession, Language, User
from baytain.models.profiles import AccountStatus
from baytain.operations.locks import lock_row
from baytain.operations.sessions import create_session_token, revoke_session
from baytain.operations.sign_in_codes import consume_sign_in_code
from baytain.operations.users import lock_or_create_user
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
