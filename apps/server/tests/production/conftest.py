import sys

import pytest

from dev.databases import create_temporary_database
from tests.support.deployment import Deployment
from tests.support.model_server import start_model_server
from tests.support.processes import find_free_port
from tests.support.smtp_server import start_smtp_server


@pytest.fixture
async def deployment(tmp_path):
    async with (
        create_temporary_database() as database_url,
        start_smtp_server() as smtp_server,
        start_model_server() as model_server,
    ):
        environment = {
            "DATABASE_URL": database_url,
            "DATABASE_POOL_SIZE": "2",
            "PUBLIC_URL": "https://holt.example.com/",
            "SECRET_KEY": "test-secret-key-of-at-least-32-characters",
            "OPERATOR_EMAIL": "operator@example.com",
            "SERVER_PORT": str(find_free_port()),
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(smtp_server.port),
            "SMTP_SECURITY": "none",
            "MAIL_SENDER": "Holt <holt@example.com>",
            "PHOTO_DIRECTORY": str(tmp_path / "photos"),
            "ASSISTANT_BASE_URL": model_server.base_url,
            "ASSISTANT_MODEL": "mock",
        }
        command = [sys.executable, "-m", "holt"]
        yield Deployment(command, tmp_path, environment, smtp_server, model_server)
