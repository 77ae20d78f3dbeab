from contextlib import contextmanager
from functools import partial

from flask import current_app
from sqlalchemy import select

from baytain.database import db
from baytain.jobs import run_job
from tests.support.clients import call_server


def prepare_job(job):
    return partial(run_job, current_app._get_current_object(), job)


def execute_job(job):
    call_server(prepare_job(job))


@contextmanager
def hold_row_lock(row):
    """Lock row on a second connection, as a request or another scheduler does."""
    model = type(row)
    db.session.commit()
    with db.engine.connect() as connection:
        connection.execute(select(model.id).filter_by(id=row.id).with_for_update())
        yield
