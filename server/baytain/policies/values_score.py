from typing import TypeVar

from sqlalchemy import ColumnElement

from baytain.models.profiles import Profile

Count = TypeVar("Count", int, ColumnElement[int])


def calculate_percentage(shared_tag_count: Count, min_tag_count: Count) -> Count:
    """Round half up with integer arithmetic, which gives the same result in Python and SQL."""
    return (200 * shared_tag_count + min_tag_count) // (2 * min_tag_count)


def calculate_values_score(viewer: Profile, target: Profile) -> int:
    min_tag_count = min(viewer.value_count, target.value_count)
    if min_tag_count == 0:
        return 0
    return calculate_percentage((viewer.value_mask & target.value_mask).bit_count(), min_tag_count)
