import pytest

from dev.factories.pairs import create_conversation


@pytest.fixture
def sender(female_candidate):
    return female_candidate


@pytest.fixture
def recipient(male_candidate):
    return male_candidate


@pytest.fixture
def conversation(sender, recipient):
    return create_conversation(sender, recipient)


@pytest.fixture
def sender_socket(test_client, sender):
    return test_client.connect_socket(sender)


@pytest.fixture
def recipient_socket(test_client, recipient):
    return test_client.connect_socket(recipient)


@pytest.fixture
def single_message_rate_limit(settings):
    settings.messages_per_minute = 1
