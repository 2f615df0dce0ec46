from app.core.schemas import ApiModel


class ShiftFields(ApiModel):
    name: str = ""


class JobFields(ApiModel):
    name: str = ""


class PaySettingsFields(ApiModel):
    name: str = ""
