from baytain.models.notifications import NotificationCategory, NotificationKind
from baytain.operations.notifications import send_notification
from dev.factories.members import create_guardian
from tests.support.interests import send_interest
from tests.support.notifications import list_notification_kinds, set_preference


def get_preferences(test_client, member):
    items = test_client.get("/notification-preferences", member).json["items"]
    return {item["category"]: item["isEnabled"] for item in items}


def test_every_category_is_enabled_by_default(test_client, female_candidate):
    assert get_preferences(test_client, female_candidate) == dict.fromkeys(
        NotificationCategory, True
    )


def test_guardian_has_only_shared_categories(test_client):
    assert list(get_preferences(test_client, create_guardian())) == ["interests", "verification"]


def test_latest_choice_is_stored(test_client, female_candidate):
    set_preference(test_client, female_candidate, "messages", is_enabled=True)

    set_preference(test_client, female_candidate, "messages", is_enabled=False)

    assert get_preferences(test_client, female_candidate)["messages"] is False


def test_disabled_category_affects_only_its_user(test_client, female_candidate, male_candidate):
    guardian = create_guardian(female_candidate)
    set_preference(test_client, female_candidate, "interests", is_enabled=False)

    send_interest(test_client, male_candidate, female_candidate)

    assert list_notification_kinds(test_client, female_candidate) == []
    assert list_notification_kinds(test_client, guardian) == ["interest_received"]


def test_mandatory_kinds_ignore_preferences(test_client, female_candidate):
    for category in NotificationCategory:
        set_preference(test_client, female_candidate, category, is_enabled=False)

    for kind in NotificationKind:
        send_notification(female_candidate, kind)

    assert set(list_notification_kinds(test_client, female_candidate)) == {
        "guardian_linked",
        "guardian_changed_identity",
        "photo_removed_by_staff",
    }
