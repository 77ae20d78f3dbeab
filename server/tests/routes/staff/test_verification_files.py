from datetime import timedelta

import pytest

from baytain.models.profiles import AccountStatus
from baytain.signed_urls import SIGNED_URL_LIFETIME, UrlClaims, create_signed_url
from dev.factories.photos import read_portrait
from tests.support.staff import list_audit_actions


@pytest.fixture(params=["id-images", "selfies"])
def resource_type(request):
    return request.param


@pytest.fixture
def file_url(resource_type, staff, submission):
    return create_signed_url(resource_type, UrlClaims(submission.id, staff.id))


@pytest.mark.parametrize(
    ("url_key", "portrait_name"), [("idImageUrl", "specimen-id-female"), ("selfieUrl", "female-01")]
)
def test_reviewer_receives_file(test_client, submission, open_review, url_key, portrait_name):
    response = test_client.get(open_review(submission).json[url_key], buffered=True)

    assert response.data == read_portrait(portrait_name)


def test_file_is_not_cacheable(test_client, file_url):
    assert test_client.get(file_url, buffered=True).cache_control.no_store


@pytest.mark.parametrize(
    ("resource_type", "expected_action"),
    [("id-images", "id_image_viewed"), ("selfies", "selfie_viewed")],
)
def test_each_view_is_audited(test_client, file_url, expected_action):
    test_client.get(file_url, buffered=True)
    test_client.get(file_url, buffered=True)

    assert list_audit_actions() == [expected_action, expected_action]


def test_url_of_member_is_rejected(test_client, pending_candidate, submission, resource_type):
    url = create_signed_url(resource_type, UrlClaims(submission.id, pending_candidate.user_id))

    assert test_client.get(url).status_code == 404


def test_url_is_rejected_after_decision(test_client, file_url, send_decision):
    send_decision("approve")

    assert test_client.get(file_url).status_code == 404


def test_url_of_inactive_reviewer_is_rejected(test_client, staff, file_url):
    staff.set_status(AccountStatus.DELETING)

    assert test_client.get(file_url).status_code == 404


def test_url_is_rejected_after_member_deletion(test_client, pending_candidate, file_url):
    pending_candidate.user.set_status(AccountStatus.DELETING)

    assert test_client.get(file_url).status_code == 404


def test_expired_url_is_rejected(test_client, clock, file_url):
    clock.shift(SIGNED_URL_LIFETIME + timedelta(seconds=1))

    assert test_client.get(file_url).status_code == 404
