import pytest

from baytain.models.guardians import GuardianLinkStatus
from baytain.models.notifications import NotificationKind
from baytain.models.profile_options import Gender
from baytain.models.profiles import AccountStatus
from baytain.models.verification import VerificationStatus
from baytain.operations.notifications import send_notification
from dev.factories.members import create_candidate, create_guardian, create_guardian_link
from dev.factories.pairs import create_block, create_interest
from tests.support.interests import send_interest
from tests.support.notifications import (
    get_unread_count,
    list_notification_kinds,
    list_notifications,
)
from tests.support.queries import count_queries


def send_interest_notification(recipient, sender):
    send_notification(recipient, NotificationKind.INTEREST_RECEIVED, other_profile_id=sender.id)


def test_new_interest_emits_notification_event(test_client, female_candidate, male_candidate):
    recipient_socket = test_client.connect_socket(female_candidate)

    send_interest(test_client, male_candidate, female_candidate)

    assert recipient_socket.list_payloads("notification:new") == [{}]


def test_acceptance_notification_refers_to_chat(test_client, female_candidate, male_candidate):
    interest = create_interest(male_candidate, female_candidate)

    test_client.post(f"/interests/{interest.id}/accept", female_candidate)

    [item] = list_notifications(test_client, male_candidate)
    assert (item["kind"], item["interestId"]) == ("interest_accepted", str(interest.id))


def test_withdrawal_deletes_notification(test_client, female_candidate, male_candidate):
    interest_id = send_interest(test_client, male_candidate, female_candidate).json["id"]

    test_client.post(f"/interests/{interest_id}/withdraw", male_candidate)

    assert list_notifications(test_client, female_candidate) == []


def test_candidate_is_notified_of_guardian_interest(test_client, female_candidate, male_candidate):
    guardian = create_guardian(female_candidate, display_name="Imran")

    send_interest(test_client, guardian, male_candidate, acting_for=female_candidate)

    [item] = list_notifications(test_client, female_candidate)
    assert (item["kind"], item["guardianName"]) == ("guardian_managed_interest", "Imran")


def test_guardian_receives_only_shared_kinds(test_client, female_candidate):
    guardian = create_guardian(female_candidate)

    for kind in NotificationKind:
        send_notification(female_candidate, kind)

    assert set(list_notification_kinds(test_client, guardian)) == {
        "interest_received",
        "interest_accepted",
        "verification_approved",
    }


@pytest.mark.parametrize(
    ("sender_attributes", "expected_name"),
    [({}, "Yusuf"), ({"locked": True}, "Y"), ({"verification": VerificationStatus.PENDING}, None)],
)
def test_name_follows_current_access(
    test_client, female_candidate, sender_attributes, expected_name
):
    send_interest_notification(female_candidate, create_candidate(Gender.MALE, **sender_attributes))

    [item] = list_notifications(test_client, female_candidate)

    assert item["otherMemberName"] == expected_name


@pytest.mark.parametrize(
    "hide_sender",
    [
        lambda sender, recipient: create_block(recipient, sender),
        create_block,
        lambda sender, _: sender.user.set_status(AccountStatus.BLOCKED),
        lambda sender, _: sender.user.set_status(AccountStatus.DELETING),
    ],
    ids=["blocked-by-recipient", "blocked-by-sender", "staff-blocked", "deleted"],
)
def test_hidden_member_is_absent_from_list_and_badge(
    test_client, female_candidate, male_candidate, hide_sender
):
    guardian = create_guardian(female_candidate)
    send_interest_notification(female_candidate, male_candidate)

    hide_sender(male_candidate, female_candidate)

    for member in (female_candidate, guardian):
        assert list_notifications(test_client, member) == []
        assert get_unread_count(test_client, member) == 0


def test_revoked_guardian_keeps_only_other_candidates(
    test_client, female_candidate, male_candidate
):
    second_candidate = create_candidate(Gender.FEMALE, display_name="Hana")
    guardian = create_guardian(second_candidate)
    link = create_guardian_link(female_candidate, guardian)
    send_interest_notification(female_candidate, male_candidate)
    send_interest_notification(second_candidate, male_candidate)

    link.status = GuardianLinkStatus.REVOKED

    assert [item["candidateName"] for item in list_notifications(test_client, guardian)] == ["Hana"]
    assert get_unread_count(test_client, guardian) == 1


def test_mark_read_changes_one_notification(test_client, female_candidate):
    send_notification(female_candidate, NotificationKind.VERIFICATION_REJECTED)
    send_notification(female_candidate, NotificationKind.VERIFICATION_APPROVED)
    newest_item, _ = list_notifications(test_client, female_candidate)

    test_client.post(f"/notifications/{newest_item['id']}/read", female_candidate)

    items = list_notifications(test_client, female_candidate)
    assert [item["isRead"] for item in items] == [True, False]


def test_notification_of_another_user_stays_unread(test_client, female_candidate, male_candidate):
    send_interest_notification(female_candidate, male_candidate)
    [item] = list_notifications(test_client, female_candidate)

    test_client.post(f"/notifications/{item['id']}/read", male_candidate)

    assert get_unread_count(test_client, female_candidate) == 1


def test_mark_all_read_changes_only_own_notifications(
    test_client, female_candidate, male_candidate
):
    guardian = create_guardian(female_candidate)
    send_notification(female_candidate, NotificationKind.VERIFICATION_APPROVED)
    send_interest_notification(female_candidate, male_candidate)

    test_client.post("/notifications/read", guardian)

    assert get_unread_count(test_client, guardian) == 0
    assert get_unread_count(test_client, female_candidate) == 2


def test_query_count_is_independent_of_page_size(test_client, female_candidate):
    for _ in range(10):
        send_interest_notification(female_candidate, create_candidate(Gender.MALE))

    query_counts = {
        count_queries(
            test_client.prepare_request(
                "GET", "/notifications", female_candidate, params={"pageSize": size}
            )
        )
        for size in (1, 10)
    }

    assert len(query_counts) == 1
