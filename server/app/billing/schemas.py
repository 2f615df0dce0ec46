from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from app.core.schemas import ApiModel
from app.integrations.app_stores.base import StoreName


class Entitlement(ApiModel):
    state: Literal["trial", "active", "expired"]
    trial_ends_at: datetime
    product_id: str | None
    paid_through_at: datetime | None
    server_time: datetime


class Purchase(ApiModel):
    store: StoreName
    reference: Annotated[
        str, StringConstraints(pattern=r"^[A-Za-z0-9][A-Za-z0-9_.:-]{0,1999}$")
    ] = Field(
        description="The App Store's original transaction id, or Google Play's purchase token."
    )
