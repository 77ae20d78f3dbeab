"""One-time codes. No function reads the users table, so none reveals whether an account exists."""

import hmac
import logging
import secrets
from datetime import timedelta
from math import ceil

from sqlalchemy import delete, select

from baytain.adapters.delivery import DeliveryError
from baytain.clock import get_current_time
from baytain.context import derive_key
from baytain.database import commit_transaction, db
from baytain.errors import auth as errors
from baytain.models.accounts import Language
from baytain.models.sign_in_codes import CODE_LENGTH, SignInCode
from baytain.operations.due_rows import process_due_rows
from baytain.operations.locks import acquire_advisory_lock
from baytain.operations.sign_in_messages import send_sign_in_message

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
RESEND_DELAY = timedelta(seconds=30)
REQUEST_WINDOW = timedelta(hours=1)
MAX_REQUESTS_PER_WINDOW = 10


def send_sign_in_code(identifier: str, language: Language) -> None:
    """Send a new code. A failure leaves no row, and the previous code stays valid."""
    sign_in_code = _reserve_request(identifier)
    # The commit returns the connection to the pool, which a slow sender would otherwise exhaust.
    commit_transaction()

    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    try:
        _deliver_code(identifier, code, language)
    except Exception:
        db.session.delete(sign_in_code)
        commit_transaction()
        raise
    sign_in_code.code_hash = _hash_code(sign_in_code, code)


def consume_sign_in_code(identifier: str, code: str) -> None:
    """Mark the latest code of identifier as used if it equals code. Raise ApiError otherwise."""
    sign_in_code = db.session.scalar(
        select(SignInCode)
        .where(
            SignInCode.identifier_hash == _hash_identifier(identifier),
            SignInCode.code_hash.is_not(None),
            SignInCode.created_at > get_current_time() - CODE_LIFETIME,
        )
        .order_by(SignInCode.created_at.desc())
        .limit(1)
        .with_for_update()
    )
    if sign_in_code is None or sign_in_code.code_hash is None or sign_in_code.is_used:
        raise errors.SignInCodeExpiredError
    _require_remaining_attempts(sign_in_code)
    if not hmac.compare_digest(sign_in_code.code_hash, _hash_code(sign_in_code, code)):
        sign_in_code.failed_attempt_count += 1
        # The request fails, and its rollback would discard the attempt.
        commit_transaction()
        _require_remaining_attempts(sign_in_code)
        raise errors.SignInCodeIncorrectError
    sign_in_code.is_used = True


def delete_expired_sign_in_codes() -> None:
    """Delete the rows that no longer count toward MAX_REQUESTS_PER_WINDOW."""
    due_codes = select(SignInCode.created_at, SignInCode.id).where(
        SignInCode.created_at <= get_current_time() - REQUEST_WINDOW
    )
    process_due_rows(
        due_codes,
        lambda code_ids: db.session.execute(delete(SignInCode).where(SignInCode.id.in_(code_ids))),
    )


def _reserve_request(identifier: str) -> SignInCode:
    identifier_hash = _hash_identifier(identifier)
    # An advisory lock, because a first request has no row to lock.
    acquire_advisory_lock(f"sign-in:{identifier_hash.hex()}")

    now = get_current_time()
    request_times = db.session.scalars(
        select(SignInCode.created_at).where(
            SignInCode.identifier_hash == identifier_hash,
            SignInCode.created_at > now - REQUEST_WINDOW,
        )
    ).all()
    if len(request_times) >= MAX_REQUESTS_PER_WINDOW:
        raise errors.SignInCodeHourlyLimitError
    if request_times and (resend_time := max(request_times) + RESEND_DELAY) > now:
        raise errors.SignInCodeCooldownError(seconds=ceil((resend_time - now).total_seconds()))

    sign_in_code = SignInCode(identifier_hash=identifier_hash, created_at=now)
    db.session.add(sign_in_code)
    return sign_in_code


def _deliver_code(identifier: str, code: str, language: Language) -> None:
    try:
        send_sign_in_message(identifier, code, language)
    except DeliveryError as error:
        logger.error("Sign-in code was not sent: %s", error)
        raise errors.SignInCodeDeliveryError from error


def _require_remaining_attempts(sign_in_code: SignInCode) -> None:
    if sign_in_code.failed_attempt_count >= MAX_ATTEMPT_COUNT:
        raise errors.SignInCodeAttemptLimitError


def _hash_identifier(identifier: str) -> bytes:
    return hmac.digest(derive_key("sign-in-identifier"), identifier.encode(), "sha256")


def _hash_code(sign_in_code: SignInCode, code: str) -> bytes:
    return hmac.digest(derive_key("sign-in-code"), sign_in_code.id.bytes + code.encode(), "sha256")
