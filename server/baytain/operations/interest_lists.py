"""The Received, Sent and Accepted lists of a profile."""

from sqlalchemy import Select, func, select

from baytain.clock import get_current_time
from baytain.database import db
from baytain.models.interests import Interest, InterestStatus
from baytain.models.profiles import Profile
from baytain.pagination import Page, fetch_page
from baytain.policies.profile_access import build_visibility_condition
from baytain.schemas.interests import InterestCategory, InterestCounts, InterestListQuery


def list_interests(profile: Profile, query: InterestListQuery) -> Page[Interest]:
    is_accepted = query.category is InterestCategory.ACCEPTED
    timestamp_column = Interest.responded_at if is_accepted else Interest.created_at
    statement = select_interests(profile, query.category)
    return fetch_page(statement, timestamp_column, Interest.id, query)


def count_interests(profile: Profile, category: InterestCategory) -> int:
    statement = select_interests(profile, category).with_only_columns(func.count(Interest.id))
    return db.session.execute(statement).scalar_one()


def count_interests_by_category(profile: Profile) -> InterestCounts:
    return InterestCounts(
        received=count_interests(profile, InterestCategory.RECEIVED),
        sent=count_interests(profile, InterestCategory.SENT),
        accepted=count_interests(profile, InterestCategory.ACCEPTED),
    )


def select_interests(profile: Profile, category: InterestCategory) -> Select[Interest]:
    is_sent = Interest.from_profile_id == profile.id
    is_received = Interest.to_profile_id == profile.id
    match category:
        case InterestCategory.RECEIVED:
            return (
                select(Interest)
                .join(Profile, Profile.id == Interest.from_profile_id)
                .where(
                    is_received,
                    Interest.status == InterestStatus.PENDING,
                    Interest.expires_at > get_current_time(),
                    build_visibility_condition(profile),
                )
            )
        case InterestCategory.SENT:
            return (
                select(Interest)
                .join(Profile, Profile.id == Interest.to_profile_id)
                .where(
                    is_sent,
                    Interest.status != InterestStatus.ACCEPTED,
                    build_visibility_condition(profile),
                )
            )
        case InterestCategory.ACCEPTED:
            # Hidden profiles stay listed, because their threads stay readable.
            return select(Interest).where(
                is_sent | is_received, Interest.status == InterestStatus.ACCEPTED
            )
