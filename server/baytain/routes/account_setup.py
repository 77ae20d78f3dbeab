from baytain.http.authentication import get_current_user
from baytain.http.blueprint import create_blueprint
from baytain.models.accounts import Role
from baytain.operations import account_setup
from baytain.schemas.account_setup import CandidateRoleRequest, GuardianRoleRequest, LanguageRequest
from baytain.schemas.common import EmptyResponse
from baytain.schemas.me import Account

blueprint = create_blueprint("account_setup")


@blueprint.put("/me/role/candidate", responses={200: Account})
def choose_candidate_role(body: CandidateRoleRequest) -> Account:
    """Validation of the request body requires every declaration."""
    return Account.model_validate(account_setup.choose_role(get_current_user(), Role.CANDIDATE))


@blueprint.put("/me/role/guardian", responses={200: Account})
def choose_guardian_role(body: GuardianRoleRequest) -> Account:
    return Account.model_validate(
        account_setup.choose_role(get_current_user(), Role.GUARDIAN, body.display_name)
    )


@blueprint.put("/me/language", responses={200: EmptyResponse})
def set_language(body: LanguageRequest) -> EmptyResponse:
    account_setup.set_language(get_current_user(), body.language)
    return EmptyResponse()
