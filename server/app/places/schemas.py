from app.core.schemas import ApiModel


class Place(ApiModel):
    name: str
    county: str
    lat: float
    lng: float
