"""The F-curves that a take's keys go on."""

import uuid

import bpy

from ...core.takes.take import TakeInfo
from ...core.types import CommandError
from ..camera.animation import find_curve, make_action_single_user, make_data_single_user
from ..camera.properties import CameraProperty
from ..compat import ActionHolder, ensure_curve_container

TAKE_ID_PROPERTY = "dollyhand_take"
ACTION_ID_PROPERTY = "dollyhand_action"
TRANSFORM_GROUP = "Object Transforms"


def prepare_owner(camera: bpy.types.Object, camera_property: CameraProperty) -> bpy.types.ID:
    """Return the datablock of `camera_property`, with nothing of it shared."""
    if camera_property.is_on_data:
        make_data_single_user(camera)
    owner = camera_property.get_owner(camera)
    make_action_single_user(owner)
    return owner


def ensure_active_action(owner: bpy.types.ID) -> bpy.types.AnimData:
    animation_data = owner.animation_data_create()
    if animation_data.action is None:
        animation_data.action = bpy.data.actions.new(f"{owner.name}Action")
        animation_data.action[TAKE_ID_PROPERTY] = ""
    return animation_data


def ensure_action_id(action: bpy.types.Action) -> str:
    """Return an id that survives a rename, and that a single-user copy inherits."""
    if ACTION_ID_PROPERTY not in action:
        action[ACTION_ID_PROPERTY] = uuid.uuid4().hex
    return str(action[ACTION_ID_PROPERTY])


def check_active_action(owner: bpy.types.ID, action_id: str) -> bool:
    """Return True if the action is the owner's active one, and False if it is gone. Otherwise raise."""
    active = owner.animation_data.action if owner.animation_data else None
    if active and active.get(ACTION_ID_PROPERTY) == action_id:
        return True
    for action in bpy.data.actions:
        if action.users and action.get(ACTION_ID_PROPERTY) == action_id:
            text = f"The keys are in the action {action.name}. Make it the camera's active action first."
            raise CommandError("inactive-action", text)
    return False


def ensure_curve(holder: ActionHolder, camera_property: CameraProperty) -> bpy.types.FCurve:
    if curve := find_curve(holder, camera_property):
        return curve
    container = ensure_curve_container(holder)
    curve = container.fcurves.new(camera_property.data_path, index=camera_property.array_index)
    if not camera_property.is_on_data:
        curve.group = container.groups.get(TRANSFORM_GROUP) or container.groups.new(TRANSFORM_GROUP)
    return curve


def remove_curve(owner: bpy.types.ID, curve: bpy.types.FCurve) -> None:
    """Remove a curve of the active action, and the action too if a take created it and it is now empty."""
    animation_data = owner.animation_data
    curves = ensure_curve_container(animation_data).fcurves
    curves.remove(curve)
    if not curves and TAKE_ID_PROPERTY in animation_data.action and animation_data.action.users == 1:
        bpy.data.actions.remove(animation_data.action)
        if not animation_data.nla_tracks and not animation_data.drivers:
            owner.animation_data_clear()


def find_take_track(owner: bpy.types.ID, take_id: str) -> bpy.types.NlaTrack | None:
    """Return the take's own NLA track, unless the artist has put other strips on it."""
    for track in owner.animation_data.nla_tracks if owner.animation_data else []:
        action = track.strips[0].action if len(track.strips) == 1 else None
        if action and action.get(TAKE_ID_PROPERTY) == take_id:
            return track
    return None


def ensure_take_strip(owner: bpy.types.ID, info: TakeInfo) -> bpy.types.NlaStrip:
    """Return a strip over the take's range alone. The active action would mask other strips throughout."""
    if track := find_take_track(owner, info.id):
        return track.strips[0]
    action = bpy.data.actions.new(info.name)
    action[TAKE_ID_PROPERTY] = info.id
    tracks = owner.animation_data.nla_tracks
    track = tracks.new(prev=tracks[-1])
    track.name = info.name
    strip = track.strips.new(info.name, info.start_frame, action)
    strip.extrapolation = "NOTHING"
    strip.use_sync_length = False
    # Each end is clamped by the other, so the order that works depends on the range. Twice suits any.
    for _ in range(2):
        strip.action_frame_end, strip.action_frame_start = info.end_frame, info.start_frame
    return strip


def remove_take_track(owner: bpy.types.ID, take_id: str) -> None:
    if track := find_take_track(owner, take_id):
        action = track.strips[0].action
        owner.animation_data.nla_tracks.remove(track)
        if action.users == 0:
            bpy.data.actions.remove(action)
