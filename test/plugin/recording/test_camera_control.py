import wave

import pytest

from support.assertions import approximately, approximately_degrees
from support.blender_process import CAMERA, CAMERA_DATA, SCENE
from support.phone import create_quaternion
from support.scenes import key_camera_with_ramp, mount_camera_on_car, read_x
from support.waiting import wait_until


def test_pose_moves_the_camera_object(blender, phone):
    phone.move_to((1, 2, 3), create_quaternion(80, 0, 45))

    wait_until(lambda: read_x(blender) == 1)

    pose = blender.read_world_pose("Camera")
    assert pose["position"] + pose["rotation"] == approximately_degrees([1, 2, 3, 80, 0, 45])


def test_scrubbed_keyed_camera_stays_there_despite_poses_under_way(blender, phone):
    key_camera_with_ramp(blender)
    phone.synchronize()
    stale = phone.origin

    phone.scrub_to(50)
    phone.move_to(stale["pos"], epoch=stale["epoch"])

    assert phone.request_origin("reset-origin")["pos"] == approximately([5, 0, 0])


def test_artist_moving_the_camera_sends_an_origin(blender, phone):
    blender.set_properties(CAMERA, location=(4, 0, 0))

    assert phone.receive("origin")["pos"] == [4, 0, 0]


def test_epoch_does_not_rise_during_a_take(blender, phone):
    phone.start_take()
    phone.synchronize()
    epoch = phone.origin["epoch"]

    blender.set_properties(CAMERA, location=(4, 0, 0))
    phone.send("hold", t=phone.time, on=True)
    phone.send("hold", t=phone.time, on=False)
    phone.synchronize()

    assert phone.origin["epoch"] == epoch


def test_keyed_camera_follows_the_phone_during_playback(blender, phone):
    key_camera_with_ramp(blender)
    phone.synchronize()
    phone.send("transport", action="play")
    phone.move_to((-7, 0, 0))
    phone.receive("playback", lambda playback: playback["frame"] > 15, playing=True)

    assert phone.request_origin("transport", action="pause")["pos"] == [-7, 0, 0]


def test_held_camera_plays_its_keys_and_release_carries_on_from_there(blender, phone):
    key_camera_with_ramp(blender)
    phone.synchronize()
    phone.move_to((-7, 0, 0))
    phone.send("hold", t=phone.time, on=True)
    phone.send("transport", action="play")
    phone.receive("playback", lambda playback: playback["frame"] > 15, playing=True)
    phone.send("transport", action="pause")

    origin = phone.request_origin("hold", t=phone.time, on=False)

    assert origin["pos"][0] == approximately(phone.get_latest("playback")["frame"] / 10)


def test_playback_started_on_the_desktop_plays_the_keys(blender, phone):
    key_camera_with_ramp(blender)
    blender.run_operator("screen.animation_play")
    phone.receive("playback", playing=True)

    phone.move_to((-7, 0, 0))

    assert phone.request_origin("transport", action="pause")["pos"][0] > 0
    assert not blender.is_player_running()


def test_scene_with_sound_is_recorded_with_blenders_own_player(blender, phone, tmp_path):
    with wave.open(str(tmp_path / "silence.wav"), "wb") as sound:
        sound.setparams((1, 2, 8000, 0, "NONE", ""))
        sound.writeframes(bytes(1600))
    blender.add_speaker(tmp_path / "silence.wav")
    key_camera_with_ramp(blender)
    phone.synchronize()

    phone.start_take()
    phone.perform_move(1, lambda _: (-7, 0, 0))
    wait_until(lambda: blender.is_player_running() and read_x(blender) == -7)
    phone.stop_take()

    assert (blender.is_player_running(), blender.read_keys()[34]) == (False, -7)


@pytest.mark.parametrize(
    ("command", "expected_frame"),
    [
        ({"action": "step", "by": 1}, 1101),
        ({"action": "step", "by": -1}, 1099),
        ({"action": "start"}, 1001),
        ({"action": "scrub", "frame": 9999}, 1240),
    ],
)
def test_transport_moves_the_playhead(blender, phone, command, expected_frame):
    phone.scrub_to(1100)

    phone.send("transport", **command)
    phone.synchronize()

    assert (
        blender.get_property(f"{SCENE}.frame_current")
        == phone.get_latest("playback")["frame"]
        == expected_frame
    )


def test_long_lens_stands_on_connect(blender, connect_phone):
    blender.set_properties(CAMERA_DATA, lens=600)
    phone = connect_phone()

    phone.record_take(0.5)

    assert blender.get_property(f"{CAMERA_DATA}.lens") == phone.get_latest("lens")["focalMm"] == 600


def test_sent_focal_length_is_clamped(blender, phone):
    phone.send("focal", t=phone.time, mm=301)

    assert wait_until(lambda: blender.get_property(f"{CAMERA_DATA}.lens") == 300)


def test_camera_id_survives_a_rename_and_an_undo(blender, phone):
    camera_id = phone.find_camera("Camera")["id"]

    blender.set_properties(CAMERA, name="Renamed")
    blender.push_undo_step()
    assert phone.find_camera("Renamed")["id"] == camera_id
    blender.run_operator("ed.undo")
    assert phone.find_camera("Camera")["id"] == camera_id


def test_duplicate_gets_its_own_id(blender, phone):
    camera_id = phone.find_camera("Camera")["id"]

    blender.add_linked_duplicate("Camera", "A duplicate")

    assert phone.find_camera("A duplicate")["id"] != phone.find_camera("Camera")["id"] == camera_id


def test_scene_with_a_thousand_cameras_records(blender, phone):
    blender.add_cameras(999)

    phone.select_camera("Extra 0998")

    assert len(phone.get_latest("cameras")["cameras"]) == 1000
    assert phone.record_take(1)["cameraName"] == "Extra 0998"


def test_mark_places_a_parented_camera_in_world_space(blender, phone):
    mount_camera_on_car(blender, 0.01)
    phone.scrub_to(1025)

    origin = phone.request_origin("place-camera", pos=[1, 2, 3], quat=create_quaternion(90, 0, 0), focalMm=85)

    assert (*origin["pos"], phone.get_latest("lens")["focalMm"]) == approximately((1, 2, 3, 85))


def test_new_camera_takes_the_live_pose_and_the_old_one_goes_back(blender, phone):
    phone.move_to((1, 2, 3))

    origin = phone.request_origin("create-camera")

    assert (origin["pos"], read_x(blender, name="Camera.001"), read_x(blender)) == ([1, 2, 3], 1, 0)


def test_new_camera_in_a_scene_without_one(blender, phone):
    blender.delete_object("Camera")
    phone.receive("cameras", cameras=[], activeId=None)

    phone.request_origin("create-camera")

    assert phone.find_camera("Camera")["id"] == phone.get_latest("cameras")["activeId"]


def test_camera_markers_are_listed_as_shots(blender, phone):
    blender.add_camera("B")
    blender.add_camera_marker("Close", 1049, "B")
    blender.add_camera_marker("Wide", 1001, "Camera")
    wide_id, close_id = (phone.find_camera(name)["id"] for name in ("Camera", "B"))

    assert phone.get_latest("scene")["shots"] == [
        {"name": "Wide", "cameraId": wide_id, "inFrame": 1001, "outFrame": 1048},
        {"name": "Close", "cameraId": close_id, "inFrame": 1049, "outFrame": 1240},
    ]


def test_focus_pick_returns_the_depth_along_the_lens_axis(phone):
    phone.send("pick-focus", x=0.65, y=0.4)

    picked = phone.receive("focus-picked")

    assert (picked["distance"], picked["objectName"]) == (approximately(4), "Cube")


def test_focus_object_is_reported(blender, phone):
    blender.set_object_property(f"{CAMERA_DATA}.dof", "focus_object", "Cube")

    assert phone.receive("lens", focusObject="Cube")
