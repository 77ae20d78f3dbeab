import pytest
from click.testing import CliRunner

from baytain.cli import run_cli
from baytain.models.accounts import Role
from baytain.models.profiles import AccountStatus
from dev.factories.members import create_user
from tests.support.clients import call_server
from tests.support.sign_in import sign_in


@pytest.fixture(autouse=True)
def production_app(app, monkeypatch):
    monkeypatch.setattr("baytain.cli.create_production_app", lambda: app)


def run_create_staff(*arguments):
    return call_server(lambda: CliRunner().invoke(run_cli, ["create-staff", *arguments]))


def test_created_account_signs_in_as_staff(test_client):
    run_create_staff("Reviewer@Example.com", "--name", "Amina")

    user = sign_in(test_client, "reviewer@example.com").json["user"]

    assert (user["role"], user["displayName"]) == ("staff", "Amina")


@pytest.mark.parametrize("role", [None, Role.STAFF])
def test_existing_account_without_member_role_is_accepted(role):
    user = create_user(role=role)

    result = run_create_staff(user.phone_or_email)

    assert (result.exit_code, user.role) == (0, Role.STAFF)


@pytest.mark.parametrize("role", [Role.CANDIDATE, Role.GUARDIAN])
def test_member_account_is_rejected(role):
    user = create_user(role=role)

    result = run_create_staff(user.phone_or_email)

    assert (result.exit_code, user.role) == (1, role)


def test_invalid_identifier_is_reported():
    result = run_create_staff("reviewer")

    assert result.exit_code == 2
    assert "Enter one e-mail address" in result.output


def run_delete_account(identifier, answer="y"):
    arguments = ["delete-account", identifier]
    return call_server(lambda: CliRunner().invoke(run_cli, arguments, input=answer))


@pytest.mark.parametrize(
    ("answer", "expected_status"), [("y", AccountStatus.DELETING), ("n", AccountStatus.ACTIVE)]
)
def test_account_is_deleted_only_after_confirmation(female_candidate, answer, expected_status):
    run_delete_account(female_candidate.user.phone_or_email.upper(), answer)

    assert female_candidate.account_status is expected_status


def test_deletion_of_unknown_account_is_reported():
    result = run_delete_account("unknown@example.com")

    assert result.exit_code == 1
    assert "No account has the identifier unknown@example.com" in result.output
