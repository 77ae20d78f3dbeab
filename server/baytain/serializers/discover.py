from uuid import UUID

from baytain.policies.actors import Actor
from baytain.policies.pairs import load_pairs
from baytain.schemas.profile_cards import FullProfileCard
from baytain.serializers.profile_cards import serialize_profile_card


def serialize_suggestions(actor: Actor, profile_ids: list[UUID]) -> list[FullProfileCard]:
    """Omit a profile that a concurrent request has locked or hidden since it was ranked."""
    pairs = load_pairs(actor, profile_ids)
    cards = [serialize_profile_card(pairs[profile_id]) for profile_id in profile_ids]
    return [card for card in cards if isinstance(card, FullProfileCard)]
