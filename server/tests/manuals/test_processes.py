"""Imports through two API processes, a Celery worker on Redis and an S3 server."""

import asyncio
import os
import subprocess
import sys

import psycopg

from dev.server.samples.manuals import build_manual
from tests.manuals.requests import get_import, upload_manual
from tests.support.live import CHANGED, connect_live, receive_message
from tests.support.waiting import wait_until

LIVE_UPDATE_TIMEOUT_SECONDS = 2


async def wait_for_import(admin, import_id, is_expected):
    async def get_expected_import():
        manual = await get_import(admin, import_id)
        return manual if is_expected(manual) else None

    return await wait_until(get_expected_import)


def is_finished(manual):
    return manual["status"] == "finished"


async def create_admin(connect_caller, api):
    admin = await connect_caller(api, "admin@jumpbag.example")
    await admin.create_agency()
    return admin


async def test_an_imported_protocol_reaches_a_client_of_the_other_process(
    start_api, start_worker, connect_caller
):
    start_worker()
    admin, second_api = await create_admin(connect_caller, start_api()), start_api()
    provider = await connect_caller(second_api, "provider@jumpbag.example")
    await provider.join_agency(admin)
    import_id = (await upload_manual(admin, build_manual())).json()["id"]
    manual = await wait_for_import(admin, import_id, is_finished)

    async with connect_live(second_api.url, provider.token) as socket:
        await receive_message(socket)
        await admin.request_json("POST", f"/protocols/{manual['drafts'][1]['id']}/verify")
        async with asyncio.timeout(LIVE_UPDATE_TIMEOUT_SECONDS):
            assert await receive_message(socket) == CHANGED

    [record] = await provider.pull_records("protocol")
    image = await provider.get(f"/manual-pages/{record['originalPages'][0]['fileId']}")
    assert (record["title"], image.headers["content-type"]) == ("CPAP", "image/webp")


async def test_an_import_resumes_after_its_worker_is_killed(
    start_api, start_worker, connect_caller, database_url, s3_bucket, pdf
):
    page_count = 60
    for index in range(page_count):
        pdf.add_page(
            f"Protocol {chr(ord('A') + index // 3)}", ["Assess the patient and the scene."]
        )
    worker = start_worker()
    admin = await create_admin(connect_caller, start_api())
    import_id = (await upload_manual(admin, pdf.build())).json()["id"]
    await wait_for_import(admin, import_id, lambda manual: manual["processedPageCount"] > 0)

    worker.kill()
    assert (await get_import(admin, import_id))["status"] == "processing"
    # Skips the retry delay.
    async with await psycopg.AsyncConnection.connect(database_url) as connection:
        await connection.execute("UPDATE pending_tasks SET due_at = now()")
    worker.start()

    manual = await wait_for_import(admin, import_id, is_finished)
    assert len(await admin.request_json("GET", "/protocols")) == len(manual["drafts"]) == 20
    assert sum(item.key.endswith(".webp") for item in s3_bucket.objects.all()) == page_count


async def test_the_command_imports_a_manual(
    start_api, start_worker, connect_caller, release_environment, tmp_path
):
    start_worker()
    admin = await create_admin(connect_caller, start_api())
    path = tmp_path / "manual.pdf"
    path.write_bytes(build_manual())
    command = [
        sys.executable,
        "-m",
        "app.cli",
        "import-manual",
        path,
        "--agency",
        str(admin.agency_id),
    ]
    output = await asyncio.to_thread(
        subprocess.check_output, command, env=os.environ | release_environment, text=True
    )
    assert "Airway / CPAP" in output
    assert len(await admin.request_json("GET", "/protocols")) == 5
