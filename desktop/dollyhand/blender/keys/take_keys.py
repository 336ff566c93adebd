"""Puts a take's keys on a camera, and takes them off again."""

from dataclasses import dataclass

import bpy

from ...core.takes.take import TakeInfo
from ...core.types import Array, CameraValues
from ..camera.animation import find_active_curve, find_curve, is_animated_only_by_nla
from ..camera.properties import CameraProperty, list_properties
from ..camera.rotation import convert_to_mode
from ..camera.sampling import sample_property
from . import take_curves
from .curve_patch import has_hand_edits, replace_range, restore_range
from .keyframes import Keys, create_keys, read_keys, write_keys

HandEdits = dict[CameraProperty, Keys]
"""For each curve that the artist has edited, all its keys in the take's range."""


@dataclass(frozen=True)
class CurvePatch:
    """What undoes a take on one curve. This is a stored format: see docs/stored-data.md."""

    values: Array
    """The take's value on each frame, to tell hand edits by."""
    displaced: Keys
    action_id: str
    resting_value: float
    is_in_strip: bool
    had_depth_of_field: bool


Patches = dict[CameraProperty, CurvePatch]


def apply_take(camera: bpy.types.Object, info: TakeInfo, values: CameraValues, edits: HandEdits) -> Patches:
    patches = {
        camera_property: _apply_curve(camera, camera_property, info, column, edits.get(camera_property))
        for camera_property, column in _convert_to_columns(camera, info, values).items()
    }
    if "focus" in values:
        camera.data.dof.use_dof = True
    return patches


def remove_take(camera: bpy.types.Object, info: TakeInfo, patches: Patches) -> HandEdits:
    """Raises CommandError, with nothing changed, if the take's keys are in an action that is not active."""
    remaining_patches = {
        camera_property: patch
        for camera_property, patch in patches.items()
        if patch.is_in_strip
        or take_curves.check_active_action(camera_property.get_owner(camera), str(patch.action_id))
    }
    edits = {}
    for camera_property, patch in remaining_patches.items():
        owner = take_curves.prepare_owner(camera, camera_property)
        if patch.is_in_strip:
            track = take_curves.find_take_track(owner, info.id)
            removed = read_keys(find_curve(track.strips[0], camera_property) if track else None)
        else:
            removed = _restore_curve(camera, camera_property, info, patch)
        if has_hand_edits(removed, create_keys(info.frames, patch.values)):
            edits[camera_property] = removed
        if camera_property in list_properties(camera, "focus"):
            camera.data.dof.use_dof = bool(patch.had_depth_of_field)
    for owner in (camera, camera.data):
        take_curves.remove_take_track(owner, info.id)
    return edits


def _convert_to_columns(
    camera: bpy.types.Object, info: TakeInfo, values: CameraValues
) -> dict[CameraProperty, Array]:
    columns: dict[CameraProperty, Array] = {}
    for channel, rows in values.items():
        properties = list_properties(camera, channel)
        if channel == "rotation":
            reference = [sample_property(camera, each, info.frames[:1]).item() for each in properties]
            rows = convert_to_mode(rows, camera.rotation_mode, reference)
        columns.update(zip(properties, rows.T, strict=True))
    return columns


def _apply_curve(
    camera: bpy.types.Object,
    camera_property: CameraProperty,
    info: TakeInfo,
    values: Array,
    edits: Keys | None,
) -> CurvePatch:
    owner = take_curves.prepare_owner(camera, camera_property)
    is_in_strip = is_animated_only_by_nla(camera, camera_property)
    holder = (
        take_curves.ensure_take_strip(owner, info) if is_in_strip else take_curves.ensure_active_action(owner)
    )
    curve = take_curves.ensure_curve(holder, camera_property)
    recorded = create_keys(info.frames, values)
    keys, displaced = replace_range(read_keys(curve), recorded if edits is None else edits, info.frames)
    write_keys(curve, keys)
    return CurvePatch(
        recorded["co"][:, 1],
        displaced,
        take_curves.ensure_action_id(holder.action),
        camera_property.read_value(camera),
        is_in_strip,
        camera.data.dof.use_dof,
    )


def _restore_curve(
    camera: bpy.types.Object, camera_property: CameraProperty, info: TakeInfo, patch: CurvePatch
) -> Keys:
    owner = camera_property.get_owner(camera)
    curve = find_active_curve(camera, camera_property)
    keys, removed = restore_range(read_keys(curve), patch.displaced, info.frames)
    if len(keys) or (curve and curve.modifiers):
        write_keys(take_curves.ensure_curve(take_curves.ensure_active_action(owner), camera_property), keys)
    elif curve:
        take_curves.remove_curve(owner, curve)
        camera_property.write_value(camera, float(patch.resting_value))
    return removed
