"""No generated request causes status 500 or a response body outside the route's schema."""

import json
from operator import attrgetter, itemgetter
from urllib.parse import quote, urlencode

import pytest
import schemathesis
from hypothesis import Phase, find, given, settings, strategies
from schemathesis import GenerationMode
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from baytain.rate_limits import limiter
from tests.support.bad_input import EDGE_VALUES, OPENAPI_DOCUMENT, get_schema
from tests.support.images import build_file_part

EXAMPLE_COUNT = 6
CHECKS = [content_type_conformance, response_schema_conformance]
# The role that each route accepts. The default is "candidate".
ROLE_BY_ROUTE_PREFIX = {
    "GET /staff": "staff",
    "POST /staff": "staff",
    "POST /guardian-links": "guardian",
    "PUT /me/role": "without-role",
    "PUT /profile/steps/basics": "without-profile",
}

API_SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
API_SCHEMA.config.generation.update(with_security_parameters=False)
OPERATIONS = [result.ok() for result in API_SCHEMA.get_all_operations()]


def build_request(scenario, case, choose_id):
    return {
        "path": {
            name: scenario.replace_ids(value, case.path, choose_id)
            for name, value in (case.path_parameters or {}).items()
        },
        "query": {name: value for name, value in case.query.items() if name != "actingProfileId"},
        "body": scenario.replace_ids(case.body, "", choose_id),
    }


def encode_body(media_type, body):
    if media_type == "application/json":
        data = body if isinstance(body, bytes) else json.dumps(body)
        return {"data": data, "content_type": media_type}
    if media_type == "multipart/form-data" and isinstance(body, dict):
        return {"data": {name: build_file_part() for name in body}, "content_type": media_type}
    return {}


def assert_valid_response(test_client, case, request, token):
    path_values = {
        name: quote(str(value), safe="%", errors="surrogatepass")
        for name, value in request["path"].items()
    }
    limiter.reset()
    response = test_client.send_request(
        case.method,
        case.path.format(**path_values),
        token=token,
        params=urlencode(request["query"], doseq=True, errors="surrogatepass"),
        **encode_body(case.media_type, request["body"]),
    )
    assert response.status_code < 500, ascii(request)
    case.validate_response(response, checks=CHECKS)


def list_fields(operation):
    """Return the location and name of each parameter and JSON body property."""
    definition = operation.definition.raw
    fields = [(item["in"], item["name"]) for item in definition.get("parameters", [])]
    if content := definition.get("requestBody", {}).get("content", {}).get("application/json"):
        fields += [("body", name) for name in get_schema(content["schema"])["properties"]]
    return fields


def parametrize_operations(operations):
    return pytest.mark.parametrize("operation", list(operations), ids=attrgetter("label"))


@parametrize_operations(OPERATIONS)
@settings(max_examples=EXAMPLE_COUNT)
@given(data=strategies.data())
def test_valid_request_from_each_role_gets_valid_response(test_client, scenario, operation, data):
    case = data.draw(operation.as_strategy())
    request = build_request(scenario, case, lambda ids: data.draw(strategies.sampled_from(ids)))

    for role, token in scenario.tokens_by_role.items():
        is_acting = role == "guardian" and ("query", "actingProfileId") in list_fields(operation)
        actor_query = {"actingProfileId": scenario.candidate_id} if is_acting else {}
        role_request = request | {"query": request["query"] | actor_query}
        assert_valid_response(test_client, case, role_request, token)


@pytest.fixture
def token(scenario, operation):
    for prefix, role in ROLE_BY_ROUTE_PREFIX.items():
        if operation.label.startswith(prefix):
            return scenario.tokens_by_role[role]
    return scenario.tokens_by_role["candidate"]


def has_invalid_requests(operation):
    """Every string is a valid URL token."""
    return any(field != ("path", "token") for field in list_fields(operation))


@parametrize_operations(filter(has_invalid_requests, OPERATIONS))
@settings(max_examples=EXAMPLE_COUNT)
@given(data=strategies.data())
def test_request_outside_schema_gets_valid_response(test_client, scenario, token, operation, data):
    case = data.draw(operation.as_strategy(generation_mode=GenerationMode.NEGATIVE))

    assert_valid_response(test_client, case, build_request(scenario, case, itemgetter(0)), token)


@parametrize_operations(filter(list_fields, OPERATIONS))
def test_edge_value_in_each_field_gets_valid_response(test_client, scenario, token, operation):
    case = find(operation.as_strategy(), lambda _: True, settings=settings(phases=[Phase.generate]))
    request = build_request(scenario, case, itemgetter(0))
    for name, value in scenario.values_by_field.items():
        if ("body", name) in list_fields(operation):
            request["body"][name] = value

    for location, name in list_fields(operation):
        for value in EDGE_VALUES:
            changed_request = request | {location: request[location] | {name: value}}
            assert_valid_response(test_client, case, changed_request, token)
