import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field, WithJsonSchema

from baytain.errors.guardians import InviteCodeFormatError
from baytain.models.guardians import INVITE_CODE_LENGTH, GuardianAction, GuardianRelationship
from baytain.models.profile_options import Gender
from baytain.models.verification import VerificationStatus
from baytain.schemas.common import BadgeCount, Schema, ServerEvent
from baytain.schemas.profile_cards import SignedPhoto
from baytain.schemas.profile_steps import ProfileChanges
from baytain.schemas.text import normalize_code

CODE_PATTERN = re.compile(f"[0-9A-Za-z]{{{INVITE_CODE_LENGTH}}}")
# Crockford Base32 decodes these letters as the digits that they resemble.
CROCKFORD_ALIASES = str.maketrans("OIL", "011")


def normalize_invite_code(value: object) -> str:
    if not isinstance(value, str):
        raise InviteCodeFormatError
    code = normalize_code(value)
    if not CODE_PATTERN.fullmatch(code):
        raise InviteCodeFormatError
    return code.upper().translate(CROCKFORD_ALIASES)


ProfileFieldName = Annotated[
    str,
    WithJsonSchema(
        {"type": "string", "enum": [field.alias for field in ProfileChanges.model_fields.values()]}
    ),
]


class RedeemInviteRequest(Schema):
    code: Annotated[
        str,
        Field(min_length=INVITE_CODE_LENGTH, max_length=INVITE_CODE_LENGTH),
        BeforeValidator(normalize_invite_code),
    ]
    relationship: GuardianRelationship


class GuardianInvite(Schema):
    id: UUID
    code: str
    remaining_seconds: int = Field(
        description="0 after expiry. A duration, because the phone's clock can be wrong."
    )


class LinkedGuardian(Schema):
    link_id: UUID
    display_name: str
    relationship: GuardianRelationship
    linked_at: datetime


class GuardianLinksResponse(Schema):
    invite: GuardianInvite | None
    guardians: list[LinkedGuardian]


class CandidateLink(Schema):
    link_id: UUID
    display_name: str
    gender: Gender


class LinkedCandidate(CandidateLink):
    profile_id: UUID
    relationship: GuardianRelationship
    age: int
    city: str
    verification: VerificationStatus
    main_photo: SignedPhoto | None
    guardian_chat_access: bool
    pending_interest_count: BadgeCount


class LinkedCandidatesResponse(Schema):
    candidates: list[LinkedCandidate]
    suspended_links: list[CandidateLink] = Field(
        description="Links that grant no access but count toward maxCandidateCount."
    )
    max_candidate_count: int


class GuardianActivityResponse(Schema):
    id: UUID
    action: GuardianAction
    guardian_name: str | None = Field(description="Null if the guardian deleted their account.")
    other_member_name: str | None = Field(
        description="The initial of a locked profile, and null for a hidden one."
    )
    changed_fields: list[ProfileFieldName]
    created_at: datetime


class GuardianActivityPage(Schema):
    items: list[GuardianActivityResponse]
    next_cursor: str | None


class GuardianLinkUpdateEvent(ServerEvent):
    """The recipient's invite code or list of links has changed."""

    event_name = "guardian:update"


class GuardianUnlinkEvent(ServerEvent):
    """The recipient may no longer act for profile_id."""

    event_name = "guardian:unlink"

    profile_id: UUID


class GuardianActivityEvent(ServerEvent):
    """The recipient's activity log has a new entry."""

    event_name = "guardian:activity"
