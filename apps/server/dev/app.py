from pathlib import Path

from fastapi import FastAPI

from holt.app import create_app
from holt.clock import get_system_time
from holt.services import Services
from holt.settings import Settings


def create_dev_app(settings: Settings, data_directory: Path) -> FastAPI:
    """Creates the app with stand-ins. `data_directory` holds the files that they write."""
    services = Services(
        clock=get_system_time,
    )
    return create_app(settings, services)
