import asyncio

import pytest

from tests.formulary.factories import (
    build_medication,
    build_rule,
    create_draft,
    post_verification,
    publish_medication,
    pull_doses,
    put_draft,
)


async def test_a_draft_reaches_no_device(admin, provider):
    await create_draft(admin)

    assert await provider.pull_records("medication") == []


async def test_a_verified_medication_syncs_with_its_rules(admin, provider):
    detail = await publish_medication(admin)

    [record] = await provider.pull_records("medication")
    assert record["concentrationMgPerMl"] == 0.1
    assert record["rules"][0].items() >= build_rule(unit="mg", medicationId=detail["id"]).items()


async def test_devices_keep_the_verified_dose_until_the_edit_is_verified(admin, provider):
    detail = await publish_medication(admin)
    edited = (await put_draft(admin, detail, build_rule(dosePerKg=0.02))).json()
    assert await pull_doses(provider) == [0.01]

    await post_verification(admin, edited)

    assert await pull_doses(provider) == [0.02]


async def test_saving_the_verified_content_leaves_no_draft(admin):
    response = await put_draft(admin, await publish_medication(admin))

    assert response.json()["hasDraft"] is False


async def test_one_of_two_concurrent_edits_is_stale(admin):
    detail = await create_draft(admin)

    responses = await asyncio.gather(
        put_draft(admin, detail, build_rule(dosePerKg=0.02)),
        put_draft(admin, detail, build_rule(dosePerKg=0.03)),
    )

    assert {response.json().get("code") for response in responses} == {None, "stale_write"}


async def test_a_draft_that_changed_after_review_is_not_verified(admin, provider):
    reviewed = await create_draft(admin)
    await put_draft(admin, reviewed, build_rule(dosePerKg=0.02))

    response = await post_verification(admin, reviewed)

    assert response.json()["code"] == "stale_write"
    assert await pull_doses(provider) == []


async def test_discarding_an_edit_keeps_the_verified_record(admin):
    detail = await publish_medication(admin)
    edited = (await put_draft(admin, detail, build_rule(dosePerKg=0.02))).json()

    await admin.request_json(
        "DELETE", f"/medications/{detail['id']}/draft?revision={edited['revision']}"
    )

    latest = (await admin.request_json("GET", f"/medications/{detail['id']}"))["latest"]
    assert latest == detail["verified"]


async def test_discarding_a_new_medication_deletes_it(admin):
    detail = await create_draft(admin)

    await admin.request_json("DELETE", f"/medications/{detail['id']}/draft?revision=1")

    assert await admin.request_json("GET", "/medications") == []


async def test_a_retired_medication_leaves_devices_until_it_is_verified_again(admin, provider):
    detail = await publish_medication(admin)
    retired = await admin.request_json(
        "POST", f"/medications/{detail['id']}/retire", {"revision": detail["revision"]}
    )
    assert await pull_doses(provider) == []

    await post_verification(admin, retired)

    assert await pull_doses(provider) == [0.01]


async def test_the_same_vial_cannot_be_added_twice(admin):
    await create_draft(admin)

    response = await admin.post(
        "/medications", json=build_medication(name="EPINEPHRINE", unit="mcg")
    )

    assert response.json()["code"] == "duplicate_medication"


async def test_a_rule_cannot_link_to_a_protocol_of_another_agency(admin, other_admin):
    protocol = await other_admin.publish_protocol()

    response = await admin.post(
        "/medications", json=build_medication(build_rule(protocolId=protocol["id"]))
    )

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("PUT", ""), ("DELETE", "/draft"), ("POST", "/verify"), ("POST", "/retire")],
)
async def test_only_admins_of_the_agency_reach_a_medication(
    admin, provider, other_admin, method, suffix
):
    detail = await publish_medication(admin)
    url = f"/medications/{detail['id']}{suffix}?revision={detail['revision']}"
    body = build_medication(revision=detail["revision"])

    assert (await provider.request(method, url, json=body)).status_code == 403
    assert (await other_admin.request(method, url, json=body)).status_code == 404
