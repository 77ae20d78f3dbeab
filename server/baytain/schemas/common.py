from functools import cache
from typing import Annotated, Any, ClassVar
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 50
# The app shows any count above 99 as "99+".
MAX_BADGE_COUNT = 100

BadgeCount = Annotated[int, Field(description=f"At most {MAX_BADGE_COUNT}.")]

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

    @classmethod
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:  # noqa: ANN401
        """Cache the call without arguments, which flask-openapi makes for every request."""
        if args or kwargs:
            return super().model_json_schema(*args, **kwargs)
        return _generate_json_schema(cls)


@cache
def _generate_json_schema(model: type[QuerySchema]) -> dict[str, Any]:
    return model.model_json_schema(by_alias=True)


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
