"""A short PDF manual whose drafts await review. Not for clinical use."""

from pathlib import Path
from tempfile import NamedTemporaryFile

from sqlalchemy.ext.asyncio import AsyncSession

from app.manuals.service import start_import
from dev.server.samples._pdf_builder import MARGIN, PdfBuilder
from dev.server.seeding import SampleAgency

FILE_NAME = "Sample County Procedures.pdf"
CONTENTS = [
    "#Airway",
    f"CPAP {'.' * 120} 2",
    f"Difficult Airway Algorithm {'.' * 88} 4",
    "#Operations",
    f"Spinal Motion Restriction {'.' * 89} 5",
    f"Refusal of Care Form {'.' * 95} 6",
]
CPAP_STEPS = [
    "#Indications",
    "• Respiratory distress in an awake patient who can follow commands",
    "• SpO2 < 90% on high-flow oxygen",
    "",
    "#Procedure",
    "1. Sit the patient upright and explain the mask.",
    "2. Start at 5 cmH2O and check the seal.",
    "  a. Coach the patient through the first minute.",
    "  b. Raise to 10 cmH2O if there is no improvement.",
    "3. Reassess vital signs every 5-10 minutes.",
]
CPAP_SETTINGS = [
    ["#Condition", "#Start", "#Maximum"],
    ["Pulmonary edema", "5 cmH2O", "10 cmH2O"],
    ["COPD or asthma", "5 cmH2O", "7.5 cmH2O"],
]
SPINAL_STEPS = [
    "#Apply when any is present",
    "• GCS < 15 or intoxication",
    "• Midline neck or back tenderness",
    "• Age ≥ 65 with a fall",
]


def end_page(pdf: PdfBuilder) -> None:
    pdf.add_text(MARGIN, 40, "Sample County EMS. Sample manual, not for clinical use.", size=9)
    pdf.add_text(MARGIN, 756, f"Page {pdf.canvas.getPageNumber()}", size=9)
    pdf.end_page()


def draw_airway_flowchart(pdf: PdfBuilder) -> None:
    pdf.add_box(
        176, 130, 260, 44, ["Two failed attempts at intubation", "Return to bag-mask ventilation"]
    )
    pdf.add_arrow(306, 174, 214)
    pdf.add_box(126, 214, 360, 30, ["Is SpO2 ≥ 90% with bag-mask ventilation?"])
    branches = {
        72: ["#YES", "Insert a supraglottic airway.", "Confirm with capnography."],
        330: ["#NO", "Reposition and suction.", "Prepare for cricothyrotomy."],
    }
    for x, lines in branches.items():
        pdf.add_arrow(x + 105, 244, 294)
        pdf.add_box(x, 294, 210, 58, lines)
        pdf.add_arrow(x + 105, 352, 402)
    pdf.add_box(72, 402, 468, 30, ["Contact medical control and transport without delay."])


def build_manual() -> bytes:
    pdf = PdfBuilder()
    for title, lines in [("Table of Contents", CONTENTS), ("CPAP", CPAP_STEPS)]:
        pdf.add_title(title)
        pdf.add_lines(lines)
        end_page(pdf)
    pdf.add_table(CPAP_SETTINGS)
    end_page(pdf)
    pdf.add_title("Difficult Airway Algorithm")
    draw_airway_flowchart(pdf)
    end_page(pdf)
    pdf.add_title("Spinal Motion Restriction")
    pdf.add_lines(SPINAL_STEPS)
    end_page(pdf)
    for y in range(160, 640, 60):
        pdf.add_rule(MARGIN, y, 540, y)
    end_page(pdf)
    return pdf.build()


async def seed_samples(session: AsyncSession, sample: SampleAgency) -> None:
    with NamedTemporaryFile() as file:
        file.write(build_manual())
        file.flush()
        await start_import(sample.context, session, sample.agency.id, FILE_NAME, Path(file.name))
