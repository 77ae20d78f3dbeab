from baytain.http.authentication import get_actor
from baytain.http.blueprint import create_blueprint
from baytain.operations import shortlist
from baytain.schemas.common import ActorPageQuery, ActorQuery, EmptyResponse, IdPath
from baytain.schemas.shortlist import ShortlistPage
from baytain.serializers.shortlist import serialize_shortlist_entries

blueprint = create_blueprint("shortlist")


@blueprint.get("/shortlist", responses={200: ShortlistPage})
def list_shortlist_entries(query: ActorPageQuery) -> ShortlistPage:
    actor = get_actor(query)
    page = shortlist.list_shortlist_entries(actor.profile, query)
    return ShortlistPage(
        items=serialize_shortlist_entries(actor, page.rows), next_cursor=page.next_cursor
    )


@blueprint.put("/shortlist/<id>", responses={200: EmptyResponse})
def add_shortlist_entry(path: IdPath, query: ActorQuery) -> EmptyResponse:
    shortlist.add_shortlist_entry(get_actor(query), path.id)
    return EmptyResponse()


@blueprint.delete("/shortlist/<id>", responses={200: EmptyResponse})
def remove_shortlist_entry(path: IdPath, query: ActorQuery) -> EmptyResponse:
    shortlist.remove_shortlist_entry(get_actor(query), path.id)
    return EmptyResponse()
