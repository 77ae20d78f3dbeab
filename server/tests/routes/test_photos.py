from uuid import uuid4

import pytest
from sqlalchemy import select

from baytain.database import db
from baytain.models.guardians import GuardianAction, GuardianActivity
from baytain.models.verification import VerificationStatus
from dev.factories.members import create_candidate, create_guardian
from dev.factories.photos import create_photo
from tests.support.clients import call_server, run_concurrently
from tests.support.images import build_file_part
from tests.support.storage import fill_storage_after, list_stored_keys


def prepare_upload(test_client, member, **options):
    return test_client.prepare_request(
        "POST", "/photos", member, data={"photo": build_file_part()}, **options
    )


def upload_photo(test_client, member, **options):
    return call_server(prepare_upload(test_client, member, **options))


def create_photo_ids(profile, count):
    return [create_photo(profile, order=order).id for order in range(count)]


def list_orders_and_ids(profile):
    return [(photo.order, photo.id) for photo in profile.photos]


def test_seventh_photo_is_rejected_and_stores_no_file(test_client, female_candidate):
    create_photo_ids(female_candidate, count=6)

    response = upload_photo(test_client, female_candidate)

    assert response.json["code"] == "photo_limit_reached"
    assert len(list_stored_keys()) == 12


def test_parallel_uploads_do_not_exceed_limit(test_client, female_candidate):
    create_photo_ids(female_candidate, count=4)

    responses = run_concurrently([prepare_upload(test_client, female_candidate) for _ in range(4)])

    assert sorted(response.status_code for response in responses) == [200, 200, 422, 422]


def test_parallel_retries_add_one_photo(test_client, female_candidate):
    params = {"clientId": uuid4().hex}

    responses = run_concurrently(
        [prepare_upload(test_client, female_candidate, params=params) for _ in range(3)]
    )

    assert [len(response.json["photos"]) for response in responses] == [1, 1, 1]


@pytest.mark.parametrize("stored_file_count", [0, 1])
def test_full_storage_leaves_no_partial_record(
    test_client, monkeypatch, female_candidate, stored_file_count
):
    fill_storage_after(monkeypatch, stored_file_count)

    response = upload_photo(test_client, female_candidate)

    assert (response.status_code, response.json["code"]) == (503, "storage_unavailable")
    assert (female_candidate.photos, list_stored_keys()) == ([], set())


def test_upload_rate_is_limited_per_user(test_client, settings, female_candidate, male_candidate):
    settings.uploads_per_hour = 1
    upload_photo(test_client, female_candidate)

    responses = [upload_photo(test_client, member) for member in (female_candidate, male_candidate)]

    assert [response.status_code for response in responses] == [429, 200]


def test_upload_rate_limit_does_not_block_removal(test_client, settings, female_candidate):
    [photo_id] = create_photo_ids(female_candidate, count=1)
    settings.uploads_per_hour = 1
    upload_photo(test_client, female_candidate)

    response = test_client.delete(f"/photos/{photo_id}", female_candidate)

    assert response.status_code == 200


def test_removal_keeps_orders_contiguous(test_client, female_candidate):
    first_id, second_id, third_id = create_photo_ids(female_candidate, count=3)

    test_client.delete(f"/photos/{first_id}", female_candidate)

    assert list_orders_and_ids(female_candidate) == [(0, second_id), (1, third_id)]


def test_removal_deletes_both_files(test_client, female_candidate):
    _, second_id = create_photo_ids(female_candidate, count=2)

    test_client.delete(f"/photos/{second_id}", female_candidate)

    assert len(list_stored_keys()) == 2


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        (VerificationStatus.NONE, None),
        (VerificationStatus.REJECTED, None),
        (VerificationStatus.PENDING, "last_photo_required"),
        (VerificationStatus.VERIFIED, "last_photo_required"),
    ],
)
def test_pending_or_verified_profile_keeps_last_photo(test_client, status, expected_code):
    candidate = create_candidate(verification=status)
    [photo_id] = create_photo_ids(candidate, count=1)

    response = test_client.delete(f"/photos/{photo_id}", candidate)

    assert response.json.get("code") == expected_code


def test_parallel_removals_keep_one_photo(test_client, female_candidate):
    requests = [
        test_client.prepare_request("DELETE", f"/photos/{photo_id}", female_candidate)
        for photo_id in create_photo_ids(female_candidate, count=3)
    ]

    run_concurrently(requests)

    assert [photo.order for photo in female_candidate.photos] == [0]


def test_main_photo_moves_to_first_index(test_client, female_candidate):
    first_id, second_id, third_id = create_photo_ids(female_candidate, count=3)

    test_client.post(f"/photos/{third_id}/main", female_candidate)

    assert list_orders_and_ids(female_candidate) == [(0, third_id), (1, first_id), (2, second_id)]


@pytest.mark.parametrize(
    ("method", "path"), [("DELETE", "/photos/{}"), ("POST", "/photos/{}/main")]
)
def test_other_members_photo_is_not_found(
    test_client, female_candidate, male_candidate, method, path
):
    _, photo_id = create_photo_ids(female_candidate, count=2)

    response = test_client.send_request(method, path.format(photo_id), male_candidate)

    assert response.status_code == 404


def test_guardian_photo_changes_are_logged(test_client, female_candidate):
    guardian = create_guardian(female_candidate)
    _, photo_id = create_photo_ids(female_candidate, count=2)

    upload_photo(test_client, guardian, acting_for=female_candidate)
    test_client.post(f"/photos/{photo_id}/main", guardian, acting_for=female_candidate)
    test_client.delete(f"/photos/{photo_id}", guardian, acting_for=female_candidate)

    assert set(db.session.scalars(select(GuardianActivity.action))) == {
        GuardianAction.PHOTO_ADDED,
        GuardianAction.MAIN_PHOTO_CHANGED,
        GuardianAction.PHOTO_REMOVED,
    }
