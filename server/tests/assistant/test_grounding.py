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
