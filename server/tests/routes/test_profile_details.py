import pytest

from baytain.models.profile_options import Gender, PhotoVisibility
from baytain.models.verification import VerificationStatus
from dev.factories.members import create_candidate, create_guardian
from dev.factories.photos import create_photo

# The fields whose values depend on the viewer's own tags or user id.
VIEWER_SPECIFIC_KEYS = {"valuesScore", "sharedValues", "cardUrl", "fullUrl"}


def remove_viewer_specific_keys(value):
    if isinstance(value, list):
        return [remove_viewer_specific_keys(item) for item in value]
    if isinstance(value, dict):
        keys = value.keys() - VIEWER_SPECIFIC_KEYS
        return {key: remove_viewer_specific_keys(value[key]) for key in keys}
    return value


def test_locked_profile_has_only_initial_age_and_country(test_client, female_candidate):
    target = create_candidate(Gender.MALE, locked=True, photo_visibility=PhotoVisibility.ALL)
    create_photo(target)

    response = test_client.get(f"/profiles/{target.id}", female_candidate)

    assert response.json == {
        "card": {
            "access": "locked",
            "id": str(target.id),
            "initial": "Y",
            "age": 28,
            "country": "GB",
            "interest": None,
        },
        "details": None,
    }


def test_photos_are_in_owner_order(test_client, female_candidate):
    target = create_candidate(Gender.MALE, photo_visibility=PhotoVisibility.ALL)
    second_photo, first_photo = create_photo(target, order=1), create_photo(target, order=0)

    response = test_client.get(f"/profiles/{target.id}", female_candidate)

    photo_ids = [photo["id"] for photo in response.json["details"]["photos"]]
    assert photo_ids == [str(first_photo.id), str(second_photo.id)]


@pytest.mark.parametrize(
    "attributes",
    [
        {"photo_visibility": PhotoVisibility.ALL},
        {"photo_visibility": PhotoVisibility.ACCEPTED},
        {"photo_visibility": PhotoVisibility.REQUEST},
        {"locked": True},
        {"verification": VerificationStatus.PENDING},
    ],
    ids=str,
)
def test_preview_equals_response_to_unrelated_member(test_client, male_candidate, attributes):
    owner = create_candidate(Gender.FEMALE, **attributes)
    create_photo(owner)
    create_guardian(owner)
    expected_body = test_client.get(f"/profiles/{owner.id}", male_candidate).json

    response = test_client.get("/profile/preview", owner)

    assert remove_viewer_specific_keys(response.json) == remove_viewer_specific_keys(expected_body)


def test_guardian_preview_includes_photos_that_members_see(test_client):
    candidate = create_candidate(photo_visibility=PhotoVisibility.ALL)
    create_photo(candidate)

    response = test_client.get("/profile/preview", create_guardian(candidate), acting_for=candidate)

    assert len(response.json["details"]["photos"]) == 1
