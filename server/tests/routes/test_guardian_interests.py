import pytest
from sqlalchemy import select

from baytain.database import db
from baytain.models.guardians import GuardianActivity
from baytain.models.profile_options import Gender
from baytain.models.profiles import AccountStatus
from dev.factories.members import create_candidate, create_guardian
from dev.factories.pairs import create_interest
from tests.support.interests import list_interests, send_interest


@pytest.fixture
def second_candidate():
    return create_candidate(Gender.FEMALE)


@pytest.fixture
def guardian(female_candidate, second_candidate):
    return create_guardian(female_candidate, second_candidate, display_name="Imran")


@pytest.fixture
def guardian_interest(test_client, guardian, female_candidate, male_candidate):
    return send_interest(
        test_client, guardian, male_candidate, acting_for=female_candidate, clientId="client-id-1"
    ).json


def get_sender_fields(item):
    return item["isSentByGuardian"], item["sentByUserId"], item["sentByGuardianName"]


@pytest.mark.usefixtures("guardian_interest")
def test_candidate_sees_which_guardian_sent(test_client, guardian, female_candidate):
    [item] = list_interests(test_client, female_candidate, "sent")

    assert get_sender_fields(item) == (True, str(guardian.id), "Imran")


@pytest.mark.usefixtures("guardian_interest")
def test_recipient_does_not_see_which_guardian_sent(test_client, male_candidate):
    [item] = list_interests(test_client, male_candidate, "received")

    assert get_sender_fields(item) == (True, None, None)


@pytest.mark.usefixtures("guardian_interest")
def test_deleted_guardian_is_not_named(test_client, guardian, female_candidate):
    guardian.set_status(AccountStatus.DELETING)

    [item] = list_interests(test_client, female_candidate, "sent")

    assert item["sentByGuardianName"] is None


@pytest.mark.usefixtures("guardian_interest")
def test_replay_for_another_candidate_is_rejected(
    test_client, guardian, second_candidate, male_candidate
):
    response = send_interest(
        test_client, guardian, male_candidate, acting_for=second_candidate, clientId="client-id-1"
    )

    assert response.status_code == 404


def test_withdrawal_for_another_candidate_is_rejected(
    test_client, guardian, guardian_interest, second_candidate
):
    response = test_client.post(
        f"/interests/{guardian_interest['id']}/withdraw", guardian, acting_for=second_candidate
    )

    assert response.status_code == 404


def test_candidate_can_withdraw_interest_of_guardian(
    test_client, guardian_interest, female_candidate
):
    response = test_client.post(f"/interests/{guardian_interest['id']}/withdraw", female_candidate)

    assert response.json["status"] == "withdrawn"


@pytest.mark.parametrize(
    ("action", "expected_action"),
    [("accept", "interest_accepted"), ("decline", "interest_declined")],
)
def test_answer_is_logged(test_client, guardian, female_candidate, action, expected_action):
    interest = create_interest(create_candidate(Gender.MALE), female_candidate)

    test_client.post(f"/interests/{interest.id}/{action}", guardian, acting_for=female_candidate)

    activity = db.session.scalars(select(GuardianActivity)).one()
    assert (activity.guardian_id, activity.action) == (guardian.id, expected_action)


def test_guardian_event_names_candidate(test_client, guardian, female_candidate, male_candidate):
    guardian_socket = test_client.connect_socket(guardian)

    send_interest(test_client, male_candidate, female_candidate)

    [payload] = guardian_socket.list_payloads("interest:update")
    assert payload["profileId"] == str(female_candidate.id)
