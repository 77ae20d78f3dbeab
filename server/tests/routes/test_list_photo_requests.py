import pytest

from baytain.models.photo_requests import PhotoRequestStatus
from baytain.models.profile_options import Gender, PhotoVisibility
from baytain.models.profiles import AccountStatus
from dev.factories.members import create_candidate
from dev.factories.pairs import create_photo_request
from tests.support.queries import count_queries


@pytest.fixture
def owner():
    return create_candidate(Gender.FEMALE, photo_visibility=PhotoVisibility.REQUEST)


def create_requests(owner, statuses):
    return [
        create_photo_request(create_candidate(Gender.MALE), owner, PhotoRequestStatus(status))
        for status in statuses
    ]


def test_pages_hold_pending_then_granted_requests(test_client, owner):
    older, granted, _, newer = create_requests(owner, ["pending", "granted", "denied", "pending"])

    first_page = test_client.get("/photo-requests", owner, params={"pageSize": 1}).json
    second_page = test_client.get(
        "/photo-requests", owner, params={"cursor": first_page["nextCursor"]}
    ).json

    listed_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert listed_ids == [str(newer.id), str(older.id), str(granted.id)]


def test_list_omits_hidden_requester(test_client, owner, male_candidate):
    create_photo_request(male_candidate, owner)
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
