from baytain.models.profiles import AccountStatus
from dev.factories.members import create_guardian, create_user
from dev.factories.pairs import create_interest


def test_new_user_has_no_profile(test_client):
    response = test_client.get("/me", create_user())

    assert response.json["profile"] is None


def test_received_interest_counts_in_badge(test_client, female_candidate, male_candidate):
    create_interest(male_candidate, female_candidate)

    response = test_client.get("/me", female_candidate)

    assert response.json["badgeCounts"]["pendingInterestCount"] == 1


def test_guardian_receives_profile_of_acting_candidate(test_client, female_candidate):
    guardian = create_guardian(female_candidate)

    response = test_client.get("/me", guardian, acting_for=female_candidate)

    assert response.json["profile"]["id"] == str(female_candidate.id)


def test_blocked_account_receives_its_status(test_client, female_candidate):
    female_candidate.user.set_status(AccountStatus.BLOCKED)

    response = test_client.get("/me", female_candidate)

    assert response.json["user"]["status"] == "blocked"
