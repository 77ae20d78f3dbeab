from baytain.clock import get_current_time
from baytain.models.guardians import GuardianLink
from baytain.models.profiles import Profile
from baytain.operations.guardian_invites import INVITE_LIFETIME, generate_invite_code
from dev.factories.rows import insert_row


def create_invite(candidate: Profile, **overrides: object) -> GuardianLink:
    defaults = {"code": generate_invite_code(), "expires_at": get_current_time() + INVITE_LIFETIME}
    return insert_row(GuardianLink(candidate_id=candidate.id, **defaults | overrides))
