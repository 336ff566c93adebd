"""The space that a camera's own position and rotation are in."""

import bpy
import numpy as np
from mathutils import Matrix

from ...core.geometry import IDENTITY_ROTATION, ParentSpace
from .rotation import convert_from_mathutils, convert_from_mode


def read_parent_space(camera: bpy.types.Object, is_ridden: bool) -> ParentSpace:
    """`is_ridden` makes the camera itself the parent, for one that must not be moved."""
    if is_ridden:
        matrix, offset = camera.matrix_world, IDENTITY_ROTATION
    else:
        matrix = _read_parent_matrix(camera) @ Matrix.Translation(camera.delta_location)
        mode = camera.rotation_mode
        delta = camera.delta_rotation_quaternion if mode == "QUATERNION" else camera.delta_rotation_euler
        offset = IDENTITY_ROTATION if mode == "AXIS_ANGLE" else convert_from_mode(delta[:], mode)
    return ParentSpace(np.array(matrix, dtype=float), convert_from_mathutils(matrix.decompose()[1]), offset)


def _read_parent_matrix(camera: bpy.types.Object) -> Matrix:
    if camera.parent is None:
        return Matrix.Identity(4)
    if camera.parent_type == "OBJECT" and camera.parent.type != "CURVE":
        return camera.parent.matrix_world @ camera.matrix_parent_inverse
    # Bones, vertices and paths: Blender does not expose their matrix, only the result.
    return camera.matrix_world @ camera.matrix_basis.inverted_safe()
