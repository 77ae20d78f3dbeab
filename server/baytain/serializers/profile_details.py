from sqlalchemy import select

from baytain.database import db
from baytain.errors.common import NotFoundError
from baytain.models.photos import Photo
from baytain.policies.pairs import Pair
from baytain.policies.photo_access import can_view_photos
from baytain.schemas.profile_cards import FullProfileCard, LockedProfileCard, SignedPhoto
from baytain.schemas.profile_details import ProfileDetailAttributes, ProfileDetails, ProfileResponse
from baytain.serializers.profile_cards import serialize_photo, serialize_profile_card


def serialize_profile(pair: Pair) -> ProfileResponse:
    """Return what pair.actor may see of pair.target, or raise NotFoundError if that is nothing."""
    card = serialize_profile_card(pair)
    match card:
        case FullProfileCard():
            return ProfileResponse(card=card, details=_serialize_details(pair))
        case LockedProfileCard():
            return ProfileResponse(card=card, details=None)
        case _:
            raise NotFoundError


def _serialize_details(pair: Pair) -> ProfileDetails:
    return ProfileDetails(
        **dict(ProfileDetailAttributes.model_validate(pair.target)),
        photos=_serialize_photos(pair) if can_view_photos(pair) else [],
    )


def _serialize_photos(pair: Pair) -> list[SignedPhoto]:
    photo_ids = db.session.scalars(
        select(Photo.id).where(Photo.profile_id == pair.target.id).order_by(Photo.order)
    )
    return [serialize_photo(photo_id, pair.target, pair.actor.user) for photo_id in photo_ids]
