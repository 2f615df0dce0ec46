import pytest

from tests.formulary.factories import create_draft, post_verification, publish_medication, put_draft

HEADER = "Medication,Concentration,Concentration unit,Indication,Route,Dose,Dose unit,Max dose"
EPINEPHRINE_ROW = "Epinephrine,0.1,mg/mL,Bradycardia,IV/IO,0.01,mg/kg,0.5"
FENTANYL_ROW = "Fentanyl,50,mcg/mL,Pain,IV,1,mcg/kg,100"


async def import_text(admin, text, *, confirm=True):
    response = await admin.post(f"/medications/import?confirm={confirm}", content=text.encode())
    assert response.is_success, response.text
    return response.json()


async def import_rows(admin, *rows, confirm=True):
    return await import_text(admin, "\n".join([HEADER, *rows]), confirm=confirm)


async def list_details(admin):
    summaries = await admin.request_json("GET", "/medications")
    return [await admin.request_json("GET", f"/medications/{item['id']}") for item in summaries]


async def test_a_preview_writes_nothing(admin):
    report = await import_rows(admin, FENTANYL_ROW, confirm=False)

    assert report["changes"][0]["title"] == "Fentanyl 50 mcg/mL"
    assert await list_details(admin) == []


async def test_an_import_lands_as_drafts(admin, provider):
    await import_rows(admin, EPINEPHRINE_ROW, FENTANYL_ROW)

    assert [detail["status"] for detail in await list_details(admin)] == ["draft", "draft"]
    assert await provider.pull_records("medication") == []


async def test_a_concentration_in_mcg_is_stored_in_mg(admin):
    await import_rows(admin, FENTANYL_ROW)

    [detail] = await list_details(admin)
    assert detail["latest"].items() >= {"unit": "mcg", "concentrationMgPerMl": 0.05}.items()


async def test_the_template_imports_with_each_rule_kind(admin):
    template = await admin.request_json("GET", "/medications/import/template")

    await import_text(admin, template["text"])

    [detail] = await list_details(admin)
    per_kg, fixed, infusion = detail["latest"]["rules"]
    assert per_kg.items() >= {"dosePerKg": 0.01, "isMaxWeightInclusive": False}.items()
    assert fixed.items() >= {"fixedDose": 0.5, "minWeightKg": 40}.items()
    assert infusion.items() >= {"unit": "mcg", "upperDose": 10, "isInfusion": True}.items()


async def test_importing_the_verified_content_changes_nothing(admin):
    await publish_medication(admin, pubchemCid=5816)

    report = await import_rows(admin, EPINEPHRINE_ROW)

    assert report["unchangedCount"] == 1
    assert [detail["hasDraft"] for detail in await list_details(admin)] == [False]


async def test_a_second_import_updates_the_same_vial(admin):
    await import_rows(admin, FENTANYL_ROW)

    await import_rows(admin, "FENTANYL,0.05,mg/mL,Pain,IV,2,mcg/kg,100")

    [detail] = await list_details(admin)
    assert detail["latest"]["rules"][0]["dosePerKg"] == 2


async def test_an_imported_tenfold_change_needs_confirmation(admin):
    await publish_medication(admin)
    await import_rows(admin, EPINEPHRINE_ROW.replace("0.01", "0.1"))

    [detail] = await list_details(admin)
    assert (await post_verification(admin, detail)).json()["code"] == "tenfold_change"


async def test_a_file_as_a_european_spreadsheet_saves_it_equals_a_clean_one(admin):
    await import_rows(admin, EPINEPHRINE_ROW)
    header, row = (line.replace(",", ";").replace(".", ",") for line in (HEADER, EPINEPHRINE_ROW))

    report = await import_text(admin, f"\ufeffFormulary;;\r\n\r\n{header.upper()}\r\n;;\r\n{row}")

    assert (report["unchangedCount"], report["errors"]) == (1, [])


@pytest.mark.parametrize(
    ("row", "expected_text"),
    [
        ("Fentanyl,50,mcg/mL,Pain,IN,1-2,mcg/kg,100", 'Dose "1-2" is a range'),
        ("Fentanyl,50,mcg/mL,Pain,IN,0,mcg/kg,100", 'Dose "0" must be from'),
        ("Fentanyl,50,mcg/mL,Pain,IN,1,mcg/lb,100", 'Dose unit "mcg/lb" is not recognized'),
        ("Fentanyl,50,mcg/mL,Pain,IN,1,mcg/kg/h,100", "is not recognized"),
        ('Fentanyl,50,mcg/mL,Pain,IN,1,mcg/kg,"1,000"', "could mean 1000 or 1"),
        ("Fentanyl,50,,Pain,IN,1,mcg/kg,100", "both Concentration and Concentration unit"),
        ("Fentanyl,50,mcg/mL,Pain,IN,50,mcg,", "who it is for"),
        ("Fentanyl,50,mcg/mL,pain,iv,2,mcg/kg,100", "Two doses"),
        (",,,Pain,IN,1,mcg/kg,100", "Medication is empty"),
    ],
)
async def test_a_row_with_an_error_excludes_its_whole_drug(admin, row, expected_text):
    report = await import_rows(admin, FENTANYL_ROW, row, EPINEPHRINE_ROW)

    [error] = report["errors"]
    assert error["rowNumber"] == 3
    assert expected_text in error["message"]
    assert [detail["latest"]["name"] for detail in await list_details(admin)] == ["Epinephrine"]


async def test_a_row_links_to_a_protocol_by_title(admin):
    protocol = await admin.publish_protocol("Pain Management")

    await import_text(admin, f"{HEADER},Protocol\n{FENTANYL_ROW},pain management")

    [detail] = await list_details(admin)
    assert detail["latest"]["rules"][0]["protocolId"] == protocol["id"]


async def test_warns_of_a_dose_per_kg_without_a_maximum(admin):
    report = await import_rows(admin, FENTANYL_ROW.removesuffix("100"))

    assert report["warnings"] == [{"rowNumber": 2, "message": "This dose per kg has no maximum."}]


async def test_warns_before_replacing_a_draft(admin):
    await create_draft(admin, presentation="10 mL syringe")

    report = await import_rows(admin, EPINEPHRINE_ROW, confirm=False)

    assert "replaces the unverified draft" in report["warnings"][0]["message"]


async def test_keeps_a_draft_that_changes_the_concentration(admin):
    await put_draft(admin, await publish_medication(admin), concentrationMgPerMl=0.2)

    report = await import_rows(admin, EPINEPHRINE_ROW)

    assert "Verify or discard that draft first" in report["errors"][0]["message"]


async def test_spellings_of_one_name_are_one_medication(admin):
    await import_rows(admin, FENTANYL_ROW, "ｆｅｎｔａｎｙｌ.,50,mcg/mL,Pain,IN,2,mcg/kg,100")

    [detail] = await list_details(admin)
    assert len(detail["latest"]["rules"]) == 2


@pytest.mark.parametrize("symbol", ["?", "\ufffd", "\uf06d"])
@pytest.mark.parametrize("unit", ["mcg/mL", "mcg/kg"])
async def test_rejects_a_unit_that_lost_its_micro_sign(admin, symbol, unit):
    report = await import_rows(admin, FENTANYL_ROW.replace(unit, unit.replace("mc", symbol)))

    assert "Write mcg" in report["errors"][0]["message"]
    assert await list_details(admin) == []


@pytest.mark.parametrize("micro_sign", ["\u00b5", "\u03bc"])
async def test_reads_a_micro_sign_as_mcg(admin, micro_sign):
    report = await import_rows(admin, FENTANYL_ROW.replace("mc", micro_sign))

    assert report["changes"][0]["title"] == "Fentanyl 50 mcg/mL"


@pytest.mark.parametrize(
    ("header", "expected_header"),
    [
        ("Max dose (mg)", "Max dose"),
        ("Max dose (mg/kg)", "Max dose"),
        ("Dose limit", "Max dose"),
        ("Max weight (lb)", "Max weight kg"),
        ("Min weight", "Min weight kg"),
        ("MaxWeight", "Max weight kg"),
        ("Conc. (mg/mL)", "Concentration"),
    ],
)
async def test_refuses_a_file_with_an_unrecognized_dosing_column(admin, header, expected_header):
    text = f"{HEADER.replace('Max dose', header)}\n{FENTANYL_ROW}"

    response = await admin.post("/medications/import?confirm=true", content=text.encode())

    assert response.json()["code"] == "invalid_csv"
    assert f'"{header}" is not recognized' in response.json()["message"]
    assert f'Rename it to "{expected_header}"' in response.json()["message"]


async def test_ignores_a_column_that_is_unrelated_to_dosing(admin):
    report = await import_text(admin, f"{HEADER},Administered by\n{FENTANYL_ROW},Paramedic")

    assert (report["createdCount"], report["ignoredHeaders"]) == (1, ["Administered by"])
