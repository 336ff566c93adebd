import time

import numpy as np
import pytest

from support.blender_process import CAMERA, CAMERA_DATA, SCENE
from support.client import decode_picture
from support.phone import create_quaternion
from support.scenes import mount_camera_on_car


def find_red_center(frame):
    picture = decode_picture(frame)
    rows, columns = np.nonzero(picture[..., 0] > picture[..., 1] + 50)
    return [(columns.mean() + 0.5) / frame["width"], (rows.mean() + 0.5) / frame["height"]]


def receive_first_frame(phone, **config):
    phone.synchronize()
    phone.configure(**config)
    return phone.receive("frame", timeout=500)


def receive_resting_frame(phone):
    phone.synchronize()
    frame = None
    while frame is not phone.get_latest("frame"):
        frame = phone.get_latest("frame")
        time.sleep(1.5)
        phone.synchronize()
    return frame


@pytest.fixture
def red_marker(blender):
    blender.delete_object("Cube")
    blender.add_colored_box("Marker", "#ff0000", (1, 10, 0.8), (0.4, 0.01, 0.4))
    return 1, 10, 1


@pytest.mark.parametrize(
    ("render", "camera", "size"),
    [
        ({}, {}, (320, 180)),
        ({"resolution_x": 1000, "resolution_y": 2000}, {}, (90, 180)),
        ({"pixel_aspect_x": 2}, {"shift_x": 0.2, "shift_y": 0.05}, (320, 90)),
        ({}, {"sensor_fit": "VERTICAL", "sensor_height": 12}, (320, 180)),
        ({}, {"type": "ORTHO"}, (320, 180)),
    ],
    ids=["default", "portrait", "anamorphic with shift", "vertical fit", "orthographic"],
)
def test_picture_is_the_cameras_own_frame(blender, phone, red_marker, render, camera, size):
    blender.set_properties(f"{SCENE}.render", **render)
    blender.set_properties(CAMERA_DATA, **camera)

    frame = receive_first_frame(phone)

    assert decode_picture(frame).shape[1::-1] == (frame["width"], frame["height"]) == size
    assert find_red_center(frame) == pytest.approx(blender.project_point("Camera", red_marker), abs=0.01)


def test_picture_of_a_live_pose_and_lens_is_what_gets_keyed(blender, phone, red_marker):
    mount_camera_on_car(blender, 0.01)
    receive_first_frame(phone)
    phone.send("focal", t=phone.time, mm=50)
    phone.move_to((0.5, 1, 1.2), create_quaternion(88, 3, 4))
    frame = phone.receive("frame", poseT=phone.time)

    channels = ["position", "rotation", "focal"]
    phone.record_take(0.5, lambda _: (0.5, 1, 1.2), lambda _: (88, 3, 4), lambda _: 50, channels=channels)
    phone.scrub_to(1001)

    assert find_red_center(frame) == pytest.approx(blender.project_point("Camera", red_marker), abs=0.01)


def test_picture_shows_the_scenes_animation_during_a_take(blender, phone, red_marker):
    blender.insert_linear_keys('objects["Marker"]', "location", 0, [(1001, -4), (1240, 4)])
    receive_first_frame(phone)
    phone.start_take()

    for _ in range(12):
        frame = phone.receive("frame")
        x = -4 + 8 * (frame["sceneFrame"] - 1001) / 239
        assert find_red_center(frame) == pytest.approx(blender.project_point("Camera", (x, 10, 1)), abs=0.005)


def test_picture_has_no_overlays(blender, phone):
    blender.delete_object("Cube")
    blender.add_empty("Empty", (0, 5, 0))
    blender.set_properties(CAMERA, location=(0, 0, 1))

    assert decode_picture(receive_first_frame(phone)).std() < 1.5


def test_desktop_view_does_not_affect_the_picture(blender, phone, red_marker):
    blender.disturb_desktop_view()
    blender.delete_other_workspaces()
    expected_settings = blender.dump_view_settings()

    frame = receive_first_frame(phone)

    assert find_red_center(frame) == pytest.approx(blender.project_point("Camera", red_marker), abs=0.01)
    assert blender.dump_view_settings() == expected_settings


def test_stream_quality_orders_the_frame_size(blender, phone):
    blender.load_demo_scene()
    sizes = []
    for quality in ("low", "medium", "high"):
        phone.skip_messages("frame")
        receive_first_frame(phone, streamQuality=quality)
        sizes.append(len(receive_resting_frame(phone)["jpeg"]))

    assert sizes[0] < sizes[1] < sizes[2]


def test_wireframe_applies_to_the_stream(phone):
    picture = decode_picture(receive_first_frame(phone, shading="wireframe"))

    assert picture[80, 150] == pytest.approx(picture[5, 5], abs=4)


@pytest.mark.timeout(600)  # EEVEE compiles its shaders first, which takes a minute in software.
def test_material_shading_shows_the_same_frame(blender, phone, red_marker):
    blender.set_properties(f"{SCENE}.eevee", taa_samples=1, taa_render_samples=1)
    blender.set_properties(CAMERA_DATA, lens=70, shift_x=0.1)

    receive_first_frame(phone, shading="material")
    frame = phone.receive("frame", timeout=100)

    assert find_red_center(frame) == pytest.approx(blender.project_point("Camera", red_marker), abs=0.01)


def test_shading_that_cannot_be_streamed_falls_back_and_says_so(blender, phone):
    blender.set_properties(f"{SCENE}.render", engine="BLENDER_WORKBENCH")

    receive_first_frame(phone, shading="material")

    assert "Workbench" in phone.receive("stream", shading="solid")["notice"]


def test_focus_blurs_what_is_out_of_focus(phone):
    def measure_sharpness(frame):
        return np.abs(np.diff(decode_picture(frame)[90, :, 0])).max()

    sharp = measure_sharpness(receive_first_frame(phone))

    phone.send("focus", t=phone.time, distance=0.3, fStop=1)

    assert measure_sharpness(receive_resting_frame(phone)) < sharp / 2


def test_nothing_is_drawn_while_nothing_changes(phone):
    receive_first_frame(phone)
    resting_frame = receive_resting_frame(phone)

    for _ in range(30):
        phone.move_to()
        time.sleep(1 / 60)

    assert (phone.get_latest("frame"), phone.get_latest("stream")["drawFps"]) == (resting_frame, 0)


def test_artists_edit_is_drawn(blender, phone, red_marker):
    receive_first_frame(phone)

    blender.set_properties('objects["Marker"]', location=(-2, 10, 0))

    assert phone.receive("frame", lambda frame: find_red_center(frame)[0] < 0.4)


def test_frames_wait_for_acknowledgements_and_the_newest_pose_wins(phone):
    phone.acknowledges_frames = False
    receive_first_frame(phone)
    for index in range(10):
        phone.move_to((index / 10, 0, 0))
        phone.synchronize()
    assert len(phone.list_messages("frame")) == 2

    phone.send("frame-ack", seq=2)

    assert phone.receive("frame", seq=3)["poseT"] == phone.time
