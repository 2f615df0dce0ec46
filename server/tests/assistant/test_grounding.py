import pytest

from app.assistant.grounding import is_grounded
from app.assistant.retrieval.population import Population

SOURCE = """\
7. **Midazolam** 0.2 mg/kg IM, maximum 10 mg. Repeat once after 3–5 minutes.
8. Lorazepam 0.1 mg/kg IV. Saline 1,000 mL. Keep the systolic pressure above 90.
9. Adult: atropine 1 mg. Pediatric: atropine 0.02 mg/kg.
"""


@pytest.mark.parametrize(
    "answer",
    [
        "Give midazolam 0.2 mg/kg IM, maximum 10 mg.",
        "Give Versed .20mg/kg.",
        "Give 0.1 milligrams per kilogram of lorazepam.",
        "Repeat once after 3 to 5 min.",
        "Give saline 1000 cc.",
        "1. Give midazolam.\n2. Keep the systolic pressure above 90.",
        "Adults get atropine 1 mg and children 0.02 mg/kg.",
    ],
)
def test_accepts_an_answer_that_restates_the_source(answer):
    assert is_grounded(answer, [SOURCE], None)


@pytest.mark.parametrize(
    "answer",
    [
        pytest.param("Give midazolam 0.3 mg/kg.", id="invented number"),
        pytest.param("Give midazolam 2 mg/kg.", id="moved decimal point"),
        pytest.param("Give midazolam 0.2 mcg/kg.", id="other unit"),
        pytest.param("Give midazolam 0.2 mg.", id="dropped weight basis"),
        pytest.param("Give midazolam 0.2 mg/kg/min.", id="added rate"),
        pytest.param("Give midazolam, maximum 10.", id="dropped unit"),
        pytest.param("Give midazolam twenty mg.", id="number word"),
        pytest.param("Give ½ of the dose.", id="fraction"),
        pytest.param("Give midazolam 5–10 mg.", id="invented range"),
        pytest.param("Repeat up to 7 times.", id="step number"),
        pytest.param("Give lorazepam 0.2 mg/kg.", id="dose of another medication"),
        pytest.param("Give 0.2 mg/kg of lorazepam.", id="dose before another medication"),
        pytest.param("Give ketamine.", id="invented medication"),
        pytest.param("Give midazolam 0.2 mg/kg IO.", id="invented route"),
        pytest.param("Children get atropine 1 mg.", id="dose of another population"),
    ],
)
def test_rejects_an_answer_that_the_source_does_not_support(answer):
    assert not is_grounded(answer, [SOURCE], None)


def test_rejects_the_adult_dose_for_a_question_about_a_child():
    assert not is_grounded("Give atropine 1 mg.", [SOURCE], Population.PEDIATRIC)


TWO_ROUTES = "Midazolam 10 mg IM or 5 mg IV"
TABLE = "| Drug | Adult | Pediatric |\n|---|---|---|\n| Epinephrine | 0.5 mg IM | 0.15 mg IM |"
TRAILING_LABELS = "Epinephrine 0.3 mg IM (adult), 0.15 mg IM (pediatric)"
WEIGHT_BANDS = "Epinephrine IM: under 25 kg 0.15 mg IM; over 25 kg 0.3 mg IM"
TWO_MEDICATIONS = "Midazolam 2 mg IV. Morphine 10 mg IV"
ENERGIES = "Adult: 200 J. Pediatric: 2 J/kg"
ROUTE_AND_ACCESS = "Epinephrine 0.3 mg IM. Establish IV access."
WITH_MAXIMUM = "Fentanyl 50 mcg IV or IN, not to exceed 200 mcg."
UNLABELLED_ADULT = "Epinephrine 1 mg IV. Pediatric: 0.01 mg/kg IV."
TWO_STEPS = "Adenosine 6 mg IV. If there is no change, give 12 mg IV."


@pytest.mark.parametrize(
    ("source", "answer"),
    [
        (TWO_ROUTES, "Midazolam 10 mg IV"),
        (TWO_ROUTES, "Midazolam 10 mg IV or 5 mg IM"),
        (TWO_ROUTES, "Midazolam 10 mg"),
        (TABLE, "Pediatric: epinephrine 0.5 mg IM"),
        (TRAILING_LABELS, "For a child give epinephrine 0.3 mg"),
        (TRAILING_LABELS, "Epinephrine 0.3 mg for children and 0.15 mg for adults"),
        (WEIGHT_BANDS, "0.3 mg IM for under 25 kg"),
        (WEIGHT_BANDS, "0.3 mg IM under 25 kg, 0.15 mg IM over 25 kg"),
        (TWO_MEDICATIONS, "Give 10 mg IV for midazolam"),
        (TWO_MEDICATIONS, "Give 10 mg IV"),
        (ENERGIES, "Defibrillate the child at 200 J"),
        (ROUTE_AND_ACCESS, "Epinephrine 0.3 mg IV"),
        (WITH_MAXIMUM, "Fentanyl 200 mcg IV"),
        (UNLABELLED_ADULT, "Children get epinephrine 1 mg IV"),
        (TWO_STEPS, "Adenosine 12 mg IV"),
        ("Give nitroglycerin if SBP > 100", "Give nitroglycerin if SBP < 100"),
        ("Give nitroglycerin if SBP is 100 or more", "Give nitroglycerin if SBP is below 100"),
    ],
)
def test_rejects_a_number_with_the_wrong_qualifier(source, answer):
    assert not is_grounded(answer, [source], None)


@pytest.mark.parametrize(
    ("source", "answer"),
    [
        (TWO_ROUTES, "Midazolam 5 mg IV"),
        (TWO_ROUTES, "With no IV, give midazolam 10 mg intramuscularly."),
        (TWO_ROUTES, "Give IM midazolam 10 mg, or IV midazolam 5 mg."),
        (TABLE, "Pediatric: epinephrine 0.15 mg IM"),
        (TRAILING_LABELS, "For a child give epinephrine 0.15 mg"),
        (TRAILING_LABELS, "Epinephrine 0.3 mg IM for adults"),
        (WEIGHT_BANDS, "0.15 mg IM for less than 25 kg"),
        (TWO_MEDICATIONS, "Give 2 mg IV for midazolam"),
        (ENERGIES, "Defibrillate the child at 2 J/kg"),
        (ROUTE_AND_ACCESS, "Give epinephrine 0.3 mg IM and establish IV access."),
        (WITH_MAXIMUM, "Fentanyl 50 mcg IN"),
        (WITH_MAXIMUM, "Fentanyl 50 mcg (max 200 mcg) IV."),
        (UNLABELLED_ADULT, "Adults get epinephrine 1 mg IV"),
        (TWO_STEPS, "Adenosine 6 mg IV, then 12 mg."),
        ("Give nitroglycerin if SBP > 100", "Give nitroglycerin if SBP is above 100"),
    ],
)
def test_accepts_a_short_answer_with_the_right_qualifier(source, answer):
    assert is_grounded(answer, [source], None)


def test_rejects_a_dose_labelled_for_adults_for_a_question_about_a_child():
    assert not is_grounded("Adults: epinephrine 0.3 mg", [TRAILING_LABELS], Population.PEDIATRIC)
