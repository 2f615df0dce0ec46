import pytest

from tests.hospitals.support import format_hifld


@pytest.fixture
def import_file(run_cli, admin, tmp_path):
    def run(text, *options):
        path = tmp_path / "hospitals.csv"
        path.write_text(text, encoding="utf-8")
        return run_cli("import-hospitals", path, "--agency", admin.agency_id, *options)

    return run


async def test_import_without_confirm_only_previews(import_file, admin):
    result = await import_file(format_hifld({}))

    assert "row 2: create: Alder General" in result.output
    assert await admin.pull_records("hospital") == []


async def test_confirmed_import_applies_the_area_and_group_options(import_file, admin):
    text = format_hifld({"TYPE": "PSYCHIATRIC"}, {"ID": "2", "NAME": "BIRCH", "COUNTY": "LINN"})

    await import_file(text, "--county", "lane", "--include", "psychiatric", "--confirm")

    assert [item["name"] for item in await admin.pull_records("hospital")] == ["Alder General"]


async def test_row_error_sets_the_exit_status(import_file):
    result = await import_file(format_hifld({"LONGITUDE": "123.09"}))

    assert result.exit_code == 1
    assert "row 2: error: Longitude 123.09" in result.output


async def test_printed_template_can_be_imported(run_cli, import_file):
    template = (await run_cli("print-hospital-template")).output

    assert "1 new" in (await import_file(template)).output
