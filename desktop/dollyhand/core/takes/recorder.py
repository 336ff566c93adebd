"""Buffers one take's samples by the phone's timestamps, live or replayed from a journal."""

import math
from array import array
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from ..geometry import ParentSpace
from ..lens import read_lens_values
from ..types import TRANSFORM_CHANNELS, Array, Channel, KeyPolicy, Message
from .solver import join_transform
from .take import TakeInfo, TakeSamples

FRAME_TOLERANCE = 1e-4
"""A take that ends this small a part of a frame early, through rounding, still has that frame."""
OVERRUN_SECONDS = 0.5
"""How long past the last frame to wait for a channel whose samples have stopped."""


@dataclass(frozen=True)
class TakeSetup:
    """All that is known when a take starts. This is a stored format: see docs/stored-data.md."""

    take_id: str
    camera_name: str
    key_policy: KeyPolicy
    channels: list[Channel]
    epoch: int
    start_time: float
    start_frame: int
    last_frame: int
    frame_rate: float
    is_holding: bool
    start_values: dict[Channel, list[float]]
    """What holds until each channel's first sample. Position and rotation are in world space."""
    origin_base: list[float]
    origin_space: dict[str, list[float]]

    def build_origin_space(self) -> ParentSpace:
        return ParentSpace(**{name: np.array(value) for name, value in self.origin_space.items()})


class SampleSeries:
    def __init__(self, start_values: Sequence[float]) -> None:
        self.last_time: float | None = None
        self.last_values = start_values
        self._start_row = [0.0, *start_values]
        self._numbers = array("d")

    def append_sample(self, time: float, values: Sequence[float]) -> None:
        if self.last_time is not None and time <= self.last_time:
            # Samples are stamped when measured, so one can be a little older than the Hold before it.
            time = self.last_time
            del self._numbers[-len(self._start_row) :]
        self.last_time, self.last_values = time, values
        self._numbers.append(time)
        self._numbers.extend(values)

    def build_rows(self) -> Array:
        rows = np.array(self._numbers).reshape(-1, len(self._start_row))
        return rows if len(rows) and rows[0, 0] <= 0 else np.vstack([self._start_row, rows])


class Recorder:
    def __init__(self, setup: TakeSetup) -> None:
        self.setup = setup
        start_pose = [*setup.start_values["position"], *setup.start_values["rotation"]]
        self._poses = SampleSeries(start_pose + start_pose)
        self._series = {
            "pose": self._poses,
            "focal": SampleSeries(setup.start_values["focal"]),
            "focus": SampleSeries(setup.start_values["focus"]),
        }
        self._armed_series = [
            self._poses if c in TRANSFORM_CHANNELS else self._series[c] for c in setup.channels
        ]
        self._is_holding = setup.is_holding
        self._duration = (setup.last_frame - setup.start_frame - FRAME_TOLERANCE) / setup.frame_rate
        self._elapsed = 0.0

    def add_message(self, message: Message) -> None:
        """Take in any message that has a `t`."""
        time = message["t"] - self.setup.start_time
        self._elapsed = max(self._elapsed, time)
        if message["type"] in ("focal", "focus"):
            self._series[message["type"]].append_sample(time, read_lens_values(message))
        elif message["type"] == "hold":
            self._is_holding = message["on"]
            self._poses.append_sample(time, self._poses.last_values)
        elif message["type"] == "pose" and message["epoch"] == self.setup.epoch and not self._is_holding:
            raw = message.get("raw", message)
            self._poses.append_sample(time, [*message["pos"], *message["quat"], *raw["pos"], *raw["quat"]])

    def has_every_sample(self) -> bool:
        return all(s.last_time is not None and s.last_time >= self._duration for s in self._armed_series)

    def has_overrun(self) -> bool:
        return self._elapsed >= self._duration + OVERRUN_SECONDS

    def describe_take(self, stop_time: float | None) -> TakeInfo | None:
        """Return the take up to `stop_time`, or without one up to its last sample. None if it is empty."""
        setup = self.setup
        sample_times = [series.last_time for series in self._armed_series if series.last_time is not None]
        if not sample_times and (stop_time is None or not self._is_holding):
            return None
        duration = max(sample_times) if stop_time is None else stop_time - setup.start_time
        if duration < 0:
            return None
        if duration >= self._duration:
            end_frame, ended = setup.last_frame, "end"
        else:
            end_frame = setup.start_frame + math.floor(duration * setup.frame_rate + FRAME_TOLERANCE)
            ended = "interrupted" if stop_time is None else "stop"
        return TakeInfo(
            id=setup.take_id,
            camera_name=setup.camera_name,
            start_frame=setup.start_frame,
            end_frame=end_frame,
            frame_rate=setup.frame_rate,
            key_policy=setup.key_policy,
            channels=setup.channels,
            ended=ended,
        )

    def build_samples(self) -> TakeSamples:
        rows = self._poses.build_rows()
        space = self.setup.build_origin_space()

        def convert_poses(poses: Array) -> Array:
            return np.hstack(
                [rows[:, :1], join_transform(space.convert_to_local(poses[:, :3], poses[:, 3:]))]
            )

        return TakeSamples(
            poses=convert_poses(rows[:, 1:8]),
            raw_poses=convert_poses(rows[:, 8:]),
            focal=self._series["focal"].build_rows(),
            focus=self._series["focus"].build_rows(),
            origin_base=np.array(self.setup.origin_base),
            base=np.empty(0),
            scale_corrections=np.empty(0),
        )
