"""The candidates of a guardian, in a constant number of queries."""

from uuid import UUID

from sqlalchemy import select

from baytain.database import db
from baytain.models.accounts import User
from baytain.models.guardians import MAX_CANDIDATE_COUNT, GuardianLink, GuardianLinkStatus
from baytain.models.photos import Photo
from baytain.models.profiles import AccountStatus, Profile
from baytain.operations.interest_lists import count_received_interests_by_profile
from baytain.policies.actors import Actor
from baytain.schemas.guardians import LinkedCandidatesResponse
from baytain.serializers.guardians import serialize_candidate_link, serialize_linked_candidate


def list_candidate_links(guardian: User) -> list[tuple[GuardianLink, Profile]]:
    """Return the active links of guardian, including those that a staff block suspends."""
    rows = db.session.execute(
        select(GuardianLink, Profile)
        .join(Profile, Profile.id == GuardianLink.candidate_id)
        .where(
            GuardianLink.guardian_id == guardian.id,
            GuardianLink.status == GuardianLinkStatus.ACTIVE,
        )
        .order_by(GuardianLink.linked_at, Profile.display_name, Profile.id)
    )
    return [(link, profile) for link, profile in rows]


def list_linked_candidates(guardian: User) -> LinkedCandidatesResponse:
    active_links: dict[Profile, GuardianLink] = {}
    suspended_links = []
    for link, profile in list_candidate_links(guardian):
        if profile.account_status is AccountStatus.ACTIVE:
            active_links[profile] = link
        else:
            suspended_links.append(serialize_candidate_link(link, profile))

    main_photo_ids = _load_main_photo_ids(list(active_links))
    interest_counts = count_received_interests_by_profile(list(active_links))
    candidates = [
        serialize_linked_candidate(
            Actor(guardian, profile),
            link,
            main_photo_ids.get(profile.id),
            interest_counts[profile.id],
        )
        for profile, link in active_links.items()
    ]
    return LinkedCandidatesResponse(
        candidates=candidates,
        suspended_links=suspended_links,
        max_candidate_count=MAX_CANDIDATE_COUNT,
    )


def _load_main_photo_ids(profiles: list[Profile]) -> dict[UUID, UUID]:
    profile_ids = [profile.id for profile in profiles]
    statement = select(Photo).where(Photo.profile_id.in_(profile_ids), Photo.order == 0)
    return {photo.profile_id: photo.id for photo in db.session.scalars(statement)}
