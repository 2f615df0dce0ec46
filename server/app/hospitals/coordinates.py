import math

_KM_PER_DEGREE = 111.2
# (south, north, west, east)
_US_BOUNDS = [
    (17.0, 72.0, -180.0, -64.0),  # The states, Puerto Rico and the Virgin Islands
    (-15.0, -11.0, -172.0, -168.0),  # American Samoa
    (13.0, 21.0, 144.0, 147.0),  # Guam and the Northern Marianas
    (51.0, 54.0, 172.0, 180.0),  # The western Aleutians
]


def _is_in_us(lat: float, lng: float) -> bool:
    return any(
        south <= lat <= north and west <= lng <= east for south, north, west, east in _US_BOUNDS
    )


def describe_coordinate_error(lat: float, lng: float) -> str | None:
    """Returns a message for the admin if the coordinates have a recognizable typing error."""
    if _is_in_us(lat, lng):
        return None
    if _is_in_us(lat, -lng):
        return f"Longitude {lng} is outside the US. If it lost its minus sign, write {-lng}."
    if _is_in_us(lng, lat):
        return f"Latitude {lat} and longitude {lng} appear to be swapped."
    if abs(lat) > 90 or abs(lng) > 180 or (lat == 0 and lng == 0):
        return f"Latitude {lat} and longitude {lng} are not a valid position."
    return None


def estimate_distance_km(start: tuple[float, float], end: tuple[float, float]) -> float:
    """Equirectangular distance between (lat, lng) pairs; accurate for nearby points only."""
    lng_scale = math.cos(math.radians(start[0]))
    return math.hypot(end[0] - start[0], (end[1] - start[1]) * lng_scale) * _KM_PER_DEGREE
