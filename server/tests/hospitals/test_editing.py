from datetime import UTC, datetime, timedelta

import pytest

from tests.hospitals.support import ALDER, create_hospital


async def test_created_hospital_reaches_a_provider(admin, provider):
    hospital = await create_hospital(admin, traumaLevel=5, strokeLevel="thrombectomy")

    assert await provider.pull_records("hospital") == [hospital]


async def test_hospital_does_not_reach_another_agency(admin, other_admin):
    await create_hospital(admin)

    assert await other_admin.pull_records("hospital") == []


async def test_edit_keeps_omitted_fields(admin):
    hospital = await create_hospital(admin, stemi=True)

    body = ALDER | {"burn": True, "revision": 1}
    edited = await admin.request_json("PUT", f"/hospitals/{hospital['id']}", body)

    assert (edited["stemi"], edited["burn"], edited["revision"]) == (True, True, 2)


async def test_stale_edit_is_a_conflict_and_changes_nothing(admin):
    url = f"/hospitals/{(await create_hospital(admin))['id']}"
    winner = await admin.request_json("PUT", url, ALDER | {"burn": True, "revision": 1})

    response = await admin.put(url, json=ALDER | {"burn": False, "revision": 1})

    assert (response.status_code, response.json()["code"]) == (409, "stale_write")
    assert await admin.pull_records("hospital") == [winner]


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("PUT", ""), ("DELETE", ""), ("PUT", "/diversion"), ("DELETE", "/diversion")],
)
async def test_another_agencys_hospital_is_not_found(admin, other_admin, method, suffix):
    hospital = await create_hospital(admin)

    response = await other_admin.request(
        method,
        f"/hospitals/{hospital['id']}{suffix}?revision=1",
        json=ALDER | {"revision": 1, "durationMinutes": 60},
    )

    assert response.status_code == 404


async def test_provider_cannot_create_a_hospital(provider):
    assert (await provider.post("/hospitals", json=ALDER)).status_code == 403


async def test_deleted_hospital_leaves_the_devices(admin, provider):
    hospital = await create_hospital(admin)
    _, cursor = await provider.pull_changes()

    await admin.request_json("DELETE", f"/hospitals/{hospital['id']}?revision=1")

    changes, _ = await provider.pull_changes(cursor)
    assert changes == [{"type": "hospital", "id": hospital["id"], "record": None}]


async def test_diversion_expires_after_its_duration(admin, provider):
    url = f"/hospitals/{(await create_hospital(admin))['id']}/diversion"

    await admin.request_json("PUT", url, {"revision": 1, "note": "CT down", "durationMinutes": 120})

    [hospital] = await provider.pull_records("hospital")
    remaining = datetime.fromisoformat(hospital["diversionExpiresAt"]) - datetime.now(UTC)
    assert hospital["diversionNote"] == "CT down"
    assert timedelta(minutes=110) < remaining <= timedelta(minutes=120)


async def test_ending_a_diversion_clears_it(admin):
    url = f"/hospitals/{(await create_hospital(admin))['id']}/diversion"
    await admin.request_json("PUT", url, {"revision": 1, "note": "CT down", "durationMinutes": 60})

    hospital = await admin.request_json("DELETE", f"{url}?revision=2")

    assert (hospital["diversionNote"], hospital["diversionExpiresAt"]) == ("", None)


@pytest.mark.parametrize(
    ("lat", "lng", "message"),
    [(44.05, 123.09, "minus sign"), (-75.16, 39.95, "swapped"), (0, 0, "not a valid position")],
)
async def test_mistyped_coordinates_are_refused(admin, lat, lng, message):
    response = await admin.post("/hospitals", json=ALDER | {"lat": lat, "lng": lng})

    assert response.json()["code"] == "invalid_position"
    assert message in response.json()["message"]


async def test_positive_longitude_of_guam_is_accepted(admin):
    assert (await create_hospital(admin, lat=13.5, lng=144.8))["lng"] == 144.8
