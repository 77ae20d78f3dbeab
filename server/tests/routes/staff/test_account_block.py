import pytest

from baytain.models.photo_requests import PhotoRequestStatus
from baytain.models.profiles import AccountStatus
from dev.factories.members import create_guardian, create_guardian_link, create_staff, create_user
from dev.factories.pairs import create_conversation, create_interest, create_photo_request
from dev.factories.photos import create_photo
from dev.factories.reports import create_report
from tests.support.chat import send_message
from tests.support.clients import run_concurrently
from tests.support.staff import list_audit_actions


@pytest.fixture
def block_account(test_client, staff):
    return lambda user: test_client.post(f"/staff/accounts/{user.id}/block", staff)


@pytest.fixture
def unblock_account(test_client, staff):
    return lambda user: test_client.post(f"/staff/accounts/{user.id}/unblock", staff)


def list_state_values(socket, key):
    return [payload["state"][key] for payload in socket.list_payloads("conversation:update")]


def test_blocked_member_reaches_only_notice(test_client, block_account, male_candidate):
    block_account(male_candidate.user)

    assert test_client.get("/me", male_candidate).json["user"]["status"] == "blocked"
    assert test_client.get("/notifications", male_candidate).json["code"] == "account_blocked"


def test_profile_is_hidden_until_unblock(
    test_client, block_account, unblock_account, female_candidate, male_candidate
):
    status_codes = []

    for change_status in (block_account, unblock_account):
        change_status(male_candidate.user)
        response = test_client.get(f"/profiles/{male_candidate.id}", female_candidate)
        status_codes.append(response.status_code)

    assert status_codes == [404, 200]


def test_viewer_receives_both_changes(
    test_client, block_account, unblock_account, female_candidate, male_candidate
):
    create_interest(male_candidate, female_candidate)
    socket = test_client.connect_socket(female_candidate)

    block_account(male_candidate.user)
    unblock_account(male_candidate.user)

    assert socket.list_event_names() == ["profile:access", "profile:access"]


def test_chat_pauses_until_unblock(
    test_client, block_account, unblock_account, female_candidate, male_candidate
):
    create_conversation(male_candidate, female_candidate)
    socket = test_client.connect_socket(female_candidate)

    block_account(male_candidate.user)
    unblock_account(male_candidate.user)

    assert list_state_values(socket, "sendRestriction") == ["paused", None]


def test_open_socket_cannot_send(test_client, block_account, female_candidate, male_candidate):
    conversation = create_conversation(male_candidate, female_candidate)
    socket = test_client.connect_socket(male_candidate)

    block_account(male_candidate.user)

    assert send_message(socket, conversation)["error"]["code"] == "account_blocked"


def test_guardian_cannot_act_for_blocked_candidate(test_client, block_account, male_candidate):
    guardian = create_guardian(male_candidate)

    block_account(male_candidate.user)

    response = test_client.get("/me", guardian, acting_for=male_candidate)
    assert response.json["code"] == "guardian_link_inactive"


def test_guardian_receives_both_changes(
    test_client, block_account, unblock_account, male_candidate
):
    socket = test_client.connect_socket(create_guardian(male_candidate))

    block_account(male_candidate.user)
    unblock_account(male_candidate.user)

    assert socket.list_event_names() == ["guardian:unlink", "guardian:update"]


def test_chat_banner_follows_guardian_status(
    test_client, block_account, unblock_account, female_candidate, male_candidate
):
    guardian = create_guardian(female_candidate)
    female_candidate.guardian_chat_access = True
    create_conversation(male_candidate, female_candidate)
    socket = test_client.connect_socket(male_candidate)

    block_account(guardian)
    unblock_account(guardian)

    assert list_state_values(socket, "canOtherGuardianRead") == [False, True]


def test_blocked_candidate_receives_only_account_update(
    test_client, staff, block_account, female_candidate, male_candidate
):
    create_conversation(male_candidate, female_candidate)
    create_photo_request(female_candidate, male_candidate)
    grant = create_photo_request(male_candidate, female_candidate, PhotoRequestStatus.GRANTED)
    guardian = create_guardian()
    link = create_guardian_link(male_candidate, guardian)
    report = create_report(female_candidate, male_candidate)
    photos_body = {"photoIds": [create_photo(male_candidate).id]}
    socket = test_client.connect_socket(male_candidate)

    block_account(male_candidate.user)
    test_client.delete(f"/guardian-links/{link.id}", guardian)
    test_client.post(f"/photo-requests/{grant.id}/deny", female_candidate)
    test_client.put(f"/blocks/{male_candidate.id}", female_candidate)
    test_client.post(f"/staff/reports/{report.id}/remove-photos", staff, json=photos_body)

    assert socket.list_event_names() == ["account:update"]


def test_blocked_guardian_receives_only_account_update(test_client, block_account, male_candidate):
    guardian = create_guardian()
    link = create_guardian_link(male_candidate, guardian)
    socket = test_client.connect_socket(guardian)

    block_account(guardian)
    test_client.patch("/profile", male_candidate, json={"city": "Leeds"})
    test_client.delete(f"/guardian-links/{link.id}", male_candidate)

    assert socket.list_event_names() == ["account:update"]


def test_staff_cannot_be_blocked(block_account):
    colleague = create_staff()

    response = block_account(colleague)

    assert (response.json["code"], colleague.status) == ("staff_account_protected", "active")


def test_unblock_does_not_cancel_deletion(unblock_account):
    user = create_user(status=AccountStatus.DELETING)

    assert (unblock_account(user).status_code, user.status) == (404, "deleting")


def test_block_and_unblock_are_audited(block_account, unblock_account):
    user = create_user()

    block_account(user)
    unblock_account(user)

    assert list_audit_actions() == ["account_blocked", "account_unblocked"]


def test_concurrent_blocks_apply_once(test_client, male_candidate):
    path = f"/staff/accounts/{male_candidate.user_id}/block"
    socket = test_client.connect_socket(male_candidate)

    run_concurrently([test_client.prepare_request("POST", path, create_staff()) for _ in range(2)])

    assert socket.list_event_names() == ["account:update"]
