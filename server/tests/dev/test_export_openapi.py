from dev.export_openapi import build_openapi_document

WEB_PAGE_ENDPOINTS = {"pages.get_asset", "pages.render_page"}


def test_document_has_every_api_route(app):
    """flask-openapi drops an operation when two blueprints declare the same path."""
    document = build_openapi_document(app)

    operation_ids = {
        operation["operationId"]
        for path_item in document["paths"].values()
        for operation in path_item.values()
    }
    assert set(app.view_functions) - operation_ids == WEB_PAGE_ENDPOINTS
