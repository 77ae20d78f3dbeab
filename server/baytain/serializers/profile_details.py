from baytain.errors.common import NotFoundError
from baytain.policies.pairs import Pair
from baytain.policies.photo_access import can_view_photos
from baytain.schemas.profile_cards import FullProfileCard, LockedProfileCard
from baytain.schemas.profile_details import ProfileDetailAttributes, ProfileDetails, ProfileResponse
from baytain.serializers.profile_cards import serialize_photos, serialize_profile_card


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
        photos=serialize_photos(pair.target, pair.actor.user) if can_view_photos(pair) else [],
    )
