import math

import pytest

from support.assertions import approximately, approximately_degrees
from support.blender_process import CAMERA, CAMERA_DATA
from support.client import decode_picture
from support.scenes import (
    key_camera_with_curves,
    mount_camera_on_car,
    read_x,
    record_constant_x,
)


@pytest.mark.parametrize(("scale", "move"), [(1, 0), (1, 0.1), (0.01, 0.1)])
def test_operator_rides_the_parent(blender, phone, scale, move):
    mount_camera_on_car(blender, scale)
    phone.synchronize()

    phone.record_take(2, lambda _: (move, 0, 1))

    assert blender.read_world_pose("Camera", 1049)["position"] == approximately([10 + move, 0, 1])


def test_animated_parent_scale_is_left_out(blender, phone):
    mount_camera_on_car(blender)
    for axis in range(3):
        blender.insert_linear_keys('objects["Car"]', "scale", axis, [(1001, 1), (1049, 3)])
    phone.synchronize()

    phone.record_take(2)

    assert blender.read_world_pose("Camera", 1025)["position"] == approximately([5, 0, 1])


def test_operator_turns_with_the_parent(blender, phone):
    mount_camera_on_car(blender)
    blender.insert_linear_keys('objects["Car"]', "rotation_euler", 2, [(1001, 0), (1049, math.pi / 2)])
    phone.synchronize()

    phone.record_take(2, lambda _: (1, 0, 1))

    pose = blender.read_world_pose("Camera", 1049)
    assert pose["position"] + pose["rotation"] == approximately_degrees([10, 1, 1, 90, 0, 90])


def test_camera_on_a_bone_is_keyed_where_the_phone_put_it(blender, phone):
    blender.parent_to_new_bone("Camera", "Crane")
    phone.synchronize()

    phone.record_take(1, lambda _: (1, 2, 3))

    assert blender.read_world_pose("Camera", 1013)["position"] == approximately([1, 2, 3])


RESTRICTIONS = {
    "constraint": lambda blender: blender.add_track_to_constraint("Camera", "Cube"),
    "driver": lambda blender: blender.add_driver(CAMERA, "location", 1, "frame / 100"),
    "modifier": lambda blender: blender.add_curve_modifier(CAMERA, "location", 0, "CYCLES"),
}


@pytest.mark.parametrize("cause", RESTRICTIONS)
def test_keys_that_would_be_overridden_are_refused_with_the_cause(blender, phone, cause):
    key_camera_with_curves(blender)
    RESTRICTIONS[cause](blender)
    assert cause in phone.find_camera("Camera")["restrictions"]["position"]

    phone.start_take()

    assert cause in phone.receive("error", code="restricted-camera", takeId=phone.take_id)["message"]


def test_pan_on_a_tracking_camera_survives_on_a_camera_that_rides_it(blender, phone):
    blender.add_track_to_constraint("Camera", "Cube")
    phone.synchronize()

    take = phone.record_take(1, rotation=lambda _: (90, 0, 30), policy="newLayerCamera")

    assert blender.read_world_pose(take["cameraName"], 1013)["rotation"] == approximately_degrees([90, 0, 30])
    assert blender.read_world_pose("Camera", 1013)["rotation"] == approximately_degrees([90, 0, 0])
    assert blender.get_property(f"{CAMERA}.constraints[0].enabled")


def test_driven_lens_is_recorded_on_a_copy_without_the_driver(blender, phone):
    blender.add_driver(CAMERA_DATA, "lens", -1, "40")

    take = phone.record_take(1, focal=lambda _: 85, policy="newLayerCamera", channels=["focal"])

    names = (take["cameraName"], "Camera")
    assert [blender.get_property(f'objects["{name}"].data.lens') for name in names] == [85, 40]


def test_take_on_a_linked_camera_is_there_after_reopening(blender, phone, tmp_path):
    blender.replace_with_linked_copy("Camera", tmp_path / "library.blend")
    phone.synchronize()
    take = phone.record_take(1, lambda _: (3, 0, 0), policy="newLayerCamera")

    blender.save_file(tmp_path / "shot.blend")
    blender.open_file(tmp_path / "shot.blend")

    assert read_x(blender, 1013, take["cameraName"]) == approximately(3)


@pytest.fixture
def nla_camera(blender):
    """A strip gives x = (frame - 1) / 10."""
    blender.set_frames(1, 250, 10)
    blender.insert_linear_keys(CAMERA, "location", 0, [(1, 0), (101, 10)])
    blender.push_action_to_nla(CAMERA)


def test_takes_do_not_mask_a_strip_outside_their_ranges(blender, phone, nla_camera):
    record_constant_x(phone, 20, 10, 40)
    record_constant_x(phone, 30, 70, 80)

    assert [read_x(blender, frame) for frame in (9, 10, 40, 41, 75, 101)] == approximately(
        [0.8, 20, 20, 4, 30, 10]
    )


def test_reverting_a_take_gives_the_strip_back(blender, phone, nla_camera):
    phone.edit_take(record_constant_x(phone, 20, 10, 40), "revert")

    assert read_x(blender, 21) == approximately(2)


def test_offset_adds_to_a_strip(blender, phone, nla_camera):
    record_constant_x(phone, 1.9, 10, 40, policy="offsetExisting")

    assert [read_x(blender, frame) for frame in (11, 31)] == approximately([2, 4])


def test_has_keys_counts_strips(phone, nla_camera):
    assert phone.find_camera("Camera")["hasKeys"]


def test_has_keys_counts_lens_keys(blender, phone):
    assert not phone.find_camera("Camera")["hasKeys"]

    blender.insert_keys(CAMERA_DATA, "lens", -1, [(1001, 35)])

    assert phone.find_camera("Camera")["hasKeys"]


def test_chosen_camera_is_streamed_and_keyed_whatever_markers_say(blender, phone):
    blender.add_camera("B", rotation=(90, 0, 180))
    blender.add_colored_box("Red wall", "#ff0000", (0, -5, -10), (20, 1, 20))
    blender.add_camera_marker("A", 1001, "Camera")
    blender.add_camera_marker("B", 1049, "B")
    phone.select_camera("B")
    phone.configure()

    phone.start_take()
    red, green, _ = decode_picture(phone.receive("frame", lambda frame: frame["sceneFrame"] > 1001))[90, 160]
    phone.perform_move(0.4)
    phone.stop_take()

    assert red > green + 50
    assert (len(blender.read_keys(path='objects["B"]')), blender.read_keys()) == (10, {})
