"""The log in which a candidate sees what their guardians did."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import joinedload

from baytain.clock import get_current_time
from baytain.database import db
from baytain.models.guardians import GuardianAction, GuardianActivity
from baytain.models.profiles import Profile
from baytain.pagination import Page, fetch_page
from baytain.policies.actors import Actor
from baytain.realtime.publishing import emit_event
from baytain.schemas.common import PageQuery
from baytain.schemas.guardians import GuardianActivityEvent

CHAT_VIEW_ACTIONS = {GuardianAction.CHAT_VIEWED, GuardianAction.CHAT_LIST_VIEWED}
# One view takes several requests, which share a log entry within this interval.
CHAT_VIEW_INTERVAL = timedelta(minutes=1)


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
    if action in CHAT_VIEW_ACTIONS and _has_recent_entry(actor, action, other_profile_id):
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
    emit_event([actor.profile.user_id], GuardianActivityEvent())


def list_guardian_activity(profile: Profile, query: PageQuery) -> Page[GuardianActivity]:
    statement = (
        select(GuardianActivity)
        .filter_by(profile_id=profile.id)
        .options(joinedload(GuardianActivity.guardian))
    )
    return fetch_page(statement, GuardianActivity.created_at, GuardianActivity.id, query)


def _has_recent_entry(actor: Actor, action: GuardianAction, other_profile_id: UUID | None) -> bool:
    condition = exists().where(
        GuardianActivity.profile_id == actor.profile.id,
        GuardianActivity.created_at > get_current_time() - CHAT_VIEW_INTERVAL,
        GuardianActivity.guardian_id == actor.user.id,
        GuardianActivity.action == action,
        GuardianActivity.other_profile_id == other_profile_id,
    )
    return db.session.execute(select(condition)).scalar_one()
