from baytain.http.authentication import get_actor
from baytain.http.blueprint import create_blueprint
from baytain.operations import interest_lists, interests
from baytain.schemas.common import ActorQuery, EmptyResponse, IdPath
from baytain.schemas.interests import (
    InterestListQuery,
    InterestPage,
    InterestResponse,
    MarkInterestsReadRequest,
    SendInterestRequest,
)
from baytain.serializers.interests import serialize_interest, serialize_interests

blueprint = create_blueprint("interests")


@blueprint.get("/interests", responses={200: InterestPage})
def list_interests(query: InterestListQuery) -> InterestPage:
    actor = get_actor(query)
    page = interest_lists.list_interests(actor.profile, query)
    return InterestPage(
        items=serialize_interests(actor, page.rows),
        next_cursor=page.next_cursor,
        counts=interest_lists.count_interests_by_category(actor.profile),
    )


@blueprint.post("/interests", responses={200: InterestResponse})
def send_interest(query: ActorQuery, body: SendInterestRequest) -> InterestResponse:
    actor = get_actor(query)
    return serialize_interest(actor, interests.send_interest(actor, body))


@blueprint.post("/interests/<id>/accept", responses={200: InterestResponse})
def accept_interest(path: IdPath, query: ActorQuery) -> InterestResponse:
    actor = get_actor(query)
    return serialize_interest(actor, interests.accept_interest(actor, path.id))


@blueprint.post("/interests/<id>/decline", responses={200: InterestResponse})
def decline_interest(path: IdPath, query: ActorQuery) -> InterestResponse:
    actor = get_actor(query)
    return serialize_interest(actor, interests.decline_interest(actor, path.id))


@blueprint.post("/interests/<id>/withdraw", responses={200: InterestResponse})
def withdraw_interest(path: IdPath, query: ActorQuery) -> InterestResponse:
    actor = get_actor(query)
    return serialize_interest(actor, interests.withdraw_interest(actor, path.id))


@blueprint.post("/interests/read", responses={200: EmptyResponse})
def mark_interests_read(query: ActorQuery, body: MarkInterestsReadRequest) -> EmptyResponse:
    interests.mark_interests_read(get_actor(query), body.interest_ids)
    return EmptyResponse()
