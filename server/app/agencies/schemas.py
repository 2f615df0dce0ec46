from typing import Annotated, Self
from uuid import UUID

from pydantic import StringConstraints, model_validator

from app.accounts.models import Role
from app.core.schemas import ApiModel

AgencyName = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=120)]
Region = Annotated[str, StringConstraints(strip_whitespace=True, max_length=120)]
PhoneNumber = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        max_length=40,
        pattern=r"^\+?([ ()./-]*[0-9]){3,15}( ?(,|[xX]|[eE][xX][tT]\.?) ?[0-9]{1,6})?$",
    ),
]


class AgencyCreation(ApiModel):
    name: AgencyName
    region: Region


class AgencyUpdate(ApiModel):
    """An omitted field keeps its value."""

    name: AgencyName | None = None
    region: Region | None = None
    medical_control_phone: PhoneNumber | None = None
    requires_join_code: bool | None = None


class AgencyChoice(ApiModel):
    agency_id: UUID | None = None
    join_code: Annotated[str, StringConstraints(max_length=40)] | None = None

    @model_validator(mode="after")
    def require_explicit_choice(self) -> Self:
        if self.join_code is None and "agency_id" not in self.model_fields_set:
            raise ValueError("agencyId or joinCode is required")
        return self


class ListedAgency(ApiModel):
    id: UUID
    name: str
    region: str
    requires_join_code: bool


class AgencyRecord(ApiModel):
    id: UUID
    name: str
    region: str
    medical_control_phone: str | None


class AgencyDetail(AgencyRecord):
    join_code: str
    is_listed: bool
    requires_join_code: bool


class Member(ApiModel):
    id: UUID
    email: str
    role: Role


class RoleChange(ApiModel):
    role: Role


class MembershipStatus(ApiModel):
    is_last_admin: bool
