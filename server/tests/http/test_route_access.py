"""A change to either set of routes needs a security review."""

import re
from uuid import uuid4

from baytain.http.authentication import AccessLevel, get_access_level
from baytain.models.profiles import AccountStatus
from tests.support.clients import create_token

PUBLIC_ROUTES = {
    "GET /auth/methods",
    "POST /auth/request",
    "POST /auth/verify",
    "GET /documents/<slug>",
    "GET /files/exports/<token>",
    "GET /files/id-images/<token>",
    "GET /files/photos/<token>",
    "GET /files/selfies/<token>",
    "GET /health",
    "GET /pages/<slug>",
    "GET /pages/static/<name>",
}
BLOCKED_ACCOUNT_ROUTES = {"GET /me", "DELETE /me", "POST /auth/sign-out"}


def list_routes(app, *access_levels):
    return {
        f"{method} {re.sub(r'<[^>]+:', '<', rule.rule)}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        if get_access_level(rule.endpoint) in access_levels
    }


def get_error_codes(test_client, routes, token):
    def get_error_code(route):
        method, path = re.sub(r"<\w+>", str(uuid4()), route).split()
        return test_client.send_request(method, path, token=token).json.get("code")

    return {route: get_error_code(route) for route in routes}


def test_public_routes_are_pinned(app):
    assert list_routes(app, AccessLevel.PUBLIC) == PUBLIC_ROUTES


def test_blocked_account_routes_are_pinned(app):
    assert list_routes(app, AccessLevel.ANY_ACCOUNT) == BLOCKED_ACCOUNT_ROUTES


def test_every_other_route_rejects_missing_token(app, test_client):
    routes = list_routes(app, *AccessLevel) - PUBLIC_ROUTES

    error_codes = get_error_codes(test_client, routes, token=None)

    assert error_codes == dict.fromkeys(routes, "invalid_session")


def test_every_other_route_rejects_blocked_account(app, test_client, female_candidate):
    routes = list_routes(app, *AccessLevel) - PUBLIC_ROUTES - BLOCKED_ACCOUNT_ROUTES
    female_candidate.user.set_status(AccountStatus.BLOCKED)

    error_codes = get_error_codes(test_client, routes, create_token(female_candidate))

    assert error_codes == dict.fromkeys(routes, "account_blocked")
