from uuid import uuid4

from baytain.models.blocks import Block
from baytain.models.chat import Conversation
from baytain.models.interests import Interest, InterestStatus
from baytain.models.photo_requests import PhotoRequest
from baytain.models.profile_options import PhotoVisibility
from dev.factories.pairs import (
    create_block,
    create_conversation,
    create_interest,
    create_photo_request,
)
from tests.support.blocks import block_profile, prepare_block
from tests.support.clients import run_concurrently
from tests.support.queries import count_rows


def test_parallel_replays_create_one_block(test_client, female_candidate, male_candidate):
    responses = run_concurrently(
        [prepare_block(test_client, female_candidate, male_candidate) for _ in range(4)]
    )

    assert {response.status_code for response in responses} == {200}
    assert count_rows(Block) == 1


def test_parallel_unblocks_reopen_conversation(test_client, female_candidate, male_candidate):
    conversation = create_conversation(male_candidate, female_candidate)
    block_profile(test_client, female_candidate, male_candidate)
    create_block(male_candidate, female_candidate)

    run_concurrently(
        [
            test_client.prepare_request("DELETE", f"/blocks/{male_candidate.id}", female_candidate),
            test_client.prepare_request("DELETE", f"/blocks/{female_candidate.id}", male_candidate),
        ]
    )

    assert not conversation.closed


def test_block_during_send_leaves_no_pending_interest(
    test_client, female_candidate, male_candidate
):
    body = {"clientId": uuid4().hex, "toProfileId": female_candidate.id}

    run_concurrently(
        [
            test_client.prepare_request("POST", "/interests", male_candidate, json=body),
            prepare_block(test_client, female_candidate, male_candidate),
        ]
    )

    assert count_rows(Interest, status=InterestStatus.PENDING) == 0


def test_block_during_accept_leaves_no_open_conversation(
    test_client, female_candidate, male_candidate
):
    interest = create_interest(female_candidate, male_candidate)

    run_concurrently(
        [
            test_client.prepare_request("POST", f"/interests/{interest.id}/accept", male_candidate),
            prepare_block(test_client, female_candidate, male_candidate),
        ]
    )

    assert count_rows(Conversation, closed=False) == 0


def test_block_during_request_and_grant_leaves_no_photo_request(
    test_client, female_candidate, male_candidate
):
    female_candidate.photo_visibility = male_candidate.photo_visibility = PhotoVisibility.REQUEST
    grant_path = (
        f"/photo-requests/{create_photo_request(female_candidate, male_candidate).id}/grant"
    )
    body = {"toProfileId": female_candidate.id}

    run_concurrently(
        [
            test_client.prepare_request("POST", "/photo-requests", male_candidate, json=body),
            test_client.prepare_request("POST", grant_path, male_candidate),
            prepare_block(test_client, female_candidate, male_candidate),
        ]
    )

    assert count_rows(PhotoRequest) == 0
