from datetime import datetime, timedelta

from sqlalchemy import func, select

from baytain.clock import get_current_time
from baytain.database import db
from baytain.models.interests import Interest
from baytain.models.profiles import Profile
from baytain.policies.pairs import Pair
from baytain.schemas.interests import InterestQuota

FREE_DAILY_INTEREST_LIMIT = 5
PREMIUM_DAILY_INTEREST_LIMIT = 20
INTEREST_LIFETIME = timedelta(days=30)
INTEREST_COOLDOWN = timedelta(days=90)


def get_interest_quota(profile: Profile) -> InterestQuota:
    """Count every interest sent from profile since 00:00 UTC, whatever its sender or status."""
    day_start = get_current_time().replace(hour=0, minute=0, second=0, microsecond=0)
    sent_count = db.session.execute(
        select(func.count()).where(
            Interest.from_profile_id == profile.id, Interest.created_at >= day_start
        )
    ).scalar_one()
    limit = PREMIUM_DAILY_INTEREST_LIMIT if profile.user.is_premium else FREE_DAILY_INTEREST_LIMIT
    return InterestQuota(
        daily_interest_limit=limit,
        remaining_interest_count=max(limit - sent_count, 0),
        resets_at=day_start + timedelta(days=1),
    )


def get_cooldown_end(pair: Pair) -> datetime | None:
    """Return when the actor may send interest again, or None if no cooldown applies."""
    if pair.last_declined_at is None:
        return None
    cooldown_end = pair.last_declined_at + INTEREST_COOLDOWN
    return cooldown_end if cooldown_end > get_current_time() else None
