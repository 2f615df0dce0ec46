import pytest

from app.protocols.sections import MAX_SECTION_LENGTH, split_sections

STEP = "Reassess the airway and the breathing and record a full set of vital signs"


def create_steps(step_count):
    return "".join(f"{number}. {STEP}\n" for number in range(1, step_count + 1))


def list_headings(body_md):
    return [section.heading for section in split_sections(body_md)]


@pytest.mark.parametrize(
    "body_md",
    [
        "",
        "\n\n",
        "Intro\r\n\r\n## Treatment\r\n\r\nGive oxygen.\r\n",
        "## Heading without content",
        create_steps(500),
        f"{STEP}. " * 500,
    ],
    ids=["empty", "blank", "crlf", "heading", "steps", "one line"],
)
def test_sections_concatenate_to_the_body(body_md):
    assert "".join(section.body_md for section in split_sections(body_md)) == body_md


@pytest.mark.parametrize(
    "body_md",
    [create_steps(550), f"{STEP}. " * 550, f"{STEP} " * 550, f"    {STEP}.\n" * 550],
    ids=["steps", "sentences", "words", "indented lines"],
)
def test_splits_40000_characters_without_headings_into_citable_sections(body_md):
    lengths = [len(section.body_md) for section in split_sections(body_md)]

    assert max(lengths) <= MAX_SECTION_LENGTH


def test_heading_includes_its_ancestors():
    body_md = "## Adult\n### Dose\n1 mg\n## **Pediatric**\n### Dose\n0.01 mg/kg\n"

    assert list_headings(body_md) == ["Adult › Dose", "Pediatric › Dose"]


def test_ignores_a_heading_inside_a_code_fence():
    assert list_headings("## Dose\n```\n# of doses: 2\n```\n") == ["Dose"]


def test_repeated_headings_get_unique_anchors():
    sections = split_sections("## Notes\na\n## Notes\nb\n## Notes 2\nc\n")

    assert len({section.anchor for section in sections}) == 3


def test_an_inserted_section_keeps_the_other_anchors():
    anchor = split_sections("## Treatment\nOxygen\n")[0].anchor

    assert split_sections("## Assessment\nVitals\n## Treatment\nOxygen\n")[1].anchor == anchor


def test_keeps_a_long_table_in_one_section():
    table = "| Weight | Dose |\n| --- | --- |\n" + "| 10 kg | 0.1 mg |\n" * 300

    sections = split_sections(f"{create_steps(20)}\n{table}\n{create_steps(20)}")

    assert any(table in section.body_md for section in sections)


@pytest.mark.parametrize("indent", ["   ", ""], ids=["indented", "unindented"])
def test_keeps_sub_steps_with_their_step(indent):
    step = "1. If the patient is pregnant\n" + f"{indent}a. {STEP}\n" * 8

    sections = split_sections(step * 20)

    assert {section.body_md[:3] for section in sections} == {"1. "}


def test_keeps_alternatives_in_one_section():
    alternatives = f"- {STEP}\nOR\n- {STEP} again\n"

    sections = split_sections(alternatives * 60)

    assert all(section.body_md.endswith("again\n") for section in sections)


def test_keeps_weight_tiers_in_one_section():
    tiers = "".join(f"- Up to {weight} kg: {weight * 2} mg\n" for weight in range(10, 150, 10))

    sections = split_sections(create_steps(29) + tiers + create_steps(29))

    assert any(tiers in section.body_md for section in sections)


def test_a_continued_part_keeps_its_plain_text_population():
    headings = list_headings(f"ADULT\n{create_steps(25)}PEDIATRIC\n{create_steps(50)}")

    assert headings == ["ADULT", "PEDIATRIC (part 2)", "PEDIATRIC (part 3)"]


def test_a_part_with_two_populations_names_both():
    headings = list_headings(f"ADULT\n{create_steps(2)}PEDIATRIC\n{create_steps(50)}")

    assert headings[0] == "ADULT / PEDIATRIC"
