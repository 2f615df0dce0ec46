from io import BytesIO

import pytest
from pydantic import SecretStr

from app.core.errors import NotFoundError, UnavailableError
from app.integrations.file_storage import CHUNK_SIZE, S3FileStorage
from dev.server.stand_ins import DirectoryFileStorage
from tests.support.system_fixtures import S3_KEY


@pytest.fixture
def s3_storage(settings, s3_endpoint_url, s3_bucket):
    s3_settings = {
        "s3_endpoint_url": s3_endpoint_url,
        "s3_bucket": s3_bucket.name,
        "s3_access_key_id": S3_KEY,
        "s3_secret_access_key": SecretStr(S3_KEY),
    }
    return S3FileStorage(settings.model_copy(update=s3_settings))


@pytest.fixture(params=["s3", "directory"])
def storage(request, s3_storage, tmp_path):
    return s3_storage if request.param == "s3" else DirectoryFileStorage(tmp_path)


async def read_file(storage, key):
    return b"".join([chunk async for chunk in await storage.open_file(key)])


async def test_saved_file_is_read_back(storage):
    content = bytes(range(256)) * (CHUNK_SIZE // 100)
    await storage.save_file("users/1/card", BytesIO(content))
    assert await read_file(storage, "users/1/card") == content


async def test_prefix_deletion_keeps_other_files(storage):
    for key in ("users/1/card", "users/12/card"):
        await storage.save_file(key, BytesIO(b"content"))
    await storage.delete_prefix("users/1/")
    assert await read_file(storage, "users/12/card") == b"content"
    with pytest.raises(NotFoundError):
        await storage.open_file("users/1/card")


async def test_missing_bucket_is_reported_as_unavailable(s3_storage, s3_bucket):
    s3_bucket.delete()
    with pytest.raises(UnavailableError):
        await s3_storage.save_file("users/1/card", BytesIO(b"content"))
