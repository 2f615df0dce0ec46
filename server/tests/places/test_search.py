import pytest

from app.places.service import search_places


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("st. louis", "Saint Louis, MO"),
        ("SAINT LOUIS, Missouri", "Saint Louis, MO"),
        ("Mt Vernon wa", "Mount Vernon, WA"),
        ("portland", "Portland, OR"),
        ("portland me", "Portland, ME"),
        ("Portland, Mai", "Portland, ME"),
        ("Charleston West Virginia", "Charleston, WV"),
        ("winston-salem n.c.", "Winston Salem, NC"),
        ("Washington DC", "Washington, DC"),
        ("cañon city", "Canon City, CO"),
        ("Lakewood, CO", "Lakewood, CO"),
        ("albuq", "Albuquerque, NM"),
        ("sacremento", "Sacramento, CA"),
        ("97401", "Eugene, OR 97401"),
        ("02108-1234", "Boston, MA 02108"),
        ("Eugene, OR 97403, USA", "Eugene, OR 97403"),
    ],
)
def test_best_match_is_first(query, expected):
    assert search_places(query)[0].name == expected


def test_state_name_inside_a_town_name_is_not_a_state_filter():
    assert search_places("Port Washington")[0].name.startswith("Port Washington, ")


def test_town_is_located_near_its_center():
    place = search_places("Eugene, Oregon")[0]

    assert (place.lat, place.lng) == pytest.approx((44.05, -123.09), abs=0.05)


@pytest.mark.parametrize("query", ["", "?!", "qqqqzzzz", "00000"])
def test_unknown_query_has_no_results(query):
    assert search_places(query) == []
