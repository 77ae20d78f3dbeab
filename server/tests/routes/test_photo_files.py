import pytest

from baytain.models.profile_options import PhotoVisibility
from baytain.models.profiles import AccountStatus
from baytain.models.verification import VerificationStatus
from baytain.serializers.profile_cards import serialize_photo
from dev.factories.members import (
    create_candidate,
    create_staff,
)
from dev.factories.photos import create_photo


@pytest.fixture
def owner():
    return create_candidate(photo_visibility=PhotoVisibility.ALL)


def create_photo_url(owner, viewer):
    return serialize_photo(create_photo(owner).id, owner, viewer).card_url


def test_photo_is_sent_as_uncacheable_jpeg(test_client, owner, male_candidate):
    response = test_client.get(create_photo_url(owner, male_candidate.user))

    assert (response.mimetype, response.cache_control.no_store) == ("image/jpeg", True)


def test_unverified_owner_can_fetch_own_photo(test_client):
    owner = create_candidate(verification=VerificationStatus.NONE)

    assert test_client.get(create_photo_url(owner, owner.user)).status_code == 200


@pytest.mark.parametrize(
    ("account_status", "expected_status"),
    [(AccountStatus.ACTIVE, 200), (AccountStatus.BLOCKED, 404)],
)
def test_staff_needs_active_account(test_client, owner, account_status, expected_status):
    staff = create_staff()
    staff.set_status(account_status)

    assert test_client.get(create_photo_url(owner, staff)).status_code == expected_status


def test_missing_file_is_not_found(test_client, adapters, owner):
    photo = create_photo(owner)
    adapters.file_storage.delete_file(photo.storage_key)

    response = test_client.get(serialize_photo(photo.id, owner, owner.user).full_url)

    assert response.status_code == 404
