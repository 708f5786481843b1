import re
from pathlib import Path

import pytest
from click.testing import CliRunner

from holt.cli import main
from holt.production_settings import ProductionSettings

SERVER_DIRECTORY = Path(__file__).parents[2]


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"SECRET_KEY": ""}, "SECRET_KEY: Field required"),
        ({"SECRET_KEY": "too-short"}, "SECRET_KEY: Value should have at least 32"),
        ({"PUBLIC_URL": "holt.example.com"}, "PUBLIC_URL: String should match"),
        ({"PHOTO_DIRECTORY": ""}, "set exactly one of PHOTO_DIRECTORY and S3_BUCKET"),
        ({"APPLE_CLIENT_ID": "app"}, "set APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY"),
        ({"TRUSTED_PROXIES": "10.0.0.1"}, "a list is a JSON array"),
    ],
)
def test_start_names_invalid_setting(deployment, monkeypatch, overrides, expected_message):
    monkeypatch.chdir(deployment.directory)

    result = CliRunner().invoke(main, ["start"], env=deployment.environment | overrides)

    assert result.exit_code == 1
    assert expected_message in result.output
    assert "too-short" not in result.output


def test_env_example_lists_every_setting():
    example = (SERVER_DIRECTORY / ".env.example").read_text()

    listed_names = set(re.findall(r"^#? ?([A-Z0-9_]+)=", example, re.MULTILINE))

    assert listed_names == {name.upper() for name in ProductionSettings.model_fields}
