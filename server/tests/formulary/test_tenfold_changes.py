import pytest

from tests.formulary.factories import (
    build_fixed_rule,
    build_rule,
    create_draft,
    post_verification,
    publish_medication,
    pull_doses,
    put_draft,
)


@pytest.mark.parametrize(
    ("rule", "expected_text"),
    [
        (build_rule(dosePerKg=0.1), "dose: 0.1 mg/kg instead of 0.01 mg/kg"),
        (build_rule(dosePerKg=0.001), "dose: 0.001 mg/kg instead of 0.01 mg/kg"),
        (build_rule(maxSingleDose=5), "maximum: 5 mg instead of 0.5 mg"),
        (build_rule(unit="mcg"), "0.01 mcg/kg instead of 0.01 mg/kg"),
        (build_rule(dosePerKg=0.1, indication="Slow pulse", route="IV"), "0.1 mg/kg instead"),
        (build_rule(dosePerKg=0.1, maxWeightKg=40), "0.1 mg/kg instead"),
        (build_fixed_rule(fixedDose=0.01), "0.01 mg instead of 0.01 mg/kg"),
    ],
)
async def test_reports_a_tenfold_dose_change(admin, rule, expected_text):
    response = await put_draft(admin, await publish_medication(admin), rule)

    assert expected_text in response.json()["tenfoldChanges"][0]


@pytest.mark.parametrize(
    "rules",
    [
        [build_rule(dosePerKg=0.09)],
        [build_rule(unit="mcg", dosePerKg=10, maxSingleDose=500)],
        [build_rule(), build_rule(route="ET", dosePerKg=0.1)],
    ],
)
async def test_reports_no_smaller_or_unrelated_change(admin, rules):
    response = await put_draft(admin, await publish_medication(admin), *rules)

    assert response.json()["tenfoldChanges"] == []


async def test_reports_a_tenfold_concentration_change(admin):
    response = await put_draft(admin, await publish_medication(admin), concentrationMgPerMl=1)

    assert response.json()["tenfoldChanges"] == ["Concentration: 1 mg/mL instead of 0.1 mg/mL."]


async def test_compares_a_new_vial_with_the_stocked_one(admin):
    await publish_medication(admin)

    [change] = (await create_draft(admin, concentrationMgPerMl=1))["tenfoldChanges"]

    assert change.startswith("Compared with Epinephrine 0.1 mg/mL.")


async def test_small_edits_that_add_up_to_tenfold_are_reported(admin):
    detail = await publish_medication(admin)
    detail = (await put_draft(admin, detail, build_rule(dosePerKg=0.03))).json()

    response = await put_draft(admin, detail, build_rule(dosePerKg=0.1))

    assert len(response.json()["tenfoldChanges"]) == 1


@pytest.mark.parametrize(
    ("is_confirmed", "expected_status", "expected_dose"), [(False, 409, 0.01), (True, 200, 0.1)]
)
async def test_a_tenfold_change_is_published_only_when_confirmed(
    admin, provider, is_confirmed, expected_status, expected_dose
):
    detail = await publish_medication(admin)
    detail = (await put_draft(admin, detail, build_rule(dosePerKg=0.1))).json()

    response = await post_verification(admin, detail, isTenfoldChangeConfirmed=is_confirmed)

    assert response.status_code == expected_status
    assert await pull_doses(provider) == [expected_dose]


@pytest.mark.parametrize(
    ("old_rule", "new_rule", "expected_text"),
    [
        (build_rule(), build_rule(maxSingleDose=None), "no maximum instead of 0.5 mg"),
        (build_fixed_rule(), build_fixed_rule(isInfusion=True), "1 mg/min instead of 1 mg"),
        (
            build_rule(maxWeightKg=5),
            build_fixed_rule(fixedDose=0.01, maxSingleDose=0.5, maxWeightKg=5),
            "0.01 mg instead of 0.01 mg/kg",
        ),
    ],
)
async def test_a_removed_maximum_or_a_new_dose_basis_needs_confirmation(
    admin, old_rule, new_rule, expected_text
):
    detail = (await put_draft(admin, await publish_medication(admin, old_rule), new_rule)).json()

    response = await post_verification(admin, detail)

    assert response.json()["code"] == "tenfold_change"
    assert expected_text in detail["tenfoldChanges"][0]
