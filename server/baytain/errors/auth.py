from http import HTTPStatus

from baytain.errors.common import ApiError
from baytain.errors.fields import FieldError


class InvalidEmailError(FieldError):
    code = "invalid_email"
    message_template = "Enter one e-mail address, like name@example.com."


class InvalidPhoneNumberError(FieldError):
    code = "invalid_phone_number"
    message_template = "That does not look like a mobile number. Check the number and the country."


class SmsUnavailableError(ApiError):
    code = "sms_unavailable"
    message_template = "We cannot send text messages at the moment. Please use your e-mail."
    field = "phoneOrEmail"


class SignInCodeDeliveryError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "sign_in_code_delivery_failed"
    message_template = "We could not send your code. Check what you entered, or try again shortly."


class SignInCodeCooldownError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "sign_in_code_cooldown"
    message_template = "We have just sent you a code. You can ask for another in {seconds} sec."


class SignInCodeHourlyLimitError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "sign_in_code_hourly_limit_reached"
    message_template = "You have asked for too many codes. Please try again in an hour."


class SignInCodeIncorrectError(ApiError):
    code = "sign_in_code_incorrect"
    message_template = "That code is not right. Please check it and try again."
    field = "code"


class SignInCodeExpiredError(ApiError):
    code = "sign_in_code_expired"
    message_template = "That code has expired. Please ask for a new one."
    field = "code"


class SignInCodeAttemptLimitError(ApiError):
    code = "sign_in_code_attempt_limit_reached"
    message_template = "That was too many wrong tries. Please ask for a new code."
    field = "code"


class SignInCodeFormatError(FieldError):
    code = "sign_in_code_malformed"
    message_template = "Enter all 6 digits of the code."


class ConsentRequiredError(FieldError):
    code = "consent_required"
    message_template = "Please confirm this to continue."


class RoleAlreadyChosenError(ApiError):
    code = "role_already_chosen"
    message_template = "This account already has a different role."
