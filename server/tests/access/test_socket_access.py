import pytest

from tests.support import response_keys as keys
from tests.support.access_matrix import ROWS, create_scenario, each_row
from tests.support.chat import send_message


@each_row
def test_message_reaches_only_readers_of_open_thread(test_client, row):
    scenario = create_scenario(row)
    viewer_socket = test_client.connect_socket(scenario.viewer)
    owner_socket = test_client.connect_socket(scenario.owner)
    # Connecting repeats the latest undelivered message.
    repeated_count = len(viewer_socket.list_payloads("message:new"))

    # A deleting owner cannot connect.
    if owner_socket.is_connected:
        send_message(owner_socket, scenario)

    is_delivered = row.messages is not None and row.restriction is None
    payloads = viewer_socket.list_payloads("message:new")[repeated_count:]
    assert [set(payload["message"]) for payload in payloads] == (
        [keys.MESSAGE_KEYS] if is_delivered else []
    )


@each_row
def test_only_accepted_candidate_sends_message(test_client, row):
    scenario = create_scenario(row)

    acknowledgement = send_message(test_client.connect_socket(scenario.viewer), scenario)

    assert set(acknowledgement) == ({"data"} if row.messages == "send" else {"error"})


@each_row
@pytest.mark.parametrize("event_name", ["message:delivered", "message:read"])
def test_receipt_reaches_owner_only_from_unblocked_chat_party(test_client, row, event_name):
    scenario = create_scenario(row)
    owner_socket = test_client.connect_socket(scenario.owner)
    payload = {"interestId": str(scenario.interest_id), "sequenceNumber": 1}

    test_client.connect_socket(scenario.viewer).emit_event(event_name, payload)

    is_paused = row.messages == "read" and row.restriction in (
        "viewer-unverified",
        "owner-unverified",
    )
    assert (event_name in owner_socket.list_event_names()) == (row.messages == "send" or is_paused)


@each_row
def test_privacy_change_reaches_only_viewers_of_profile(test_client, row):
    scenario = create_scenario(row)
    socket = test_client.connect_socket(scenario.viewer)

    test_client.patch("/privacy", scenario.owner, json={"locked": True})

    expected_payloads = (
        [{"otherProfileId": str(scenario.owner.id)}] if row.get_card_access("all") else []
    )
    assert socket.list_payloads("profile:access") == expected_payloads


@pytest.mark.parametrize(
    "row", [row for row in ROWS if row.interest == "received" and not row.restriction], ids=str
)
def test_interest_event_of_locked_owner_holds_no_profile_field(test_client, row):
    scenario = create_scenario(row, "locked")
    socket = test_client.connect_socket(scenario.viewer)

    test_client.post(f"/interests/{scenario.interest_id}/withdraw", scenario.owner)

    [payload] = socket.list_payloads("interest:update")
    assert set(payload) == {"interest", "otherProfileId", "profileId"}
    assert set(payload["interest"]) == keys.INTEREST_SUMMARY_KEYS
