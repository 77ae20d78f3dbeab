"""The database session and the transaction of one request, socket event or job step."""

import logging
from collections.abc import Callable

from flask_sqlalchemy import SQLAlchemy

from baytain.models.base import Model

logger = logging.getLogger(__name__)

db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})

SIDE_EFFECTS_KEY = "side_effects"
# Shorter than the app's 15 s request timeout, so that the app receives the server's error.
DATABASE_TIMEOUT_SECONDS = 10


def build_engine_options(pool_size: int) -> dict[str, object]:
    """There is no pre-ping: the first statement on a lost connection renews the whole pool."""
    return {
        "connect_args": {
            "connect_timeout": DATABASE_TIMEOUT_SECONDS,
            # PostgreSQL starts its JIT compiler by estimated cost, which grows with the tables.
            "options": "-c timezone=UTC -c jit=off",
            "tcp_user_timeout": DATABASE_TIMEOUT_SECONDS * 1000,
        },
        # Statement parameters hold personal data, which must not reach the logs.
        "hide_parameters": True,
        # An overflow connection closes after one transaction, which slows a busy worker further.
        "max_overflow": 0,
        "pool_size": pool_size,
        "pool_timeout": DATABASE_TIMEOUT_SECONDS,
    }


def run_after_commit(side_effect: Callable[[], object]) -> None:
    """Schedule side_effect for after the commit. A rollback discards it."""
    db.session.info.setdefault(SIDE_EFFECTS_KEY, []).append(side_effect)


def commit_transaction() -> None:
    db.session.commit()
    for side_effect in db.session.info.pop(SIDE_EFFECTS_KEY, []):
        try:
            side_effect()
        except Exception:
            # The transaction is committed, so the caller must still receive its result.
            logger.exception("Side effect failed after commit")


def roll_back_transaction() -> None:
    db.session.rollback()
    db.session.info.pop(SIDE_EFFECTS_KEY, None)
