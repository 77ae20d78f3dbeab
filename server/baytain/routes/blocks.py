from baytain.http.authentication import get_candidate_actor
from baytain.http.blueprint import create_blueprint
from baytain.operations import blocks
from baytain.schemas.blocks import BlockedMemberPage
from baytain.schemas.common import EmptyResponse, IdPath, PageQuery
from baytain.serializers.blocks import serialize_block

blueprint = create_blueprint("blocks")


@blueprint.get("/blocks", responses={200: BlockedMemberPage})
def list_blocks(query: PageQuery) -> BlockedMemberPage:
    page = blocks.list_blocks(get_candidate_actor().profile, query)
    return BlockedMemberPage(
        items=[serialize_block(block) for block in page.rows], next_cursor=page.next_cursor
    )


@blueprint.put("/blocks/<id>", responses={200: EmptyResponse})
def block_profile(path: IdPath) -> EmptyResponse:
    blocks.block_profile(get_candidate_actor(), path.id)
    return EmptyResponse()


@blueprint.delete("/blocks/<id>", responses={200: EmptyResponse})
def unblock_profile(path: IdPath) -> EmptyResponse:
    blocks.unblock_profile(get_candidate_actor(), path.id)
    return EmptyResponse()
