from baytain.http.authentication import allow_blocked_account, get_current_user
from baytain.http.blueprint import create_blueprint
from baytain.operations.me import get_account_summary
from baytain.schemas.common import ActorQuery
from baytain.schemas.me import MeResponse

blueprint = create_blueprint("me")


@blueprint.get("/me", responses={200: MeResponse})
@allow_blocked_account
def get_me(query: ActorQuery) -> MeResponse:
    return get_account_summary(get_current_user(), query.acting_profile_id)
