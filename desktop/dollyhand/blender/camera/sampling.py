"""A camera's own animation over a range of frames."""

from collections.abc import Callable
from typing import TypeVar

import bpy
import numpy as np

from ...core.types import Array, CameraValues
from ..context import get_scene
from .animation import find_active_curve, is_animated_only_by_nla
from .properties import CameraProperty, list_properties
from .rotation import convert_from_mode

Sample = TypeVar("Sample")


def sample_transform(camera: bpy.types.Object, frames: range) -> CameraValues:
    properties = [*list_properties(camera, "position"), *list_properties(camera, "rotation")]
    columns = {
        camera_property: sample_property(camera, camera_property, frames) for camera_property in properties
    }
    if in_nla := [
        camera_property for camera_property in properties if is_animated_only_by_nla(camera, camera_property)
    ]:
        nla_rows = evaluate_frames(camera, frames, lambda: [each.read_value(camera) for each in in_nla])
        columns.update(zip(in_nla, np.transpose(nla_rows), strict=True))
    rows = np.column_stack(list(columns.values()))
    rotations = [convert_from_mode(row, camera.rotation_mode) for row in rows[:, 3:].tolist()]
    return {"position": rows[:, :3], "rotation": np.array(rotations)}


def sample_property(camera: bpy.types.Object, camera_property: CameraProperty, frames: range) -> Array:
    """Evaluate the property's curve without its modifiers, which will apply to the new keys too."""
    curve = find_active_curve(camera, camera_property)
    if curve is None or not curve.keyframe_points:
        return np.full(len(frames), camera_property.read_value(camera))
    modifiers = [modifier for modifier in curve.modifiers if not modifier.mute]
    try:
        for modifier in modifiers:
            modifier.mute = True
        return np.array(list(map(curve.evaluate, frames)))
    finally:
        for modifier in modifiers:
            modifier.mute = False


def evaluate_frames(
    camera: bpy.types.Object, frames: range, read_sample: Callable[[], Sample]
) -> list[Sample]:
    """Evaluate the camera's whole scene on each frame, for what no curve alone can tell."""
    scene = get_scene() if get_scene() in camera.users_scene else camera.users_scene[0]
    current_frame = scene.frame_current
    samples = []
    try:
        for frame in frames:
            scene.frame_set(frame)
            samples.append(read_sample())
    finally:
        scene.frame_set(current_frame)
    return samples
