"""The database session and the transaction of one request, socket event or job step."""

import logging
from collections.abc import Callable

from flask_sqlalchemy import SQLAlchemy

from baytain.models.base import Model

logger = logging.getLogger(__name__)

db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})

SIDE_EFFECTS_KEY = "side_effects"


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
