from baytain.http.authentication import get_user_rate_limit_key, get_user_with_role
from baytain.http.blueprint import create_blueprint
from baytain.models.accounts import Role
from baytain.operations import purchases
from baytain.rate_limits import limiter
from baytain.schemas.common import EmptyResponse
from baytain.schemas.purchases import (
    PaymentFailureRequest,
    PremiumSummary,
    SubmitReceiptRequest,
    SubmitReceiptResponse,
)

MAX_PURCHASE_REQUESTS_PER_HOUR = 20

blueprint = create_blueprint("purchases")


@blueprint.get("/premium", responses={200: PremiumSummary})
def get_premium_summary() -> PremiumSummary:
    return purchases.get_premium_summary(get_user_with_role(Role.CANDIDATE))


@blueprint.post("/purchases", responses={200: SubmitReceiptResponse})
@limiter.limit(f"{MAX_PURCHASE_REQUESTS_PER_HOUR} per hour", key_func=get_user_rate_limit_key)
def submit_receipt(body: SubmitReceiptRequest) -> SubmitReceiptResponse:
    user = get_user_with_role(Role.CANDIDATE)
    purchase = purchases.submit_receipt(user, body.store, body.receipt)
    return SubmitReceiptResponse(
        status=purchase.status, is_premium=user.is_premium, premium_until=user.premium_until
    )


@blueprint.post("/purchases/failures", responses={200: EmptyResponse})
@limiter.limit(f"{MAX_PURCHASE_REQUESTS_PER_HOUR} per hour", key_func=get_user_rate_limit_key)
def report_payment_failure(body: PaymentFailureRequest) -> EmptyResponse:
    purchases.record_failed_purchase(get_user_with_role(Role.CANDIDATE), body.store)
    return EmptyResponse()
