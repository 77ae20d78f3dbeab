from baytain.http.authentication import get_current_session, get_current_user
from baytain.http.blueprint import create_blueprint
from baytain.operations import notification_preferences, notifications, push
from baytain.schemas.common import EmptyResponse, IdPath, PageQuery
from baytain.schemas.notifications import (
    CategoryPreference,
    NotificationPage,
    NotificationPreferences,
    PushTokenRequest,
)
from baytain.serializers.notifications import serialize_notifications

blueprint = create_blueprint("notifications")


@blueprint.get("/notifications", responses={200: NotificationPage})
def list_notifications(query: PageQuery) -> NotificationPage:
    user = get_current_user()
    page = notifications.list_notifications(user, query)
    return NotificationPage(
        items=serialize_notifications(user, page.rows), next_cursor=page.next_cursor
    )


@blueprint.post("/notifications/<id>/read", responses={200: EmptyResponse})
def mark_notification_read(path: IdPath) -> EmptyResponse:
    notifications.mark_notification_read(get_current_user(), path.id)
    return EmptyResponse()


@blueprint.post("/notifications/read", responses={200: EmptyResponse})
def mark_all_notifications_read() -> EmptyResponse:
    notifications.mark_all_notifications_read(get_current_user())
    return EmptyResponse()


@blueprint.get("/notification-preferences", responses={200: NotificationPreferences})
def list_preferences() -> NotificationPreferences:
    return NotificationPreferences(
        items=notification_preferences.list_preferences(get_current_user())
    )


@blueprint.patch("/notification-preferences", responses={200: EmptyResponse})
def set_preference(body: CategoryPreference) -> EmptyResponse:
    notification_preferences.set_preference(get_current_user(), body)
    return EmptyResponse()


@blueprint.put("/push-token", responses={200: EmptyResponse})
def register_push_token(body: PushTokenRequest) -> EmptyResponse:
    push.register_push_token(get_current_session(), body.push_token)
    return EmptyResponse()
