from sqlalchemy import select

from baytain.database import db
from baytain.http.authentication import allow_anonymous
from baytain.http.blueprint import create_blueprint
from baytain.schemas.common import EmptyResponse

blueprint = create_blueprint("health")


@blueprint.get("/health", responses={200: EmptyResponse})
@allow_anonymous
def check_health() -> EmptyResponse:
    db.session.execute(select(1))
    return EmptyResponse()
