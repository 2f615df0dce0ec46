import pytest

from app.narratives.formats import build_instructions
from app.narratives.verification import verify_narrative
from dev.server.narrative_model import StandInNarrativeModel

CONTRADICTIONS = [
    ("morphine 4 mg IV and zofran IV", "Zofran 4 mg IV was given.", "Zofran 4 mg"),
    ("morphine 4 mg, midazolam 2 mg", "Morphine 2 mg and midazolam 4 mg.", "Morphine 2 mg"),
    ("morphine 4mg versed 2mg", "He received 2 mg of morphine.", "2 mg of morphine"),
    ("4mg morphine 2mg versed", "Morphine, 2 mg, was given.", "Morphine, 2 mg"),
    ("ketamine 2 mg/kg", "Ketamine 2 mg was given.", "2 mg"),
    ("ketamine 20 mg", "Ketamine 20 mg/kg was given.", "20 mg/kg"),
    ("levo 8 mcg/min", "Norepinephrine ran at 8 mcg/kg/min.", "8 mcg/kg/min"),
    ("NS 500 mL", "Normal saline 500 L was given.", "500 L"),
    ("80 kg", "He weighed 80 lb.", "80 lb"),
    ("epi 0.3 mg IM, IV 18g left AC", "Epinephrine 0.3 mg IV was given.", "Epinephrine 0.3 mg IV"),
    ("epi 0.3 mg IM IV 18g left AC", "IV epinephrine was given.", "IV epinephrine"),
    ("narcan 2 mg IN", "Narcan was given intramuscularly.", "Narcan was given intramuscularly"),
    ("Aspirin withheld, allergic", "Aspirin was given.", "Aspirin was given"),
    ("ASA 324 mg not given", "He received 324 mg of aspirin.", "received 324 mg of aspirin"),
    ("no aspirin or nitro", "Nitroglycerin was given.", "Nitroglycerin was given"),
    ("allergic to morphine", "Morphine was administered.", "Morphine was administered"),
    ("ASA 324 mg PO", "Aspirin was withheld.", "Aspirin was withheld"),
]
REWORDINGS = [
    ("morphine 4 mg IV", "4 mg of morphine was given IV."),
    ("morphine 4mg IVP zofran 8mg ODT", "He received 8 mg of Zofran and 4 mg of IV morphine."),
    ("4mg morphine IV 2mg versed IM", "Midazolam 2 mg IM followed morphine 4 mg IV."),
    ("fentanyl, 50 mcg, IV", "Fentanyl 50 micrograms was given intravenously."),
    ("morphine 4 mg IV, repeat 2 mg", "Another 2 mg of morphine was given."),
    ("adenosine 6 mg then 12 mg", "Adenosine 6 mg was given, followed by adenosine 12 mg."),
    ("ketamine 2mg/kg, 80kg", "At 80 kilograms, he got ketamine 2 milligrams per kilogram."),
    ("NS 500cc", "A 500 mL bolus of normal saline was given."),
    ("TXA 1 g in 100 mL NS", "He received 1 gram of TXA in 100 mL of normal saline."),
    ("O2 15 lpm NRB", "Oxygen was given at 15 liters per minute by non-rebreather."),
    ("narcan 2mg in", "Naloxone 2 mg was given intranasally."),
    ("duoneb x1", "Nebulized albuterol was given."),
    ("epi 0.3 mg IM, IV 18g left AC", "Epinephrine 0.3 mg IM was given and an IV was placed."),
    ("Aspirin withheld, allergic", "Aspirin was not given because of an allergy."),
    ("ASA and nitro held", "No aspirin was given."),
    ("gave ASA, nitro held", "Aspirin was given, and nitroglycerin was withheld."),
    ("nitro 0.4 SL no relief", "Nitroglycerin was given sublingually without relief."),
    ("ASA 324 mg, refused transport", "Aspirin 324 mg was given."),
    ("benadryl 50 mg for allergic reaction", "Diphenhydramine 50 mg was given."),
]


@pytest.mark.parametrize(("notes", "reply", "expected_term"), CONTRADICTIONS)
def test_withholds_a_changed_dose_unit_route_or_status(notes, reply, expected_term):
    result = verify_narrative(notes, reply, "soap")

    assert result.narrative == ""
    assert result.withheld_sentences[0].unsupported_terms[0] == expected_term


@pytest.mark.parametrize(("notes", "reply"), REWORDINGS)
def test_keeps_a_faithful_rewording(notes, reply):
    assert verify_narrative(notes, reply, "soap").narrative == reply


@pytest.mark.parametrize("notes", [case[0] for case in CONTRADICTIONS + REWORDINGS])
async def test_keeps_all_output_of_the_stand_in_model(notes):
    reply = await StandInNarrativeModel().generate_text(build_instructions("soap"), notes)

    result = verify_narrative(notes, reply, "soap")

    assert (result.withheld_sentences, result.omitted_values) == ([], [])
