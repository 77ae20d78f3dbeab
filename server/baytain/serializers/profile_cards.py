from uuid import UUID

from baytain.models.accounts import User
from baytain.models.interests import Interest
from baytain.models.profile_options import PhotoVisibility
from baytain.models.profiles import Profile
from baytain.models.value_tags import decode_value_mask
from baytain.policies.interest_limits import get_cooldown_end
from baytain.policies.pairs import Pair
from baytain.policies.photo_access import PhotoAccess, get_photo_access
from baytain.policies.profile_access import ProfileAccess, get_profile_access
from baytain.policies.values_score import calculate_values_score
from baytain.policies.visible_names import get_initial, get_visible_name
from baytain.schemas.profile_cards import (
    FullProfileCard,
    InterestSummary,
    LockedProfileCard,
    ProfileCard,
    SignedPhoto,
    UnavailableProfileCard,
)
from baytain.signed_urls import UrlClaims, create_signed_url


def serialize_profile_card(pair: Pair) -> ProfileCard:
    """Return the card of pair.target with only the fields that pair.actor may see."""
    match get_profile_access(pair):
        case ProfileAccess.FULL:
            return _serialize_full_card(pair)
        case ProfileAccess.LOCKED:
            return LockedProfileCard(
                id=pair.target.id,
                initial=get_initial(pair.target.display_name),
                age=pair.target.age,
                country=pair.target.country,
                interest=_serialize_pair_interest(pair),
            )
        case ProfileAccess.NONE:
            return UnavailableProfileCard(
                id=pair.target.id,
                display_name=get_visible_name(pair),
                is_blocked=pair.is_blocked_by_actor,
            )


def serialize_photo(photo_id: UUID, owner: Profile, viewer: User) -> SignedPhoto:
    url = create_signed_url("photos", UrlClaims(photo_id, viewer.id))
    return SignedPhoto(
        id=photo_id,
        card_url=f"{url}?size=card",
        full_url=f"{url}?size=full",
        is_restricted=owner.locked or owner.photo_visibility is not PhotoVisibility.ALL,
    )


def serialize_photos(owner: Profile, viewer: User) -> list[SignedPhoto]:
    """Return every photo of owner, in order. Checks no access."""
    return [serialize_photo(photo.id, owner, viewer) for photo in owner.photos]


def serialize_interest_summary(interest: Interest, viewer: Profile) -> InterestSummary:
    return InterestSummary(
        id=interest.id,
        direction="sent" if interest.from_profile_id == viewer.id else "received",
        status=interest.current_status,
        note=interest.note,
        is_sent_by_guardian=interest.is_sent_by_guardian,
        created_at=interest.created_at,
        expires_at=interest.expires_at,
        responded_at=interest.responded_at,
    )


def _serialize_full_card(pair: Pair) -> FullProfileCard:
    viewer, target = pair.actor.profile, pair.target
    photo_access = get_photo_access(pair)
    main_photo = None
    if photo_access is PhotoAccess.VISIBLE and pair.target_main_photo_id is not None:
        main_photo = serialize_photo(pair.target_main_photo_id, target, pair.actor.user)
    return FullProfileCard(
        id=target.id,
        display_name=target.display_name,
        age=target.age,
        gender=target.gender,
        city=target.city,
        country=target.country,
        sect=target.sect,
        occupation=target.occupation,
        values_score=calculate_values_score(viewer, target),
        shared_values=decode_value_mask(viewer.value_mask & target.value_mask),
        photo_access=photo_access,
        main_photo=main_photo,
        has_guardian=pair.target_has_guardian,
        is_shortlisted=pair.is_shortlisted,
        interest=_serialize_pair_interest(pair),
        interest_cooldown_ends_at=get_cooldown_end(pair),
    )


def _serialize_pair_interest(pair: Pair) -> InterestSummary | None:
    if pair.interest is None:
        return None
    return serialize_interest_summary(pair.interest, pair.actor.profile)
