import json

import pytest

BURNS = {"category": "Trauma", "title": "Burns", "bodyMd": "Cool for ≥ 10 min.\u2028Cover."}
STROKE = {"category": "Medical", "title": "Stroke", "bodyMd": "Check glucose."}


def format_lines(*rows):
    return "\n".join(json.dumps(row, ensure_ascii=False) for row in rows)


@pytest.fixture
def import_file(run_cli, admin, tmp_path):
    async def run_import(text, verifier=admin):
        path = tmp_path / "protocols.jsonl"
        path.write_bytes(text.encode())
        options = ["--verified-by", verifier.email] if verifier else []
        result = await run_cli("import-protocols", path, "--agency", admin.agency_id, *options)
        return result.output

    return run_import


async def pull_versions(caller):
    return {item["title"]: item["version"] for item in await caller.pull_records("protocol")}


async def test_file_with_a_bom_crlf_and_blank_lines_is_imported_verbatim(import_file, provider):
    await import_file(f"\ufeff{format_lines(BURNS)}\r\n\r\n{format_lines(STROKE)}\r\n")
    records = await provider.pull_records("protocol")
    assert [record["bodyMd"] for record in records] == [BURNS["bodyMd"], STROKE["bodyMd"]]


async def test_import_without_a_verifier_creates_drafts(import_file, admin):
    await import_file(format_lines(BURNS), verifier=None)
    assert [item["status"] for item in await admin.request_json("GET", "/protocols")] == ["draft"]


async def test_second_import_verifies_the_drafts_of_the_first(import_file, provider):
    await import_file(format_lines(BURNS), verifier=None)
    await import_file(format_lines(BURNS))
    assert await pull_versions(provider) == {"Burns": 1}


async def test_second_import_updates_only_what_changed(import_file, provider):
    await import_file(format_lines(BURNS, STROKE))
    output = await import_file(format_lines(BURNS, STROKE | {"bodyMd": "Note the onset."}))
    assert output == "0 created, 1 updated, 1 unchanged.\n"
    assert await pull_versions(provider) == {"Burns": 1, "Stroke": 2}


async def test_second_import_does_not_restore_a_retired_protocol(import_file, admin):
    await import_file(format_lines(BURNS))
    [protocol] = await admin.pull_records("protocol")
    await admin.request_json("POST", f"/protocols/{protocol['id']}/retire")
    await import_file(format_lines(BURNS))
    assert await pull_versions(admin) == {}


async def test_import_does_not_overwrite_a_pending_edit(import_file, admin):
    protocol = await admin.publish_protocol("Burns", "Old text.", "Trauma")
    edit = BURNS | {"bodyMd": "An admin's edit.", "revision": protocol["revision"]}
    expected = await admin.request_json("PUT", f"/protocols/{protocol['id']}", edit)
    assert "has an unverified edit" in await import_file(format_lines(BURNS))
    assert await admin.request_json("GET", f"/protocols/{protocol['id']}") == expected


@pytest.mark.parametrize("second_line", ["{", '{"title": "Stroke"}', format_lines(BURNS)])
async def test_invalid_line_is_named_and_nothing_is_imported(import_file, admin, second_line):
    assert "Line 2" in await import_file(f"{format_lines(BURNS)}\n{second_line}")
    assert await admin.request_json("GET", "/protocols") == []


async def test_provider_cannot_be_the_verifier(import_file, provider):
    assert "no admin" in await import_file(format_lines(BURNS), verifier=provider)


async def test_spellings_of_one_category_are_merged(import_file, provider):
    await import_file(format_lines(BURNS, STROKE | {"category": "TRAUMA "}))
    assert {record["category"] for record in await provider.pull_records("protocol")} == {"Trauma"}
