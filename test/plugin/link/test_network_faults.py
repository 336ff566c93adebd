import json
import os
import random
from contextlib import suppress
from dataclasses import replace

import numpy as np
import pytest
from websockets.exceptions import ConnectionClosed

from support.assertions import approximately
from support.client import Credentials
from support.fault_proxy import FaultProxy
from support.scenes import ORIGINAL_KEYS, key_camera_with_curves
from support.waiting import wait_until

SEED_COUNT = int(os.environ.get("DOLLYHAND_FAULT_SEEDS", "6"))
FAULTS = ("cut", "short stall", "stall past the timeout")
POSE_COUNT = 121
POSE_BYTES = 300
WEBSOCKET_HEADER_BYTES = 8


def inject_fault(proxy, fault, generator):
    """Arm a fault at a random byte of the take, and return how many whole poses get through."""
    offset = generator.randrange(2 * POSE_BYTES, POSE_COUNT * POSE_BYTES)
    if fault == "short stall":
        proxy.stall_after(offset, generator.uniform(0.2, 1.5))
        return POSE_COUNT
    if fault == "stall past the timeout":
        proxy.stall_after(offset, 3.5)
    proxy.cut_after(offset)
    return offset // (POSE_BYTES + WEBSOCKET_HEADER_BYTES)


@pytest.mark.parametrize("seed", range(SEED_COUNT))
def test_fault_in_mid_take_loses_no_received_pose(blender, connect_phone, seed):
    generator = random.Random(seed)
    key_camera_with_curves(blender)
    positions = [generator.uniform(-5, 5) for _ in range(POSE_COUNT)]
    credentials = Credentials.from_url(blender.get_pairing_url())

    with FaultProxy(credentials.port) as proxy:
        phone = connect_phone(replace(credentials, port=proxy.port))
        phone.sends_heartbeats = False
        phone.start_take()
        phone.synchronize()
        received_count = inject_fault(proxy, FAULTS[seed % len(FAULTS)], generator)
        with suppress(ConnectionClosed):
            for index, x in enumerate(positions):
                pose = {**phone.origin, "type": "pose", "t": phone.time + index / 60, "pos": [x, 0, 0]}
                phone.send_raw(json.dumps(pose).ljust(POSE_BYTES))
            phone.send("record", action="stop", takeId=phone.take_id, t=phone.time + 2)
        wait_until(lambda: phone.closed.is_set() or phone.list_messages("take"))

    reconnected = connect_phone(credentials)
    reconnected.synchronize()
    frames = range(10, 11 + (received_count - 1) * 24 // 60)
    take_keys = {frame: np.interp((frame - 10) * 2.5, range(POSE_COUNT), positions) for frame in frames}
    assert blender.read_keys() == approximately({**dict(ORIGINAL_KEYS), **take_keys})
    assert len(reconnected.list_messages("take")) == len(reconnected.get_latest("takes")["takes"]) == 1
