"""An account's language and its role, which is assigned once, together with the consent."""

from baytain.clock import get_current_time
from baytain.errors.auth import RoleAlreadyChosenError
from baytain.models.accounts import Language, Role, User
from baytain.operations.locks import lock_row
from baytain.operations.sessions import require_active_account
from baytain.operations.users import lock_or_create_user
from baytain.realtime.publishing import emit_event
from baytain.schemas.me import AccountUpdateEvent

# Change this value when the terms, the privacy policy or a declaration's wording changes.
CONSENT_VERSION = "2027-01-08"


def choose_role(user: User, role: Role, display_name: str | None = None) -> User:
    """Assign role and record the consent. A repeated request changes nothing."""
    user = lock_row(User, user.id)
    if user.role is not role:
        _assign_role(user, role, display_name)
        user.consent_version = CONSENT_VERSION
        user.consented_at = get_current_time()
    return user


def create_staff_account(identifier: str, display_name: str | None) -> User:
    """Assign the staff role to identifier. A repeated call changes nothing."""
    user = lock_or_create_user(identifier)
    if user.role is not Role.STAFF:
        _assign_role(user, Role.STAFF, display_name)
    return user


def set_language(user: User, language: Language) -> None:
    user.language = language


def _assign_role(user: User, role: Role, display_name: str | None) -> None:
    require_active_account(user.status)
    if user.role is not None:
        raise RoleAlreadyChosenError
    user.role = role
    user.display_name = display_name
    emit_event([user.id], AccountUpdateEvent())
