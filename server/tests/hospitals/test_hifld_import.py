import pytest

from tests.hospitals.support import create_hospital, format_hifld, import_csv, preview_csv

THREE_AREAS = format_hifld(
    {},
    {"ID": "2", "NAME": "BIRCH", "COUNTY": "LINN"},
    {"ID": "3", "NAME": "CEDAR", "STATE": "KS"},
)


async def test_row_is_stored_in_readable_form(admin):
    [hospital] = await import_csv(admin, format_hifld({"NAME": "ST MARY'S OF MCCALL VA"}))

    assert hospital["name"] == "St Mary's of McCall VA"
    assert hospital["address"] == "100 NW 3rd Ave, Eugene, OR 97401"
    assert (hospital["phone"], hospital["lat"]) == ("", 44.05)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("LEVEL V", (5, None)),
        ("LEVEL I, LEVEL II PEDIATRIC", (1, 2)),
        ("LEVEL I PEDIATRIC", (None, 1)),
        ("LEVEL III, LEVEL I REHAB", (3, None)),
        ("LEVEL I PEDIATRIC REHAB", (None, None)),
        ("LEVEL II, LEVEL PEDIATRIC", (2, None)),
        ("TRH", (None, None)),
    ],
)
async def test_trauma_designation_is_split_into_adult_and_pediatric(admin, text, expected):
    [hospital] = await import_csv(admin, format_hifld({"TRAUMA": text}))

    assert (hospital["traumaLevel"], hospital["pediatricTraumaLevel"]) == expected


async def test_state_specific_trauma_designation_is_a_warning(admin):
    report = await preview_csv(admin, format_hifld({"TRAUMA": "TRH"}))

    assert '"TRH" is not a level' in report["warnings"][0]["message"]


@pytest.mark.parametrize(
    ("overrides", "group"),
    [
        ({"STATUS": "CLOSED"}, "closed"),
        ({"TYPE": "PSYCHIATRIC"}, "psychiatric"),
        ({"TYPE": "REHABILITATION"}, "rehabilitation"),
        ({"TYPE": "LONG TERM CARE"}, "longTermCare"),
        ({"TYPE": "SPECIAL", "NAICS_DESC": "HOSPITALS, ADDICTION"}, "psychiatric"),
        ({"NAME": "ALDER REHABILITATION HOSPITAL"}, "rehabilitation"),
    ],
)
async def test_non_receiving_facility_is_left_out(admin, overrides, group):
    report = await preview_csv(admin, format_hifld(overrides))

    assert report["createdCount"] == 0
    assert report["groups"] == [{"group": group, "rowCount": 1, "isIncluded": False}]


async def test_selected_group_is_imported_with_its_kind(admin):
    text = format_hifld({"TYPE": "PSYCHIATRIC"})

    [hospital] = await import_csv(admin, text, include="psychiatric")

    assert hospital["facilityKind"] == "psychiatric"


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({"state": "oregon"}, ["Alder General", "Birch"]),
        ({"state": "OR", "county": "Lane County"}, ["Alder General"]),
    ],
)
async def test_import_is_narrowed_to_an_area(admin, params, expected):
    hospitals = await import_csv(admin, THREE_AREAS, **params)

    assert sorted(item["name"] for item in hospitals) == expected


async def test_preview_lists_the_areas_to_choose_from(admin):
    report = await preview_csv(admin, THREE_AREAS, state="Oregon")

    assert [area["name"] for area in report["states"]] == ["Kansas", "Oregon"]
    assert [area["name"] for area in report["counties"]] == ["Lane", "Linn"]


@pytest.mark.parametrize(
    ("params", "message"),
    [
        ({"county": "Lane"}, "Choose a state"),
        ({"state": "Ohio"}, 'state "Ohio"'),
        ({"state": "OR", "county": "Lame"}, 'county "Lame"'),
    ],
)
async def test_ambiguous_or_absent_area_is_refused(admin, params, message):
    response = await admin.post("/hospitals/import", content=THREE_AREAS, params=params)

    assert message in response.json()["message"]


async def test_renamed_hospital_is_updated_by_its_id(admin):
    [original] = await import_csv(admin, format_hifld({}))

    [updated] = await import_csv(admin, format_hifld({"ID": "1297401", "NAME": "ALDER HEALTH"}))

    assert (updated["id"], updated["name"]) == (original["id"], "Alder Health")


async def test_closure_updates_a_listed_hospital(admin):
    await import_csv(admin, format_hifld({}))

    [hospital] = await import_csv(admin, format_hifld({"STATUS": "CLOSED"}))

    assert hospital["openingStatus"] == "closed"


async def test_closed_namesake_does_not_close_an_admins_hospital(admin):
    hospital = await create_hospital(admin)

    assert await import_csv(admin, format_hifld({"STATUS": "CLOSED"})) == [hospital]


async def test_values_from_the_editor_survive_a_second_import(admin):
    text = format_hifld({"TRAUMA": "LEVEL III", "TELEPHONE": "(541) 555-0100"})
    [imported] = await import_csv(admin, text)
    edits = {"traumaLevel": 2, "helipad": True, "stemi": True, "phone": "541-555-0199"}
    edited = await admin.request_json("PUT", f"/hospitals/{imported['id']}", imported | edits)

    report = await preview_csv(admin, text, confirm=True)

    assert await admin.pull_records("hospital") == [edited]
    assert "Trauma level II (the file says III)" in report["warnings"][0]["message"]


async def test_values_from_the_agencys_own_file_survive(admin):
    await import_csv(admin, "Name,Lat,Lng,Helipad\nAlder General,44.05,-123.09,yes")

    [hospital] = await import_csv(admin, format_hifld({"TRAUMA": "LEVEL IV"}))

    assert (hospital["helipad"], hospital["traumaLevel"]) == (True, 4)
