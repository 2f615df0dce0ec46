from decimal import Decimal

import pytest

from app.core.csv_row import Column, CsvRowError
from app.core.csv_table import MAX_CSV_BYTES, MAX_CSV_ROW_COUNT, CsvFileError, read_csv_table

NAME = Column("Name", is_required=True)
AMOUNT = Column("Unit amount", aliases=("qty",))


def read_table(text):
    return read_csv_table(text.encode(), [NAME, AMOUNT])


def read_amount_row(amount, separator=","):
    return read_table(f'Name{separator}qty\nA{separator}"{amount}"').rows[0]


@pytest.mark.parametrize(
    "text",
    [
        "Name,Unit amount\nA,1.5\n",
        "\ufeffName,Unit amount\r\nA,1.5\r\n",
        "Name,Unit amount\rA,1.5\r",
        "Name;Unit amount\nA;1,5\n",
        "sep=;\nName;Unit amount\nA;1,5\n",
        "Name\tUnit amount\nA\t1.5\n",
        "Name,Unit amount\nA,1.5\nTotal,1.5\n",
        "Our list, 2027\n\nName,Unit amount\nA,1.5\n",
        "Name,Unit amount\n\n,\nA,1.5\n , \n",
        "UNIT_AMOUNT, name \n 1.5 , A \n",
        "Name,QTY\nA,1.5,\n",
        "Name,Unit amount\nA,1.5\nName,Unit amount\n",
    ],
)
def test_saved_variants_give_the_same_values(text):
    values = [(row.get_text(NAME), row.parse_decimal(AMOUNT)) for row in read_table(text).rows]

    assert values == [("A", Decimal("1.5"))]


def test_row_numbers_match_the_spreadsheet():
    table = read_table('Title\nName\n\n"two\nlines"\nB\n')

    assert [row.number for row in table.rows] == [4, 5]


def test_unknown_headers_are_reported():
    assert read_table("Name,Amuont\nA,1\n").ignored_headers == ["Amuont"]


@pytest.mark.parametrize(
    ("content", "message"),
    [
        (b"", "is empty"),
        (b"Name\n", "no rows"),
        (b"qty\n1\n", "no column for: Name"),
        (b"Name,qty,Unit amount\nA,1,2\n", "two columns for Unit amount"),
        (b'Name\nA\n"B\nC\n', "Row 3 has a misplaced or unclosed quotation mark"),
        ("Name\nCafé\n".encode("cp1252"), "CSV UTF-8"),
        ("Name\nA\n".encode("utf-16-le"), "CSV UTF-8"),
        pytest.param(b"x" * (MAX_CSV_BYTES + 1), "larger than 10 MB", id="byte limit"),
        pytest.param(b"Name\n" + b"A\n" * (MAX_CSV_ROW_COUNT + 1), "25,000 rows", id="row limit"),
    ],
)
def test_unreadable_file_error_names_the_cause(content, message):
    with pytest.raises(CsvFileError, match=message):
        read_csv_table(content, [NAME, AMOUNT])


@pytest.mark.parametrize(
    "text", ["Name,qty\nA,1,5\n", "Name,qty,Note\nA,1,5,\nB,2,\nC,3,\n"], ids=["text", "empty"]
)
def test_unquoted_decimal_comma_is_a_row_error(text):
    with pytest.raises(CsvRowError, match="more cells than the header"):
        read_table(text).rows[0].parse_decimal(AMOUNT)


def test_empty_required_cell_is_a_row_error():
    with pytest.raises(CsvRowError, match="Name is empty"):
        read_table("Name,qty\n,1\n").rows[0].get_text(NAME)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("0,125", "0.125"),
        ("1.250", "1.25"),
        (".5", "0.5"),
        ("1,000.5", "1000.5"),
        ("1.000,5", "1000.5"),
        ("1 000", "1000"),
        ("−3", "-3"),
        ("5E-03", "0.005"),
    ],
)
def test_unambiguous_number_is_parsed(text, expected):
    assert read_amount_row(text).parse_decimal(AMOUNT) == Decimal(expected)


@pytest.mark.parametrize(("text", "separator"), [("1,250", ","), ("1,250", ";"), ("1.250", ";")])
def test_ambiguous_number_error_gives_both_readings(text, separator):
    with pytest.raises(CsvRowError, match=r"could mean 1250 or 1\.25\."):
        read_amount_row(text, separator).parse_decimal(AMOUNT)


def test_three_decimals_are_a_fraction_in_a_column_below_thousand():
    row = read_amount_row("34,125")

    assert row.parse_decimal(AMOUNT, is_below_thousand=True) == Decimal("34.125")


@pytest.mark.parametrize("text", ["NaN", "1.2.3", "5 mg", "1_000", "1 2"])
def test_malformed_number_is_a_row_error(text):
    with pytest.raises(CsvRowError, match="is not a number"):
        read_amount_row(text).parse_decimal(AMOUNT)


@pytest.mark.parametrize(("text", "expected"), [("YES", True), ("n", False), ("", None)])
def test_boolean_is_parsed(text, expected):
    assert read_amount_row(text).parse_boolean(AMOUNT) is expected
