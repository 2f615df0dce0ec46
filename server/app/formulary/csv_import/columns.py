"""The formulary file: one row for each dose rule, with the medication repeated on each."""

from app.core.csv_row import Column
from app.core.csv_table import format_csv_template

MEDICATION = Column("Medication", ("Name", "Drug", "Medication name"), is_required=True)
CONCENTRATION = Column("Concentration")
CONCENTRATION_UNIT = Column("Concentration unit")
PRESENTATION = Column("Packaging", ("Presentation",))
INDICATION = Column("Indication", is_required=True)
ROUTE = Column("Route", is_required=True)
POPULATION = Column("Population", ("Patients", "Age"))
DOSE = Column("Dose", is_required=True)
UPPER_DOSE = Column("Dose up to", ("Upper dose",))
DOSE_UNIT = Column("Dose unit", ("Unit",), is_required=True)
MIN_DOSE = Column("Min dose", ("Minimum dose", "Min single dose", "Minimum single dose"))
MAX_DOSE = Column("Max dose", ("Maximum dose", "Max single dose", "Maximum single dose"))
MIN_WEIGHT = Column("Min weight kg", ("Minimum weight kg",))
INCLUDES_MIN_WEIGHT = Column("Includes min weight")
MAX_WEIGHT = Column("Max weight kg", ("Maximum weight kg",))
INCLUDES_MAX_WEIGHT = Column("Includes max weight")
INSTRUCTIONS = Column("Instructions", ("Notes",))
MEDICAL_CONTROL = Column("Medical control", ("Needs medical control",))
PROTOCOL = Column("Protocol", ("Protocol title",))

COLUMNS = (
    MEDICATION,
    CONCENTRATION,
    CONCENTRATION_UNIT,
    PRESENTATION,
    INDICATION,
    ROUTE,
    POPULATION,
    DOSE,
    UPPER_DOSE,
    DOSE_UNIT,
    MIN_DOSE,
    MAX_DOSE,
    MIN_WEIGHT,
    INCLUDES_MIN_WEIGHT,
    MAX_WEIGHT,
    INCLUDES_MAX_WEIGHT,
    INSTRUCTIONS,
    MEDICAL_CONTROL,
    PROTOCOL,
)

_EXAMPLE_VIAL = {
    MEDICATION: "Example drug",
    CONCENTRATION: "0.1",
    CONCENTRATION_UNIT: "mg/mL",
    PRESENTATION: "10 mL prefilled syringe",
    INDICATION: "Example indication",
    ROUTE: "IV/IO",
}
_EXAMPLE_ROWS = (
    {
        **_EXAMPLE_VIAL,
        POPULATION: "Pediatric",
        DOSE: "0.01",
        DOSE_UNIT: "mg/kg",
        MAX_DOSE: "0.5",
        MAX_WEIGHT: "40",
        INCLUDES_MAX_WEIGHT: "no",
        INSTRUCTIONS: "Repeat every 5 minutes.",
    },
    {**_EXAMPLE_VIAL, POPULATION: "Adult", DOSE: "0.5", DOSE_UNIT: "mg", MIN_WEIGHT: "40"},
    {
        **_EXAMPLE_VIAL,
        ROUTE: "IV infusion",
        DOSE: "2",
        UPPER_DOSE: "10",
        DOSE_UNIT: "mcg/kg/min",
        MEDICAL_CONTROL: "yes",
    },
)


def format_template() -> str:
    rows = [[row.get(column, "") for column in COLUMNS] for row in _EXAMPLE_ROWS]
    return format_csv_template(COLUMNS, rows)
