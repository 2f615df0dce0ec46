import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import closing, contextmanager
from typing import IO, TYPE_CHECKING, Protocol
from uuid import UUID

from boto3.session import Session
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from app.core.errors import NotFoundError, UnavailableError
from app.core.settings import Settings

if TYPE_CHECKING:
    from botocore.response import StreamingBody
    from types_boto3_s3 import S3Client

CHUNK_SIZE = 256 * 1024


def get_user_key_prefix(user_id: UUID) -> str:
    return f"users/{user_id}/"


def get_agency_key_prefix(agency_id: UUID) -> str:
    return f"agencies/{agency_id}/"


class FileStorage(Protocol):
    async def save_file(self, key: str, source: IO[bytes]) -> None: ...

    async def open_file(self, key: str) -> AsyncIterator[bytes]:
        """Return the file's chunks, or raise NotFoundError before the first one."""

    async def delete_prefix(self, key_prefix: str) -> None:
        """Delete every file whose key starts with `key_prefix`."""


async def read_chunks(stream: "IO[bytes] | StreamingBody") -> AsyncIterator[bytes]:
    with closing(stream):
        while chunk := await asyncio.to_thread(stream.read, CHUNK_SIZE):
            yield chunk


@contextmanager
def convert_storage_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        if isinstance(error, ClientError) and error.response["Error"]["Code"] == "NoSuchKey":
            raise NotFoundError("The file does not exist.") from error
        raise UnavailableError("File storage is unavailable; retry the request.") from error


class S3FileStorage:
    def __init__(self, settings: Settings) -> None:
        self._bucket = settings.s3_bucket
        self._client: S3Client = Session().client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=settings.s3_secret_access_key.get_secret_value(),
            config=Config(connect_timeout=5, read_timeout=30, retries={"total_max_attempts": 2}),
        )

    async def save_file(self, key: str, source: IO[bytes]) -> None:
        with convert_storage_errors():
            await asyncio.to_thread(
                self._client.put_object, Bucket=self._bucket, Key=key, Body=source
            )

    async def open_file(self, key: str) -> AsyncIterator[bytes]:
        with convert_storage_errors():
            reply = await asyncio.to_thread(self._client.get_object, Bucket=self._bucket, Key=key)
        return read_chunks(reply["Body"])

    async def delete_prefix(self, key_prefix: str) -> None:
        with convert_storage_errors():
            await asyncio.to_thread(self._delete_objects, key_prefix)

    def _delete_objects(self, key_prefix: str) -> None:
        paginator = self._client.get_paginator("list_objects_v2")
        for page in paginator.paginate(Bucket=self._bucket, Prefix=key_prefix):
            for stored_object in page.get("Contents", []):
                self._client.delete_object(Bucket=self._bucket, Key=stored_object["Key"])
