from enum import StrEnum

from pydantic import Field

from baytain.models.accounts import Language
from baytain.schemas.common import QuerySchema, Schema


class DocumentSlug(StrEnum):
    HELP = "help"
    SAFETY_ADVICE = "safety-advice"
    COMMUNITY_RULES = "community-rules"
    CHILD_SAFETY = "child-safety"
    PRIVACY = "privacy"
    TERMS = "terms"
    DELETE_ACCOUNT = "delete-account"


class DocumentPath(Schema):
    slug: DocumentSlug


class AssetPath(Schema):
    name: str


class DocumentQuery(QuerySchema):
    language: Language = Language.ENGLISH


class DocumentSection(Schema):
    heading: str
    paragraph: str | None = None
    items: list[str] = Field(default_factory=list, description="A list that follows the paragraph.")


class DocumentText(Schema):
    title: str
    summary: str
    sections: list[DocumentSection]


class DocumentLink(Schema):
    slug: DocumentSlug
    title: str


class DocumentResponse(DocumentText):
    other_documents: list[DocumentLink]
    support_email: str
