"""The scheduled job that records expiry. Requests evaluate expires_at, so it emits no event."""

from uuid import UUID

from sqlalchemy import select, update

from baytain.clock import get_current_time
from baytain.database import db
from baytain.models.interests import Interest, InterestStatus
from baytain.operations.due_rows import process_due_rows


def expire_interests() -> None:
    due_interests = select(Interest.expires_at, Interest.id).where(
        Interest.status == InterestStatus.PENDING, Interest.expires_at <= get_current_time()
    )
    process_due_rows(due_interests, _record_expiry)


def _record_expiry(interest_ids: list[UUID]) -> None:
    db.session.execute(
        update(Interest).where(Interest.id.in_(interest_ids)).values(status=InterestStatus.EXPIRED)
    )
