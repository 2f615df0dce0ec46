"""Every operation of the API, with who may call it and a request that its owner could send."""

from typing import NamedTuple
from uuid import UUID

from app.formulary.csv_import.columns import format_template as format_formulary_template
from dev.server.samples.manuals import build_manual
from tests.formulary.factories import build_medication
from tests.hospitals.support import ALDER
from tests.support.callers import PASSWORD
from tests.support.records import SHIFT

PDF_BYTES = b"%PDF-1.7\n"
EMAIL = {"email": "admin@jumpbag.example"}
PROTOCOL = {"category": "Cardiac", "title": "Chest Pain", "bodyMd": "Aspirin 162 mg"}
REVISION = {"revision": 1}
STALE_REVISION = {"revision": 0}


class Access(NamedTuple):
    """The expected status for each caller. ALLOWED is the status that the owner gets."""

    anonymous: int | None
    provider: int | None
    user: int | None
    other_admin: int | None


ALLOWED = None
PUBLIC = Access(ALLOWED, ALLOWED, ALLOWED, ALLOWED)
SIGNED_IN = Access(401, ALLOWED, ALLOWED, ALLOWED)
OWNER = Access(401, 404, 404, 404)
MEMBER_OF_OWNER = Access(401, ALLOWED, 403, 404)
ANY_ADMIN = Access(401, 403, 403, ALLOWED)
ADMIN_OF_OWNER = Access(401, 403, 403, 404)


class Route(NamedTuple):
    access: Access
    method: str
    url: str
    body: dict | bytes | None = None
    content_type: str = "text/csv"
    # What a permitted caller gets, where this request cannot succeed in the test setup.
    allowed_status: int | None = None

    def send_request(self, caller, path_values):
        url = self.url.format(**path_values)
        if not isinstance(self.body, bytes):
            return caller.request(self.method, url, json=self.body)
        headers = {"Content-Type": self.content_type}
        return caller.request(self.method, url, content=self.body, headers=headers)


ROUTES = [
    Route(PUBLIC, "GET", "/health"),
    Route(PUBLIC, "POST", "/auth/signup", {"email": "new@jumpbag.example", "password": PASSWORD}),
    Route(PUBLIC, "POST", "/auth/login", EMAIL | {"password": PASSWORD}),
    Route(PUBLIC, "POST", "/auth/password-reset", EMAIL),
    Route(
        PUBLIC,
        "POST",
        "/auth/password-reset/confirm",
        EMAIL | {"code": "1", "newPassword": PASSWORD},
        allowed_status=422,
    ),
    Route(SIGNED_IN, "POST", "/auth/logout"),
    Route(SIGNED_IN, "GET", "/account"),
    Route(SIGNED_IN, "DELETE", "/account"),
    Route(
        SIGNED_IN,
        "PUT",
        "/account/password",
        {"currentPassword": PASSWORD, "newPassword": PASSWORD},
    ),
    Route(SIGNED_IN, "PUT", "/account/agency", {"agencyId": None}),
    Route(SIGNED_IN, "GET", "/account/membership"),
    Route(SIGNED_IN, "GET", "/agencies"),
    Route(SIGNED_IN, "POST", "/agencies", {"name": "Linn Fire", "region": "Oregon"}),
    Route(SIGNED_IN, "GET", "/sync"),
    Route(SIGNED_IN, "PUT", "/records/{type}/{id}", SHIFT | {"updatedAt": "2026-06-01T00:00:00Z"}),
    Route(SIGNED_IN, "DELETE", "/records/{type}/{id}?updatedAt=2026-06-01T00:00:00Z"),
    Route(SIGNED_IN, "PUT", "/attachments/{attachment_id}", PDF_BYTES, "application/pdf"),
    Route(OWNER, "GET", "/attachments/{attachment_id}"),
    Route(SIGNED_IN, "GET", "/places?query=Eugene"),
    Route(SIGNED_IN, "GET", "/entitlement"),
    Route(
        SIGNED_IN, "POST", "/purchases", {"store": "appStore", "reference": "1"}, allowed_status=503
    ),
    Route(SIGNED_IN, "POST", "/assistant", {"question": "aspirin dose"}),
    Route(
        SIGNED_IN, "POST", "/narrative", {"notes": "Chest pain for one hour."}, allowed_status=503
    ),
    Route(ANY_ADMIN, "GET", "/agency"),
    Route(ANY_ADMIN, "PATCH", "/agency", {"name": "Linn Fire"}),
    Route(ANY_ADMIN, "POST", "/agency/join-code"),
    Route(ANY_ADMIN, "GET", "/agency/members"),
    Route(ADMIN_OF_OWNER, "PUT", "/agency/members/{user_id}", {"role": "admin"}),
    Route(ADMIN_OF_OWNER, "DELETE", "/agency/members/{user_id}"),
    Route(ANY_ADMIN, "GET", "/protocols"),
    Route(ANY_ADMIN, "POST", "/protocols", PROTOCOL),
    Route(ADMIN_OF_OWNER, "GET", "/protocols/{protocol_id}"),
    Route(ADMIN_OF_OWNER, "PUT", "/protocols/{protocol_id}", PROTOCOL | REVISION),
    Route(ADMIN_OF_OWNER, "DELETE", "/protocols/{protocol_id}/draft"),
    Route(ADMIN_OF_OWNER, "GET", "/protocols/{protocol_id}/history"),
    Route(ADMIN_OF_OWNER, "POST", "/protocols/{protocol_id}/verify"),
    Route(ADMIN_OF_OWNER, "POST", "/protocols/{protocol_id}/retire"),
    Route(ANY_ADMIN, "GET", "/medications"),
    Route(ANY_ADMIN, "POST", "/medications", build_medication(name="Atropine")),
    Route(ANY_ADMIN, "GET", "/medications/import/template"),
    Route(ANY_ADMIN, "POST", "/medications/import", format_formulary_template().encode()),
    Route(ADMIN_OF_OWNER, "GET", "/medications/{medication_id}"),
    Route(ADMIN_OF_OWNER, "PUT", "/medications/{medication_id}", build_medication(**REVISION)),
    Route(ADMIN_OF_OWNER, "DELETE", "/medications/{medication_id}/draft?revision=1"),
    Route(ADMIN_OF_OWNER, "POST", "/medications/{medication_id}/verify", REVISION),
    Route(
        ADMIN_OF_OWNER, "POST", "/medications/{medication_id}/retire", REVISION, allowed_status=409
    ),
    Route(ANY_ADMIN, "POST", "/hospitals", ALDER | {"name": "Birch General"}),
    Route(ANY_ADMIN, "GET", "/hospitals/import/template"),
    Route(
        ANY_ADMIN, "POST", "/hospitals/import?confirm=true", b"name,lat,lng\nAlder General,44,-123"
    ),
    Route(ADMIN_OF_OWNER, "PUT", "/hospitals/{hospital_id}", ALDER | REVISION),
    Route(ADMIN_OF_OWNER, "DELETE", "/hospitals/{hospital_id}?revision=1"),
    Route(
        ADMIN_OF_OWNER,
        "PUT",
        "/hospitals/{hospital_id}/diversion",
        REVISION | {"durationMinutes": 60},
    ),
    Route(ADMIN_OF_OWNER, "DELETE", "/hospitals/{hospital_id}/diversion?revision=1"),
    Route(ANY_ADMIN, "POST", "/manual-imports?fileName=a.pdf", build_manual(), "application/pdf"),
    Route(ANY_ADMIN, "GET", "/manual-imports"),
    Route(ADMIN_OF_OWNER, "GET", "/manual-imports/{import_id}"),
    Route(ADMIN_OF_OWNER, "DELETE", "/manual-imports/{import_id}"),
    Route(ADMIN_OF_OWNER, "GET", "/manual-drafts/{protocol_id}"),
    Route(ADMIN_OF_OWNER, "PATCH", "/manual-drafts/{protocol_id}", PROTOCOL | REVISION),
    Route(
        ADMIN_OF_OWNER,
        "POST",
        "/manual-drafts/{protocol_id}/merge",
        STALE_REVISION | {"followingId": str(UUID(int=1)), "followingRevision": 1},
        allowed_status=409,
    ),
    Route(
        ADMIN_OF_OWNER,
        "POST",
        "/manual-drafts/{protocol_id}/split",
        STALE_REVISION | {"pageNumber": 1, "title": "CPAP"},
        allowed_status=409,
    ),
    Route(MEMBER_OF_OWNER, "GET", "/manual-pages/{file_id}"),
]
