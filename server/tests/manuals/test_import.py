import io

import pytest
from PIL import Image
from sqlalchemy import update

from app.manuals.models import ManualImport
from app.manuals.pdf.document import MAX_FILE_SIZE, MAX_PAGE_COUNT
from app.manuals.tasks import MAX_ATTEMPT_COUNT, process_manual
from dev.server.samples._pdf_builder import PdfBuilder
from dev.server.samples.manuals import build_manual
from tests.manuals.requests import get_import, list_titles, upload_manual


def build_blank_pdf(page_count, password=None):
    pdf = PdfBuilder(password)
    for _ in range(page_count):
        pdf.end_page()
    return pdf.build()


async def test_splits_an_upload_into_drafts(manual):
    assert (manual["status"], manual["processedPageCount"]) == ("finished", 6)
    assert [(d["title"], d["pageNumbers"], d["flags"]) for d in manual["drafts"]] == [
        ("Front matter", [1], []),
        ("CPAP", [2, 3], []),
        ("Difficult Airway Algorithm", [4], ["flowchart"]),
        ("Spinal Motion Restriction", [5], []),
        ("Refusal of Care Form", [6], ["noText"]),
    ]


async def test_sends_no_draft_to_providers(manual, provider):
    assert not await provider.pull_records("protocol")


@pytest.mark.parametrize(
    ("content", "code"),
    [
        (b"", "not_pdf"),
        (b"PK\x03\x04 a Word document", "not_pdf"),
        (build_manual()[:900], "pdf_corrupt"),
        (build_blank_pdf(1, password="secret"), "pdf_encrypted"),
        (build_blank_pdf(MAX_PAGE_COUNT + 1), "too_many_pages"),
    ],
    ids=["empty", "word", "truncated", "encrypted", "long"],
)
async def test_refuses_an_unreadable_file_and_stores_nothing(admin, integrations, content, code):
    response = await upload_manual(admin, content)
    assert (response.status_code, response.json()["code"]) == (422, code)
    assert not integrations.file_storage.list_keys()


async def test_refuses_an_oversized_file(admin):
    assert (await upload_manual(admin, bytes(MAX_FILE_SIZE + 1))).status_code == 413


async def test_a_repeated_upload_returns_the_open_import(admin, manual):
    assert (await upload_manual(admin, build_manual())).json()["id"] == manual["id"]


async def test_a_repeated_task_adds_no_drafts(admin, manual, context):
    await process_manual(context, manual["id"])
    assert len(await admin.request_json("GET", "/protocols")) == len(manual["drafts"])


async def test_fails_an_import_that_keeps_crashing_its_worker(admin, context, run_tasks):
    import_id = (await upload_manual(admin, build_manual())).json()["id"]
    async with context.open_session() as session:
        await session.execute(update(ManualImport).values(attempt_count=MAX_ATTEMPT_COUNT))
    await run_tasks()
    assert (await get_import(admin, import_id))["failureCode"] == "processing_failed"


async def test_counts_drafts_and_verified_protocols(admin, load_draft):
    await admin.request_json("POST", f"/protocols/{(await load_draft('CPAP'))['id']}/verify")
    [summary] = await admin.request_json("GET", "/manual-imports")
    assert (summary["draftCount"], summary["verifiedCount"]) == (4, 1)


async def test_discarding_removes_drafts_and_files(admin, manual, run_tasks, integrations):
    await admin.delete(f"/manual-imports/{manual['id']}")
    await run_tasks()
    assert await admin.request_json("GET", "/protocols") == []
    assert not integrations.file_storage.list_keys()


async def test_discarding_keeps_verified_protocols_and_their_pages(
    admin, manual, load_draft, run_tasks
):
    draft = await load_draft("CPAP")
    await admin.request_json("POST", f"/protocols/{draft['id']}/verify")
    await admin.delete(f"/manual-imports/{manual['id']}")
    await run_tasks()
    assert await list_titles(admin, manual["id"]) == ["CPAP"]
    assert (await admin.get(f"/manual-pages/{draft['pages'][0]['fileId']}")).is_success


async def test_discarding_during_processing_leaves_nothing(
    admin, integrations, run_tasks, monkeypatch
):
    import_id = (await upload_manual(admin, build_manual())).json()["id"]
    storage = integrations.file_storage
    save_file = storage.save_file

    async def discard_and_save(key, source):
        await admin.delete(f"/manual-imports/{import_id}")
        await save_file(key, source)

    monkeypatch.setattr(storage, "save_file", discard_and_save)
    await run_tasks()
    assert await admin.request_json("GET", "/protocols") == []
    assert not storage.list_keys()


async def test_a_provider_opens_the_pages_of_a_verified_protocol(admin, provider, load_draft):
    await admin.request_json("POST", f"/protocols/{(await load_draft('CPAP'))['id']}/verify")
    [record] = await provider.pull_records("protocol")
    page = record["originalPages"][0]
    response = await provider.get(f"/manual-pages/{page['fileId']}")
    assert Image.open(io.BytesIO(response.content)).size == (page["width"], page["height"])


@pytest.mark.parametrize("actions", [[], ["verify", "retire"]], ids=["draft", "retired"])
async def test_a_provider_cannot_open_other_pages(admin, provider, load_draft, actions):
    draft = await load_draft("CPAP")
    for action in actions:
        await admin.request_json("POST", f"/protocols/{draft['id']}/{action}")
    assert (await provider.get(f"/manual-pages/{draft['pages'][0]['fileId']}")).status_code == 404


async def test_another_agency_finds_nothing(other_admin, manual, load_draft):
    draft = await load_draft("CPAP")
    responses = [
        await other_admin.get(f"/manual-imports/{manual['id']}"),
        await other_admin.delete(f"/manual-imports/{manual['id']}"),
        await other_admin.get(f"/manual-drafts/{draft['id']}"),
        await other_admin.get(f"/manual-pages/{draft['pages'][0]['fileId']}"),
    ]
    assert [response.status_code for response in responses] == [404] * 4
    assert await other_admin.request_json("GET", "/manual-imports") == []
