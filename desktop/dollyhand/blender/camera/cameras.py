"""The cameras of the open scene."""

import math

import bpy
import numpy as np

from ...core.geometry import ParentSpace
from ...core.types import CameraValues, Message
from ..context import get_scene, get_view_layer
from ..document import BlenderDocument
from . import creation
from .animation import list_keyed_properties
from .ids import CameraIds
from .live_camera import LiveCamera
from .restrictions import find_restrictions

FIRST_CAMERA_VALUES: CameraValues = {
    "position": np.array([0.0, -8.0, 1.6]),
    "rotation": np.array([math.sqrt(0.5), 0.0, 0.0, math.sqrt(0.5)]),
    "focal": np.array([35.0]),
}
"""At eye height, level, and facing the origin."""


class BlenderCameras:
    def __init__(self, ids: CameraIds, document: BlenderDocument) -> None:
        self._ids = ids
        self._document = document
        self._open_cameras: dict[str, LiveCamera] = {}

    def describe_cameras(self) -> list[Message]:
        return [self._describe_camera(camera) for camera in _list_scene_cameras()]

    def get_default_id(self) -> str | None:
        cameras = _list_scene_cameras()
        if not cameras:
            return None
        return self._ids.get_id(get_scene().camera if get_scene().camera in cameras else cameras[0])

    def find_id(self, name: str) -> str | None:
        camera = bpy.data.objects.get(name)
        return self._ids.get_id(camera) if camera and camera.type == "CAMERA" and camera.users_scene else None

    def open_camera(self, camera_id: str) -> LiveCamera:
        if camera_id not in self._open_cameras:
            self._open_cameras[camera_id] = LiveCamera(camera_id, self._ids, self._document)
        return self._open_cameras[camera_id]

    def set_scene_camera(self, camera_id: str) -> None:
        camera = self.open_camera(camera_id).get_object()
        if get_scene().camera != camera:
            get_scene().camera = camera
            get_view_layer().update()

    def create_camera(self, template_id: str | None, world_values: CameraValues | None) -> str:
        template = self._ids.find_object(template_id) if template_id else None
        return self._register_camera(
            creation.create_camera("Camera", template, world_values or FIRST_CAMERA_VALUES)
        )

    def create_replacement(self, name: str, space: ParentSpace, values: CameraValues) -> str:
        camera = creation.create_camera(name, None, values)
        creation.attach_to_space(camera, space)
        return self._register_camera(camera)

    def forget_cameras(self) -> None:
        self._ids.clear()
        self._open_cameras.clear()

    def _register_camera(self, camera: bpy.types.Object) -> str:
        get_view_layer().update()
        return self._ids.get_id(camera)

    def _describe_camera(self, camera: bpy.types.Object) -> Message:
        description = {
            "id": self._ids.get_id(camera),
            "name": camera.name,
            "focalMm": camera.data.lens,
            "hasKeys": bool(list_keyed_properties(camera)),
        }
        restrictions = find_restrictions(camera)
        return {**description, "restrictions": restrictions} if restrictions else description


def _list_scene_cameras() -> list[bpy.types.Object]:
    return sorted(
        (obj for obj in get_scene().objects if obj.type == "CAMERA"), key=lambda obj: obj.name.casefold()
    )
