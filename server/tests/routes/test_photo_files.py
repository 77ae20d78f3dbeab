from datetime import timedelta

import pytest

from baytain.models.guardians import GuardianLinkStatus
from baytain.models.profile_options import PhotoVisibility
from baytain.models.profiles import AccountStatus
from baytain.models.verification import VerificationStatus
from baytain.serializers.profile_cards import serialize_photo
from dev.factories.members import (
    create_candidate,
    create_guardian,
    create_guardian_link,
    create_staff,
)
from dev.factories.pairs import create_block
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


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(900, 200), (901, 404)])
def test_url_expires_after_15_minutes(test_client, clock, owner, age_seconds, expected_status):
    url = create_photo_url(owner, owner.user)

    clock.shift(timedelta(seconds=age_seconds))

    assert test_client.get(url).status_code == expected_status


def test_url_with_replaced_viewer_is_not_found(test_client, owner, male_candidate):
    url = create_photo_url(owner, male_candidate.user)

    response = test_client.get(url.replace(male_candidate.user_id.hex, owner.user_id.hex))

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("attribute", "value"),
    [
        ("photo_visibility", PhotoVisibility.REQUEST),
        ("locked", True),
        ("verification", VerificationStatus.PENDING),
        ("account_status", AccountStatus.DELETING),
    ],
)
def test_owner_change_revokes_issued_url(test_client, owner, male_candidate, attribute, value):
    url = create_photo_url(owner, male_candidate.user)

    setattr(owner, attribute, value)

    assert test_client.get(url).status_code == 404


def test_block_revokes_issued_url(test_client, owner, male_candidate):
    url = create_photo_url(owner, male_candidate.user)

    create_block(owner, male_candidate)

    assert test_client.get(url).status_code == 404


@pytest.mark.parametrize(
    ("link_status", "expected_status"),
    [(GuardianLinkStatus.ACTIVE, 200), (GuardianLinkStatus.REVOKED, 404)],
)
def test_guardian_needs_active_link(test_client, owner, link_status, expected_status):
    guardian = create_guardian()
    create_guardian_link(owner, guardian, status=link_status)

    assert test_client.get(create_photo_url(owner, guardian)).status_code == expected_status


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
