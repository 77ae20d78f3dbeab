"""Lists and ends guardian links. Every change of a link holds the lock of its candidate."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import ColumnElement, select

from baytain.database import db
from baytain.errors.common import NotFoundError
from baytain.models.accounts import User
from baytain.models.guardians import GuardianLink, GuardianLinkStatus
from baytain.models.notifications import NotificationKind
from baytain.models.profiles import Profile
from baytain.operations.conversation_state import add_guardian_access_notices, lock_conversations
from baytain.operations.locks import lock_row, lock_rows
from baytain.operations.notifications import send_notification
from baytain.operations.profile_access_events import emit_profile_access_event
from baytain.policies.actors import has_active_guardian
from baytain.realtime.publishing import emit_user_event
from baytain.schemas.guardians import GuardianLinkUpdateEvent, GuardianUnlinkEvent


def list_linked_guardians(profile: Profile) -> list[tuple[GuardianLink, User]]:
    """Include suspended guardians, whose links the candidate can still revoke."""
    rows = db.session.execute(
        select(GuardianLink, User)
        .join(User, User.id == GuardianLink.guardian_id)
        .where(
            GuardianLink.candidate_id == profile.id,
            GuardianLink.status == GuardianLinkStatus.ACTIVE,
        )
        .order_by(GuardianLink.linked_at, GuardianLink.id)
    )
    return [(link, guardian) for link, guardian in rows]


def revoke_link(user: User, link_id: UUID) -> None:
    """End a link of which user is the candidate or the guardian. A replay changes nothing."""
    link = db.session.scalar(
        select(GuardianLink).where(GuardianLink.id == link_id, _build_membership_condition(user))
    )
    if link is None:
        raise NotFoundError
    _end_link(user, link)


def revoke_all_links(user: User) -> None:
    """End every link and invite code of user. Call this before user.status changes."""
    own_profile_ids = [user.profile.id] if user.profile else []
    # The lock precedes the query, so that no invite code of a candidate is created in between.
    lock_rows(Profile, own_profile_ids)
    links = db.session.scalars(
        select(GuardianLink).where(
            _build_membership_condition(user), GuardianLink.status != GuardianLinkStatus.REVOKED
        )
    ).all()
    lock_candidates([link.candidate_id for link in links])
    for link in links:
        _end_link(user, link)


def lock_candidates(profile_ids: list[UUID]) -> list[Profile]:
    """Also lock all their conversations, which would otherwise be locked out of id order."""
    profiles = lock_rows(Profile, profile_ids)
    lock_conversations(profiles)
    return profiles


@contextmanager
def publish_link_change(profile: Profile) -> Iterator[None]:
    """Update the chat banners and the guardian badge after the body changes a link of profile."""
    was_chat_shared = _is_chat_shared(profile)
    yield
    if _is_chat_shared(profile) != was_chat_shared:
        add_guardian_access_notices(profile, is_started=not was_chat_shared)
    emit_user_event(profile.user_id, GuardianLinkUpdateEvent())
    emit_profile_access_event(profile)


def _end_link(user: User, link: GuardianLink) -> None:
    profile = lock_row(Profile, link.candidate_id)
    if lock_row(GuardianLink, link.id).status is GuardianLinkStatus.REVOKED:
        return
    with publish_link_change(profile):
        link.status = GuardianLinkStatus.REVOKED
        if not has_active_guardian(profile):
            profile.guardian_chat_access = False
    if link.guardian_id is not None:
        emit_user_event(link.guardian_id, GuardianUnlinkEvent(profile_id=profile.id))
    if link.guardian_id == user.id:
        send_notification(profile, NotificationKind.GUARDIAN_LEFT, guardian_id=user.id)


def _build_membership_condition(user: User) -> ColumnElement[bool]:
    if user.profile is None:
        return GuardianLink.guardian_id == user.id
    return GuardianLink.candidate_id == user.profile.id


def _is_chat_shared(profile: Profile) -> bool:
    """Ignore a staff block of profile, which adds no notice when it starts or ends."""
    return profile.guardian_chat_access and has_active_guardian(profile)
