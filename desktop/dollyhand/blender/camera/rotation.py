"""Between quaternions (x, y, z, w) and the values of an object's rotation mode, one row a frame."""

from collections.abc import Sequence

import numpy as np
from mathutils import Euler, Quaternion

from ...core.geometry import align_signs
from ...core.types import Array

MIN_AXIS_LENGTH = 1e-9


def convert_to_mathutils(rotation: Array) -> Quaternion:
    x, y, z, w = rotation
    return Quaternion((w, x, y, z))


def convert_from_mathutils(rotation: Quaternion) -> Array:
    return np.array([rotation.x, rotation.y, rotation.z, rotation.w])


def convert_from_mode(values: Sequence[float], mode: str) -> Array:
    if mode == "QUATERNION":
        return convert_from_mathutils(Quaternion(values).normalized())
    if mode == "AXIS_ANGLE":
        return convert_from_mathutils(Quaternion(values[1:], values[0]))
    return convert_from_mathutils(Euler(values, mode).to_quaternion())


def convert_to_mode(rotations: Array, mode: str, reference: Sequence[float]) -> Array:
    """Return rows that carry on from the `reference` values with no flip or full-turn jump."""
    w_first = np.roll(rotations, 1, axis=1)
    if mode == "QUATERNION":
        return align_signs(w_first, np.array(reference))
    if mode == "AXIS_ANGLE":
        return _convert_to_axis_angle(w_first, reference)

    euler = Euler(reference, mode)
    angles: list[float] = []
    for row in w_first.tolist():
        euler = Quaternion(row).to_euler(mode, euler)
        angles += euler[:]
    return np.reshape(angles, (-1, 3))


def _convert_to_axis_angle(w_first: Array, reference: Sequence[float]) -> Array:
    vectors = w_first[:, 1:]
    lengths = np.linalg.norm(vectors, axis=1, keepdims=True)
    axes = np.where(lengths > MIN_AXIS_LENGTH, vectors / np.maximum(lengths, MIN_AXIS_LENGTH), reference[1:])
    axes = align_signs(axes, np.array(reference[1:]))
    angles = 2 * np.arctan2(np.sum(vectors * axes, axis=1), w_first[:, 0])
    return np.column_stack([np.unwrap(np.concatenate([reference[:1], angles]))[1:], axes])
