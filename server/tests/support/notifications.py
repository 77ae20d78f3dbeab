def list_notifications(test_client, member):
    return test_client.get("/notifications", member).json["items"]


def list_notification_kinds(test_client, member):
    return [item["kind"] for item in list_notifications(test_client, member)]


def get_unread_count(test_client, member):
    return test_client.get("/me", member).json["badgeCounts"]["unreadNotificationCount"]


def set_preference(test_client, member, category, *, is_enabled):
    body = {"category": category, "isEnabled": is_enabled}
    return test_client.patch("/notification-preferences", member, json=body)
