"""The last step of every change to a profile's fields or photos."""

from collections.abc import Sequence

from baytain.clock import get_current_time
from baytain.models.guardians import GuardianAction
from baytain.models.notifications import NotificationKind
from baytain.operations.guardian_activity import record_guardian_activity
from baytain.operations.notifications import send_notification
from baytain.policies.actors import Actor
from baytain.realtime.publishing import emit_profile_event
from baytain.schemas.me import AccountUpdateEvent


def record_profile_edit(
    actor: Actor, action: GuardianAction, changed_fields: Sequence[str] = ()
) -> None:
    actor.profile.updated_by = actor.user.id
    actor.profile.updated_by_user = actor.user
    actor.profile.updated_at = get_current_time()
    record_guardian_activity(actor, action, changed_fields=changed_fields)
    emit_profile_event(actor.profile, AccountUpdateEvent())
    if actor.is_guardian:
        kind = (
            NotificationKind.GUARDIAN_CHANGED_IDENTITY
            if is_identity_change(changed_fields)
            else NotificationKind.GUARDIAN_EDITED_PROFILE
        )
        send_notification(actor.profile, kind, guardian_id=actor.user.id)


def is_identity_change(changed_fields: Sequence[str]) -> bool:
    return "displayName" in changed_fields or "dob" in changed_fields
