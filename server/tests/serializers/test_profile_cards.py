from uuid import uuid4

import pytest

from baytain.models.profile_options import PhotoVisibility
from baytain.serializers.profile_cards import serialize_photo
from dev.factories.members import create_candidate


@pytest.mark.parametrize(
    ("photo_visibility", "is_locked", "is_restricted"),
    [
        (PhotoVisibility.ALL, False, False),
        (PhotoVisibility.ALL, True, True),
        (PhotoVisibility.ACCEPTED, False, True),
        (PhotoVisibility.REQUEST, False, True),
    ],
)
def test_photo_is_restricted_unless_visible_to_all(
    male_candidate, photo_visibility, is_locked, is_restricted
):
    owner = create_candidate(photo_visibility=photo_visibility, locked=is_locked)

    assert serialize_photo(uuid4(), owner, male_candidate.user).is_restricted is is_restricted
