import pytest


async def test_update_reaches_providers_and_keeps_omitted_fields(admin, provider):
    await admin.request_json("PATCH", "/agency", {"medicalControlPhone": "541-555-0100"})
    await admin.request_json("PATCH", "/agency", {"name": "Lane Fire"})
    assert await provider.pull_records("agency") == [
        {
            "id": str(admin.agency_id),
            "name": "Lane Fire",
            "region": "Oregon",
            "medicalControlPhone": "541-555-0100",
        }
    ]


@pytest.mark.parametrize("phone", ["(541) 555-0100", "+1 541.555.0100 ext. 12", "5415550100", None])
async def test_medical_control_phone_is_stored_as_typed(admin, phone):
    await admin.request_json("PATCH", "/agency", {"medicalControlPhone": "911"})
    agency = await admin.request_json("PATCH", "/agency", {"medicalControlPhone": phone})
    assert agency["medicalControlPhone"] == phone


@pytest.mark.parametrize("phone", ["call dispatch", "*21*5415550100#", "12"])
async def test_invalid_medical_control_phone_is_rejected(admin, phone):
    assert (await admin.patch("/agency", json={"medicalControlPhone": phone})).status_code == 422


async def test_members_are_listed_with_admins_first(admin, provider, other_admin):
    members = await admin.request_json("GET", "/agency/members")
    assert [member["email"] for member in members] == [admin.email, provider.email]


async def test_promotion_reaches_the_device_of_the_member(admin, provider):
    await admin.request_json("PUT", f"/agency/members/{provider.user_id}", {"role": "admin"})
    assert (await provider.pull_records("account"))[0]["role"] == "admin"


async def test_removed_member_receives_no_protocols(admin, provider):
    await admin.publish_protocol()
    await admin.request_json("DELETE", f"/agency/members/{provider.user_id}")
    assert await provider.pull_records("protocol") == []


async def test_only_admin_is_the_last_admin(admin, provider, other_admin):
    assert await admin.request_json("GET", "/account/membership") == {"isLastAdmin": True}
    assert await provider.request_json("GET", "/account/membership") == {"isLastAdmin": False}


async def test_one_of_two_admins_is_not_the_last_admin(admin, provider):
    await admin.request_json("PUT", f"/agency/members/{provider.user_id}", {"role": "admin"})
    assert await admin.request_json("GET", "/account/membership") == {"isLastAdmin": False}
