"""The takes of a .blend file, as custom properties of one hidden text datablock.

Unlike a scene or a camera, that datablock is never duplicated or deleted in the course of normal work.
"""

import json
import uuid
from dataclasses import asdict
from functools import lru_cache
from typing import Any

import bpy

from ...core.takes.serialization import pack_arrays, unpack_arrays
from ...core.takes.take import TakeInfo, TakeSamples
from ...core.types import CameraValues, CommandError
from ..camera.ids import CameraIds
from .patch_format import pack_hand_edits, pack_patches, unpack_hand_edits, unpack_patches
from .take_keys import HandEdits, apply_take, remove_take

FORMAT_VERSION = 1
DATABLOCK_NAME = ".Dollyhand takes"

Record = Any
"""An `IDPropertyGroup`, a type that Blender does not expose."""


class BlenderTakeStorage:
    def __init__(self, camera_ids: CameraIds) -> None:
        self._camera_ids = camera_ids
        self._cached_revision = ""
        self._cached_takes: dict[str, TakeInfo] = {}

    def get_revision(self) -> str:
        """Return a token that changes with the takes, also through undo."""
        datablock = _find_datablock()
        return datablock.get("revision", "") if datablock else ""

    def list_takes(self) -> dict[str, TakeInfo]:
        revision = self.get_revision()
        if revision != self._cached_revision:
            takes = (
                [_parse_info(record["info"]) for record in _ensure_datablock()["takes"].values()]
                if revision
                else []
            )
            self._cached_revision, self._cached_takes = revision, {info.id: info for info in takes}
        return self._cached_takes

    def add_take(self, info: TakeInfo, samples: TakeSamples, camera_id: str, source_camera_id: str) -> None:
        _ensure_datablock()["takes"][_get_record_name(info.id)] = {
            "samples": pack_arrays(vars(samples)),
            "camera": self._camera_ids.find_object(camera_id),
            "source_camera": self._camera_ids.find_object(source_camera_id),
        }
        self.update_take(info)

    def update_take(self, info: TakeInfo) -> None:
        _get_record(info.id)["info"] = json.dumps(asdict(info))
        _renew_revision()

    def delete_take(self, take_id: str) -> None:
        del _ensure_datablock()["takes"][_get_record_name(take_id)]
        _renew_revision()

    def read_samples(self, take_id: str) -> TakeSamples:
        return TakeSamples(**unpack_arrays(_get_record(take_id)["samples"]))

    def get_camera_id(self, take_id: str) -> str | None:
        return self._get_id(_get_record(take_id)["camera"])

    def get_source_camera_id(self, take_id: str) -> str | None:
        return self._get_id(_get_record(take_id)["source_camera"])

    def write_keys(self, take_id: str, values: CameraValues) -> None:
        record = _get_record(take_id)
        patches = apply_take(record["camera"], self.list_takes()[take_id], values, _read_hand_edits(record))
        record["patches"] = pack_patches(patches)

    def remove_keys(self, take_id: str, is_temporary: bool) -> None:
        record = _get_record(take_id)
        patches = unpack_patches(record["patches"])
        # Edits in another rotation mode are on none of these curves, and stay as they are.
        edits = {curve: keys for curve, keys in _read_hand_edits(record).items() if curve not in patches}
        edits.update(remove_take(record["camera"], self.list_takes()[take_id], patches))
        edits = {curve: keys for curve, keys in edits.items() if is_temporary or len(keys)}
        del record["patches"]
        if edits:
            record["hand_edits"] = pack_hand_edits(edits)
        else:
            record.pop("hand_edits", None)

    def has_hand_edits(self, take_id: str) -> bool:
        return "hand_edits" in _get_record(take_id)

    def move_hand_edits(self, take_id: str, new_info: TakeInfo) -> None:
        _ensure_datablock()["takes"][_get_record_name(new_info.id)] = dict(_get_record(take_id))
        del _get_record(take_id)["hand_edits"]
        self.update_take(new_info)

    def _get_id(self, camera: bpy.types.Object | None) -> str | None:
        return self._camera_ids.get_id(camera) if camera and camera.users_scene else None


def _find_datablock() -> bpy.types.Text | None:
    return bpy.data.texts.get((DATABLOCK_NAME, None))


def _ensure_datablock() -> bpy.types.Text:
    datablock = _find_datablock()
    if datablock is None:
        datablock = bpy.data.texts.new(DATABLOCK_NAME)
        datablock.use_fake_user = True
        datablock.write(
            "Dollyhand keeps this file's takes here. Deleting this text deletes them, but not their keys.\n"
        )
        datablock["version"] = FORMAT_VERSION
        datablock["takes"] = {}
    if datablock["version"] != FORMAT_VERSION:
        raise CommandError("newer-file", "A newer Dollyhand recorded this file's takes. Update the add-on.")
    return datablock


def _get_record_name(take_id: str) -> str:
    # Property names are limited to 63 bytes, and take ids are not.
    return uuid.uuid5(uuid.NAMESPACE_OID, ascii(take_id)).hex


def _get_record(take_id: str) -> Record:
    return _ensure_datablock()["takes"][_get_record_name(take_id)]


def _read_hand_edits(record: Record) -> HandEdits:
    return unpack_hand_edits(record["hand_edits"]) if "hand_edits" in record else {}


def _renew_revision() -> None:
    _ensure_datablock()["revision"] = uuid.uuid4().hex


@lru_cache(maxsize=10_000)
def _parse_info(text: str) -> TakeInfo:
    return TakeInfo(**json.loads(text))
