from collections.abc import Iterator
from contextlib import contextmanager

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from holt.photos.store import StoredObject

REQUEST_TIMEOUT_SECONDS = 10


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        raise OSError("request to the S3 store failed") from error


class S3PhotoStore:
    def __init__(
        self,
        *,
        endpoint_url: str,
        bucket: str,
        region: str,
        access_key_id: str,
        secret_access_key: str,
    ) -> None:
        self._bucket = bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=endpoint_url,
            region_name=region,
            aws_access_key_id=access_key_id,
            aws_secret_access_key=secret_access_key,
            config=Config(
                connect_timeout=REQUEST_TIMEOUT_SECONDS,
                read_timeout=REQUEST_TIMEOUT_SECONDS,
                retries={"mode": "standard", "total_max_attempts": 2},
                # Many S3-compatible stores reject the checksum trailers that boto3 adds by default.
                request_checksum_calculation="when_required",
            ),
        )

    def write_object(self, path: str, content: bytes) -> None:
        with _translate_errors():
            self._client.put_object(Bucket=self._bucket, Key=path, Body=content)

    def read_object(self, path: str) -> bytes | None:
        with _translate_errors():
            try:
                return self._client.get_object(Bucket=self._bucket, Key=path)["Body"].read()
            except self._client.exceptions.NoSuchKey:
                return None

    def delete_object(self, path: str) -> None:
        with _translate_errors():
            self._client.delete_object(Bucket=self._bucket, Key=path)

    def delete_directory(self, directory: str) -> None:
        for stored_object in list(self.list_objects(prefix=f"{directory}/")):
            self.delete_object(stored_object.path)

    def list_objects(self, prefix: str = "") -> Iterator[StoredObject]:
        paginator = self._client.get_paginator("list_objects_v2")
        with _translate_errors():
            for page in paginator.paginate(Bucket=self._bucket, Prefix=prefix):
                for entry in page.get("Contents", []):
                    yield StoredObject(path=entry["Key"], modified_at=entry["LastModified"])
