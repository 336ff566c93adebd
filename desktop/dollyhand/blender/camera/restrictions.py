"""Finds the channels of a camera whose keys would be overridden or lost."""

import bpy

from ...core.types import CHANNELS, TRANSFORM_CHANNELS, Channel
from .animation import find_active_curve, list_nla_strips
from .properties import CameraProperty, list_properties


def find_restrictions(camera: bpy.types.Object) -> dict[Channel, str]:
    """Return a reason, fit to show, for each restricted channel. Position and rotation go together."""
    if camera.library or camera.override_library:
        return dict.fromkeys(
            CHANNELS, "This camera is linked from a library, so its keys would not be saved."
        )

    restrictions: dict[Channel, str] = {}
    if camera.animation_data or camera.data.animation_data:
        for channel in CHANNELS:
            for camera_property in list_properties(camera, channel):
                if reason := _find_animation_restriction(camera, camera_property):
                    affected = TRANSFORM_CHANNELS if channel in TRANSFORM_CHANNELS else (channel,)
                    restrictions.update(dict.fromkeys(affected, reason))
    for constraint in camera.constraints:
        if not constraint.mute:
            reason = f"The constraint {constraint.name} would override this camera's keys."
            restrictions.update(dict.fromkeys(TRANSFORM_CHANNELS, reason))
    return restrictions


def is_action_blended(datablock: bpy.types.ID) -> bool:
    """Whether NLA settings keep the active action from playing as it is keyed."""
    animation_data = datablock.animation_data
    return bool(list_nla_strips(datablock)) and (
        animation_data.use_tweak_mode
        or not animation_data.use_nla
        or any(track.is_solo for track in animation_data.nla_tracks)
        or animation_data.action_blend_type != "REPLACE"
        or animation_data.action_extrapolation != "HOLD"
        or animation_data.action_influence < 1
    )


def _find_animation_restriction(camera: bpy.types.Object, camera_property: CameraProperty) -> str | None:
    owner = camera_property.get_owner(camera)
    if owner.animation_data is None:
        return None
    if owner.animation_data.drivers.find(camera_property.data_path, index=camera_property.array_index):
        return "A driver would override this camera's keys."
    if is_action_blended(owner):
        return "This camera's NLA settings would alter its keys."
    curve = find_active_curve(camera, camera_property)
    if curve and (curve.mute or (curve.group and curve.group.mute)):
        return "This camera's curves are muted."
    # Noise adds to whatever is keyed. The other modifiers replace, repeat or limit it.
    if curve and any(modifier.type != "NOISE" and not modifier.mute for modifier in curve.modifiers):
        return "A curve modifier would alter this camera's keys."
    if curve and curve.sampled_points:
        return "This camera's curves are baked to samples, which cannot take keys."
    return None
