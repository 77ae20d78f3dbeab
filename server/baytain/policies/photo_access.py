"""Whether an actor may see another member's photos, and if not, the reason."""

from datetime import timedelta
from enum import StrEnum, auto

from baytain.clock import get_current_time
from baytain.models.photo_requests import PhotoRequest, PhotoRequestStatus
from baytain.models.profile_options import PhotoVisibility
from baytain.policies.pairs import Pair
from baytain.policies.profile_access import ProfileAccess, get_profile_access

PHOTO_REQUEST_COOLDOWN = timedelta(days=90)


class PhotoAccess(StrEnum):
    VISIBLE = auto()
    AFTER_ACCEPTANCE = auto()
    ON_REQUEST = auto()
    REQUEST_PENDING = auto()
    REQUEST_DENIED = auto()
    HIDDEN = auto()


def get_photo_access(pair: Pair) -> PhotoAccess:
    # Guardians are not ID-verified, so they never see another member's photos.
    if pair.actor.is_guardian or get_profile_access(pair) is not ProfileAccess.FULL:
        return PhotoAccess.HIDDEN
    match pair.target.photo_visibility:
        case PhotoVisibility.ALL:
            return PhotoAccess.VISIBLE
        case PhotoVisibility.ACCEPTED:
            return PhotoAccess.VISIBLE if pair.is_accepted else PhotoAccess.AFTER_ACCEPTANCE
        case PhotoVisibility.REQUEST:
            return _get_access_from_request(pair.photo_request)


def can_view_photos(pair: Pair) -> bool:
    return get_photo_access(pair) is PhotoAccess.VISIBLE


def _get_access_from_request(photo_request: PhotoRequest | None) -> PhotoAccess:
    if photo_request is None:
        return PhotoAccess.ON_REQUEST
    if photo_request.status is PhotoRequestStatus.GRANTED:
        return PhotoAccess.VISIBLE
    if photo_request.responded_at is None:
        return PhotoAccess.REQUEST_PENDING
    if get_current_time() < photo_request.responded_at + PHOTO_REQUEST_COOLDOWN:
        return PhotoAccess.REQUEST_DENIED
    return PhotoAccess.ON_REQUEST
