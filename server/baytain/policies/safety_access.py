"""The profiles that an actor may block or report."""

from baytain.errors.common import NotFoundError
from baytain.policies.pairs import Pair


def require_ever_visible_target(pair: Pair) -> None:
    """Raise NotFoundError unless pair.target can have been visible to pair.actor at some time.

    Current visibility is not required: otherwise a member could evade a block or a report by
    blocking first, by editing their name or by deleting their account.
    """
    viewer, target = pair.actor.profile, pair.target
    were_both_verified = None not in (viewer.first_verified_at, target.first_verified_at)
    if not were_both_verified or target.gender is viewer.gender:
        raise NotFoundError
