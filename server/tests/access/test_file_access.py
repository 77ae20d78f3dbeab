from datetime import timedelta

import pytest
from sqlalchemy import select

from baytain.database import db
from baytain.models.photo_requests import PhotoRequest
from baytain.signed_urls import UrlClaims, create_signed_url
from dev.factories.members import create_candidate, create_guardian
from dev.factories.photos import create_photo
from tests.support.access_matrix import (
    OWNER_SETTINGS_BY_COLUMN,
    Row,
    create_scenario,
    each_column,
    each_row,
)


def create_photo_url(photo, viewer):
    return f"{create_signed_url('photos', UrlClaims(photo.id, viewer.id))}?size=full"


@pytest.fixture
def granted_scenario():
    return create_scenario(Row("candidate", "sent", "granted"), "request")


@pytest.fixture
def issued_url(test_client, clock, granted_scenario):
    """A working URL that the viewer received from the API at the frozen time."""
    profile = test_client.get(
        f"/profiles/{granted_scenario.owner.id}", granted_scenario.viewer
    ).json
    url = profile["card"]["mainPhoto"]["cardUrl"]
    assert test_client.get(url).status_code == 200
    return url


@each_row
@each_column
def test_validly_signed_url_follows_current_access(test_client, row, column):
    scenario = create_scenario(row, column)

    response = test_client.get(create_photo_url(scenario.photo, scenario.viewer))

    # Staff receive a URL only from an audited review or account lookup.
    is_allowed = column in row.photo_columns or row.viewer == "staff"
    assert response.status_code == (200 if is_allowed else 404)


@each_column
@pytest.mark.parametrize("is_guardian", [False, True])
def test_owner_and_own_guardian_fetch_photo(test_client, column, is_guardian):
    owner = create_candidate(**OWNER_SETTINGS_BY_COLUMN[column])
    viewer = create_guardian(owner) if is_guardian else owner.user

    response = test_client.get(create_photo_url(create_photo(owner), viewer))

    assert response.status_code == 200


@pytest.mark.parametrize(("elapsed_seconds", "expected_status_code"), [(900, 200), (901, 404)])
def test_url_expires_after_15_minutes(
    test_client, clock, issued_url, elapsed_seconds, expected_status_code
):
    clock.shift(timedelta(seconds=elapsed_seconds))

    assert test_client.get(issued_url).status_code == expected_status_code


@pytest.mark.parametrize(
    ("method", "path_template", "body"),
    [
        ("POST", "/photo-requests/{photo_request_id}/deny", None),
        ("PATCH", "/privacy", {"photoVisibility": "accepted"}),
        ("PATCH", "/privacy", {"locked": True}),
        ("PUT", "/blocks/{candidate_id}", None),
    ],
    ids=["revoke", "change-mode", "lock", "block"],
)
def test_owner_action_invalidates_issued_url(
    test_client, granted_scenario, issued_url, method, path_template, body
):
    path = path_template.format(
        photo_request_id=db.session.scalar(select(PhotoRequest.id)),
        candidate_id=granted_scenario.candidate.id,
    )

    test_client.send_request(method, path, granted_scenario.owner, json=body)

    assert test_client.get(issued_url).status_code == 404


def test_url_with_replaced_viewer_is_rejected(test_client, granted_scenario, issued_url):
    altered_url = issued_url.replace(
        granted_scenario.viewer.id.hex, granted_scenario.owner.user_id.hex
    )

    assert test_client.get(altered_url).status_code == 404
