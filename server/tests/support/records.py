from uuid import uuid4

SHIFT = {
    "start": "2026-03-02T07:00:00Z",
    "end": "2026-03-02T19:00:00Z",
    "breakMinutes": 30,
    "rate": 30,
    "note": "",
    "updatedAt": "2026-03-01T12:00:00Z",
}


async def put_shift(caller, shift_id=None, **fields):
    return await caller.put(f"/records/shift/{shift_id or uuid4()}", json=SHIFT | fields)
