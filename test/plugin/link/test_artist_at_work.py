import pytest

from support.assertions import approximately
from support.blender_process import CAMERA
from support.client import decode_picture
from support.scenes import read_x


def undo_and_redo(blender, _directory):
    blender.push_undo_step()
    blender.run_operator("ed.undo")
    blender.run_operator("ed.redo")


HARMLESS_ACTIONS = {
    "undo and redo": undo_and_redo,
    "rename the camera": lambda blender, _: blender.set_properties(CAMERA, name="Renamed"),
    "switch workspace": lambda blender, _: blender.switch_workspace("Animation"),
    "close every 3D view": lambda blender, _: blender.close_visible_3d_views(),
    "open Preferences": lambda blender, _: blender.open_preferences_window(),
    "save": lambda blender, directory: blender.save_file(directory / "shot.blend"),
}


@pytest.fixture(autouse=True)
def stream(blender, phone):
    phone.configure()
    phone.receive("frame")
    yield
    blender.close_extra_windows()


def assert_picture_follows_phone(phone):
    phone.synchronize()
    for x in (0.2, 0.4, 0.6):
        phone.move_to((x, 0, 0))
        picture = decode_picture(phone.receive("frame", poseT=phone.time))
        assert picture[90, 140].mean() > picture[5, 315].mean() + 20


def start_one_second_take(phone):
    phone.start_take()
    phone.perform_move(1, lambda seconds: (seconds, 0, 0))
    phone.synchronize()


@pytest.mark.parametrize("action", HARMLESS_ACTIONS)
def test_picture_goes_on(blender, phone, tmp_path, action):
    HARMLESS_ACTIONS[action](blender, tmp_path)

    assert_picture_follows_phone(phone)


@pytest.mark.parametrize("action", HARMLESS_ACTIONS)
def test_take_goes_on(blender, phone, tmp_path, action):
    start_one_second_take(phone)

    HARMLESS_ACTIONS[action](blender, tmp_path)
    phone.synchronize()
    phone.perform_move(1, lambda seconds: (1 + seconds, 0, 0))
    take = phone.stop_take()

    keys = blender.read_keys(path=f'objects["{take["cameraName"]}"]')
    assert keys == approximately({1001 + index: index / 24 for index in range(49)})


def test_picture_goes_on_after_preferences_close(blender, phone):
    blender.open_preferences_window()
    assert_picture_follows_phone(phone)

    blender.close_extra_windows()

    assert_picture_follows_phone(phone)


def test_picture_goes_on_in_another_file(blender, phone, tmp_path):
    blender.save_file(tmp_path / "other.blend", copy=True)

    blender.open_file(tmp_path / "other.blend")

    assert_picture_follows_phone(phone)


def test_deleting_the_camera_switches_to_another(blender, phone):
    blender.add_camera("B", (0, -1, 0))

    blender.delete_object("Camera")

    assert phone.receive("origin")["pos"] == [0, -1, 0]
    assert_picture_follows_phone(phone)


def test_undoing_the_deletion_returns_to_the_camera(blender, phone):
    blender.add_camera("B")
    blender.push_undo_step()
    blender.delete_object("Camera")
    blender.push_undo_step()
    phone.synchronize()

    blender.run_operator("ed.undo")

    assert phone.find_camera("Camera")["id"] == phone.get_latest("cameras")["activeId"]


def test_scene_without_a_camera_says_so(blender, phone):
    blender.switch_to_new_scene("Empty")

    assert phone.receive("stream", notice="There is no camera in the scene.")


def test_file_without_any_3d_view_says_so(blender, phone):
    blender.delete_other_workspaces()
    blender.close_visible_3d_views()

    phone.move_to((1, 0, 0))

    assert phone.receive("stream", lambda status: "3D Viewport" in status.get("notice", ""))


def test_switching_scene_commits_the_take(blender, phone):
    start_one_second_take(phone)

    blender.switch_to_new_scene("Other")

    assert phone.receive("take")["ended"] == "interrupted"
    assert len(blender.read_keys()) == 25


def test_undoing_another_cameras_deletion_leaves_the_take_whole(blender, phone):
    blender.add_camera("B")
    phone.synchronize()
    phone.select_camera("B")
    blender.push_undo_step()
    blender.delete_object("B")
    blender.push_undo_step()
    phone.synchronize()
    phone.request_origin("reset-origin")
    phone.start_take()
    phone.synchronize()

    blender.run_operator("ed.undo")
    phone.synchronize()
    phone.perform_move(1, position=lambda t: (t, 0, 0))

    assert phone.stop_take()["cameraName"] == "Camera"
    assert read_x(blender, 1013) == approximately(0.5)


def test_take_of_a_deleted_camera_is_recovered_onto_a_new_one(blender, phone):
    start_one_second_take(phone)
    blender.delete_object("Camera")
    assert "Recover" in phone.receive("take", ended="interrupted")["notice"]

    blender.run_operator("dollyhand.recover_take", take_id=phone.take_id)

    assert read_x(blender, 1013) == approximately(0.5)


def test_take_cut_by_opening_a_file_is_offered_only_in_its_own_file(blender, phone, tmp_path):
    blender.save_file(tmp_path / "other.blend")
    blender.save_file(tmp_path / "shot.blend")
    start_one_second_take(phone)

    blender.open_file(tmp_path / "other.blend")
    assert phone.receive("take")["ended"] == "interrupted"
    assert (blender.read_keys(), blender.list_recoverable_takes()) == ({}, [])

    blender.open_file(tmp_path / "shot.blend")
    assert blender.list_recoverable_takes() == [phone.take_id]
