from datetime import timedelta

import pytest
from pydantic import SecretStr

from baytain.clock import get_current_time
from baytain.database import commit_transaction
from baytain.models.profiles import AccountStatus
from baytain.operations.sessions import revoke_all_sessions
from dev.factories.members import create_candidate, create_user
from tests.support.clients import create_token


@pytest.mark.parametrize(
    ("idle_duration", "expected_status"),
    [(timedelta(days=30, seconds=-1), 200), (timedelta(days=30), 401)],
)
def test_session_expires_after_30_idle_days(test_client, clock, idle_duration, expected_status):
    token = create_token(create_user())
    clock.shift(idle_duration)

    assert test_client.get("/me", token=token).status_code == expected_status


def test_request_restarts_idle_timeout(test_client, clock):
    token = create_token(create_user())
    clock.shift(timedelta(days=20))
    test_client.get("/me", token=token)
    clock.shift(timedelta(days=20))

    assert test_client.get("/me", token=token).status_code == 200


def test_expired_session_cannot_open_socket(test_client, clock):
    token = create_token(create_user())
    clock.shift(timedelta(days=30))

    assert not test_client.connect_socket(token=token).is_connected


@pytest.mark.parametrize(("minutes", "is_written"), [(14, False), (15, True)])
def test_activity_is_written_at_most_every_15_minutes(test_client, clock, minutes, is_written):
    candidate = create_candidate()
    token = create_token(candidate)
    clock.shift(timedelta(minutes=minutes))

    test_client.get("/me", token=token)

    assert (candidate.last_active_at == get_current_time()) is is_written


@pytest.mark.parametrize("token", [None, "not-a-jwt", "e30.e30."])
def test_missing_or_malformed_token_is_rejected(test_client, token):
    assert test_client.get("/me", token=token).status_code == 401


def test_token_of_another_secret_key_is_rejected(test_client, settings):
    token = create_token(create_user())
    settings.secret_key = SecretStr("another-secret-key-of-sufficient-length")

    assert test_client.get("/me", token=token).status_code == 401


@pytest.mark.parametrize(
    ("status", "expected_error_code"),
    [(AccountStatus.BLOCKED, "account_blocked"), (AccountStatus.DELETING, "invalid_session")],
)
def test_status_is_read_from_database(test_client, status, expected_error_code):
    user = create_user()
    token = create_token(user)
    user.set_status(status)

    response = test_client.put("/me/language", token=token, json={"language": "ar"})

    assert response.json["code"] == expected_error_code


def test_revocation_disconnects_only_sockets_of_its_session(test_client):
    user = create_user()
    token = create_token(user)
    sockets = [test_client.connect_socket(token=token), test_client.connect_socket(user)]

    test_client.post("/auth/sign-out", token=token)

    assert [socket.is_connected for socket in sockets] == [False, True]


def test_revoking_all_sessions_disconnects_only_sockets_of_user(test_client):
    user = create_user()
    sockets = [test_client.connect_socket(member) for member in (user, user, create_user())]

    revoke_all_sessions(user)
    commit_transaction()

    assert [socket.is_connected for socket in sockets] == [False, False, True]
