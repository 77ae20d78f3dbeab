import pytest

from baytain.http.authentication import AccessLevel, get_access_level
from baytain.models.profile_options import Gender
from baytain.models.profiles import AccountStatus
from dev.factories.members import create_candidate, create_guardian
from dev.factories.pairs import create_conversation
from tests.support.chat import send_message
from tests.support.guardian_routes import (
    ALLOWED_ROUTES,
    FORBIDDEN_ROUTES,
    OWN_ACCOUNT_ROUTES,
    RECORD_ROUTES,
    call_route,
    create_candidate_records,
)
from tests.support.guardians import get_link_path
from tests.support.interests import send_interest
from tests.support.notifications import list_notifications


@pytest.fixture
def records():
    return create_candidate_records()


@pytest.fixture
def other_candidate():
    return create_candidate(Gender.FEMALE, guardian_chat_access=True)


@pytest.fixture
def guardian(records, other_candidate):
    # The second guardian keeps chat access on after the first link ends.
    create_guardian(records.profile)
    return create_guardian(records.profile, other_candidate)


@pytest.fixture
def revoke_link(test_client, records, guardian):
    return lambda: test_client.delete(get_link_path(records.profile, guardian), records.profile)


def test_every_member_route_is_classified(app):
    routes = {
        f"{method} {rule.rule}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        if get_access_level(rule.endpoint) is not AccessLevel.PUBLIC
        and not rule.rule.startswith("/staff/")
    }

    assert routes == {*ALLOWED_ROUTES, *FORBIDDEN_ROUTES, *OWN_ACCOUNT_ROUTES}


def test_only_allowed_routes_accept_acting_profile_id(app):
    routes = {
        f"{method.upper()} {path.replace('{id}', '<id>')}"
        for path, operations in app.api_doc["paths"].items()
        for method, operation in operations.items()
        for parameter in operation.get("parameters", [])
        if parameter["name"] == "actingProfileId"
    }

    assert routes == set(ALLOWED_ROUTES)


@pytest.mark.parametrize("route", FORBIDDEN_ROUTES)
def test_forbidden_action_is_rejected(test_client, records, guardian, route):
    response = call_route(test_client, route, records, guardian)

    assert (response.status_code, response.json["code"]) == (403, "permission_denied")


@pytest.mark.parametrize("route", FORBIDDEN_ROUTES)
def test_forbidden_action_is_rejected_with_acting_profile_id(test_client, records, guardian, route):
    response = call_route(test_client, route, records, guardian, acting_for=records.profile)

    # A route with a query string rejects the undeclared parameter first.
    assert response.json["code"] in {"permission_denied", "invalid_value"}


@pytest.mark.parametrize("event_name", ["message:send", "message:delivered", "message:read"])
def test_guardian_socket_cannot_emit_event(test_client, records, guardian, event_name):
    payload = {"interestId": str(records.accepted_interest_id)}

    acknowledgement = test_client.connect_socket(guardian).emit_event(event_name, payload)

    assert acknowledgement["error"]["code"] == "permission_denied"


@pytest.mark.parametrize("route", ALLOWED_ROUTES)
def test_allowed_action_succeeds(test_client, records, guardian, route):
    response = call_route(test_client, route, records, guardian, acting_for=records.profile)

    assert response.status_code == 200


@pytest.mark.parametrize("route", ALLOWED_ROUTES)
def test_guardian_of_other_candidate_is_rejected(test_client, records, other_candidate, route):
    guardian = create_guardian(other_candidate)

    response = call_route(test_client, route, records, guardian, acting_for=records.profile)

    assert (response.status_code, response.json["code"]) == (404, "guardian_link_inactive")


@pytest.mark.parametrize("route", ALLOWED_ROUTES)
def test_revoked_link_is_rejected(test_client, records, guardian, revoke_link, route):
    revoke_link()

    response = call_route(test_client, route, records, guardian, acting_for=records.profile)

    assert (response.status_code, response.json["code"]) == (404, "guardian_link_inactive")


@pytest.mark.parametrize("route", ALLOWED_ROUTES)
def test_suspended_link_is_rejected(test_client, records, guardian, route):
    records.profile.user.set_status(AccountStatus.BLOCKED)

    response = call_route(test_client, route, records, guardian, acting_for=records.profile)

    assert (response.status_code, response.json["code"]) == (404, "guardian_link_inactive")


@pytest.mark.parametrize("route", RECORD_ROUTES)
def test_record_is_unreachable_through_other_linked_candidate(
    test_client, records, other_candidate, guardian, route
):
    response = call_route(test_client, route, records, guardian, acting_for=other_candidate)

    assert response.json["code"] == "not_found"


@pytest.mark.parametrize("route", [route for route in ALLOWED_ROUTES if "/chats" in route])
def test_chat_access_applies_per_candidate(test_client, records, guardian, route):
    records.profile.guardian_chat_access = False

    response = call_route(test_client, route, records, guardian, acting_for=records.profile)

    assert response.status_code == 403


@pytest.mark.parametrize(("is_allowed", "expected_count"), [(True, 1), (False, 0)])
def test_message_events_follow_chat_access_of_that_candidate(
    test_client, records, guardian, male_candidate, is_allowed, expected_count
):
    records.profile.guardian_chat_access = is_allowed
    conversation = create_conversation(male_candidate, records.profile)
    guardian_socket = test_client.connect_socket(guardian)

    send_message(test_client.connect_socket(male_candidate), conversation)

    assert len(guardian_socket.list_payloads("message:new")) == expected_count


def test_acceptance_does_not_unlock_profile_for_other_linked_candidate(
    test_client, records, other_candidate, guardian
):
    locked_profile = create_candidate(Gender.MALE, locked=True)
    create_conversation(locked_profile, records.profile)

    response = test_client.get(
        f"/profiles/{locked_profile.id}", guardian, acting_for=other_candidate
    )

    assert response.status_code == 200
    assert locked_profile.display_name not in response.text


def test_open_socket_receives_nothing_after_revocation(
    test_client, records, guardian, male_candidate, revoke_link
):
    conversation = create_conversation(male_candidate, records.profile)
    guardian_socket = test_client.connect_socket(guardian)
    revoke_link()

    send_message(test_client.connect_socket(male_candidate), conversation)
    send_interest(test_client, create_candidate(Gender.MALE), records.profile)
    for route in ALLOWED_ROUTES | FORBIDDEN_ROUTES:
        call_route(test_client, route, records, records.profile)

    assert guardian_socket.list_event_names() == ["guardian:unlink"]


def test_signed_url_stops_working_after_revocation(test_client, records, guardian, revoke_link):
    response = test_client.get("/me", guardian, acting_for=records.profile)
    photo_url = response.json["profile"]["photos"][0]["fullUrl"]
    status_before = test_client.get(photo_url, buffered=True).status_code

    revoke_link()

    assert (status_before, test_client.get(photo_url).status_code) == (200, 404)


def test_notifications_about_candidate_disappear_after_revocation(
    test_client, records, guardian, male_candidate, revoke_link
):
    send_interest(test_client, male_candidate, records.profile)

    revoke_link()

    assert list_notifications(test_client, guardian) == []
