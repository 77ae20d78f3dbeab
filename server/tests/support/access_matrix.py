"""The access matrix. A row is a viewer; a column is a privacy setting of the profile's owner."""

from dataclasses import dataclass
from uuid import UUID

import pytest

from baytain.models.accounts import User
from baytain.models.chat import Conversation
from baytain.models.guardians import GuardianLinkStatus
from baytain.models.photo_requests import PhotoRequestStatus
from baytain.models.photos import Photo
from baytain.models.profile_options import Gender, PhotoVisibility
from baytain.models.profiles import AccountStatus, Profile
from baytain.models.verification import VerificationStatus
from baytain.operations.conversation_state import update_conversation_closure
from dev.factories.members import (
    create_candidate,
    create_guardian,
    create_guardian_link,
    create_staff,
)
from dev.factories.pairs import (
    create_block,
    create_conversation,
    create_interest,
    create_message,
    create_photo_request,
)
from dev.factories.photos import create_photo

OWNER_SETTINGS_BY_COLUMN = {
    "all": {"photo_visibility": PhotoVisibility.ALL},
    "accepted": {"photo_visibility": PhotoVisibility.ACCEPTED},
    "request": {"photo_visibility": PhotoVisibility.REQUEST},
    "locked": {"photo_visibility": PhotoVisibility.ALL, "locked": True},
}

# Each hides the owner from a candidate who could otherwise see everything.
RESTRICTIONS = {
    "blocked-by-owner": lambda candidate, owner: create_block(owner, candidate),
    "blocked-by-viewer": create_block,
    "same-gender": lambda candidate, owner: setattr(candidate, "gender", owner.gender),
    "viewer-unverified": lambda candidate, _: setattr(
        candidate, "verification", VerificationStatus.PENDING
    ),
    "owner-unverified": lambda _, owner: setattr(owner, "verification", VerificationStatus.PENDING),
    "owner-staff-blocked": lambda _, owner: owner.user.set_status(AccountStatus.BLOCKED),
    "owner-deleting": lambda _, owner: owner.user.set_status(AccountStatus.DELETING),
}


@dataclass(frozen=True)
class Row:
    """A viewer's relation to the owner, then the expected access."""

    viewer: str
    interest: str
    photo_request: str | None
    # The card's access level while the owner is unlocked and locked. None means hidden.
    cards: tuple[str | None, str | None] = (None, None)
    # The columns in which the photos are visible.
    photo_columns: tuple[str, ...] = ()
    # "send" includes "read".
    messages: str | None = None
    restriction: str | None = None

    def __str__(self):
        parts = (self.viewer, self.interest, self.photo_request, self.restriction)
        return "-".join(filter(None, parts))

    def get_card_access(self, column):
        return self.cards[1] if column == "locked" else self.cards[0]


UNACCEPTED_CARDS = ("full", "locked")
ACCEPTED_CARDS = ("full", "full")

ROWS = [
    Row("candidate", "received", None, UNACCEPTED_CARDS, ("all",)),
    Row("candidate", "sent", "pending", UNACCEPTED_CARDS, ("all",)),
    Row("candidate", "sent", "denied", UNACCEPTED_CARDS, ("all",)),
    Row("candidate", "received", "granted", UNACCEPTED_CARDS, ("all", "request")),
    Row("candidate", "accepted", None, ACCEPTED_CARDS, ("all", "accepted", "locked"), "send"),
    Row(
        "candidate", "accepted", "granted", ACCEPTED_CARDS, tuple(OWNER_SETTINGS_BY_COLUMN), "send"
    ),
    Row("guardian-with-chat-access", "received", "granted", UNACCEPTED_CARDS),
    Row("guardian-with-chat-access", "accepted", "granted", ACCEPTED_CARDS, messages="read"),
    Row("guardian", "accepted", "granted", ACCEPTED_CARDS),
    Row("guardian", "received", "granted", restriction="blocked-by-owner"),
    Row("revoked-guardian", "accepted", "granted"),
    Row("staff-blocked-candidate", "accepted", "granted"),
    Row("staff", "accepted", "granted"),
    Row("candidate", "sent", "granted", restriction="blocked-by-owner"),
    *(Row("candidate", "received", "granted", restriction=name) for name in RESTRICTIONS),
    *(
        Row("candidate", "accepted", "granted", messages="read", restriction=name)
        for name in RESTRICTIONS
        # Gender is fixed at approval, so no accepted pair has the same one.
        if name != "same-gender"
    ),
]

each_row = pytest.mark.parametrize("row", ROWS, ids=str)
each_column = pytest.mark.parametrize("column", OWNER_SETTINGS_BY_COLUMN)


@dataclass(frozen=True)
class Scenario:
    owner: Profile
    photo: Photo
    # The viewer, or the candidate whom the viewer tries to act for.
    candidate: Profile
    viewer: User
    interest_id: UUID
    conversation: Conversation | None

    @property
    def request_options(self):
        is_own_profile = self.viewer.id == self.candidate.user_id
        return {"member": self.viewer, "acting_for": None if is_own_profile else self.candidate}


def create_scenario(row, column="all"):
    owner = create_candidate(Gender.FEMALE, **OWNER_SETTINGS_BY_COLUMN[column])
    candidate = create_candidate(Gender.MALE)
    conversation = None
    match row.interest:
        case "received":
            interest_id = create_interest(owner, candidate).id
        case "sent":
            interest_id = create_interest(candidate, owner).id
        case "accepted":
            conversation = create_conversation(candidate, owner)
            create_message(conversation, owner)
            interest_id = conversation.interest_id
    if row.photo_request:
        create_photo_request(candidate, owner, PhotoRequestStatus(row.photo_request))
    if row.restriction:
        RESTRICTIONS[row.restriction](candidate, owner)
        update_conversation_closure(owner)
    viewer = create_viewer(row.viewer, candidate)
    return Scenario(owner, create_photo(owner), candidate, viewer, interest_id, conversation)


def create_viewer(kind, candidate):
    candidate.guardian_chat_access = kind in ("guardian-with-chat-access", "revoked-guardian")
    match kind:
        case "guardian" | "guardian-with-chat-access":
            return create_guardian(candidate)
        case "revoked-guardian":
            guardian = create_guardian()
            create_guardian_link(candidate, guardian, status=GuardianLinkStatus.REVOKED)
            return guardian
        case "staff":
            return create_staff()
        case "staff-blocked-candidate":
            candidate.user.set_status(AccountStatus.BLOCKED)
    return candidate.user
