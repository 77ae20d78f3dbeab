from baytain.schemas.common import ServerEvent


class NewNotificationEvent(ServerEvent):
    event_name = "notification:new"
