"""Flat-coloured primitives for the demo scene. Each stands on its `location`."""

import bmesh
import bpy
from mathutils import Color, Matrix

Vector3 = tuple[float, float, float]

SOLID_SHADING_GAIN = 1.9
"""Solid shading's studio light shows a colour at about half its brightness."""


def add_object(
    name: str, data: bpy.types.ID | None, location: Vector3, parent: bpy.types.Object | None = None
) -> bpy.types.Object:
    obj = bpy.data.objects.new(name, data)
    obj.location, obj.parent = location, parent
    bpy.context.scene.collection.objects.link(obj)
    return obj


def add_box(
    name: str, color: str, location: Vector3, size: Vector3, parent: bpy.types.Object | None = None
) -> bpy.types.Object:
    shape = bmesh.new()
    bmesh.ops.create_cube(shape, size=1, matrix=Matrix.LocRotScale((0, 0, size[2] / 2), None, size))
    return add_object(name, _create_mesh(name, shape, color), location, parent)


def add_cone(
    name: str,
    color: str,
    location: Vector3,
    radii: tuple[float, float],
    height: float,
    side_count: int = 12,
    parent: bpy.types.Object | None = None,
) -> bpy.types.Object:
    shape = bmesh.new()
    bmesh.ops.create_cone(
        shape,
        cap_ends=True,
        segments=side_count,
        radius1=radii[0],
        radius2=radii[1],
        depth=height,
        matrix=Matrix.Translation((0, 0, height / 2)),
    )
    return add_object(name, _create_mesh(name, shape, color), location, parent)


def add_sphere(
    name: str, color: str, location: Vector3, radii: Vector3, parent: bpy.types.Object | None = None
) -> bpy.types.Object:
    shape = bmesh.new()
    matrix = Matrix.LocRotScale((0, 0, radii[2]), None, radii)
    bmesh.ops.create_icosphere(shape, subdivisions=2, radius=1, matrix=matrix)
    return add_object(name, _create_mesh(name, shape, color), location, parent)


def parse_color(color: str) -> Color:
    """Return the linear colour of an sRGB `#rrggbb`."""
    return Color([component / 255 for component in bytes.fromhex(color[1:])]).from_srgb_to_scene_linear()


def _create_mesh(name: str, shape: bmesh.types.BMesh, color: str) -> bpy.types.Mesh:
    mesh = bpy.data.meshes.new(name)
    shape.to_mesh(mesh)
    shape.free()
    mesh.materials.append(bpy.data.materials.get(color) or _create_material(color))
    return mesh


def _create_material(color: str) -> bpy.types.Material:
    material = bpy.data.materials.new(color)
    material.diffuse_color = (*(parse_color(color) * SOLID_SHADING_GAIN), 1)
    material.roughness = 1
    if material.node_tree is None:
        material.use_nodes = True
    material.node_tree.nodes["Principled BSDF"].inputs["Base Color"].default_value = (
        *parse_color(color),
        1,
    )
    return material
