"""Which name of another member an actor may see."""

import regex

from baytain.models.profiles import AccountStatus
from baytain.policies.pairs import Pair
from baytain.policies.profile_access import ProfileAccess, get_profile_access, is_target_locked

INITIAL_PATTERN = regex.compile(r"\p{L}\p{M}*")


def get_visible_name(pair: Pair) -> str | None:
    """Return the target's last verified name, or its initial if the profile is locked.

    A hidden profile keeps its name only in an existing thread; a deleted one never does.
    A name that was verified during a block is not disclosed to the other side of that block.
    """
    is_hidden = get_profile_access(pair) is ProfileAccess.NONE and not pair.is_accepted
    name = pair.target_name_at_block or pair.target.last_verified_name
    if name is None or is_hidden or pair.target.account_status is AccountStatus.DELETING:
        return None
    return get_initial(name) if is_target_locked(pair) else name


def get_initial(display_name: str) -> str:
    """Return the first letter of display_name with its combining marks."""
    match = INITIAL_PATTERN.search(display_name)
    return match[0] if match else ""
