"""Operator commands: `python -m baytain.cli --help`."""

from datetime import UTC, datetime

import click

from baytain.database import commit_transaction
from baytain.errors.common import ApiError
from baytain.operations import account_deletion
from baytain.operations.account_setup import create_staff_account
from baytain.operations.audit_log import stream_audit_log
from baytain.operations.users import find_user
from baytain.production import create_production_app
from baytain.schemas.identifiers import normalize_identifier


@click.group()
def run_cli() -> None:
    """Administer a Baytain server. Commands read the production environment variables."""


@run_cli.command("delete-account")
@click.argument("identifier", metavar="PHONE_OR_EMAIL", type=normalize_identifier)
@click.confirmation_option(
    prompt="Deletion cannot be undone. Has the account's owner confirmed it?"
)
def delete_account(identifier: str) -> None:
    """Delete the account of an e-mail address or an international phone number."""
    with create_production_app().app_context():
        user = find_user(identifier)
        if user is None:
            raise click.ClickException(f"No account has the identifier {identifier}.")
        account_deletion.delete_account(user)
        commit_transaction()
        click.echo(f"{identifier} is deleted. The scheduler erases its images and rows.")


@run_cli.command("create-staff")
@click.argument("identifier", metavar="PHONE_OR_EMAIL", type=normalize_identifier)
@click.option("--name", help="The display name of the staff member.")
def create_staff(identifier: str, name: str | None) -> None:
    """Create a staff account for an e-mail address or an international phone number."""
    with create_production_app().app_context():
        try:
            user = create_staff_account(identifier, name)
        except ApiError as error:
            raise click.ClickException(f"{identifier}: {error}") from error
        commit_transaction()
        click.echo(f"{user.phone_or_email} can sign in as staff.")


@run_cli.command("print-audit-log")
@click.option("--since", type=click.DateTime(), help="The earliest time to print, in UTC.")
@click.option(
    "--account",
    "identifier",
    metavar="PHONE_OR_EMAIL",
    type=normalize_identifier,
    help="The phone number or e-mail address of a staff member or member.",
)
def print_audit_log(since: datetime | None, identifier: str | None) -> None:
    """Print what staff viewed and decided, oldest first, as one JSON object per line."""
    with create_production_app().app_context():
        for entry in stream_audit_log(since.replace(tzinfo=UTC) if since else None, identifier):
            click.echo(entry.model_dump_json(exclude_none=True))


if __name__ == "__main__":
    run_cli()
