from app.core.schemas import ApiModel


class CertificationFields(ApiModel):
    name: str = ""


class CeEntryFields(ApiModel):
    name: str = ""
