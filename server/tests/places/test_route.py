async def test_user_without_an_agency_can_search(user):
    places = await user.request_json("GET", "/places?query=Eugene, OR")

    assert (places[0]["name"], places[0]["county"]) == ("Eugene, OR", "Lane County")


async def test_overlong_query_is_refused(user):
    response = await user.get("/places", params={"query": "a" * 101})

    assert response.status_code == 422
