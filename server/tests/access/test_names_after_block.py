"""Neither side of a block receives a name that the other side had verified after it."""

from io import BytesIO
from zipfile import ZipFile

import pytest

from baytain.models.profile_options import Gender
from dev.factories.members import create_candidate, create_guardian
from tests.support.blocks import block_profile, unblock_profile
from tests.support.interests import send_interest

NEW_NAME = "NameAfterBlock"


@pytest.fixture
def viewer():
    return create_candidate(Gender.FEMALE, guardian_chat_access=True)


@pytest.fixture
def target():
    return create_candidate(Gender.MALE, display_name="Yusuf")


@pytest.fixture
def guardian(viewer):
    return create_guardian(viewer)


@pytest.fixture
def interest_id(test_client, viewer, target, guardian):
    """An accepted interest, which names target in viewer's notifications and activity log."""
    interest_id = send_interest(test_client, target, viewer).json["id"]
    test_client.post(f"/interests/{interest_id}/accept", guardian, acting_for=viewer)
    return interest_id


@pytest.fixture(params=["viewer", "target"], ids=lambda blocker_role: f"blocked-by-{blocker_role}")
def block_sides(request, test_client, viewer, target, interest_id):
    """The blocker and the blocked member. NEW_NAME of target is verified after the block."""
    blocker, blocked = (viewer, target) if request.param == "viewer" else (target, viewer)
    block_profile(test_client, blocker, blocked)
    target.display_name = target.last_verified_name = NEW_NAME
    return blocker, blocked


@pytest.fixture
def get_thread_name(test_client, viewer, interest_id):
    def get_name():
        return test_client.get(f"/chats/{interest_id}", viewer).json["otherProfile"]["displayName"]

    return get_name


@pytest.mark.usefixtures("block_sides")
def test_thread_keeps_name_from_before_block(get_thread_name):
    assert get_thread_name() == "Yusuf"


@pytest.mark.usefixtures("block_sides")
@pytest.mark.parametrize(
    "path",
    ["/blocks", "/chats", "/guardian-activity", "/interests?category=accepted", "/notifications"],
)
def test_list_omits_new_name(test_client, viewer, path):
    response = test_client.get(path, viewer)

    assert response.status_code == 200
    assert NEW_NAME not in response.text


@pytest.mark.usefixtures("block_sides")
def test_replayed_acceptance_returns_name_from_before_block(test_client, viewer, interest_id):
    response = test_client.post(f"/interests/{interest_id}/accept", viewer)

    assert response.json["otherProfile"]["displayName"] == "Yusuf"


@pytest.mark.usefixtures("block_sides")
def test_guardian_receives_name_from_before_block(test_client, viewer, guardian):
    [chat] = test_client.get("/chats", guardian, acting_for=viewer).json["items"]

    assert chat["otherProfile"]["displayName"] == "Yusuf"


@pytest.mark.usefixtures("block_sides")
def test_export_omits_new_name(test_client, viewer):
    url = test_client.post("/me/exports", viewer).json["url"]

    archive = ZipFile(BytesIO(test_client.get(url).data))

    assert NEW_NAME.encode() not in b"".join(map(archive.read, archive.namelist()))


def test_later_block_by_other_side_keeps_name_from_before_first_block(
    test_client, block_sides, get_thread_name
):
    blocker, blocked = block_sides

    block_profile(test_client, blocked, blocker)
    unblock_profile(test_client, blocker, blocked)

    assert get_thread_name() == "Yusuf"


def test_unblock_discloses_new_name(test_client, block_sides, get_thread_name):
    blocker, blocked = block_sides

    unblock_profile(test_client, blocker, blocked)

    assert get_thread_name() == NEW_NAME
