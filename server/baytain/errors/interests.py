from baytain.errors.common import ApiError


class DailyInterestLimitError(ApiError):
    code = "daily_interest_limit_reached"
    message_template = "You have sent today’s {limit} interests."


class InterestAlreadySentError(ApiError):
    code = "interest_already_sent"
    message_template = "You have already sent interest to this member."


class InterestAlreadyReceivedError(ApiError):
    code = "interest_already_received"
    message_template = "This member has already sent you interest. You can answer it in Received."


class InterestAlreadyAcceptedError(ApiError):
    code = "interest_already_accepted"
    message_template = "You and this member can already chat."


class InterestCooldownError(ApiError):
    code = "interest_cooldown"
    message_template = "You can send interest again {days} days after a decline."


class InterestNotPendingError(ApiError):
    code = "interest_not_pending"
    message_template = "This interest is no longer waiting for an answer."


class ProfileLockedError(ApiError):
    code = "profile_locked"
    message_template = "This member has locked their profile."
