from baytain.models.value_tags import decode_value_mask

# Stored masks depend on this order. Append a new tag; never insert, remove or reorder one.
TAGS_BY_BIT_INDEX = [
    "praying_together",
    "time_with_quran",
    "islamic_knowledge",
    "mosque_life",
    "hajj_and_umrah",
    "caring_for_parents",
    "extended_family",
    "own_home",
    "big_family",
    "blended_family",
    "deciding_together",
    "sharing_housework",
    "traditional_roles",
    "both_careers",
    "open_to_counselling",
    "interest_free_finances",
    "living_simply",
    "simple_nikah",
    "saving_for_future",
    "building_business",
    "modesty",
    "health_and_fitness",
    "travel",
    "quiet_home",
    "welcoming_guests",
    "giving_regularly",
    "serving_community",
    "lifelong_learning",
    "keeping_heritage",
    "open_to_other_cultures",
]


def test_each_tag_keeps_its_bit_index():
    tags = [decode_value_mask(1 << index) for index in range(len(TAGS_BY_BIT_INDEX))]

    assert tags == [[tag] for tag in TAGS_BY_BIT_INDEX]
