from uuid import UUID

from baytain.models.accounts import User
from baytain.models.notifications import Notification
from baytain.policies.actors import Actor
from baytain.policies.pairs import Pair, load_pairs
from baytain.policies.profile_access import ProfileAccess, get_profile_access
from baytain.policies.visible_names import get_visible_name
from baytain.schemas.notifications import NotificationResponse
from baytain.serializers.guardian_names import get_guardian_name


def serialize_notifications(
    user: User, notifications: list[Notification]
) -> list[NotificationResponse]:
    """Resolve names by the current access of each candidate, with one query per candidate."""
    other_profile_ids = {row.other_profile_id for row in notifications if row.other_profile_id}
    pairs_by_profile = {
        profile: load_pairs(Actor(user, profile), other_profile_ids)
        for profile in {row.profile for row in notifications}
    }
    return [_build_response(row, pairs_by_profile[row.profile]) for row in notifications]


def _build_response(notification: Notification, pairs: dict[UUID, Pair]) -> NotificationResponse:
    pair = pairs.get(notification.other_profile_id) if notification.other_profile_id else None
    return NotificationResponse(
        id=notification.id,
        kind=notification.kind,
        profile_id=notification.profile_id,
        candidate_name=notification.profile.display_name,
        candidate_gender=notification.profile.gender,
        other_profile_id=notification.other_profile_id,
        other_member_name=_get_other_member_name(pair),
        interest_id=pair.interest.id if pair and pair.interest else None,
        guardian_name=get_guardian_name(notification.guardian),
        created_at=notification.created_at,
        is_read=notification.read_at is not None,
    )


def _get_other_member_name(pair: Pair | None) -> str | None:
    if pair is None or get_profile_access(pair) is ProfileAccess.NONE:
        return None
    return get_visible_name(pair)
