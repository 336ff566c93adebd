import pytest

from support.blender_process import CAMERA, CAMERA_DATA
from support.scenes import key_camera_with_curves, read_x, record_constant_x
from support.waiting import wait_until


def test_one_undo_removes_a_take(blender, phone):
    record_constant_x(phone, 3, 1001, 1010)

    blender.run_operator("ed.undo")
    phone.synchronize()

    assert (blender.read_keys(), phone.get_latest("takes")["takes"]) == ({}, [])


def test_undoing_a_later_edit_keeps_the_take(blender, phone):
    record_constant_x(phone, 3, 1001, 1010)
    blender.set_properties('objects["Cube"]', location=(9, 9, 9))
    blender.push_undo_step()

    blender.run_operator("ed.undo")

    assert blender.get_property('objects["Cube"].location') == [0, 5, 0]
    assert len(blender.read_keys()) == 10


def test_empty_take_changes_nothing(blender, phone):
    expected_names = blender.list_object_names()
    phone.start_take(policy="newLayerCamera")
    phone.send("record", action="stop", takeId=phone.take_id, t=phone.time + 1)

    phone.receive("error", code="empty-take", takeId=phone.take_id)

    assert (blender.dump_animation(CAMERA), blender.list_object_names()) == ({}, expected_names)


def test_file_saved_in_mid_take_holds_the_old_animation(blender, phone, tmp_path):
    key_camera_with_curves(blender)
    expected = blender.dump_animation(CAMERA)
    phone.synchronize()
    phone.start_take()
    phone.perform_move(1, lambda _: (20, 7, 0))
    wait_until(lambda: blender.get_property(f"{CAMERA}.location")[1] == 7)

    blender.save_file(tmp_path / "shot.blend")
    phone.stop_take()
    blender.open_file(tmp_path / "shot.blend")

    assert (blender.dump_animation(CAMERA), blender.get_property(f"{CAMERA}.location")[1]) == (expected, 0)


def test_recording_never_saves_the_file(blender, phone, tmp_path):
    path = tmp_path / "shot.blend"
    blender.save_file(path)
    expected = path.read_bytes()

    record_constant_x(phone, 3, 1001, 1010)

    assert path.read_bytes() == expected


def look_around(blender, phone):
    phone.move_to((1, 2, 3))
    wait_until(lambda: blender.get_property(f"{CAMERA}.location") == [1, 2, 3])
    phone.send("focal", t=phone.time, mm=85)
    wait_until(lambda: blender.get_property(f"{CAMERA_DATA}.lens") == 85)


def test_phone_puts_back_a_camera_that_was_only_moved(blender, phone):
    look_around(blender, phone)
    assert phone.find_camera("Camera")["moved"]

    phone.request_origin("restore-camera")

    assert blender.get_property(f"{CAMERA}.location") == [0, 0, 0]
    assert blender.get_property(f"{CAMERA_DATA}.lens") == 35


def test_one_undo_puts_back_a_camera_that_was_only_moved(blender, phone):
    look_around(blender, phone)

    blender.run_operator("ed.undo")

    assert phone.receive("origin")["pos"] == [0, 0, 0]
    assert blender.get_property(f"{CAMERA_DATA}.lens") == 35
    assert blender.get_property('objects["Cube"].location') == [0, 5, 0]


def test_moving_the_phone_after_an_undo_keeps_the_redo(blender, phone):
    record_constant_x(phone, 3, 1001, 1010)
    blender.run_operator("ed.undo")
    phone.synchronize()

    look_around(blender, phone)
    blender.run_operator("ed.redo")

    assert len(blender.read_keys()) == 10


def test_resting_pose_survives_an_undo_of_something_else(blender, phone):
    look_around(blender, phone)
    phone.move_to((5, 0, 0))
    wait_until(lambda: read_x(blender) == 5)
    blender.set_properties('objects["Cube"]', location=(9, 9, 9))
    blender.push_undo_step()

    blender.run_operator("ed.undo")

    assert phone.request_origin("restore-camera")["pos"] == [0, 0, 0]


def test_tracker_noise_leaves_the_camera_exactly_as_it_was(blender, phone):
    phone.move_to((0.001, 0, 0))
    wait_until(lambda: read_x(blender) > 0)

    phone.close()

    assert wait_until(lambda: read_x(blender) == 0)


@pytest.mark.parametrize(
    "command",
    [
        {"type": "transport", "action": "scrub", "frame": 1100},
        {"type": "transport", "action": "step", "by": 1},
        {"type": "select-camera", "id": "any"},
        {"type": "run-script", "runId": "run", "id": "any"},
    ],
    ids=lambda command: command.get("action", command["type"]),
)
def test_commands_are_refused_during_a_take(phone, command):
    phone.start_take()
    phone.perform_move(1)

    phone.send(command["type"], **command)

    assert phone.receive("error")["code"] == "recording"
    assert phone.stop_take()["endFrame"] == 1025
