from baytain.context import get_adapters, get_settings
from baytain.http.authentication import allow_anonymous, allow_blocked_account, get_current_session
from baytain.http.blueprint import create_blueprint
from baytain.models.accounts import Language
from baytain.operations.auth import sign_in_user, sign_out_user
from baytain.operations.sign_in_codes import RESEND_DELAY, send_sign_in_code
from baytain.rate_limits import limiter
from baytain.schemas.auth import (
    SendCodeRequest,
    SendCodeResponse,
    SessionResponse,
    SignInMethods,
    VerifyCodeRequest,
)
from baytain.schemas.common import EmptyResponse

blueprint = create_blueprint("auth")


@blueprint.get("/auth/methods", responses={200: SignInMethods})
@allow_anonymous
def get_sign_in_methods() -> SignInMethods:
    return SignInMethods(can_send_sms=get_adapters().sms_sender is not None)


@blueprint.post("/auth/request", responses={200: SendCodeResponse})
@allow_anonymous
@limiter.limit(lambda: f"{get_settings().sign_in_requests_per_ip_per_hour} per hour")
def request_code(body: SendCodeRequest) -> SendCodeResponse:
    send_sign_in_code(body.phone_or_email, body.language or Language.ENGLISH)
    return SendCodeResponse(resend_delay_seconds=RESEND_DELAY.seconds)


@blueprint.post("/auth/verify", responses={200: SessionResponse})
@allow_anonymous
def verify_code(body: VerifyCodeRequest) -> SessionResponse:
    return sign_in_user(body.phone_or_email, body.code, body.language)


@blueprint.post("/auth/sign-out", responses={200: EmptyResponse})
@allow_blocked_account
def end_session() -> EmptyResponse:
    sign_out_user(get_current_session())
    return EmptyResponse()
