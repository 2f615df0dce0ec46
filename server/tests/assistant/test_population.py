import pytest

from app.assistant.retrieval.population import Population, infer_population


@pytest.mark.parametrize(
    "patient",
    [
        "5 yr male",
        "5 yr",
        "two year old",
        "two and a half year old",
        "6 month male",
        "age 4",
        "age 18 months",
        "4 yoa",
        "4 y.o.",
        "5 years of age",
        "5yom",
        "boy",
        "girl",
        "2.75 kg",
        "1.25 year old",
        "3-week-old",
        "3 year old burn",
    ],
)
def test_infers_a_child(patient):
    assert infer_population(f"epi dose, {patient}") is Population.PEDIATRIC


@pytest.mark.parametrize(
    "patient", ["twenty two year old", "forty-five yo", "age 40", "55yof", "19 yo girl", "60 yr m"]
)
def test_infers_an_adult(patient):
    assert infer_population(f"epi dose, {patient}") is Population.ADULT


@pytest.mark.parametrize(
    "question",
    [
        "vomiting for 3 days",
        "stroke 2 years ago",
        "5 year history of seizures",
        "seizures since age 4",
        "gestational age 32 weeks",
        "stage 4 cancer pain",
        "epi dose for a 15 yo",
        "epi dose at 72.25 kg",
        "adult and pediatric epi dose",
    ],
)
def test_infers_no_population(question):
    assert infer_population(question) is None


@pytest.mark.parametrize(
    "question",
    [
        "28 yo just delivered, newborn in cardiac arrest, epi dose",
        "woman bleeding after delivery, baby is not breathing",
        "30 yo mother says her 2 yo is seizing",
        "woman with 2 week old not breathing",
        "3 year old burn, grandma spilled coffee",
        "can I use an adult epipen on a child",
    ],
)
def test_selects_the_child_as_the_patient(question):
    assert infer_population(question) is Population.PEDIATRIC


@pytest.mark.parametrize(
    "question",
    [
        "man with 2 week old wound pain fentanyl dose",
        "60 yo with a 2 year old stent, chest pain",
        "28 yo delivered a baby, now hemorrhaging",
        "45 yo hit by a kid on a bike, fentanyl dose",
        "80 yo, 35 kg",
    ],
)
def test_selects_the_adult_as_the_patient(question):
    assert infer_population(question) is Population.ADULT
