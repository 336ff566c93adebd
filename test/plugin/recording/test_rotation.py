import math

import numpy as np
import pytest

from support.assertions import approximately_degrees
from support.blender_process import CAMERA
from support.phone import create_quaternion


def read_headings(blender):
    return [math.degrees(angle) for angle in blender.read_keys("rotation_euler", 2).values()]


def test_headings_continue_through_180_degrees(blender, phone):
    blender.set_properties(CAMERA, rotation_euler=(math.pi / 2, 0, math.radians(178)))
    phone.synchronize()

    phone.record_take(1 / 6, rotation=lambda seconds: (90, 0, 178 + 24 * seconds))

    assert read_headings(blender) == approximately_degrees([178, 179, 180, 181, 182])


def test_two_turns_end_at_720_degrees(blender, phone):
    phone.record_take(2, rotation=lambda seconds: (90, 0, 360 * seconds))

    assert read_headings(blender)[-1] == approximately_degrees(720)


def test_punching_in_continues_from_the_existing_curve(blender, phone):
    blender.insert_keys(CAMERA, "rotation_euler", 2, [(1001, math.radians(370))])
    phone.synchronize()

    phone.record_take(1, rotation=lambda _: (90, 0, 10))

    assert read_headings(blender)[0] == approximately_degrees(370)


def test_quaternion_signs_are_continuous(blender, phone):
    blender.set_properties(CAMERA, rotation_mode="QUATERNION")
    phone.synchronize()
    phone.start_take()
    for index in range(120):
        phone.move_to(quat=[(-1) ** index * value for value in create_quaternion(90, 0, index * 5)])
    phone.stop_take()

    keys = np.column_stack(
        [list(blender.read_keys("rotation_quaternion", index).values()) for index in range(4)]
    )
    assert np.abs(np.diff(keys, axis=0)).max() < 0.1


@pytest.mark.parametrize("mode", ["ZXY", "QUATERNION", "AXIS_ANGLE"])
def test_rotation_mode_and_scale_are_kept(blender, phone, mode):
    blender.set_properties(CAMERA, rotation_mode=mode, scale=(2, 2, 2))
    phone.synchronize()

    phone.record_take(1, rotation=lambda seconds: (80, 5, 40 * seconds))

    assert blender.read_world_pose("Camera", 1013)["rotation"] == approximately_degrees([80, 5, 20])
    assert [blender.get_property(f"{CAMERA}.{name}") for name in ("rotation_mode", "scale")] == [
        mode,
        [2, 2, 2],
    ]


def test_delta_transforms_do_not_shift_the_take(blender, phone):
    blender.set_properties(CAMERA, delta_location=(5, 0, 0), delta_rotation_euler=(0, 0, 1))
    phone.synchronize()

    phone.record_take(1, lambda _: (1, 2, 3), lambda _: (80, 0, 10))

    pose = blender.read_world_pose("Camera", 1013)
    assert pose["position"] + pose["rotation"] == approximately_degrees([1, 2, 3, 80, 0, 10])
