import pytest


def test_unknown_url_returns_json_error(test_client):
    response = test_client.get("/unknown")

    assert (response.status_code, response.json["code"]) == (404, "not_found")


@pytest.mark.parametrize(
    "body",
    ["", "{", "[]", "null", "[" * 30_000],
    ids=["empty", "truncated", "list", "null", "nested"],
)
def test_malformed_json_body_is_rejected(test_client, female_candidate, body):
    response = test_client.post(
        "/interests", female_candidate, data=body, content_type="application/json"
    )

    assert (response.status_code, response.json["code"]) == (422, "invalid_input")


def test_oversized_json_body_is_rejected(test_client, female_candidate):
    response = test_client.post("/interests", female_candidate, json={"note": "a" * 70_000})

    assert (response.status_code, response.json["code"]) == (413, "request_too_large")
