"""Removes the roll from the active camera, keeping where it points."""

import bpy
from mathutils import Matrix, Vector

camera: bpy.types.Object = globals()["camera"]

location, rotation, scale = camera.matrix_world.decompose()
level_rotation = (rotation @ Vector((0, 0, -1))).to_track_quat("-Z", "Y")
camera.matrix_world = Matrix.LocRotScale(location, level_rotation, scale)
