from uuid import uuid4

import pytest
from sqlalchemy import select

from baytain.database import db
from baytain.models.chat import Message, MessageKind
from baytain.models.profile_options import Gender
from baytain.models.profiles import AccountStatus
from baytain.models.reports import Report, ReportedMessage
from baytain.operations.reports import MAX_ATTACHED_MESSAGE_COUNT
from baytain.routes.reports import MAX_REPORTS_PER_HOUR
from dev.factories.members import create_candidate, create_guardian
from dev.factories.pairs import create_block, create_conversation, create_message
from tests.support.clients import run_concurrently


@pytest.fixture
def conversation(female_candidate, male_candidate):
    conversation = create_conversation(male_candidate, female_candidate)
    create_message(conversation, male_candidate, "Can you send money?")
    return conversation


def build_request_body(target, **overrides):
    return {"clientId": uuid4().hex, "targetProfileId": target.id, "reason": "abusive", **overrides}


def submit_report(test_client, reporter, target, *, acting_for=None, **overrides):
    return test_client.post(
        "/reports", reporter, acting_for=acting_for, json=build_request_body(target, **overrides)
    )


def list_reports():
    return db.session.scalars(select(Report)).all()


def list_attached_bodies():
    return db.session.scalars(
        select(Message.body).join(ReportedMessage).order_by(Message.sequence_number)
    ).all()


def test_report_is_stored_as_open(test_client, female_candidate, male_candidate):
    submit_report(test_client, female_candidate, male_candidate, text=" Asked for money\x00 ")

    [report] = list_reports()
    assert (report.reporter_user_id, report.target_profile_id) == (
        female_candidate.user_id,
        male_candidate.id,
    )
    assert (report.reason, report.text, report.status) == ("abusive", "Asked for money", "open")


@pytest.mark.parametrize(
    ("overrides", "expected_status_code"),
    [({"text": "🌙" * 500}, 200), ({"text": "a" * 501}, 422), ({"reason": "rude"}, 422)],
)
def test_fields_are_validated(
    test_client, female_candidate, male_candidate, overrides, expected_status_code
):
    response = submit_report(test_client, female_candidate, male_candidate, **overrides)

    assert response.status_code == expected_status_code


def test_target_socket_receives_nothing(
    test_client, female_candidate, male_candidate, conversation
):
    socket = test_client.connect_socket(male_candidate)

    submit_report(
        test_client, female_candidate, male_candidate, interestId=conversation.interest_id
    )

    assert socket.list_event_names() == []


def test_parallel_replays_create_one_report(
    test_client, female_candidate, male_candidate, conversation
):
    body = build_request_body(male_candidate, interestId=conversation.interest_id)

    responses = run_concurrently(
        [
            test_client.prepare_request("POST", "/reports", female_candidate, json=body)
            for _ in range(4)
        ]
    )

    assert {response.status_code for response in responses} == {200}
    assert len(list_reports()) == len(list_attached_bodies()) == 1


def test_chat_report_attaches_latest_text_messages(
    test_client, female_candidate, male_candidate, conversation
):
    latest_bodies = [f"Message {index}" for index in range(MAX_ATTACHED_MESSAGE_COUNT)]
    for body in latest_bodies:
        create_message(conversation, male_candidate, body)
    create_message(conversation, male_candidate, None, kind=MessageKind.GUARDIAN_ACCESS_STARTED)

    submit_report(
        test_client, female_candidate, male_candidate, interestId=conversation.interest_id
    )

    assert list_attached_bodies() == latest_bodies


@pytest.mark.usefixtures("conversation")
def test_profile_report_attaches_no_messages(test_client, female_candidate, male_candidate):
    submit_report(test_client, female_candidate, male_candidate)

    assert list_attached_bodies() == []


def test_chat_of_other_members_is_not_attached(test_client, male_candidate, conversation):
    reporter = create_candidate(Gender.FEMALE)

    submit_report(test_client, reporter, male_candidate, interestId=conversation.interest_id)

    assert list_attached_bodies() == []


@pytest.mark.parametrize(
    ("has_chat_access", "expected_bodies"), [(True, ["Can you send money?"]), (False, [])]
)
def test_guardian_attaches_only_readable_messages(
    test_client, female_candidate, male_candidate, conversation, has_chat_access, expected_bodies
):
    guardian = create_guardian(female_candidate)
    female_candidate.guardian_chat_access = has_chat_access

    submit_report(
        test_client,
        guardian,
        male_candidate,
        acting_for=female_candidate,
        interestId=conversation.interest_id,
    )

    assert [report.reporter_user_id for report in list_reports()] == [guardian.id]
    assert list_attached_bodies() == expected_bodies


@pytest.mark.parametrize(
    "hide_target",
    [
        create_block,
        lambda target, reporter: create_block(reporter, target),
        lambda target, _reporter: target.user.set_status(AccountStatus.BLOCKED),
        lambda target, _reporter: target.user.set_status(AccountStatus.DELETING),
    ],
    ids=["blocked-by-target", "blocked-by-reporter", "staff-blocked", "deleting"],
)
def test_hidden_chat_party_can_be_reported(
    test_client, female_candidate, male_candidate, conversation, hide_target
):
    hide_target(male_candidate, female_candidate)

    submit_report(
        test_client, female_candidate, male_candidate, interestId=conversation.interest_id
    )

    assert list_attached_bodies() == ["Can you send money?"]


def test_blocked_member_without_chat_can_be_reported(test_client, female_candidate, male_candidate):
    create_block(female_candidate, male_candidate)

    assert submit_report(test_client, female_candidate, male_candidate).status_code == 200


def test_never_visible_target_gets_not_found(test_client, female_candidate):
    response = submit_report(test_client, female_candidate, create_candidate(Gender.FEMALE))

    assert response.status_code == 404


def test_rate_limit_applies_to_each_user(test_client, female_candidate, male_candidate):
    for _ in range(MAX_REPORTS_PER_HOUR):
        submit_report(test_client, female_candidate, male_candidate)

    responses = [
        submit_report(test_client, reporter, male_candidate)
        for reporter in (female_candidate, create_candidate(Gender.FEMALE))
    ]

    assert [response.status_code for response in responses] == [429, 200]
