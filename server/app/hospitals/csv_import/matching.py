"""Decides whether two descriptions are of the same hospital."""

from collections import defaultdict
from collections.abc import Iterable
from itertools import product
from typing import Generic, TypeVar

from app.hospitals.coordinates import estimate_distance_km
from app.hospitals.models import Hospital
from app.hospitals.schemas import HospitalFields
from app.places.normalization import build_name_key

_SAME_CAMPUS_KM = 1.0
_GRID_CELLS_PER_DEGREE = 1000
# Bounds the comparisons for a file that repeats one name in every row.
_MAX_NAMESAKE_COUNT = 100

Identity = Hospital | HospitalFields
Item = TypeVar("Item", bound=Identity)


class HospitalIndex(Generic[Item]):
    def __init__(self, hospitals: Iterable[Item] = ()) -> None:
        self._by_place_id: dict[str | None, Item] = {}
        self._by_name: defaultdict[str, list[Item]] = defaultdict(list)
        self._by_grid_cell: dict[tuple[int, int], Item] = {}
        for hospital in hospitals:
            self.add(hospital)

    def add(self, hospital: Item) -> None:
        if hospital.place_id:
            self._by_place_id[hospital.place_id] = hospital
        namesakes = self._by_name[build_name_key(hospital.name)]
        if len(namesakes) < _MAX_NAMESAKE_COUNT:
            namesakes.append(hospital)
        self._by_grid_cell[_get_grid_cell(hospital)] = hospital

    def find_match(self, target: Identity) -> Item | None:
        """Requires two of ID, name and site to agree: two files can number their rows alike.

        Different IDs never match, because HIFLD lists a closed building and its replacement
        under one name on one campus.
        """
        name_key = build_name_key(target.name)
        by_id = self._by_place_id.get(target.place_id)
        if by_id and (build_name_key(by_id.name) == name_key or _is_same_site(by_id, target)):
            return by_id
        candidates = [
            hospital
            for hospital in self._by_name.get(name_key, [])
            if len({hospital.place_id, target.place_id} - {None}) <= 1
            and _is_same_site(hospital, target)
        ]
        return min(candidates, key=lambda item: _get_distance_km(item, target), default=None)

    def find_similar(self, target: Identity) -> Item | None:
        """Returns a hospital with the same name, or one within about 200 m."""
        if namesakes := self._by_name.get(build_name_key(target.name)):
            return namesakes[0]
        row, column = _get_grid_cell(target)
        for cell in product(range(row - 1, row + 2), range(column - 1, column + 2)):
            if cell in self._by_grid_cell:
                return self._by_grid_cell[cell]
        return None


def _get_grid_cell(point: Identity) -> tuple[int, int]:
    return round(point.lat * _GRID_CELLS_PER_DEGREE), round(point.lng * _GRID_CELLS_PER_DEGREE)


def _get_distance_km(first: Identity, second: Identity) -> float:
    return estimate_distance_km((first.lat, first.lng), (second.lat, second.lng))


def _is_same_site(first: Identity, second: Identity) -> bool:
    has_same_address = first.address != "" and first.address.lower() == second.address.lower()
    return has_same_address or _get_distance_km(first, second) <= _SAME_CAMPUS_KM
