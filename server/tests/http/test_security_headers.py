import pytest

from baytain.http.security_headers import SECURITY_HEADERS


@pytest.mark.parametrize("path", ["/me", "/unknown", "/profiles/invalid-id", "/health"])
def test_response_has_security_headers(test_client, female_candidate, path):
    headers = test_client.get(path, female_candidate).headers

    assert {name: headers.get(name) for name in SECURITY_HEADERS} == SECURITY_HEADERS


def test_api_response_is_not_cacheable(test_client, female_candidate):
    assert test_client.get("/me", female_candidate).cache_control.no_store
