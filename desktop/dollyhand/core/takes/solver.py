"""From the phone's samples to a camera's values. The live picture and the keys both come from here."""

import math

import numpy as np

from ..geometry import invert_rotation, multiply_rotations, normalize_vectors
from ..types import TRANSFORM_CHANNELS, Array, CameraValues
from .resampling import interpolate_rotations, interpolate_values
from .smoothing import smooth_values
from .take import TakeInfo, TakeSamples

MIN_SMOOTHING_RATE = 60
"""Smoothing runs at the highest capture rate or above, so that shake cannot alias into the keys."""


def solve_transform(
    phone: CameraValues, scale_correction: Array | None, origin_base: CameraValues, base: CameraValues | None
) -> CameraValues:
    """Return the position and rotation among `phone`, for one frame or many.

    `phone` is in the parent's space at the origin, so the result rides the parent wherever that goes.
    With `base`, the phone's move away from `origin_base` is added to it.
    """
    values: CameraValues = {channel: phone[channel] for channel in TRANSFORM_CHANNELS if channel in phone}
    if "position" in values:
        position = values["position"] if base is None else values["position"] - origin_base["position"]
        if scale_correction is not None:
            position = np.einsum("...ij,...j->...i", scale_correction, position)
        values["position"] = position if base is None else base["position"] + position
    if "rotation" in values and base is not None:
        offset = multiply_rotations(values["rotation"], invert_rotation(origin_base["rotation"]))
        values["rotation"] = multiply_rotations(offset, base["rotation"])
    return values


def solve_take(info: TakeInfo, samples: TakeSamples) -> CameraValues:
    """Return the take's channels with one row a frame."""
    times = np.arange(len(info.frames)) / info.frame_rate
    phone = (
        _smooth_poses(info, samples.raw_poses) if info.smoothing else _interpolate_poses(times, samples.poses)
    )
    values = solve_transform(
        phone,
        samples.scale_corrections if samples.scale_corrections.size else None,
        split_transform(samples.origin_base),
        split_transform(samples.base) if samples.base.size else None,
    )
    values["focal"] = interpolate_values(times, samples.focal[:, 0], samples.focal[:, 1:])
    values["focus"] = interpolate_values(times, samples.focus[:, 0], samples.focus[:, 1:])
    return {channel: values[channel] for channel in info.channels}


def split_transform(rows: Array) -> CameraValues:
    return {"position": rows[..., :3], "rotation": rows[..., 3:]}


def join_transform(values: CameraValues) -> Array:
    return np.concatenate([values["position"], values["rotation"]], axis=-1)


def _interpolate_poses(times: Array, poses: Array) -> CameraValues:
    return {
        "position": interpolate_values(times, poses[:, 0], poses[:, 1:4]),
        "rotation": interpolate_rotations(times, poses[:, 0], poses[:, 4:]),
    }


def _smooth_poses(info: TakeInfo, poses: Array) -> CameraValues:
    samples_per_frame = math.ceil(MIN_SMOOTHING_RATE / info.frame_rate)
    sample_rate = info.frame_rate * samples_per_frame
    times = np.arange((len(info.frames) - 1) * samples_per_frame + 1) / sample_rate
    rows = smooth_values(join_transform(_interpolate_poses(times, poses)), sample_rate, info.smoothing)
    values = split_transform(rows[::samples_per_frame])
    return {"position": values["position"], "rotation": normalize_vectors(values["rotation"])}
