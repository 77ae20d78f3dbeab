"""The SQL of Discover. It is cached, because building it takes as long as executing it."""

from dataclasses import dataclass
from functools import cache

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Executable,
    Integer,
    SmallInteger,
    and_,
    any_,
    bindparam,
    cast,
    false,
    func,
    select,
    true,
    tuple_,
    union_all,
)
from sqlalchemy.dialects.postgresql import BIT

from baytain.models.interests import Interest, InterestStatus
from baytain.models.profile_options import MaritalHistory, Sect
from baytain.models.profiles import Profile
from baytain.policies.profile_access import (
    VIEWER_ID,
    VISIBILITY_CONDITION,
    VISIBLE_GENDER,
    build_not_blocked_condition,
)
from baytain.policies.values_score import calculate_percentage
from baytain.query_planning import disable_plan_caching

VIEWER_MASK = bindparam("viewer_mask", type_=Profile.value_mask.type)
VIEWER_TAG_COUNT = bindparam("viewer_tag_count", type_=Integer)
TOP_SIGNATURES = bindparam("top_signatures", type_=ARRAY(SmallInteger))
# PostgreSQL estimates a LIMIT parameter as 10% of the rows, and then rejects its cached plan.
ROW_LIMIT = bindparam("row_limit", type_=Integer, literal_execute=True)
CURSOR_SCORE = bindparam("cursor_score", type_=Integer)
CURSOR_ACTIVITY_KEY = (
    bindparam("cursor_last_active_at", type_=Profile.last_active_at.type),
    bindparam("cursor_id", type_=Profile.id.type),
)
CONDITION_BY_FILTER = {
    "latest_dob": Profile.dob <= bindparam("latest_dob"),
    "latest_excluded_dob": Profile.dob > bindparam("latest_excluded_dob"),
    "countries": Profile.country.in_(bindparam("countries")),
    "marital_histories": Profile.marital_history.in_(bindparam("marital_histories")),
    "sects": Profile.sect.in_(bindparam("sects")),
}

SHARED_MASK = Profile.value_mask.bitwise_and(VIEWER_MASK)
SHARED_TAG_COUNT: ColumnElement[int] = func.bit_count(cast(SHARED_MASK, BIT(64)), type_=Integer)
# A profile without tags shares none, so the divisor 1 gives it the score 0.
MIN_TAG_COUNT: ColumnElement[int] = func.greatest(
    func.least(Profile.value_count, VIEWER_TAG_COUNT), 1, type_=Integer
)
SCORE = calculate_percentage(SHARED_TAG_COUNT, MIN_TAG_COUNT).label("score")
# Equivalent to SCORE == 100, and faster: one set of tags contains the other.
HAS_TOP_SCORE = and_(SHARED_MASK.in_([Profile.value_mask, VIEWER_MASK]), SHARED_MASK != 0)
# Implied by HAS_TOP_SCORE. Unlike that condition, it can use an index.
HAS_TOP_SIGNATURE = Profile.value_signature == any_(TOP_SIGNATURES)

# Always true. ix_profiles_discover_by_filter needs a condition on each of its leading columns.
HAS_ANY_MARITAL_HISTORY = Profile.marital_history.in_(list(MaritalHistory))
HAS_ANY_SECT = Profile.sect.in_(list(Sect))

ACTIVITY_KEY = (Profile.last_active_at, Profile.id)
ACTIVITY_ORDER = [column.desc() for column in ACTIVITY_KEY]

# The visible, unlocked profiles, in terms of the columns of the Discover indexes.
IS_DISCOVERABLE = and_(
    Profile.is_discoverable,
    Profile.gender == VISIBLE_GENDER,
    build_not_blocked_condition(VIEWER_ID),
)
IS_ACCEPTED = Interest.status == InterestStatus.ACCEPTED
ACCEPTED_PROFILE_IDS = union_all(
    select(Interest.to_profile_id).where(Interest.from_profile_id == VIEWER_ID, IS_ACCEPTED),
    select(Interest.from_profile_id).where(Interest.to_profile_id == VIEWER_ID, IS_ACCEPTED),
)
IS_LOCKED_PAIR = and_(Profile.locked, Profile.id.in_(ACCEPTED_PROFILE_IDS), VISIBILITY_CONDITION)


@dataclass(frozen=True)
class DiscoverStatements:
    """Each selects score, last_active_at, id and is_locked of the first rows after the cursor."""

    # Up to row_limit unlocked profiles of the cursor's tier, and as many locked ones of any tier.
    tier_and_locked_pairs: Executable
    # Up to row_limit unlocked profiles with a lower score than the cursor.
    lower_tiers: Executable


@cache
def build_discover_statements(
    filter_names: tuple[str, ...], *, is_top_tier: bool
) -> DiscoverStatements:
    filter_conditions = [CONDITION_BY_FILTER[name] for name in filter_names]
    matches = select(SCORE, *ACTIVITY_KEY).where(*filter_conditions).limit(ROW_LIMIT)
    unlocked_matches = matches.add_columns(false().label("is_locked")).where(IS_DISCOVERABLE)
    locked_matches = matches.add_columns(true().label("is_locked")).where(IS_LOCKED_PAIR)

    if is_top_tier:
        is_in_tier, is_below_tier = HAS_TOP_SCORE, ~HAS_TOP_SCORE
    else:
        is_in_tier, is_below_tier = SCORE == CURSOR_SCORE, SCORE < CURSOR_SCORE

    tier = unlocked_matches.where(
        is_in_tier, tuple_(*ACTIVITY_KEY) < tuple_(*CURSOR_ACTIVITY_KEY)
    ).order_by(*ACTIVITY_ORDER)
    lower_tiers = unlocked_matches.where(is_below_tier).order_by(SCORE.desc(), *ACTIVITY_ORDER)
    locked_pairs = locked_matches.where(
        tuple_(SCORE, *ACTIVITY_KEY) < tuple_(CURSOR_SCORE, *CURSOR_ACTIVITY_KEY)
    ).order_by(SCORE.desc(), *ACTIVITY_ORDER)

    if not filter_names:
        return DiscoverStatements(union_all(tier, locked_pairs), lower_tiers)

    history_condition = true() if "marital_histories" in filter_names else HAS_ANY_MARITAL_HISTORY
    sect_condition = true() if "sects" in filter_names else HAS_ANY_SECT
    lower_tiers = lower_tiers.where(history_condition, sect_condition)
    if is_top_tier and "countries" in filter_names:
        # With HAS_ANY_SECT, PostgreSQL would often prefer to read every match.
        tier = tier.where(history_condition, HAS_TOP_SIGNATURE)
    else:
        tier = tier.where(history_condition, sect_condition)
    # Which index is faster depends on the values of the filters.
    return DiscoverStatements(
        disable_plan_caching(union_all(tier, locked_pairs)), disable_plan_caching(lower_tiers)
    )
