import asyncio
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.csv_report import RowChange
from app.core.csv_row import CsvRow, CsvRowError
from app.core.csv_table import RowProblem, read_csv_table
from app.hospitals.csv_import.areas import select_area
from app.hospitals.csv_import.columns import COLUMNS
from app.hospitals.csv_import.descriptions import describe_changes, describe_fields
from app.hospitals.csv_import.plan import ImportPlan, plan_import
from app.hospitals.csv_import.rows import HospitalRow, parse_hospital_row
from app.hospitals.csv_import.schemas import (
    ExcludedGroup,
    GroupCount,
    HospitalImportOptions,
    HospitalImportReport,
)
from app.hospitals.service import apply_changes, build_hospital, save_hospitals, select_hospitals
from app.sync.publishing import lock_scope


async def import_hospitals(
    session: AsyncSession, agency_id: UUID, content: bytes, options: HospitalImportOptions
) -> HospitalImportReport:
    """Writes only with `options.confirm`, and then only the rows that have no error."""
    table = await asyncio.to_thread(read_csv_table, content, COLUMNS)
    area = await asyncio.to_thread(select_area, table.rows, options.state, options.county)
    rows, parse_errors = await asyncio.to_thread(_parse_rows, area.rows)

    if options.confirm:
        await lock_scope(session, agency_id)
    hospitals = (await session.scalars(select_hospitals(agency_id))).all()
    plan = await asyncio.to_thread(plan_import, rows, hospitals, options.include)
    changes = await asyncio.to_thread(_describe_plan, plan)
    if options.confirm:
        await _apply_plan(session, agency_id, plan)

    updated_count = len(changes) - len(plan.creations)
    errors = sorted(parse_errors + plan.errors, key=lambda problem: problem.row_number)
    return HospitalImportReport(
        created_count=len(plan.creations),
        updated_count=updated_count,
        unchanged_count=len(plan.updates) - updated_count,
        error_count=len(errors),
        warning_count=len(plan.warnings),
        changes=changes,
        errors=errors,
        warnings=sorted(plan.warnings, key=lambda problem: problem.row_number),
        # HIFLD's many other columns are expected.
        ignored_headers=[] if rows and rows[0].is_from_hifld else table.ignored_headers,
        states=area.states,
        counties=area.counties,
        groups=[
            GroupCount(group=group, row_count=count, is_included=group in options.include)
            for group in ExcludedGroup
            if (count := plan.group_counts[group])
        ],
    )


def _parse_rows(csv_rows: list[CsvRow]) -> tuple[list[HospitalRow], list[RowProblem]]:
    rows, errors = [], []
    for csv_row in csv_rows:
        try:
            rows.append(parse_hospital_row(csv_row))
        except CsvRowError as error:
            errors.append(RowProblem(row_number=csv_row.number, message=str(error)))
    return rows, errors


def _describe_plan(plan: ImportPlan) -> list[RowChange]:
    """Lists updates first, because they alter what crews already rely on."""
    updates = [
        RowChange(
            row_number=update.row.number,
            action="update",
            title=update.hospital.name,
            detail=describe_changes(update.hospital, update.changes),
        )
        for update in plan.updates
        if update.changes
    ]
    creations = [
        RowChange(
            row_number=row.number,
            action="create",
            title=row.fields.name,
            detail=describe_fields(row.fields),
        )
        for row in plan.creations
    ]
    return updates + creations


def _get_admin_fields(row: HospitalRow) -> set[str]:
    return set() if row.is_from_hifld else row.fields.model_fields_set


async def _apply_plan(session: AsyncSession, agency_id: UUID, plan: ImportPlan) -> None:
    hospitals = [
        build_hospital(agency_id, row.fields, _get_admin_fields(row)) for row in plan.creations
    ]
    for update in plan.updates:
        if update.changes:
            apply_changes(update.hospital, update.changes, _get_admin_fields(update.row))
            hospitals.append(update.hospital)
    await save_hospitals(session, agency_id, hospitals)
