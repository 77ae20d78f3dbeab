from baytain.http.authentication import get_candidate_actor, get_user_rate_limit_key
from baytain.http.blueprint import create_blueprint
from baytain.operations import photo_requests
from baytain.rate_limits import limiter
from baytain.schemas.common import EmptyResponse, IdPath, PageQuery
from baytain.schemas.photo_requests import (
    PhotoAccessResponse,
    PhotoRequestPage,
    SendPhotoRequestRequest,
)
from baytain.serializers.photo_requests import serialize_photo_requests

MAX_PHOTO_REQUESTS_PER_HOUR = 10

blueprint = create_blueprint("photo_requests")


@blueprint.get("/photo-requests", responses={200: PhotoRequestPage})
def list_photo_requests(query: PageQuery) -> PhotoRequestPage:
    actor = get_candidate_actor()
    page = photo_requests.list_photo_requests(actor.profile, query)
    return PhotoRequestPage(
        items=serialize_photo_requests(actor, page.rows), next_cursor=page.next_cursor
    )


@blueprint.post("/photo-requests", responses={200: PhotoAccessResponse})
@limiter.limit(f"{MAX_PHOTO_REQUESTS_PER_HOUR} per hour", key_func=get_user_rate_limit_key)
def send_photo_request(body: SendPhotoRequestRequest) -> PhotoAccessResponse:
    photo_access = photo_requests.send_photo_request(get_candidate_actor(), body.to_profile_id)
    return PhotoAccessResponse(photo_access=photo_access)


@blueprint.post("/photo-requests/<id>/grant", responses={200: EmptyResponse})
def grant_photo_request(path: IdPath) -> EmptyResponse:
    photo_requests.grant_photo_request(get_candidate_actor(), path.id)
    return EmptyResponse()


@blueprint.post("/photo-requests/<id>/deny", responses={200: EmptyResponse})
def deny_photo_request(path: IdPath) -> EmptyResponse:
    """Deny a pending request, or revoke a granted one."""
    photo_requests.deny_photo_request(get_candidate_actor(), path.id)
    return EmptyResponse()
