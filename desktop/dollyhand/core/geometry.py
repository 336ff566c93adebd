"""Quaternions (x, y, z, w) and parent spaces. Every function takes one value or an array of them."""

from dataclasses import dataclass

import numpy as np

from .types import Array, CameraValues

IDENTITY_ROTATION = np.array([0.0, 0.0, 0.0, 1.0])


def normalize_vectors(vectors: Array) -> Array:
    return np.asarray(vectors / np.linalg.norm(vectors, axis=-1, keepdims=True))


def invert_rotation(rotation: Array) -> Array:
    return np.asarray(rotation * np.array([-1.0, -1.0, -1.0, 1.0]))


def multiply_rotations(left: Array, right: Array) -> Array:
    x1, y1, z1, w1 = left.T
    x2, y2, z2, w2 = right.T
    return np.array(
        [
            w1 * x2 + x1 * w2 + y1 * z2 - z1 * y2,
            w1 * y2 - x1 * z2 + y1 * w2 + z1 * x2,
            w1 * z2 + x1 * y2 - y1 * x2 + z1 * w2,
            w1 * w2 - x1 * x2 - y1 * y2 - z1 * z2,
        ]
    ).T


def measure_angle(first: Array, second: Array) -> float:
    """Return the angle between two rotations, in radians."""
    chord = min(float(np.linalg.norm(first - second)), float(np.linalg.norm(first + second)))
    return float(4 * np.arcsin(chord / 2))


def align_signs(vectors: Array, reference: Array) -> Array:
    """Negate rows so that each is in the hemisphere of the row before it, and the first in `reference`'s."""
    previous = np.vstack([reference, vectors[:-1]])
    flips = np.where(np.sum(vectors * previous, axis=1) < 0, -1.0, 1.0)
    return np.asarray(vectors * np.cumprod(flips)[:, None])


@dataclass(frozen=True, eq=False)
class ParentSpace:
    """What turns a camera's own position and rotation into world space."""

    matrix: Array
    """4x4, applied to the position."""
    rotation: Array
    """The rotation of `matrix`, without its scale."""
    rotation_offset: Array
    """A further rotation that applies to the camera's rotation alone."""

    def convert_to_world(self, values: CameraValues) -> CameraValues:
        return {
            "position": values["position"] @ self.matrix[:3, :3].T + self.matrix[:3, 3],
            "rotation": multiply_rotations(self._get_full_rotation(), values["rotation"]),
        }

    def convert_to_local(self, position: Array, rotation: Array) -> CameraValues:
        return {
            "position": (position - self.matrix[:3, 3]) @ np.linalg.pinv(self.matrix[:3, :3]).T,
            "rotation": multiply_rotations(
                invert_rotation(self._get_full_rotation()), normalize_vectors(rotation)
            ),
        }

    def compute_scale_correction(self, earlier: "ParentSpace") -> Array:
        """Return the 3x3 matrix that cancels, in a local position, the change of scale since `earlier`."""
        return np.asarray(np.linalg.pinv(self._get_scale_matrix()) @ earlier._get_scale_matrix())

    def is_equal(self, other: "ParentSpace") -> bool:
        return bool(np.abs(self.matrix - other.matrix).max() <= 1e-5 * max(1.0, np.abs(self.matrix).max()))

    def _get_full_rotation(self) -> Array:
        return multiply_rotations(self.rotation, self.rotation_offset)

    def _get_scale_matrix(self) -> Array:
        axes = np.hstack([self.matrix[:3, :3].T, np.zeros((3, 1))])
        unrotated = multiply_rotations(
            multiply_rotations(invert_rotation(self.rotation), axes), self.rotation
        )
        return unrotated[:, :3].T
