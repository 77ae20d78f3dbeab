from baytain.models.accounts import User
from baytain.models.guardians import GuardianAction
from baytain.models.profiles import Profile
from dev.factories.shortlist import create_shortlist_entry
from dev.seed.guardians import seed_guardian_activity
from dev.seed.records import GuardianActivityRecord, ShortlistRecord


def seed_shortlist_entry(
    record: ShortlistRecord, profiles: dict[str, Profile], guardian: User
) -> None:
    added_by_user = guardian if record.is_by_guardian else None
    entry = create_shortlist_entry(profiles[record.owner], profiles[record.listed], added_by_user)
    entry.created_at = record.created_at
    if record.is_by_guardian:
        activity = GuardianActivityRecord(
            candidate=record.owner,
            action=GuardianAction.SHORTLIST_ENTRY_ADDED,
            other=record.listed,
            hours_ago=record.hours_ago,
        )
        seed_guardian_activity(activity, profiles, guardian)
