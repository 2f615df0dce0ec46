from uuid import uuid4

import pytest

from dev.server.samples.manuals import build_manual
from tests.contract.routes import PDF_BYTES
from tests.formulary.factories import create_draft as create_medication_draft
from tests.hospitals.support import create_hospital
from tests.manuals.requests import get_import, upload_manual
from tests.support.records import put_shift


@pytest.fixture
async def path_values(admin, create_caller):
    """One resource of `admin`, or of their agency, for each path parameter of the API."""
    member = await create_caller("member@jumpbag.example")
    await member.join_agency(admin)
    attachment_id = uuid4()
    headers = {"Content-Type": "application/pdf"}
    await admin.put(f"/attachments/{attachment_id}", content=PDF_BYTES, headers=headers)
    return {
        "user_id": member.user_id,
        "type": "shift",
        "id": (await put_shift(admin)).json()["id"],
        "protocol_id": (await admin.create_draft())["id"],
        "medication_id": (await create_medication_draft(admin))["id"],
        "hospital_id": (await create_hospital(admin))["id"],
        "attachment_id": attachment_id,
    }


@pytest.fixture
def import_manual(admin, run_tasks):
    """Import the sample manual, which is slow, and return the path values of its routes."""

    async def import_sample():
        import_id = (await upload_manual(admin, build_manual())).json()["id"]
        await run_tasks()
        first, second, *_ = (await get_import(admin, import_id))["drafts"]
        verified = await admin.request_json("POST", f"/protocols/{first['id']}/verify")
        file_id = verified["originalPages"][0]["fileId"]
        return {"import_id": import_id, "protocol_id": second["id"], "file_id": file_id}

    return import_sample
