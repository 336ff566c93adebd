"""Lens values from the phone, within the limits that a camera accepts."""

from .types import Message

MIN_FOCAL_MM = 8.0
MAX_FOCAL_MM = 300.0
MIN_F_STOP = 0.1


def read_lens_values(message: Message) -> list[float]:
    """Return the channel values of a `focal` or `focus` message."""
    if message["type"] == "focal":
        return [min(MAX_FOCAL_MM, max(MIN_FOCAL_MM, message["mm"]))]
    return [message["distance"], max(MIN_F_STOP, message["fStop"])]
