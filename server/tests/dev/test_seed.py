import pytest
from sqlalchemy import func, select

from baytain.database import db
from baytain.models.accounts import User
from baytain.models.profiles import Profile
from dev.seed.loading import TEST_LOGINS, seed_database_if_empty
from dev.seed.records import read_member_records


@pytest.fixture
def users_by_email():
    seed_database_if_empty()
    return {user.phone_or_email: user for user in db.session.scalars(select(User))}


@pytest.fixture
def first_discover_cards(test_client, users_by_email):
    return test_client.get("/discover", users_by_email["yusuf@example.com"]).json["items"][:5]


def get_login_state(test_client, user):
    me = test_client.get("/me", user).json
    return (
        me["user"]["role"],
        me["profile"] and me["profile"]["verification"],
        me["user"]["isPremium"],
    )


def test_every_login_opens_in_its_documented_state(test_client, users_by_email):
    states = {email: get_login_state(test_client, users_by_email[email]) for email in TEST_LOGINS}

    assert states == {
        "maryam@example.com": ("candidate", "verified", False),
        "yusuf@example.com": ("candidate", "verified", False),
        "pending@example.com": ("candidate", "pending", False),
        "rejected@example.com": ("candidate", "rejected", False),
        "premium@example.com": ("candidate", "verified", True),
        "guardian@example.com": ("guardian", None, False),
        "staff@example.com": ("staff", None, False),
    }


def test_every_member_is_loaded_with_the_recorded_age(users_by_email):
    profiles = [user.profile for user in users_by_email.values() if user.profile]

    assert {profile.display_name: profile.age for profile in profiles} == {
        record.display_name: record.age for record in read_member_records().values()
    }


@pytest.mark.usefixtures("female_candidate")
def test_database_with_a_user_is_not_seeded():
    seed_database_if_empty()

    assert db.session.scalar(select(func.count(Profile.id))) == 1


@pytest.mark.parametrize("field_name", ["about", "portrait"])
def test_sixty_members_have_distinct_content(field_name):
    values = {getattr(record, field_name) for record in read_member_records().values()}

    assert len(values) == 60


def test_first_discover_cards_have_high_scores(first_discover_cards):
    assert min(card["valuesScore"] for card in first_discover_cards) >= 80


def test_first_discover_cards_include_visible_and_hidden_photos(first_discover_cards):
    assert {card["mainPhoto"] is None for card in first_discover_cards} == {True, False}
