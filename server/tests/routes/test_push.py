import pytest

from baytain.database import commit_transaction, roll_back_transaction
from baytain.models.accounts import Language
from baytain.models.notifications import NotificationKind
from baytain.operations.notifications import send_notification
from dev.factories.pairs import create_conversation
from tests.support.chat import send_message
from tests.support.clients import run_concurrently
from tests.support.interests import send_interest
from tests.support.notifications import list_notification_kinds, set_preference

TOKEN_BODY = {"pushToken": "device-1"}


@pytest.fixture
def recipient(female_candidate):
    female_candidate.user.push_token = TOKEN_BODY["pushToken"]
    return female_candidate


@pytest.fixture
def sent_messages(adapters):
    return adapters.push_sender.sent_messages


def test_token_moves_to_account_that_registers_it(test_client, recipient, male_candidate):
    test_client.put("/push-token", male_candidate, json=TOKEN_BODY)

    assert (recipient.user.push_token, male_candidate.user.push_token) == (None, "device-1")


def test_parallel_registrations_leave_one_holder(test_client, female_candidate, male_candidate):
    members = [female_candidate, male_candidate]

    responses = run_concurrently(
        [
            test_client.prepare_request("PUT", "/push-token", member, json=TOKEN_BODY)
            for member in members
        ]
    )

    assert {response.status_code for response in responses} == {200}
    assert {member.user.push_token for member in members} == {None, "device-1"}


@pytest.mark.parametrize("push_token", ["", "a\x00b", "a" * 2049], ids=["empty", "nul", "long"])
def test_malformed_token_is_rejected(test_client, female_candidate, push_token):
    response = test_client.put("/push-token", female_candidate, json={"pushToken": push_token})

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [
        (Language.ENGLISH, ("Baytain", "There is news about an interest.")),
        (Language.ARABIC, ("بيتين", "هناك جديد بشأن طلب اهتمام.")),
    ],
    ids=["english", "arabic"],
)
def test_push_has_only_fixed_text_in_recipient_language(
    test_client, recipient, male_candidate, sent_messages, language, expected_text
):
    recipient.user.language = language

    send_interest(test_client, male_candidate, recipient, note="Assalamu alaikum")

    assert [(message.title, message.body) for message in sent_messages] == [expected_text]


def test_user_without_token_receives_no_push(test_client, recipient, male_candidate, sent_messages):
    send_interest(test_client, recipient, male_candidate)

    assert sent_messages == []


def test_rollback_discards_push(recipient, sent_messages):
    send_notification(recipient, NotificationKind.VERIFICATION_APPROVED)

    roll_back_transaction()
    commit_transaction()

    assert sent_messages == []


def test_notification_is_stored_without_push_sender(
    test_client, adapters, recipient, male_candidate
):
    adapters.push_sender = None

    send_interest(test_client, male_candidate, recipient)

    assert list_notification_kinds(test_client, recipient) == ["interest_received"]


@pytest.mark.parametrize(("is_enabled", "expected_count"), [(True, 1), (False, 0)])
def test_message_push_follows_preference(
    test_client, recipient, male_candidate, sent_messages, is_enabled, expected_count
):
    set_preference(test_client, recipient, "messages", is_enabled=is_enabled)
    conversation = create_conversation(male_candidate, recipient)

    send_message(test_client.connect_socket(male_candidate), conversation)

    assert len(sent_messages) == expected_count


def test_disabled_category_stops_push_of_mandatory_kind(test_client, recipient, sent_messages):
    set_preference(test_client, recipient, "guardians", is_enabled=False)

    send_notification(recipient, NotificationKind.GUARDIAN_LINKED)
    commit_transaction()

    assert sent_messages == []
