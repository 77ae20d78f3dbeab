import pytest

from baytain.models.profiles import AccountStatus
from dev.factories.members import create_user
from tests.support.clients import create_token


@pytest.mark.parametrize("status", [AccountStatus.ACTIVE, AccountStatus.BLOCKED])
def test_sign_out_revokes_session(test_client, status):
    token = create_token(create_user(status=status))

    test_client.post("/auth/sign-out", token=token)

    assert test_client.get("/me", token=token).status_code == 401


def test_sign_out_keeps_other_sessions(test_client):
    user = create_user()
    other_token = create_token(user)

    test_client.post("/auth/sign-out", user)

    assert test_client.get("/me", token=other_token).status_code == 200


def test_sign_out_clears_push_token(test_client):
    user = create_user(push_token="device-token")

    test_client.post("/auth/sign-out", user)

    assert user.push_token is None
