from http import HTTPStatus

from baytain.errors.common import ApiError


class ChatAwaitingAcceptanceError(ApiError):
    code = "chat_awaiting_acceptance"
    message_template = "Chat opens after acceptance."


class ChatClosedError(ApiError):
    code = "chat_closed"
    message_template = "This chat is closed."


class ChatPausedError(ApiError):
    code = "chat_paused"
    message_template = "This chat is paused for now."


class GuardianChatAccessError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "guardian_chat_access_disabled"
    message_template = "This candidate keeps their chats private."
