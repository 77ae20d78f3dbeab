from uuid import uuid4

from baytain.models.interests import InterestStatus
from dev.factories.members import create_candidate
from dev.factories.pairs import create_interest
from tests.support.clients import call_server


def prepare_send(test_client, sender, recipient, *, acting_for=None, **overrides):
    body = {"clientId": uuid4().hex, "toProfileId": recipient.id, **overrides}
    return test_client.prepare_request(
        "POST", "/interests", sender, acting_for=acting_for, json=body
    )


def send_interest(test_client, sender, recipient, **options):
    return call_server(prepare_send(test_client, sender, recipient, **options))


def list_interests(test_client, member, category, **options):
    response = test_client.get("/interests", member, params={"category": category}, **options)
    return response.json["items"]


def create_sent_interests(sender, count, status=InterestStatus.PENDING):
    for _ in range(count):
        create_interest(sender, create_candidate(sender.gender.opposite), status)
