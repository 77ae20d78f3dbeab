"""The candidates of a guardian. The number of queries does not depend on their number."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from baytain.database import db
from baytain.models.accounts import User
from baytain.models.guardians import GuardianLink, GuardianLinkStatus
from baytain.models.photos import Photo
from baytain.models.profiles import Profile
from baytain.operations.interest_lists import list_received_interest_counts


@dataclass(frozen=True)
class CandidateSummary:
    link: GuardianLink
    profile: Profile
    main_photo_id: UUID | None
    pending_interest_count: int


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


def list_candidate_summaries(guardian: User) -> list[CandidateSummary]:
    links = list_candidate_links(guardian)
    if not links:
        return []
    profiles = [profile for _, profile in links]
    main_photo_ids = _load_main_photo_ids(profiles)
    interest_counts = list_received_interest_counts(profiles)
    return [
        CandidateSummary(link, profile, main_photo_ids.get(profile.id), count)
        for (link, profile), count in zip(links, interest_counts, strict=True)
    ]


def _load_main_photo_ids(profiles: list[Profile]) -> dict[UUID, UUID]:
    profile_ids = [profile.id for profile in profiles]
    statement = select(Photo).where(Photo.profile_id.in_(profile_ids), Photo.order == 0)
    return {photo.profile_id: photo.id for photo in db.session.scalars(statement)}
