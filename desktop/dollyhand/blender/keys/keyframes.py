"""All the keys of an F-curve as one array, read and written in bulk."""

from typing import Any

import bpy
import numpy as np
from numpy.typing import NDArray

from ...core.types import Array
from ..compat import HAS_BULK_HANDLE_TYPES

KEY_TYPE = np.dtype(
    [
        *((name, np.float32, 2) for name in ("co", "handle_left", "handle_right")),
        *(
            (name, np.int8)
            for name in ("handle_left_type", "handle_right_type", "interpolation", "easing", "type")
        ),
        *((name, np.float32) for name in ("back", "amplitude", "period")),
        *((name, np.bool_) for name in ("select_control_point", "select_left_handle", "select_right_handle")),
    ]
)
"""The properties of `bpy.types.Keyframe`. This is a stored format: see docs/stored-data.md."""
Keys = NDArray[np.void]

HANDLE_TYPE_FIELDS = ["handle_left_type", "handle_right_type"]


def _get_enum_values(name: str) -> dict[str, int]:
    return {item.identifier: item.value for item in bpy.types.Keyframe.bl_rna.properties[name].enum_items}


HANDLE_TYPES = _get_enum_values("handle_left_type")
HANDLE_TYPE_NAMES = {value: name for name, value in HANDLE_TYPES.items()}
FREE_HANDLE = HANDLE_TYPES["FREE"]
AUTO_CLAMPED_HANDLE = HANDLE_TYPES["AUTO_CLAMPED"]
BEZIER_INTERPOLATION = _get_enum_values("interpolation")["BEZIER"]


def create_keys(frames: range, values: Array) -> Keys:
    keys = np.zeros(len(frames), KEY_TYPE)
    keys["co"] = keys["handle_left"] = keys["handle_right"] = np.column_stack(
        [np.arange(frames.start, frames.stop), values]
    )
    keys["handle_left_type"] = keys["handle_right_type"] = AUTO_CLAMPED_HANDLE
    keys["interpolation"] = BEZIER_INTERPOLATION
    return keys


def read_keys(curve: bpy.types.FCurve | None) -> Keys:
    keys = np.zeros(len(curve.keyframe_points) if curve else 0, KEY_TYPE)
    if curve and len(keys):
        for name in KEY_TYPE.names or ():
            column = _flatten_column(keys[name])
            curve.keyframe_points.foreach_get(name, column)
            keys[name] = column.reshape(keys[name].shape)
        for name in [] if HAS_BULK_HANDLE_TYPES else HANDLE_TYPE_FIELDS:
            keys[name] = [HANDLE_TYPES[getattr(point, name)] for point in curve.keyframe_points]
    return keys


def write_keys(curve: bpy.types.FCurve, keys: Keys) -> None:
    """Replace the curve's keys. `keyframe_points.insert` is quadratic, and reshapes even free handles."""
    points = curve.keyframe_points
    points.clear()
    points.add(len(keys))
    for name in [] if HAS_BULK_HANDLE_TYPES else HANDLE_TYPE_FIELDS:
        for index in np.flatnonzero(keys[name] != AUTO_CLAMPED_HANDLE).tolist():  # New keys are auto-clamped.
            setattr(points[index], name, HANDLE_TYPE_NAMES[keys[name][index]])
    for name in KEY_TYPE.names or ():
        points.foreach_set(name, _flatten_column(keys[name]))
    curve.update()


def split_keys(keys: Keys, frames: range) -> tuple[Keys, Keys, Keys]:
    """Return copies of the keys before, inside and after `frames`."""
    times = keys["co"][:, 0]
    return (
        keys[times < frames[0]],
        keys[(times >= frames[0]) & (times <= frames[-1])],
        keys[times > frames[-1]],
    )


def _flatten_column(column: NDArray[Any]) -> NDArray[Any]:
    return np.ascontiguousarray(column, np.int32 if column.dtype == np.int8 else None).ravel()
