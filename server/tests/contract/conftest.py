from uuid import uuid4

import pytest

from tests.contract.routes import PDF_BYTES
from tests.formulary.factories import create_draft as create_medication_draft
from tests.hospitals.support import create_hospital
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
