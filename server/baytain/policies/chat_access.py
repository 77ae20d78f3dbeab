"""Who may read a conversation, and who may send to it."""

from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    any_,
    func,
    select,
)

from baytain.database import db
from baytain.errors.chat import (
    ChatClosedError,
    ChatPausedError,
    GuardianChatAccessError,
)
from baytain.errors.common import NotFoundError
from baytain.models.accounts import AuthSession, Language, User
from baytain.models.chat import Conversation
from baytain.models.interests import Interest
from baytain.models.profiles import AccountStatus, Profile
from baytain.models.verification import VerificationStatus
from baytain.policies.actors import Actor, select_guardian_ids
from baytain.policies.pairs import Pair, load_pair
from baytain.policies.profile_access import require_visible_target
from baytain.query_planning import build_id_array_parameter


class SendRestriction(StrEnum):
    AWAITING_ACCEPTANCE = auto()
    CLOSED = auto()
    PAUSED = auto()
    GUARDIAN_READ_ONLY = auto()


@dataclass(frozen=True)
class Participant:
    """One side of a conversation."""

    profile_id: UUID
    user_id: UUID
    status: AccountStatus
    language: Language
    push_token: str | None
    is_verified: bool
    own_session_ids: list[UUID]
    # False and empty unless the candidate allows their guardians to read.
    has_allowed_guardian: bool
    guardian_session_ids: list[UUID]

    @property
    def is_account_active(self) -> bool:
        return self.status is AccountStatus.ACTIVE

    @property
    def can_guardian_read(self) -> bool:
        return self.is_account_active and self.has_allowed_guardian

    @property
    def reader_session_ids(self) -> list[UUID]:
        """The sessions on this side that may receive the conversation's events."""
        return self.own_session_ids + self.guardian_session_ids if self.is_account_active else []


@dataclass(frozen=True)
class Thread:
    """An interest whose chat pair.actor may open. conversation is None before acceptance."""

    pair: Pair
    interest: Interest
    conversation: Conversation | None


ALLOWED_GUARDIAN_IDS = (
    select_guardian_ids(Profile.id).where(Profile.guardian_chat_access).correlate(Profile)
)
OWN_SESSION_IDS = select(AuthSession.id).where(AuthSession.user_id == Profile.user_id)
GUARDIAN_SESSION_IDS = ALLOWED_GUARDIAN_IDS.with_only_columns(AuthSession.id).where(
    AuthSession.user_id == User.id
)
# The fields of Participant, in order. Every message executes this, so it loads no models.
PARTICIPANTS_STATEMENT = (
    select(
        Profile.id,
        Profile.user_id,
        User.status,
        User.language,
        User.push_token,
        Profile.verification == VerificationStatus.VERIFIED,
        func.array(OWN_SESSION_IDS.scalar_subquery()),
        ALLOWED_GUARDIAN_IDS.exists(),
        func.array(GUARDIAN_SESSION_IDS.scalar_subquery()),
    )
    .join(Profile.user)
    .where(Profile.id == any_(build_id_array_parameter("profile_ids")))
)


def load_participants(profile_ids: Iterable[UUID]) -> dict[UUID, Participant]:
    # The connection, unlike the session, does not flush pending changes.
    db.session.flush()
    parameters = {"profile_ids": list(profile_ids)}
    rows = db.session.connection().execute(PARTICIPANTS_STATEMENT, parameters)
    return {row.id: Participant(*row) for row in rows}


def build_participation_condition(
    profile_id: UUID | SQLColumnExpression[UUID],
) -> ColumnElement[bool]:
    """Match the Conversation rows of profile_id."""
    return (Conversation.profile_a_id == profile_id) | (Conversation.profile_b_id == profile_id)


def can_read_chats(actor: Actor) -> bool:
    return not actor.is_guardian or actor.profile.guardian_chat_access


def require_chat_access(actor: Actor) -> None:
    if not can_read_chats(actor):
        raise GuardianChatAccessError


def load_readable_thread(actor: Actor, interest_id: UUID) -> Thread:
    """A conversation stays readable when the other profile is hidden; a bare interest does not."""
    require_chat_access(actor)
    row = db.session.execute(
        select(Interest, Conversation)
        .outerjoin(Conversation, Conversation.interest_id == Interest.id)
        .where(
            Interest.id == interest_id,
            (Interest.from_profile_id == actor.profile.id)
            | (Interest.to_profile_id == actor.profile.id),
        )
    ).first()
    if row is None:
        raise NotFoundError
    pair = load_pair(actor, row.Interest.get_other_profile_id(actor.profile.id))
    if row.Conversation is None:
        require_visible_target(pair)
    return Thread(pair, row.Interest, row.Conversation)


def get_send_restriction(
    participants: Iterable[Participant], *, is_closed: bool, is_guardian: bool
) -> SendRestriction | None:
    """Return why nothing can be sent to an existing conversation, or None if it can."""
    if is_closed:
        return SendRestriction.CLOSED
    if is_guardian:
        return SendRestriction.GUARDIAN_READ_ONLY
    # A staff block and a re-verification share one reason, which discloses neither.
    if not all(side.is_verified and side.is_account_active for side in participants):
        return SendRestriction.PAUSED
    return None


def require_send_access(participants: Iterable[Participant], *, is_closed: bool) -> None:
    """Require that the two candidates may send to their conversation."""
    restriction = get_send_restriction(participants, is_closed=is_closed, is_guardian=False)
    if restriction is SendRestriction.CLOSED:
        raise ChatClosedError
    if restriction is not None:
        raise ChatPausedError
