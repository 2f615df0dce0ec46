from app.core.schemas import ApiModel


class MedicationRecord(ApiModel):
    name: str = ""
