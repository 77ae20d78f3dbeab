import pytest
from sqlalchemy import select

from baytain.database import db
from baytain.models.guardians import GuardianAction, GuardianActivity, GuardianLinkStatus
from baytain.models.profiles import AccountStatus
from baytain.models.verification import VerificationStatus
from baytain.operations.conversation_state import update_conversation_closure
from dev.factories.members import create_candidate, create_guardian, create_guardian_link
from dev.factories.pairs import create_block, create_interest, create_message

each_thread_route = pytest.mark.parametrize("suffix", ["", "/messages"])


@pytest.fixture
def chat_path(conversation):
    return f"/chats/{conversation.interest_id}"


@pytest.fixture
def long_history(conversation, male_candidate):
    return [create_message(conversation, male_candidate) for _ in range(120)]


@pytest.fixture
def allowed_guardian(female_candidate):
    female_candidate.guardian_chat_access = True
    return create_guardian(female_candidate)


def list_sequence_numbers(messages):
    return [message["sequenceNumber"] for message in messages]


@pytest.mark.usefixtures("long_history")
def test_thread_opens_on_latest_page(test_client, female_candidate, chat_path):
    response = test_client.get(chat_path, female_candidate)

    assert list_sequence_numbers(response.json["messages"]) == list(range(71, 121))


@pytest.mark.usefixtures("long_history")
@pytest.mark.parametrize(
    ("params", "expected_range"),
    [
        ({"beforeSequenceNumber": 71}, range(21, 71)),
        ({"beforeSequenceNumber": 21}, range(1, 21)),
        ({"afterSequenceNumber": 10}, range(11, 61)),
        ({"afterSequenceNumber": 10, "beforeSequenceNumber": 14}, range(11, 14)),
        ({"afterSequenceNumber": 120}, range(0)),
    ],
)
def test_message_page_is_contiguous(
    test_client, female_candidate, chat_path, params, expected_range
):
    response = test_client.get(f"{chat_path}/messages", female_candidate, params=params)

    assert list_sequence_numbers(response.json["items"]) == list(expected_range)


def test_receipts_end_before_first_unacknowledged_message(
    test_client, female_candidate, male_candidate, conversation, chat_path
):
    time = conversation.last_activity_at
    create_message(conversation, female_candidate, delivered_at=time, read_at=time)
    create_message(conversation, female_candidate, delivered_at=time)
    create_message(conversation, female_candidate)
    create_message(conversation, male_candidate, delivered_at=time, read_at=time)

    response = test_client.get(chat_path, female_candidate)

    assert response.json["receipts"] == {
        "outgoingReadSequenceNumber": 1,
        "outgoingDeliveredSequenceNumber": 2,
        "incomingReadSequenceNumber": 4,
    }


def test_thread_of_pending_interest_is_awaiting_acceptance(
    test_client, female_candidate, male_candidate
):
    interest = create_interest(female_candidate, male_candidate)

    state = test_client.get(f"/chats/{interest.id}", female_candidate).json["state"]

    assert (state["canSend"], state["sendRestriction"]) == (False, "awaiting_acceptance")


def test_unaccepted_interest_of_blocked_pair_is_not_found(
    test_client, female_candidate, male_candidate
):
    interest = create_interest(female_candidate, male_candidate)
    create_block(male_candidate, female_candidate)

    assert test_client.get(f"/chats/{interest.id}", female_candidate).status_code == 404


def test_locked_profile_stays_full_in_thread(
    test_client, female_candidate, male_candidate, chat_path
):
    male_candidate.locked = True

    chat = test_client.get(chat_path, female_candidate).json

    assert (chat["otherProfile"]["access"], chat["state"]["canSend"]) == ("full", True)


@pytest.mark.parametrize("viewer_name", ["female_candidate", "male_candidate"])
def test_blocked_thread_is_read_only_for_both(
    request, test_client, female_candidate, male_candidate, conversation, chat_path, viewer_name
):
    create_message(conversation, male_candidate)
    create_block(female_candidate, male_candidate)
    update_conversation_closure(female_candidate)

    chat = test_client.get(chat_path, request.getfixturevalue(viewer_name)).json

    assert (chat["state"]["sendRestriction"], len(chat["messages"])) == ("closed", 1)


def test_deleted_member_has_no_name(test_client, female_candidate, male_candidate, chat_path):
    male_candidate.user.set_status(AccountStatus.DELETING)

    card = test_client.get(chat_path, female_candidate).json["otherProfile"]

    assert (card["access"], card["displayName"]) == ("unavailable", None)


def test_thread_is_paused_during_own_reverification(test_client, female_candidate, chat_path):
    female_candidate.verification = VerificationStatus.PENDING

    response = test_client.get(chat_path, female_candidate)

    assert response.json["state"]["sendRestriction"] == "paused"


@pytest.mark.parametrize(
    ("is_allowed", "link_status", "can_read"),
    [
        (True, GuardianLinkStatus.ACTIVE, True),
        (False, GuardianLinkStatus.ACTIVE, False),
        (True, GuardianLinkStatus.REVOKED, False),
    ],
)
def test_both_members_see_banner_exactly_while_guardian_can_read(
    test_client, female_candidate, male_candidate, chat_path, is_allowed, link_status, can_read
):
    female_candidate.guardian_chat_access = is_allowed
    create_guardian_link(female_candidate, create_guardian(), status=link_status)

    own_state = test_client.get(chat_path, female_candidate).json["state"]
    other_state = test_client.get(chat_path, male_candidate).json["state"]

    assert own_state["canOwnGuardianRead"] is other_state["canOtherGuardianRead"] is can_read


@each_thread_route
def test_third_member_cannot_read(test_client, chat_path, suffix):
    assert test_client.get(chat_path + suffix, create_candidate()).status_code == 404


def test_guardian_thread_is_read_only(test_client, female_candidate, allowed_guardian, chat_path):
    response = test_client.get(chat_path, allowed_guardian, acting_for=female_candidate)

    assert response.json["state"]["sendRestriction"] == "guardian_read_only"


@pytest.mark.parametrize("path", ["/chats", "/chats/{id}", "/chats/{id}/messages"])
def test_chat_access_does_not_apply_to_other_linked_candidate(
    test_client, male_candidate, allowed_guardian, conversation, path
):
    create_guardian_link(male_candidate, allowed_guardian)

    response = test_client.get(
        path.format(id=conversation.interest_id), allowed_guardian, acting_for=male_candidate
    )

    assert response.json["code"] == "guardian_chat_access_disabled"


@each_thread_route
def test_guardian_view_is_logged(
    test_client, female_candidate, male_candidate, allowed_guardian, chat_path, suffix
):
    test_client.get(chat_path + suffix, allowed_guardian, acting_for=female_candidate)

    activity = db.session.scalars(select(GuardianActivity)).one()
    assert activity.action is GuardianAction.CHAT_VIEWED
    assert activity.other_profile_id == male_candidate.id
