"""A paramedic's cards: one expiring, and a registry cycle that is partly complete."""

from datetime import date, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from app.certifications.schemas import CeEntryFields, CeRequirement, CertificationFields
from dev.server.samples._user_records import get_local_today, save_provider_record
from dev.server.seeding import SampleAgency

CYCLE_LENGTH = timedelta(days=730)
TOPIC_HOURS = {"Airway": 6, "Cardiology": 7, "Trauma": 5, "Medical": 8, "Operations": 4}
FLEXIBLE_HOURS = {"Local": 15, "Individual": 15}
# Course, category, hours, days ago.
REGISTRY_COURSES = (
    ("Capnography and ventilation", "Airway", 2.5, 9),
    ("12-lead ECG and STEMI mimics", "Cardiology", 4, 33),
    ("County protocol update", "Local", 6, 71),
    ("Hemorrhage control lab", "Trauma", 5, 118),
    ("Pediatric cardiac arrest", "Cardiology", 5, 164),
    ("Sepsis and toxicology", "Medical", 3.5, 230),
    ("State EMS conference", "Individual", 8, 290),
    ("Ambulance safety", "Operations", 1.5, 352),
)


def create_certification(name: str, issuer: str, number: str, expiry: date) -> CertificationFields:
    return CertificationFields(
        name=name, issuer=issuer, number=number, issued_on=expiry - CYCLE_LENGTH, expires_on=expiry
    )


async def seed_samples(session: AsyncSession, sample: SampleAgency) -> None:
    today = get_local_today()
    for name, issuer, number, days_left in (
        ("ACLS Provider", "American Heart Association", "SAMPLE-4471", 41),
        ("PALS Provider", "American Heart Association", "SAMPLE-9026", 388),
        ("State Paramedic License", "State EMS Office", "SAMPLE-20418", 170),
    ):
        card = create_certification(name, issuer, number, today + timedelta(days=days_left))
        await save_provider_record(session, sample, "certification", card)

    expiry = today + timedelta(days=260)
    registry = create_certification("NREMT Paramedic", "National Registry", "SAMPLE-5083", expiry)
    registry.template = "paramedic"
    registry.required_ce_hours = 60
    registry.requirements = [
        CeRequirement(category=category, hours=hours, is_flexible=category in FLEXIBLE_HOURS)
        for category, hours in (TOPIC_HOURS | FLEXIBLE_HOURS).items()
    ]
    registry_id = await save_provider_record(session, sample, "certification", registry)
    for course, category, hours, days_ago in REGISTRY_COURSES:
        entry = CeEntryFields(
            certification_id=registry_id,
            course=course,
            category=category,
            hours=hours,
            date=today - timedelta(days=days_ago),
        )
        await save_provider_record(session, sample, "ceEntry", entry)
