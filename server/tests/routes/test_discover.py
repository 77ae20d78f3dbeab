from base64 import urlsafe_b64decode
from datetime import UTC, date, datetime

import pytest

from baytain.models.profile_options import Gender, MaritalHistory, PhotoVisibility, Sect
from baytain.models.profiles import AccountStatus
from baytain.models.value_tags import ValueTag
from baytain.models.verification import VerificationStatus
from dev.factories.members import create_candidate, create_guardian
from dev.factories.pairs import create_block, create_conversation, create_interest
from dev.factories.photos import create_photo
from tests.support.queries import count_queries

TAGS = list(ValueTag)


def list_names(response):
    return [card["displayName"] for card in response.json["items"]]


def test_suggestions_are_ordered_by_score_then_activity(test_client):
    viewer = create_candidate(Gender.FEMALE, values=TAGS[:3])
    earlier_time = datetime(2020, 1, 1, tzinfo=UTC)
    create_candidate(Gender.MALE, display_name="Lower score", values=TAGS[1:4])
    create_candidate(
        Gender.MALE, display_name="Inactive", values=TAGS[:3], last_active_at=earlier_time
    )
    create_candidate(Gender.MALE, display_name="Active", values=TAGS[:3])

    response = test_client.get("/discover", viewer)

    assert list_names(response) == ["Active", "Inactive", "Lower score"]


@pytest.mark.parametrize(
    ("viewer_tags", "target_tags", "expected_score"),
    [
        (TAGS[:8], TAGS[7:15], 13),
        (TAGS[:6], TAGS[1:9], 83),
        (TAGS[:3], TAGS[:10], 100),
        (TAGS[:3], TAGS[3:6], 0),
        (TAGS[:3], [], 0),
    ],
)
def test_score_is_rounded_share_of_smaller_tag_count(
    test_client, viewer_tags, target_tags, expected_score
):
    viewer = create_candidate(Gender.FEMALE, values=viewer_tags)
    create_candidate(Gender.MALE, values=target_tags)

    response = test_client.get("/discover", viewer)

    assert response.json["items"][0]["valuesScore"] == expected_score


@pytest.mark.parametrize(
    "attributes",
    [
        {"gender": Gender.FEMALE},
        {"verification": VerificationStatus.NONE},
        {"verification": VerificationStatus.PENDING},
        {"verification": VerificationStatus.REJECTED},
        {"account_status": AccountStatus.BLOCKED},
        {"account_status": AccountStatus.DELETING},
        {"locked": True},
    ],
    ids=str,
)
def test_ineligible_profile_is_omitted(test_client, female_candidate, attributes):
    create_candidate(**{"gender": Gender.MALE} | attributes)

    response = test_client.get("/discover", female_candidate)

    assert list_names(response) == []


def test_partner_preferences_do_not_filter(test_client):
    preferences = {"pref_age_min": 50, "pref_age_max": 60, "pref_countries": ["PK"]}
    viewer = create_candidate(Gender.FEMALE, **preferences)
    create_candidate(Gender.MALE, **preferences)

    assert list_names(test_client.get("/discover", viewer)) == ["Yusuf"]


def test_block_hides_each_member_from_the_other(test_client, female_candidate, male_candidate):
    create_block(female_candidate, male_candidate)

    responses = [
        test_client.get("/discover", viewer) for viewer in (female_candidate, male_candidate)
    ]

    assert [list_names(response) for response in responses] == [[], []]


@pytest.mark.parametrize(
    ("create_relation", "expected_names"), [(create_conversation, ["Yusuf"]), (create_interest, [])]
)
def test_locked_profile_requires_accepted_interest(
    test_client, female_candidate, create_relation, expected_names
):
    create_relation(female_candidate, create_candidate(Gender.MALE, locked=True))

    response = test_client.get("/discover", female_candidate)

    assert list_names(response) == expected_names


@pytest.mark.parametrize(
    ("params", "attributes"),
    [
        ({"country": ["PK", "AE"]}, {"country": "AE"}),
        ({"sect": ["shia", "ibadi"]}, {"sect": Sect.IBADI}),
        ({"maritalHistory": ["widowed"]}, {"marital_history": MaritalHistory.WIDOWED}),
        ({"minAge": 50}, {"dob": date(1960, 1, 1)}),
    ],
)
def test_filter_keeps_only_matching_profiles(test_client, female_candidate, params, attributes):
    create_candidate(Gender.MALE, display_name="Other")
    create_candidate(Gender.MALE, display_name="Match", **attributes)

    response = test_client.get("/discover", female_candidate, params=params)

    assert list_names(response) == ["Match"]


@pytest.mark.parametrize(
    ("today", "dob", "expected_age"),
    [
        ("2030-06-15", "2000-06-15", 30),
        ("2030-06-15", "2000-06-16", 29),
        ("2030-02-28", "2000-02-29", 29),
        ("2030-03-01", "2000-02-29", 30),
        ("2032-02-29", "2002-02-28", 30),
        ("2032-02-29", "2002-03-01", 29),
    ],
)
def test_age_filter_changes_on_birthday(test_client, time_machine, today, dob, expected_age):
    time_machine.move_to(datetime.fromisoformat(f"{today}T12:00Z"))
    viewer = create_candidate(Gender.FEMALE)
    create_candidate(Gender.MALE, dob=date.fromisoformat(dob))

    matching_ages = [
        age
        for age in (29, 30)
        if list_names(test_client.get("/discover", viewer, params={"minAge": age, "maxAge": age}))
    ]

    assert matching_ages == [expected_age]


@pytest.mark.parametrize(
    "params",
    [
        {"minAge": 17},
        {"maxAge": 5000},
        {"country": "G\x00"},
        {"sect": "unknown"},
        {"pageSize": 51},
        {"cursor": "not-a-cursor"},
        {"cursor": "مؤشر"},
    ],
    ids=repr,
)
def test_invalid_parameter_is_rejected(test_client, female_candidate, params):
    response = test_client.get("/discover", female_candidate, params=params)

    assert response.status_code == 422


@pytest.mark.parametrize(
    "verification",
    [VerificationStatus.NONE, VerificationStatus.PENDING, VerificationStatus.REJECTED],
)
def test_unverified_viewer_is_rejected(test_client, verification):
    response = test_client.get("/discover", create_candidate(verification=verification))

    assert response.json["code"] == "verification_required"


def test_cursor_does_not_disclose_last_activity(test_client, female_candidate):
    for _ in range(2):
        create_candidate(Gender.MALE, last_active_at=datetime(2020, 5, 17, tzinfo=UTC))

    response = test_client.get("/discover", female_candidate, params={"pageSize": 1})

    assert b"2020-05-17" not in response.data + urlsafe_b64decode(response.json["nextCursor"])


def test_guardian_receives_cards_without_photos(test_client, female_candidate):
    create_photo(create_candidate(Gender.MALE, photo_visibility=PhotoVisibility.ALL))
    guardian = create_guardian(female_candidate)

    response = test_client.get("/discover", guardian, acting_for=female_candidate)

    assert [card["mainPhoto"] for card in response.json["items"]] == [None]


def test_query_count_is_independent_of_page_size(test_client, female_candidate):
    for _ in range(10):
        target = create_candidate(Gender.MALE, photo_visibility=PhotoVisibility.ALL)
        create_photo(target)
        create_interest(target, female_candidate)

    query_counts = {
        count_queries(
            test_client.prepare_request(
                "GET", "/discover", female_candidate, params={"pageSize": page_size}
            )
        )
        # A page that the tier cannot fill takes one more query.
        for page_size in (1, 5, 9)
    }

    assert len(query_counts) == 1


@pytest.mark.usefixtures("clock")
def test_profile_views_count_toward_browsing_rate_limit(
    test_client, settings, female_candidate, male_candidate
):
    settings.browsing_requests_per_minute = 1
    test_client.get(f"/profiles/{male_candidate.id}", female_candidate)

    response = test_client.get("/discover", female_candidate)

    assert response.status_code == 429
