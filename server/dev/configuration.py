"""The settings and adapters of the development server and the tests."""

from pathlib import Path

from baytain.adapters.container import Adapters
from baytain.adapters.file_storage import FileStorage
from baytain.models.purchases import Store
from baytain.settings import Settings
from dev.fakes.message_sender import FakeMessageSender
from dev.fakes.push_sender import FakePushSender
from dev.fakes.receipt_verifier import FakeReceiptVerifier


def create_dev_settings(
    database_url: str,
    storage_directory: Path,
    *,
    public_url: str = "http://127.0.0.1:8000",
    preview_port: int = 5173,
) -> Settings:
    return Settings(
        secret_key="development-only-key-that-protects-nothing",
        database_url=database_url,
        storage_directory=storage_directory,
        public_url=public_url,
        operator_name="Baytain (development)",
        operator_email="support@baytain.example",
        redis_url=None,
        allowed_origins=[f"http://{host}:{preview_port}" for host in ("127.0.0.1", "localhost")],
    )


def create_fake_adapters(settings: Settings, message_sender: FakeMessageSender) -> Adapters:
    return Adapters(
        email_sender=message_sender,
        file_storage=FileStorage(settings.storage_directory),
        sms_sender=message_sender,
        push_sender=FakePushSender(),
        receipt_verifiers=dict.fromkeys(Store, FakeReceiptVerifier()),
    )
