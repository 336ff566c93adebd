"""All the keys of an F-curve as one array, read and written in bulk."""

from typing import Any

import bpy
import numpy as np
from numpy.typing import NDArray

from ...core.types import Array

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


def _get_enum_value(name: str, identifier: str) -> int:
    return int(bpy.types.Keyframe.bl_rna.properties[name].enum_items[identifier].value)


FREE_HANDLE = _get_enum_value("handle_left_type", "FREE")
AUTO_CLAMPED_HANDLE = _get_enum_value("handle_left_type", "AUTO_CLAMPED")
BEZIER_INTERPOLATION = _get_enum_value("interpolation", "BEZIER")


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
    return keys


def write_keys(curve: bpy.types.FCurve, keys: Keys) -> None:
    """Replace the curve's keys. `keyframe_points.insert` would be quadratic, and reshapes even free handles."""
    points = curve.keyframe_points
    if len(points) > len(keys):
        points.clear()
    points.add(len(keys) - len(points))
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
