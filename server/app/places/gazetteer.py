"""US towns and ZIP codes, derived from the dataset of the `zipcodes` package."""

from collections import defaultdict
from dataclasses import dataclass
from functools import cache
from statistics import median
from typing import NamedTuple

import zipcodes

from app.places.normalization import build_name_key
from app.places.states import STATE_NAMES


class Entry(NamedTuple):
    """A ZIP code or a town. Entries sort by `key`."""

    key: str
    town: str
    state: str
    county: str
    lat: float
    lng: float
    weight: float
    """Ranks equal matches. The dataset has no population, so ZIP codes are counted."""


@dataclass(frozen=True)
class Gazetteer:
    zip_codes: list[Entry]
    towns: list[Entry]


# The postal service delivers many towns' mail under a neighbor's name. It lists their own
# names as "acceptable", and those of hamlets and neighborhoods as "unacceptable".
_ALIAS_WEIGHT_FACTORS = {"acceptable_cities": 0.5, "unacceptable_cities": 0.05}


@cache
def load_gazetteer() -> Gazetteer:
    zip_codes = []
    postal_towns = defaultdict(list)
    alias_towns = defaultdict(list)
    for state in STATE_NAMES:
        for record in zipcodes.filter_by(state=state):
            lat, lng = float(record["lat"] or 0), float(record["long"] or 0)
            if lat == 0:
                continue
            # Other ZIP codes have no delivery area, and often only the county's coordinates.
            weight = 1 if record["zip_code_type"] == "STANDARD" else 0.5
            town, county = record["city"], record["county"]
            entry = Entry(record["zip_code"], town, state, county, lat, lng, weight)
            zip_codes.append(entry)
            postal_towns[build_name_key(entry.town), state].append(entry)
            # The aliases of a ZIP code assigned to one organization are company names.
            if record["zip_code_type"] != "UNIQUE":
                for field, factor in _ALIAS_WEIGHT_FACTORS.items():
                    for alias in record[field]:
                        alias_entry = entry._replace(town=alias, weight=weight * factor)
                        alias_towns[build_name_key(alias), state, entry.county].append(alias_entry)

    towns = [_merge_entries(key, entries) for (key, _), entries in postal_towns.items()]
    towns += [
        _merge_entries(key, entries)
        for (key, state, _), entries in alias_towns.items()
        if (key, state) not in postal_towns
    ]
    return Gazetteer(sorted(zip_codes), sorted(towns))


def _merge_entries(key: str, entries: list[Entry]) -> Entry:
    """Locates a town at its most central ZIP code, which one outlier cannot displace."""
    max_weight = max(entry.weight for entry in entries)
    candidates = [entry for entry in entries if entry.weight == max_weight]
    lat = median(entry.lat for entry in candidates)
    lng = median(entry.lng for entry in candidates)
    central = min(candidates, key=lambda entry: abs(entry.lat - lat) + abs(entry.lng - lng))
    return central._replace(key=key, weight=sum(entry.weight for entry in entries))
