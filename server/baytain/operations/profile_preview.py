from uuid import uuid4

from baytain.models.profiles import AccountStatus, Profile
from baytain.models.verification import VerificationStatus
from baytain.policies.actors import Actor
from baytain.policies.pairs import Pair, load_pair


def load_preview_pair(actor: Actor) -> Pair:
    """Pair actor.profile, as the target, with a verified viewer who has no relation to it."""
    # The viewer is never stored. It has the id of actor.user, whom the signed URLs must name.
    viewer = Profile(
        id=uuid4(),
        user_id=actor.user.id,
        gender=actor.profile.gender.opposite,
        verification=VerificationStatus.VERIFIED,
        account_status=AccountStatus.ACTIVE,
        values=[],
    )
    return load_pair(Actor(actor.user, viewer), actor.profile.id)
