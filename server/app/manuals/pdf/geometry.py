from collections.abc import Iterable
from dataclasses import dataclass
from typing import NamedTuple


class Box(NamedTuple):
    """A rectangle in points, with the origin at the top left of the upright page."""

    left: float
    top: float
    right: float
    bottom: float

    @property
    def width(self) -> float:
        return self.right - self.left

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def area(self) -> float:
        return self.width * self.height

    @property
    def center_x(self) -> float:
        return (self.left + self.right) / 2

    @property
    def center_y(self) -> float:
        return (self.top + self.bottom) / 2

    def contains_center(self, other: "Box") -> bool:
        return (
            self.left <= other.center_x <= self.right and self.top <= other.center_y <= self.bottom
        )

    def measure_overlap_x(self, other: "Box") -> float:
        """Return the width common to both boxes; a negative result is the gap between them."""
        return min(self.right, other.right) - max(self.left, other.left)

    def measure_overlap_y(self, other: "Box") -> float:
        return min(self.bottom, other.bottom) - max(self.top, other.top)

    def measure_gap(self, other: "Box") -> float:
        return -min(self.measure_overlap_x(other), self.measure_overlap_y(other))


def get_bounding_box(boxes: Iterable[Box]) -> Box:
    lefts, tops, rights, bottoms = zip(*boxes, strict=True)
    return Box(min(lefts), min(tops), max(rights), max(bottoms))


@dataclass(frozen=True, slots=True)
class PageFrame:
    """Maps PDF user space to the coordinates of `Box`."""

    crop_box: tuple[float, float, float, float]
    # Clockwise quarter turns that make most of the page's text upright.
    quarter_turns: int

    def map_point(self, x: float, y: float) -> tuple[float, float]:
        left, bottom, right, top = self.crop_box
        match self.quarter_turns:
            case 0:
                return x - left, top - y
            case 1:
                return y - bottom, x - left
            case 2:
                return right - x, y - bottom
            case _:
                return top - y, right - x

    def map_box(self, left: float, bottom: float, right: float, top: float) -> Box:
        x1, y1 = self.map_point(left, bottom)
        x2, y2 = self.map_point(right, top)
        return Box(min(x1, x2), min(y1, y2), max(x1, x2), max(y1, y2))


def cluster_positions(positions: Iterable[float], tolerance: float) -> list[float]:
    """Return sorted `positions` without those within `tolerance` of a smaller one."""
    clustered: list[float] = []
    for position in sorted(positions):
        if not clustered or position - clustered[-1] > tolerance:
            clustered.append(position)
    return clustered
