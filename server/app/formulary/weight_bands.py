"""Finds overlaps and gaps among the weight bands of one indication and route."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import combinations, pairwise

from app.formulary.identity import normalize_name
from app.formulary.schemas import MAX_WEIGHT_KG, MIN_WEIGHT_KG, DoseRuleFields
from app.formulary.units import format_amount


@dataclass(frozen=True, order=True)
class _Cut:
    """A point just below or just above a weight, so that inclusivity reduces to ordering."""

    weight_kg: float
    is_above: bool


@dataclass(frozen=True, order=True)
class WeightInterval:
    start: _Cut
    end: _Cut

    @property
    def is_empty(self) -> bool:
        return self.start >= self.end

    def intersect(self, other: "WeightInterval") -> "WeightInterval":
        return WeightInterval(max(self.start, other.start), min(self.end, other.end))

    def describe(self) -> str:
        start, end = format_amount(self.start.weight_kg), format_amount(self.end.weight_kg)
        if self == _ACCEPTED_WEIGHTS:
            return "at every weight"
        return f"at exactly {start} kg" if start == end else f"between {start} and {end} kg"


_ACCEPTED_WEIGHTS = WeightInterval(_Cut(MIN_WEIGHT_KG, False), _Cut(MAX_WEIGHT_KG, True))


@dataclass(frozen=True)
class Overlap:
    first_index: int
    second_index: int
    interval: WeightInterval


def get_interval(rule: DoseRuleFields) -> WeightInterval:
    start, end = _ACCEPTED_WEIGHTS.start, _ACCEPTED_WEIGHTS.end
    if rule.min_weight_kg is not None:
        start = _Cut(rule.min_weight_kg, is_above=not rule.is_min_weight_inclusive)
    if rule.max_weight_kg is not None:
        end = _Cut(rule.max_weight_kg, is_above=rule.is_max_weight_inclusive)
    return WeightInterval(start, end).intersect(_ACCEPTED_WEIGHTS)


def get_group_key(rule: DoseRuleFields) -> tuple[str, str]:
    return normalize_name(rule.indication), normalize_name(rule.route)


def _get_shared_interval(first: DoseRuleFields, second: DoseRuleFields) -> WeightInterval | None:
    """Returns the weights at which both rules could apply to one patient.

    Two rules for different named populations are told apart by age, unless both have a band.
    """
    populations = {normalize_name(first.population), normalize_name(second.population)}
    are_selected_by_age = (
        len(populations) == 2 and all(populations) and not (_has_band(first) and _has_band(second))
    )
    interval = get_interval(first).intersect(get_interval(second))
    return None if are_selected_by_age or interval.is_empty else interval


def find_overlaps(rules: Sequence[DoseRuleFields]) -> list[Overlap]:
    return [
        Overlap(first_index, second_index, interval)
        for indexes in _group_indexes(rules)
        for first_index, second_index in combinations(indexes, 2)
        if (interval := _get_shared_interval(rules[first_index], rules[second_index]))
    ]


def describe_gaps(rules: Sequence[DoseRuleFields]) -> list[str]:
    """Describes the weights between two bands that no band covers. Bands must not overlap."""
    descriptions = []
    for indexes in _group_indexes(rules):
        rule = rules[indexes[0]]
        intervals = sorted(
            get_interval(rules[index]) for index in indexes if _has_band(rules[index])
        )
        for lower, upper in pairwise(intervals):
            gap = WeightInterval(lower.end, upper.start)
            if not gap.is_empty:
                descriptions.append(f"{rule.indication}, {rule.route}: no dose {gap.describe()}.")
    return descriptions


def _has_band(rule: DoseRuleFields) -> bool:
    return rule.min_weight_kg is not None or rule.max_weight_kg is not None


def _group_indexes(rules: Sequence[DoseRuleFields]) -> list[list[int]]:
    indexes_by_key = defaultdict(list)
    for index, rule in enumerate(rules):
        indexes_by_key[get_group_key(rule)].append(index)
    return list(indexes_by_key.values())
