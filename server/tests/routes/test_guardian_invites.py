import re
from datetime import timedelta

import pytest

from baytain.models.guardians import GuardianLink, GuardianLinkStatus
from baytain.models.profiles import AccountStatus
from baytain.operations import guardian_invites
from dev.factories.guardians import create_invite
from dev.factories.members import create_candidate, create_guardian, create_staff
from tests.support.clients import call_server, run_concurrently
from tests.support.notifications import list_notification_kinds
from tests.support.queries import count_rows

UNKNOWN_CODE = "ZZZZ9999"


def prepare_redemption(test_client, guardian, code):
    body = {"code": code, "relationship": "mother"}
    return test_client.prepare_request("POST", "/guardian-links", guardian, json=body)


def redeem_code(test_client, guardian, code):
    return call_server(prepare_redemption(test_client, guardian, code))


def create_guardian_with_candidates(count):
    return create_guardian(*(create_candidate() for _ in range(count)))


@pytest.fixture
def guardian():
    return create_guardian()


@pytest.fixture
def invite(clock, female_candidate):
    return create_invite(female_candidate, code="AB01CD23")


def test_new_code_has_eight_crockford_characters(test_client, female_candidate):
    response = test_client.post("/guardian-invites", female_candidate)

    assert re.fullmatch("[0-9A-HJKMNP-TV-Z]{8}", response.json["invite"]["code"])


@pytest.mark.parametrize(("elapsed_hours", "expected_hours"), [(0, 48), (47, 1), (49, 0)])
def test_remaining_time_follows_server_clock(
    test_client, clock, female_candidate, elapsed_hours, expected_hours
):
    test_client.post("/guardian-invites", female_candidate)
    clock.shift(timedelta(hours=elapsed_hours))

    response = test_client.get("/guardian-links", female_candidate)

    assert response.json["invite"]["remainingSeconds"] == expected_hours * 3600


def test_new_code_expires_previous_code(test_client, female_candidate, guardian, invite):
    test_client.post("/guardian-invites", female_candidate)

    response = redeem_code(test_client, guardian, invite.code)

    assert response.json["code"] == "invite_code_expired"


def test_colliding_code_is_generated_again(test_client, monkeypatch, male_candidate, invite):
    codes = iter([invite.code, "NEWC0DE5"])
    monkeypatch.setattr(guardian_invites, "generate_invite_code", lambda: next(codes))

    response = test_client.post("/guardian-invites", male_candidate)

    assert response.json["invite"]["code"] == "NEWC0DE5"


def test_parallel_requests_leave_one_open_code(test_client, female_candidate):
    request = test_client.prepare_request("POST", "/guardian-invites", female_candidate)

    responses = run_concurrently([request] * 4)

    assert {response.status_code for response in responses} == {200}
    assert count_rows(GuardianLink, status=GuardianLinkStatus.OPEN) == 1


def test_incomplete_profile_cannot_invite(test_client):
    response = test_client.post("/guardian-invites", create_candidate(completed_steps=2))

    assert response.json["code"] == "profile_incomplete"


def test_valid_code_activates_link(test_client, female_candidate, guardian, invite):
    redeem_code(test_client, guardian, invite.code)

    response = test_client.get("/guardian-links", female_candidate)

    [link] = response.json["guardians"]
    assert (link["displayName"], link["relationship"]) == ("Imran Siddiqui", "mother")
    assert response.json["invite"] is None


def test_activation_notifies_candidate(test_client, female_candidate, guardian, invite):
    redeem_code(test_client, guardian, invite.code)

    assert list_notification_kinds(test_client, female_candidate) == ["guardian_linked"]


def test_activation_reaches_both_sockets(test_client, female_candidate, guardian, invite):
    sockets = [test_client.connect_socket(member) for member in (female_candidate, guardian)]

    redeem_code(test_client, guardian, invite.code)

    assert all("guardian:update" in socket.list_event_names() for socket in sockets)


def test_candidate_can_have_several_guardians(test_client, female_candidate, guardian, invite):
    create_guardian(female_candidate)

    redeem_code(test_client, guardian, invite.code)

    assert count_rows(GuardianLink, status=GuardianLinkStatus.ACTIVE) == 2


@pytest.mark.parametrize(
    "typed_code",
    [
        " ab01-cd23 ",
        "ABO1CD23",
        "abolcd23",
        "AB01CD23.",
        "AB0I CD23",
        "AB01\N{EN DASH}CD23\n",
        "\N{RIGHT-TO-LEFT MARK}AB\u0660\u0661CD\u06f2\u06f3",
    ],
)
def test_typed_code_is_normalized(test_client, guardian, invite, typed_code):
    response = redeem_code(test_client, guardian, typed_code)

    assert response.json["linkId"] == str(invite.id)


@pytest.mark.parametrize(
    "code", ["", "   ", "AB01CD2", "AB01CD234", "AB01CD2\0", "AB01CD2\ud800", "%" * 8, 12345678, []]
)
def test_malformed_code_is_rejected(test_client, guardian, code):
    response = redeem_code(test_client, guardian, code)

    assert response.json["code"] == "invite_code_malformed"


def test_unknown_code_is_rejected(test_client, guardian):
    response = redeem_code(test_client, guardian, UNKNOWN_CODE)

    assert response.json["code"] == "invite_code_unknown"


def test_code_is_valid_until_48_hours(test_client, clock, guardian, invite):
    clock.shift(timedelta(hours=48, seconds=-1))

    assert redeem_code(test_client, guardian, invite.code).status_code == 200


@pytest.mark.parametrize("elapsed_hours", [48, 49])
def test_expired_code_creates_no_link(test_client, clock, guardian, invite, elapsed_hours):
    clock.shift(timedelta(hours=elapsed_hours))

    response = redeem_code(test_client, guardian, invite.code)

    assert response.json["code"] == "invite_code_expired"
    assert count_rows(GuardianLink, status=GuardianLinkStatus.ACTIVE) == 0


def test_code_is_single_use(test_client, guardian, invite):
    redeem_code(test_client, create_guardian(), invite.code)

    response = redeem_code(test_client, guardian, invite.code)

    assert response.json["code"] == "invite_code_used"


def test_revoked_guardian_cannot_reuse_code(test_client, female_candidate, guardian, invite):
    redeem_code(test_client, guardian, invite.code)
    test_client.delete(f"/guardian-links/{invite.id}", female_candidate)

    response = redeem_code(test_client, guardian, invite.code)

    assert response.json["code"] == "invite_code_used"


def test_replayed_code_reports_existing_link(test_client, guardian, invite):
    redeem_code(test_client, guardian, invite.code)

    response = redeem_code(test_client, guardian, invite.code)

    assert response.json["code"] == "guardian_already_linked"


def test_linked_guardian_does_not_consume_new_code(test_client, female_candidate, invite):
    response = redeem_code(test_client, create_guardian(female_candidate), invite.code)

    assert response.json["code"] == "guardian_already_linked"
    assert invite.status is GuardianLinkStatus.OPEN


def test_sixth_candidate_is_rejected_and_code_stays_open(test_client, invite):
    response = redeem_code(test_client, create_guardian_with_candidates(5), invite.code)

    assert response.json["code"] == "candidate_limit_reached"
    assert invite.status is GuardianLinkStatus.OPEN


def test_code_of_blocked_account_is_unknown(test_client, female_candidate, guardian, invite):
    female_candidate.user.set_status(AccountStatus.BLOCKED)

    response = redeem_code(test_client, guardian, invite.code)

    assert response.json["code"] == "invite_code_unknown"


@pytest.mark.parametrize("create_member", [create_candidate, create_staff])
def test_only_guardian_can_redeem_code(test_client, invite, create_member):
    assert redeem_code(test_client, create_member(), invite.code).status_code == 403


@pytest.mark.parametrize(
    ("attempt_count", "elapsed_minutes", "expected_status"),
    [(4, 0, 200), (5, 59, 429), (5, 60, 200)],
)
def test_five_failed_attempts_block_redemption_for_one_hour(
    test_client, clock, guardian, invite, attempt_count, elapsed_minutes, expected_status
):
    for _ in range(attempt_count):
        redeem_code(test_client, guardian, UNKNOWN_CODE)
    clock.shift(timedelta(minutes=elapsed_minutes))

    assert redeem_code(test_client, guardian, invite.code).status_code == expected_status


def test_attempt_limit_applies_per_guardian(test_client, guardian, invite):
    for _ in range(5):
        redeem_code(test_client, guardian, UNKNOWN_CODE)

    assert redeem_code(test_client, create_guardian(), invite.code).status_code == 200


def test_parallel_attempts_do_not_exceed_attempt_limit(test_client, guardian):
    responses = run_concurrently([prepare_redemption(test_client, guardian, UNKNOWN_CODE)] * 8)

    assert sorted(response.status_code for response in responses) == [422] * 5 + [429] * 3


def test_one_code_links_one_of_several_parallel_guardians(test_client, invite):
    responses = run_concurrently(
        [prepare_redemption(test_client, create_guardian(), invite.code) for _ in range(4)]
    )

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


def test_parallel_redemptions_do_not_exceed_candidate_limit(test_client):
    guardian = create_guardian_with_candidates(4)
    codes = [create_invite(create_candidate()).code for _ in range(4)]

    run_concurrently([prepare_redemption(test_client, guardian, code) for code in codes])

    assert count_rows(GuardianLink, status=GuardianLinkStatus.ACTIVE) == 5


def test_replacement_does_not_revoke_concurrently_activated_link(
    test_client, female_candidate, guardian, invite
):
    redemption_response, _ = run_concurrently(
        [
            prepare_redemption(test_client, guardian, invite.code),
            test_client.prepare_request("POST", "/guardian-invites", female_candidate),
        ]
    )

    assert (redemption_response.status_code, invite.status) in [(200, "active"), (422, "revoked")]
