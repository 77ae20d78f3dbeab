from datetime import UTC, datetime

import pytest

from baytain.models.accounts import Role
from baytain.models.profiles import Profile
from baytain.models.value_tags import ValueTag
from dev.factories.members import create_user
from tests.support.clients import run_concurrently
from tests.support.queries import count_rows
from tests.support.start_time import START_TIME

STEP_BODIES = {
    "basics": {
        "displayName": "Maryam",
        "gender": "female",
        "dob": "1999-03-01",
        "country": "GB",
        "city": "Manchester",
    },
    "faith": {
        "sect": "sunni",
        "prayer": "always",
        "hijab": "hijab",
        "maritalHistory": "never",
        "values": ["modesty", "own_home", "travel"],
    },
    "career": {"education": "MPharm", "occupation": "Pharmacist"},
    "about": {"about": "Salaam", "prefAgeMin": 26, "prefAgeMax": 33, "prefCountries": ["GB"]},
}


@pytest.fixture
def new_candidate():
    return create_user(role=Role.CANDIDATE)


def save_step(test_client, member, step, **overrides):
    return test_client.put(f"/profile/steps/{step}", member, json=STEP_BODIES[step] | overrides)


def save_steps_through(test_client, member, last_step, **overrides):
    steps = list(STEP_BODIES)
    for step in steps[: steps.index(last_step)]:
        save_step(test_client, member, step)
    return save_step(test_client, member, last_step, **overrides)


@pytest.mark.parametrize(("expected_count", "step"), list(enumerate(STEP_BODIES, start=1)))
def test_each_step_is_saved_as_draft(test_client, new_candidate, step, expected_count):
    save_steps_through(test_client, new_candidate, step)

    response = test_client.get("/me", new_candidate)

    assert response.json["profile"]["completedSteps"] == expected_count


def test_new_profile_has_private_defaults(test_client, new_candidate):
    expected_fields = {
        "photoVisibility": "accepted",
        "locked": False,
        "guardianChatAccess": False,
        "verification": "none",
    }

    response = save_step(test_client, new_candidate, "basics")

    assert expected_fields.items() <= response.json.items()


def test_second_step_requires_profile(test_client, new_candidate):
    response = save_step(test_client, new_candidate, "faith")

    assert response.json["code"] == "profile_incomplete"


def test_step_cannot_be_skipped(test_client, new_candidate):
    save_step(test_client, new_candidate, "basics")

    response = save_step(test_client, new_candidate, "career")

    assert response.json["code"] == "profile_incomplete"


def test_repeated_step_keeps_progress(test_client, new_candidate):
    save_steps_through(test_client, new_candidate, "career")

    response = save_step(test_client, new_candidate, "basics", city="Leeds")

    assert (response.json["city"], response.json["completedSteps"]) == ("Leeds", 3)


def test_repeated_step_does_not_bypass_reverification(test_client, female_candidate):
    response = save_step(test_client, female_candidate, "basics", displayName="Zainab")

    assert response.json["verification"] == "pending"


def test_parallel_first_steps_both_succeed_with_one_profile(test_client, new_candidate):
    requests = [
        test_client.prepare_request(
            "PUT", "/profile/steps/basics", new_candidate, json=STEP_BODIES["basics"]
        )
        for _ in range(4)
    ]

    responses = run_concurrently(requests)

    assert {response.status_code for response in responses} == {200}
    assert count_rows(Profile) == 1


@pytest.mark.parametrize("role", [None, Role.GUARDIAN, Role.STAFF])
def test_only_candidate_can_create_profile(test_client, role):
    response = save_step(test_client, create_user(role=role), "basics")

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("today", "dob", "expected_code"),
    [
        ("2027-06-15", "2009-06-15", None),
        ("2027-06-15", "2009-06-16", "underage"),
        ("2026-02-28", "2008-02-29", "underage"),
        ("2026-03-01", "2008-02-29", None),
        ("2027-06-15", "2030-01-01", "underage"),
        ("2027-06-15", "1419-11-13", "birth_year_invalid"),
        ("2027-06-15", "1999-02-30", "invalid_value"),
    ],
)
def test_birth_date_is_checked_against_server_date(
    test_client, time_machine, new_candidate, today, dob, expected_code
):
    time_machine.move_to(datetime.fromisoformat(today).replace(tzinfo=UTC))

    response = save_step(test_client, new_candidate, "basics", dob=dob)

    assert response.json.get("code") == expected_code


def test_underage_birth_date_is_not_stored(test_client, new_candidate):
    save_step(test_client, new_candidate, "basics", dob=f"{START_TIME.year - 17}-01-01")

    assert count_rows(Profile) == 0


@pytest.mark.parametrize(
    ("step", "field", "value", "expected_value"),
    [
        ("basics", "displayName", "O’Neil", "O’Neil"),
        ("basics", "displayName", "عائشہ", "عائشہ"),
        ("basics", "displayName", " Md.  Rahman\x00\n", "Md. Rahman"),
        ("basics", "displayName", "گل\u200cناز", "گل\u200cناز"),
        ("basics", "displayName", "Hana\ud83d", "Hana"),
        ("basics", "city", "\ufeffLeeds\N{OBJECT REPLACEMENT CHARACTER}", "Leeds"),
        ("basics", "country", "XK", "XK"),
        ("faith", "beard", "full", None),
        (
            "career",
            "occupation",
            '<b>100%</b> "{{count}}" $t(key)',
            '<b>100%</b> "{{count}}" $t(key)',
        ),
        pytest.param("about", "about", "🌙" * 1000, "🌙" * 1000, id="1000-emoji"),
        ("about", "about", " \n", ""),
        ("about", "prefAgeMin", "٢٥", 25),
        ("about", "prefCountries", ["PK", "GB", "PK"], ["GB", "PK"]),
    ],
)
def test_valid_input_is_normalized(test_client, new_candidate, step, field, value, expected_value):
    response = save_steps_through(test_client, new_candidate, step, **{field: value})

    assert response.json[field] == expected_value


@pytest.mark.parametrize(
    ("step", "field", "value", "expected_code"),
    [
        ("basics", "displayName", " \u200b ", "required"),
        ("basics", "displayName", "M", "text_too_short"),
        ("basics", "displayName", "M" * 41, "text_too_long"),
        ("basics", "displayName", "🌙123", "name_without_letter"),
        ("basics", "displayName", "\N{HANGUL FILLER}.", "name_without_letter"),
        ("basics", "country", "UK", "invalid_value"),
        ("basics", "city", "\x00", "required"),
        ("faith", "hijab", None, "hijab_required"),
        ("faith", "values", ["modesty", "modesty", "travel"], "too_few_items"),
        ("faith", "values", list(ValueTag)[:11], "too_many_items"),
        ("faith", "values", ["modesty", "travel", "unlisted"], "invalid_value"),
        pytest.param("about", "about", "a" * 1001, "text_too_long", id="1001-letters"),
        ("about", "prefAgeMin", 17, "number_too_small"),
        ("about", "prefAgeMax", 25, "age_range_invalid"),
    ],
)
def test_invalid_input_names_its_field(
    test_client, new_candidate, step, field, value, expected_code
):
    response = save_steps_through(test_client, new_candidate, step, **{field: value})

    [error] = response.json["validationErrors"]
    assert (error["field"], error["code"]) == (field, expected_code)


def test_beard_is_required_for_male_profile(test_client, new_candidate):
    save_step(test_client, new_candidate, "basics", gender="male")

    response = save_step(test_client, new_candidate, "faith")

    assert response.json["code"] == "beard_required"
