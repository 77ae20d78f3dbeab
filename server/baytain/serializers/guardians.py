from uuid import UUID

from baytain.clock import get_current_time
from baytain.models.accounts import User
from baytain.models.guardians import GuardianActivity, GuardianLink
from baytain.models.profiles import Profile
from baytain.policies.actors import Actor
from baytain.policies.pairs import load_pairs
from baytain.policies.visible_names import get_visible_name
from baytain.schemas.guardians import (
    CandidateLink,
    GuardianActivityResponse,
    GuardianInvite,
    GuardianLinksResponse,
    LinkedCandidate,
    LinkedGuardian,
)
from baytain.serializers.guardian_names import get_guardian_name
from baytain.serializers.profile_cards import serialize_photo


def serialize_guardian_links(
    invite: GuardianLink | None, links: list[tuple[GuardianLink, User]]
) -> GuardianLinksResponse:
    return GuardianLinksResponse(
        invite=_serialize_invite(invite) if invite else None,
        guardians=[
            LinkedGuardian(
                link_id=link.id,
                display_name=guardian.display_name,
                relationship=link.relationship,
                linked_at=link.linked_at,
            )
            for link, guardian in links
        ],
    )


def serialize_candidate_link(link: GuardianLink, profile: Profile) -> CandidateLink:
    return CandidateLink(link_id=link.id, display_name=profile.display_name, gender=profile.gender)


def serialize_linked_candidate(
    actor: Actor, link: GuardianLink, main_photo_id: UUID | None, pending_interest_count: int
) -> LinkedCandidate:
    profile = actor.profile
    return LinkedCandidate(
        **dict(serialize_candidate_link(link, profile)),
        profile_id=profile.id,
        relationship=link.relationship,
        age=profile.age,
        city=profile.city,
        verification=profile.verification,
        main_photo=serialize_photo(main_photo_id, profile, actor.user) if main_photo_id else None,
        guardian_chat_access=profile.guardian_chat_access,
        pending_interest_count=pending_interest_count,
    )


def serialize_guardian_activities(
    actor: Actor, activities: list[GuardianActivity]
) -> list[GuardianActivityResponse]:
    pairs = load_pairs(actor, {row.other_profile_id for row in activities if row.other_profile_id})
    visible_names: dict[UUID | None, str | None] = {
        profile_id: get_visible_name(pair) for profile_id, pair in pairs.items()
    }
    return [
        GuardianActivityResponse(
            id=activity.id,
            action=activity.action,
            guardian_name=get_guardian_name(activity.guardian),
            other_member_name=visible_names.get(activity.other_profile_id),
            changed_fields=activity.changed_fields,
            created_at=activity.created_at,
        )
        for activity in activities
    ]


def _serialize_invite(invite: GuardianLink) -> GuardianInvite:
    remaining_seconds = int((invite.expires_at - get_current_time()).total_seconds())
    return GuardianInvite(
        id=invite.id, code=invite.code, remaining_seconds=max(remaining_seconds, 0)
    )
