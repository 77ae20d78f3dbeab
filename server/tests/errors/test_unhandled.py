from unittest.mock import Mock

import pytest
from psycopg import OperationalError, errors
from sqlalchemy import exc, select, text

from baytain.database import db
from baytain.errors.unhandled import convert_unhandled_exception
from baytain.models.accounts import AuthSession
from baytain.realtime.publishing import get_room_name, socketio
from dev.factories.pairs import create_conversation
from tests.support.chat import list_stored_messages, send_message


def wrap_driver_error(error):
    return exc.DBAPIError.instance("SELECT 1", None, error, errors.Error)


def terminate_own_connection():
    db.session.execute(text("SELECT pg_terminate_backend(pg_backend_pid())"))


@pytest.mark.parametrize(
    ("exception", "expected_code"),
    [
        (exc.TimeoutError(), "service_unavailable"),
        (wrap_driver_error(OperationalError("connection refused")), "service_unavailable"),
        (wrap_driver_error(errors.DeadlockDetected()), "service_unavailable"),
        (wrap_driver_error(errors.DiskFull()), "service_unavailable"),
        (wrap_driver_error(errors.ReadOnlySqlTransaction()), "service_unavailable"),
        (wrap_driver_error(errors.ProgramLimitExceeded()), "internal_error"),
        (wrap_driver_error(errors.UniqueViolation()), "internal_error"),
        (wrap_driver_error(errors.DataError("NUL in text")), "internal_error"),
        (KeyError(), "internal_error"),
    ],
)
def test_only_transient_errors_are_outages(exception, expected_code):
    assert convert_unhandled_exception(exception).code == expected_code


def test_connection_loss_at_commit_is_reported_as_outage(
    test_client, monkeypatch, female_candidate
):
    monkeypatch.setattr("baytain.app.commit_transaction", terminate_own_connection)

    response = test_client.patch("/privacy", female_candidate, json={"locked": True})

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")
    assert not female_candidate.locked


def test_connection_loss_in_event_is_reported_as_outage(
    test_client, monkeypatch, female_candidate, male_candidate
):
    conversation = create_conversation(female_candidate, male_candidate)
    socket = test_client.connect_socket(female_candidate)
    monkeypatch.setattr("baytain.realtime.handlers.commit_transaction", terminate_own_connection)

    acknowledgement = send_message(socket, conversation)

    assert acknowledgement["error"]["code"] == "service_unavailable"
    assert list_stored_messages() == []


def test_socket_is_rejected_during_outage(test_client, monkeypatch, female_candidate):
    monkeypatch.setattr("baytain.realtime.handlers.commit_transaction", terminate_own_connection)

    assert not test_client.connect_socket(female_candidate).is_connected


def test_socket_leaves_its_room_during_outage(test_client, monkeypatch, female_candidate):
    test_client.connect_socket(female_candidate)
    room_name = get_room_name(db.session.scalars(select(AuthSession.id)).one())
    [(socket_id, _)] = socketio.server.manager.get_participants("/", room_name)
    monkeypatch.setattr(
        "baytain.operations.sessions.remove_socket_connection", Mock(side_effect=exc.TimeoutError)
    )

    socketio.server.disconnect(socket_id)

    assert list(socketio.server.manager.get_participants("/", room_name)) == []
