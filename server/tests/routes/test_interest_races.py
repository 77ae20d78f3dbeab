import pytest

from baytain.models.chat import Conversation
from baytain.models.interests import Interest, InterestStatus
from baytain.models.profile_options import Gender
from dev.factories.members import create_candidate, create_guardian
from dev.factories.pairs import create_interest
from tests.support.clients import run_concurrently
from tests.support.interests import create_sent_interests, prepare_send
from tests.support.queries import count_rows


def test_parallel_sends_of_candidate_and_guardian_share_daily_limit(test_client, female_candidate):
    guardian = create_guardian(female_candidate)
    create_sent_interests(female_candidate, count=4)
    senders = [(female_candidate, None), (guardian, female_candidate)] * 2

    responses = run_concurrently(
        [
            prepare_send(test_client, sender, create_candidate(Gender.MALE), acting_for=acting_for)
            for sender, acting_for in senders
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]
    assert count_rows(Interest) == 5


def test_crossed_interests_direct_second_sender_to_received(
    test_client, female_candidate, male_candidate
):
    responses = run_concurrently(
        [
            prepare_send(test_client, female_candidate, male_candidate),
            prepare_send(test_client, male_candidate, female_candidate),
        ]
    )

    results = {response.json.get("code") or response.json["status"] for response in responses}
    assert results == {"pending", "interest_already_received"}


def test_parallel_replays_return_one_interest(test_client, female_candidate, male_candidate):
    responses = run_concurrently(
        [
            prepare_send(test_client, female_candidate, male_candidate, clientId="client-id-1")
            for _ in range(3)
        ]
    )

    assert len({response.json["id"] for response in responses}) == 1


@pytest.mark.parametrize("competing_action", ["withdraw", "decline"])
def test_only_one_of_accept_and_competing_action_succeeds(
    test_client, female_candidate, male_candidate, competing_action
):
    interest = create_interest(male_candidate, female_candidate)
    competing_member = male_candidate if competing_action == "withdraw" else female_candidate

    responses = run_concurrently(
        [
            test_client.prepare_request("POST", f"/interests/{interest.id}/{action}", member)
            for action, member in [
                ("accept", female_candidate),
                (competing_action, competing_member),
            ]
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 422]
    assert count_rows(Conversation) == int(interest.status is InterestStatus.ACCEPTED)


def test_parallel_accepts_create_one_conversation(test_client, female_candidate, male_candidate):
    path = f"/interests/{create_interest(male_candidate, female_candidate).id}/accept"

    responses = run_concurrently(
        [test_client.prepare_request("POST", path, female_candidate) for _ in range(3)]
    )

    assert {response.status_code for response in responses} == {200}
    assert count_rows(Conversation) == 1
