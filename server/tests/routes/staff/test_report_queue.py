from datetime import timedelta

import pytest

from baytain.models.profile_options import Gender
from baytain.models.profiles import AccountStatus
from baytain.models.reports import ReportStatus
from dev.factories.members import create_candidate, create_guardian
from dev.factories.pairs import create_conversation, create_message
from dev.factories.photos import create_photo
from dev.factories.reports import create_report
from tests.support.queries import count_queries
from tests.support.staff import delete_user_row, list_audit_records

QUEUE_PATH = "/staff/reports"


@pytest.fixture
def open_report(test_client, staff):
    return lambda report: test_client.get(f"{QUEUE_PATH}/{report.id}", staff).json


def test_queue_lists_open_reports_oldest_first(
    test_client, staff, report, female_candidate, male_candidate
):
    create_report(female_candidate, male_candidate, status=ReportStatus.DISMISSED)
    older_report = create_report(
        male_candidate, female_candidate, created_at=report.created_at - timedelta(hours=1)
    )

    items = test_client.get(QUEUE_PATH, staff).json["items"]

    assert [item["id"] for item in items] == [str(older_report.id), str(report.id)]


def test_query_count_does_not_grow_with_queue(test_client, staff, female_candidate):
    empty_count = count_queries(test_client.prepare_request("GET", QUEUE_PATH, staff))
    for _ in range(5):
        create_report(female_candidate, create_candidate(Gender.MALE))

    assert count_queries(test_client.prepare_request("GET", QUEUE_PATH, staff)) == empty_count


def test_report_holds_only_attached_messages(open_report, female_candidate, male_candidate):
    conversation = create_conversation(male_candidate, female_candidate)
    question = create_message(conversation, male_candidate, "Can you lend me money?")
    answer = create_message(conversation, female_candidate, "No.")
    create_message(conversation, male_candidate, "Sent after the report")

    details = open_report(create_report(female_candidate, male_candidate, [answer.id, question.id]))

    assert [(message["body"], message["isFromTarget"]) for message in details["messages"]] == [
        ("Can you lend me money?", True),
        ("No.", False),
    ]


def test_photos_of_locked_profile_open(test_client, open_report, report, male_candidate):
    male_candidate.locked = True
    create_photo(male_candidate)

    photo = open_report(report)["target"]["profile"]["photos"][0]

    assert test_client.get(photo["fullUrl"], buffered=True).status_code == 200


def test_report_lists_other_reports_of_target(
    open_report, report, female_candidate, male_candidate
):
    other_report = create_report(create_candidate(), male_candidate, status=ReportStatus.DISMISSED)
    create_report(male_candidate, female_candidate)

    assert [item["id"] for item in open_report(report)["otherReports"]] == [str(other_report.id)]


def test_guardian_is_named_as_reporter(open_report, report, female_candidate):
    report.reporter_user_id = create_guardian(female_candidate).id

    assert open_report(report)["reporter"] == {"displayName": "Imran Siddiqui", "isGuardian": True}


def test_view_is_audited(staff, open_report, report, male_candidate):
    open_report(report)

    [record] = list_audit_records()
    assert (record.action, record.report_id) == ("report_viewed", report.id)
    assert (record.staff_user_id, record.member_user_id) == (staff.id, male_candidate.user_id)


def test_resolved_report_does_not_open(open_report, report):
    report.status = ReportStatus.DISMISSED

    assert open_report(report)["code"] == "report_already_resolved"


def test_report_opens_after_reporter_is_purged(open_report, report, female_candidate):
    report.reason = report.text = None
    delete_user_row(female_candidate)

    details = open_report(report)

    assert (details["reporter"], details["target"]["displayName"]) == (None, "Yusuf")


@pytest.mark.parametrize(
    "delete_member",
    [delete_user_row, lambda profile: profile.user.set_status(AccountStatus.DELETING)],
)
def test_report_opens_after_target_is_deleted(
    test_client, staff, open_report, report, male_candidate, delete_member
):
    delete_member(male_candidate)

    assert test_client.get(QUEUE_PATH, staff).json["items"][0]["targetName"] is None
    assert open_report(report)["target"] is None
