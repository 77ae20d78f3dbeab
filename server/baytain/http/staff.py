from flask import request
from flask_openapi import APIBlueprint

from baytain.http.authentication import get_user_with_role
from baytain.http.blueprint import create_blueprint
from baytain.models.accounts import Role


def create_staff_blueprint(name: str) -> APIBlueprint:
    """Create a blueprint that rejects other roles before it validates a request."""
    blueprint = create_blueprint(name)
    blueprint.before_request(_require_staff)
    return blueprint


def _require_staff() -> None:
    # A CORS preflight request has no session, and reaches no view.
    if request.method != "OPTIONS":
        get_user_with_role(Role.STAFF)
