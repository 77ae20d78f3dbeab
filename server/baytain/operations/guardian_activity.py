from collections.abc import Sequence
from uuid import UUID

from baytain.database import db
from baytain.models.guardians import GuardianAction, GuardianActivity
from baytain.policies.actors import Actor


def record_guardian_activity(
    actor: Actor,
    action: GuardianAction,
    *,
    other_profile_id: UUID | None = None,
    changed_fields: Sequence[str] = (),
) -> None:
    """Add action to the candidate's activity log if actor is a guardian.

    changed_fields holds the camelCase names of the edited profile fields.
    """
    if not actor.is_guardian:
        return
    db.session.add(
        GuardianActivity(
            profile_id=actor.profile.id,
            guardian_id=actor.user.id,
            action=action,
            other_profile_id=other_profile_id,
            changed_fields=list(changed_fields),
        )
    )
