"""Push messages. Families share phones, so the text never holds a name, a result or a message."""

from uuid import UUID

from sqlalchemy import select, update

from baytain.adapters.push import PushMessage
from baytain.context import get_adapters
from baytain.database import db, run_after_commit
from baytain.models.accounts import AuthSession, User
from baytain.models.notifications import NotificationCategory
from baytain.models.profiles import AccountStatus
from baytain.operations.locks import acquire_advisory_lock, lock_row, lock_rows
from baytain.policies.chat_access import Participant
from baytain.translations import TranslatedText

PUSH_TITLE = TranslatedText(en="Baytain", ar="بيتين", ur="بیتین")

PUSH_BODY_BY_CATEGORY = {
    NotificationCategory.INTERESTS: TranslatedText(
        en="There is news about an interest.",
        ar="هناك جديد بشأن طلب اهتمام.",
        ur="اظہارِ دلچسپی کے بارے میں نئی اطلاع ہے۔",
    ),
    NotificationCategory.MESSAGES: TranslatedText(
        en="You have a new message.",
        ar="لديك رسالة جديدة.",
        ur="آپ کے لیے نیا پیغام آیا ہے۔",
    ),
    NotificationCategory.PHOTO_REQUESTS: TranslatedText(
        en="There is news about a photo request.",
        ar="هناك جديد بشأن طلب صور.",
        ur="تصاویر کی درخواست کے بارے میں نئی اطلاع ہے۔",
    ),
    NotificationCategory.VERIFICATION: TranslatedText(
        en="There is an update from our review team.",
        ar="هناك تحديث من فريق المراجعة.",
        ur="ہماری جائزہ ٹیم کی طرف سے نئی اطلاع ہے۔",
    ),
    NotificationCategory.GUARDIANS: TranslatedText(
        en="There is new guardian activity.",
        ar="هناك نشاط جديد من الولي.",
        ur="سرپرست کی نئی سرگرمی ہے۔",
    ),
}


def send_push(
    user: User | Participant, category: NotificationCategory, notification_id: UUID | None
) -> None:
    """Send the text of category to the device of user, if any, after the commit."""
    push_sender = get_adapters().push_sender
    if push_sender is None or user.push_token is None or user.status is not AccountStatus.ACTIVE:
        return
    message = PushMessage(
        push_token=user.push_token,
        title=PUSH_TITLE.format_text(user.language),
        body=PUSH_BODY_BY_CATEGORY[category].format_text(user.language),
        notification_id=notification_id,
    )
    run_after_commit(lambda: push_sender.send_push(message))


def register_push_token(auth_session: AuthSession, push_token: str) -> None:
    """Store push_token for auth_session.user, and remove it from its previous account."""
    user = auth_session.user
    if user.push_token == push_token:
        return
    # A token that no account holds yet has no row to lock.
    acquire_advisory_lock(f"push-token:{push_token}")
    previous_user_ids = db.session.scalars(select(User.id).filter_by(push_token=push_token))
    lock_rows(User, [user.id, *previous_user_ids])
    # Raises if a concurrent sign-out or deletion has revoked auth_session.
    lock_row(AuthSession, auth_session.id)
    db.session.execute(update(User).filter_by(push_token=push_token).values(push_token=None))
    user.push_token = push_token
