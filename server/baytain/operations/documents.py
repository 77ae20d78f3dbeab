"""Help and legal texts. The app and the public pages both read documents/<language>/<slug>.toml."""

import tomllib
from functools import cache
from importlib.resources import files

from baytain.context import get_settings
from baytain.models.accounts import Language
from baytain.operations.account_setup import CONSENT_VERSION
from baytain.schemas.documents import (
    DocumentLink,
    DocumentResponse,
    DocumentSection,
    DocumentSlug,
    DocumentText,
)

RIGHT_TO_LEFT_LANGUAGES = {Language.ARABIC, Language.URDU}


def get_document(slug: DocumentSlug, language: Language) -> DocumentResponse:
    template = load_document_template(slug, language)
    parameters = _get_parameters(language)
    return DocumentResponse(
        title=template.title,
        summary=template.summary,
        sections=[
            DocumentSection(
                heading=section.heading,
                paragraph=section.paragraph and section.paragraph.format_map(parameters),
                items=[item.format_map(parameters) for item in section.items],
            )
            for section in template.sections
        ],
        other_documents=[
            DocumentLink(slug=other_slug, title=load_document_template(other_slug, language).title)
            for other_slug in DocumentSlug
            if other_slug is not slug
        ],
        support_email=get_settings().operator_email,
    )


@cache
def load_document_template(slug: DocumentSlug, language: Language) -> DocumentText:
    path = files("baytain") / "documents" / language / f"{slug}.toml"
    return DocumentText.model_validate(tomllib.loads(path.read_text(encoding="utf-8")))


def _get_parameters(language: Language) -> dict[str, str]:
    settings = get_settings()
    parameters = {
        "operator_name": settings.operator_name,
        "operator_email": settings.operator_email,
        "version": CONSENT_VERSION,
    }
    if language not in RIGHT_TO_LEFT_LANGUAGES:
        return parameters
    return {
        name: f"\N{FIRST STRONG ISOLATE}{value}\N{POP DIRECTIONAL ISOLATE}"
        for name, value in parameters.items()
    }
