from baytain.http.authentication import get_actor
from baytain.http.blueprint import create_blueprint
from baytain.operations import chats
from baytain.schemas.chat import ChatPage, ChatResponse, MessageList, MessageListQuery
from baytain.schemas.common import ActorPageQuery, ActorQuery, IdPath

blueprint = create_blueprint("chats")


@blueprint.get("/chats", responses={200: ChatPage})
def list_chats(query: ActorPageQuery) -> ChatPage:
    return chats.list_chats(get_actor(query), query)


@blueprint.get("/chats/<id>", responses={200: ChatResponse})
def get_chat(path: IdPath, query: ActorQuery) -> ChatResponse:
    """Open a thread by its interest id, because a pending interest has no conversation."""
    return chats.open_chat(get_actor(query), path.id)


@blueprint.get("/chats/<id>/messages", responses={200: MessageList})
def list_messages(path: IdPath, query: MessageListQuery) -> MessageList:
    return MessageList(items=chats.list_messages(get_actor(query), path.id, query))
