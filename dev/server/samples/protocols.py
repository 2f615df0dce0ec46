"""Sample protocols, not for clinical use.

Each file in protocols/ is one protocol: its directory is the category and its first line the title.
"""

from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from app.protocols.jsonl_import import import_protocols
from app.protocols.schemas import ProtocolText
from dev.server.seeding import SampleAgency

SAMPLE_DIRECTORY = Path(__file__).with_suffix("")


def read_protocol(path: Path) -> ProtocolText:
    title_line, body_md = path.read_text(encoding="utf-8").split("\n", maxsplit=1)
    return ProtocolText(
        category=path.parent.name.capitalize(),
        title=title_line.removeprefix("# "),
        body_md=body_md.lstrip(),
    )


def create_unverified_texts() -> list[ProtocolText]:
    """Return an edit and a new draft, so that the admin console has something to review."""
    nausea = read_protocol(SAMPLE_DIRECTORY / "medical" / "nausea.md")
    nausea.body_md = nausea.body_md.replace("after 15 minutes", "after 10 minutes")
    heat_illness = ProtocolText(
        category="Environmental",
        title="Heat Illness",
        body_md=(
            "_Sample protocol. Not for clinical use._\n\n## Treatment\n\n"
            "1. Move the patient into shade and remove extra clothing.\n"
            "2. For a temperature >40 °C with confusion, immerse in cold water before transport.\n"
        ),
    )
    return [nausea, heat_illness]


async def seed_samples(session: AsyncSession, sample: SampleAgency) -> None:
    texts = [read_protocol(path) for path in sorted(SAMPLE_DIRECTORY.glob("*/*.md"))]
    await import_protocols(session, sample.agency.id, texts, sample.admin)
    await import_protocols(session, sample.agency.id, create_unverified_texts(), verifier=None)
