from uuid import uuid4

import pytest

from app.attachments import service

PDF = b"%PDF-1.7 course certificate"
URL = f"/attachments/{uuid4()}"


async def upload_file(caller, content=PDF, content_type="application/pdf", url=URL):
    return await caller.put(url, content=content, headers={"Content-Type": content_type})


async def test_owner_downloads_the_uploaded_file(user):
    assert (await upload_file(user)).status_code == 204

    response = await user.get(URL)

    assert (response.content, response.headers["Content-Type"]) == (PDF, "application/pdf")


async def test_agency_admin_cannot_download_a_providers_file(provider, admin):
    await upload_file(provider)

    assert (await admin.get(URL)).status_code == 404


async def test_another_user_cannot_overwrite_a_file(provider, admin):
    await upload_file(provider)
    await upload_file(admin, b"other content")

    assert (await provider.get(URL)).content == PDF


async def test_repeated_upload_stores_one_file(user, integrations):
    await upload_file(user)

    assert (await upload_file(user)).status_code == 204
    assert len(integrations.file_storage.list_keys()) == 1


@pytest.mark.parametrize(
    ("size", "status_code"), [(0, 422), (20 << 20, 204), ((20 << 20) + 1, 413)]
)
async def test_accepts_files_of_up_to_20_megabytes(user, size, status_code):
    assert (await upload_file(user, bytes(size))).status_code == status_code


async def test_rejects_an_oversized_body_without_content_length(user, integrations):
    async def generate_chunks():
        for _ in range(21):
            yield bytes(1 << 20)

    assert (await upload_file(user, generate_chunks())).status_code == 413
    assert integrations.file_storage.list_keys() == []


@pytest.mark.parametrize(
    ("content_type", "status_code"),
    [("Image/JPEG; name=card", 204), ("image/svg+xml", 422), ("text/html", 422)],
)
async def test_accepts_only_pdfs_and_raster_images(user, content_type, status_code):
    assert (await upload_file(user, content_type=content_type)).status_code == status_code


async def test_rejects_a_file_beyond_the_users_storage_limit(user, monkeypatch):
    monkeypatch.setattr(service, "MAX_TOTAL_SIZE_PER_USER", len(PDF))
    await upload_file(user)

    response = await upload_file(user, url=f"/attachments/{uuid4()}")

    assert (response.status_code, response.json()["code"]) == (413, "storage_full")


async def test_account_deletion_removes_the_files(user, integrations, run_tasks):
    await upload_file(user)

    await user.request_json("DELETE", "/account")
    await run_tasks()

    assert integrations.file_storage.list_keys() == []


async def test_account_deletion_during_an_upload_leaves_no_file(
    user, integrations, run_tasks, monkeypatch
):
    save_file = integrations.file_storage.save_file

    async def delete_account_and_save(key, source):
        await user.request_json("DELETE", "/account")
        await run_tasks()
        await save_file(key, source)

    monkeypatch.setattr(integrations.file_storage, "save_file", delete_account_and_save)

    assert (await upload_file(user)).status_code == 401
    assert integrations.file_storage.list_keys() == []
