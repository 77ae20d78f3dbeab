from datetime import timedelta

import pytest

from baytain.models.interests import InterestStatus
from baytain.schemas.common import MAX_BADGE_COUNT
from dev.factories.pairs import create_block, create_conversation, create_interest
from tests.support.interests import create_sent_interests, list_interests
from tests.support.queries import count_queries


def test_page_counts_every_category(test_client, female_candidate, male_candidate):
    create_interest(male_candidate, female_candidate)
    create_sent_interests(female_candidate, count=2)
    create_sent_interests(female_candidate, count=3, status=InterestStatus.ACCEPTED)

    response = test_client.get("/interests", female_candidate, params={"category": "received"})

    assert response.json["counts"] == {"received": 1, "sent": 2, "accepted": 3}


def test_count_stops_at_max_badge_count(test_client, female_candidate, male_candidate):
    for _ in range(MAX_BADGE_COUNT + 1):
        create_interest(female_candidate, male_candidate, InterestStatus.WITHDRAWN)

    response = test_client.get("/interests", female_candidate, params={"category": "sent"})

    assert response.json["counts"]["sent"] == MAX_BADGE_COUNT


def test_cursor_continues_with_older_interest(test_client, clock, female_candidate, male_candidate):
    older_interest = create_interest(female_candidate, male_candidate)
    clock.shift(timedelta(minutes=1))
    create_sent_interests(female_candidate, count=1)
    params = {"category": "sent", "pageSize": 1}
    cursor = test_client.get("/interests", female_candidate, params=params).json["nextCursor"]

    response = test_client.get("/interests", female_candidate, params=params | {"cursor": cursor})

    assert [item["id"] for item in response.json["items"]] == [str(older_interest.id)]


def test_expired_interest_is_omitted_from_received(
    test_client, clock, female_candidate, male_candidate
):
    create_interest(male_candidate, female_candidate)

    clock.shift(timedelta(days=30))

    assert list_interests(test_client, female_candidate, "received") == []


def test_sender_sees_expiry_before_job_records_it(
    test_client, clock, female_candidate, male_candidate
):
    create_interest(female_candidate, male_candidate)
    clock.shift(timedelta(days=30))

    [item] = list_interests(test_client, female_candidate, "sent")

    assert item["status"] == "expired"


def test_blocked_member_is_omitted_from_sent(test_client, female_candidate, male_candidate):
    create_interest(female_candidate, male_candidate, InterestStatus.DECLINED)

    create_block(male_candidate, female_candidate)

    assert list_interests(test_client, female_candidate, "sent") == []


def test_blocked_member_stays_in_accepted_without_profile(
    test_client, female_candidate, male_candidate
):
    create_conversation(female_candidate, male_candidate)
    create_block(male_candidate, female_candidate)

    [item] = list_interests(test_client, female_candidate, "accepted")

    assert item["otherProfile"]["access"] == "unavailable"


@pytest.mark.parametrize(
    ("category", "status"),
    [("sent", InterestStatus.PENDING), ("accepted", InterestStatus.ACCEPTED)],
)
def test_query_count_is_independent_of_page_size(test_client, female_candidate, category, status):
    create_sent_interests(female_candidate, count=10, status=status)

    query_counts = {
        count_queries(
            test_client.prepare_request(
                "GET",
                "/interests",
                female_candidate,
                params={"category": category, "pageSize": size},
            )
        )
        for size in (1, 10)
    }

    assert len(query_counts) == 1
