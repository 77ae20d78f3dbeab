import ssl
from contextlib import ExitStack
from dataclasses import replace
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from baytain.adapters.delivery import DeliveryError
from baytain.adapters.email import SmtpEmailSender, SmtpSecurity
from tests.support.local_servers import (
    LOOPBACK_HOST,
    bind_unused_port,
    find_unused_port,
    get_port,
    write_self_signed_certificate,
)
from tests.support.sign_in import EMAIL_ADDRESS, request_code
from tests.support.waiting import TIMEOUT_SECONDS

pytestmark = pytest.mark.system_clock

ENCRYPTED_MODES = [SmtpSecurity.STARTTLS, SmtpSecurity.TLS]


class RecordingHandler:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"


def authenticate_client(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials == (b"baytain", b"correct-password"), handled=False)


def create_sender(port, security=SmtpSecurity.STARTTLS):
    return SmtpEmailSender(
        host=LOOPBACK_HOST, port=port, security=security, sender_address="codes@baytain.example"
    )


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture
def start_server(handler, tmp_path, monkeypatch):
    """A function that starts an SMTP server with a trusted certificate and returns its sender."""
    certificate_path = tmp_path / "certificate.pem"
    write_self_signed_certificate(certificate_path)
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path)

    def start_controller(security, **options):
        port = find_unused_port()
        controller = Controller(
            handler,
            hostname=LOOPBACK_HOST,
            port=port,
            ready_timeout=TIMEOUT_SECONDS,
            ssl_context=context if security is SmtpSecurity.TLS else None,
            tls_context=context if security is SmtpSecurity.STARTTLS else None,
            **options,
        )
        controller.start()
        exit_stack.callback(controller.stop)
        return create_sender(port, security)

    with ExitStack() as exit_stack:
        yield start_controller


@pytest.fixture
def authenticated_sender(start_server):
    sender = start_server(
        SmtpSecurity.STARTTLS, authenticator=authenticate_client, auth_required=True
    )
    return replace(sender, username="baytain", password="correct-password")


@pytest.mark.parametrize("security", SmtpSecurity)
def test_code_request_reaches_smtp_server(test_client, adapters, handler, start_server, security):
    adapters.email_sender = start_server(security)

    request_code(test_client)

    [envelope] = handler.envelopes
    assert (envelope.mail_from, envelope.rcpt_tos) == ("codes@baytain.example", [EMAIL_ADDRESS])


def test_subject_and_text_arrive_unchanged(handler, start_server):
    sender = start_server(SmtpSecurity.NONE)

    sender.send_email(EMAIL_ADDRESS, "رمز الدخول", "کوڈ <b>100%</b>")

    message = message_from_bytes(handler.envelopes[0].content, policy=policy.default)
    assert (message["Subject"], message.get_content().strip()) == ("رمز الدخول", "کوڈ <b>100%</b>")


def test_credentials_are_sent(handler, authenticated_sender):
    authenticated_sender.send_email(EMAIL_ADDRESS, "Subject", "Text")

    assert len(handler.envelopes) == 1


def test_incorrect_password_raises_delivery_error(authenticated_sender):
    sender = replace(authenticated_sender, password="incorrect-password")

    with pytest.raises(DeliveryError, match="SMTPAuthenticationError"):
        sender.send_email(EMAIL_ADDRESS, "Subject", "Text")


@pytest.mark.parametrize("security", ENCRYPTED_MODES)
def test_untrusted_certificate_is_rejected(start_server, monkeypatch, security):
    sender = start_server(security)
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(DeliveryError, match="SSLCertVerificationError"):
        sender.send_email(EMAIL_ADDRESS, "Subject", "Text")


def test_server_without_starttls_is_rejected(start_server):
    sender = replace(start_server(SmtpSecurity.NONE), security=SmtpSecurity.STARTTLS)

    with pytest.raises(DeliveryError, match="SMTPNotSupportedError"):
        sender.send_email(EMAIL_ADDRESS, "Subject", "Text")


def test_unreachable_server_fails_code_request(test_client, adapters):
    with bind_unused_port() as bound_socket:
        adapters.email_sender = create_sender(get_port(bound_socket))

        response = request_code(test_client)

    assert response.json["code"] == "sign_in_code_delivery_failed"


def test_unresponsive_server_times_out(monkeypatch):
    monkeypatch.setattr("baytain.adapters.email.DELIVERY_TIMEOUT_SECONDS", 0.05)
    with bind_unused_port() as bound_socket:
        bound_socket.listen()

        with pytest.raises(DeliveryError):
            create_sender(get_port(bound_socket)).send_email(EMAIL_ADDRESS, "Subject", "Text")
