from datetime import timedelta

import pytest
from sqlalchemy import select

from baytain.database import db
from baytain.models.notifications import Notification, NotificationKind
from baytain.models.photo_requests import PhotoRequestStatus
from baytain.models.profile_options import Gender, PhotoVisibility
from baytain.models.profiles import AccountStatus
from dev.factories.members import create_candidate
from dev.factories.pairs import create_photo_request
from tests.support.clients import run_concurrently


@pytest.fixture
def owner():
    return create_candidate(Gender.FEMALE, photo_visibility=PhotoVisibility.REQUEST)


@pytest.fixture
def photo_request(owner, male_candidate):
    return create_photo_request(male_candidate, owner)


def resolve_request(test_client, member, photo_request, action):
    return test_client.post(f"/photo-requests/{photo_request.id}/{action}", member)


def list_notifications():
    return db.session.execute(select(Notification.user_id, Notification.kind)).all()


@pytest.mark.parametrize(
    ("actions", "expected_status"),
    [
        (["grant"], "granted"),
        (["deny"], "denied"),
        (["grant", "deny"], "denied"),
        (["deny", "grant"], "denied"),
    ],
)
def test_actions_set_status(test_client, owner, photo_request, actions, expected_status):
    for action in actions:
        resolve_request(test_client, owner, photo_request, action)

    assert photo_request.status == expected_status


def test_denial_overrides_parallel_grant(test_client, owner, photo_request):
    run_concurrently(
        [
            test_client.prepare_request(
                "POST", f"/photo-requests/{photo_request.id}/{action}", owner
            )
            for action in ("grant", "deny", "grant")
        ]
    )

    assert photo_request.status is PhotoRequestStatus.DENIED


def test_replayed_grant_notifies_requester_once(test_client, owner, male_candidate, photo_request):
    resolve_request(test_client, owner, photo_request, "grant")

    response = resolve_request(test_client, owner, photo_request, "grant")

    assert response.status_code == 200
    assert list_notifications() == [
        (male_candidate.user_id, NotificationKind.PHOTO_REQUEST_GRANTED)
    ]


def test_denial_sends_no_notification(test_client, owner, photo_request):
    resolve_request(test_client, owner, photo_request, "deny")

    assert list_notifications() == []


def test_replayed_denial_does_not_extend_cooldown(test_client, clock, owner, photo_request):
    resolve_request(test_client, owner, photo_request, "deny")
    denied_at = photo_request.responded_at
    clock.shift(timedelta(days=1))

    resolve_request(test_client, owner, photo_request, "deny")

    assert photo_request.responded_at == denied_at


@pytest.mark.parametrize("action", ["grant", "deny"])
def test_requester_socket_receives_decision(
    test_client, owner, male_candidate, photo_request, action
):
    socket = test_client.connect_socket(male_candidate)

    resolve_request(test_client, owner, photo_request, action)

    assert socket.list_payloads("profile:access") == [{"otherProfileId": str(owner.id)}]


@pytest.mark.parametrize("action", ["grant", "deny"])
def test_requester_cannot_resolve_request(test_client, male_candidate, photo_request, action):
    assert resolve_request(test_client, male_candidate, photo_request, action).status_code == 404


@pytest.mark.parametrize(("action", "expected_status_code"), [("grant", 404), ("deny", 200)])
def test_hidden_requester_can_only_be_denied(
    test_client, owner, male_candidate, photo_request, action, expected_status_code
):
    male_candidate.user.set_status(AccountStatus.BLOCKED)

    response = resolve_request(test_client, owner, photo_request, action)

    assert response.status_code == expected_status_code


def test_grant_requires_request_mode(test_client, owner, photo_request):
    owner.photo_visibility = PhotoVisibility.ACCEPTED

    response = resolve_request(test_client, owner, photo_request, "grant")

    assert response.json["code"] == "photo_request_not_pending"
