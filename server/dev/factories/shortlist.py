from baytain.models.accounts import User
from baytain.models.profiles import Profile
from baytain.models.shortlist import ShortlistEntry
from dev.factories.rows import insert_row


def create_shortlist_entry(
    profile: Profile, listed_profile: Profile, added_by_user: User | None = None
) -> ShortlistEntry:
    """Shortlist listed_profile for profile. added_by_user defaults to the candidate."""
    return insert_row(
        ShortlistEntry(
            profile_id=profile.id,
            listed_profile_id=listed_profile.id,
            added_by_user=added_by_user or profile.user,
        )
    )
