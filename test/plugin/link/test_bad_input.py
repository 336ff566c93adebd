import json
import math

import pytest

from support.assertions import approximately
from support.scenes import (
    read_x,
)
from support.waiting import wait_until


def build_pose(**fields):
    return json.dumps(
        {"type": "pose", "t": 102.5, "pos": [9, 9, 9], "quat": [0, 0, 0, 1], "epoch": 0, **fields}
    )


BAD_MESSAGES = [
    ('{"type": "pose"', "not valid JSON"),
    ("[1, 2]", "JSON object"),
    (b"\xff\xd8", "must be text"),
    ("[" * 30_000 + "]" * 30_000, "JSON"),
    ('{"type": "teleport"}', "Unknown message type"),
    ('{"type": "transport", "action": ["play"]}', "transport.action"),
    (build_pose(pos="here"), "pose.pos"),
    (build_pose(pos=[1, 2]), "pose.pos"),
    (build_pose(pos=[math.nan, 0, 0]), "NaN"),
    (build_pose(pos=[1e300, 0, 0]), "pose.pos[0]"),
    (build_pose(quat=[0, 0, 0, 0]), "zero length"),
    (build_pose(t=101.5), "went back"),
    (build_pose(t=1e9), "jumped"),
    (build_pose(padding="x" * 70_000), "64 KiB"),
]


def test_bad_messages_are_refused_by_cause_and_the_take_carries_on(blender, phone):
    phone.start_take()
    phone.perform_move(1, lambda seconds: (seconds, 0, 0))

    for data, cause in BAD_MESSAGES:
        phone.send_raw(data)
        assert cause in phone.receive("error")["message"]
    phone.perform_move(1, lambda seconds: (1 + seconds, 0, 0))
    phone.stop_take()

    assert blender.read_keys() == approximately({1001 + index: index / 24 for index in range(49)})


def test_one_pose_from_the_future_does_not_end_the_take(phone):
    phone.start_take()
    phone.perform_move(1)

    phone.send_pose(t=phone.time + 600)
    phone.perform_move(1)

    assert (phone.receive("error")["code"], phone.stop_take()["endFrame"]) == ("time-order", 1049)


def test_unknown_fields_are_ignored(blender, phone):
    phone.move_to((3, 0, 0), fromTheFuture={"nested": [1]})

    assert wait_until(lambda: read_x(blender) == 3)


def test_flood_is_refused_and_the_link_stays_up(phone):
    for _ in range(100):
        if phone.list_messages("error"):
            break
        for _ in range(500):
            phone.send("frame-ack", seq=0)

    assert phone.receive("error")["code"] == "rate-limit"
    phone.skip_messages("heartbeat")
    assert phone.receive("heartbeat")


@pytest.mark.parametrize(
    ("command", "code"),
    [
        ({"type": "select-camera", "id": "missing"}, "unknown-camera"),
        ({"type": "edit-take", "takeId": "missing", "action": "use"}, "unknown-take"),
        ({"type": "record", "action": "stop", "takeId": "missing", "t": 1}, "unknown-take"),
        ({"type": "set-range", "range": {"inFrame": 20, "outFrame": 10}}, "invalid-range"),
    ],
)
def test_impossible_command_gets_an_error(phone, command, code):
    phone.send(command["type"], **command)

    assert phone.receive("error")["code"] == code
