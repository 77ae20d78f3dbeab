from http import HTTPStatus

from baytain.errors.common import ApiError


class BillingUnavailableError(ApiError):
    code = "billing_unavailable"
    message_template = "Premium is not available just now."


class StoreUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "store_unavailable"
    message_template = "The store is not answering just now. Please try again shortly."


class ReceiptRejectedError(ApiError):
    code = "receipt_rejected"
    message_template = "The store did not confirm this payment. Your plan has not changed."


class ReceiptOfAnotherAccountError(ApiError):
    code = "receipt_of_another_account"
    message_template = (
        "This subscription belongs to another Baytain account. Sign in to that account to use it."
    )
