import pytest

from baytain.models.profiles import AccountStatus
from dev.factories.members import create_user
from tests.support.staff import list_audit_actions


@pytest.fixture
def find_account(test_client, staff):
    return lambda text, country=None: (
        test_client.post(
            "/staff/accounts/lookup", staff, json={"phoneOrEmail": text, "country": country}
        ).json
    )


@pytest.mark.parametrize(
    ("identifier", "text", "country"),
    [
        ("maryam@example.com", " Maryam@Example.COM ", None),
        ("+447700900123", "+44 (0)7700 900-123", None),
        ("+447700900123", "07700 900123", "GB"),
        ("+923001234567", "0092 300 1234567", "GB"),
        ("+923001234567", "۰۳۰۰۱۲۳۴۵۶۷", "PK"),
    ],
)
def test_account_is_found_as_typed(find_account, identifier, text, country):
    user = create_user(phone_or_email=identifier)

    assert find_account(text, country)["account"]["id"] == str(user.id)


@pytest.mark.parametrize("text", ["aryam@example.com", "%@example.com"])
def test_partial_identifier_matches_nothing(find_account, text):
    create_user(phone_or_email="maryam@example.com")

    assert find_account(text) == {"account": None}


def test_invalid_identifier_is_field_error(find_account):
    assert find_account("maryam")["validationErrors"][0]["field"] == "phoneOrEmail"


@pytest.mark.usefixtures("report")
def test_summary_counts_reports(find_account, male_candidate):
    assert find_account(male_candidate.user.phone_or_email)["account"]["reportCount"] == 1


def test_deleted_account_has_no_profile(find_account, male_candidate):
    male_candidate.user.set_status(AccountStatus.DELETING)

    account = find_account(male_candidate.user.phone_or_email)["account"]

    assert (account["displayName"], account["profile"]) == (None, None)


def test_every_lookup_is_audited(find_account):
    find_account(create_user().phone_or_email)
    find_account("unknown@example.com")

    assert list_audit_actions() == ["account_viewed", "account_not_found"]
