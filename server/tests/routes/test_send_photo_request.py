from datetime import timedelta

import pytest
from sqlalchemy import select

from baytain.database import db
from baytain.models.notifications import Notification, NotificationKind
from baytain.models.photo_requests import PhotoRequest, PhotoRequestStatus
from baytain.models.profile_options import Gender, PhotoVisibility
from baytain.models.verification import VerificationStatus
from baytain.routes.photo_requests import MAX_PHOTO_REQUESTS_PER_HOUR
from dev.factories.members import create_candidate, create_guardian
from dev.factories.pairs import create_block, create_conversation, create_photo_request
from tests.support.clients import call_server, run_concurrently


@pytest.fixture
def owner():
    return create_candidate(Gender.FEMALE, photo_visibility=PhotoVisibility.REQUEST)


def prepare_photo_request(test_client, requester, owner):
    return test_client.prepare_request(
        "POST", "/photo-requests", requester, json={"toProfileId": owner.id}
    )


def send_photo_request(test_client, requester, owner):
    return call_server(prepare_photo_request(test_client, requester, owner))


def list_statuses():
    return db.session.scalars(select(PhotoRequest.status)).all()


def test_request_becomes_pending(test_client, owner, male_candidate):
    response = send_photo_request(test_client, male_candidate, owner)

    assert response.json == {"photoAccess": "request_pending"}
    assert list_statuses() == [PhotoRequestStatus.PENDING]


def test_owner_socket_receives_request(test_client, owner, male_candidate):
    socket = test_client.connect_socket(owner)

    send_photo_request(test_client, male_candidate, owner)

    assert socket.list_payloads("photo-request:update") == [{}]


def test_request_emits_nothing_to_guardians(test_client, owner, male_candidate):
    sockets = [
        test_client.connect_socket(create_guardian(member)) for member in (owner, male_candidate)
    ]

    send_photo_request(test_client, male_candidate, owner)

    assert [socket.list_event_names() for socket in sockets] == [[], []]


def test_parallel_requests_notify_owner_once(test_client, owner, male_candidate):
    responses = run_concurrently(
        [prepare_photo_request(test_client, male_candidate, owner) for _ in range(4)]
    )

    assert {response.status_code for response in responses} == {200}
    notifications = db.session.execute(select(Notification.user_id, Notification.kind)).all()
    assert notifications == [(owner.user_id, NotificationKind.PHOTO_REQUEST_RECEIVED)]


def test_repeated_request_keeps_grant(test_client, owner, male_candidate):
    create_photo_request(male_candidate, owner, PhotoRequestStatus.GRANTED)

    response = send_photo_request(test_client, male_candidate, owner)

    assert response.json == {"photoAccess": "visible"}


def test_grant_applies_in_one_direction(test_client, owner, male_candidate):
    create_photo_request(owner, male_candidate, PhotoRequestStatus.GRANTED)

    response = send_photo_request(test_client, male_candidate, owner)

    assert response.json == {"photoAccess": "request_pending"}


def test_denied_requester_is_rejected_for_90_days(test_client, clock, owner, male_candidate):
    create_photo_request(male_candidate, owner, PhotoRequestStatus.DENIED)
    clock.shift(timedelta(days=90, seconds=-1))

    response = send_photo_request(test_client, male_candidate, owner)

    assert response.json["code"] == "photo_request_cooldown"


def test_request_after_90_days_replaces_denied_one(test_client, clock, owner, male_candidate):
    denied_id = create_photo_request(male_candidate, owner, PhotoRequestStatus.DENIED).id
    clock.shift(timedelta(days=90))

    send_photo_request(test_client, male_candidate, owner)

    assert list_statuses() == [PhotoRequestStatus.PENDING]
    assert db.session.scalar(select(PhotoRequest.id)) != denied_id


@pytest.mark.parametrize(
    ("attribute", "value", "expected_code"),
    [
        ("photo_visibility", PhotoVisibility.ALL, "photo_requests_disabled"),
        ("photo_visibility", PhotoVisibility.ACCEPTED, "photo_requests_disabled"),
        ("locked", True, "profile_locked"),
        ("gender", Gender.MALE, "not_found"),
        ("verification", VerificationStatus.PENDING, "not_found"),
    ],
)
def test_ineligible_owner_is_rejected(
    test_client, owner, male_candidate, attribute, value, expected_code
):
    setattr(owner, attribute, value)

    response = send_photo_request(test_client, male_candidate, owner)

    assert response.json["code"] == expected_code
    assert list_statuses() == []


def test_accepted_pair_can_send_request_to_locked_owner(test_client, owner, male_candidate):
    owner.locked = True
    create_conversation(male_candidate, owner)

    response = send_photo_request(test_client, male_candidate, owner)

    assert response.json == {"photoAccess": "request_pending"}


def test_blocked_requester_gets_not_found(test_client, owner, male_candidate):
    create_block(owner, male_candidate)

    assert send_photo_request(test_client, male_candidate, owner).status_code == 404


def test_unverified_requester_is_rejected(test_client, owner):
    requester = create_candidate(Gender.MALE, verification=VerificationStatus.PENDING)

    assert send_photo_request(test_client, requester, owner).json["code"] == "verification_required"


def test_rate_limit_applies_to_each_user(test_client, owner, male_candidate):
    for _ in range(MAX_PHOTO_REQUESTS_PER_HOUR):
        send_photo_request(test_client, male_candidate, owner)

    responses = [
        send_photo_request(test_client, requester, owner)
        for requester in (male_candidate, create_candidate(Gender.MALE))
    ]

    assert [response.status_code for response in responses] == [429, 200]
