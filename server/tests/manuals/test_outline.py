from dev.server.samples._pdf_builder import BODY_TOP, LINE_HEIGHT

BODY = [
    "Assess the airway, breathing and circulation of the patient, then treat what you find."
] * 3
TITLES = ["Asthma", "Burns", "Stroke"]


def summarize_drafts(drafts):
    return [(draft.title, [page.page_number for page in draft.pages]) for draft in drafts]


def add_contents(pdf, rows):
    lines = [f"{title} {'.' * 40} {number}" if number else f"#{title}" for title, number in rows]
    pdf.add_page("Table of Contents", lines)


def add_protocols(pdf, titles):
    for title in titles:
        pdf.add_page(title, BODY)


def test_splits_by_page_headings(pdf, split_pdf):
    add_protocols(pdf, ["Asthma", None, "Burns", "Burns (continued)", "Stroke"])
    assert summarize_drafts(split_pdf()) == [("Asthma", [1, 2]), ("Burns", [3, 4]), ("Stroke", [5])]


def test_follows_page_labels_that_restart_with_each_protocol(pdf, split_pdf):
    for title, label in [("Burns", "1 of 2"), ("Rule of nines", "2 of 2"), ("Burns", "1 of 1")]:
        pdf.add_text(72, 756, f"Page {label}")
        pdf.add_page(title, BODY)
    assert summarize_drafts(split_pdf()) == [("Burns", [1, 2]), ("Burns", [3])]


def test_does_not_split_at_a_subheading_that_many_protocols_have(pdf, split_pdf):
    titles = [*TITLES, "Seizure"]
    for title in titles:
        add_protocols(pdf, [title, "Base hospital orders"])
    assert [draft.title for draft in split_pdf()] == titles


def test_names_a_manual_without_titles_after_its_file(pdf, split_pdf):
    add_protocols(pdf, [None, None])
    assert summarize_drafts(split_pdf()) == [("Manual", [1, 2])]


def test_takes_protocols_and_categories_from_nested_bookmarks(pdf, split_pdf):
    for chapter, titles in {"Medical": ["Asthma", "Stroke"], "Trauma": ["Burns"]}.items():
        pdf.add_bookmark(chapter)
        for title in titles:
            pdf.add_bookmark(title, level=1)
            pdf.add_bookmark("Treatment", level=2)
            pdf.add_page(title, [*BODY, "#Treatment", *BODY])
    expected = [("Medical", "Asthma"), ("Medical", "Stroke"), ("Trauma", "Burns")]
    assert [(draft.category, draft.title) for draft in split_pdf()] == expected


def test_replaces_file_name_bookmarks_with_page_headings(pdf, split_pdf):
    for index, title in enumerate(TITLES):
        pdf.add_bookmark(f"EMS-10{index} final.pdf")
        pdf.add_page(title, BODY)
    assert [draft.title for draft in split_pdf()] == TITLES


def test_divides_a_bookmarked_chapter_by_its_headings(pdf, split_pdf):
    titles = [*TITLES, "Seizure", "Syncope"]
    pdf.add_bookmark("Adult care")
    add_protocols(pdf, ["Adult care", *titles])
    expected = [("Adult care", title) for title in titles]
    assert [(draft.category, draft.title) for draft in split_pdf()[1:]] == expected


def test_follows_contents_whose_page_numbers_are_offset(pdf, split_pdf):
    add_contents(pdf, [("Asthma attack", 1), ("Burns", 3), ("Stroke", 4)])
    add_protocols(pdf, [None] * 5 + ["ASTHMA ATTACK", "Nebulizer setup", "BURNS", "STROKE"])
    expected = [("Asthma attack", [7, 8]), ("Burns", [9]), ("Stroke", [10])]
    assert summarize_drafts(split_pdf()) == [("Front matter", [1, 2, 3, 4, 5, 6]), *expected]


def test_follows_contents_whose_page_numbers_are_stale(pdf, split_pdf):
    add_contents(pdf, [("Asthma", 2), ("Burns", 3), ("Stroke", 4)])
    add_protocols(pdf, ["Asthma", None, None, "Burns", "Stroke"])
    expected = [("Asthma", [2, 3, 4]), ("Burns", [5]), ("Stroke", [6])]
    assert summarize_drafts(split_pdf()[1:]) == expected


def test_follows_contents_that_have_only_links(pdf, split_pdf):
    for index, page_number in enumerate([2, 4, 5]):
        pdf.add_link(BODY_TOP + index * LINE_HEIGHT, page_number)
    pdf.add_page("Contents", TITLES)
    add_protocols(pdf, ["Asthma", "Nebulizer setup", "Burns", "Stroke"])
    expected = [("Asthma", [2, 3]), ("Burns", [4]), ("Stroke", [5])]
    assert summarize_drafts(split_pdf()[1:]) == expected


def test_follows_contents_that_list_protocol_numbers(pdf, split_pdf):
    add_contents(pdf, [("Asthma", "700-R1"), ("Burns", "700-E3"), ("Stroke", "700-N3")])
    add_protocols(pdf, ["Asthma", "Nebulizer setup", "Burns", "Stroke"])
    assert [draft.title for draft in split_pdf()[1:]] == TITLES


def test_tells_adult_from_pediatric_protocols_of_the_same_title(pdf, split_pdf):
    adult_rows = [("Adult", None), ("Asthma", 2), ("Burns", 3)]
    add_contents(pdf, [*adult_rows, ("Pediatric", None), ("Asthma", 4), ("Burns", 5)])
    add_protocols(pdf, ["Asthma", "Burns", "Asthma", "Burns"])
    categories = {draft.pages[0].page_number: draft.category for draft in split_pdf()[1:]}
    assert categories == {2: "Adult", 3: "Adult", 4: "Pediatric", 5: "Pediatric"}


def test_tells_titles_apart_that_differ_only_in_a_number(pdf, split_pdf):
    titles = ["Epinephrine 1:1,000", "Epinephrine 1:10,000", "Fentanyl"]
    add_contents(pdf, zip(titles, [3, 4, 5], strict=True))
    add_protocols(pdf, titles)
    assert summarize_drafts(split_pdf()[1:3]) == [(titles[0], [2]), (titles[1], [3])]


def test_places_a_scanned_form_by_its_page_number(pdf, split_pdf):
    add_contents(pdf, [("Asthma", 2), ("Refusal form", 3), ("Burns", 4), ("Stroke", 5)])
    add_protocols(pdf, ["Asthma"])
    pdf.end_page()
    add_protocols(pdf, ["Burns", "Stroke"])
    assert summarize_drafts(split_pdf())[2] == ("Refusal form", [3])


def test_divides_a_page_that_holds_two_protocols(pdf, split_pdf):
    add_contents(pdf, [("Asthma", 2), ("Burns", 2), ("Stroke", 3)])
    pdf.add_title("Burns", y=400)
    pdf.add_lines(["Cool with water."], y=430)
    add_protocols(pdf, ["Asthma", "Stroke"])
    asthma, burns = split_pdf()[1:3]
    assert "Cool" not in asthma.pages[0].markdown
    assert (burns.pages[0].page_number, burns.pages[0].markdown) == (2, "Cool with water.")


def test_does_not_read_a_dose_chart_as_contents(pdf, split_pdf):
    pdf.add_page("Asthma", ["Small child 1", "Large child 2", "Adult patient 3"])
    add_protocols(pdf, ["Burns", "Stroke"])
    assert [draft.title for draft in split_pdf()] == TITLES


def test_divides_a_draft_that_exceeds_the_text_limit(pdf, split_pdf, monkeypatch):
    monkeypatch.setattr("app.manuals.splitter.MAX_BODY_LENGTH", 600)
    add_protocols(pdf, ["Asthma", None, None])
    assert summarize_drafts(split_pdf()) == [("Asthma", [1, 2]), ("Asthma", [3])]
