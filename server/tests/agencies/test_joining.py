import pytest

from app.agencies.commands import set_listed
from app.agencies.service import FAILED_JOINS


@pytest.fixture
async def listed_agency(context, admin):
    await set_listed(context, str(admin.agency_id), is_listed=True)
    return await admin.request_json("GET", "/agency")


def choose_agency(caller, **choice):
    return caller.put("/account/agency", json=choice)


async def test_creator_becomes_the_admin(admin):
    account = await admin.request_json("GET", "/account")
    assert (account["agencyId"], account["role"]) == (str(admin.agency_id), "admin")


async def test_new_agency_is_not_listed(user, admin):
    assert await user.request_json("GET", "/agencies") == []


async def test_client_cannot_list_an_agency(admin):
    assert not (await admin.request_json("PATCH", "/agency", {"isListed": True}))["isListed"]


@pytest.mark.parametrize(("query", "count"), [("oregon LANE", 1), ("benton", 0), ("%25", 0)])
async def test_search_matches_every_word_literally(user, listed_agency, query, count):
    assert len(await user.request_json("GET", f"/agencies?query={query}")) == count


async def test_search_does_not_reveal_the_join_code(user, listed_agency):
    assert listed_agency["joinCode"] not in (await user.get("/agencies")).text


async def test_listed_agency_is_joined_by_id_as_a_provider(user, listed_agency):
    account = (await choose_agency(user, agencyId=listed_agency["id"], role="admin")).json()
    assert (account["agencyId"], account["role"]) == (listed_agency["id"], "provider")


async def test_unlisted_agency_is_not_joined_by_id(user, admin):
    assert (await choose_agency(user, agencyId=str(admin.agency_id))).status_code == 404


async def test_agency_can_require_its_join_code(user, admin, listed_agency):
    await admin.request_json("PATCH", "/agency", {"requiresJoinCode": True})
    response = await choose_agency(user, agencyId=listed_agency["id"])
    assert (response.status_code, response.json()["code"]) == (403, "join_code_required")


async def test_join_code_ignores_case_spaces_and_dashes(user, listed_agency):
    code = listed_agency["joinCode"].lower()
    response = await choose_agency(user, joinCode=f" {code[:4]}-{code[4:]} ")
    assert response.json()["agencyId"] == listed_agency["id"]


async def test_rotation_invalidates_the_join_code(user, admin, listed_agency):
    await admin.request_json("POST", "/agency/join-code")
    response = await choose_agency(user, joinCode=listed_agency["joinCode"])
    assert (response.status_code, response.json()["code"]) == (404, "invalid_join_code")


async def test_join_code_attempts_are_limited(user):
    for _ in range(FAILED_JOINS.limit):
        await choose_agency(user, joinCode="AAAAAAAA")
    assert (await choose_agency(user, joinCode="AAAAAAAA")).status_code == 429


async def test_admin_role_does_not_follow_to_another_agency(other_admin, listed_agency):
    response = await choose_agency(other_admin, agencyId=listed_agency["id"])
    assert response.json()["role"] == "provider"


async def test_choosing_the_current_agency_keeps_the_role(admin):
    assert (await choose_agency(admin, agencyId=str(admin.agency_id))).json()["role"] == "admin"


async def test_last_admin_may_leave(admin):
    account = (await choose_agency(admin, agencyId=None)).json()
    assert (account["agencyId"], account["role"]) == (None, "provider")


async def test_empty_choice_is_rejected(provider):
    assert (await choose_agency(provider)).status_code == 422
