"""Camera ids that survive a rename and an undo, without writing anything to the artist's file."""

import uuid

import bpy

ObjectKey = tuple[str, str | None]
"""Name and library path."""


class CameraIds:
    """An object keeps its address through a rename and most undos, and its name when an undo rebuilds it."""

    def __init__(self) -> None:
        self._keys: dict[str, ObjectKey] = {}
        self._ids_by_pointer: dict[int, str] = {}

    def get_id(self, camera: bpy.types.Object) -> str:
        camera_id = self._ids_by_pointer.get(camera.as_pointer())
        if camera_id is None or self._keys[camera_id] != _get_key(camera):
            self._match_cameras()
        return self._ids_by_pointer[camera.as_pointer()]

    def find_object(self, camera_id: str) -> bpy.types.Object | None:
        if camera_id not in self._keys:
            return None
        if camera := self._look_up_object(camera_id):
            return camera
        self._match_cameras()
        return self._look_up_object(camera_id)

    def clear(self) -> None:
        self._keys.clear()
        self._ids_by_pointer.clear()

    def _look_up_object(self, camera_id: str) -> bpy.types.Object | None:
        camera = bpy.data.objects.get(self._keys[camera_id])
        return camera if camera and self._ids_by_pointer.get(camera.as_pointer()) == camera_id else None

    def _match_cameras(self) -> None:
        keys = {obj.as_pointer(): _get_key(obj) for obj in bpy.data.objects if obj.type == "CAMERA"}
        matched = {
            pointer: self._ids_by_pointer[pointer] for pointer in keys if pointer in self._ids_by_pointer
        }
        matched_ids = set(matched.values())
        unmatched_ids = {
            key: camera_id for camera_id, key in self._keys.items() if camera_id not in matched_ids
        }
        for pointer, key in keys.items():
            camera_id = matched.get(pointer) or unmatched_ids.get(key) or uuid.uuid4().hex[:12]
            matched[pointer] = camera_id
            self._keys[camera_id] = key
        self._ids_by_pointer = matched


def _get_key(obj: bpy.types.Object) -> ObjectKey:
    return obj.name, obj.library.filepath if obj.library else None
