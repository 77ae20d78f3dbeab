import pytest
from sqlalchemy import select

from baytain.database import db
from baytain.models.guardians import GuardianActivity
from baytain.models.notifications import Notification, NotificationKind
from baytain.models.verification import VerificationStatus
from dev.factories.members import create_candidate, create_guardian
from dev.factories.pairs import create_conversation
from tests.support.clients import run_concurrently
from tests.support.start_time import START_TIME


def edit_as_guardian(test_client, candidate, changes):
    guardian = create_guardian(candidate)
    test_client.patch("/profile", guardian, acting_for=candidate, json=changes)
    return guardian


def test_parallel_edits_of_different_fields_are_both_kept(test_client, female_candidate):
    guardian = create_guardian(female_candidate)
    requests = [
        test_client.prepare_request(
            "PATCH", "/profile", female_candidate, json={"occupation": "Teacher"}
        ),
        test_client.prepare_request(
            "PATCH", "/profile", guardian, acting_for=female_candidate, json={"city": "Leeds"}
        ),
    ]

    run_concurrently(requests)

    assert (female_candidate.occupation, female_candidate.city) == ("Teacher", "Leeds")


def test_parallel_edits_cannot_invert_age_range(test_client):
    candidate = create_candidate(pref_age_min=24, pref_age_max=34)
    requests = [
        test_client.prepare_request("PATCH", "/profile", candidate, json=changes)
        for changes in ({"prefAgeMin": 32}, {"prefAgeMax": 26})
    ]

    responses = run_concurrently(requests)

    assert sorted(response.status_code for response in responses) == [200, 422]


@pytest.mark.parametrize(
    ("changes", "expected_stage"),
    [
        ({"displayName": "Zainab"}, "resubmission_required"),
        ({"dob": "1990-05-05"}, "resubmission_required"),
        ({"displayName": " Maryam "}, "verified"),
        ({"displayName": "\N{RIGHT-TO-LEFT MARK}Maryam \N{ZERO WIDTH SPACE}"}, "verified"),
        ({"displayName": None}, "verified"),
        ({"city": "Leeds", "gender": "female"}, "verified"),
    ],
)
def test_only_real_identity_change_requires_reverification(
    test_client, female_candidate, changes, expected_stage
):
    response = test_client.patch("/profile", female_candidate, json=changes)

    assert response.json["verificationStage"] == expected_stage


@pytest.mark.parametrize("status", [VerificationStatus.NONE, VerificationStatus.REJECTED])
def test_name_change_keeps_unverified_status(test_client, status):
    candidate = create_candidate(verification=status)

    test_client.patch("/profile", candidate, json={"displayName": "Zainab"})

    assert candidate.verification is status


def test_reverification_hides_profile(test_client, female_candidate, male_candidate):
    test_client.patch("/profile", female_candidate, json={"displayName": "Zainab"})

    response = test_client.get(f"/profiles/{female_candidate.id}", male_candidate)

    assert response.status_code == 404


def test_reverification_updates_open_chat_and_profile(
    test_client, female_candidate, male_candidate
):
    create_conversation(female_candidate, male_candidate)
    other_socket = test_client.connect_socket(male_candidate)

    test_client.patch("/profile", female_candidate, json={"displayName": "Zainab"})

    assert set(other_socket.list_event_names()) == {"conversation:update", "profile:access"}


def test_underage_edit_stores_no_field(test_client, female_candidate):
    changes = {"city": "Leeds", "dob": f"{START_TIME.year - 17}-01-01"}

    response = test_client.patch("/profile", female_candidate, json=changes)

    assert (response.json["code"], female_candidate.city) == ("underage", "Manchester")


@pytest.mark.parametrize(
    "status", [VerificationStatus.VERIFIED, VerificationStatus.PENDING, VerificationStatus.REJECTED]
)
def test_gender_is_immutable_after_first_approval(test_client, status):
    candidate = create_candidate(verification=status, first_verified_at=START_TIME)

    response = test_client.patch("/profile", candidate, json={"gender": "male"})

    assert response.json["code"] == "gender_immutable"


def test_gender_change_before_approval_replaces_hijab_answer(test_client):
    candidate = create_candidate(verification=VerificationStatus.NONE)

    response = test_client.patch("/profile", candidate, json={"gender": "male"})

    assert (response.json["hijab"], response.json["beard"]) == (None, "undisclosed")


@pytest.mark.parametrize(
    "changes", [{"verification": "verified"}, {"photoVisibility": "all"}, {"completedSteps": 4}]
)
def test_field_outside_steps_is_rejected(test_client, female_candidate, changes):
    response = test_client.patch("/profile", female_candidate, json=changes)

    assert response.status_code == 422


def test_candidate_sees_guardian_as_last_editor(test_client, female_candidate):
    guardian = edit_as_guardian(test_client, female_candidate, {"city": "Leeds"})

    profile = test_client.get("/me", female_candidate).json["profile"]

    assert (profile["updatedBy"], profile["updatedByGuardianName"]) == (
        str(guardian.id),
        guardian.display_name,
    )


def test_deleted_guardian_is_not_named_as_last_editor(test_client, female_candidate):
    guardian = edit_as_guardian(test_client, female_candidate, {"city": "Leeds"})
    test_client.delete("/me", guardian)

    profile = test_client.get("/me", female_candidate).json["profile"]

    assert profile["updatedByGuardianName"] is None


def test_activity_log_lists_only_changed_fields(test_client, female_candidate):
    changes = {"city": "Manchester", "prefAgeMax": 40, "values": female_candidate.values[::-1]}

    edit_as_guardian(test_client, female_candidate, changes)

    assert db.session.scalars(select(GuardianActivity.changed_fields)).all() == [["prefAgeMax"]]


def test_replayed_guardian_edit_is_logged_once(test_client, female_candidate):
    guardian = edit_as_guardian(test_client, female_candidate, {"city": "Leeds"})

    test_client.patch("/profile", guardian, acting_for=female_candidate, json={"city": "Leeds"})

    assert len(db.session.scalars(select(GuardianActivity)).all()) == 1


@pytest.mark.parametrize(
    ("changes", "expected_kind"),
    [
        ({"displayName": "Zainab"}, NotificationKind.GUARDIAN_CHANGED_IDENTITY),
        ({"dob": "1990-05-05"}, NotificationKind.GUARDIAN_CHANGED_IDENTITY),
        ({"city": "Leeds"}, NotificationKind.GUARDIAN_EDITED_PROFILE),
    ],
)
def test_guardian_edit_notifies_candidate(test_client, female_candidate, changes, expected_kind):
    edit_as_guardian(test_client, female_candidate, changes)

    kinds = db.session.scalars(
        select(Notification.kind).filter_by(user_id=female_candidate.user_id)
    )
    assert kinds.all() == [expected_kind]
