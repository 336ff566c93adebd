import math
import random
import shutil
from pathlib import Path

import numpy as np
import pytest

from support.assertions import approximately
from support.blender_process import CAMERA
from support.phone import create_quaternion
from support.scenes import (
    ORIGINAL_KEYS,
    key_camera_with_curves,
    key_camera_with_ramp,
    read_x,
    record_constant_x,
)
from support.waiting import wait_until

FIXTURE_DIRECTORY = Path(__file__).parents[1] / "fixtures"


def test_any_of_ten_takes_can_be_used_after_reopening(blender, phone, tmp_path):
    key_camera_with_curves(blender)
    takes = [record_constant_x(phone, x, 10, 40) for x in range(1, 11)]
    blender.save_file(tmp_path / "shot.blend")
    blender.open_file(tmp_path / "shot.blend")

    used = phone.edit_take(takes[2], "use")

    assert (used["name"], read_x(blender, 25)) == ("Camera T03", 3)


@pytest.mark.parametrize("seed", range(2))
def test_overlapping_takes_can_be_used_and_reverted_in_any_order(blender, phone, seed):
    generator = random.Random(seed)
    key_camera_with_curves(blender)
    original = blender.dump_animation(CAMERA)
    ranges = {x: sorted(generator.sample(range(1, 100), 2)) for x in range(100, 105)}
    takes = {x: record_constant_x(phone, x, *frames) for x, frames in ranges.items()}
    layers = list(takes)

    for _ in range(10):
        x, action = generator.choice(list(takes)), generator.choice(["use", "revert"])
        phone.edit_take(takes[x], action)
        layers = [layer for layer in layers if layer != x] + ([x] if action == "use" else [])
        take_keys = {
            frame: layer for layer in layers for frame in range(ranges[layer][0], ranges[layer][1] + 1)
        }
        assert blender.read_keys() == {**dict(ORIGINAL_KEYS), **take_keys}
    for x in generator.sample(list(takes), len(takes)):
        phone.edit_take(takes[x], "revert")

    assert blender.dump_animation(CAMERA) == original


def test_reverting_the_only_take_restores_the_resting_pose(blender, phone):
    phone.edit_take(record_constant_x(phone, 3, 1001, 1010), "revert")

    assert (read_x(blender), blender.get_property(f"{CAMERA}.animation_data")) == (0, None)


@pytest.fixture
def edited_take(blender, phone):
    take = record_constant_x(phone, 3, 1001, 1025)
    blender.edit_key(CAMERA, "location", 0, 1010, 42)
    return take


def test_revert_says_that_hand_edits_went_with_the_take(phone, edited_take):
    assert "edited by hand" in phone.edit_take(edited_take, "revert")["notice"]


def test_hand_edits_come_back_with_the_take(blender, phone, edited_take):
    phone.edit_take(edited_take, "revert")
    phone.edit_take(edited_take, "use")

    assert blender.read_keys()[1010] == 42


def test_hand_edits_survive_a_take_recorded_over_them(blender, phone, edited_take):
    phone.edit_take(record_constant_x(phone, 5, 1001, 1025), "revert")

    assert blender.read_keys()[1010] == 42


def test_smoothing_keeps_hand_edits_as_a_take_of_their_own(blender, phone, edited_take):
    assert "Camera T01 edited" in phone.edit_take(edited_take, "smooth", strength=50)["notice"]
    assert blender.read_keys()[1010] == approximately(3)

    phone.edit_take(phone.get_latest("takes")["takes"][1], "use")

    assert blender.read_keys()[1010] == 42


@pytest.fixture
def shaky_take(phone):
    """The raw move is x = t with a 10 Hz shake; the stabilized one lags it."""
    phone.start_take()
    start_time = phone.time
    for seconds in np.arange(181) / 60:
        phone.time = start_time + seconds
        shake = math.sin(seconds * 10 * math.tau)
        raw = {"pos": [seconds + 0.05 * shake, 0, 0], "quat": create_quaternion(90, 0, 20 * seconds + shake)}
        phone.send_pose((seconds - 0.1, 0, 0), raw=raw)
    return phone.stop_take()


def test_smoothing_follows_the_raw_path_without_shake_or_lag(blender, phone, shaky_take):
    phone.edit_take(shaky_take, "smooth", strength=90)

    times = np.arange(73) / 24
    assert list(blender.read_keys().values()) == pytest.approx(times, abs=1e-3)
    assert list(blender.read_keys("rotation_euler", 2).values()) == pytest.approx(
        np.radians(20 * times), abs=1e-3
    )


def test_smoothing_is_reversible(blender, phone, shaky_take):
    expected = blender.dump_animation(CAMERA)

    phone.edit_take(shaky_take, "smooth", strength=90)
    phone.edit_take(shaky_take, "smooth", strength=0)

    assert blender.dump_animation(CAMERA) == expected


def test_take_path_has_the_raw_and_the_keyed_positions(phone, shaky_take):
    phone.send("get-take-path", takeId=shaky_take["takeId"])

    path = phone.receive("take-path")

    assert (path["raw"][-1][0], path["keyed"][-1][0]) == approximately((3, 2.9))


def test_star_and_name_are_saved_in_the_file(blender, phone, tmp_path):
    take = record_constant_x(phone, 3, 1001, 1010)
    phone.edit_take(take, "star", starred=True)
    phone.edit_take(take, "rename", name='Zoë\'s "hero" %s')
    blender.save_file(tmp_path / "shot.blend")
    blender.reset_scene()
    phone.receive("takes", takes=[])

    blender.open_file(tmp_path / "shot.blend")

    [saved] = phone.receive("takes")["takes"]
    assert (saved["starred"], saved["name"]) == (True, 'Zoë\'s "hero" %s')


def test_panel_reverts_a_take_with_no_phone_connected(blender, phone):
    take = record_constant_x(phone, 3, 1001, 1010)
    phone.close()

    blender.run_operator("dollyhand.edit_take", take_id=take["takeId"], action="revert")

    assert blender.read_keys() == {}


def test_deleting_a_take_in_the_panel_uncovers_the_one_below(blender, phone):
    record_constant_x(phone, 3, 1001, 1010)
    take = record_constant_x(phone, 4, 1001, 1010)

    blender.run_operator("dollyhand.delete_take", take_id=take["takeId"])
    phone.synchronize()

    assert (len(phone.get_latest("takes")["takes"]), read_x(blender)) == (1, 3)


def test_take_in_an_action_that_was_pushed_down_is_left_alone(blender, phone):
    key_camera_with_curves(blender)
    take = record_constant_x(phone, 20, 10, 40)
    blender.push_action_to_nla(CAMERA)

    phone.send("edit-take", takeId=take["takeId"], action="smooth", strength=50)

    assert phone.receive("error")["code"] == "inactive-action"
    assert [read_x(blender, frame) for frame in (25, 90)] == approximately([20, 10])


def test_take_can_be_used_after_the_animation_was_cleared(blender, phone):
    take = record_constant_x(phone, 3, 1001, 1010)
    blender.clear_animation(CAMERA)

    phone.edit_take(take, "use")

    assert blender.read_keys() == dict.fromkeys(range(1001, 1011), 3)


def test_keys_that_the_artist_shifted_are_not_written_again_with_another_take(blender, phone):
    first = record_constant_x(phone, 3, 1001, 1010)
    record_constant_x(phone, 4, 1101, 1110)
    blender.shift_keys(CAMERA, 1101, 50)

    phone.edit_take(first, "smooth", strength=50)

    assert list(blender.read_keys()) == [*range(1001, 1011), *range(1151, 1161)]


def test_stored_size_does_not_depend_on_the_rest_of_the_animation(blender, phone):
    record_constant_x(phone, 3, 1001, 1025)
    size_without_animation = blender.measure_stored_take_bytes()
    blender.reset_scene()
    blender.insert_keys(CAMERA, "location", 0, [(frame, frame) for frame in range(2000, 3000)])

    record_constant_x(phone, 3, 1001, 1025)

    assert blender.measure_stored_take_bytes() < size_without_animation + 200


def test_review_shows_a_reverted_take_and_ignores_the_phone(blender, phone):
    take = record_constant_x(phone, 3, 1001, 1200)
    phone.edit_take(take, "revert")

    phone.edit_take(take, "play")
    phone.move_to((9, 9, 9))
    phone.synchronize()

    assert wait_until(lambda: read_x(blender) == 3)
    assert phone.get_latest("playback")["reviewing"]


def test_review_ends_by_itself_and_changes_nothing(blender, phone):
    take = record_constant_x(phone, 3, 1001, 1020)
    phone.edit_take(take, "revert")

    phone.edit_take(take, "play")
    phone.receive("playback", reviewing=True)
    phone.receive("playback", reviewing=False, playing=False, frame=1020)
    phone.synchronize()

    assert (phone.origin["pos"], read_x(blender), blender.read_keys()) == ([0, 0, 0], 0, {})


def test_cue_returns_to_the_first_frame_and_pose_on_the_same_base(blender, phone):
    key_camera_with_ramp(blender)
    phone.configure(keyPolicy="offsetExisting")
    phone.synchronize()
    first = phone.record_take(1, lambda seconds: (2, seconds, 0), policy="offsetExisting")

    phone.edit_take(first, "cue")
    second = phone.record_take(1, policy="offsetExisting")

    assert second["startFrame"] == 10
    assert blender.read_world_pose("Camera", 30)["position"] == approximately([4, 0, 0])


def test_takes_of_a_newer_format_are_refused_and_left_alone(blender, phone):
    record_constant_x(phone, 3, 1001, 1010)
    blender.set_stored_take_version(99)

    phone.start_take()

    assert "Update the add-on" in phone.receive("error", takeId=phone.take_id)["message"]


def test_takes_of_format_1_open_whole(blender, phone, tmp_path):
    blender.open_file(shutil.copy(FIXTURE_DIRECTORY / "takes-format-1.blend", tmp_path))
    phone.synchronize()
    edited, in_use = phone.get_latest("takes")["takes"]

    phone.edit_take(in_use, "revert")
    assert blender.read_keys() == dict(ORIGINAL_KEYS)
    phone.edit_take(edited, "use")
    assert (blender.read_keys()[15], blender.read_keys()[20]) == (20, 42)
