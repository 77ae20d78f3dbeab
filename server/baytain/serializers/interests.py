from baytain.models.interests import Interest
from baytain.policies.actors import Actor
from baytain.policies.pairs import Pair, load_pairs
from baytain.schemas.interests import InterestResponse
from baytain.serializers.guardian_names import get_guardian_name
from baytain.serializers.profile_cards import serialize_interest_summary, serialize_profile_card


def serialize_interests(actor: Actor, interests: list[Interest]) -> list[InterestResponse]:
    other_profile_ids = [interest.get_other_profile_id(actor.profile.id) for interest in interests]
    pairs = load_pairs(actor, other_profile_ids)
    return [
        _build_response(interest, pairs[other_profile_id])
        for interest, other_profile_id in zip(interests, other_profile_ids, strict=True)
    ]


def serialize_interest(actor: Actor, interest: Interest) -> InterestResponse:
    return serialize_interests(actor, [interest])[0]


def _build_response(interest: Interest, pair: Pair) -> InterestResponse:
    viewer = pair.actor.profile
    is_sent = interest.from_profile_id == viewer.id
    sender = interest.sent_by_user if is_sent else None
    can_view_read_time = not is_sent or viewer.user.is_premium
    return InterestResponse(
        **dict(serialize_interest_summary(interest, viewer)),
        other_profile=serialize_profile_card(pair),
        sent_by_user_id=sender.id if sender else None,
        sent_by_guardian_name=get_guardian_name(sender),
        read_at=interest.read_at if can_view_read_time else None,
    )
