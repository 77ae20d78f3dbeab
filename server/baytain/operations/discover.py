"""Ranks suggestions by values score, last activity and id, all descending."""

from calendar import monthrange
from datetime import UTC, date, datetime
from functools import cache
from uuid import UUID

from pydantic import BaseModel

from baytain.clock import get_current_time
from baytain.database import db
from baytain.models.profiles import MAX_VALUE_SIGNATURE, Profile
from baytain.operations.discover_statements import build_discover_statements
from baytain.pagination import Page, decode_cursor, encode_cursor
from baytain.policies.profile_access import (
    get_viewer_parameters,
    require_verified_profile,
)
from baytain.schemas.discover import DiscoverQuery

MAX_SCORE = 100


class DiscoverSortKey(BaseModel):
    score: int
    last_active_at: datetime
    id: UUID


FIRST_SORT_KEY = DiscoverSortKey(
    score=MAX_SCORE, last_active_at=datetime.max.replace(tzinfo=UTC), id=UUID(int=0)
)


def list_suggested_profile_ids(viewer: Profile, query: DiscoverQuery) -> Page[UUID]:
    require_verified_profile(viewer)
    sort_keys = _fetch_sort_keys(viewer, query, row_limit=query.page_size + 1)
    page_keys = sort_keys[: query.page_size]
    next_cursor = encode_cursor(page_keys[-1]) if len(sort_keys) > len(page_keys) else None
    return Page([sort_key.id for sort_key in page_keys], next_cursor)


def _fetch_sort_keys(
    viewer: Profile, query: DiscoverQuery, row_limit: int
) -> list[DiscoverSortKey]:
    """Return the first row_limit sort keys after query.cursor.

    Profiles with equal scores form a tier, which an index finds without reading every match.
    All matches are sorted only if the cursor's tier has fewer than row_limit rows left.
    """
    cursor = (
        FIRST_SORT_KEY if query.cursor is None else decode_cursor(query.cursor, DiscoverSortKey)
    )
    filter_parameters = _get_filter_parameters(query)
    statements = build_discover_statements(
        tuple(filter_parameters), is_top_tier=cursor.score == MAX_SCORE
    )
    parameters = {
        **filter_parameters,
        **get_viewer_parameters(viewer),
        **{f"cursor_{name}": value for name, value in cursor},
        "viewer_mask": viewer.value_mask,
        "viewer_tag_count": viewer.value_count,
        "top_signatures": _list_top_signatures(viewer.value_signature),
        "row_limit": row_limit,
    }
    # The connection skips the ORM's result processing.
    connection = db.session.connection()
    rows = list(connection.execute(statements.tier_and_locked_pairs, parameters))
    if sum(not row.is_locked for row in rows) < row_limit:
        rows += connection.execute(statements.lower_tiers, parameters)
    rows.sort(key=tuple, reverse=True)
    return [DiscoverSortKey.model_validate(row, from_attributes=True) for row in rows[:row_limit]]


def _get_filter_parameters(query: DiscoverQuery) -> dict[str, object]:
    """Return a value for each key of CONDITION_BY_FILTER that applies to query."""
    parameters: dict[str, object] = {}
    if query.min_age is not None:
        parameters["latest_dob"] = _get_latest_birth_date(query.min_age)
    if query.max_age is not None:
        parameters["latest_excluded_dob"] = _get_latest_birth_date(query.max_age + 1)
    if query.country:
        parameters["countries"] = query.country
    if query.sect:
        parameters["sects"] = query.sect
    if query.marital_history:
        parameters["marital_histories"] = query.marital_history
    return parameters


@cache
def _list_top_signatures(viewer_signature: int) -> list[int]:
    """Return each signature that contains viewer_signature or is contained in it."""
    return [
        signature
        for signature in range(MAX_VALUE_SIGNATURE + 1)
        if (signature & viewer_signature) in (signature, viewer_signature)
    ]


def _get_latest_birth_date(age: int) -> date:
    """Return the latest dob for which calculate_age returns at least age."""
    today = get_current_time().date()
    year = today.year - age
    _, days_in_month = monthrange(year, today.month)
    return date(year, today.month, min(today.day, days_in_month))
