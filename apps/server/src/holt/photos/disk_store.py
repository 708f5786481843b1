import os
import shutil
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path
from uuid import uuid4

from holt.photos.store import StoredObject


@dataclass(frozen=True)
class DiskPhotoStore:
    root_directory: Path

    def write_object(self, path: str, content: bytes) -> None:
        destination = self.root_directory / path
        destination.parent.mkdir(parents=True, exist_ok=True)
        # Renamed after fsync, so that a crash never leaves a partial file under `path`.
        temporary_path = destination.with_name(f"{destination.name}.{uuid4().hex}")
        try:
            with temporary_path.open("wb") as file:
                file.write(content)
                file.flush()
                os.fsync(file.fileno())
            temporary_path.replace(destination)
        finally:
            temporary_path.unlink(missing_ok=True)

    def read_object(self, path: str) -> bytes | None:
        try:
            return (self.root_directory / path).read_bytes()
        except FileNotFoundError:
            return None

    def delete_object(self, path: str) -> None:
        (self.root_directory / path).unlink(missing_ok=True)

    def delete_directory(self, directory: str) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self.root_directory / directory)

    def list_objects(self) -> Iterator[StoredObject]:
        for file_path in self.root_directory.glob("*/*"):
            yield StoredObject(
                path=file_path.relative_to(self.root_directory).as_posix(),
                modified_at=datetime.fromtimestamp(file_path.stat().st_mtime, UTC),
            )
