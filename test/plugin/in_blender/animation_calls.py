"""Reads animation back."""

import math

import bpy
from addon_calls import get_main_window
from scene_calls import find_test_curve, get_open_scene, list_curves


def read_key_pairs(path, data_path, index):
    curves = [c for c in list_curves(path) if (c.data_path, c.array_index) == (data_path, index)]
    return [tuple(key.co) for curve in curves for key in curve.keyframe_points]


def dump_animation(path):
    """Every key with its handles, for comparing with a later dump."""
    return {
        f"{curve.data_path}[{curve.array_index}]": [
            [
                *(round(value, 5) for value in (*key.co, *key.handle_left, *key.handle_right)),
                key.handle_left_type,
                key.handle_right_type,
                key.interpolation,
            ]
            for key in curve.keyframe_points
        ]
        for curve in list_curves(path)
    }


def evaluate_curve(path, data_path, index, frame):
    return find_test_curve(path, data_path, index).evaluate(frame)


def read_world_pose(name, frame=None):
    """Return the position and the XYZ Euler angles in degrees, on `frame` if one is given."""
    scene = get_open_scene()
    current_frame = scene.frame_current
    if frame is not None:
        scene.frame_set(frame)
    get_main_window().view_layer.update()
    matrix = bpy.data.objects[name].matrix_world.copy()
    if frame is not None:
        scene.frame_set(current_frame)
    return {
        "position": list(matrix.translation),
        "rotation": [math.degrees(angle) for angle in matrix.to_euler()],
    }


def measure_stored_take_bytes():
    records = bpy.data.texts[".Dollyhand takes"]["takes"].values()
    return sum(
        len(value) for record in records for value in record.values() if isinstance(value, bytes | str)
    )


def set_stored_take_version(version):
    datablock = bpy.data.texts[".Dollyhand takes"]
    datablock["version"], datablock["revision"] = version, "changed"
