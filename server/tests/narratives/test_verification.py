import pytest

from app.narratives.verification import verify_narrative

ARREST_NOTES = "68M asystole, CPR, epi 1 mg x3, no ROSC"


def list_unsupported_terms(notes, reply):
    withheld_sentences = verify_narrative(notes, reply, "soap").withheld_sentences
    return [term for sentence in withheld_sentences for term in sentence.unsupported_terms]


@pytest.mark.parametrize(
    ("sentence", "expected_term"),
    [
        ("CPR continued for 20 minutes.", "20"),
        ("Compressions ran for twenty-five minutes.", "twenty-five"),
        ("Epinephrine 3 mg was given.", "3 mg"),
        ("Epinephrine 1 mcg was given.", "1 mcg"),
        ("Amiodarone was given.", "Amiodarone"),
        ("He takes pantoprazole.", "pantoprazole"),
        ("Dr. [NAME_1] pronounced.", "[NAME_1]"),
        ("Efforts ended at [insert time].", "[insert time]"),
        ("Pupils were fixed and dilated.", "Pupils"),
        ("Lung sounds were absent.", "Lung"),
        ("The patient was intubated.", "intubated"),
    ],
)
def test_withholds_a_sentence_that_the_notes_do_not_support(sentence, expected_term):
    result = verify_narrative(ARREST_NOTES, f"CPR was started. {sentence} No ROSC.", "soap")

    assert result.narrative == "CPR was started. No ROSC."
    assert [(item.text, item.unsupported_terms) for item in result.withheld_sentences] == [
        (sentence, [expected_term])
    ]


@pytest.mark.parametrize(
    ("notes", "reply"),
    [
        (ARREST_NOTES, "A 68-year-old male received three doses of epinephrine 1 mg."),
        ("narcan .4mg at 1432", "Naloxone 0.4 milligrams was given at 14:32."),
        ("LKW 0800", "He was last known well at 8:00."),
        ("heparin 5000 units", "Heparin 5,000 units was running."),
        ("epi 1:10,000", "Epinephrine 1:10000 was given."),
        ("bp 120 over 80", "Blood pressure was 120/80."),
        ("pain 8/10", "Pain was 8 out of 10."),
        ("18g L AC", "An 18-gauge IV was placed."),
        ("sats 94%", "SpO2 was 94%."),
        ("sats 94%", "Oxygen saturation was 94%."),
        ("4L NC", "Oxygen was given at 4 L/min by nasal cannula."),
        ("bgl 96", "Blood glucose was 96 mg/dL."),
        ("duoneb x1", "Albuterol and ipratropium were given."),
        ("PERRL, LS clear", "Pupils were equal and lung sounds were clear."),
        ("nobody saw it", "No one saw it."),
    ],
)
def test_accepts_another_spelling_of_the_same_fact(notes, reply):
    assert list_unsupported_terms(notes, reply) == []


def test_withholds_a_blood_pressure_assembled_from_two_readings():
    assert list_unsupported_terms("BP 150/90 then 120/70", "BP was 150/70.") == ["150/70"]


def test_does_not_count_a_placeholder_number_as_a_value():
    assert list_unsupported_terms("wife [NAME_2] called", "He fell 2 times.") == ["2"]


def test_lists_omitted_values_with_their_context():
    notes = "BP 150/90, HR 88, gave zofran, wife [NAME_1] on scene"

    result = verify_narrative(notes, "BP was 150/90.", "soap")

    assert result.omitted_values == ["HR 88", "gave zofran", "wife [NAME_1] on scene"]


def test_lists_a_value_that_only_a_withheld_sentence_contained():
    result = verify_narrative("HR 88", "HR was 88 and RR was 16.", "soap")

    assert result.omitted_values == ["HR 88"]


def test_keeps_the_heading_of_a_section_whose_sentences_are_all_withheld():
    result = verify_narrative(ARREST_NOTES, "Objective: Pupils were fixed.\nPlan: CPR.", "soap")

    assert result.narrative == "Objective:\nNot documented.\n\nPlan:\nCPR."
    assert result.withheld_sentences[0].heading == "Objective"


def test_removes_markdown_and_list_numbers():
    result = verify_narrative(ARREST_NOTES, "## **Plan**\n4. CPR was started.\n- No ROSC.", "soap")

    assert result.narrative == "Plan:\nCPR was started.\nNo ROSC."
