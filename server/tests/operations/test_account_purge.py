from datetime import timedelta

import pytest
from sqlalchemy import UniqueConstraint, select

from baytain.database import db
from baytain.jobs import INTERVAL_BY_JOB
from baytain.models.accounts import User
from baytain.models.base import Model
from baytain.models.interests import Interest
from baytain.models.profiles import AccountStatus
from baytain.models.reports import Report, ReportedMessage
from baytain.operations.account_purge import (
    PURGE_DELAY,
    purge_deleted_accounts,
)
from dev.factories.members import create_user
from dev.factories.photos import create_photo
from tests.support.accounts import (
    CANDIDATE_MARKER,
    GUARDIAN_MARKER,
    create_account_records,
)
from tests.support.clients import run_concurrently
from tests.support.jobs import execute_job, hold_row_lock, prepare_job
from tests.support.sign_in import sign_in
from tests.support.storage import list_stored_keys


@pytest.fixture
def records(clock):
    return create_account_records()


@pytest.fixture
def purge_account(test_client, clock):
    def delete_and_run_jobs(user):
        assert test_client.delete("/me", user).status_code == 200
        clock.shift(PURGE_DELAY)
        for job in INTERVAL_BY_JOB:
            execute_job(job)

    return delete_and_run_jobs


def list_user_values(user):
    return [user.id, user.id.hex, user.auth_uid, user.phone_or_email, user.push_token]


def find_occurrences(values):
    """Return (table name, column name, row id) of each cell that contains one of values."""
    return {
        (table.name, column_name, row["id"])
        for table in Model.metadata.sorted_tables
        for row in db.session.execute(select(table)).mappings()
        for column_name, cell in row.items()
        if any(str(value) in str(cell) for value in values)
    }


def list_user_ids():
    return set(db.session.scalars(select(User.id)))


def test_fixture_has_row_in_every_table(records):
    empty_table_names = [
        table.name
        for table in Model.metadata.sorted_tables
        if db.session.execute(select(table)).first() is None
    ]

    assert empty_table_names == [], "Add a row of the member to create_account_records"


def test_only_open_report_references_purged_candidate(records, purge_account):
    candidate = records.candidate
    values = [*list_user_values(candidate.user), candidate.id, CANDIDATE_MARKER]

    purge_account(candidate.user)

    assert find_occurrences(values) == {("reports", "target_profile_id", records.open_report.id)}


def test_nothing_references_purged_guardian(records, purge_account):
    values = [*list_user_values(records.guardian), GUARDIAN_MARKER]

    purge_account(records.guardian)

    assert find_occurrences(values) == set()


def test_identifier_hash_is_erased(records, purge_account):
    purge_account(records.candidate.user)

    assert db.session.execute(select(Model.metadata.tables["sign_in_codes"])).all() == []


def test_open_report_keeps_only_reference(records, purge_account):
    purge_account(records.candidate.user)

    statement = select(Report.__table__).filter_by(id=records.open_report.id)
    row = db.session.execute(statement).mappings().one()
    column_names = {name for name, value in row.items() if value is not None}
    assert column_names == {"id", "status", "target_profile_id", "created_at"}


def test_report_of_purged_guardian_loses_messages(records, purge_account):
    report_id = db.session.scalar(select(Report.id).filter_by(text=GUARDIAN_MARKER))

    purge_account(records.guardian)

    assert db.session.scalar(select(ReportedMessage).filter_by(report_id=report_id)) is None


def test_interest_is_kept_after_purge_of_guardian_who_sent_it(records, purge_account):
    interest = db.session.scalar(select(Interest).filter_by(sent_by_user_id=records.guardian.id))

    purge_account(records.guardian)

    assert interest.sent_by_user_id is None


@pytest.mark.parametrize("is_guardian_purged", [True, False])
@pytest.mark.parametrize(
    "path",
    ["/me", "/chats", "/shortlist", "/notifications", "/guardian-activity", "/guardian-links"],
)
def test_related_member_can_load_lists(
    test_client, records, purge_account, path, is_guardian_purged
):
    viewer = records.candidate if is_guardian_purged else records.other_candidate

    purge_account(records.guardian if is_guardian_purged else records.candidate.user)

    assert test_client.get(path, viewer).status_code == 200


@pytest.mark.parametrize("delay", [timedelta(), PURGE_DELAY])
def test_only_files_of_other_members_remain(test_client, clock, records, delay):
    other_photo = create_photo(records.other_candidate)
    test_client.delete("/me", records.candidate)
    clock.shift(delay)

    execute_job(purge_deleted_accounts)

    assert list_stored_keys() == {other_photo.storage_key, other_photo.card_storage_key}


def test_rows_remain_until_purge_delay_elapses(test_client, clock):
    user = create_user()
    test_client.delete("/me", user)
    clock.shift(PURGE_DELAY - timedelta(seconds=1))

    execute_job(purge_deleted_accounts)

    assert list_user_ids() == {user.id}


def test_purge_releases_blocked_identifier(test_client, purge_account):
    user = create_user(status=AccountStatus.BLOCKED)
    identifier = user.phone_or_email

    purge_account(user)

    assert sign_in(test_client, identifier).json["user"]["status"] == "active"


def test_locked_account_is_skipped(test_client, clock):
    locked_user, other_user = create_user(), create_user()
    for user in (locked_user, other_user):
        test_client.delete("/me", user)
    clock.shift(PURGE_DELAY)

    with hold_row_lock(locked_user):
        execute_job(purge_deleted_accounts)

    assert list_user_ids() == {locked_user.id}


def test_concurrent_schedulers_purge_related_accounts(test_client, clock, records):
    users = [records.candidate.user, records.guardian, records.other_candidate.user]
    user_ids = {user.id for user in users}
    for user in users:
        test_client.delete("/me", user)
    clock.shift(PURGE_DELAY)

    run_concurrently([prepare_job(purge_deleted_accounts) for _ in users])

    assert list_user_ids().isdisjoint(user_ids)


def test_every_foreign_key_has_index_for_cascade():
    unindexed_columns = []
    for table in Model.metadata.sorted_tables:
        indexes = [
            *(item for item in table.constraints if isinstance(item, UniqueConstraint)),
            *(item for item in table.indexes if item.dialect_kwargs["postgresql_where"] is None),
        ]
        leading_columns = {index.columns[0] for index in indexes}
        unindexed_columns += [
            str(key.parent) for key in table.foreign_keys if key.parent not in leading_columns
        ]

    assert unindexed_columns == []
