import pytest

from app.main import create_api
from tests.contract.routes import ALLOWED, PUBLIC, ROUTES

LARGEST_BODY_LIMIT = 110 * 1024 * 1024


def parametrize_routes(routes):
    return pytest.mark.parametrize("route", routes, ids=lambda item: f"{item.method} {item.url}")


def assert_status(response, route, expected_status):
    if expected_status is ALLOWED and route.allowed_status is None:
        assert response.is_success, response.text
    else:
        assert response.status_code == (expected_status or route.allowed_status), response.text


def test_table_lists_every_operation():
    paths = create_api().openapi()["paths"]
    operations = {(method.upper(), path) for path in paths for method in paths[path]}
    assert {(route.method, route.url.split("?")[0]) for route in ROUTES} == operations


@parametrize_routes([route for route in ROUTES if route.access == PUBLIC])
async def test_public_route_needs_no_token(route, client, admin):
    assert_status(await route.send_request(client, {}), route, ALLOWED)


@parametrize_routes([route for route in ROUTES if route.access != PUBLIC])
async def test_only_permitted_callers_reach_a_private_route(
    route, path_values, import_manual, client, provider, user, other_admin, admin
):
    if route.url.startswith("/manual"):
        path_values |= await import_manual()
    owner_changes, _ = await admin.pull_changes()
    for caller, status in zip((client, provider, user, other_admin), route.access, strict=True):
        assert_status(await route.send_request(caller, path_values), route, status)
    assert (await admin.pull_changes())[0] == owner_changes
    assert_status(await route.send_request(admin, path_values), route, ALLOWED)


async def test_every_route_refuses_an_oversized_body(admin, path_values):
    headers = {"Content-Length": str(LARGEST_BODY_LIMIT + 1), "Content-Type": "application/json"}
    for route in ROUTES:
        if route.body is not None:
            url = route.url.format(**path_values)
            response = await admin.request(route.method, url, content=b"{}", headers=headers)
            assert (response.status_code, response.json()["code"]) == (413, "too_large"), url
