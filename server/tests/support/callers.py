from uuid import UUID

import httpx

PASSWORD = "correct horse battery"


class Caller(httpx.AsyncClient):
    """An HTTP client that is signed in as one user."""

    user_id: UUID
    email: str
    token: str
    agency_id: UUID | None = None

    def use_session(self, auth_response):
        self.token = auth_response["token"]
        self.user_id = UUID(auth_response["user"]["id"])
        self.email = auth_response["user"]["email"]
        self.headers["Authorization"] = f"Bearer {self.token}"

    async def request_json(self, method, url, body=None):
        """Send a request that must succeed, and return its JSON body."""
        response = await self.request(method, url, json=body)
        assert response.is_success, response.text
        return response.json() if response.content else None

    async def sign_up(self, email):
        credentials = {"email": email, "password": PASSWORD}
        self.use_session(await self.request_json("POST", "/auth/signup", credentials))

    async def create_agency(self, name="Lane County EMS"):
        agency = await self.request_json("POST", "/agencies", {"name": name, "region": "Oregon"})
        self.agency_id = UUID(agency["id"])
        return agency

    async def join_agency(self, admin):
        join_code = (await admin.request_json("GET", "/agency"))["joinCode"]
        await self.request_json("PUT", "/account/agency", {"joinCode": join_code})
        self.agency_id = admin.agency_id

    async def create_draft(self, title="Chest Pain", body_md="Aspirin 324 mg", category="Cardiac"):
        text = {"category": category, "title": title, "bodyMd": body_md}
        return await self.request_json("POST", "/protocols", text)

    async def publish_protocol(self, *args, **kwargs):
        draft = await self.create_draft(*args, **kwargs)
        return await self.request_json("POST", f"/protocols/{draft['id']}/verify")

    async def pull_page(self, cursor=""):
        return await self.request_json("GET", f"/sync?since={cursor}")

    async def pull_changes(self, cursor=""):
        """Page to the end, and return the changes and the last cursor."""
        changes = []
        while True:
            page = await self.pull_page(cursor)
            changes += page["changes"]
            cursor = page["cursor"]
            if not page["hasMore"]:
                return changes, cursor

    async def pull_records(self, record_type):
        """Return the records of one type that a new device holds after its first sync."""
        changes, _ = await self.pull_changes()
        return [
            item["record"] for item in changes if item["type"] == record_type and item["record"]
        ]
