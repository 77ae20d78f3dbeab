"""No socket event fails with internal_error or is acknowledged outside its schema."""

from uuid import uuid4

import pytest
from hypothesis import example, given, settings, strategies

from baytain.database import db
from baytain.rate_limits import limiter
from baytain.realtime.publishing import socketio
from baytain.schemas.chat import MessageResponse
from baytain.schemas.common import EmptyResponse, ErrorResponse
from tests.support.bad_input import EDGE_VALUES, OPENAPI_DOCUMENT, get_schema
from tests.support.clients import call_server

EXAMPLE_COUNT = 60
EVENT_REFERENCES = OPENAPI_DOCUMENT["components"]["schemas"]["ClientEventPayloads"]["properties"]
RESULT_SCHEMAS = {"message:send": MessageResponse}
VALID_VALUES = {
    "interestId": str(uuid4()),
    "clientId": "client-id",
    "body": "Assalamu alaikum",
    "sequenceNumber": 1,
}

json_values = strategies.recursive(
    strategies.sampled_from(EDGE_VALUES)
    | strategies.booleans()
    | strategies.integers()
    | strategies.floats()
    | strategies.text(strategies.characters()),
    lambda values: strategies.lists(values) | strategies.dictionaries(strategies.text(), values),
    max_leaves=5,
)

each_event = pytest.mark.parametrize("event_name", EVENT_REFERENCES)


@pytest.fixture
def sockets_by_role(test_client, monkeypatch, scenario):
    sockets = {
        role: test_client.connect_socket(token=token)
        for role, token in scenario.tokens_by_role.items()
    }
    monkeypatch.setattr("baytain.realtime.handlers.commit_transaction", db.session.flush)
    return sockets


def build_valid_payload(scenario, event_name, choose_id):
    field_names = get_schema(EVENT_REFERENCES[event_name])["properties"]
    return scenario.replace_ids({name: VALID_VALUES[name] for name in field_names}, "", choose_id)


def assert_valid_acknowledgement(socket, event_name, payload):
    limiter.reset()
    acknowledgement = socket.emit_event(event_name, payload)
    if "error" in acknowledgement:
        error = ErrorResponse.model_validate(acknowledgement["error"])
        assert error.code != "internal_error", ascii(payload)
    else:
        RESULT_SCHEMAS.get(event_name, EmptyResponse).model_validate(acknowledgement["data"])


@each_event
@settings(max_examples=EXAMPLE_COUNT)
@given(data=strategies.data())
def test_generated_payload_gets_valid_acknowledgement(scenario, sockets_by_role, event_name, data):
    valid_payload = build_valid_payload(
        scenario, event_name, lambda ids: data.draw(strategies.sampled_from(ids))
    )
    field_names = strategies.sampled_from([*valid_payload, "unknownField"])
    changes = strategies.dictionaries(field_names, json_values | strategies.binary(), max_size=1)
    payload = data.draw(changes.map(lambda change: valid_payload | change) | json_values)

    for socket in sockets_by_role.values():
        assert_valid_acknowledgement(socket, event_name, payload)


@each_event
def test_edge_value_in_each_field_gets_valid_acknowledgement(scenario, sockets_by_role, event_name):
    payload = build_valid_payload(scenario, event_name, lambda ids: ids[0])

    for name in payload:
        for value in EDGE_VALUES:
            assert_valid_acknowledgement(
                sockets_by_role["candidate"], event_name, payload | {name: value}
            )


@settings(max_examples=EXAMPLE_COUNT)
@given(credentials=strategies.fixed_dictionaries({"token": json_values}) | json_values)
@example(credentials={"token": "\ud800"})
def test_generated_credentials_are_rejected_without_exception(app, caplog, credentials):
    socket = call_server(lambda: socketio.test_client(app, auth=credentials))

    assert not socket.is_connected()
    assert caplog.records == []
