import re

import pytest
from markupsafe import escape

from baytain.models.accounts import Language
from baytain.operations.account_purge import PURGE_DELAY
from baytain.operations.documents import load_document_template
from baytain.operations.reports import MAX_ATTACHED_MESSAGE_COUNT
from baytain.operations.submission_expiry import SUBMISSION_LIFETIME
from baytain.policies.interest_limits import INTEREST_COOLDOWN, INTEREST_LIFETIME
from baytain.schemas.documents import DocumentSlug

PLACEHOLDER_OR_NUMBER_PATTERN = re.compile(r"\{\w+\}|\d+")


def extract_structure(slug, language):
    return [
        [
            sorted(PLACEHOLDER_OR_NUMBER_PATTERN.findall(text)) if text else None
            for text in [section.paragraph, *section.items]
        ]
        for section in load_document_template(slug, language).sections
    ]


@pytest.mark.parametrize("language", [Language.ARABIC, Language.URDU])
@pytest.mark.parametrize("slug", DocumentSlug)
def test_translation_has_same_sections_placeholders_and_numbers(slug, language):
    assert extract_structure(slug, language) == extract_structure(slug, Language.ENGLISH)


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("slug", DocumentSlug)
def test_page_holds_text_of_json_document(test_client, slug, language):
    params = {"language": language}
    sections = test_client.get(f"/documents/{slug}", params=params).json["sections"]
    texts = [
        text
        for section in sections
        for text in [section["heading"], section["paragraph"] or "", *section["items"]]
    ]

    html = test_client.get(f"/pages/{slug}", params=params).text

    assert [text for text in texts if escape(text) not in html] == []


@pytest.mark.parametrize(
    ("slug", "expected_text"),
    [
        ("privacy", f"records after {PURGE_DELAY.days} days"),
        ("privacy", f"last {MAX_ATTACHED_MESSAGE_COUNT} messages"),
        ("privacy", f"after {SUBMISSION_LIFETIME.days} days without a decision"),
        ("delete-account", f"After {PURGE_DELAY.days} days"),
        ("help", f"expires after {INTEREST_LIFETIME.days} days"),
        ("help", f"again after {INTEREST_COOLDOWN.days} days"),
    ],
)
def test_document_states_implemented_limit(test_client, slug, expected_text):
    assert expected_text in test_client.get(f"/documents/{slug}").text


def test_document_names_operator_from_settings(test_client, settings):
    settings.operator_name = "Example {Trust}"

    paragraph = test_client.get("/documents/privacy").json["sections"][0]["paragraph"]

    assert paragraph.startswith("Example {Trust} runs Baytain")
    assert settings.operator_email in paragraph


def test_page_escapes_operator_name(test_client, settings):
    settings.operator_name = "Khan & <b>Sons</b>"

    html = test_client.get("/pages/privacy").text

    assert "<b>" not in html
    assert "Khan &amp; &lt;b&gt;Sons" in html


@pytest.mark.parametrize(
    ("params", "accept_language", "expected_attributes"),
    [
        ({}, "", 'lang="en" dir="ltr"'),
        ({}, "ur-PK,en;q=0.5", 'lang="ur" dir="rtl"'),
        ({}, "fr", 'lang="en" dir="ltr"'),
        ({"language": "ar"}, "ur", 'lang="ar" dir="rtl"'),
        ({"language": "fr", "utm_source": "store"}, "ar", 'lang="ar" dir="rtl"'),
    ],
)
def test_page_language_is_negotiated(test_client, params, accept_language, expected_attributes):
    headers = {"Accept-Language": accept_language}

    response = test_client.get("/pages/terms", params=params, headers=headers)

    assert f"<html {expected_attributes}>" in response.text


def test_every_referenced_asset_is_served(test_client):
    names = re.findall(r'"static/(.+?)"', test_client.get("/pages/terms").text)
    names += re.findall(r"url\('(.+?)'\)", test_client.get("/pages/static/document.css").text)

    assert {test_client.get(f"/pages/static/{name}").status_code for name in names} == {200}


@pytest.mark.parametrize("path", ["/pages/unknown", "/pages/static/unknown.css"])
def test_unknown_page_is_not_found(test_client, path):
    assert test_client.get(path).status_code == 404
