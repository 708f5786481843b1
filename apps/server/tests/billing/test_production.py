from pathlib import Path

import pytest

from holt.database import create_database_engine, create_session_factory
from holt.main import create_services
from holt.production_settings import ProductionSettings
from holt.services import Services
from tests.support.accounts import Account


@pytest.fixture
def settings(database_url: str, tmp_path: Path) -> ProductionSettings:
    return ProductionSettings(
        _env_file=None,
        database_url=database_url,
        public_url="http://holt.test",
        secret_key="x" * 32,
        operator_email="operator@example.com",
        mail_sender="holt@example.com",
        smtp_host="smtp.test",
        photo_directory=tmp_path,
        assistant_base_url="http://model.test/v1",
        assistant_model="test-model",
    )


@pytest.fixture
def services(settings: ProductionSettings) -> Services:
    return create_services(settings, create_session_factory(create_database_engine(settings)))


async def test_production_app_refuses_a_sandbox_receipt(owner: Account) -> None:
    response = await owner.client.post("/billing/receipts", json={"receipt": "sandbox:monthly:1"})

    assert response.json()["code"] == "invalid_receipt"
    assert (await owner.client.get("/account")).json()["plan"] == "free"
