from io import BytesIO

import pytest

from baytain.app import MAX_FORM_PART_COUNT
from baytain.schemas.common import MAX_PAGE_SIZE
from tests.support.bad_input import OPENAPI_DOCUMENT
from tests.support.images import build_file_part

MULTIPART_TYPE = "multipart/form-data; boundary=boundary"
PAGED_PATHS = [
    path
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for parameter in operations.get("get", {}).get("parameters", [])
    if parameter["name"] == "pageSize"
]


def post_with_declared_length(test_client, member, path, content_type, content_length):
    """Return the error code, and the number of bytes that the server read."""
    stream = BytesIO(b"body")
    response = test_client.post(
        path,
        member,
        input_stream=stream,
        environ_overrides={"CONTENT_TYPE": content_type, "CONTENT_LENGTH": str(content_length)},
    )
    return response.json["code"], stream.tell()


@pytest.mark.parametrize(
    ("path", "content_type", "expected_code"),
    [
        ("/interests", "application/json", "request_too_large"),
        ("/photos", "application/x-www-form-urlencoded", "request_too_large"),
        ("/photos", MULTIPART_TYPE, "file_too_large"),
        ("/verification", MULTIPART_TYPE, "file_too_large"),
    ],
)
def test_oversized_body_is_rejected_unread(
    test_client, female_candidate, path, content_type, expected_code
):
    result = post_with_declared_length(test_client, female_candidate, path, content_type, 10**9)

    assert result == (expected_code, 0)


def test_upload_over_rate_limit_is_rejected_unread(test_client, settings, female_candidate):
    settings.uploads_per_hour = 1
    test_client.post("/photos", female_candidate, data={"photo": build_file_part()})

    result = post_with_declared_length(test_client, female_candidate, "/photos", MULTIPART_TYPE, 4)

    assert result == ("rate_limit_exceeded", 0)


def test_form_with_too_many_parts_is_rejected(test_client, female_candidate):
    parts = [build_file_part() for _ in range(MAX_FORM_PART_COUNT + 1)]

    response = test_client.post("/photos", female_candidate, data={"photo": parts})

    assert response.json["code"] == "request_too_large"


def test_every_list_limits_its_page_size(test_client, scenario):
    def list_invalid_fields(path):
        token = scenario.tokens_by_role["staff" if path.startswith("/staff") else "candidate"]
        response = test_client.get(path, token=token, params={"pageSize": MAX_PAGE_SIZE + 1})
        return [error["field"] for error in response.json["validationErrors"]]

    assert [path for path in PAGED_PATHS if "pageSize" not in list_invalid_fields(path)] == []
