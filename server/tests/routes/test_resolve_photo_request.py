from datetime import timedelta

import pytest
from sqlalchemy import select

from baytain.database import db
from baytain.models.notifications import Notification, NotificationKind
from baytain.models.photo_requests import PhotoRequestStatus
from baytain.models.profile_options import Gender, PhotoVisibility
from baytain.models.profiles import AccountStatus
from dev.factories.members import create_candidate, create_guardian
from dev.factories.pairs import create_photo_request
from tests.support.clients import run_concurrently
from tests.support.queries import count_queries


@pytest.fixture
def owner():
    return create_candidate(Gender.FEMALE, photo_visibility=PhotoVisibility.REQUEST)


@pytest.fixture
def photo_request(owner, male_candidate):
    return create_photo_request(male_candidate, owner)


def resolve_request(test_client, member, photo_request, action, **options):
    return test_client.post(f"/photo-requests/{photo_request.id}/{action}", member, **options)


def create_requests(owner, statuses):
    return [
        create_photo_request(create_candidate(Gender.MALE), owner, PhotoRequestStatus(status))
        for status in statuses
    ]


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


@pytest.mark.parametrize("action", ["grant", "deny"])
def test_guardian_cannot_resolve_request(test_client, owner, photo_request, action):
    response = resolve_request(
        test_client, create_guardian(owner), photo_request, action, acting_for=owner
    )

    assert response.status_code == 403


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


def test_pages_hold_pending_then_granted_requests(test_client, owner):
    older, granted, _, newer = create_requests(owner, ["pending", "granted", "denied", "pending"])

    first_page = test_client.get("/photo-requests", owner, params={"pageSize": 1}).json
    second_page = test_client.get(
        "/photo-requests", owner, params={"cursor": first_page["nextCursor"]}
    ).json

    listed_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert listed_ids == [str(newer.id), str(older.id), str(granted.id)]


@pytest.mark.usefixtures("photo_request")
def test_list_omits_hidden_requester(test_client, owner, male_candidate):
    male_candidate.user.set_status(AccountStatus.BLOCKED)

    assert test_client.get("/photo-requests", owner).json["items"] == []


def test_list_query_count_is_independent_of_page_size(test_client, owner):
    create_requests(owner, ["pending"] * 6)

    query_counts = {
        count_queries(
            test_client.prepare_request("GET", "/photo-requests", owner, params={"pageSize": size})
        )
        for size in (1, 6)
    }

    assert len(query_counts) == 1


@pytest.mark.parametrize(
    ("photo_visibility", "expected_count"), [(PhotoVisibility.REQUEST, 2), (PhotoVisibility.ALL, 0)]
)
def test_badge_counts_resolvable_requests(test_client, owner, photo_visibility, expected_count):
    create_requests(owner, ["pending", "pending", "granted", "denied"])
    owner.photo_visibility = photo_visibility

    response = test_client.get("/me", owner)

    assert response.json["badgeCounts"]["pendingPhotoRequestCount"] == expected_count
