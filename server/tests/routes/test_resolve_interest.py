from datetime import timedelta

import pytest
from sqlalchemy import select

from baytain.database import db
from baytain.models.chat import Conversation
from baytain.models.interests import InterestStatus
from baytain.models.verification import VerificationStatus
from dev.factories.members import create_candidate
from dev.factories.pairs import create_interest

ACTIONS = [("accept", "recipient"), ("decline", "recipient"), ("withdraw", "sender")]
STATUS_BY_ACTION = {"accept": "accepted", "decline": "declined", "withdraw": "withdrawn"}


@pytest.fixture
def members(female_candidate, male_candidate):
    return {
        "sender": male_candidate,
        "recipient": female_candidate,
        "unrelated": create_candidate(),
    }


@pytest.fixture
def interest(clock, members):
    return create_interest(members["sender"], members["recipient"])


@pytest.mark.parametrize(("action", "party"), ACTIONS)
def test_action_sets_status(test_client, members, interest, action, party):
    response = test_client.post(f"/interests/{interest.id}/{action}", members[party])

    assert response.json["status"] == STATUS_BY_ACTION[action]


@pytest.mark.parametrize(("action", "party"), ACTIONS)
def test_repeated_action_changes_nothing(test_client, clock, members, interest, action, party):
    original = test_client.post(f"/interests/{interest.id}/{action}", members[party])
    clock.shift(timedelta(minutes=1))

    replay = test_client.post(f"/interests/{interest.id}/{action}", members[party])

    assert replay.json["respondedAt"] == original.json["respondedAt"]


@pytest.mark.parametrize(("action", "party"), ACTIONS)
def test_event_reaches_only_the_pair(test_client, members, interest, action, party):
    sockets = {name: test_client.connect_socket(member) for name, member in members.items()}

    test_client.post(f"/interests/{interest.id}/{action}", members[party])

    event_counts = {
        name: len(socket.list_payloads("interest:update")) for name, socket in sockets.items()
    }
    assert event_counts == {"sender": 1, "recipient": 1, "unrelated": 0}


@pytest.mark.parametrize(("action", "party"), ACTIONS)
def test_expired_interest_is_rejected(test_client, clock, members, interest, action, party):
    clock.shift(timedelta(days=30))

    response = test_client.post(f"/interests/{interest.id}/{action}", members[party])

    assert response.json["code"] == "interest_not_pending"


@pytest.mark.parametrize(
    ("status", "action", "party"),
    [
        (InterestStatus.ACCEPTED, "withdraw", "sender"),
        (InterestStatus.ACCEPTED, "decline", "recipient"),
        (InterestStatus.DECLINED, "withdraw", "sender"),
        (InterestStatus.DECLINED, "accept", "recipient"),
        (InterestStatus.WITHDRAWN, "accept", "recipient"),
        (InterestStatus.WITHDRAWN, "decline", "recipient"),
    ],
)
def test_resolved_interest_is_rejected(test_client, members, interest, status, action, party):
    interest.status = status

    response = test_client.post(f"/interests/{interest.id}/{action}", members[party])

    assert response.json["code"] == "interest_not_pending"


@pytest.mark.parametrize(
    ("action", "party"),
    [
        ("accept", "sender"),
        ("decline", "sender"),
        ("withdraw", "recipient"),
        *[(action, "unrelated") for action in STATUS_BY_ACTION],
    ],
)
def test_unauthorized_party_is_rejected(test_client, members, interest, action, party):
    response = test_client.post(f"/interests/{interest.id}/{action}", members[party])

    assert response.status_code == 404


def test_acceptance_creates_conversation(test_client, members, interest):
    test_client.post(f"/interests/{interest.id}/accept", members["recipient"])

    assert db.session.scalars(select(Conversation.interest_id)).all() == [interest.id]


def test_acceptance_reveals_locked_sender(test_client, members, interest):
    members["sender"].locked = True

    response = test_client.post(f"/interests/{interest.id}/accept", members["recipient"])

    assert response.json["otherProfile"]["access"] == "full"


@pytest.mark.parametrize(
    ("party", "expected_code"), [("recipient", "verification_required"), ("sender", "not_found")]
)
def test_acceptance_is_rejected_during_reverification(
    test_client, members, interest, party, expected_code
):
    members[party].verification = VerificationStatus.PENDING

    response = test_client.post(f"/interests/{interest.id}/accept", members["recipient"])

    assert response.json["code"] == expected_code
