from datetime import timedelta

import pytest

from baytain.clock import get_current_time
from baytain.models.accounts import Language, Role
from baytain.operations.account_setup import CONSENT_VERSION
from dev.factories.members import create_user
from tests.support.clients import run_concurrently

CONSENT_BY_ROLE = {
    "candidate": {
        "isMuslimSeekingMarriage": True,
        "acceptsTerms": True,
        "allowsReligiousDataUse": True,
    },
    "guardian": {"displayName": "Imran", "isAdult": True, "acceptsTerms": True},
}


@pytest.fixture
def user():
    return create_user()


def choose_role(test_client, user, role, **overrides):
    return test_client.put(f"/me/role/{role}", user, json=CONSENT_BY_ROLE[role] | overrides)


@pytest.mark.parametrize("role", CONSENT_BY_ROLE)
def test_role_is_stored_with_consent_version_and_time(test_client, clock, user, role):
    choose_role(test_client, user, role)

    assert user.role == role
    assert (user.consent_version, user.consented_at) == (CONSENT_VERSION, get_current_time())


@pytest.mark.parametrize("value", [False, None])
@pytest.mark.parametrize(
    ("role", "field"),
    [(role, field) for role, consent in CONSENT_BY_ROLE.items() for field in consent],
)
def test_every_field_is_required(test_client, user, role, field, value):
    response = choose_role(test_client, user, role, **{field: value})

    assert [error["field"] for error in response.json["validationErrors"]] == [field]
    assert user.role is None


@pytest.mark.parametrize(
    "name", ["O’Neil", "عائشہ", "Md. Rahman", "سید\u200cعلی", "<b>{{count}} $t(key) %"]
)
def test_guardian_name_is_kept(test_client, user, name):
    response = choose_role(test_client, user, "guardian", displayName=f" {name} ")

    assert response.json["displayName"] == name


@pytest.mark.parametrize("name", ["   ", "A", "A" * 41, "123", "\x00\x00", "\ud800\ud800"])
def test_invalid_guardian_name_is_rejected(test_client, user, name):
    assert choose_role(test_client, user, "guardian", displayName=name).status_code == 422


def test_repeated_request_keeps_first_consent_time(test_client, clock, user):
    choose_role(test_client, user, "candidate")
    consented_at = user.consented_at
    clock.shift(timedelta(minutes=1))

    response = choose_role(test_client, user, "candidate")

    assert (response.status_code, user.consented_at) == (200, consented_at)


@pytest.mark.parametrize("current_role", [Role.GUARDIAN, Role.STAFF])
def test_role_cannot_change(test_client, current_role):
    response = choose_role(test_client, create_user(role=current_role), "candidate")

    assert response.json["code"] == "role_already_chosen"


def test_staff_role_has_no_route(test_client, user):
    assert test_client.put("/me/role/staff", user, json={}).status_code == 404


def test_concurrent_choices_assign_one_role(test_client, user):
    requests = [
        test_client.prepare_request("PUT", f"/me/role/{role}", user, json=consent)
        for role, consent in CONSENT_BY_ROLE.items()
    ]

    responses = run_concurrently(requests)

    assert sorted(response.status_code for response in responses) == [200, 422]


def test_other_sessions_are_notified_of_role(test_client, user):
    socket = test_client.connect_socket(user)

    choose_role(test_client, user, "candidate")

    assert socket.list_event_names() == ["account:update"]


def test_language_is_stored(test_client, user):
    test_client.put("/me/language", user, json={"language": "ur"})

    assert user.language is Language.URDU


def test_unsupported_language_is_rejected(test_client, user):
    assert test_client.put("/me/language", user, json={"language": "fr"}).status_code == 422
