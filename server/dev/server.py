import logging
import shutil

import click
from apscheduler.schedulers.gevent import GeventScheduler
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from baytain.app import create_app
from baytain.jobs import add_jobs
from baytain.realtime.publishing import socketio
from dev.configuration import create_dev_settings, create_fake_adapters
from dev.database import SERVER_DIRECTORY, drop_database, get_database_url, migrate_database
from dev.fakes.message_sender import FakeMessageSender
from dev.routes import register_dev_routes
from dev.seed.loading import TEST_LOGINS, seed_database_if_empty


@click.command()
@click.option("--host", envvar="HOST", default="127.0.0.1")
@click.option("--port", envvar="PORT", default=8000)
@click.option("--preview-port", default=5173, help="The port of the allowed browser origin.")
@click.option("--scratch-database", help="Erase and use this database instead of DATABASE_URL's.")
def run_dev_server(host: str, port: int, preview_port: int, scratch_database: str | None) -> None:
    """Run the API with fake adapters."""
    logging.basicConfig(format="%(message)s")
    logging.getLogger("dev").setLevel(logging.INFO)

    database_url = get_database_url(scratch_database)
    storage_directory = SERVER_DIRECTORY / ".storage" / str(make_url(database_url).database)
    try:
        if scratch_database:
            drop_database(database_url)
            shutil.rmtree(storage_directory, ignore_errors=True)
        migrate_database(database_url)
    except DBAPIError as error:
        raise click.ClickException(
            f"PostgreSQL is not usable ({str(error.orig).splitlines()[0]}). "
            "Start it and create a role with CREATEDB, or set DATABASE_URL."
        ) from error

    settings = create_dev_settings(
        database_url,
        storage_directory,
        public_url=f"http://{host}:{port}",
        preview_port=preview_port,
    )
    message_sender = FakeMessageSender()
    app = create_app(settings, create_fake_adapters(settings, message_sender))
    register_dev_routes(app, message_sender)
    with app.app_context():
        seed_database_if_empty()
    scheduler = GeventScheduler()
    add_jobs(scheduler, app)
    scheduler.start()
    _print_test_logins()
    socketio.run(app, host, port)


def _print_test_logins() -> None:
    click.echo("Test logins (fictional members). Each sign-in code is printed here.")
    for email, description in TEST_LOGINS.items():
        click.echo(f"  {email:<22}{description}")
