from app.core.schemas import ApiModel


class HospitalRecord(ApiModel):
    name: str = ""
