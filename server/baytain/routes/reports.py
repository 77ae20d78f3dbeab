from baytain.http.authentication import get_actor, get_user_rate_limit_key
from baytain.http.blueprint import create_blueprint
from baytain.operations import reports
from baytain.rate_limits import limiter
from baytain.schemas.common import ActorQuery, EmptyResponse
from baytain.schemas.reports import SubmitReportRequest

MAX_REPORTS_PER_HOUR = 10

blueprint = create_blueprint("reports")


@blueprint.post("/reports", responses={200: EmptyResponse})
@limiter.limit(f"{MAX_REPORTS_PER_HOUR} per hour", key_func=get_user_rate_limit_key)
def submit_report(query: ActorQuery, body: SubmitReportRequest) -> EmptyResponse:
    reports.submit_report(get_actor(query), body)
    return EmptyResponse()
