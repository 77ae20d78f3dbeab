from sqlalchemy import select

from baytain.clock import get_current_time
from baytain.database import db
from baytain.models.guardians import GuardianAction, GuardianActivity
from baytain.models.profile_options import Gender
from baytain.operations.conversation_state import add_guardian_access_notices
from baytain.operations.unread_messages import list_unread_conversation_ids
from baytain.policies.actors import Actor
from dev.factories.members import create_candidate, create_guardian
from dev.factories.pairs import create_conversation, create_message
from tests.support.queries import count_queries


def create_unread_conversation(profile, message_count=1):
    other_profile = create_candidate(profile.gender.opposite)
    conversation = create_conversation(other_profile, profile)
    for _ in range(message_count):
        create_message(conversation, other_profile)
    return conversation


def test_own_chats_are_ordered_by_latest_message(test_client, female_candidate):
    older, newer = (create_unread_conversation(female_candidate) for _ in range(2))
    create_unread_conversation(create_candidate(Gender.FEMALE))
    create_message(older, female_candidate)

    response = test_client.get("/chats", female_candidate)

    assert [item["id"] for item in response.json["items"]] == [str(older.id), str(newer.id)]


def test_unread_count_covers_only_incoming_unread_text(
    test_client, female_candidate, male_candidate
):
    conversation = create_conversation(female_candidate, male_candidate)
    create_message(conversation, male_candidate, read_at=get_current_time())
    create_message(conversation, female_candidate)
    create_message(conversation, male_candidate)
    add_guardian_access_notices(male_candidate, is_started=True)

    response = test_client.get("/chats", female_candidate)

    assert response.json["items"][0]["unreadCount"] == 1


def test_unread_count_is_capped(test_client, female_candidate):
    create_unread_conversation(female_candidate, message_count=101)

    response = test_client.get("/chats", female_candidate)

    assert response.json["items"][0]["unreadCount"] == 100


def test_preview_skips_notices(test_client, female_candidate):
    create_message(create_unread_conversation(female_candidate), female_candidate, "Latest text")
    add_guardian_access_notices(female_candidate, is_started=True)

    response = test_client.get("/chats", female_candidate)

    assert response.json["items"][0]["lastMessage"]["body"] == "Latest text"


def test_query_count_does_not_grow_with_page(test_client, female_candidate):
    create_unread_conversation(female_candidate)
    request = test_client.prepare_request("GET", "/chats", female_candidate)
    single_chat_query_count = count_queries(request)

    for _ in range(4):
        create_unread_conversation(female_candidate)

    assert count_queries(request) == single_chat_query_count


def test_guardian_has_no_unread_messages(test_client, female_candidate):
    female_candidate.guardian_chat_access = True
    create_unread_conversation(female_candidate)
    guardian = create_guardian(female_candidate)

    response = test_client.get("/chats", guardian, acting_for=female_candidate)

    assert response.json["items"][0]["unreadCount"] == 0
    assert list_unread_conversation_ids(Actor(guardian, female_candidate)) == []


def test_unread_conversations_exclude_own_messages(female_candidate, male_candidate):
    unread_conversation = create_unread_conversation(female_candidate)
    create_message(create_conversation(female_candidate, male_candidate), female_candidate)

    conversation_ids = list_unread_conversation_ids(Actor(female_candidate.user, female_candidate))

    assert conversation_ids == [unread_conversation.id]


def test_guardian_view_of_previews_is_logged(test_client, female_candidate):
    female_candidate.guardian_chat_access = True
    create_unread_conversation(female_candidate)

    test_client.get("/chats", create_guardian(female_candidate), acting_for=female_candidate)

    assert db.session.scalar(select(GuardianActivity.action)) is GuardianAction.CHAT_LIST_VIEWED


def test_closed_conversation_has_no_unread_messages(test_client, female_candidate):
    create_unread_conversation(female_candidate).closed = True

    [chat] = test_client.get("/chats", female_candidate).json["items"]
    badge_counts = test_client.get("/me", female_candidate).json["badgeCounts"]

    assert (chat["unreadCount"], badge_counts["unreadConversationIds"]) == (0, [])


def test_thread_shows_last_verified_name_after_rename(
    test_client, female_candidate, male_candidate
):
    create_conversation(male_candidate, female_candidate)
    test_client.patch("/profile", male_candidate, json={"displayName": "Unreviewed"})

    response = test_client.get("/chats", female_candidate)

    card = response.json["items"][0]["otherProfile"]
    assert (card["access"], card["displayName"]) == ("unavailable", "Yusuf")
