import pytest

from app.formulary.schemas import MedicationInput
from app.formulary.validation import find_problems
from app.formulary.weight_bands import describe_gaps
from tests.formulary.factories import build_fixed_rule, build_medication, build_rule, create_draft

UP_TO_40 = build_rule(maxWeightKg=40)
UNDER_40 = build_rule(maxWeightKg=40, isMaxWeightInclusive=False)
FROM_40 = build_rule(minWeightKg=40)
OVER_40 = build_rule(minWeightKg=40, isMinWeightInclusive=False)


def parse_medication(*rules, **overrides):
    return MedicationInput.model_validate(build_medication(*rules, **overrides))


@pytest.mark.parametrize(
    "rules",
    [
        [UNDER_40, FROM_40],
        [UP_TO_40, OVER_40],
        [build_rule(), build_rule(route="IM")],
        [build_rule(), build_rule(indication="Cardiac arrest")],
        [UP_TO_40 | {"population": "Pediatric"}, build_fixed_rule()],
        [build_rule(unit="mcg")],
        [build_rule(unit="mL")],
    ],
)
def test_accepts_rules_that_select_one_dose(rules):
    assert find_problems(parse_medication(*rules)) == []


@pytest.mark.parametrize(
    ("rules", "expected_text"),
    [
        ([UP_TO_40, FROM_40], "at exactly 40 kg"),
        ([UP_TO_40, build_rule(minWeightKg=30, route="iv / io")], "between 30 and 40 kg"),
        ([build_rule(), build_fixed_rule()], "at every weight"),
        ([UP_TO_40 | {"population": "Child"}, build_fixed_rule(minWeightKg=35)], "between 35"),
        ([build_rule(minWeightKg=50, maxWeightKg=40)], "No weight fits"),
        ([build_rule(fixedDose=1)], "either a dose per kg or a fixed dose"),
        ([build_rule(dosePerKg=None)], "either a dose per kg or a fixed dose"),
        ([build_fixed_rule(population="")], "who it is for"),
        ([build_fixed_rule(maxSingleDose=0.5)], "above the maximum"),
        ([build_fixed_rule(minSingleDose=2)], "below the minimum"),
        ([build_rule(upperDose=0.01)], "top of the dose range"),
        ([build_rule(minSingleDose=1)], "minimum dose is above"),
        ([build_rule(unit="mEq")], "does not fit"),
    ],
)
def test_rejects_an_inconsistent_rule(rules, expected_text):
    [problem] = find_problems(parse_medication(*rules))

    assert expected_text in problem.message


def test_rejects_an_infusion_without_a_concentration():
    [problem] = find_problems(
        parse_medication(build_rule(isInfusion=True), concentrationMgPerMl=None)
    )

    assert "needs the concentration" in problem.message


def test_rejects_a_mass_concentration_for_a_drug_in_units():
    [problem] = find_problems(parse_medication(unit="units"))

    assert "cannot have a concentration in mg/mL" in problem.message


@pytest.mark.parametrize(
    ("rules", "expected_gaps"),
    [
        ([FROM_40, UNDER_40], []),
        ([UNDER_40, OVER_40], ["Bradycardia, IV/IO: no dose at exactly 40 kg."]),
        (
            [FROM_40, build_rule(maxWeightKg=39)],
            ["Bradycardia, IV/IO: no dose between 39 and 40 kg."],
        ),
    ],
)
def test_describes_gaps_between_bands(rules, expected_gaps):
    assert describe_gaps(parse_medication(*rules).rules) == expected_gaps


async def test_the_api_refuses_overlapping_bands(admin):
    response = await admin.post("/medications", json=build_medication(UP_TO_40, FROM_40))

    assert response.status_code == 422
    assert response.json()["message"].startswith("Bradycardia, IV/IO: Two doses")


async def test_the_api_saves_and_reports_a_gap(admin):
    assert len((await create_draft(admin, UNDER_40, OVER_40))["gaps"]) == 1
