import pytest

from tests.hospitals.support import create_hospital, import_csv, preview_csv

HEADER = "Name,Latitude,Longitude,Phone,Trauma level,STEMI\n"


async def test_preview_writes_nothing(admin):
    report = await preview_csv(admin, HEADER + "Alder,44.05,-123.09,,,")

    assert report["createdCount"] == 1
    assert await admin.pull_records("hospital") == []


async def test_template_imports_as_it_is(admin):
    template = await admin.request_json("GET", "/hospitals/import/template")

    [hospital] = await import_csv(admin, template["text"])

    assert hospital["address"] == "100 Example St, Eugene, OR 97401"
    assert (hospital["traumaLevel"], hospital["strokeLevel"]) == (2, "primary")
    assert (hospital["stemi"], hospital["burn"]) == (True, False)


async def test_european_spreadsheet_gives_the_same_values(admin):
    text = "Our hospitals;;\n\nNAME;lat;LNG;phone\nAlder;44,052;-123,087;541.555.0100\n;;\n"

    [hospital] = await import_csv(admin, text)

    assert (hospital["lat"], hospital["lng"]) == (44.052, -123.087)
    assert hospital["phone"] == "(541) 555-0100"


@pytest.mark.parametrize(
    ("row", "message"),
    [
        ("Birch,44.5,123.09,,,", "lost its minus sign, write -123.09"),
        ("Birch,-123.09,44.5,,,", "swapped"),
        ("Birch,,-123.09,,,", "Latitude is empty"),
        ("Birch,44.5,-123.09,ask dispatch,,", 'Phone "ask dispatch"'),
        ("Birch,44.5,-123.09,,VI,", 'Trauma level "VI"'),
        ("Birch,44.5,-123.09,,I or II,", 'Trauma level "I or II"'),
        ("Birch,44.5,-123.09,,,maybe", 'STEMI "maybe"'),
        ("B" * 201 + ",44.5,-123.09,,,", "Name is too long"),
        ("ALDER,44.051,-123.09,,,", "Same hospital as row 2"),
    ],
)
async def test_invalid_row_is_reported_and_skipped(admin, row, message):
    report = await preview_csv(admin, f"{HEADER}Alder,44.05,-123.09,,,\n{row}", confirm=True)

    [error] = report["errors"]
    assert error["rowNumber"] == 3
    assert message in error["message"]
    assert [item["name"] for item in await admin.pull_records("hospital")] == ["Alder"]


async def test_unreadable_file_is_refused_with_the_cause(admin):
    response = await admin.post("/hospitals/import", content=b"Name\nAlder")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_csv")
    assert "Latitude, Longitude" in response.json()["message"]


async def test_second_import_updates_without_duplicating(admin):
    [original] = await import_csv(admin, HEADER + "St. Anne,44.05,-123.09,,III,yes")

    [updated] = await import_csv(admin, HEADER + "Saint Anne,44.051,-123.09,,Level 2,no")

    assert (updated["id"], updated["traumaLevel"], updated["stemi"]) == (original["id"], 2, False)


async def test_identical_import_publishes_nothing(admin):
    text = HEADER + "Alder,44.05,-123.09,541-555-0100,III,yes"
    hospitals = await import_csv(admin, text)

    assert await import_csv(admin, text) == hospitals


async def test_empty_cell_keeps_the_stored_capability(admin):
    await create_hospital(admin, traumaLevel=2, stemi=True, burn=True)

    [hospital] = await import_csv(admin, HEADER + "Alder General,44.05,-123.09,541-555-0100,,")

    assert (hospital["traumaLevel"], hospital["stemi"], hospital["burn"]) == (2, True, True)


async def test_preview_shows_the_old_and_the_new_value(admin):
    await create_hospital(admin, traumaLevel=2)

    report = await preview_csv(admin, HEADER + "Alder General,44.05,-123.09,,none,")

    assert report["changes"][0]["detail"] == "Trauma level: II → none"


@pytest.mark.parametrize("row", ["Alder General,45,-123.09", "Alder Medical Center,44.05,-123.09"])
async def test_similar_hospital_is_added_with_a_warning(admin, row):
    await create_hospital(admin)

    report = await preview_csv(admin, HEADER + row)

    assert report["createdCount"] == 1
    assert "May duplicate Alder General" in report["warnings"][0]["message"]


async def test_id_reused_by_another_file_does_not_overwrite(admin):
    await import_csv(admin, "ID,Name,Lat,Lng\n1,Alder,44.05,-123.09")

    hospitals = await import_csv(admin, "ID,Name,Lat,Lng\n1,Birch,45.5,-122.6")

    assert sorted(item["name"] for item in hospitals) == ["Alder", "Birch"]


async def test_import_does_not_touch_another_agency(admin, other_admin):
    hospital = await create_hospital(other_admin)

    await import_csv(admin, HEADER + "Alder General,44.05,-123.09,,I,")

    assert await other_admin.pull_records("hospital") == [hospital]
