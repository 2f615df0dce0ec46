async def upload_manual(caller, content):
    return await caller.post("/manual-imports", params={"fileName": "manual.pdf"}, content=content)


async def get_import(caller, import_id):
    return await caller.request_json("GET", f"/manual-imports/{import_id}")


async def list_titles(caller, import_id):
    return [draft["title"] for draft in (await get_import(caller, import_id))["drafts"]]
