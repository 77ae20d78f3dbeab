"""Ranks suggestions by values score, last activity and id, all descending."""

from calendar import monthrange
from datetime import date, datetime
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ColumnElement, Integer, and_, cast, func, select, tuple_, union_all
from sqlalchemy.dialects.postgresql import BIT

from baytain.clock import get_current_time
from baytain.database import db
from baytain.models.interests import Interest, InterestStatus
from baytain.models.profile_options import MaritalHistory, Sect
from baytain.models.profiles import Profile
from baytain.pagination import Page, decode_cursor, encode_cursor
from baytain.policies.profile_access import (
    build_not_blocked_condition,
    build_visibility_condition,
    require_verified_profile,
)
from baytain.policies.values_score import calculate_percentage
from baytain.schemas.discover import DiscoverQuery

MAX_SCORE = 100


class DiscoverSortKey(BaseModel):
    score: int
    last_active_at: datetime
    id: UUID


def list_suggested_profile_ids(viewer: Profile, query: DiscoverQuery) -> Page[UUID]:
    require_verified_profile(viewer)
    sort_keys = _fetch_sort_keys(viewer, query, row_limit=query.page_size + 1)
    page_keys = sort_keys[: query.page_size]
    next_cursor = encode_cursor(page_keys[-1]) if len(sort_keys) > len(page_keys) else None
    return Page([sort_key.id for sort_key in page_keys], next_cursor)


def _fetch_sort_keys(
    viewer: Profile, query: DiscoverQuery, row_limit: int
) -> list[DiscoverSortKey]:
    """Return the first row_limit sort keys after query.cursor, with two queries.

    Profiles with equal scores form a tier, which an index returns in order without a sort.
    The whole population is sorted only if the cursor's tier has fewer than row_limit rows left.
    """
    score = _build_score_expression(viewer).label("score")
    sort_columns = (score, Profile.last_active_at, Profile.id)
    matches = select(*sort_columns).where(*_build_filter_conditions(query)).limit(row_limit)
    tier_score = MAX_SCORE
    tier_matches = matches
    if query.cursor is not None:
        cursor = decode_cursor(query.cursor, DiscoverSortKey)
        cursor_values = (cursor.score, cursor.last_active_at, cursor.id)
        tier_score = cursor.score
        tier_matches = matches.where(tuple_(*sort_columns[1:]) < cursor_values[1:])
        matches = matches.where(tuple_(*sort_columns) < cursor_values)

    is_discoverable = _build_discoverable_condition(viewer)
    activity_order = (Profile.last_active_at.desc(), Profile.id.desc())
    tier_rows = db.session.execute(
        tier_matches.where(is_discoverable, score == tier_score).order_by(*activity_order)
    ).all()

    ranked_matches = matches.order_by(score.desc(), *activity_order)
    locked_matches = ranked_matches.where(_build_locked_pair_condition(viewer))
    if len(tier_rows) == row_limit:
        rows = [*tier_rows, *db.session.execute(locked_matches)]
    else:
        all_matches = union_all(ranked_matches.where(is_discoverable), locked_matches)
        rows = list(db.session.execute(all_matches))
    rows.sort(key=tuple, reverse=True)
    return [DiscoverSortKey.model_validate(row, from_attributes=True) for row in rows[:row_limit]]


def _build_score_expression(viewer: Profile) -> ColumnElement[int]:
    shared_mask = cast(Profile.value_mask.bitwise_and(viewer.value_mask), BIT(64))
    shared_tag_count: ColumnElement[int] = func.bit_count(shared_mask, type_=Integer)
    # A profile without tags shares none, so the divisor 1 gives it the score 0.
    min_tag_count: ColumnElement[int] = func.greatest(
        func.least(Profile.value_count, viewer.value_count), 1, type_=Integer
    )
    return calculate_percentage(shared_tag_count, min_tag_count)


def _build_discoverable_condition(viewer: Profile) -> ColumnElement[bool]:
    """Match the visible, unlocked profiles, using only columns of the Discover indexes."""
    return and_(
        Profile.is_discoverable,
        Profile.gender == viewer.gender.opposite,
        build_not_blocked_condition(viewer),
    )


def _build_locked_pair_condition(viewer: Profile) -> ColumnElement[bool]:
    """Match the visible, locked profiles that have an accepted interest with viewer."""
    is_accepted = Interest.status == InterestStatus.ACCEPTED
    accepted_profile_ids = union_all(
        select(Interest.to_profile_id).where(Interest.from_profile_id == viewer.id, is_accepted),
        select(Interest.from_profile_id).where(Interest.to_profile_id == viewer.id, is_accepted),
    )
    return and_(
        Profile.locked, Profile.id.in_(accepted_profile_ids), build_visibility_condition(viewer)
    )


def _build_filter_conditions(query: DiscoverQuery) -> list[ColumnElement[bool]]:
    conditions = []
    if query.min_age is not None:
        conditions.append(Profile.dob <= _get_latest_birth_date(query.min_age))
    if query.max_age is not None:
        conditions.append(Profile.dob > _get_latest_birth_date(query.max_age + 1))
    if query.country:
        conditions.append(Profile.country.in_(query.country))
    if conditions or query.sect or query.marital_history:
        # ix_profiles_discover_by_filter needs a condition on each of its leading columns.
        conditions.append(
            Profile.marital_history.in_(query.marital_history or list(MaritalHistory))
        )
        conditions.append(Profile.sect.in_(query.sect or list(Sect)))
    return conditions


def _get_latest_birth_date(age: int) -> date:
    """Return the latest dob for which calculate_age returns at least age."""
    today = get_current_time().date()
    year = today.year - age
    _, days_in_month = monthrange(year, today.month)
    return date(year, today.month, min(today.day, days_in_month))
