"""Every route requires the bearer token of an active account, unless it is marked otherwise."""

from collections.abc import Callable
from enum import Enum, auto
from typing import TypeVar

from flask import current_app, g, request

from baytain.errors.common import InvalidSessionError
from baytain.models.accounts import AuthSession, Role, User
from baytain.operations.sessions import authenticate_token, require_active_account
from baytain.policies.actors import Actor, require_role, resolve_actor
from baytain.schemas.common import ActorQuery

View = TypeVar("View", bound=Callable[..., object])


class AccessLevel(Enum):
    PUBLIC = auto()
    ANY_ACCOUNT = auto()
    ACTIVE_ACCOUNT = auto()


def allow_anonymous(view: View) -> View:
    """Mark a route as public. Apply it below the route decorator."""
    vars(view)["access_level"] = AccessLevel.PUBLIC
    return view


def allow_blocked_account(view: View) -> View:
    """Mark a route as reachable after a staff block. Apply it below the route decorator."""
    vars(view)["access_level"] = AccessLevel.ANY_ACCOUNT
    return view


def get_access_level(endpoint: str) -> AccessLevel:
    return getattr(current_app.view_functions[endpoint], "access_level", AccessLevel.ACTIVE_ACCOUNT)


def authenticate_request() -> None:
    # Flask handles unmatched URLs and CORS preflight requests without calling a view.
    if request.endpoint is None or request.method == "OPTIONS":
        return
    access_level = get_access_level(request.endpoint)
    if access_level is AccessLevel.PUBLIC:
        return
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise InvalidSessionError
    g.auth_session = authenticate_token(authorization.token)
    if access_level is AccessLevel.ACTIVE_ACCOUNT:
        require_active_account(get_current_user().status)


def get_current_session() -> AuthSession:
    auth_session: AuthSession = g.auth_session
    return auth_session


def get_current_user() -> User:
    return get_current_session().user


def get_user_with_role(role: Role) -> User:
    user = get_current_user()
    require_role(user, role)
    return user


def get_actor(query: ActorQuery) -> Actor:
    """Return the actor of a route that candidates and their guardians share."""
    return resolve_actor(get_current_user(), query.acting_profile_id)


def get_candidate_actor() -> Actor:
    """Return the actor of a route that is forbidden to guardians."""
    return resolve_actor(get_current_user(), acting_profile_id=None)


def get_user_rate_limit_key() -> str:
    return str(get_current_session().user_id)
