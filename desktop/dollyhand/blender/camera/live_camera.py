"""One camera object. It tells the phone's writes from the timeline's and the artist's, to know the base."""

from collections.abc import Collection

import bpy
import numpy as np

from ...core.geometry import IDENTITY_ROTATION, ParentSpace
from ...core.package import CameraChanges
from ...core.rig import measure_difference
from ...core.types import (
    CHANNELS,
    LENS_CHANNELS,
    TRANSFORM_CHANNELS,
    Array,
    CameraValues,
    Channel,
    CommandError,
)
from ..context import get_scene, get_view_layer
from ..document import BlenderDocument
from . import creation
from .animation import list_keyed_properties, make_data_single_user
from .ids import CameraIds
from .live_history import LiveValueHistory
from .parent_space import read_parent_space
from .properties import PropertyValues, list_properties
from .restrictions import find_restrictions
from .rotation import convert_from_mode, convert_to_mode
from .sampling import evaluate_frames, sample_transform

ROUNDING_TOLERANCE = 1e-6


class LiveCamera:
    def __init__(self, camera_id: str, ids: CameraIds, document: BlenderDocument) -> None:
        self.id = camera_id
        self._ids = ids
        self._document = document
        self._frame = get_scene().frame_current
        self._undo_count = document.undo_count
        self._has_enabled_depth_of_field = False
        self._history = LiveValueHistory()
        self._is_in_scene = False
        self._in_scene_revision: int | None = None
        camera = self.get_object()
        self._read_setup(camera)
        self._seen = _read_property_values(camera)
        self._set_base(camera, self._seen)

    @property
    def name(self) -> str:
        return str(self.get_object().name)

    @property
    def is_ridden(self) -> bool:
        return "position" in self._restrictions

    def get_object(self) -> bpy.types.Object:
        camera = self._ids.find_object(self.id)
        if camera is None:
            raise CommandError("unknown-camera", "That camera is not in the open scene.")
        return camera

    def exists(self) -> bool:
        # A deleted camera stays in the file, in no scene, while a take points at it.
        camera = self._ids.find_object(self.id)
        return camera is not None and bool(camera.users_scene)

    def is_in_scene(self) -> bool:
        # `users_scene` walks every object, so it is asked only after a change.
        if self._in_scene_revision != self._document.revision:
            camera = self._ids.find_object(self.id)
            self._is_in_scene = camera is not None and get_scene() in camera.users_scene
            self._in_scene_revision = self._document.revision
        return self._is_in_scene and self._ids.find_object(self.id) is not None

    def poll_changes(self) -> CameraChanges:
        frame = get_scene().frame_current
        is_new_frame, self._frame = frame != self._frame, frame
        is_undone, self._undo_count = self._undo_count != self._document.undo_count, self._document.undo_count

        camera = self.get_object()
        self._history.record_values(self._document.revision, self._seen, self._stored_base)
        setup = (self.is_ridden, self._rotation_mode)
        self._read_setup(camera)
        current = _read_property_values(camera)
        edited = set() if setup == (self.is_ridden, self._rotation_mode) else set(TRANSFORM_CHANNELS)
        is_look_undone = is_undone and any(
            self._seen[c] != current[c] == self._stored_base[c] for c in CHANNELS
        )

        base = dict(current)
        for channel in set(CHANNELS) - edited:
            values = self._history.find_base(channel, current[channel]) if is_undone else None
            values = values or self._infer_base(camera, channel, current[channel], is_new_frame)
            if values is None:
                edited.add(channel)
            else:
                base[channel] = values
        self._seen = current
        self._set_base(camera, base)
        if is_look_undone:
            # Undo restores only the datablocks that differ between its steps, so finish the job.
            self.write_values({})
            edited = set(CHANNELS)
        return CameraChanges(edited, is_new_frame)

    def get_base(self) -> CameraValues:
        return self._base

    def get_keyed_channels(self) -> set[Channel]:
        return self._keyed_channels

    def get_focus_object_name(self) -> str | None:
        return self._focus_object_name

    def get_restrictions(self) -> dict[Channel, str]:
        return self._restrictions

    def get_parent_space(self) -> ParentSpace:
        return self._parent_space

    def write_values(self, values: CameraValues) -> None:
        camera = self.get_object()
        current = _read_property_values(camera)
        targets = {c: self._convert_values(c, values.get(c)) for c in CHANNELS if c not in self._restrictions}
        changes = {channel: target for channel, target in targets.items() if target != current[channel]}
        is_focusing = "focus" in values and "focus" in targets
        toggles_depth_of_field = (
            not camera.data.dof.use_dof if is_focusing else self._has_enabled_depth_of_field
        )
        if not changes and not toggles_depth_of_field:
            return

        is_data_changed = toggles_depth_of_field or not changes.keys().isdisjoint(LENS_CHANNELS)
        with self._document.ignore_changes():
            if is_data_changed:
                make_data_single_user(camera)
            if toggles_depth_of_field:
                camera.data.dof.use_dof = self._has_enabled_depth_of_field = is_focusing
            for channel, target in changes.items():
                for camera_property, value in zip(list_properties(camera, channel), target, strict=True):
                    camera_property.write_value(camera, value)
        self._seen = _read_property_values(camera)
        if is_data_changed:
            self._document.record_change()  # A camera view is drawn with the lens of the camera's data.

    def reload_base(self) -> None:
        camera = self.get_object()
        for owner in (camera, camera.data):
            if owner.animation_data and owner.animation_data.action:
                owner.animation_data.action.update_tag()
        camera.update_tag(refresh={"OBJECT", "DATA", "TIME"})
        get_view_layer().update()
        self._frame = get_scene().frame_current
        self._read_setup(camera)
        self._seen = _read_property_values(camera)
        self._set_base(camera, self._seen)

    def sample_base(self, frames: range) -> CameraValues:
        return sample_transform(self.get_object(), frames)

    def sample_parent_spaces(self, frames: range) -> list[ParentSpace]:
        camera = self.get_object()
        if camera.parent is None and not self.is_ridden:
            return []
        return evaluate_frames(camera, frames, lambda: read_parent_space(camera, self.is_ridden))

    def create_layer_copy(self, channels: Collection[Channel]) -> str:
        camera = creation.create_layer_copy(self.get_object(), self.is_ridden, channels)
        get_view_layer().update()
        return self._ids.get_id(camera)

    def _read_setup(self, camera: bpy.types.Object) -> None:
        self._restrictions = find_restrictions(camera)
        self._rotation_mode: str = camera.rotation_mode
        self._keyed_properties = list_keyed_properties(camera)
        self._keyed_channels = {
            channel
            for channel in (LENS_CHANNELS if self.is_ridden else CHANNELS)
            if not self._keyed_properties.isdisjoint(list_properties(camera, channel))
        }
        focus_object = camera.data.dof.focus_object
        self._focus_object_name: str | None = focus_object.name if focus_object else None

    def _set_base(self, camera: bpy.types.Object, stored: PropertyValues) -> None:
        self._stored_base = stored
        self._parent_space = read_parent_space(camera, self.is_ridden)
        self._base: CameraValues = {channel: np.array(values) for channel, values in stored.items()}
        self._base["rotation"] = convert_from_mode(stored["rotation"], self._rotation_mode)
        if self.is_ridden:
            self._base.update({"position": np.zeros(3), "rotation": IDENTITY_ROTATION})

    def _infer_base(
        self, camera: bpy.types.Object, channel: Channel, current: tuple[float, ...], is_new_frame: bool
    ) -> tuple[float, ...] | None:
        """Return the channel's base, or None if something other than its keys has changed it."""
        base = list(self._stored_base[channel])
        for index, camera_property in enumerate(list_properties(camera, channel)):
            # Blender also evaluates keys again within a frame, which puts the base back.
            if camera_property in self._keyed_properties and (is_new_frame or current[index] == base[index]):
                base[index] = current[index]
            elif current[index] != self._seen[channel][index]:
                return None
        return tuple(base)

    def _convert_values(self, channel: Channel, values: Array | None) -> tuple[float, ...]:
        base = self._stored_base[channel]
        if values is None or measure_difference(channel, values, self._base[channel]) < ROUNDING_TOLERANCE:
            return base
        if channel == "rotation":
            values = convert_to_mode(values[None], self._rotation_mode, base)[0]
        return tuple(np.asarray(values, np.float32).tolist())


def _read_property_values(camera: bpy.types.Object) -> PropertyValues:
    return {
        channel: tuple(each.read_value(camera) for each in list_properties(camera, channel))
        for channel in CHANNELS
    }
