"""The production entry point: passes the release's services to the app and serves it."""

from pydantic import SecretStr

from holt.app import create_app
from holt.assistant.model_settings import create_model_client
from holt.billing.receipts import RejectingReceiptVerifier
from holt.clock import get_system_time
from holt.database import (
    SessionFactory,
    create_database_engine,
    create_session_factory,
    migrate_database,
)
from holt.http_server import run_http_server
from holt.logs import RequestLogMiddleware, configure_logging
from holt.mail.smtp import SmtpMailer
from holt.photos.disk_store import DiskPhotoStore
from holt.photos.s3_store import S3PhotoStore
from holt.photos.store import PhotoStore
from holt.production_settings import ProductionSettings
from holt.reminders.email_gateway import EmailPushGateway
from holt.services import Services


def _read_secret(secret: SecretStr | None) -> str | None:
    return None if secret is None else secret.get_secret_value()


def _create_photo_store(settings: ProductionSettings) -> PhotoStore:
    if settings.photo_directory is not None:
        return DiskPhotoStore(settings.photo_directory)
    return S3PhotoStore(
        endpoint_url=str(settings.s3_endpoint_url),
        bucket=str(settings.s3_bucket),
        region=settings.s3_region,
        access_key_id=str(settings.s3_access_key_id),
        secret_access_key=str(_read_secret(settings.s3_secret_access_key)),
    )


def create_services(settings: ProductionSettings, session_factory: SessionFactory) -> Services:
    mailer = SmtpMailer(
        host=settings.smtp_host,
        port=settings.smtp_port,
        security=settings.smtp_security,
        sender=settings.mail_sender,
        username=settings.smtp_username,
        password=_read_secret(settings.smtp_password),
    )
    return Services(
        clock=get_system_time,
        mailer=mailer,
        photo_store=_create_photo_store(settings),
        push_gateway=EmailPushGateway(settings, session_factory, mailer),
        assistant=create_model_client(settings),
        receipt_verifier=RejectingReceiptVerifier(),
    )


async def run_server(settings: ProductionSettings) -> None:
    configure_logging(settings.log_level)
    await migrate_database(settings.database_url)
    # The push gateway exists before the app and its pool, and sends one message at a time.
    gateway_engine = create_database_engine(settings.model_copy(update={"database_pool_size": 1}))
    app = create_app(settings, create_services(settings, create_session_factory(gateway_engine)))
    app.add_middleware(RequestLogMiddleware)
    try:
        await run_http_server(app, settings)
    finally:
        await gateway_engine.dispose()
