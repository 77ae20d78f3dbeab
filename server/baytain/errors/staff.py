from http import HTTPStatus

from baytain.errors.common import ApiError


class SubmissionAlreadyDecidedError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "submission_already_decided"
    message_template = "This verification has already been decided."


class IdentityChangedError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "identity_changed"
    message_template = "The member has just changed their details. Check them again."


class ReportAlreadyResolvedError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "report_already_resolved"
    message_template = "This report has already been closed."


class PhotoAlreadyRemovedError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "photo_already_removed"
    message_template = "That photo is no longer on the profile. Check the photos again."


class StaffAccountProtectedError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "staff_account_protected"
    message_template = "A staff account cannot be blocked or unblocked here."
