from uuid import uuid4

import pytest

from baytain.models.guardians import GuardianAction, GuardianActivity
from baytain.models.notifications import Notification, NotificationKind
from baytain.models.profile_options import Gender, PhotoVisibility
from dev.factories.members import create_candidate, create_guardian
from dev.factories.pairs import create_conversation, create_message, create_photo_request
from dev.factories.photos import create_photo
from dev.factories.rows import insert_row
from dev.factories.shortlist import create_shortlist_entry
from tests.support import response_keys as keys
from tests.support.access_matrix import (
    OWNER_SETTINGS_BY_COLUMN,
    RESTRICTIONS,
    ROWS,
    Row,
    create_scenario,
    each_column,
    each_row,
)

DENIED_STATUS_CODES = (403, 404)


def get_items(response):
    return [] if response.status_code in DENIED_STATUS_CODES else response.json["items"]


def describe_card(card):
    return card["access"], set(card), set(card.get("mainPhoto") or {})


def describe_expected_cards(row, column, *, is_in_thread=False):
    """Return describe_card of the owner's card in a list, which is empty if the card is omitted."""
    access = row.get_card_access(column)
    if access is None and is_in_thread and row.messages:
        access = "unavailable"
    photo_keys = keys.PHOTO_KEYS if column in row.photo_columns else set()
    return [(access, keys.CARD_KEYS[access], photo_keys)] if access else []


@each_row
@each_column
def test_profile_follows_matrix(test_client, row, column):
    scenario = create_scenario(row, column)

    response = test_client.get(f"/profiles/{scenario.owner.id}", **scenario.request_options)

    cards = [] if response.status_code in DENIED_STATUS_CODES else [response.json["card"]]
    details = response.json.get("details") or {}
    assert [describe_card(card) for card in cards] == describe_expected_cards(row, column)
    assert set(details) == (keys.DETAIL_KEYS if row.get_card_access(column) == "full" else set())
    assert bool(details.get("photos")) == (column in row.photo_columns)


@pytest.mark.parametrize("row", [row for row in ROWS if row.restriction], ids=str)
def test_hidden_profile_is_indistinguishable_from_missing_one(test_client, row):
    scenario = create_scenario(row)

    hidden, missing = (
        test_client.get(f"/profiles/{profile_id}", **scenario.request_options)
        for profile_id in (scenario.owner.id, uuid4())
    )

    assert (hidden.status_code, hidden.json) == (404, missing.json)


@each_row
@each_column
def test_discover_follows_matrix(test_client, row, column):
    scenario = create_scenario(row, column)

    cards = get_items(test_client.get("/discover", **scenario.request_options))

    is_listed = row.get_card_access(column) == "full"
    expected_cards = describe_expected_cards(row, column) if is_listed else []
    assert [describe_card(card) for card in cards] == expected_cards


@each_row
@each_column
def test_interest_list_follows_matrix(test_client, row, column):
    scenario = create_scenario(row, column)

    items = get_items(
        test_client.get("/interests", params={"category": row.interest}, **scenario.request_options)
    )

    expected_cards = describe_expected_cards(row, column, is_in_thread=True)
    assert [describe_card(item["otherProfile"]) for item in items] == expected_cards
    assert all(set(item) == keys.INTEREST_KEYS for item in items)


@pytest.mark.parametrize("restriction", RESTRICTIONS)
@pytest.mark.parametrize(("interest", "action"), [("received", "decline"), ("sent", "withdraw")])
def test_resolving_interest_discloses_no_name_of_hidden_profile(
    test_client, restriction, interest, action
):
    scenario = create_scenario(Row("candidate", interest, None, restriction=restriction))

    response = test_client.post(f"/interests/{scenario.interest_id}/{action}", scenario.viewer)

    assert scenario.owner.display_name not in response.text


@each_row
@pytest.mark.parametrize("column", ["all", "locked"])
def test_guardian_activity_list_follows_matrix(test_client, row, column):
    scenario = create_scenario(row, column)
    insert_row(
        GuardianActivity(
            profile_id=scenario.candidate.id,
            action=GuardianAction.INTEREST_SENT,
            other_profile_id=scenario.owner.id,
        )
    )

    response = test_client.get("/guardian-activity", scenario.viewer)

    can_view_name = row.get_card_access(column) == "full" or row.messages is not None
    assert can_view_name or scenario.owner.display_name not in response.text


@each_row
@each_column
def test_shortlist_follows_matrix(test_client, row, column):
    scenario = create_scenario(row, column)
    create_shortlist_entry(scenario.candidate, scenario.owner)

    items = get_items(test_client.get("/shortlist", **scenario.request_options))

    assert [describe_card(item["card"]) for item in items] == describe_expected_cards(row, column)
    assert all(set(item) == keys.SHORTLIST_ENTRY_KEYS for item in items)


@each_row
@each_column
def test_photo_request_list_follows_matrix(test_client, row, column):
    scenario = create_scenario(row, column)
    scenario.candidate.photo_visibility = PhotoVisibility.REQUEST
    create_photo_request(scenario.owner, scenario.candidate)

    items = get_items(test_client.get("/photo-requests", scenario.viewer))

    expected_cards = describe_expected_cards(row, column) if row.viewer == "candidate" else []
    assert [describe_card(item["requester"]) for item in items] == expected_cards
    assert all(set(item) == keys.PHOTO_REQUEST_KEYS for item in items)


@each_row
@each_column
def test_chat_list_follows_matrix(test_client, row, column):
    scenario = create_scenario(row, column)

    items = get_items(test_client.get("/chats", **scenario.request_options))

    expected_cards = describe_expected_cards(row, column, is_in_thread=True) if row.messages else []
    assert [describe_card(item["otherProfile"]) for item in items] == expected_cards
    assert all(set(item) == keys.CHAT_SUMMARY_KEYS for item in items)


@each_row
@each_column
def test_chat_follows_matrix(test_client, row, column):
    scenario = create_scenario(row, column)

    response = test_client.get(f"/chats/{scenario.interest_id}", **scenario.request_options)

    chats = [] if response.status_code in DENIED_STATUS_CODES else [response.json]
    can_open_chats = row.viewer != "guardian"
    expected_cards = (
        describe_expected_cards(row, column, is_in_thread=True) if can_open_chats else []
    )
    assert [describe_card(chat["otherProfile"]) for chat in chats] == expected_cards
    assert all(set(chat) == keys.CHAT_KEYS for chat in chats)
    assert any(chat["messages"] for chat in chats) == bool(row.messages)
    assert any(chat["state"]["canSend"] for chat in chats) == (row.messages == "send")


@each_row
def test_message_list_follows_matrix(test_client, row):
    scenario = create_scenario(row)

    messages = get_items(
        test_client.get(f"/chats/{scenario.interest_id}/messages", **scenario.request_options)
    )

    assert [set(message) for message in messages] == ([keys.MESSAGE_KEYS] if row.messages else [])


@each_row
@pytest.mark.parametrize("column", ["all", "locked"])
def test_notification_list_follows_matrix(test_client, row, column):
    scenario = create_scenario(row, column)
    recipient = scenario.candidate.user if row.viewer == "staff" else scenario.viewer
    insert_row(
        Notification(
            user_id=recipient.id,
            kind=NotificationKind.INTEREST_RECEIVED,
            profile_id=scenario.candidate.id,
            other_profile_id=scenario.owner.id,
        )
    )

    items = get_items(test_client.get("/notifications", scenario.viewer))

    names = [item["otherMemberName"] for item in items if item["otherMemberName"]]
    assert names == {"full": ["Maryam"], "locked": ["M"], None: []}[row.get_card_access(column)]
    assert all(set(item) == keys.NOTIFICATION_KEYS for item in items)


@each_column
@pytest.mark.parametrize("is_guardian", [False, True])
def test_owner_and_own_guardian_receive_profile_with_photos(test_client, column, is_guardian):
    owner = create_candidate(**OWNER_SETTINGS_BY_COLUMN[column])
    create_photo(owner)
    viewer, acting_for = (create_guardian(owner), owner) if is_guardian else (owner, None)

    profile = test_client.get("/me", viewer, acting_for=acting_for).json["profile"]

    assert profile["dob"] == owner.dob.isoformat()
    assert [set(photo) for photo in profile["photos"]] == [keys.PHOTO_KEYS]


@pytest.mark.parametrize("path", ["/chats/{}", "/chats/{}/messages"])
def test_accepted_pair_cannot_read_owners_other_chat(
    test_client, female_candidate, male_candidate, path
):
    create_conversation(male_candidate, female_candidate)
    other_conversation = create_conversation(create_candidate(Gender.MALE), female_candidate)
    create_message(other_conversation, female_candidate)

    response = test_client.get(path.format(other_conversation.interest_id), male_candidate)

    assert response.status_code == 404
