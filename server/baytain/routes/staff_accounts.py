from baytain.http.authentication import get_current_user
from baytain.http.staff import create_staff_blueprint
from baytain.operations import staff_accounts
from baytain.schemas.auth import IdentifierRequest
from baytain.schemas.common import IdPath
from baytain.schemas.staff_accounts import AccountLookupResponse, StaffAccount
from baytain.serializers.staff_accounts import serialize_staff_account

blueprint = create_staff_blueprint("staff_accounts")


# POST keeps the identifier out of URLs, which proxies log.
@blueprint.post("/staff/accounts/lookup", responses={200: AccountLookupResponse})
def find_account(body: IdentifierRequest) -> AccountLookupResponse:
    staff = get_current_user()
    user = staff_accounts.find_account(staff, body.phone_or_email)
    return AccountLookupResponse(account=serialize_staff_account(user, staff) if user else None)


@blueprint.post("/staff/accounts/<id>/block", responses={200: StaffAccount})
def block_account(path: IdPath) -> StaffAccount:
    staff = get_current_user()
    return serialize_staff_account(staff_accounts.block_account(staff, path.id), staff)


@blueprint.post("/staff/accounts/<id>/unblock", responses={200: StaffAccount})
def unblock_account(path: IdPath) -> StaffAccount:
    staff = get_current_user()
    return serialize_staff_account(staff_accounts.unblock_account(staff, path.id), staff)
