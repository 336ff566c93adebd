"""New camera objects."""

from collections.abc import Collection

import bpy
from mathutils import Matrix

from ...core.geometry import ParentSpace
from ...core.types import LENS_CHANNELS, CameraValues, Channel
from ..compat import ensure_curve_container, replace_action_with_copy
from ..context import get_scene
from .animation import find_active_curve, list_nla_strips
from .properties import list_properties
from .restrictions import find_restrictions, is_action_blended
from .rotation import convert_to_mathutils


def create_camera(name: str, template: bpy.types.Object | None, values: CameraValues) -> bpy.types.Object:
    """Add an unanimated camera at `values`, with the sensor and other settings of `template`."""
    camera = bpy.data.objects.new(name, template.data.copy() if template else bpy.data.cameras.new(name))
    camera.data.animation_data_clear()
    camera.location = values["position"]
    camera.rotation_euler = convert_to_mathutils(values["rotation"]).to_euler()
    for channel in LENS_CHANNELS:
        for camera_property, value in zip(
            list_properties(camera, channel), values.get(channel, []), strict=False
        ):
            camera_property.write_value(camera, value)
    get_scene().collection.objects.link(camera)
    return camera


def attach_to_space(camera: bpy.types.Object, space: ParentSpace) -> None:
    """Parent the camera to a new empty that stands for `space`, unless that is the world."""
    camera.delta_rotation_euler = convert_to_mathutils(space.rotation_offset).to_euler()
    matrix = Matrix(space.matrix.tolist())
    if matrix != Matrix.Identity(4):
        camera.parent = bpy.data.objects.new(f"{camera.name} parent", None)
        camera.parent.matrix_basis = matrix
        get_scene().collection.objects.link(camera.parent)


def create_layer_copy(
    source: bpy.types.Object, is_ridden: bool, channels: Collection[Channel]
) -> bpy.types.Object:
    """Copy `source` with its animation or, if it `is_ridden`, add a child of it. `source` is not changed."""
    if is_ridden:
        camera = bpy.data.objects.new(f"{source.name} handheld", source.data.copy())
        camera.parent = source
    else:
        camera = source.copy()
        camera.data = source.data.copy()
    for owner in (camera, camera.data):
        for holder in [owner.animation_data, *list_nla_strips(owner)]:
            if holder and holder.action:
                replace_action_with_copy(holder)
    for channel in find_restrictions(camera).keys() & set(channels):
        _remove_lens_animation(camera, channel)

    local_collections = [
        each for each in source.users_collection if not (each.library or each.override_library)
    ]
    (local_collections or [source.users_scene[0].collection])[0].objects.link(camera)
    return camera


def _remove_lens_animation(camera: bpy.types.Object, channel: Channel) -> None:
    animation_data = camera.data.animation_data
    if is_action_blended(camera.data):
        for track in list(animation_data.nla_tracks):
            animation_data.nla_tracks.remove(track)
    for camera_property in list_properties(camera, channel):
        camera.data.driver_remove(camera_property.data_path)
        if curve := find_active_curve(camera, camera_property):
            ensure_curve_container(animation_data).fcurves.remove(curve)
