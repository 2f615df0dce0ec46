from dev.server.samples.manuals import draw_airway_flowchart


def test_keeps_headings_and_nested_steps(pdf, read_first_page):
    pdf.add_lines(["#Treatment", "1. Open the airway", "  a. Suction", "2. Give oxygen"], y=300)
    expected = "## Treatment\n\n1. Open the airway\n   a. Suction\n2. Give oxygen"
    assert read_first_page().markdown == expected


def test_joins_a_wrapped_sentence(pdf, read_first_page):
    pdf.add_lines(["1. Give oxygen when saturation", "  stays low."])
    assert read_first_page().markdown == "1. Give oxygen when saturation stays low."


def test_keeps_a_table_with_its_empty_cells(pdf, read_first_page):
    pdf.add_table([["Drug", "Adult", "Child"], ["Atropine", "", "0.02 mg/kg"]])
    assert read_first_page().markdown.splitlines() == [
        "| Drug | Adult | Child |",
        "| --- | --- | --- |",
        "| Atropine |  | 0.02 mg/kg |",
    ]


def test_keeps_columns_that_have_equal_values(pdf, read_first_page):
    pdf.add_table([["Atropine", "1", "1"], ["Aspirin", "4", "4"]])
    assert read_first_page().markdown.endswith("| Aspirin | 4 | 4 |")


def test_repeats_the_header_after_a_full_width_row(pdf, read_first_page):
    pdf.add_table([["Drug", "Adult", "Child"]], y=300)
    pdf.add_table([["Cardiac drugs"]], y=324)
    pdf.add_table([["Atropine", "1 mg", "0.02 mg/kg"]], y=348)
    assert "Cardiac drugs\n\n| Drug | Adult | Child |" in read_first_page().markdown


def test_keeps_the_lines_of_a_cell_apart(pdf, read_first_page):
    pdf.add_table([["Drug", "Dose"], ["Adenosine", "Dose 1\n6 mg"]])
    assert "| Dose 1<br>6 mg |" in read_first_page().markdown


def test_repeats_a_merged_cell_in_each_row(pdf, read_first_page):
    pdf.add_box(72, 140, 100, 48, ["Atropine"])
    pdf.add_box(172, 140, 200, 24, ["Adult 1 mg"])
    pdf.add_box(172, 164, 200, 24, ["Child 0.02 mg/kg"])
    assert "| Atropine | Child 0.02 mg/kg |" in read_first_page().markdown


def test_repeats_the_header_of_a_table_that_continues_on_the_next_page(pdf, split_pdf):
    pdf.add_table([["#Adult", "#Child"], ["1 mg", "0.02 mg/kg"]], y=600)
    pdf.end_page()
    pdf.add_table([["2 mg", "0.04 mg/kg"]])
    assert split_pdf()[0].pages[1].markdown.startswith("| Adult | Child |")


def test_attaches_titles_above_a_table_to_their_columns(pdf, read_first_page):
    pdf.add_text(170, 292, "BLS", is_bold=True)
    pdf.add_text(400, 292, "ALS", is_bold=True)
    pdf.add_table([["Oxygen", "Epinephrine"]], y=300)
    assert read_first_page().markdown == "| BLS | ALS |\n| --- | --- |\n| Oxygen | Epinephrine |"


def test_writes_side_by_side_lists_under_their_own_titles(pdf, read_first_page):
    steps = "#Treatment\n• Oxygen\n• Monitor\n• Transport"
    pdf.add_table([["Adult", "Child"], [steps, steps]], y=300)
    assert "* Transport\n\n## Child\n\n### Treatment\n\n* Oxygen" in read_first_page().markdown


def test_reads_tab_aligned_rows_as_a_table(pdf, read_first_page):
    for index, (weight, dose) in enumerate([("kg", "mg"), ("10", "1"), ("20", "2")]):
        pdf.add_text(72, 200 + 14 * index, weight)
        pdf.add_text(200, 200 + 14 * index, dose)
    assert read_first_page().markdown.endswith("| 10 | 1 |\n| 20 | 2 |")


def test_does_not_interleave_columns(pdf, read_first_page):
    pdf.add_lines(["Adult", "Give 1 mg"], x=72)
    pdf.add_lines(["Child", "Give 0.02 mg/kg"], x=330)
    assert read_first_page().markdown == "Adult  \nGive 1 mg\n\nChild  \nGive 0.02 mg/kg"


def test_keeps_each_flowchart_branch_together(pdf, read_first_page):
    draw_airway_flowchart(pdf)
    markdown = read_first_page().markdown
    expected_order = ["YES", "supraglottic", "NO", "cricothyrotomy", "Contact medical control"]
    offsets = [markdown.index(text) for text in expected_order]
    assert offsets == sorted(offsets)


def test_flags_a_flowchart_and_warns_its_reader(pdf, read_first_page):
    draw_airway_flowchart(pdf)
    page = read_first_page()
    assert page.flags == ["flowchart"]
    assert page.markdown.startswith("**Flowchart")


def test_flags_a_page_without_text(pdf, read_first_page):
    pdf.add_rule(72, 200, 500, 200)
    assert read_first_page().flags == ["noText"]


def test_removes_running_headers_and_footers(pdf, split_pdf):
    for page_number, title in enumerate(["Asthma", "Burns", "Stroke"], start=1):
        pdf.add_text(72, 40, "County EMS Protocols", size=9)
        pdf.add_text(72, 756, f"Revised 0{page_number}/01/2026, page {page_number} of 3", size=9)
        pdf.add_page(title, ["Assess the patient and the scene."])
    texts = [draft.pages[0].markdown for draft in split_pdf()]
    assert texts == ["Assess the patient and the scene."] * 3


def test_keeps_a_dose_that_ends_every_page(pdf, split_pdf):
    for dose, title in enumerate(["Asthma", "Burns", "Stroke"], start=1):
        pdf.add_text(72, 740, f"Maximum {dose} mg")
        pdf.add_page(title, ["Assess the patient and the scene."])
    assert split_pdf()[2].pages[0].markdown.endswith("Maximum 3 mg")
