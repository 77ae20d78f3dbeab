"""State transitions of a photo request. Each is idempotent, because the app retries."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import case, select

from baytain.clock import get_current_time
from baytain.database import db
from baytain.errors.common import NotFoundError
from baytain.errors.privacy import (
    PhotoRequestCooldownError,
    PhotoRequestNotPendingError,
    PhotoRequestsDisabledError,
)
from baytain.models.notifications import NotificationKind
from baytain.models.photo_requests import PhotoRequest, PhotoRequestStatus
from baytain.models.profile_options import PhotoVisibility
from baytain.models.profiles import Profile
from baytain.operations.locks import lock_pair, lock_row
from baytain.operations.notifications import send_notification
from baytain.pagination import Page, build_capped_count, fetch_page
from baytain.policies.actors import Actor
from baytain.policies.pairs import Pair
from baytain.policies.photo_access import PHOTO_REQUEST_COOLDOWN, PhotoAccess, get_photo_access
from baytain.policies.profile_access import (
    VIEWER_ID,
    VISIBILITY_CONDITION,
    get_viewer_parameters,
    require_unlocked_target,
    require_verified_profile,
    require_visible_target,
)
from baytain.realtime.publishing import emit_user_event
from baytain.schemas.common import MAX_BADGE_COUNT, PageQuery
from baytain.schemas.photo_requests import PhotoRequestUpdateEvent
from baytain.schemas.profile_cards import ProfileAccessEvent

# Added to the sort timestamp of a pending request, which orders it before every granted one.
PENDING_SORT_OFFSET = timedelta(days=100 * 365)

RECEIVED_REQUESTS_STATEMENT = (
    select(PhotoRequest)
    .join(Profile, Profile.id == PhotoRequest.from_profile_id)
    .where(PhotoRequest.to_profile_id == VIEWER_ID, VISIBILITY_CONDITION)
)
PENDING_REQUEST_IDS = RECEIVED_REQUESTS_STATEMENT.with_only_columns(PhotoRequest.id).where(
    PhotoRequest.status == PhotoRequestStatus.PENDING
)
PENDING_COUNT_STATEMENT = select(build_capped_count(PENDING_REQUEST_IDS, MAX_BADGE_COUNT))


def send_photo_request(actor: Actor, owner_profile_id: UUID) -> PhotoAccess:
    """Create a pending request unless one is pending or granted, and return the actor's access."""
    pair = lock_pair(actor, owner_profile_id)
    require_verified_profile(actor.profile)
    require_visible_target(pair)
    require_unlocked_target(pair)
    if pair.target.photo_visibility is not PhotoVisibility.REQUEST:
        raise PhotoRequestsDisabledError

    photo_access = get_photo_access(pair)
    if photo_access is PhotoAccess.REQUEST_DENIED:
        raise PhotoRequestCooldownError(days=PHOTO_REQUEST_COOLDOWN.days)
    if photo_access is not PhotoAccess.ON_REQUEST:
        return photo_access

    if pair.photo_request is not None:
        # The new request gets a new id, so that a replayed denial cannot resolve it.
        db.session.delete(pair.photo_request)
        db.session.flush()
    db.session.add(PhotoRequest(from_profile_id=actor.profile.id, to_profile_id=pair.target.id))
    _publish_change(requester=actor.profile, owner=pair.target)
    send_notification(
        pair.target, NotificationKind.PHOTO_REQUEST_RECEIVED, other_profile_id=actor.profile.id
    )
    return PhotoAccess.REQUEST_PENDING


def grant_photo_request(actor: Actor, photo_request_id: UUID) -> None:
    """Grant a pending request. A denial is final, so a late grant cannot undo a revocation."""
    photo_request, pair = _lock_received_request(actor, photo_request_id)
    if photo_request.status is PhotoRequestStatus.GRANTED:
        return

    require_visible_target(pair)
    is_on_request = actor.profile.photo_visibility is PhotoVisibility.REQUEST
    if photo_request.status is PhotoRequestStatus.DENIED or not is_on_request:
        raise PhotoRequestNotPendingError
    _resolve_request(photo_request, pair, PhotoRequestStatus.GRANTED)
    send_notification(
        pair.target, NotificationKind.PHOTO_REQUEST_GRANTED, other_profile_id=actor.profile.id
    )


def deny_photo_request(actor: Actor, photo_request_id: UUID) -> None:
    """Deny a pending request or revoke a granted one. Either starts the requester's cooldown."""
    photo_request, pair = _lock_received_request(actor, photo_request_id)
    if photo_request.status is not PhotoRequestStatus.DENIED:
        _resolve_request(photo_request, pair, PhotoRequestStatus.DENIED)


def list_photo_requests(profile: Profile, query: PageQuery) -> Page[PhotoRequest]:
    """Return the pending requests to profile, then the granted ones, each newest first."""
    sort_timestamp = case(
        (
            PhotoRequest.status == PhotoRequestStatus.PENDING,
            PhotoRequest.created_at + PENDING_SORT_OFFSET,
        ),
        else_=PhotoRequest.created_at,
    )
    statement = RECEIVED_REQUESTS_STATEMENT.params(get_viewer_parameters(profile)).where(
        PhotoRequest.status != PhotoRequestStatus.DENIED
    )
    return fetch_page(statement, sort_timestamp, PhotoRequest.id, query)


def count_pending_photo_requests(profile: Profile) -> int:
    """Count the requests that profile can answer, which requires the "request" mode."""
    if profile.photo_visibility is not PhotoVisibility.REQUEST:
        return 0
    return db.session.execute(PENDING_COUNT_STATEMENT, get_viewer_parameters(profile)).scalar_one()


def _lock_received_request(actor: Actor, photo_request_id: UUID) -> tuple[PhotoRequest, Pair]:
    photo_request = db.session.get(PhotoRequest, photo_request_id)
    if photo_request is None or photo_request.to_profile_id != actor.profile.id:
        raise NotFoundError
    pair = lock_pair(actor, photo_request.from_profile_id)
    return lock_row(PhotoRequest, photo_request_id), pair


def _resolve_request(photo_request: PhotoRequest, pair: Pair, status: PhotoRequestStatus) -> None:
    photo_request.status = status
    photo_request.responded_at = get_current_time()
    _publish_change(requester=pair.target, owner=pair.actor.profile)


def _publish_change(*, requester: Profile, owner: Profile) -> None:
    # Guardians see neither photo requests nor other members' photos, so they receive no event.
    emit_user_event(owner.user_id, PhotoRequestUpdateEvent())
    emit_user_event(requester.user_id, ProfileAccessEvent(other_profile_id=owner.id))
