"""A candidate's privacy settings."""

from baytain.errors.privacy import GuardianRequiredError
from baytain.models.profiles import Profile
from baytain.operations.conversation_state import add_guardian_access_notices
from baytain.operations.locks import lock_own_profile
from baytain.operations.profile_access_events import emit_profile_access_event
from baytain.policies.actors import Actor, has_active_guardian
from baytain.realtime.publishing import emit_profile_event
from baytain.schemas.me import AccountUpdateEvent
from baytain.schemas.privacy import UpdatePrivacyRequest


def update_privacy(actor: Actor, request: UpdatePrivacyRequest) -> Profile:
    """Apply the fields of request. An unchanged value causes no notice and no viewer event."""
    profile = lock_own_profile(actor)
    previous_visibility = (profile.photo_visibility, profile.locked)

    if request.photo_visibility is not None:
        profile.photo_visibility = request.photo_visibility
    if request.locked is not None:
        profile.locked = request.locked
    if request.guardian_chat_access is not None:
        _set_guardian_chat_access(profile, is_allowed=request.guardian_chat_access)

    if (profile.photo_visibility, profile.locked) != previous_visibility:
        emit_profile_access_event(profile)
    emit_profile_event(profile, AccountUpdateEvent())
    return profile


def _set_guardian_chat_access(profile: Profile, *, is_allowed: bool) -> None:
    if is_allowed == profile.guardian_chat_access:
        return
    has_guardian = has_active_guardian(profile)
    if is_allowed and not has_guardian:
        raise GuardianRequiredError
    profile.guardian_chat_access = is_allowed
    # While every guardian is staff-blocked, none can read, so the effective access is unchanged.
    if has_guardian:
        add_guardian_access_notices(profile, is_started=is_allowed)
