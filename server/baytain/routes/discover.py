from baytain.context import get_settings
from baytain.http.authentication import get_actor, get_user_rate_limit_key
from baytain.http.blueprint import create_blueprint
from baytain.operations.discover import list_suggested_profile_ids
from baytain.operations.profile_preview import load_preview_pair
from baytain.policies.pairs import load_pair
from baytain.rate_limits import limiter
from baytain.schemas.common import ActorQuery, IdPath
from baytain.schemas.discover import DiscoverPage, DiscoverQuery
from baytain.schemas.profile_details import ProfileResponse
from baytain.serializers.discover import serialize_suggestions
from baytain.serializers.profile_details import serialize_profile

blueprint = create_blueprint("discover")

# Bounds the rate at which one account can copy other members' profiles.
limit_browsing_rate = limiter.shared_limit(
    lambda: (
        f"{get_settings().browsing_requests_per_minute} per minute;"
        f"{get_settings().browsing_requests_per_hour} per hour"
    ),
    scope="profile-browsing",
    key_func=get_user_rate_limit_key,
)


@blueprint.get("/discover", responses={200: DiscoverPage})
@limit_browsing_rate
def list_suggestions(query: DiscoverQuery) -> DiscoverPage:
    actor = get_actor(query)
    page = list_suggested_profile_ids(actor.profile, query)
    return DiscoverPage(items=serialize_suggestions(actor, page.rows), next_cursor=page.next_cursor)


@blueprint.get("/profiles/<id>", responses={200: ProfileResponse})
@limit_browsing_rate
def get_profile(path: IdPath, query: ActorQuery) -> ProfileResponse:
    return serialize_profile(load_pair(get_actor(query), path.id))


@blueprint.get("/profile/preview", responses={200: ProfileResponse})
def get_profile_preview(query: ActorQuery) -> ProfileResponse:
    return serialize_profile(load_preview_pair(get_actor(query)))
