"""The view and projection matrices of a camera's own frame."""

import bpy
from mathutils import Matrix

from ...core.geometry import ParentSpace, multiply_rotations
from ...core.types import CameraValues
from ..camera.rotation import convert_to_mathutils
from ..context import get_scene, get_view_layer


def get_render_aspect(scene: bpy.types.Scene) -> float:
    render = scene.render
    return float(render.resolution_x * render.pixel_aspect_x / (render.resolution_y * render.pixel_aspect_y))


def build_view_matrix(space: ParentSpace, values: CameraValues) -> Matrix:
    rotation = convert_to_mathutils(multiply_rotations(space.rotation_offset, values["rotation"]))
    world = Matrix(space.matrix.tolist()) @ Matrix.LocRotScale(values["position"].tolist(), rotation, None)
    return world.normalized().inverted_safe()


def build_projection_matrix(camera: bpy.types.Object, focal_mm: float) -> Matrix:
    """Return the projection at `focal_mm`, which need not have been written to the camera yet."""
    render = get_scene().render
    depsgraph = get_view_layer().depsgraph
    projection = camera.calc_matrix_camera(
        depsgraph,
        x=render.resolution_x,
        y=render.resolution_y,
        scale_x=render.pixel_aspect_x,
        scale_y=render.pixel_aspect_y,
    )
    if camera.data.type != "ORTHO":
        zoom = focal_mm / camera.evaluated_get(depsgraph).data.lens
        projection[0][0] *= zoom
        projection[1][1] *= zoom
    return projection
