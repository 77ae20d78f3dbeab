"""Everything that the app needs at startup, in one response."""

from uuid import UUID

from baytain.context import get_adapters, get_settings
from baytain.models.accounts import User
from baytain.models.profiles import AccountStatus
from baytain.operations.interest_lists import count_received_interests
from baytain.operations.notifications import count_unread_notifications
from baytain.operations.photo_requests import count_pending_photo_requests
from baytain.operations.unread_messages import list_unread_conversation_ids
from baytain.policies.actors import Actor, resolve_actor
from baytain.policies.interest_limits import get_interest_quota
from baytain.schemas.me import Account, BadgeCounts, Capabilities, MeResponse
from baytain.serializers.own_profile import serialize_own_profile


def get_account_summary(user: User, acting_profile_id: UUID | None) -> MeResponse:
    actor = _find_actor(user, acting_profile_id)
    adapters = get_adapters()
    return MeResponse(
        user=Account.model_validate(user),
        profile=serialize_own_profile(actor) if actor else None,
        interest_quota=get_interest_quota(actor.profile) if actor else None,
        capabilities=Capabilities(
            can_send_push=adapters.push_sender is not None,
            billing_stores=list(adapters.receipt_verifiers),
        ),
        badge_counts=_get_badge_counts(user, actor),
        support_email=get_settings().operator_email,
    )


def _find_actor(user: User, acting_profile_id: UUID | None) -> Actor | None:
    has_profile = acting_profile_id is not None or user.profile is not None
    if user.status is AccountStatus.ACTIVE and has_profile:
        return resolve_actor(user, acting_profile_id)
    return None


def _get_badge_counts(user: User, actor: Actor | None) -> BadgeCounts:
    badge_counts = BadgeCounts(unread_notification_count=count_unread_notifications(user))
    if actor is not None:
        badge_counts.pending_interest_count = count_received_interests(actor.profile)
        badge_counts.unread_conversation_ids = list_unread_conversation_ids(actor)
    if actor is not None and not actor.is_guardian:
        badge_counts.pending_photo_request_count = count_pending_photo_requests(actor.profile)
    return badge_counts
