"""Compares the tier-first query with a plain sort in Python."""

from datetime import UTC, date, datetime
from itertools import chain, combinations

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from baytain.database import db
from baytain.models.interests import InterestStatus
from baytain.models.profile_options import Gender, MaritalHistory, Sect
from baytain.models.profiles import AccountStatus
from baytain.models.value_tags import ValueTag
from baytain.models.verification import VerificationStatus
from baytain.operations.discover import list_suggested_profile_ids
from baytain.policies.actors import Actor
from baytain.policies.pairs import load_pairs
from baytain.policies.profile_access import ProfileAccess, get_profile_access
from baytain.policies.values_score import calculate_values_score
from baytain.schemas.discover import DiscoverQuery
from dev.factories.members import create_candidate
from dev.factories.pairs import create_block, create_interest
from tests.support.start_time import START_TIME


def sample_with_bias(common_value, *rare_values):
    return st.sampled_from([common_value] * 5 * len(rare_values) + list(rare_values))


# Small domains make ties in score and in activity frequent. Tags whose indexes differ by a multiple
# of 10 share a bit of value_signature.
TAGS = [list(ValueTag)[index] for index in (0, 1, 10, 12, 21, 29)]
TAG_LISTS = st.lists(st.sampled_from(TAGS), unique=True)
COUNTRIES = st.sampled_from(["GB", "PK"])
SECTS = st.sampled_from([Sect.SUNNI, Sect.SHIA])
MARITAL_HISTORIES = st.sampled_from([MaritalHistory.NEVER, MaritalHistory.WIDOWED])

RELATION_FACTORIES = {
    "none": lambda viewer, target: None,
    "pending": create_interest,
    "sent_accepted": lambda viewer, target: create_interest(
        viewer, target, InterestStatus.ACCEPTED
    ),
    "received_accepted": lambda viewer, target: create_interest(
        target, viewer, InterestStatus.ACCEPTED
    ),
}
BLOCK_FACTORIES = {
    "none": lambda viewer, target: None,
    "by_viewer": create_block,
    "by_target": lambda viewer, target: create_block(target, viewer),
}

TARGET_ARGUMENTS = st.fixed_dictionaries(
    {
        "relation": st.sampled_from(list(RELATION_FACTORIES)),
        "block": sample_with_bias(*BLOCK_FACTORIES),
        "gender": sample_with_bias(Gender.MALE, Gender.FEMALE),
        "verification": sample_with_bias(VerificationStatus.VERIFIED, VerificationStatus.PENDING),
        "account_status": sample_with_bias(*AccountStatus),
        "locked": st.sampled_from([False, False, True]),
        "values": TAG_LISTS,
        "dob": st.dates(date(START_TIME.year - 32, 1, 1), date(START_TIME.year - 24, 1, 1)),
        "country": COUNTRIES,
        "sect": SECTS,
        "marital_history": MARITAL_HISTORIES,
        "last_active_at": st.sampled_from(
            [datetime(2026, 1, day, tzinfo=UTC) for day in (1, 2, 3)]
        ),
    }
)
FILTERS = st.fixed_dictionaries(
    {},
    optional={
        "min_age": st.integers(23, 27),
        "max_age": st.integers(28, 32),
        "country": st.lists(COUNTRIES, unique=True),
        "sect": st.lists(SECTS, unique=True),
        "marital_history": st.lists(MARITAL_HISTORIES, unique=True),
    },
)


def create_target(viewer, relation, block, **attributes):
    target = create_candidate(**attributes)
    RELATION_FACTORIES[relation](viewer, target)
    BLOCK_FACTORIES[block](viewer, target)
    return target


def matches_filters(profile, query):
    return (
        (query.min_age is None or profile.age >= query.min_age)
        and (query.max_age is None or profile.age <= query.max_age)
        and (not query.country or profile.country in query.country)
        and (not query.sect or profile.sect in query.sect)
        and (not query.marital_history or profile.marital_history in query.marital_history)
    )


def sort_in_python(viewer, targets, query):
    pairs = load_pairs(Actor(viewer.user, viewer), [target.id for target in targets])
    sort_keys = [
        (calculate_values_score(viewer, target), target.last_active_at, target.id)
        for target in targets
        if get_profile_access(pairs[target.id]) is ProfileAccess.FULL
        and matches_filters(target, query)
    ]
    return [profile_id for _, _, profile_id in sorted(sort_keys, reverse=True)]


def fetch_all_pages(viewer, query):
    pages = [list_suggested_profile_ids(viewer, query)]
    while (cursor := pages[-1].next_cursor) is not None:
        pages.append(
            list_suggested_profile_ids(viewer, query.model_copy(update={"cursor": cursor}))
        )
    return list(chain.from_iterable(page.rows for page in pages))


@settings(max_examples=50)
@given(
    viewer_tags=TAG_LISTS,
    target_arguments=st.lists(TARGET_ARGUMENTS, min_size=12, max_size=20),
    filters=st.just({}) | FILTERS,
    page_size=st.integers(1, 4),
)
def test_pages_equal_python_sort(viewer_tags, target_arguments, filters, page_size):
    # Discards the rows of the previous example.
    db.session.rollback()
    viewer = create_candidate(Gender.FEMALE, values=viewer_tags)
    targets = [create_target(viewer, **arguments) for arguments in target_arguments]
    query = DiscoverQuery(page_size=page_size, **filters)

    profile_ids = fetch_all_pages(viewer, query)

    assert profile_ids == sort_in_python(viewer, targets, query)


@pytest.mark.parametrize("viewer_tag_count", [0, 1, 3, 5])
def test_country_filter_keeps_order_of_every_tag_combination(viewer_tag_count):
    viewer = create_candidate(Gender.FEMALE, values=TAGS[:viewer_tag_count])
    targets = [
        create_candidate(Gender.MALE, country="GB", values=list(tags))
        for tag_count in range(len(TAGS) + 1)
        for tags in combinations(TAGS, tag_count)
    ]
    query = DiscoverQuery(country=["GB", "PK"], page_size=5)

    assert fetch_all_pages(viewer, query) == sort_in_python(viewer, targets, query)
