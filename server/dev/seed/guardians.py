from baytain.models.accounts import User
from baytain.models.guardians import GuardianAction, GuardianActivity
from baytain.models.notifications import NotificationKind
from baytain.models.profiles import Profile
from dev.factories.members import create_guardian, create_guardian_link
from dev.factories.rows import insert_row
from dev.seed.notifications import seed_notification
from dev.seed.records import GuardianActivityRecord, GuardianRecord, get_past_time

NOTIFICATION_KIND_BY_ACTION = {
    GuardianAction.PROFILE_EDITED: NotificationKind.GUARDIAN_EDITED_PROFILE,
    GuardianAction.INTEREST_SENT: NotificationKind.GUARDIAN_MANAGED_INTEREST,
}


def seed_guardian(record: GuardianRecord, profiles: dict[str, Profile]) -> User:
    guardian = create_guardian(display_name=record.display_name)
    guardian.phone_or_email = record.email
    guardian.created_at = linked_at = get_past_time(record.linked_hours_ago)
    for name in record.candidates:
        create_guardian_link(profiles[name], guardian, linked_at=linked_at)
        seed_notification(
            profiles[name], NotificationKind.GUARDIAN_LINKED, linked_at, acting_guardian=guardian
        )
    for activity in record.activities:
        seed_guardian_activity(activity, profiles, guardian)
    return guardian


def seed_guardian_activity(
    record: GuardianActivityRecord, profiles: dict[str, Profile], guardian: User
) -> None:
    profile = profiles[record.candidate]
    other_profile = profiles[record.other] if record.other else None
    insert_row(
        GuardianActivity(
            profile_id=profile.id,
            guardian_id=guardian.id,
            action=record.action,
            other_profile_id=other_profile.id if other_profile else None,
            changed_fields=record.changed_fields,
            created_at=record.created_at,
        )
    )
    if record.action is GuardianAction.PROFILE_EDITED:
        profile.updated_by = guardian.id
        profile.updated_at = record.created_at
    if kind := NOTIFICATION_KIND_BY_ACTION.get(record.action):
        seed_notification(
            profile, kind, record.created_at, other_profile=other_profile, acting_guardian=guardian
        )
