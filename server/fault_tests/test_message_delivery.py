import os
import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from functools import partial

import pytest
from sqlalchemy import select, text

from baytain.database import db
from baytain.models.chat import Conversation, Message
from baytain.models.profile_options import Gender
from dev.factories.members import create_candidate
from dev.factories.pairs import create_conversation
from fault_tests.chat_clients import Recipient, Sender
from tests.support.clients import create_token
from tests.support.waiting import wait_until
from tests.support.websocket_client import SocketRejectedError

# The test injects 10 faults, one per round: 10,000 messages in total.
CONVERSATION_COUNT = 20
MESSAGES_PER_ROUND = 50
MESSAGE_COUNT_BEFORE_FAULT = 200

TERMINATE_STATEMENT = text(
    "SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity "
    "WHERE datname = current_database() AND application_name = 'baytain-worker'"
)


@contextmanager
def signal_worker(server, signal_number):
    pid = server.get_worker_pid()
    os.kill(pid, signal_number)
    yield
    wait_until(lambda: server.get_worker_pid() != pid)


@contextmanager
def drop_database_connections():
    assert db.session.scalar(TERMINATE_STATEMENT) > 0
    db.session.commit()
    yield


def create_clients(sender_server, recipient_server):
    sender, recipient = create_candidate(Gender.FEMALE), create_candidate(Gender.MALE)
    interest_id = create_conversation(sender, recipient).interest_id
    clients = (
        Sender(sender_server, create_token(sender), interest_id),
        Recipient(recipient_server, create_token(recipient), interest_id),
    )
    db.session.commit()
    return clients


def list_stored_bodies(interest_id):
    return db.session.scalars(
        select(Message.body)
        .join(Conversation, Conversation.id == Message.conversation_id)
        .where(Conversation.interest_id == interest_id)
        .order_by(Message.sequence_number)
    ).all()


def run_round(senders, recipients, bodies, inject_fault):
    """Send bodies in each conversation, and return when each recipient has caught up."""

    def count_acknowledgements():
        return sum(len(sender.acknowledged_bodies) for sender in senders)

    total_count = len(senders[0].acknowledged_bodies) + len(bodies)
    fault_threshold = count_acknowledgements() + MESSAGE_COUNT_BEFORE_FAULT
    with ThreadPoolExecutor(2 * CONVERSATION_COUNT) as executor:
        receive_results = executor.map(
            lambda client: client.receive_messages(total_count), recipients
        )
        send_results = executor.map(lambda client: client.send_messages(bodies), senders)
        wait_until(lambda: count_acknowledgements() >= fault_threshold)
        with inject_fault():
            list(send_results)
        list(receive_results)


def test_no_message_is_lost_duplicated_or_reordered(servers, redis_server):
    # Half of the conversations cross from one worker to the other.
    pairs = [
        create_clients(servers[index % 2], servers[index // 2 % 2])
        for index in range(CONVERSATION_COUNT)
    ]
    senders, recipients = zip(*pairs, strict=True)
    faults = 2 * [
        partial(signal_worker, servers[0], signal.SIGKILL),
        redis_server.simulate_outage,
        partial(signal_worker, servers[1], signal.SIGKILL),
        drop_database_connections,
        partial(signal_worker, servers[0], signal.SIGTERM),
    ]
    expected_bodies = []

    for round_index, inject_fault in enumerate(faults):
        bodies = [f"message-{round_index}-{index}" for index in range(MESSAGES_PER_ROUND)]
        run_round(senders, recipients, bodies, inject_fault)
        expected_bodies += bodies

    assert sum(sender.retry_count for sender in senders) > 0
    for sender, recipient in pairs:
        assert sender.acknowledged_bodies == expected_bodies
        assert list_stored_bodies(sender.interest_id) == expected_bodies
        assert recipient.received_bodies == expected_bodies


def test_sign_out_during_redis_outage_disconnects_socket_on_other_worker(servers, redis_server):
    token = create_token(create_candidate())
    db.session.commit()

    with servers[0].connect_socket(token) as client, redis_server.simulate_outage():
        servers[1].send_request("POST", "/auth/sign-out", token).raise_for_status()

        with pytest.raises(SocketRejectedError):
            client.receive_event()


def test_message_during_redis_outage_skips_signed_out_socket(servers, redis_server):
    sender, recipient = create_clients(servers[0], servers[0])

    with servers[0].connect_socket(recipient.token) as client, redis_server.simulate_outage():
        servers[1].send_request("POST", "/auth/sign-out", recipient.token).raise_for_status()
        sender.send_messages(["after-sign-out"])

        with pytest.raises(SocketRejectedError):
            client.receive_event()
