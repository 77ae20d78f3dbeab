from baytain.clock import get_current_time
from baytain.models.interests import InterestStatus
from baytain.models.profile_options import Gender
from baytain.models.profiles import AccountStatus
from baytain.models.verification import VerificationStatus
from dev.factories.members import create_candidate, create_guardian
from dev.factories.pairs import create_interest
from dev.factories.photos import create_photo
from tests.support.queries import count_queries


def count_list_queries(test_client, candidate_count):
    candidates = [create_candidate() for _ in range(candidate_count)]
    for candidate in candidates:
        create_photo(candidate)
        create_interest(create_candidate(Gender.MALE), candidate)
    guardian = create_guardian(*candidates)
    return count_queries(test_client.prepare_request("GET", "/linked-candidates", guardian))


def test_new_guardian_has_no_candidates(test_client):
    response = test_client.get("/linked-candidates", create_guardian())

    assert response.json == {"candidates": [], "suspendedLinks": [], "maxCandidateCount": 5}


def test_each_candidate_has_own_pending_count(test_client, female_candidate, male_candidate):
    guardian = create_guardian(female_candidate, male_candidate)
    for _ in range(2):
        create_interest(create_candidate(Gender.MALE), female_candidate)

    candidates = test_client.get("/linked-candidates", guardian).json["candidates"]

    counts = {item["displayName"]: item["pendingInterestCount"] for item in candidates}
    assert counts == {"Maryam": 2, "Yusuf": 0}


def test_pending_count_omits_interests_outside_received_list(test_client, female_candidate):
    hidden_sender = create_candidate(Gender.MALE, verification=VerificationStatus.PENDING)
    create_interest(hidden_sender, female_candidate)
    create_interest(female_candidate, create_candidate(Gender.MALE))
    create_interest(create_candidate(Gender.MALE), female_candidate, InterestStatus.DECLINED)
    create_interest(create_candidate(Gender.MALE), female_candidate, expires_at=get_current_time())

    response = test_client.get("/linked-candidates", create_guardian(female_candidate))

    assert response.json["candidates"][0]["pendingInterestCount"] == 0


def test_guardian_can_fetch_main_photo_of_locked_candidate(test_client):
    candidate = create_candidate(locked=True)
    create_photo(candidate)

    response = test_client.get("/linked-candidates", create_guardian(candidate))

    photo_url = response.json["candidates"][0]["mainPhoto"]["cardUrl"]
    assert test_client.get(photo_url, buffered=True).status_code == 200


def test_blocked_candidate_is_listed_only_as_suspended(test_client, female_candidate):
    guardian = create_guardian(female_candidate)
    female_candidate.user.set_status(AccountStatus.BLOCKED)

    response = test_client.get("/linked-candidates", guardian)

    assert response.json["candidates"] == []
    assert [link["displayName"] for link in response.json["suspendedLinks"]] == ["Maryam"]


def test_candidate_cannot_list_linked_candidates(test_client, female_candidate):
    assert test_client.get("/linked-candidates", female_candidate).status_code == 403


def test_query_count_is_independent_of_candidate_count(test_client):
    assert count_list_queries(test_client, 5) == count_list_queries(test_client, 1)
