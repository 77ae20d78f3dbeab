from typing import Annotated, ClassVar
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 50

# An idempotency key that the app generates for a queued write.
ClientId = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{8,64}$")]


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        extra="forbid",
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
        serialize_by_alias=True,
        validate_by_name=True,
    )


class ServerEvent(Schema):
    """The payload of a Socket.IO event that the server emits."""

    event_name: ClassVar[str]


class ClientEvent(Schema):
    """The payload of a Socket.IO event that the app emits."""

    event_name: ClassVar[str]


class IdPath(Schema):
    id: UUID


class TokenPath(Schema):
    token: str


class QuerySchema(Schema):
    """The query string of a route."""


class ActorQuery(QuerySchema):
    acting_profile_id: UUID | None = Field(None, description="The candidate a guardian acts for.")


class PageQuery(QuerySchema):
    cursor: str | None = Field(None, max_length=1000)
    page_size: int = Field(DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class ActorPageQuery(ActorQuery, PageQuery):
    pass


class EmptyResponse(Schema):
    pass


class ErrorDescription(Schema):
    code: str
    message: str
    message_parameters: dict[str, str | int]


class FieldErrorDescription(ErrorDescription):
    field: str


class ErrorResponse(ErrorDescription):
    validation_errors: list[FieldErrorDescription]
