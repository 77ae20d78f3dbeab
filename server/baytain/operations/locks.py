"""Row locks. To prevent deadlocks, lock users, then profiles, then dependent rows."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, select

from baytain.database import db
from baytain.errors.common import AccountBlockedError, GuardianLinkInactiveError, NotFoundError
from baytain.models.base import Model
from baytain.models.profiles import AccountStatus, Profile
from baytain.policies.actors import Actor, list_acting_user_ids
from baytain.policies.pairs import Pair, load_pair

ModelType = TypeVar("ModelType", bound=Model)


def lock_rows(model: type[ModelType], row_ids: list[UUID]) -> list[ModelType]:
    """Lock the rows in ascending id order, and reload the instances that the session holds."""
    statement = (
        select(model)
        .where(model.id.in_(row_ids))
        .order_by(model.id)
        # FOR NO KEY UPDATE does not block inserts that reference these rows.
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return list(db.session.scalars(statement))


def lock_row(model: type[ModelType], row_id: UUID) -> ModelType:
    rows = lock_rows(model, [row_id])
    if not rows:
        raise NotFoundError
    return rows[0]


def acquire_advisory_lock(name: str) -> None:
    """Lock name until the transaction ends, for a resource that has no row."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(name))))


def lock_own_profile(actor: Actor) -> Profile:
    """Lock actor.profile. Every write that involves only that profile starts here."""
    profile = lock_row(Profile, actor.profile.id)
    _reauthorize_actor(actor)
    return profile


def lock_pair(actor: Actor, target_id: UUID) -> Pair:
    """Lock both profiles, then load their state. Every write that involves both starts here."""
    lock_rows(Profile, [actor.profile.id, target_id])
    _reauthorize_actor(actor)
    return load_pair(actor, target_id)


def _reauthorize_actor(actor: Actor) -> None:
    """A revocation, staff block or deletion can commit during an upload or a lock wait."""
    if actor.is_guardian and actor.user.id not in list_acting_user_ids(actor.profile):
        raise GuardianLinkInactiveError
    if actor.profile.account_status is not AccountStatus.ACTIVE:
        raise AccountBlockedError
