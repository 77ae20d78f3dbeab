from baytain.models.profiles import Profile
from baytain.models.shortlist import ShortlistEntry
from baytain.policies.actors import Actor
from baytain.policies.pairs import load_pairs
from baytain.schemas.profile_cards import UnavailableProfileCard
from baytain.schemas.shortlist import ShortlistEntryResponse
from baytain.serializers.guardian_names import get_guardian_name
from baytain.serializers.profile_cards import serialize_profile_card


def serialize_shortlist_entries(
    actor: Actor, entries: list[ShortlistEntry]
) -> list[ShortlistEntryResponse]:
    """Omit a profile that a concurrent request has hidden since entries were selected."""
    pairs = load_pairs(actor, [entry.listed_profile_id for entry in entries])
    cards = [serialize_profile_card(pairs[entry.listed_profile_id]) for entry in entries]
    return [
        ShortlistEntryResponse(
            id=entry.id,
            card=card,
            is_added_by_viewer=entry.added_by_user_id == actor.user.id,
            added_by_name=_get_added_by_name(entry, actor.profile),
            created_at=entry.created_at,
        )
        for entry, card in zip(entries, cards, strict=True)
        if not isinstance(card, UnavailableProfileCard)
    ]


def _get_added_by_name(entry: ShortlistEntry, candidate: Profile) -> str | None:
    if entry.added_by_user_id == candidate.user_id:
        return candidate.display_name
    return get_guardian_name(entry.added_by_user)
