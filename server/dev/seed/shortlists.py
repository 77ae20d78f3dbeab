from baytain.models.accounts import User
from baytain.models.guardians import GuardianAction
from baytain.models.profiles import Profile
from baytain.models.shortlist import ShortlistEntry
from dev.factories.rows import insert_row
from dev.seed.guardians import seed_guardian_activity
from dev.seed.records import GuardianActivityRecord, ShortlistRecord


def seed_shortlist_entry(
    record: ShortlistRecord, profiles: dict[str, Profile], guardian: User
) -> None:
    owner = profiles[record.owner]
    insert_row(
        ShortlistEntry(
            profile_id=owner.id,
            listed_profile_id=profiles[record.listed].id,
            added_by_user_id=guardian.id if record.is_by_guardian else owner.user_id,
            created_at=record.created_at,
        )
    )
    if record.is_by_guardian:
        activity = GuardianActivityRecord(
            candidate=record.owner,
            action=GuardianAction.SHORTLIST_ENTRY_ADDED,
            other=record.listed,
            hours_ago=record.hours_ago,
        )
        seed_guardian_activity(activity, profiles, guardian)
