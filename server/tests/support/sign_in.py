import re

from baytain.context import get_adapters

EMAIL_ADDRESS = "member@example.com"


def request_code(test_client, identifier=EMAIL_ADDRESS, **fields):
    return test_client.post("/auth/request", json={"phoneOrEmail": identifier, **fields})


def verify_code(test_client, code, identifier=EMAIL_ADDRESS, **fields):
    body = {"phoneOrEmail": identifier, "code": code, **fields}
    return test_client.post("/auth/verify", json=body)


def receive_code(test_client, identifier=EMAIL_ADDRESS, **fields):
    """Request a code, and read it from the fake sender."""
    assert request_code(test_client, identifier, **fields).status_code == 200
    return re.search(r"\d{6}", get_adapters().email_sender.sent_messages[-1].text)[0]


def sign_in(test_client, identifier=EMAIL_ADDRESS, **fields):
    code = receive_code(test_client, identifier, **fields)
    return verify_code(test_client, code, identifier, **fields)


def get_incorrect_code(code):
    return "000001" if code == "000000" else "000000"
