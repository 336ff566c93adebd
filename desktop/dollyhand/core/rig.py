"""One camera under the phone's control: which channels the phone drives, and the values that result."""

import math
from collections.abc import Collection

import numpy as np

from .geometry import measure_angle
from .package import Camera
from .takes.solver import solve_transform
from .types import CHANNELS, TRANSFORM_CHANNELS, Array, CameraValues, Channel

MOVED_THRESHOLDS: dict[Channel, float] = {
    "position": 0.002,
    "rotation": math.radians(0.2),
    "focal": 0.01,
    "focus": 0.001,
}
"""Below these, the difference is the tracker's noise and not a move."""
SCALE_TOLERANCE = 1e-4


class Rig:
    def __init__(self, camera: Camera) -> None:
        self.camera = camera
        self.is_offset = False
        self.preview: CameraValues = {}
        """Values of a take under review, shown in place of all others."""
        self.has_undo_step = False
        self.was_edited = False
        """Something other than the phone set the position or rotation since the last rebase."""
        self.has_parent_rescaled = False
        self.origin_space = camera.get_parent_space()
        self.origin_base = camera.get_base()
        self._has_released_transform = False
        self._driven: CameraValues = {}
        """The phone's values. Position and rotation are in `origin_space`."""

    def drive_channels(self, values: CameraValues) -> None:
        self._driven.update(values)

    def release_channels(self, channels: Collection[Channel]) -> None:
        for channel in channels:
            if self._driven.pop(channel, None) is not None and channel in TRANSFORM_CHANNELS:
                self._has_released_transform = True

    def sync_camera(self, is_recording: bool) -> bool:
        """Give up the channels that something else has set. Return whether the frame changed."""
        changes = self.camera.poll_changes()
        if changes.edited_channels and not is_recording:
            self.release_channels(changes.edited_channels)
            self.has_undo_step = self.has_undo_step and self.is_moved()
            self.was_edited |= not changes.edited_channels.isdisjoint(TRANSFORM_CHANNELS)
        return changes.is_new_frame

    def solve_overrides(self) -> CameraValues:
        """Return the channels that differ from the camera's base, as they would be keyed on this frame."""
        base = self.camera.get_base() if self.is_offset else None
        transform = solve_transform(self._driven, self.compute_scale_correction(), self.origin_base, base)
        return {**self._driven, **transform, **self.preview}

    def solve_values(self) -> CameraValues:
        return {**self.camera.get_base(), **self.solve_overrides()}

    def solve_world_values(self) -> CameraValues:
        values = self.solve_values()
        return {**values, **self.camera.get_parent_space().convert_to_world(values)}

    def solve_phone_values(self) -> CameraValues:
        """Return what the phone would have to send to leave the camera where it is."""
        values = {**self.camera.get_base(), **self._driven}
        if self.is_offset:
            values.update({c: self.origin_base[c] for c in TRANSFORM_CHANNELS if c not in self._driven})
        return {**values, **self.origin_space.convert_to_world(values)}

    def compute_scale_correction(self) -> Array | None:
        space = self.camera.get_parent_space()
        if space.is_equal(self.origin_space):
            return None
        correction = space.compute_scale_correction(self.origin_space)
        if np.abs(correction - np.eye(3)).max() < SCALE_TOLERANCE:
            return None
        self.has_parent_rescaled = True
        return correction

    def is_origin_stale(self) -> bool:
        base = self.camera.get_base()
        return (
            self._has_released_transform
            or not self.camera.get_parent_space().is_equal(self.origin_space)
            or not all(
                np.array_equal(base[channel], self.origin_base[channel]) for channel in TRANSFORM_CHANNELS
            )
        )

    def rebase(self) -> None:
        """Make the camera's present pose the one that the phone's next poses are relative to."""
        overrides = self.solve_overrides()
        self._driven = {channel: overrides[channel] for channel in self._driven}
        self.origin_space = self.camera.get_parent_space()
        self.origin_base = self.camera.get_base()
        self.was_edited = self.has_parent_rescaled = self._has_released_transform = False

    def write_resting_values(self) -> None:
        """Leave the camera where the phone moved it, or exactly as it was if it has not been moved."""
        self.camera.write_values(self.solve_overrides() if self.is_moved() else {})

    def is_moved(self) -> bool:
        base, overrides = self.camera.get_base(), self.solve_overrides()
        return any(
            measure_difference(channel, overrides[channel], base[channel]) > MOVED_THRESHOLDS[channel]
            for channel in CHANNELS
            if channel in self._driven
        )


def measure_difference(channel: Channel, first: Array, second: Array) -> float:
    return measure_angle(first, second) if channel == "rotation" else float(np.abs(first - second).max())
