import pytest
from flask import Flask, request

from baytain.adapters.email import SmtpSecurity
from baytain.adapters.sms import GatewaySmsSender
from baytain.deployment.settings import ProductionSettings, load_production_settings
from baytain.production import create_production_adapters, create_production_app
from dev.database import SERVER_DIRECTORY

# No test connects to these addresses.
REQUIRED_VARIABLES = {
    "SECRET_KEY": "0123456789abcdef" * 4,
    "DATABASE_URL": "postgres://baytain@database.example/baytain",
    "REDIS_URL": "redis://redis.example",
    "STORAGE_DIRECTORY": "production-storage",
    "PUBLIC_URL": "https://api.baytain.example",
    "OPERATOR_NAME": "Baytain",
    "OPERATOR_EMAIL": "support@baytain.example",
    "SMTP_HOST": "smtp.example",
    "SMTP_SENDER": "codes@baytain.example",
}


@pytest.fixture(autouse=True)
def environment(app_context, monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)
    for field_name in ProductionSettings.model_fields:
        monkeypatch.delenv(field_name.upper(), raising=False)
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


def load_adapters():
    return create_production_adapters(load_production_settings())


def get_startup_error(capsys):
    with pytest.raises(SystemExit):
        load_adapters()
    return capsys.readouterr().err


def test_one_message_names_every_missing_variable(monkeypatch, capsys):
    for name in REQUIRED_VARIABLES:
        monkeypatch.setenv(name, "")

    message = get_startup_error(capsys)

    assert [name for name in REQUIRED_VARIABLES if name not in message] == []


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "0123456789abcdef"),
        ("SECRET_KEY", "changeme" * 8),
        ("DATABASE_URL", "database.example"),
        ("REDIS_URL", "redis.example:6379"),
        ("SMTP_SECURITY", "ssl"),
        ("SMTP_SENDER", "no-reply"),
        ("SMTP_PASSWORD", "password-without-username"),
        ("SMTP_USERNAME", "username-without-password"),
        ("SMS_GATEWAY_URL", "gateway.example"),
    ],
)
def test_invalid_variable_is_named_without_its_value(monkeypatch, capsys, name, value):
    monkeypatch.setenv(name, value)

    message = get_startup_error(capsys)

    assert name in message
    assert value not in message


def test_development_secret_key_is_rejected(monkeypatch, capsys, settings):
    monkeypatch.setenv("SECRET_KEY", settings.secret_key.get_secret_value())

    assert "SECRET_KEY" in get_startup_error(capsys)


def test_smtp_password_requires_encryption(monkeypatch, capsys):
    monkeypatch.setenv("SMTP_SECURITY", "none")
    monkeypatch.setenv("SMTP_USERNAME", "baytain")
    monkeypatch.setenv("SMTP_PASSWORD", "password")

    assert "SMTP_SECURITY" in get_startup_error(capsys)


def test_unusable_storage_directory_is_named(capsys, tmp_path):
    (tmp_path / REQUIRED_VARIABLES["STORAGE_DIRECTORY"]).touch()

    assert "STORAGE_DIRECTORY" in get_startup_error(capsys)


def test_smtp_uses_starttls_by_default():
    assert load_adapters().email_sender.security is SmtpSecurity.STARTTLS


def test_unconfigured_capabilities_have_no_adapter():
    adapters = load_adapters()

    assert (adapters.sms_sender, adapters.push_sender, adapters.receipt_verifiers) == (
        None,
        None,
        {},
    )


def test_gateway_url_enables_sms(monkeypatch):
    monkeypatch.setenv("SMS_GATEWAY_URL", "https://gateway.example/messages")
    monkeypatch.setenv("SMS_GATEWAY_TOKEN", "token")

    assert load_adapters().sms_sender == GatewaySmsSender(
        "https://gateway.example/messages", "token"
    )


@pytest.mark.parametrize(
    ("proxy_count", "expected_address"), [("0", "127.0.0.1"), ("1", "192.0.2.2")]
)
def test_client_address_comes_from_trusted_proxies_only(monkeypatch, proxy_count, expected_address):
    echo_app = Flask(__name__)
    echo_app.add_url_rule("/", view_func=lambda: request.remote_addr)
    monkeypatch.setattr("baytain.production.create_app", lambda *_: echo_app)
    monkeypatch.setenv("TRUSTED_PROXY_COUNT", proxy_count)
    client = create_production_app().test_client()

    response = client.get("/", headers={"X-Forwarded-For": "192.0.2.1, 192.0.2.2"})

    assert response.text == expected_address


def test_env_example_lists_every_variable():
    example = (SERVER_DIRECTORY / ".env.example").read_text()

    names = [field_name.upper() for field_name in ProductionSettings.model_fields]
    assert [name for name in names if f"\n{name}" not in example] == []
