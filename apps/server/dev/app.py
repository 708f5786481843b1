import os
from pathlib import Path

from fastapi import FastAPI

from dev import login
from dev.assistant.stand_in import StandInAssistant
from dev.inbox import Inbox, create_inbox_router
from dev.push_gateway import RecordingPushGateway
from dev.sandbox_receipts import SandboxReceiptVerifier
from holt.app import create_app
from holt.assistant.interface import Assistant
from holt.assistant.model_settings import ModelSettings, create_model_client
from holt.clock import get_system_time
from holt.photos.disk_store import DiskPhotoStore
from holt.services import Services
from holt.settings import Settings


def create_assistant() -> Assistant:
    if os.environ.get("ASSISTANT_BASE_URL"):
        return create_model_client(ModelSettings())
    return StandInAssistant()


def create_dev_app(settings: Settings, data_directory: Path) -> FastAPI:
    """Creates the app with stand-ins. `data_directory` holds the files that they write."""
    inbox = Inbox(get_system_time)
    services = Services(
        assistant=create_assistant(),
        clock=get_system_time,
        mailer=inbox,
        photo_store=DiskPhotoStore(data_directory / "photos"),
        push_gateway=RecordingPushGateway(),
        receipt_verifier=SandboxReceiptVerifier(get_system_time),
    )
    app = create_app(settings, services)
    app.include_router(login.router)
    app.include_router(create_inbox_router(inbox))
    return app
