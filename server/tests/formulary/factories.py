def build_rule(**overrides):
    return {
        "indication": "Bradycardia",
        "route": "IV/IO",
        "dosePerKg": 0.01,
        "maxSingleDose": 0.5,
        **overrides,
    }


def build_fixed_rule(**overrides):
    fields = {"dosePerKg": None, "maxSingleDose": None, "fixedDose": 1, "population": "Adult"}
    return build_rule(**fields | overrides)


def build_medication(*rules, **overrides):
    return {
        "name": "Epinephrine",
        "unit": "mg",
        "concentrationMgPerMl": 0.1,
        "rules": list(rules) or [build_rule()],
        **overrides,
    }


async def create_draft(admin, *rules, **overrides):
    return await admin.request_json("POST", "/medications", build_medication(*rules, **overrides))


async def post_verification(admin, detail, **fields):
    body = {"revision": detail["revision"], **fields}
    return await admin.post(f"/medications/{detail['id']}/verify", json=body)


async def publish_medication(admin, *rules, **overrides):
    response = await post_verification(admin, await create_draft(admin, *rules, **overrides))
    assert response.is_success, response.text
    return response.json()


async def put_draft(admin, detail, *rules, **overrides):
    body = build_medication(*rules, revision=detail["revision"], **overrides)
    return await admin.put(f"/medications/{detail['id']}", json=body)


async def pull_doses(provider):
    records = await provider.pull_records("medication")
    return [rule["dosePerKg"] for record in records for rule in record["rules"]]
