"""The Received, Sent and Accepted lists of a profile."""

from uuid import UUID

from sqlalchemy import BindParameter, ScalarSelect, Select, bindparam, select

from baytain.clock import get_current_time
from baytain.database import db
from baytain.models.interests import Interest, InterestStatus
from baytain.models.profile_options import Gender
from baytain.models.profiles import Profile
from baytain.pagination import Page, build_capped_count, fetch_page
from baytain.policies.profile_access import (
    VIEWER_ID,
    VISIBILITY_CONDITION,
    VISIBLE_GENDER,
    build_visibility_condition,
    get_viewer_parameters,
    get_visible_gender,
)
from baytain.schemas.common import MAX_BADGE_COUNT
from baytain.schemas.interests import InterestCategory, InterestCounts, InterestListQuery

NOW = bindparam("now", type_=Interest.expires_at.type, callable_=get_current_time)
IS_SENT = Interest.from_profile_id == VIEWER_ID
IS_RECEIVED = Interest.to_profile_id == VIEWER_ID


def _select_received_interests(
    viewer_id: UUID | BindParameter[UUID], visible_gender: Gender | BindParameter[Gender] | None
) -> Select[Interest]:
    return (
        select(Interest)
        .join(Profile, Profile.id == Interest.from_profile_id)
        .where(
            Interest.to_profile_id == viewer_id,
            Interest.status == InterestStatus.PENDING,
            Interest.expires_at > NOW,
            build_visibility_condition(viewer_id, visible_gender),
        )
    )


def _build_count(statement: Select[Interest]) -> ScalarSelect[int]:
    return build_capped_count(statement.with_only_columns(Interest.id), MAX_BADGE_COUNT)


STATEMENT_BY_CATEGORY = {
    InterestCategory.RECEIVED: _select_received_interests(VIEWER_ID, VISIBLE_GENDER),
    InterestCategory.SENT: (
        select(Interest)
        .join(Profile, Profile.id == Interest.to_profile_id)
        .where(IS_SENT, Interest.status != InterestStatus.ACCEPTED, VISIBILITY_CONDITION)
    ),
    # Hidden profiles stay listed, because their threads stay readable.
    InterestCategory.ACCEPTED: select(Interest).where(
        IS_SENT | IS_RECEIVED, Interest.status == InterestStatus.ACCEPTED
    ),
}
RECEIVED_COUNT_STATEMENT = select(_build_count(STATEMENT_BY_CATEGORY[InterestCategory.RECEIVED]))
COUNTS_STATEMENT = select(
    *(
        _build_count(statement).label(category)
        for category, statement in STATEMENT_BY_CATEGORY.items()
    )
)


def list_interests(profile: Profile, query: InterestListQuery) -> Page[Interest]:
    is_accepted = query.category is InterestCategory.ACCEPTED
    timestamp_column = Interest.responded_at if is_accepted else Interest.created_at
    statement = STATEMENT_BY_CATEGORY[query.category].params(get_viewer_parameters(profile))
    return fetch_page(statement, timestamp_column, Interest.id, query)


def count_interests_by_category(profile: Profile) -> InterestCounts:
    row = db.session.execute(COUNTS_STATEMENT, get_viewer_parameters(profile)).one()
    return InterestCounts.model_validate(row)


def count_received_interests(profile: Profile) -> int:
    return db.session.execute(RECEIVED_COUNT_STATEMENT, get_viewer_parameters(profile)).scalar_one()


def count_received_interests_by_profile(profiles: list[Profile]) -> dict[UUID, int]:
    """Return count_received_interests for each of profiles, with one query."""
    if not profiles:
        return {}
    counts = [
        _build_count(_select_received_interests(profile.id, get_visible_gender(profile)))
        for profile in profiles
    ]
    row = db.session.execute(select(*counts)).one()
    return {profile.id: count for profile, count in zip(profiles, row, strict=True)}
