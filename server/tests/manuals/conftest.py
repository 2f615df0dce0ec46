import pytest

from app.manuals.pdf.document import inspect_pdf, read_pages
from app.manuals.splitter import split_manual
from dev.server.samples._pdf_builder import PdfBuilder
from dev.server.samples.manuals import build_manual
from tests.manuals.requests import upload_manual


@pytest.fixture
def pdf():
    return PdfBuilder()


@pytest.fixture
def split_pdf(pdf, tmp_path):
    """Split what the test has drawn on `pdf`."""

    def split():
        path = tmp_path / "manual.pdf"
        path.write_bytes(pdf.build())
        summary = inspect_pdf(path)
        pages = [page for page, _ in read_pages(path, summary.page_count)]
        return split_manual(pages, summary.bookmarks, "Manual")

    return split


@pytest.fixture
def read_first_page(split_pdf):
    return lambda: split_pdf()[0].pages[0]


@pytest.fixture
async def manual(admin, run_tasks):
    """The finished import of the sample manual."""
    import_id = (await upload_manual(admin, build_manual())).json()["id"]
    await run_tasks()
    return await admin.request_json("GET", f"/manual-imports/{import_id}")


@pytest.fixture
def load_draft(admin, manual):
    async def load_draft_by_title(title):
        [summary] = [draft for draft in manual["drafts"] if draft["title"] == title]
        return await admin.request_json("GET", f"/manual-drafts/{summary['id']}")

    return load_draft_by_title
