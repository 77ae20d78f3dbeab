"""Emits profile:access to the members whose lists hold the changed profile."""

from uuid import UUID

from sqlalchemy import CompoundSelect, select, union

from baytain.database import db
from baytain.models.interests import Interest
from baytain.models.photo_requests import PhotoRequest
from baytain.models.profiles import Profile
from baytain.models.shortlist import ShortlistEntry
from baytain.policies.actors import select_guardian_ids
from baytain.policies.profile_access import VISIBILITY_CONDITION, get_viewer_parameters
from baytain.realtime.publishing import emit_event
from baytain.schemas.profile_cards import ProfileAccessEvent


def emit_profile_access_event(profile: Profile, viewer_profile_id: UUID | None = None) -> None:
    """Emit to the related profiles, or only to viewer_profile_id, and to their guardians.

    Recipients are those who can see profile at the time of the call, so call this before a change
    that hides profile and after a change that reveals it. An unrelated member receives nothing,
    because the event would disclose the id and the activity of profile.
    """
    viewer_condition = VISIBILITY_CONDITION & Profile.id.in_(
        _select_related_profile_ids(profile.id)
    )
    if viewer_profile_id is not None:
        viewer_condition &= Profile.id == viewer_profile_id
    recipient_ids = db.session.scalars(
        union(
            select(Profile.user_id).where(viewer_condition),
            select_guardian_ids(Profile.id).where(viewer_condition),
        ),
        get_viewer_parameters(profile),
    )
    emit_event(recipient_ids, ProfileAccessEvent(other_profile_id=profile.id))


def _select_related_profile_ids(profile_id: UUID) -> CompoundSelect[UUID]:
    return union(
        select(Interest.from_profile_id).filter_by(to_profile_id=profile_id),
        select(Interest.to_profile_id).filter_by(from_profile_id=profile_id),
        select(PhotoRequest.from_profile_id).filter_by(to_profile_id=profile_id),
        select(PhotoRequest.to_profile_id).filter_by(from_profile_id=profile_id),
        select(ShortlistEntry.profile_id).filter_by(listed_profile_id=profile_id),
    )
