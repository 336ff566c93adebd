"""Finds what animates a datablock, and makes it safe to change."""

from collections.abc import Iterable, Iterator

import bpy

from ..compat import ActionHolder, count_curve_users, find_curve_container, replace_action_with_copy
from .properties import CameraProperty


def list_nla_strips(datablock: bpy.types.ID) -> list[bpy.types.NlaStrip]:
    def flatten_strips(strips: Iterable[bpy.types.NlaStrip]) -> Iterator[bpy.types.NlaStrip]:
        for strip in strips:
            yield strip
            yield from flatten_strips(strip.strips)

    tracks = datablock.animation_data.nla_tracks if datablock.animation_data else []
    return [strip for track in tracks for strip in flatten_strips(track.strips)]


def find_curve(holder: ActionHolder | None, camera_property: CameraProperty) -> bpy.types.FCurve | None:
    container = find_curve_container(holder)
    return (
        container.fcurves.find(camera_property.data_path, index=camera_property.array_index)
        if container
        else None
    )


def find_active_curve(camera: bpy.types.Object, camera_property: CameraProperty) -> bpy.types.FCurve | None:
    return find_curve(camera_property.get_owner(camera).animation_data, camera_property)


def is_animated_only_by_nla(camera: bpy.types.Object, camera_property: CameraProperty) -> bool:
    strips = list_nla_strips(camera_property.get_owner(camera))
    is_in_strip = any(find_curve(strip, camera_property) for strip in strips)
    return is_in_strip and find_active_curve(camera, camera_property) is None


def list_keyed_properties(camera: bpy.types.Object) -> set[CameraProperty]:
    """Return every property of the object or its data that has a curve, in an action or an NLA strip."""
    return {
        CameraProperty(curve.data_path, curve.array_index, is_on_data=owner != camera)
        for owner in (camera, camera.data)
        if owner.animation_data
        for container in map(find_curve_container, [owner.animation_data, *list_nla_strips(owner)])
        if container
        for curve in container.fcurves
    }


def make_data_single_user(camera: bpy.types.Object) -> None:
    data = camera.data
    if data.users - data.use_fake_user > 1 or data.library or data.override_library:
        camera.data = data.copy()


def make_action_single_user(datablock: bpy.types.ID) -> None:
    animation_data = datablock.animation_data
    if animation_data is None or animation_data.action is None:
        return
    action = animation_data.action
    is_in_own_strip = any(strip.action == action for strip in list_nla_strips(datablock))
    if count_curve_users(animation_data) > 1 or is_in_own_strip or action.library or action.override_library:
        replace_action_with_copy(animation_data)
