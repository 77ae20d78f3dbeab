"""Setup and edits share _apply_changes, so that a repeated setup step bypasses no rule."""

from pydantic.alias_generators import to_camel

from baytain.database import db
from baytain.errors.own_profile import (
    AgeRangeError,
    BeardRequiredError,
    GenderImmutableError,
    HijabRequiredError,
    ProfileIncompleteError,
)
from baytain.models.accounts import User
from baytain.models.guardians import GuardianAction
from baytain.models.profile_options import Beard, Gender, Hijab
from baytain.models.profiles import Profile
from baytain.models.verification import VerificationStatus
from baytain.operations.conversation_state import emit_conversation_updates
from baytain.operations.locks import lock_own_profile, lock_row
from baytain.operations.profile_access_events import emit_profile_access_event
from baytain.operations.profile_edits import is_identity_change, record_profile_edit
from baytain.policies.actors import Actor
from baytain.schemas.profile_steps import (
    STEP_COUNT,
    BasicsStep,
    FaithStep,
    ProfileChanges,
    SetupStep,
)

INAPPLICABLE_FIELD_BY_GENDER = {Gender.FEMALE: "beard", Gender.MALE: "hijab"}


def save_setup_step(user: User, step: SetupStep) -> Actor:
    """Save step for the candidate user. The first step creates the profile."""
    user = lock_row(User, user.id)
    actor = Actor(user, user.profile or _create_profile(user, step))
    profile = lock_own_profile(actor)
    if profile.completed_steps < step.step_number - 1:
        raise ProfileIncompleteError
    _apply_changes(actor, step)
    if isinstance(step, FaithStep) and profile.hijab is None and profile.beard is None:
        raise HijabRequiredError if profile.gender is Gender.FEMALE else BeardRequiredError
    profile.completed_steps = max(profile.completed_steps, step.step_number)
    return actor


def edit_profile(actor: Actor, changes: ProfileChanges) -> None:
    """Apply the fields of changes that differ from actor.profile. A replay changes nothing."""
    require_complete_profile(lock_own_profile(actor))
    _apply_changes(actor, changes)


def require_complete_profile(profile: Profile) -> None:
    if profile.completed_steps < STEP_COUNT:
        raise ProfileIncompleteError


def _create_profile(user: User, step: SetupStep) -> Profile:
    if not isinstance(step, BasicsStep):
        raise ProfileIncompleteError
    profile = Profile(**dict(step), user=user, account_status=user.status, updated_by=user.id)
    db.session.add(profile)
    db.session.flush()
    return profile


def _apply_changes(actor: Actor, request: SetupStep | ProfileChanges) -> None:
    profile = actor.profile
    changed_values = _get_changed_values(profile, request)
    if not changed_values:
        return
    if "gender" in changed_values:
        _prepare_gender_change(profile)
    for field_name, value in changed_values.items():
        setattr(profile, field_name, value)
    _validate_age_range(profile)
    changed_fields = [to_camel(field_name) for field_name in changed_values]
    if is_identity_change(changed_fields) and profile.verification is VerificationStatus.VERIFIED:
        _start_reverification(profile)
    record_profile_edit(actor, GuardianAction.PROFILE_EDITED, changed_fields)


def _get_changed_values(profile: Profile, request: SetupStep | ProfileChanges) -> dict[str, object]:
    requested_values = {field_name: value for field_name, value in request if value is not None}
    gender = requested_values.get("gender", profile.gender)
    requested_values.pop(INAPPLICABLE_FIELD_BY_GENDER[gender], None)

    changed_values: dict[str, object] = {}
    for field_name, value in requested_values.items():
        stored_value = getattr(profile, field_name)
        if isinstance(value, set):
            value, stored_value = sorted(value), sorted(stored_value)
        if value != stored_value:
            changed_values[field_name] = value
    return changed_values


def _prepare_gender_change(profile: Profile) -> None:
    """Replace the hijab or beard answer, which the new gender makes inapplicable."""
    if profile.first_verified_at is not None:
        raise GenderImmutableError
    if profile.hijab is not None:
        profile.hijab, profile.beard = None, Beard.UNDISCLOSED
    elif profile.beard is not None:
        profile.hijab, profile.beard = Hijab.UNDISCLOSED, None


def _validate_age_range(profile: Profile) -> None:
    minimum, maximum = profile.pref_age_min, profile.pref_age_max
    if minimum is not None and maximum is not None and minimum > maximum:
        raise AgeRangeError


def _start_reverification(profile: Profile) -> None:
    """Hide profile and pause its chats until staff approve a new submission."""
    emit_profile_access_event(profile)
    profile.verification = VerificationStatus.PENDING
    emit_conversation_updates(profile)
