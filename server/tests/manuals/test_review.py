import pytest

from tests.manuals.requests import list_titles


async def split_draft(admin, draft, **position):
    body = {"revision": draft["revision"], "title": "CPAP settings", **position}
    return await admin.post(f"/manual-drafts/{draft['id']}/split", json=body)


async def merge_drafts(admin, draft, following):
    body = {
        "revision": draft["revision"],
        "followingId": following["id"],
        "followingRevision": following["revision"],
    }
    return await admin.post(f"/manual-drafts/{draft['id']}/merge", json=body)


async def get_protocol(admin, draft):
    return await admin.request_json("GET", f"/protocols/{draft['id']}")


async def replace_text(admin, draft, old, new):
    protocol = await get_protocol(admin, draft)
    body = protocol | {"bodyMd": protocol["bodyMd"].replace(old, new)}
    return await admin.request_json("PUT", f"/protocols/{draft['id']}", body)


def list_page_numbers(protocol):
    return [page["pageNumber"] for page in protocol["originalPages"]]


async def test_retitling_keeps_the_text_and_pages(admin, load_draft):
    draft = await load_draft("CPAP")
    before = await get_protocol(admin, draft)
    body = {"revision": draft["revision"], "title": "Mask CPAP", "category": "Respiratory"}
    await admin.request_json("PATCH", f"/manual-drafts/{draft['id']}", body)
    after = await get_protocol(admin, draft)
    assert (after["title"], after["category"]) == ("Mask CPAP", "Respiratory")
    assert (after["bodyMd"], after["originalPages"]) == (before["bodyMd"], before["originalPages"])


async def test_merging_appends_the_title_text_and_pages(admin, manual, load_draft):
    draft = await load_draft("CPAP")
    await merge_drafts(admin, draft, await load_draft("Difficult Airway Algorithm"))
    merged = await get_protocol(admin, draft)
    assert "## Difficult Airway Algorithm\n\n**Flowchart" in merged["bodyMd"]
    assert list_page_numbers(merged) == [2, 3, 4]
    assert "Difficult Airway Algorithm" not in await list_titles(admin, manual["id"])


@pytest.mark.parametrize("following_title", ["CPAP", "Front matter"])
async def test_refuses_to_merge_a_draft_that_does_not_follow(admin, load_draft, following_title):
    response = await merge_drafts(
        admin, await load_draft("CPAP"), await load_draft(following_title)
    )
    assert response.status_code == 422


async def test_splitting_at_a_page_moves_its_text_and_image(admin, load_draft):
    draft = await load_draft("CPAP")
    new_draft = (await split_draft(admin, draft, pageNumber=3)).json()
    head, tail = await get_protocol(admin, draft), await get_protocol(admin, new_draft)
    assert (list_page_numbers(head), list_page_numbers(tail)) == ([2], [3])
    assert head["bodyMd"].endswith("every 5-10 minutes.")
    assert tail["bodyMd"].startswith("| Condition")


async def test_splitting_inside_a_page_gives_both_drafts_its_image(admin, manual, load_draft):
    draft = await load_draft("CPAP")
    new_draft = (await split_draft(admin, draft, pageNumber=2, blockIndex=2)).json()
    assert list_page_numbers(await get_protocol(admin, draft)) == [2]
    assert new_draft["pageNumbers"] == [2, 3]
    assert new_draft["pages"][0]["blocks"][0] == "## Procedure"
    assert (await list_titles(admin, manual["id"]))[1:3] == ["CPAP", "CPAP settings"]


async def test_merging_two_parts_of_a_page_lists_the_page_once(admin, load_draft):
    new_draft = (
        await split_draft(admin, await load_draft("CPAP"), pageNumber=2, blockIndex=2)
    ).json()
    merged = (await merge_drafts(admin, await load_draft("CPAP"), new_draft)).json()
    assert (merged["pageNumbers"], merged["editedBodyMd"]) == ([2, 3], None)


async def test_splitting_keeps_edits_on_both_sides(admin, load_draft):
    draft = await replace_text(admin, await load_draft("CPAP"), "10 cmH2O", "12 cmH2O")
    draft = await replace_text(admin, draft, "90%", "92%")
    new_draft = (await split_draft(admin, draft, pageNumber=2, blockIndex=2)).json()
    assert "92%" in (await get_protocol(admin, draft))["bodyMd"]
    assert "12 cmH2O" in new_draft["editedBodyMd"]


async def test_refuses_a_split_that_edits_have_made_ambiguous(admin, load_draft):
    draft = await replace_text(admin, await load_draft("CPAP"), "10 cmH2O", "12 cmH2O")
    assert (await split_draft(admin, draft, pageNumber=3)).json()["code"] == "split_point_edited"


@pytest.mark.parametrize(("page_number", "block_index"), [(1, 0), (2, 0), (2, 99), (4, 0), (1, 1)])
async def test_refuses_a_split_outside_the_draft(admin, load_draft, page_number, block_index):
    draft = await load_draft("CPAP")
    response = await split_draft(admin, draft, pageNumber=page_number, blockIndex=block_index)
    assert response.status_code == 422


async def test_refuses_a_stale_change(admin, load_draft):
    draft = await load_draft("CPAP")
    await replace_text(admin, draft, "90%", "92%")
    assert (await split_draft(admin, draft, pageNumber=3)).json()["code"] == "stale_write"


async def test_refuses_to_merge_a_verified_protocol(admin, load_draft):
    following = await load_draft("Difficult Airway Algorithm")
    following = await admin.request_json("POST", f"/protocols/{following['id']}/verify")
    assert (await merge_drafts(admin, await load_draft("CPAP"), following)).json()[
        "code"
    ] == "not_draft"
