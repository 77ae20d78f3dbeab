"""The e-mail and the SMS that carry a sign-in code."""

from baytain.context import get_adapters
from baytain.errors.auth import SmsUnavailableError
from baytain.models.accounts import Language
from baytain.schemas.identifiers import is_email_address
from baytain.translations import TranslatedText

# The subject omits the code, because a locked phone displays it.
EMAIL_SUBJECT = TranslatedText(
    en="Your Baytain sign-in code",
    ar="رمز الدخول إلى بيتين",
    ur="بیتین میں سائن اِن کا کوڈ",
)
EMAIL_TEXT = TranslatedText(
    en=(
        "Assalamu alaikum,\n\n"
        "Your Baytain code is {code}\n\n"
        "It works once, for 10 minutes. Never share it: our team will not ask for it.\n\n"
        "If you did not ask for this code, you can ignore this e-mail."
    ),
    ar=(
        "السلام عليكم،\n\n"
        "رمز الدخول إلى بيتين هو {code}\n\n"
        "الرمز صالح لمرة واحدة ولمدة 10 دقائق. يُرجى عدم مشاركته، فلن يطلبه فريقنا أبدًا.\n\n"
        "إن لم يكن هذا الطلب منك، فيمكن تجاهل هذه الرسالة."
    ),
    ur=(
        "السلام علیکم،\n\n"
        "آپ کا بیتین کوڈ {code} ہے\n\n"
        "یہ کوڈ 10 منٹ تک، صرف ایک بار کام کرے گا۔ "
        "اسے کسی کو نہ بتائیں، ہماری ٹیم یہ کبھی نہیں مانگے گی۔\n\n"
        "اگر آپ نے یہ کوڈ نہیں منگوایا تو اس ای میل کو نظر انداز کر دیں۔"
    ),
)
# Each text fits one SMS segment: 160 characters in English, 70 in Arabic script.
SMS_TEXT = TranslatedText(
    en="Your Baytain code is {code}. It works for 10 minutes. Never share it.",
    ar="رمز بيتين: {code}. صالح لمدة 10 دقائق. يُرجى عدم مشاركته.",
    ur="بیتین کوڈ: {code}۔ یہ 10 منٹ تک کام کرے گا۔ کسی کو نہ بتائیں۔",
)


def send_sign_in_message(identifier: str, code: str, language: Language) -> None:
    adapters = get_adapters()
    if is_email_address(identifier):
        adapters.email_sender.send_email(
            identifier,
            EMAIL_SUBJECT.format_text(language),
            EMAIL_TEXT.format_text(language, code=code),
        )
    elif adapters.sms_sender is None:
        raise SmsUnavailableError
    else:
        adapters.sms_sender.send_sms(identifier, SMS_TEXT.format_text(language, code=code))
