"""Fictional members for the tests and the seed. Keyword arguments override model attributes."""

from datetime import date, timedelta
from uuid import uuid4

from baytain.clock import get_current_time
from baytain.models.accounts import Role, User
from baytain.models.guardians import GuardianLink, GuardianLinkStatus, GuardianRelationship
from baytain.models.profile_options import Beard, Gender, Hijab, MaritalHistory, Prayer, Sect
from baytain.models.profiles import Profile
from baytain.models.value_tags import ValueTag
from baytain.models.verification import VerificationStatus
from dev.factories.rows import insert_row


def create_user(**overrides: object) -> User:
    defaults = {"phone_or_email": f"member-{uuid4().hex[:12]}@example.com"}
    return insert_row(User(**defaults | overrides))


def create_candidate(
    gender: Gender = Gender.FEMALE,
    *,
    verification: VerificationStatus = VerificationStatus.VERIFIED,
    is_premium: bool = False,
    **overrides: object,
) -> Profile:
    """Create a candidate with a complete profile and no photos."""
    now = get_current_time()
    is_female = gender is Gender.FEMALE
    user = create_user(
        role=Role.CANDIDATE, premium_until=now + timedelta(days=30) if is_premium else None
    )
    defaults = {
        "display_name": "Maryam" if is_female else "Yusuf",
        "dob": date(now.year - 28, 1, 1),
        "country": "GB",
        "city": "Manchester",
        "sect": Sect.SUNNI,
        "prayer": Prayer.ALWAYS,
        "hijab": Hijab.HIJAB if is_female else None,
        "beard": None if is_female else Beard.TRIMMED,
        "marital_history": MaritalHistory.NEVER,
        "values": [ValueTag.PRAYING_TOGETHER, ValueTag.CARING_FOR_PARENTS, ValueTag.LIVING_SIMPLY],
        "education": "Master’s degree",
        "occupation": "Pharmacist",
        "about": "Hoping to build a calm, generous home, close to both our families.",
        "pref_age_min": 24,
        "pref_age_max": 34,
        "completed_steps": 4,
        "first_verified_at": now if verification is VerificationStatus.VERIFIED else None,
        "updated_by": user.id,
    }
    profile = Profile(user=user, gender=gender, verification=verification, **defaults | overrides)
    if profile.first_verified_at is not None:
        profile.last_verified_name = profile.display_name
    return insert_row(profile)


def create_guardian(*candidates: Profile, display_name: str = "Imran Siddiqui") -> User:
    """Create a guardian with an active link to each of candidates."""
    guardian = create_user(role=Role.GUARDIAN, display_name=display_name)
    for candidate in candidates:
        create_guardian_link(candidate, guardian)
    return guardian


def create_guardian_link(candidate: Profile, guardian: User, **overrides: object) -> GuardianLink:
    defaults = {
        "code": uuid4().hex[:8].upper(),
        "expires_at": get_current_time(),
        "status": GuardianLinkStatus.ACTIVE,
        "relationship": GuardianRelationship.FATHER,
        "linked_at": get_current_time(),
    }
    return insert_row(
        GuardianLink(candidate_id=candidate.id, guardian_id=guardian.id, **defaults | overrides)
    )


def create_staff() -> User:
    return create_user(role=Role.STAFF, display_name="Reviewer")
