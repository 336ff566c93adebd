import json
import sys

import pytest

from dollyhand.core.takes.recovery import RecoveryStore
from dollyhand.link.pairing_store import PairedPhone, Pairings, PairingStore, PairingStoreError

PHONE = PairedPhone("Pixel", "ab" * 16, 1799400000.0)
PAIRINGS_FORMAT_1 = {
    "version": 1,
    "desktop_id": "desk",
    "phones": {"phone": {"name": "Pixel", "key": "ab" * 16, "paired_at": 1799400000.0}},
}
RECOVERY_FORMAT_1 = {
    "version": 1,
    "file_path": "shot.blend",
    "recorded_at": 1799400000.0,
    "setup": {
        "take_id": "take",
        "camera_name": "Camera",
        "key_policy": "replaceRange",
        "channels": ["position"],
        "epoch": 3,
        "start_time": 10,
        "start_frame": 1001,
        "last_frame": 1240,
        "frame_rate": 24,
        "is_holding": False,
        "start_values": {"position": [0, 0, 0], "rotation": [0, 0, 0, 1], "focal": [35], "focus": [10, 2.8]},
        "origin_base": [0, 0, 0, 0, 0, 0, 1],
        "origin_space": {
            "matrix": [[1, 0, 0, 0], [0, 1, 0, 0], [0, 0, 1, 0], [0, 0, 0, 1]],
            "rotation": [0, 0, 0, 1],
            "rotation_offset": [0, 0, 0, 1],
        },
    },
}


def test_pairings_of_format_1_open(tmp_path):
    (tmp_path / "pairings.json").write_text(json.dumps(PAIRINGS_FORMAT_1))

    assert PairingStore(tmp_path / "pairings.json").read_pairings() == Pairings("desk", {"phone": PHONE})


@pytest.mark.parametrize("content", ['{"version": 1, "desk', '{"version": 2}'], ids=["damaged", "newer"])
def test_unreadable_pairings_are_never_overwritten(tmp_path, content):
    (tmp_path / "pairings.json").write_text(content)

    with pytest.raises(PairingStoreError):
        PairingStore(tmp_path / "pairings.json").add_phone("phone", PHONE)

    assert (tmp_path / "pairings.json").read_text() == content


@pytest.mark.skipif(sys.platform == "win32", reason="Windows has no mode bits")
def test_only_the_user_can_read_the_pairings(tmp_path):
    PairingStore(tmp_path / "pairings.json").add_phone("phone", PHONE)

    assert (tmp_path / "pairings.json").stat().st_mode & 0o777 == 0o600


def test_journal_of_format_1_is_recovered_up_to_where_it_was_cut_off(tmp_path):
    pose = json.dumps({"type": "pose", "t": 12, "pos": [2, 0, 0], "quat": [0, 0, 0, 1], "epoch": 3})
    (tmp_path / "take.json").write_text(json.dumps(RECOVERY_FORMAT_1))
    (tmp_path / "take.jsonl").write_text(f"{pose}\n{pose[:20]}")
    (tmp_path / "damaged.json").write_text("{")
    store = RecoveryStore(tmp_path)

    [entry] = store.list_entries("shot.blend")
    _, take = store.replay_journal(entry)

    assert (take.start_frame, take.end_frame, take.ended) == (1001, 1049, "interrupted")
