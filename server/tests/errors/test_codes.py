from collections import Counter

from dev.export_openapi import build_openapi_document


def test_error_codes_are_unique(app):
    codes = build_openapi_document(app)["components"]["schemas"]["ErrorCode"]["enum"]

    assert [code for code, count in Counter(codes).items() if count > 1] == []
