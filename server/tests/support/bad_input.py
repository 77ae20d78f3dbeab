"""The callers, real ids and edge values of the schema-driven tests."""

import json
import re
from dataclasses import dataclass

from sqlalchemy import select

from baytain.database import db
from baytain.models.accounts import Role
from baytain.models.guardians import GuardianLink
from baytain.models.notifications import Notification, NotificationKind
from baytain.models.profile_options import Gender
from baytain.models.profiles import AccountStatus
from baytain.models.verification import VerificationStatus
from dev.database import SERVER_DIRECTORY
from dev.factories.members import create_candidate, create_guardian, create_staff, create_user
from dev.factories.photos import create_submission
from dev.factories.reports import create_report
from dev.factories.rows import insert_row
from tests.support.clients import create_token
from tests.support.guardian_routes import create_candidate_records

OPENAPI_DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text(encoding="utf-8"))

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}", re.IGNORECASE)

# Values that JSON allows but PostgreSQL, UTF-8 or date arithmetic does not.
EDGE_VALUES = [
    None,
    "",
    "nul\x00character",
    "surrogate\ud800",
    "\U0001f600" * 1000,
    "0001-01-01",
    "9999-12-31",
    "0001-01-01T00:00:00+23:59",
    2**63,
    -1,
    float("nan"),
    ["nul\x00", "\ud800"],
    {"\ud800": None},
]


@dataclass(frozen=True, repr=False)
class Scenario:
    tokens_by_role: dict
    candidate_id: str
    # The first keyword that occurs in a path or field name selects its ids.
    ids_by_keyword: dict
    # Valid values of the fields whose rules JSON Schema does not express.
    values_by_field: dict

    def replace_ids(self, value, name, choose_id):
        """Return value with each UUID replaced by choose_id(the real ids that suit name)."""
        if isinstance(value, dict):
            return {key: self.replace_ids(item, key, choose_id) for key, item in value.items()}
        if isinstance(value, list):
            return [self.replace_ids(item, name, choose_id) for item in value]
        if not (isinstance(value, str) and UUID_PATTERN.fullmatch(value)):
            return value
        ids = next(ids for keyword, ids in self.ids_by_keyword.items() if keyword in name.lower())
        return str(choose_id(ids))


def create_scenario():
    records = create_candidate_records()
    candidate = records.profile
    guardian, staff = create_guardian(candidate), create_staff()
    pending_candidate = create_candidate(verification=VerificationStatus.PENDING)
    blocked_candidate = create_candidate(Gender.MALE)
    blocked_candidate.user.set_status(AccountStatus.BLOCKED)
    notification = Notification(
        user_id=candidate.user_id, profile_id=candidate.id, kind=next(iter(NotificationKind))
    )
    identity = {
        "displayName": pending_candidate.display_name,
        "dob": pending_candidate.dob.isoformat(),
        "gender": pending_candidate.gender,
    }
    members_by_role = {
        "without-role": create_user(),
        "without-profile": create_user(role=Role.CANDIDATE),
        "unverified": pending_candidate,
        "blocked": blocked_candidate,
        "candidate": candidate,
        "guardian": guardian,
        "staff": staff,
    }
    return Scenario(
        tokens_by_role={role: create_token(member) for role, member in members_by_role.items()},
        candidate_id=str(candidate.id),
        values_by_field={
            "phoneOrEmail": candidate.user.phone_or_email,
            "code": "123456",
            "country": "GB",
            "city": "Leeds",
            "identity": identity,
            **identity,
        },
        ids_by_keyword={
            "/staff/accounts": [
                candidate.user_id,
                blocked_candidate.user_id,
                guardian.id,
                staff.id,
            ],
            "/staff/reports": [create_report(blocked_candidate, candidate).id],
            "/staff/verifications": [create_submission(pending_candidate).id],
            "/guardian-links": db.session.scalars(select(GuardianLink.id)).all(),
            "/photo-requests": [records.photo_request_id],
            "/chats": [records.accepted_interest_id, records.sent_interest_id],
            "/notifications": [insert_row(notification).id],
            "interest": [
                records.accepted_interest_id,
                records.received_interest_id,
                records.sent_interest_id,
            ],
            "photo": [records.photo_id],
            "": [
                records.other_profile_id,
                candidate.id,
                pending_candidate.id,
                blocked_candidate.id,
            ],
        },
    )


def get_schema(reference):
    return OPENAPI_DOCUMENT["components"]["schemas"][reference["$ref"].rpartition("/")[2]]
