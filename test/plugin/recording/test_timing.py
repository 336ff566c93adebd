import time

import numpy as np
import pytest

from support.assertions import approximately
from support.blender_process import SCENE
from support.traces import load_traces, measure_judder


def move_along_x(seconds):
    return seconds, 0, 0


def test_each_frame_gets_the_pose_at_its_phone_time(blender, phone):
    take = phone.record_take(2, move_along_x)

    assert (take["startFrame"], take["endFrame"], take["ended"]) == (1001, 1049, "stop")
    assert blender.read_keys() == approximately({1001 + index: index / 24 for index in range(49)})


def test_fractional_scene_rate_is_used_and_left_unchanged(blender, phone):
    blender.set_properties(f"{SCENE}.render", fps_base=1.001)

    phone.record_take(2, move_along_x)

    keys = blender.read_keys()
    assert (len(keys), keys[1025]) == approximately((48, 1.001))
    assert blender.get_property(f"{SCENE}.render.fps_base") == approximately(1.001)


@pytest.mark.parametrize("trace", load_traces(), ids=lambda trace: trace.name)
def test_trace_delivered_in_bursts_has_at_most_one_percent_judder(blender, phone, trace):
    blender.set_frames(1, 5000, 1)
    phone.start_take()
    start_time = phone.time
    for index, quat in enumerate(trace.rotations.as_quat().tolist()):
        phone.time = start_time + trace.times[index]
        phone.send_pose(trace.positions[index], quat)
        if index % 60 == 0:
            time.sleep(0.03)
    phone.stop_take()

    keyed = np.column_stack([list(blender.read_keys(index=axis).values()) for axis in range(3)])
    frame_times = np.arange(len(keyed)) / 24
    expected = np.column_stack([np.interp(frame_times, trace.times, axis) for axis in trace.positions.T])
    assert measure_judder(keyed, expected, 24) <= 0.01


def test_heavy_scene_keeps_to_the_clock_and_gets_every_key(blender, phone):
    blender.slow_down_frame_changes(1 / 9)
    phone.configure()
    phone.start_take()
    for burst in range(10):
        time.sleep(0.2)
        phone.perform_move(0.2, lambda seconds, start=burst * 0.2: (start + seconds, 0, 0))
    phone.receive("playback", lambda playback: playback["frame"] >= 1049)
    shown_frames = {playback["frame"] for playback in phone.list_messages("playback")}
    phone.stop_take()

    assert len(shown_frames) < 30
    assert blender.read_keys() == approximately({1001 + index: index / 24 for index in range(49)})
    assert blender.get_property(f"{SCENE}.sync_mode") == "NONE"


def test_take_stops_at_the_end_of_the_scene(blender, phone):
    blender.set_frames(1001, 1048, 1040)
    phone.start_take()
    phone.perform_move(1, move_along_x)

    take = phone.receive("take")

    assert (take["startFrame"], take["endFrame"], take["ended"]) == (1040, 1048, "end")
    assert list(blender.read_keys()) == list(range(1040, 1049))


def test_late_stop_returns_the_finished_take(blender, phone):
    blender.set_frames(1001, 1048, 1040)
    phone.start_take()
    phone.perform_move(1, move_along_x)
    take = phone.receive("take")

    assert phone.stop_take() == take


def test_take_stops_at_the_out_frame(phone):
    phone.send("set-range", range={"inFrame": 1001, "outFrame": 1010})

    assert phone.record_take(1, move_along_x)["endFrame"] == 1010


def test_held_take_stops_at_the_end_without_poses(blender, phone):
    blender.set_frames(1001, 1005, 1001)
    phone.start_take()
    phone.send("hold", t=phone.time, on=True)
    phone.time += 5

    assert phone.receive("take")["endFrame"] == 1005


def test_take_stops_after_sixty_minutes_and_is_kept(blender, phone):
    blender.set_frames(1, 200_000, 1)
    phone.start_take(channels=["position"])
    phone.send_pose()
    phone.time += 3700
    phone.send_pose((1, 0, 0))

    take = phone.receive("take")

    assert (take["endFrame"], take["ended"], take["inUse"]) == (86_401, "end", True)


def test_half_speed_spreads_two_seconds_over_one_of_scene_time(blender, phone):
    take = phone.record_take(2, move_along_x, speed=0.5)

    assert (take["endFrame"], blender.read_keys()[1013]) == approximately((1025, 1))


def test_take_starts_on_the_frame_that_the_phone_shows(phone):
    assert phone.record_take(1, frame=1100)["startFrame"] == 1100


def test_hold_keys_the_held_pose(blender, phone):
    phone.start_take()
    phone.send_pose()
    phone.time += 9 / 24
    phone.send_pose((1, 0, 0))
    phone.send("hold", t=phone.time, on=True)
    phone.time += 20 / 24
    phone.send("hold", t=phone.time, on=False)
    phone.time += 10 / 24
    phone.send_pose((2, 0, 0))
    phone.stop_take()

    assert [frame for frame, x in blender.read_keys().items() if x == approximately(1)] == list(
        range(1010, 1031)
    )
