async def test_listed_agency_is_found_by_search(run_cli, admin):
    await run_cli("list-agency", "lane county ems")
    assert len(await admin.request_json("GET", "/agencies")) == 1


async def test_unlisted_agency_is_not_found_by_search(run_cli, admin):
    await run_cli("list-agency", admin.agency_id)
    await run_cli("unlist-agency", admin.agency_id)
    assert await admin.request_json("GET", "/agencies") == []


async def test_ambiguous_name_lists_no_agency(run_cli, admin, user):
    await user.create_agency("Lane County EMS")
    result = await run_cli("list-agency", "Lane County EMS")
    assert (result.exit_code, str(user.agency_id) in result.output) == (1, True)
    assert await admin.request_json("GET", "/agencies") == []


async def test_show_agencies_prints_the_id_and_listing_state(run_cli, admin):
    assert f"{admin.agency_id}  unlisted" in (await run_cli("show-agencies")).output


async def test_make_admin_moves_and_promotes_the_user(run_cli, admin, user):
    await run_cli("make-admin", user.email.upper(), "--agency", admin.agency_id)
    [account] = await user.pull_records("account")
    assert (account["agencyId"], account["role"]) == (str(admin.agency_id), "admin")
