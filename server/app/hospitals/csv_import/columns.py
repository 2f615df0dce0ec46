from app.core.csv_row import Column
from app.core.csv_table import format_csv_template

NAME = Column("Name", ("hospital", "hospital name", "facility", "facility name"), is_required=True)
LATITUDE = Column("Latitude", ("lat",), is_required=True)
LONGITUDE = Column("Longitude", ("lng", "lon", "long"), is_required=True)
PHONE = Column("Phone", ("telephone", "phone number"))
ADDRESS = Column("Address", ("street", "street address"))
CITY = Column("City", ("town",))
STATE = Column("State")
ZIP = Column("ZIP", ("zip code", "postal code"))
COUNTY = Column("County", ("county name", "parish"))
TRAUMA = Column("Trauma level", ("trauma",))
PEDIATRIC_TRAUMA = Column("Pediatric trauma level", ("pediatric trauma", "peds trauma"))
STROKE = Column("Stroke level", ("stroke",))
STEMI = Column("STEMI", ("pci",))
PEDIATRIC = Column("Pediatric", ("pediatrics", "peds"))
BURN = Column("Burn", ("burns", "burn center"))
OB = Column("OB", ("obstetrics",))
HELIPAD = Column("Helipad")
TYPE = Column("Type", ("facility type", "facility kind"))
STATUS = Column("Status", ("opening status",))
ID = Column("ID", ("place id",))
NAICS = Column("NAICS_DESC")
"""Only HIFLD's hospital file has this column."""

_TEMPLATE_EXAMPLE = {
    NAME: "Example General Hospital",
    LATITUDE: "44.0521",
    LONGITUDE: "-123.0868",
    PHONE: "(541) 555-0100",
    ADDRESS: "100 Example St",
    CITY: "Eugene",
    STATE: "OR",
    ZIP: "97401",
    COUNTY: "Lane",
    TRAUMA: "II",
    PEDIATRIC_TRAUMA: "none",
    STROKE: "primary",
    STEMI: "yes",
    PEDIATRIC: "yes",
    BURN: "no",
    OB: "yes",
    HELIPAD: "yes",
    TYPE: "acute care",
    STATUS: "open",
    ID: "",
}

COLUMNS = [*_TEMPLATE_EXAMPLE, NAICS]


def format_template() -> str:
    return format_csv_template(list(_TEMPLATE_EXAMPLE), [list(_TEMPLATE_EXAMPLE.values())])
