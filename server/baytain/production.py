"""Builds the application with its real adapters, for wsgi.py, scheduler.py and cli.py."""

from werkzeug.middleware.proxy_fix import ProxyFix

from baytain.adapters.container import Adapters
from baytain.adapters.email import SmtpEmailSender
from baytain.adapters.file_storage import FileStorage
from baytain.adapters.sms import GatewaySmsSender
from baytain.app import Application, create_app
from baytain.deployment.settings import (
    ProductionSettings,
    exit_with_configuration_errors,
    load_production_settings,
)
from baytain.deployment.store_settings import create_receipt_verifiers
from baytain.deployment.structured_logging import configure_logging
from baytain.realtime.input_limit import limit_websocket_input


def create_production_app() -> Application:
    configure_logging()
    settings = load_production_settings()
    app = create_app(settings, create_production_adapters(settings))
    # Flask documents this assignment as the way to add WSGI middleware.
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        limit_websocket_input(app.wsgi_app),
        x_for=settings.trusted_proxy_count,
        x_proto=settings.trusted_proxy_count,
    )
    return app


def create_production_adapters(settings: ProductionSettings) -> Adapters:
    return Adapters(
        email_sender=_create_email_sender(settings),
        file_storage=_create_file_storage(settings),
        sms_sender=_create_sms_sender(settings),
        push_sender=None,
        receipt_verifiers=create_receipt_verifiers(settings),
    )


def _create_email_sender(settings: ProductionSettings) -> SmtpEmailSender:
    return SmtpEmailSender(
        host=settings.smtp_host,
        port=settings.smtp_port,
        security=settings.smtp_security,
        sender_address=settings.smtp_sender,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value(),
    )


def _create_file_storage(settings: ProductionSettings) -> FileStorage:
    try:
        return FileStorage(settings.storage_directory)
    except OSError as error:
        exit_with_configuration_errors({"STORAGE_DIRECTORY": str(error)})


def _create_sms_sender(settings: ProductionSettings) -> GatewaySmsSender | None:
    if settings.sms_gateway_url is None:
        return None
    return GatewaySmsSender(settings.sms_gateway_url, settings.sms_gateway_token.get_secret_value())
