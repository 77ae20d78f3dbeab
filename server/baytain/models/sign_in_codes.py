from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from baytain.clock import get_current_time
from baytain.models.base import Model

CODE_LENGTH = 6


class SignInCode(Model):
    """One request for a code. Only an identifier's latest delivered code is valid."""

    __tablename__ = "sign_in_codes"

    # A keyed hash, so that the table holds no phone number or e-mail address.
    identifier_hash: Mapped[bytes] = mapped_column(index=True)
    # Null until the code is delivered.
    code_hash: Mapped[bytes | None]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    is_used: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
