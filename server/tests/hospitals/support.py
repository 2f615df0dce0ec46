ALDER = {"name": "Alder General", "lat": 44.05, "lng": -123.09}
HIFLD_DEFAULTS = {
    "X": "-123.09",
    "Y": "44.05",
    "ID": "0001297401",
    "NAME": "ALDER GENERAL",
    "ADDRESS": "100 NW 3RD AVE",
    "CITY": "EUGENE",
    "STATE": "OR",
    "ZIP": "97401",
    "TELEPHONE": "NOT AVAILABLE",
    "TYPE": "GENERAL ACUTE CARE",
    "STATUS": "OPEN",
    "COUNTY": "LANE",
    "LATITUDE": "44.0500000000001",
    "LONGITUDE": "-123.09",
    "NAICS_DESC": "GENERAL MEDICAL AND SURGICAL HOSPITALS",
    "TRAUMA": "NOT AVAILABLE",
    "HELIPAD": "N",
}


def format_hifld(*overrides_by_row):
    rows = [(HIFLD_DEFAULTS | overrides).values() for overrides in overrides_by_row]
    lines = [",".join(f'"{cell}"' for cell in row) for row in [HIFLD_DEFAULTS, *rows]]
    return "\ufeff" + "\n".join(lines)


async def create_hospital(admin, **fields):
    return await admin.request_json("POST", "/hospitals", ALDER | fields)


async def preview_csv(admin, text, **params):
    response = await admin.post("/hospitals/import", content=text.encode(), params=params)
    assert response.is_success, response.text
    return response.json()


async def import_csv(admin, text, **params):
    """Returns the agency's hospitals after the import."""
    await preview_csv(admin, text, confirm=True, **params)
    return await admin.pull_records("hospital")
