"""Whether a view would look any different from the one last drawn."""

from ..package import View
from ..rig import measure_difference
from ..types import Channel

SENSOR_WIDTH_MM = 36
VISIBLE_PIXELS = 0.25
VISIBLE_DIFFERENCE = 2e-5


def is_visibly_different(view: View, drawn: View, width: int) -> bool:
    if (view.camera_id, view.frame, view.revision) != (drawn.camera_id, drawn.frame, drawn.revision):
        return True
    radians_per_pixel = SENSOR_WIDTH_MM / view.values["focal"].item() / width
    thresholds: dict[Channel, float] = {"rotation": VISIBLE_PIXELS * radians_per_pixel}
    return any(
        measure_difference(channel, values, drawn.values[channel])
        > thresholds.get(channel, VISIBLE_DIFFERENCE)
        for channel, values in view.values.items()
    )
