import pytest

from baytain.policies.visible_names import get_initial


@pytest.mark.parametrize(
    ("display_name", "expected_initial"),
    [
        ("O’Neil", "O"),
        ("‘Aisha", "A"),
        ("عائشہ", "ع"),
        ("عَائشہ", "عَ"),
        ("A\N{COMBINING MACRON}mina", "A\N{COMBINING MACRON}"),
    ],
)
def test_initial_is_first_letter_with_its_combining_marks(display_name, expected_initial):
    assert get_initial(display_name) == expected_initial
