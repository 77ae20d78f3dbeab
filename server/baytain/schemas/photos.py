from typing import Literal

from pydantic import Field

from baytain.schemas.common import ActorQuery, ClientId, QuerySchema, Schema
from baytain.schemas.uploads import UploadedFile


class PhotoUploadQuery(ActorQuery):
    client_id: ClientId | None = Field(None, description="A retry with this id adds no photo.")


class PhotoUploadForm(Schema):
    photo: UploadedFile


class PhotoFileQuery(QuerySchema):
    size: Literal["card", "full"] = "full"
