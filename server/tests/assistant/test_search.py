from uuid import uuid4

import pytest

from app.assistant.retrieval.documents import ProtocolSource, analyze_protocol
from app.assistant.retrieval.index import ProtocolIndex
from app.assistant.retrieval.search import search_protocols
from tests.assistant.protocol_texts import BODY_BY_TITLE


def search(question, pinned_title=None, body_by_title=BODY_BY_TITLE):
    id_by_title = {title: uuid4() for title in body_by_title}
    documents = [
        analyze_protocol(ProtocolSource(id_by_title[title], "Medical", title, body_md))
        for title, body_md in body_by_title.items()
    ]
    return search_protocols(ProtocolIndex(documents), question, id_by_title.get(pinned_title))


def list_titles(result):
    return [passage.protocol.title for passage in result.passages]


@pytest.mark.parametrize(
    ("question", "expected_title"),
    [
        ("how much ativan", "Seizures"),
        ("active sz", "Seizures"),
        ("seziure treatment", "Seizures"),
        ("his face is drooping", "Stroke"),
        ("his smile looks crooked", "Stroke"),
        ("HR 38", "Bradycardia"),
        ("sugar is 41", "Hypoglycemia"),
        ("[NAME_1] has CP", "Chest Pain"),
        ("brady, denies chest pain", "Bradycardia"),
    ],
    ids=[
        "brand",
        "abbreviation",
        "typo",
        "lay phrase",
        "pattern",
        "pulse",
        "glucose",
        "masked",
        "negation",
    ],
)
def test_ranks_the_implied_protocol_first(question, expected_title):
    assert list_titles(search(question))[0] == expected_title


@pytest.mark.parametrize(
    "question",
    ["burns", "how do I treat a burn", "heat stroke", "hyperglycemia", "ketamine dose", "hi", "?"],
)
def test_finds_nothing_when_no_protocol_is_about_the_question(question):
    assert search(question) is None


def test_does_not_give_the_dose_of_another_condition():
    assert search("amiodarone dose for SVT") is None


def test_selects_the_passage_with_the_dose():
    assert "midazolam 0.2 mg/kg" in search("versed for a seizure").best_passage.body_md


def test_selects_the_treatment_for_reported_vital_signs():
    body_md = "## Notes\nThe heart rate is low, with dizziness.\n## Treatment\nGive atropine 1 mg."

    result = search("HR 38 and dizzy", body_by_title={"Bradycardia": body_md})

    assert result.best_passage.heading == "Treatment"


def test_selects_the_contraindications_when_asked():
    assert search("when can't I give nitro").best_passage.heading == "Contraindications"


def test_quotes_whole_steps_of_a_long_section():
    dose_step = "13. If wheezing:\n    a. Albuterol 2.5 mg\n    b. Stop above a heart rate of 150\n"
    other_steps = "1. Reassess the airway and the breathing and record the findings\n" * 12
    body_md = f"## Treatment\n{other_steps}{dose_step}{other_steps}"

    passage = search("albuterol dose", body_by_title={"Asthma": body_md}).best_passage

    assert dose_step.strip() in passage.body_md
    assert len(passage.body_md) < len(body_md) * 0.7


@pytest.mark.parametrize(
    ("patient", "expected_title"),
    [
        ("a kid", "Cardiac Arrest, Pediatric"),
        ("a 4 year old", "Cardiac Arrest, Pediatric"),
        ("a 6 month old", "Cardiac Arrest, Pediatric"),
        ("a 15 kg patient", "Cardiac Arrest, Pediatric"),
        ("a 60 yo", "Cardiac Arrest, Adult"),
        ("a patient", "Cardiac Arrest, Adult"),
    ],
)
def test_prefers_the_protocol_of_the_implied_population(patient, expected_title):
    assert list_titles(search(f"epi dose for {patient} in cardiac arrest"))[0] == expected_title


@pytest.mark.parametrize(
    ("patient", "expected_heading"),
    [("a child", "Pediatric › Treatment"), ("an adult", "Adult › Treatment")],
)
def test_omits_the_dose_section_of_the_other_population(patient, expected_heading):
    result = search(f"atropine dose for {patient}")

    assert [passage.heading for passage in result.passages] == [expected_heading]


def test_prefers_the_adult_section_when_no_population_is_implied():
    assert search("atropine dose").best_passage.heading == "Adult › Treatment"


def test_finds_nothing_when_only_an_adult_protocol_has_the_dose_for_a_child():
    assert search("amiodarone dose for a toddler") is None


def test_flags_a_dose_for_a_child_from_text_that_names_no_population():
    assert search("dextrose dose for a toddler").lacks_pediatric_guidance


def test_names_a_medication_that_the_passage_lacks():
    assert search("valium dose for a seizure").missing_medications == ["diazepam"]


def test_returns_at_most_five_sections():
    body_by_title = {f"Seizures {letter}": BODY_BY_TITLE["Seizures"] for letter in "ABCDEFG"}

    assert len(search("seizure", body_by_title=body_by_title).passages) == 5


def test_ranks_the_pinned_protocol_first():
    result = search("epi dose", pinned_title="Cardiac Arrest, Pediatric")

    assert result.best_passage.protocol.title == "Cardiac Arrest, Pediatric"


def test_answers_a_question_without_a_topic_from_the_pinned_protocol():
    assert "10 mg" in search("what is the max dose?", pinned_title="Seizures").best_passage.body_md


def test_cites_the_pinned_protocol_first_but_quotes_the_one_that_answers():
    result = search("aspirin dose", pinned_title="Seizures")

    assert list_titles(result)[0] == "Seizures"
    assert result.best_passage.protocol.title == "Chest Pain"


def test_a_pinned_protocol_does_not_answer_an_unrelated_question():
    assert search("burns", pinned_title="Seizures") is None


@pytest.mark.parametrize("title", ["Adult Anaphylaxis", "Anaphylaxis"])
@pytest.mark.parametrize(
    "question",
    ["how do I treat anaphylaxis in a 4 yo", "can I give epi with anaphylaxis in a 4 yo"],
)
def test_flags_an_adult_dose_when_a_question_about_a_child_asks_for_no_dose(question, title):
    result = search(question, body_by_title={title: "Give epinephrine 0.5 mg IM."})

    assert result.lacks_pediatric_guidance


@pytest.mark.parametrize(
    ("title", "body_md"),
    [
        ("Adult Nausea", "Ondansetron 8 mg IV. Not for children."),
        ("Nausea", "Ondansetron 8 mg IV. Not for children."),
        ("Adult Nausea", "Ondansetron 8 mg IV. Children often vomit with fever."),
    ],
)
def test_flags_adult_text_that_mentions_children(title, body_md):
    assert search("nausea in a 4 yo", body_by_title={title: body_md}).lacks_pediatric_guidance


def test_does_not_flag_a_pediatric_passage():
    assert not search("atropine dose for a 4 yo").lacks_pediatric_guidance
