from uuid import uuid4

import pytest

from baytain.models.accounts import Role
from baytain.models.profiles import AccountStatus
from dev.factories.members import create_candidate, create_guardian, create_user
from tests.support.clients import create_token


def request_every_staff_route(app, test_client, member):
    token = create_token(member) if member else None
    return [
        test_client.send_request(method, rule.rule.replace("<id>", str(uuid4())), token=token)
        for rule in app.url_map.iter_rules()
        if rule.rule.startswith("/staff")
        for method in rule.methods - {"HEAD", "OPTIONS"}
    ]


@pytest.mark.parametrize(
    ("create_member", "expected_code"),
    [
        (lambda: None, "invalid_session"),
        (create_user, "permission_denied"),
        (create_candidate, "permission_denied"),
        (create_guardian, "permission_denied"),
        (lambda: create_user(role=Role.STAFF, status=AccountStatus.BLOCKED), "account_blocked"),
    ],
)
def test_every_staff_route_rejects_non_staff(app, test_client, create_member, expected_code):
    responses = request_every_staff_route(app, test_client, create_member())

    assert {response.json["code"] for response in responses} == {expected_code}


def test_no_staff_response_is_cacheable(app, test_client, staff):
    responses = request_every_staff_route(app, test_client, staff)

    assert {response.cache_control.no_store for response in responses} == {True}


def test_preflight_request_needs_no_session(test_client):
    assert test_client.send_request("OPTIONS", "/staff/reports").status_code == 200
