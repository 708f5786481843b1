"""One contract for both stores. The S3 cases start SeaweedFS's `weed`, which must be on PATH."""

import asyncio
import json
from unittest.mock import Mock
from uuid import uuid4

import boto3
import pytest
from botocore.exceptions import BotoCoreError, ClientError

from holt.photos.disk_store import DiskPhotoStore
from holt.photos.s3_store import S3PhotoStore
from tests.support.processes import find_free_port, start_process, wait_until_successful

ACCESS_KEY_ID = "test-access-key"
SECRET_ACCESS_KEY = "test-secret-key"
PORT_OPTIONS = [
    f"-{service}.port{suffix}"
    for service in ("master", "volume", "filer", "s3")
    for suffix in ("", ".grpc")
]


def create_s3_store(endpoint_url, secret_access_key=SECRET_ACCESS_KEY):
    return S3PhotoStore(
        endpoint_url=endpoint_url,
        bucket="photos",
        region="us-east-1",
        access_key_id=ACCESS_KEY_ID,
        secret_access_key=secret_access_key,
    )


@pytest.fixture(scope="module")
async def s3_endpoint_url(tmp_path_factory):
    directory = tmp_path_factory.mktemp("seaweedfs")
    credentials = [{"accessKey": ACCESS_KEY_ID, "secretKey": SECRET_ACCESS_KEY}]
    identity = {"name": "holt", "credentials": credentials, "actions": ["Admin", "Read", "Write"]}
    (directory / "s3.json").write_text(json.dumps({"identities": [identity]}))
    ports = {option: find_free_port() for option in PORT_OPTIONS}
    async with start_process(
        *("weed", "server", "-s3", "-s3.config=s3.json", "-dir=.", "-ip=127.0.0.1"),
        *("-ip.bind=127.0.0.1", "-master.volumeSizeLimitMB=16", "-volume.max=20"),
        *("-master.telemetry=false", "-s3.port.iceberg=0"),
        *(f"{option}={port}" for option, port in ports.items()),
        cwd=directory,
    ):
        endpoint_url = f"http://127.0.0.1:{ports['-s3.port']}"
        client = boto3.client(
            "s3",
            endpoint_url=endpoint_url,
            region_name="us-east-1",
            aws_access_key_id=ACCESS_KEY_ID,
            aws_secret_access_key=SECRET_ACCESS_KEY,
        )
        await wait_until_successful(
            lambda: asyncio.to_thread(client.create_bucket, Bucket="photos"),
            BotoCoreError,
            ClientError,
        )
        yield endpoint_url


@pytest.fixture(params=["disk", pytest.param("s3", marks=pytest.mark.integration)])
def store(request, tmp_path):
    if request.param == "disk":
        return DiskPhotoStore(tmp_path / "photos")
    return create_s3_store(request.getfixturevalue("s3_endpoint_url"))


@pytest.fixture
def directory():
    return str(uuid4())


def list_paths(store, prefix):
    return sorted(stored.path for stored in store.list_objects() if stored.path.startswith(prefix))


def test_read_returns_latest_write(store, directory):
    store.write_object(f"{directory}/a", b"first")
    store.write_object(f"{directory}/a", b"second")

    assert store.read_object(f"{directory}/a") == b"second"
    assert list_paths(store, directory) == [f"{directory}/a"]


def test_missing_object_reads_as_none_and_deletes_without_error(store, directory):
    store.delete_object(f"{directory}/a")
    store.delete_directory(directory)

    assert store.read_object(f"{directory}/a") is None


def test_delete_object_keeps_its_siblings(store, directory):
    store.write_object(f"{directory}/a", b"a")
    store.write_object(f"{directory}/b", b"b")

    store.delete_object(f"{directory}/a")

    assert list_paths(store, directory) == [f"{directory}/b"]


def test_delete_directory_keeps_directory_with_same_prefix(store, directory):
    store.write_object(f"{directory}/a", b"a")
    store.write_object(f"{directory}-other/a", b"a")

    store.delete_directory(directory)

    assert list_paths(store, directory) == [f"{directory}-other/a"]


@pytest.mark.integration
def test_refused_credentials_raise_os_error(s3_endpoint_url):
    with pytest.raises(OSError, match="S3 store failed"):
        create_s3_store(s3_endpoint_url, "wrong-secret").read_object("directory/a")


def test_failed_disk_write_leaves_no_temporary_file(tmp_path, monkeypatch):
    store = DiskPhotoStore(tmp_path)
    monkeypatch.setattr("os.fsync", Mock(side_effect=OSError("no space left on device")))

    with pytest.raises(OSError, match="no space"):
        store.write_object("board/key.full.webp", b"image")

    assert list(store.list_objects()) == []
