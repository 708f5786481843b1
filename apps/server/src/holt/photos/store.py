from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


@dataclass(frozen=True)
class StoredObject:
    path: str
    modified_at: datetime


class PhotoStore(Protocol):
    """Blocking object storage: call from a worker thread. A backend failure raises OSError.

    A path is `<directory>/<file name>`, built by the server from validated ids.
    """

    def write_object(self, path: str, content: bytes) -> None: ...

    def read_object(self, path: str) -> bytes | None:
        """Returns None when `path` does not exist."""

    def delete_object(self, path: str) -> None:
        """Does nothing when `path` does not exist."""

    def delete_directory(self, directory: str) -> None:
        """Does nothing when `directory` does not exist."""

    def list_objects(self) -> Iterator[StoredObject]: ...
