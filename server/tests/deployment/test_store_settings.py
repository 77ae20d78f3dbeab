import json

import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from pydantic import ValidationError

from baytain.deployment.store_settings import StoreSettings, create_receipt_verifiers
from baytain.models.purchases import Store


def encode_key(private_key):
    return private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


RSA_KEY = encode_key(rsa.generate_private_key(public_exponent=65537, key_size=2048))
KEY_FILES = {
    "apple.p8": encode_key(ec.generate_private_key(ec.SECP256R1())),
    "rsa.pem": RSA_KEY,
    "google.json": json.dumps(
        {
            "type": "service_account",
            "client_email": "play@baytain.example",
            "token_uri": "https://oauth.example/token",
            "private_key": RSA_KEY,
        }
    ),
    "empty.json": "{}",
}
APP_STORE_VARIABLES = {
    "APP_STORE_KEY_FILE": "apple.p8",
    "APP_STORE_KEY_ID": "KEY1",
    "APP_STORE_ISSUER_ID": "issuer",
}


@pytest.fixture(autouse=True)
def key_directory(tmp_path, monkeypatch):
    for file_name, content in KEY_FILES.items():
        (tmp_path / file_name).write_text(content)
    monkeypatch.chdir(tmp_path)


def load_store_settings(settings, monkeypatch, variables):
    for name, value in variables.items():
        monkeypatch.setenv(name, value)
    return StoreSettings(**settings.model_dump())


@pytest.mark.parametrize(
    ("variables", "expected_stores"),
    [
        ({}, []),
        (APP_STORE_VARIABLES, [Store.APP_STORE]),
        ({"GOOGLE_PLAY_KEY_FILE": "google.json"}, [Store.GOOGLE_PLAY]),
    ],
)
def test_each_key_file_creates_one_verifier(settings, monkeypatch, variables, expected_stores):
    store_settings = load_store_settings(settings, monkeypatch, variables)

    assert list(create_receipt_verifiers(store_settings)) == expected_stores


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("APP_STORE_KEY_FILE", "missing.p8"),
        ("APP_STORE_KEY_FILE", "empty.json"),
        ("APP_STORE_KEY_FILE", "rsa.pem"),
        ("APP_STORE_KEY_ID", ""),
        ("APP_STORE_ISSUER_ID", ""),
        ("APP_STORE_ENVIRONMENT", "Staging"),
        ("GOOGLE_PLAY_KEY_FILE", "missing.json"),
        ("GOOGLE_PLAY_KEY_FILE", "empty.json"),
        ("GOOGLE_PLAY_KEY_FILE", "apple.p8"),
    ],
)
def test_error_names_invalid_variable(settings, monkeypatch, name, value):
    with pytest.raises(ValidationError) as error_info:
        load_store_settings(settings, monkeypatch, APP_STORE_VARIABLES | {name: value})

    assert error_info.value.errors()[0]["loc"][0].upper() == name
