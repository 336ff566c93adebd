"""The takes of the open file. A camera's keys are its original keys plus its takes in use, layer by layer."""

import uuid
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import replace

from ..package import TakeStorage
from ..types import CameraValues, CommandError
from .solver import solve_take
from .take import TakeInfo, TakeSamples


class TakeLibrary:
    def __init__(self, storage: TakeStorage) -> None:
        self._storage = storage

    def get_take(self, take_id: str) -> TakeInfo:
        info = self._storage.list_takes().get(take_id)
        if info is None:
            raise CommandError("unknown-take", "That take is not in the open file.")
        return info

    def get_camera_id(self, info: TakeInfo) -> str:
        camera_id = self._storage.get_camera_id(info.id)
        if camera_id is None:
            raise CommandError("no-camera", f"The take's camera, {info.camera_name}, was deleted.")
        return camera_id

    def solve_take(self, info: TakeInfo) -> CameraValues:
        return solve_take(info, self._storage.read_samples(info.id))

    def list_layers_above(self, info: TakeInfo) -> list[TakeInfo]:
        """Return the takes that were put on the same camera after this one, the topmost first."""
        camera_id = self._storage.get_camera_id(info.id)
        takes = [
            other
            for other in self._storage.list_takes().values()
            if (other.layer or 0) > (info.layer or 0) and self._storage.get_camera_id(other.id) == camera_id
        ]
        return sorted(takes, key=lambda take: take.layer or 0, reverse=True)

    def add_take(self, info: TakeInfo, samples: TakeSamples, camera_id: str, source_camera_id: str) -> None:
        """Keep and use a new take. `info.slate` names its shot, unless an earlier take made its source."""
        takes = self._storage.list_takes().values()
        inherited_slates = (
            take.slate
            for take in takes
            if take.key_policy == "newLayerCamera"
            and self._storage.get_camera_id(take.id) == source_camera_id
        )
        slate = next(inherited_slates, info.slate)
        number = max((take.number for take in takes if take.slate == slate), default=0) + 1
        info = replace(info, slate=slate, number=number, name=f"{slate} T{number:02}")
        self._storage.add_take(info, samples, camera_id, source_camera_id)
        self._add_top_layer(info, solve_take(info, samples))

    def use_take(self, info: TakeInfo) -> None:
        self.revert_take(info)
        self._add_top_layer(info, self.solve_take(info))

    def revert_take(self, info: TakeInfo) -> str | None:
        """Return a notice if hand edits left the camera with the take."""
        if not info.is_in_use:
            return None
        with self._lift_layers(self.list_layers_above(info)):
            self._storage.remove_keys(info.id, is_temporary=False)
            self._storage.update_take(replace(info, layer=None))
        if self._storage.has_hand_edits(info.id):
            return f"Keys edited by hand were put away with {info.name}. Use it to bring them back."
        return None

    def smooth_take(self, info: TakeInfo, strength: float) -> str | None:
        """Return a notice if hand edits had to move to a take of their own."""
        notice = None
        with self._lift_layers([*self.list_layers_above(info), info] if info.is_in_use else []):
            if self._storage.has_hand_edits(info.id):
                edited = replace(info, id=str(uuid.uuid4()), name=f"{info.name} edited", layer=None)
                self._storage.move_hand_edits(info.id, edited)
                notice = f"Keys edited by hand are kept as {edited.name}."
            self._storage.update_take(replace(info, smoothing=strength))
        return notice

    def _add_top_layer(self, info: TakeInfo, values: CameraValues) -> None:
        top_layer = max(take.layer or 0 for take in self._storage.list_takes().values())
        self._storage.write_keys(info.id, values)
        self._storage.update_take(replace(info, layer=top_layer + 1))

    @contextmanager
    def _lift_layers(self, takes_from_top: list[TakeInfo]) -> Iterator[None]:
        """Remove the takes' keys for the duration of the block, then write them again from the bottom up."""
        with ExitStack() as rewrites:
            for take in takes_from_top:
                self._storage.remove_keys(take.id, is_temporary=True)
                rewrites.callback(self._write_keys, take.id)
            yield

    def _write_keys(self, take_id: str) -> None:
        self._storage.write_keys(take_id, self.solve_take(self.get_take(take_id)))
