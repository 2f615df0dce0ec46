import pytest

from app.main import create_api
from tests.contract.routes import ALLOWED, PUBLIC, ROUTES

LARGEST_BODY_LIMIT = 110 * 1024 * 1024

for_each_route = pytest.mark.parametrize("route", ROUTES, ids=lambda r: f"{r.method} {r.url}")


def assert_status(response, route, expected_status):
    if expected_status is ALLOWED and route.allowed_status is None:
        assert response.is_success, response.text
    else:
        assert response.status_code == (expected_status or route.allowed_status), response.text


def test_table_lists_every_operation():
    paths = create_api().openapi()["paths"]
    operations = {(method.upper(), path) for path in paths for method in paths[path]}
    assert {(route.method, route.url.split("?")[0]) for route in ROUTES} == operations


@for_each_route
async def test_each_caller_gets_the_expected_status(
    route, path_values, client, provider, user, other_admin, admin
):
    if route.access == PUBLIC:
        assert_status(await route.send_request(client, path_values), route, ALLOWED)
        return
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
