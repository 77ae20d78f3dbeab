from uuid import uuid4

import pytest
from sqlalchemy import select

from baytain.database import db
from baytain.models.blocks import Block
from baytain.models.interests import Interest, InterestStatus
from baytain.models.notifications import Notification
from baytain.models.photo_requests import PhotoRequest, PhotoRequestStatus
from baytain.models.profile_options import Gender
from baytain.models.shortlist import ShortlistEntry
from baytain.models.verification import VerificationStatus
from dev.factories.members import create_candidate
from dev.factories.pairs import (
    create_conversation,
    create_interest,
    create_photo_request,
)
from tests.support.blocks import block_profile, unblock_profile
from tests.support.queries import count_rows


def test_block_closes_conversation(test_client, female_candidate, male_candidate):
    conversation = create_conversation(male_candidate, female_candidate)

    block_profile(test_client, female_candidate, male_candidate)

    assert conversation.closed


@pytest.mark.usefixtures("conversation")
def test_block_keeps_interest_accepted(test_client, female_candidate, male_candidate):
    block_profile(test_client, female_candidate, male_candidate)

    assert count_rows(Interest, status=InterestStatus.ACCEPTED) == 1


def test_block_declines_received_interest(test_client, female_candidate, male_candidate):
    interest = create_interest(male_candidate, female_candidate)

    block_profile(test_client, female_candidate, male_candidate)

    assert interest.status is InterestStatus.DECLINED


def test_block_withdraws_sent_interest(test_client, female_candidate, male_candidate):
    interest = create_interest(female_candidate, male_candidate)

    block_profile(test_client, female_candidate, male_candidate)

    assert interest.status is InterestStatus.WITHDRAWN


@pytest.mark.parametrize(
    ("status", "expected_count"),
    [
        (PhotoRequestStatus.PENDING, 0),
        (PhotoRequestStatus.GRANTED, 0),
        (PhotoRequestStatus.DENIED, 2),
    ],
)
def test_block_deletes_photo_requests_except_denials(
    test_client, female_candidate, male_candidate, status, expected_count
):
    create_photo_request(male_candidate, female_candidate, status)
    create_photo_request(female_candidate, male_candidate, status)

    block_profile(test_client, female_candidate, male_candidate)

    assert count_rows(PhotoRequest) == expected_count


def test_block_deletes_only_shortlist_entries_of_pair(
    test_client, female_candidate, male_candidate
):
    other_candidate = create_candidate(Gender.MALE)
    test_client.put(f"/shortlist/{male_candidate.id}", female_candidate)
    test_client.put(f"/shortlist/{other_candidate.id}", female_candidate)
    test_client.put(f"/shortlist/{female_candidate.id}", male_candidate)

    block_profile(test_client, female_candidate, male_candidate)

    assert db.session.scalars(select(ShortlistEntry.listed_profile_id)).all() == [
        other_candidate.id
    ]


def test_block_sends_no_notification(test_client, female_candidate, male_candidate):
    create_interest(male_candidate, female_candidate)

    block_profile(test_client, female_candidate, male_candidate)

    assert count_rows(Notification) == 0


def test_block_emits_events_to_both_chat_parties(test_client, female_candidate, male_candidate):
    create_conversation(male_candidate, female_candidate)
    sockets = [test_client.connect_socket(member) for member in (female_candidate, male_candidate)]

    block_profile(test_client, female_candidate, male_candidate)

    for socket in sockets:
        assert socket.list_event_names() == ["profile:access", "conversation:closed"]


def test_block_emits_nothing_to_unrelated_target(test_client, female_candidate, male_candidate):
    socket = test_client.connect_socket(male_candidate)

    block_profile(test_client, female_candidate, male_candidate)

    assert socket.list_event_names() == []


def test_reverification_emits_nothing_to_blocked_member(
    test_client, female_candidate, male_candidate
):
    create_conversation(male_candidate, female_candidate)
    block_profile(test_client, female_candidate, male_candidate)
    socket = test_client.connect_socket(male_candidate)

    test_client.patch("/profile", female_candidate, json={"displayName": "Zainab"})

    assert socket.list_event_names() == []


def test_second_block_of_pair_emits_nothing_to_first_blocker(
    test_client, female_candidate, male_candidate
):
    create_conversation(male_candidate, female_candidate)
    block_profile(test_client, male_candidate, female_candidate)
    socket = test_client.connect_socket(male_candidate)

    block_profile(test_client, female_candidate, male_candidate)
    unblock_profile(test_client, female_candidate, male_candidate)

    assert socket.list_event_names() == []


@pytest.mark.parametrize(
    "target_options",
    [
        {"gender": Gender.FEMALE},
        {"gender": Gender.MALE, "verification": VerificationStatus.PENDING},
    ],
    ids=["same-gender", "never-verified"],
)
def test_never_visible_target_gets_not_found(test_client, female_candidate, target_options):
    response = block_profile(test_client, female_candidate, create_candidate(**target_options))

    assert response.status_code == 404


def test_own_profile_cannot_be_blocked(test_client, female_candidate):
    assert block_profile(test_client, female_candidate, female_candidate).status_code == 404


def test_unblock_reopens_conversation(test_client, female_candidate, male_candidate):
    conversation = create_conversation(male_candidate, female_candidate)
    block_profile(test_client, female_candidate, male_candidate)

    unblock_profile(test_client, female_candidate, male_candidate)

    assert not conversation.closed


def test_unblock_restores_profile_access(test_client, female_candidate, male_candidate):
    block_profile(test_client, female_candidate, male_candidate)

    unblock_profile(test_client, female_candidate, male_candidate)

    assert test_client.get(f"/profiles/{female_candidate.id}", male_candidate).status_code == 200


def test_unblock_keeps_block_of_other_member(test_client, female_candidate, male_candidate):
    conversation = create_conversation(male_candidate, female_candidate)
    block_profile(test_client, male_candidate, female_candidate)
    block_profile(test_client, female_candidate, male_candidate)

    unblock_profile(test_client, male_candidate, female_candidate)

    assert conversation.closed
    assert count_rows(Block, blocker_profile_id=female_candidate.id) == 1


def test_unblock_of_purged_profile_succeeds(test_client, female_candidate):
    assert test_client.delete(f"/blocks/{uuid4()}", female_candidate).status_code == 200
