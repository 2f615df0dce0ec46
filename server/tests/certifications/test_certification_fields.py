import pytest
from pydantic import ValidationError

from app.certifications.schemas import CertificationFields

CERTIFICATION = {"name": "ACLS", "issuedOn": "2025-03-01", "expiresOn": "2027-03-31"}


def test_reminder_lead_time_defaults_to_60_days():
    assert CertificationFields.model_validate(CERTIFICATION).reminder_days == 60


@pytest.mark.parametrize(
    ("change", "message"),
    [
        ({"expiresOn": "2025-02-28"}, "must not be before issuedOn"),
        ({"expiresOn": "9999-12-31"}, "year must be"),
        ({"name": ""}, "name"),
        ({"reminderDays": -1}, "reminderDays"),
    ],
)
def test_rejects_an_invalid_certification(change, message):
    with pytest.raises(ValidationError, match=message):
        CertificationFields.model_validate(CERTIFICATION | change)
