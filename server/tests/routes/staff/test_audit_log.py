import json
from datetime import UTC, datetime

import pytest
from click.testing import CliRunner

from baytain.cli import run_cli
from baytain.models.audit import AuditAction, AuditRecord
from baytain.operations.audit_log import record_staff_action
from dev.factories.members import create_staff, create_user
from dev.factories.rows import insert_row
from tests.support.clients import call_server
from tests.support.staff import delete_user_row


@pytest.fixture
def read_audit_log(app, monkeypatch):
    monkeypatch.setattr("baytain.cli.create_production_app", lambda: app)

    def run_command(*options):
        result = call_server(lambda: CliRunner().invoke(run_cli, ["print-audit-log", *options]))
        return [json.loads(line) for line in result.output.splitlines()]

    return run_command


def test_log_lists_actions_in_order(read_audit_log, staff, submission, open_review, send_decision):
    open_review(submission)
    send_decision("approve")

    assert [(entry["staffPhoneOrEmail"], entry["action"]) for entry in read_audit_log()] == [
        (staff.phone_or_email, "submission_viewed"),
        (staff.phone_or_email, "submission_approved"),
    ]


def test_purge_erases_references_to_member(read_audit_log, pending_candidate, send_decision):
    send_decision("approve")

    delete_user_row(pending_candidate)

    assert read_audit_log()[0].keys() == {"createdAt", "action", "staffPhoneOrEmail"}


@pytest.mark.parametrize("is_staff", [True, False])
def test_log_is_filtered_by_account(read_audit_log, staff, is_staff):
    member = create_user()
    record_staff_action(staff, AuditAction.ACCOUNT_BLOCKED, member.id)
    record_staff_action(create_staff(), AuditAction.ACCOUNT_VIEWED, create_user().id)

    entries = read_audit_log("--account", (staff if is_staff else member).phone_or_email.upper())

    assert [entry["action"] for entry in entries] == ["account_blocked"]


def test_log_is_filtered_by_time(read_audit_log):
    for day in (1, 2):
        created_at = datetime(2027, 1, day, tzinfo=UTC)
        insert_row(AuditRecord(action=AuditAction.ACCOUNT_VIEWED, created_at=created_at))

    entries = read_audit_log("--since", "2027-01-02")

    assert [entry["createdAt"] for entry in entries] == ["2027-01-02T00:00:00Z"]
