"""Row locks. To prevent deadlocks, lock users, then profiles, then dependent rows."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import select

from baytain.database import db
from baytain.errors.common import NotFoundError
from baytain.models.base import Model
from baytain.models.profiles import Profile
from baytain.policies.actors import Actor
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


def lock_pair(actor: Actor, target_id: UUID) -> Pair:
    """Lock both profiles, then load their state. Every write that involves both starts here."""
    lock_rows(Profile, [actor.profile.id, target_id])
    return load_pair(actor, target_id)
