from typing import Annotated

from fastapi import Depends, Request

from app.core.database import release_connection
from app.core.dependencies import DatabaseSession

CSV_REQUEST_BODY = {
    "requestBody": {
        "required": True,
        "content": {"text/csv": {"schema": {"type": "string", "format": "binary"}}},
    }
}
"""The `openapi_extra` of a route that takes `CsvContent`."""


async def read_csv_content(request: Request, session: DatabaseSession) -> bytes:
    await release_connection(session)
    return await request.body()


CsvContent = Annotated[bytes, Depends(read_csv_content)]
"""The raw request body. Declare it after the caller, so that it is read after authentication."""
