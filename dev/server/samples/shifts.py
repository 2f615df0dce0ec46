"""A 24/48 rotation at the county and per diem transfers for a second employer."""

from datetime import date, datetime, time, timedelta
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from app.shifts.schemas import JobFields, PaySettingsFields, ShiftFields
from dev.server.samples._user_records import get_local_today, save_provider_record
from dev.server.seeding import SampleAgency

COUNTY_RATE = 27.5
TRANSPORT_RATE = 34
COUNTY_DAY_OFFSETS = range(-110, 90, 3)
# Each falls on the second day off of the rotation.
TRANSPORT_DAY_OFFSETS = (-87, -72, -66, -51, -36, -30, -21, -9, -3, 3, 12, 24)
NOTES_BY_DAY_OFFSET = {-8: "Medic 7, precepting", -2: "Medic 12", 1: "Medic 12", 3: "CCT truck"}


def get_local_time(day: date, hour: int) -> datetime:
    return datetime.combine(day, time(hour)).astimezone()


async def seed_samples(session: AsyncSession, sample: SampleAgency) -> None:
    today = get_local_today()
    county = PaySettingsFields(
        name="Sample County EMS",
        rate=COUNTY_RATE,
        pay_period_weeks=2,
        pay_period_anchor=today - timedelta(days=7),
    )
    await save_provider_record(session, sample, "paySettings", county, sample.provider.id)
    transport = JobFields(name="Valley Transport", color="amber", rate=TRANSPORT_RATE)
    transport_id = await save_provider_record(session, sample, "job", transport)

    rotation_id = uuid4()
    for day_offset in COUNTY_DAY_OFFSETS:
        day = today + timedelta(days=day_offset)
        shift = ShiftFields(
            start=get_local_time(day, 7),
            end=get_local_time(day + timedelta(days=1), 7),
            rate=COUNTY_RATE,
            note=NOTES_BY_DAY_OFFSET.get(day_offset, ""),
            rotation_id=rotation_id,
        )
        await save_provider_record(session, sample, "shift", shift)

    for day_offset in TRANSPORT_DAY_OFFSETS:
        day = today + timedelta(days=day_offset)
        shift = ShiftFields(
            start=get_local_time(day, 8),
            end=get_local_time(day, 20),
            break_minutes=30,
            rate=TRANSPORT_RATE,
            note=NOTES_BY_DAY_OFFSET.get(day_offset, ""),
            job_id=transport_id,
        )
        await save_provider_record(session, sample, "shift", shift)
