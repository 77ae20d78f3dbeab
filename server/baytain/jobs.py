"""The schedule. Each job is idempotent, commits its own work and tolerates a second scheduler."""

from collections.abc import Callable
from datetime import UTC, timedelta

from apscheduler.schedulers.base import BaseScheduler
from flask import Flask

from baytain.clock import get_current_time
from baytain.operations.account_purge import purge_deleted_accounts
from baytain.operations.interest_expiry import expire_interests
from baytain.operations.orphaned_files import delete_orphaned_files
from baytain.operations.sessions import delete_expired_sessions
from baytain.operations.sign_in_codes import delete_expired_sign_in_codes
from baytain.operations.submission_expiry import expire_submissions
from baytain.operations.subscription_refresh import refresh_subscriptions

Job = Callable[[], None]

INTERVAL_BY_JOB: dict[Job, timedelta] = {
    refresh_subscriptions: timedelta(minutes=5),
    purge_deleted_accounts: timedelta(hours=1),
    expire_interests: timedelta(hours=1),
    expire_submissions: timedelta(hours=1),
    delete_expired_sign_in_codes: timedelta(hours=1),
    delete_expired_sessions: timedelta(hours=1),
    delete_orphaned_files: timedelta(days=1),
}


def add_jobs(scheduler: BaseScheduler, app: Flask) -> None:
    for job, interval in INTERVAL_BY_JOB.items():
        scheduler.add_job(
            run_job,
            "interval",
            args=(app, job),
            name=job.__name__,
            seconds=interval.total_seconds(),
            timezone=UTC,
            # The schedule is not persisted, so frequent restarts would otherwise starve a job.
            next_run_time=get_current_time(),
            # The default skips a run that starts more than one second late.
            misfire_grace_time=None,
        )


def run_job(app: Flask, job: Job) -> None:
    with app.app_context():
        job()
