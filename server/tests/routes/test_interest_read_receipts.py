from datetime import timedelta

import pytest

from baytain.clock import get_current_time
from baytain.models.interests import InterestStatus
from baytain.models.profile_options import Gender
from dev.factories.members import create_candidate, create_guardian
from dev.factories.pairs import create_interest
from tests.support.interests import list_interests, send_interest


def mark_read(test_client, member, interest, **options):
    test_client.post("/interests/read", member, json={"interestIds": [interest.id]}, **options)


@pytest.mark.parametrize("is_premium", [True, False])
def test_sent_list_has_read_time_only_with_premium(test_client, female_candidate, is_premium):
    sender = create_candidate(Gender.MALE, is_premium=is_premium)
    mark_read(test_client, female_candidate, create_interest(sender, female_candidate))

    [item] = list_interests(test_client, sender, "sent")

    assert (item["readAt"] is not None) == is_premium


@pytest.mark.parametrize(
    ("is_premium", "expected_events"), [(True, ["interest:update"]), (False, [])]
)
def test_reading_emits_event_only_with_premium(
    test_client, female_candidate, is_premium, expected_events
):
    sender = create_candidate(Gender.MALE, is_premium=is_premium)
    sender_socket = test_client.connect_socket(sender)

    mark_read(test_client, female_candidate, create_interest(sender, female_candidate))

    assert sender_socket.list_event_names() == expected_events


def test_write_responses_omit_read_time_for_free_sender(
    test_client, female_candidate, male_candidate
):
    interest = create_interest(male_candidate, female_candidate, read_at=get_current_time())

    responses = [
        send_interest(test_client, male_candidate, female_candidate, clientId=interest.client_id),
        test_client.post(f"/interests/{interest.id}/withdraw", male_candidate),
    ]

    assert [response.json["readAt"] for response in responses] == [None, None]


def test_read_time_is_omitted_after_premium_expires(test_client, clock, female_candidate):
    sender = create_candidate(Gender.MALE, is_premium=True)
    create_interest(sender, female_candidate, read_at=get_current_time())
    clock.shift(timedelta(days=30))

    [item] = list_interests(test_client, sender, "sent")

    assert item["readAt"] is None


def test_second_reading_keeps_first_time(test_client, female_candidate, male_candidate):
    first_read_time = get_current_time() - timedelta(hours=1)
    interest = create_interest(male_candidate, female_candidate, read_at=first_read_time)

    mark_read(test_client, female_candidate, interest)

    assert interest.read_at == first_read_time


def test_sender_cannot_mark_interest_read(test_client, female_candidate, male_candidate):
    interest = create_interest(male_candidate, female_candidate)

    mark_read(test_client, male_candidate, interest)

    assert interest.read_at is None


def test_guardian_reading_sets_nothing(test_client, female_candidate, male_candidate):
    interest = create_interest(male_candidate, female_candidate)

    mark_read(test_client, create_guardian(female_candidate), interest, acting_for=female_candidate)

    assert interest.read_at is None


def test_withdrawn_interest_is_not_marked_read(test_client, female_candidate, male_candidate):
    interest = create_interest(male_candidate, female_candidate, InterestStatus.WITHDRAWN)

    mark_read(test_client, female_candidate, interest)

    assert interest.read_at is None


def test_expired_interest_is_not_marked_read(test_client, female_candidate, male_candidate):
    interest = create_interest(male_candidate, female_candidate, expires_at=get_current_time())

    mark_read(test_client, female_candidate, interest)

    assert interest.read_at is None
