"""No number or sign changes between the page and what a Markdown renderer shows."""

import pytest

from app.manuals.pdf.symbols import UNDECODABLE, decode_character
from bench.support.manual_numbers import render_visible_text


@pytest.mark.parametrize(
    ("lines", "expected"),
    [
        (["Repeat the dose every 5-", "10 minutes as needed."], "every 5-10 minutes"),
        (["Repeat the dose every 5-", "10. Then reassess."], "every 5-10. Then"),
        (["Repeat the dose every 5", "-10 minutes as needed."], "every 5 -10 minutes"),
        (["Repeat the dose every 5", "- 10 minutes as needed."], "every 5 - 10 minutes"),
        (["Treat when the score is ≥ 4 or ≤ 1."], "≥ 4 or ≤ 1"),
        (["Pulse:", "> 150 per minute"], "> 150 per minute"),
        (["Give 2*3 mg or 4*5 mg"], "2*3 mg or 4*5 mg"),
        (["Weight <a third> of 60 kg"], "<a third> of 60 kg"),
        (["1. Assess", "3. Treat", "4. Transport"], "1. Assess 3. Treat 4. Transport"),
        (["0.5 mg for an adult"], "0.5 mg for an adult"),
    ],
)
def test_keeps_numbers_and_signs(pdf, read_first_page, lines, expected):
    pdf.add_lines(lines)
    assert expected in render_visible_text(read_first_page().markdown)


def test_keeps_a_line_break_between_two_numbers(pdf, read_first_page):
    pdf.add_lines(
        ["The number of doses for an adult patient is limited to a maximum of 3", "100 mg each"]
    )
    assert "of 3  \n100 mg" in read_first_page().markdown


def test_reads_an_underlined_sign_as_inclusive(pdf, read_first_page):
    pdf.add_text(72, 200, "> 50 kg")
    pdf.add_rule(72, 201.5, 78.5, 201.5)
    assert read_first_page().markdown == "≥ 50 kg"


def test_keeps_a_strict_sign_inside_an_underlined_phrase(pdf, read_first_page):
    pdf.add_text(72, 200, "Over > 50 kg")
    pdf.add_rule(72, 201.5, 135, 201.5)
    assert read_first_page().markdown == "Over > 50 kg"


def test_keeps_a_footnote_mark_apart_from_its_number(pdf, read_first_page):
    pdf.add_text(72, 200, "10")
    pdf.add_text(84.3, 196, "2", size=7)
    assert read_first_page().markdown == "10²"


def test_ignores_a_space_that_takes_no_room_inside_a_number(pdf, read_first_page):
    pdf.add_text(72, 200, "10 ")
    pdf.add_text(84.3, 200, "0 mg")
    assert read_first_page().markdown == "100 mg"


def test_marks_struck_text(pdf, read_first_page):
    pdf.add_text(72, 200, "10 mg 5 mg")
    pdf.add_rule(72, 196.5, 102, 196.5)
    page = read_first_page()
    assert (page.markdown, page.flags) == ("(struck out: 10 mg) 5 mg", ["struckText"])


@pytest.mark.parametrize(
    ("code_point", "font_name", "expected"),
    [
        (0xF0B3, "symbolmt", "≥"),
        (0xF0A3, "symbolmt", "≤"),
        (ord("m"), "symbol", "µ"),
        (ord("m"), "segoeuisymbol", "m"),
        (0xF0E0, "wingdings", "→"),
        (0xF0B3, "calibri", UNDECODABLE),
    ],
)
def test_decodes_symbol_fonts(code_point, font_name, expected):
    assert decode_character(code_point, font_name) == expected


def test_omits_the_digits_of_a_font_with_a_broken_encoding(pdf, read_first_page):
    pdf.canvas.addLiteral(r"BT /F1 11 Tf 72 600 Td (\001\003\004\005 25 \006\007) Tj ET")
    page = read_first_page()
    assert page.flags == ["undecodable"]
    assert "25" not in page.markdown


def test_omits_a_dose_that_a_box_covers(pdf, read_first_page):
    pdf.add_lines(["Give 5 mg", "", "Give 10 mg"])
    pdf.canvas.setFillGray(1)
    pdf.canvas.rect(60, 610, 200, 30, stroke=0, fill=1)
    assert read_first_page().markdown == "Give 5 mg"


def test_reads_a_page_that_is_stored_sideways(pdf, read_first_page):
    pdf.canvas.translate(792, 0)
    pdf.canvas.rotate(90)
    pdf.add_lines(["1. Assess the airway", "2. Give 5 mg"], y=400)
    assert read_first_page().markdown == "1. Assess the airway\n2. Give 5 mg"


def test_keeps_the_dash_of_a_negative_finding(pdf, read_first_page):
    pdf.add_lines(["+ LOC", "- LOC", "-nausea"])
    markdown = read_first_page().markdown
    assert render_visible_text(markdown) == "+ LOC - LOC -nausea"
    assert markdown.splitlines()[1] == "\\- LOC  "


@pytest.mark.parametrize(
    "lines",
    [
        ["Give atropine if the heart rate is below", "50. Reassess after each dose."],
        ["1. Give atropine if the heart rate is below", "50. Reassess after each dose."],
        ["7. Intubate if the GCS is less than", "  8. Reassess after each attempt."],
    ],
)
def test_keeps_a_wrapped_number_in_its_sentence(pdf, read_first_page, lines):
    pdf.add_lines(lines)
    assert read_first_page().markdown == " ".join(line.strip() for line in lines)


@pytest.mark.parametrize(
    "lines",
    [
        ["1. Roll the patient over", "2. Suction the airway"],
        ["Follow the steps below", "1. Suction the airway"],
    ],
)
def test_starts_a_step_after_a_line_without_a_period(pdf, read_first_page, lines):
    pdf.add_lines(lines)
    assert read_first_page().markdown.splitlines()[-1] == lines[-1]
