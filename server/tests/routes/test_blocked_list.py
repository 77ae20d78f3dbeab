import pytest

from baytain.models.profile_options import Gender
from baytain.models.profiles import AccountStatus
from baytain.models.verification import VerificationStatus
from dev.factories.members import create_candidate
from dev.factories.pairs import create_block, create_conversation


def list_blocked_names(test_client, blocker):
    return [item["displayName"] for item in test_client.get("/blocks", blocker).json["items"]]


def test_list_holds_own_blocks_newest_first(test_client, female_candidate, male_candidate):
    create_block(male_candidate, female_candidate)
    for name in ("Idris", "Omar"):
        test_client.put(
            f"/blocks/{create_candidate(Gender.MALE, display_name=name).id}", female_candidate
        )

    assert list_blocked_names(test_client, female_candidate) == ["Omar", "Idris"]


def test_item_holds_only_id_name_and_time(test_client, female_candidate, male_candidate):
    create_block(female_candidate, male_candidate)

    [item] = test_client.get("/blocks", female_candidate).json["items"]

    assert set(item) == {"id", "displayName", "blockedAt"}


def test_locked_profile_stays_initial_after_unlocking(
    test_client, female_candidate, male_candidate
):
    male_candidate.locked = True
    test_client.put(f"/blocks/{male_candidate.id}", female_candidate)

    male_candidate.locked = False

    assert list_blocked_names(test_client, female_candidate) == ["Y"]


def test_later_name_is_not_disclosed(test_client, female_candidate, male_candidate):
    test_client.put(f"/blocks/{male_candidate.id}", female_candidate)

    male_candidate.display_name = male_candidate.last_verified_name = "Yusuf Rahman"

    assert list_blocked_names(test_client, female_candidate) == ["Yusuf"]


@pytest.mark.parametrize(
    "hide_target",
    [
        create_block,
        lambda target, _viewer: target.user.set_status(AccountStatus.BLOCKED),
        lambda target, _viewer: setattr(target, "verification", VerificationStatus.PENDING),
    ],
    ids=["blocked-first", "staff-blocked", "in-review"],
)
def test_blocking_hidden_profile_discloses_no_name(
    test_client, female_candidate, male_candidate, hide_target
):
    hide_target(male_candidate, female_candidate)

    test_client.put(f"/blocks/{male_candidate.id}", female_candidate)

    assert list_blocked_names(test_client, female_candidate) == [None]


def test_hidden_chat_party_keeps_name(test_client, female_candidate, male_candidate):
    create_conversation(male_candidate, female_candidate)
    create_block(male_candidate, female_candidate)

    test_client.put(f"/blocks/{male_candidate.id}", female_candidate)

    assert list_blocked_names(test_client, female_candidate) == ["Yusuf"]


def test_deleted_member_has_no_name(test_client, female_candidate, male_candidate):
    test_client.put(f"/blocks/{male_candidate.id}", female_candidate)

    male_candidate.user.set_status(AccountStatus.DELETING)

    assert list_blocked_names(test_client, female_candidate) == [None]
