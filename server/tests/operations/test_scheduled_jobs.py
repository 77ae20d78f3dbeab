from datetime import timedelta
from queue import Queue

import pytest
from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy import select, update

from baytain.clock import get_current_time
from baytain.database import db
from baytain.jobs import INTERVAL_BY_JOB, add_jobs
from baytain.models.accounts import AuthSession, User
from baytain.models.interests import InterestStatus
from baytain.operations.due_rows import process_due_rows
from baytain.operations.interest_expiry import expire_interests
from baytain.operations.sessions import SESSION_IDLE_TIMEOUT, delete_expired_sessions
from baytain.policies.interest_limits import INTEREST_LIFETIME
from dev.factories.guardians import create_invite
from dev.factories.members import create_guardian, create_user
from dev.factories.pairs import create_interest
from dev.factories.rows import insert_row
from tests.support.jobs import execute_job, hold_row_lock
from tests.support.waiting import TIMEOUT_SECONDS

ONE_SECOND = timedelta(seconds=1)
ALL_USERS = select(User.created_at, User.id)


def test_every_job_runs_at_startup(app, monkeypatch):
    started_jobs = Queue()
    monkeypatch.setattr("baytain.jobs.run_job", lambda _, job: started_jobs.put(job))
    scheduler = BackgroundScheduler()
    add_jobs(scheduler, app)

    scheduler.start()
    jobs = {started_jobs.get(timeout=TIMEOUT_SECONDS) for _ in INTERVAL_BY_JOB}
    scheduler.shutdown()

    assert jobs == set(INTERVAL_BY_JOB)


def test_rows_with_equal_timestamps_are_processed_once_in_batches(clock):
    user_ids = sorted(create_user().id for _ in range(5))
    batches = []

    execute_job(lambda: process_due_rows(ALL_USERS, batches.append, batch_size=2))

    assert batches == [user_ids[:2], user_ids[2:4], user_ids[4:]]


def test_failing_row_does_not_stop_other_rows():
    users = [create_user() for _ in range(6)]
    failing_id = users[2].id

    def rename_users(user_ids):
        db.session.execute(update(User).where(User.id.in_(user_ids)).values(display_name="Renamed"))
        if failing_id in user_ids:
            raise RuntimeError

    execute_job(lambda: process_due_rows(ALL_USERS, rename_users))

    assert [user.id for user in users if user.display_name is None] == [failing_id]


@pytest.mark.parametrize(
    ("status", "age", "expected_status"),
    [
        (InterestStatus.PENDING, INTEREST_LIFETIME, InterestStatus.EXPIRED),
        (InterestStatus.PENDING, INTEREST_LIFETIME - ONE_SECOND, InterestStatus.PENDING),
        (InterestStatus.ACCEPTED, INTEREST_LIFETIME, InterestStatus.ACCEPTED),
        (InterestStatus.DECLINED, INTEREST_LIFETIME, InterestStatus.DECLINED),
    ],
)
def test_only_overdue_pending_interest_expires(
    clock, female_candidate, male_candidate, status, age, expected_status
):
    interest = create_interest(female_candidate, male_candidate, status)
    clock.shift(age)

    execute_job(expire_interests)

    assert interest.status is expected_status


def test_locked_interest_is_skipped(female_candidate, male_candidate):
    interest = create_interest(female_candidate, male_candidate, expires_at=get_current_time())

    with hold_row_lock(interest):
        execute_job(expire_interests)

    assert interest.status is InterestStatus.PENDING


def test_only_expired_session_is_deleted(clock):
    insert_row(AuthSession(user=create_user()))
    clock.shift(ONE_SECOND)
    valid_session = insert_row(AuthSession(user=create_user()))
    clock.shift(SESSION_IDLE_TIMEOUT - ONE_SECOND)

    execute_job(delete_expired_sessions)

    assert db.session.scalars(select(AuthSession.id)).all() == [valid_session.id]


def test_socket_of_expired_session_is_disconnected(test_client, clock, female_candidate):
    socket = test_client.connect_socket(female_candidate)
    clock.shift(SESSION_IDLE_TIMEOUT)

    execute_job(delete_expired_sessions)

    assert not socket.is_connected


def test_expired_invite_code_is_kept(test_client, clock, female_candidate):
    body = {"code": create_invite(female_candidate).code, "relationship": "father"}
    clock.shift(timedelta(days=60))
    for job in INTERVAL_BY_JOB:
        execute_job(job)

    response = test_client.post("/guardian-links", create_guardian(), json=body)

    assert response.json["code"] == "invite_code_expired"
