from baytain.http.authentication import get_current_user
from baytain.http.staff import create_staff_blueprint
from baytain.operations import staff_accounts
from baytain.schemas.auth import IdentifierRequest
from baytain.schemas.common import IdPath
from baytain.schemas.staff_accounts import AccountLookupResponse, StaffAccount

blueprint = create_staff_blueprint("staff_accounts")


# POST keeps the identifier out of URLs, which proxies log.
@blueprint.post("/staff/accounts/lookup", responses={200: AccountLookupResponse})
def find_account(body: IdentifierRequest) -> AccountLookupResponse:
    account = staff_accounts.find_account(get_current_user(), body.phone_or_email)
    return AccountLookupResponse(account=account)


@blueprint.post("/staff/accounts/<id>/block", responses={200: StaffAccount})
def block_account(path: IdPath) -> StaffAccount:
    return staff_accounts.block_account(get_current_user(), path.id)


@blueprint.post("/staff/accounts/<id>/unblock", responses={200: StaffAccount})
def unblock_account(path: IdPath) -> StaffAccount:
    return staff_accounts.unblock_account(get_current_user(), path.id)
