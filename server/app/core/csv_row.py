"""Typed access to the cells of one CSV row. Error messages are shown to the admin."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal
from typing import TypeVar

Choice = TypeVar("Choice")

_DECIMAL = re.compile(r"[+-]?(\d+[.,]?\d*|[.,]\d+)([eE][+-]?\d{1,2})?", re.ASCII)
_GROUPED = re.compile(r"[+-]?[1-9]\d{0,2}([., '])\d{3}(\1\d{3})*((?!\1)[.,]\d+)?", re.ASCII)
_AMBIGUOUS = re.compile(r"[+-]?[1-9]\d{0,2}([.,])\d{3}", re.ASCII)
_BOOLEANS = {
    **dict.fromkeys(["yes", "y", "true", "t", "1", "x"], True),
    **dict.fromkeys(["no", "n", "false", "f", "0"], False),
}
_MAX_QUOTED_LENGTH = 40


def normalize_label(text: str) -> str:
    """Reduces a header or an enumerated value to its lowercase letters and digits."""
    return "".join(filter(str.isalnum, text.casefold()))


@dataclass(frozen=True)
class Column:
    """`name` is the template's header; `aliases` are other accepted headers."""

    name: str
    aliases: tuple[str, ...] = ()
    is_required: bool = False


class CsvRowError(ValueError):
    """A problem confined to one row; the other rows can still be read."""


@dataclass(frozen=True)
class CsvRow:
    """Every `parse_*` method returns None for an empty cell or an absent column."""

    number: int
    """The row number that a spreadsheet shows."""
    cells: Mapping[str, str]
    """Whitespace-normalized text by `Column.name`."""
    has_extra_cells: bool
    may_use_decimal_comma: bool

    def get_text(self, column: Column) -> str:
        """Raises CsvRowError for a misaligned row or an empty required cell."""
        if self.has_extra_cells:
            raise CsvRowError(
                "This row has more cells than the header. "
                "Put quotes around any value that contains a comma or semicolon."
            )
        text = self.cells.get(column.name, "")
        if column.is_required and not text:
            raise CsvRowError(f"{column.name} is empty.")
        return text

    def create_error(self, column: Column, explanation: str) -> CsvRowError:
        """Builds the message `<column> "<value>" <explanation>`."""
        text = self.cells.get(column.name, "")
        if len(text) > _MAX_QUOTED_LENGTH:
            text = text[:_MAX_QUOTED_LENGTH] + "…"
        return CsvRowError(f'{column.name} "{text}" {explanation}')

    def parse_decimal(self, column: Column, *, is_below_thousand: bool = False) -> Decimal | None:
        """Accepts a decimal point or comma, and digit grouping where it is unambiguous.

        `is_below_thousand` declares that the column's values never need digit grouping,
        which makes "34,125" a decimal fraction.
        """
        text = self.get_text(column).replace("−", "-")
        if not text:
            return None
        if ambiguous := _AMBIGUOUS.fullmatch(text):
            mark = ambiguous[1]
            if not is_below_thousand and (mark == "," or self.may_use_decimal_comma):
                fraction = Decimal(text.replace(",", ".")).normalize()
                raise self.create_error(
                    column,
                    f"could mean {text.replace(mark, '')} or {fraction:f}. Write it without "
                    "a thousands separator, or with more or fewer than three decimals.",
                )
        elif grouped := _GROUPED.fullmatch(text):
            text = text.replace(grouped[1], "")
        if not _DECIMAL.fullmatch(text):
            raise self.create_error(column, "is not a number.")
        return Decimal(text.replace(",", "."))

    def parse_choice(
        self, column: Column, choices: Mapping[str, Choice], expected: str
    ) -> Choice | None:
        """Looks the cell up in `choices`, whose keys are in `normalize_label` form."""
        text = self.get_text(column)
        if not text:
            return None
        label = normalize_label(text)
        if label not in choices:
            raise self.create_error(column, f"is not recognized. Use {expected}.")
        return choices[label]

    def parse_boolean(self, column: Column) -> bool | None:
        return self.parse_choice(column, _BOOLEANS, "yes or no")
