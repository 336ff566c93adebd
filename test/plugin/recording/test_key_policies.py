import math

from support.assertions import approximately, approximately_degrees
from support.blender_process import CAMERA, CAMERA_DATA
from support.scenes import (
    ORIGINAL_KEYS,
    key_camera_with_curves,
    key_camera_with_ramp,
    read_x,
    record_constant_x,
)
from support.waiting import wait_until


def test_replace_range_keeps_the_curve_outside_the_range(blender, phone):
    key_camera_with_curves(blender)
    frames = (-15, -5, 60, 80)
    expected = [blender.evaluate_curve(CAMERA, "location", 0, frame) for frame in frames]

    record_constant_x(phone, 20, 10, 40)

    assert [blender.evaluate_curve(CAMERA, "location", 0, frame) for frame in frames] == approximately(
        expected
    )
    assert blender.read_keys() == {**dict(ORIGINAL_KEYS), **dict.fromkeys(range(10, 41), 20)}


def test_replace_range_keeps_subframe_keys_beside_the_range(blender, phone):
    key_camera_with_curves(blender)
    blender.insert_keys(CAMERA, "location", 0, [(9.5, 1), (40.5, 4)])

    record_constant_x(phone, 20, 10, 40)

    assert (blender.read_keys()[9.5], blender.read_keys()[40.5]) == (1, 4)


def test_lens_only_pass_leaves_the_transform_curves_unchanged(blender, phone):
    blender.insert_keys(CAMERA, "location", 0, [(1001, 0), (1049, 3)])
    expected = blender.dump_animation(CAMERA)

    phone.record_take(2, lambda _: (9, 9, 9), focal=lambda seconds: 24 + 24 * seconds, channels=["focal"])

    assert blender.read_keys("lens", path=CAMERA_DATA)[1025] == approximately(48)
    assert blender.dump_animation(CAMERA) == expected


def test_unarmed_focal_length_is_not_keyed(blender, phone):
    phone.record_take(1, focal=lambda _: 85)

    assert blender.dump_animation(CAMERA_DATA) == {}


def test_focus_pass_keys_distance_and_f_stop(blender, phone):
    phone.start_take(channels=["focus"])
    phone.send("focus", t=phone.time, distance=2, fStop=2)
    phone.time += 2
    phone.send("focus", t=phone.time, distance=6, fStop=4)
    phone.stop_take()

    assert blender.read_keys("dof.focus_distance", path=CAMERA_DATA)[1025] == approximately(4)
    assert blender.read_keys("dof.aperture_fstop", path=CAMERA_DATA)[1025] == approximately(3)
    assert blender.get_property(f"{CAMERA_DATA}.dof.use_dof")


def move_one_unit_from_ramp(blender, phone):
    key_camera_with_ramp(blender)
    phone.configure(keyPolicy="offsetExisting")
    phone.synchronize()
    phone.move_to((2, 0, 0))


def test_offset_adds_the_move_to_the_existing_keys(blender, phone):
    move_one_unit_from_ramp(blender, phone)

    phone.record_take(1, lambda _: (2, 0, 0), policy="offsetExisting")

    assert [blender.read_keys()[frame] for frame in (10, 11, 12)] == approximately([2, 2.1, 2.2])


def test_offset_shows_on_other_frames_before_recording(blender, phone):
    move_one_unit_from_ramp(blender, phone)

    assert phone.request_origin("transport", action="scrub", frame=50)["pos"] == approximately([6, 0, 0])


def test_reset_origin_keeps_the_offset(blender, phone):
    move_one_unit_from_ramp(blender, phone)
    phone.request_origin("reset-origin")

    phone.record_take(1, policy="offsetExisting")

    assert blender.read_keys()[20] == approximately(3)


def test_offset_with_a_still_phone_reproduces_the_base(blender, phone):
    key_camera_with_curves(blender)
    blender.insert_keys(CAMERA, "rotation_euler", 2, [(1, 6), (50, 9)])
    blender.add_curve_modifier(CAMERA, "location", 0, "NOISE")
    curves = [("location", 0), ("rotation_euler", 2)]
    expected = [blender.evaluate_curve(CAMERA, *curve, 27) for curve in curves]
    phone.synchronize()

    phone.record_take(1, policy="offsetExisting")

    assert [blender.evaluate_curve(CAMERA, *curve, 27) for curve in curves] == approximately(expected)


def test_offset_pan_turns_the_base_about_the_vertical(blender, phone):
    blender.insert_linear_keys(
        CAMERA, "rotation_euler", 0, [(1001, math.radians(90)), (1025, math.radians(60))]
    )
    phone.synchronize()

    phone.record_take(1, rotation=lambda _: (90, 0, 30), policy="offsetExisting")

    assert blender.read_world_pose("Camera", 1025)["rotation"] == approximately_degrees([60, 0, 30])


def test_new_layer_leaves_the_original_as_it_was_before_the_phone(blender, phone):
    key_camera_with_curves(blender)
    blender.insert_keys(f"{CAMERA_DATA}.dof", "focus_distance", -1, [(1, 3), (50, 4)])
    expected = [blender.dump_animation(CAMERA), blender.dump_animation(CAMERA_DATA)]
    phone.synchronize()
    phone.move_to((1, 2, 3))
    wait_until(lambda: blender.get_property(f"{CAMERA}.location") == [1, 2, 3])

    channels = ["position", "rotation", "focal"]
    phone.record_take(1, lambda _: (4, 5, 6), focal=lambda _: 85, policy="newLayerCamera", channels=channels)

    assert [blender.dump_animation(CAMERA), blender.dump_animation(CAMERA_DATA)] == expected
    assert blender.get_property(f"{CAMERA}.location")[1:] == [0, 0]
    assert blender.get_property(f"{CAMERA_DATA}.lens") == 35


def test_new_layer_copy_has_the_take_and_becomes_active(blender, phone):
    key_camera_with_curves(blender)

    take = record_constant_x(phone, 20, 10, 40, policy="newLayerCamera")

    assert phone.find_camera(take["cameraName"])["id"] == phone.get_latest("cameras")["activeId"]
    assert [read_x(blender, frame, take["cameraName"]) for frame in (25, 90)] == approximately([20, 10])


def test_camera_that_shares_data_and_actions_is_unaffected(blender, phone):
    key_camera_with_curves(blender)
    blender.insert_keys(CAMERA_DATA, "lens", -1, [(1, 35), (90, 35)])
    blender.add_linked_duplicate("Camera", "B")
    paths = ['objects["B"]', 'objects["B"].data']
    expected = [blender.dump_animation(path) for path in paths]
    phone.synchronize()

    phone.record_take(1, lambda _: (20, 0, 0), focal=lambda _: 85, channels=["position", "focal"])

    assert [blender.dump_animation(path) for path in paths] == expected
    assert [blender.get_property(f"{path}.lens") for path in (CAMERA_DATA, paths[1])] == [85, 35]
