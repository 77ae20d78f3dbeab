from baytain.errors.common import PermissionDeniedError
from baytain.http.authentication import allow_blocked_account, get_current_user
from baytain.http.blueprint import create_blueprint
from baytain.models.accounts import Role
from baytain.operations import account_deletion
from baytain.operations.me import get_account_summary
from baytain.schemas.common import ActorQuery, EmptyResponse
from baytain.schemas.me import MeResponse

blueprint = create_blueprint("me")


@blueprint.get("/me", responses={200: MeResponse})
@allow_blocked_account
def get_me(query: ActorQuery) -> MeResponse:
    return get_account_summary(get_current_user(), query.acting_profile_id)


@blueprint.delete("/me", responses={200: EmptyResponse})
@allow_blocked_account
def delete_account() -> EmptyResponse:
    user = get_current_user()
    if user.role is Role.STAFF:
        raise PermissionDeniedError
    account_deletion.delete_account(user)
    return EmptyResponse()
