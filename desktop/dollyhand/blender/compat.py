"""Every difference between the supported Blender versions."""

import sys
from typing import TypeAlias

import bpy

HAS_ACTION_SLOTS = bpy.app.version >= (4, 4, 0)
HAS_BULK_HANDLE_TYPES = bpy.app.version >= (4, 1, 0)
"""Before 4.1, `foreach_get` and `foreach_set` silently skip a key's handle types."""

ActionHolder: TypeAlias = bpy.types.bpy_struct
"""AnimData or NlaStrip: each has an action and, from 4.4, a slot."""
CurveContainer: TypeAlias = bpy.types.bpy_struct
"""An action or, from 4.4, a slot's channelbag: each has `fcurves` and `groups`."""


def find_curve_container(holder: ActionHolder | None) -> CurveContainer | None:
    if holder is None or holder.action is None:
        return None
    if not HAS_ACTION_SLOTS:
        return holder.action
    layers = holder.action.layers
    if holder.action_slot is None or not layers or not layers[0].strips:
        return None
    return layers[0].strips[0].channelbag(holder.action_slot)


def ensure_curve_container(holder: ActionHolder) -> CurveContainer:
    """`holder` must have an action."""
    action, datablock = holder.action, holder.id_data
    if not HAS_ACTION_SLOTS:
        return action
    if holder.action_slot is None:
        holder.action_slot = action.slots.new(datablock.id_type, datablock.name)
    layer = action.layers[0] if action.layers else action.layers.new("Layer")
    strip = layer.strips[0] if layer.strips else layer.strips.new(type="KEYFRAME")
    return strip.channelbag(holder.action_slot, ensure=True)


def count_curve_users(animation_data: bpy.types.AnimData) -> int:
    """Count the datablocks that the action's curves animate."""
    if not HAS_ACTION_SLOTS:
        return int(animation_data.action.users - animation_data.action.use_fake_user)
    # An object and its camera data normally share one action, each with a slot of its own.
    return len(animation_data.action_slot.users()) if animation_data.action_slot else 1


def replace_action_with_copy(holder: ActionHolder) -> None:
    slot_identifier = holder.action_slot.identifier if HAS_ACTION_SLOTS and holder.action_slot else None
    holder.action = holder.action.copy()
    if slot_identifier:
        holder.action_slot = holder.action.slots[slot_identifier]


def list_sequencer_strips(scene: bpy.types.Scene) -> list[bpy.types.bpy_struct]:
    editor = scene.sequence_editor
    if editor is None:
        return []
    return list(editor.strips_all if bpy.app.version >= (4, 4, 0) else editor.sequences_all)


def drop_main_module_alias() -> None:
    """Importing `multiprocessing` keeps a running script's module, which older Blenders crash on at exit."""
    if bpy.app.version < (4, 3, 0):
        sys.modules.pop("__mp_main__", None)
