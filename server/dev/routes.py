"""Routes of the development server: the fake outbox, and fixtures for end-to-end tests."""

from datetime import date, timedelta
from uuid import UUID

from flask import jsonify
from pydantic import Field
from sqlalchemy import DateTime, select, update

from baytain.app import Application
from baytain.database import db
from baytain.http.authentication import allow_anonymous
from baytain.http.blueprint import create_blueprint
from baytain.models.accounts import User
from baytain.models.base import Model
from baytain.models.profile_options import Gender, PhotoVisibility
from baytain.models.profiles import Profile
from baytain.models.value_tags import ValueTag
from baytain.models.verification import VerificationStatus
from baytain.operations.sessions import create_session_token
from baytain.schemas.common import EmptyResponse, Schema
from dev.factories.members import create_candidate, create_guardian, create_staff
from dev.factories.photos import create_photo, create_submission
from dev.fakes.message_sender import FakeMessageSender

blueprint = create_blueprint("dev")


class CandidateFixture(Schema):
    display_name: str
    gender: Gender
    values: list[ValueTag]
    portrait_number: int = Field(1, exclude=True)
    dob: date | None = None
    city: str | None = None
    country: str | None = None
    verification: VerificationStatus | None = None
    photo_visibility: PhotoVisibility | None = None
    locked: bool | None = None
    is_premium: bool | None = None


class GuardianFixture(Schema):
    display_name: str
    candidate_ids: list[UUID]


class SessionFixture(Schema):
    phone_or_email: str


class BackdateRequest(Schema):
    table: str
    id: UUID
    hours: int


class MemberFixture(Schema):
    token: str
    user_id: UUID
    profile_id: UUID | None
    phone_or_email: str


def register_dev_routes(app: Application, message_sender: FakeMessageSender) -> None:
    app.register_api(blueprint)
    app.add_url_rule(
        "/dev/sent-messages",
        "list_sent_messages",
        allow_anonymous(lambda: jsonify(message_sender.sent_messages[::-1])),
    )


@blueprint.post("/dev/candidates")
@allow_anonymous
def create_candidate_fixture(body: CandidateFixture) -> MemberFixture:
    profile = create_candidate(**body.model_dump(by_alias=False, exclude_none=True))
    create_photo(profile, f"{body.gender}-{body.portrait_number:02}")
    if profile.verification is VerificationStatus.PENDING:
        create_submission(profile)
    return _sign_in_user(profile.user)


@blueprint.post("/dev/guardians")
@allow_anonymous
def create_guardian_fixture(body: GuardianFixture) -> MemberFixture:
    candidates = [db.session.get_one(Profile, profile_id) for profile_id in body.candidate_ids]
    return _sign_in_user(create_guardian(*candidates, display_name=body.display_name))


@blueprint.post("/dev/staff")
@allow_anonymous
def create_staff_fixture() -> MemberFixture:
    return _sign_in_user(create_staff())


@blueprint.post("/dev/sessions")
@allow_anonymous
def create_session_fixture(body: SessionFixture) -> MemberFixture:
    statement = select(User).filter_by(phone_or_email=body.phone_or_email)
    return _sign_in_user(db.session.scalars(statement).one())


@blueprint.post("/dev/backdate")
@allow_anonymous
def backdate_row(body: BackdateRequest) -> EmptyResponse:
    """Subtract body.hours from every timestamp of one row."""
    table = Model.metadata.tables[body.table]
    timestamps = {
        column: column - timedelta(hours=body.hours)
        for column in table.columns
        if isinstance(column.type, DateTime)
    }
    db.session.execute(update(table).where(table.c.id == body.id).values(timestamps))
    return EmptyResponse()


def _sign_in_user(user: User) -> MemberFixture:
    return MemberFixture(
        token=create_session_token(user),
        user_id=user.id,
        profile_id=user.profile.id if user.profile else None,
        phone_or_email=user.phone_or_email,
    )
