from collections.abc import Iterable
from enum import StrEnum, auto


class ValueTag(StrEnum):
    # A member's position is its bit index in Profile.value_mask: append only, never reorder.
    PRAYING_TOGETHER = auto()
    TIME_WITH_QURAN = auto()
    ISLAMIC_KNOWLEDGE = auto()
    MOSQUE_LIFE = auto()
    HAJJ_AND_UMRAH = auto()
    CARING_FOR_PARENTS = auto()
    EXTENDED_FAMILY = auto()
    OWN_HOME = auto()
    BIG_FAMILY = auto()
    BLENDED_FAMILY = auto()
    DECIDING_TOGETHER = auto()
    SHARING_HOUSEWORK = auto()
    TRADITIONAL_ROLES = auto()
    BOTH_CAREERS = auto()
    OPEN_TO_COUNSELLING = auto()
    INTEREST_FREE_FINANCES = auto()
    LIVING_SIMPLY = auto()
    SIMPLE_NIKAH = auto()
    SAVING_FOR_FUTURE = auto()
    BUILDING_BUSINESS = auto()
    MODESTY = auto()
    HEALTH_AND_FITNESS = auto()
    TRAVEL = auto()
    QUIET_HOME = auto()
    WELCOMING_GUESTS = auto()
    GIVING_REGULARLY = auto()
    SERVING_COMMUNITY = auto()
    LIFELONG_LEARNING = auto()
    KEEPING_HERITAGE = auto()
    OPEN_TO_OTHER_CULTURES = auto()


BIT_BY_TAG = {tag: 1 << index for index, tag in enumerate(ValueTag)}


def encode_value_mask(tags: Iterable[ValueTag]) -> int:
    return sum(BIT_BY_TAG[tag] for tag in set(tags))


def decode_value_mask(value_mask: int) -> list[ValueTag]:
    return [tag for tag, bit in BIT_BY_TAG.items() if value_mask & bit]
