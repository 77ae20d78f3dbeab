"""The documents as public web pages. They are not part of the API, so OpenAPI omits them."""

from flask import Response, render_template, request, send_from_directory
from werkzeug.datastructures import LanguageAccept

from baytain.context import get_settings
from baytain.http.authentication import allow_anonymous
from baytain.http.blueprint import create_blueprint
from baytain.models.accounts import Language
from baytain.operations.documents import RIGHT_TO_LEFT_LANGUAGES, get_document
from baytain.schemas.documents import AssetPath, DocumentPath, DocumentSlug
from baytain.translations import TranslatedText

ASSET_MAX_AGE_SECONDS = 24 * 60 * 60
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; "
        "frame-ancestors 'none'"
    ),
    "Vary": "Accept-Language",
}
SLUG_CONVERTER = f"any{tuple(slug.value for slug in DocumentSlug)}"

LANGUAGE_NAMES = {Language.ENGLISH: "English", Language.ARABIC: "العربية", Language.URDU: "اردو"}
LABELS = {
    "tagline": TranslatedText(
        en="Marriage, with family beside you",
        ar="زواج، وأهلك إلى جانبك",
        ur="شادی، گھر والوں کے ساتھ",
    ),
    "language": TranslatedText(en="Language", ar="اللغة", ur="زبان"),
    "contact": TranslatedText(en="Write to us", ar="راسلنا", ur="ہمیں لکھیں"),
    "other_documents": TranslatedText(en="More to read", ar="اقرأ أيضًا", ur="مزید پڑھیں"),
}

blueprint = create_blueprint("pages")


@blueprint.get(f"/pages/<{SLUG_CONVERTER}:slug>", doc_ui=False)
@allow_anonymous
def render_page(path: DocumentPath) -> Response:
    language = _negotiate_language()
    html = render_template(
        "document.html",
        document=get_document(path.slug, language),
        language=language,
        direction="rtl" if language in RIGHT_TO_LEFT_LANGUAGES else "ltr",
        language_names=LANGUAGE_NAMES,
        labels={name: label.format_text(language) for name, label in LABELS.items()},
        operator_name=get_settings().operator_name,
    )
    return Response(html, headers=PAGE_HEADERS)


@blueprint.get("/pages/static/<name>", doc_ui=False)
@allow_anonymous
def get_asset(path: AssetPath) -> Response:
    return send_from_directory("static", path.name, max_age=ASSET_MAX_AGE_SECONDS)


def _negotiate_language() -> Language:
    """Read the query without a schema, because links to a page carry arbitrary parameters."""
    # With its region, "ur-PK" would lose to an exact match of lower quality, such as "en".
    primary_tags = LanguageAccept(
        (tag.partition("-")[0], quality) for tag, quality in request.accept_languages
    )
    accepted_language = primary_tags.best_match(Language, Language.ENGLISH)
    return request.args.get("language", Language(accepted_language), type=Language)
