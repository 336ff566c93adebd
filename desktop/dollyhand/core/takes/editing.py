"""Changes to takes that reach the scene, from the phone or the desktop. Each is one undo step."""

from dataclasses import replace

import numpy as np

from ..camera_control import CameraControl
from ..package import Package
from ..types import CHANNELS, CameraValues, CommandError, Message
from .library import TakeLibrary
from .recorder import Recorder
from .recovery import RecoveryEntry, RecoveryStore
from .review import TakeReview
from .solver import join_transform, solve_take
from .take import TakeInfo

MAX_PATH_POINTS = 600


class TakeEditor:
    def __init__(
        self, package: Package, cameras: CameraControl, review: TakeReview, recovery: RecoveryStore
    ) -> None:
        self._package = package
        self._storage = package.takes
        self._library = TakeLibrary(package.takes)
        self._cameras = cameras
        self._review = review
        self._recovery = recovery

    def commit_take(self, info: TakeInfo, recorder: Recorder, source_id: str, has_rescaled: bool) -> TakeInfo:
        """Keep a recorded take and key it. `has_rescaled` says that the parent's scale may have changed."""
        samples = recorder.build_samples()
        is_new_layer = info.key_policy == "newLayerCamera"
        with self._cameras.edit_keys(source_id, CHANNELS if is_new_layer else info.channels) as source:
            live_values = source.solve_overrides()
            if info.key_policy == "offsetExisting":
                samples = replace(samples, base=join_transform(source.camera.sample_base(info.frames)))
            if has_rescaled:
                origin_space = recorder.setup.build_origin_space()
                spaces = source.camera.sample_parent_spaces(info.frames)
                corrections = np.array([space.compute_scale_correction(origin_space) for space in spaces])
                samples = replace(samples, scale_corrections=corrections)
            camera_id = source.camera.create_layer_copy(info.channels) if is_new_layer else source_id

        with self._cameras.edit_keys(camera_id, info.channels) as target:
            info = replace(info, camera_name=target.camera.name, slate=source.camera.name)
            self._library.add_take(info, samples, camera_id, source_id)
            if is_new_layer:
                target.drive_channels(live_values)  # A lens that was set but not recorded moves to the copy.
        if is_new_layer and target.camera.is_in_scene():
            self._cameras.select_camera(camera_id)
        self._package.document.push_undo_step("Record Take")
        return self._library.get_take(info.id)

    def edit_take(self, message: Message) -> Message:
        """Carry out an `edit-take` message, and return the `take` message that answers it."""
        info = self._library.get_take(message["takeId"])
        action = message["action"]
        if action == "play":
            self._play_take(info)
            return {**info.build_message(), "action": action}

        notice = None
        if action == "star":
            self._storage.update_take(replace(info, starred=message["starred"]))
        elif action == "rename":
            self._storage.update_take(replace(info, name=message["name"].strip() or info.name))
        else:
            notice = self._change_keys(info, message)
        if action == "cue":
            source_id = self._storage.get_source_camera_id(info.id) or self._library.get_camera_id(info)
            self._review.cue_take(source_id, info.start_frame, self._library.solve_take(info))
        self._package.document.push_undo_step(f"{action.title()} Take")
        return {**self._library.get_take(info.id).build_message(notice), "action": action}

    def delete_take(self, take_id: str) -> None:
        info = self._library.get_take(take_id)
        if self._storage.get_camera_id(take_id):
            self._change_keys(info, {"action": "revert"})
        self._storage.delete_take(take_id)
        self._recovery.discard_takes({take_id})
        self._package.document.push_undo_step("Delete Take")

    def describe_path(self, take_id: str) -> Message:
        info = replace(self._library.get_take(take_id), channels=["position"])
        samples = self._storage.read_samples(take_id)
        raw = solve_take(replace(info, smoothing=0), replace(samples, poses=samples.raw_poses))["position"]
        keyed = solve_take(info, samples)["position"]
        indices = np.linspace(0, len(raw) - 1, min(len(raw), MAX_PATH_POINTS)).round().astype(int)
        return {
            "type": "take-path",
            "takeId": take_id,
            "raw": raw[indices].tolist(),
            "keyed": keyed[indices].tolist(),
        }

    def list_recoverable_takes(self) -> list[RecoveryEntry]:
        takes = self._storage.list_takes()
        entries = self._recovery.list_entries(self._package.document.get_path())
        return [entry for entry in entries if entry.setup.take_id not in takes]

    def recover_take(self, take_id: str) -> TakeInfo:
        entry = next(
            (entry for entry in self.list_recoverable_takes() if entry.setup.take_id == take_id), None
        )
        if entry is None:
            raise CommandError("unknown-take", "That take cannot be recovered into the open file.")
        recorder, info = self._recovery.replay_journal(entry)
        if info is None:
            self._recovery.discard_journal(entry.journal)
            raise CommandError("empty-take", "That take has no samples.")
        camera_id = self._package.cameras.find_id(info.camera_name)
        if camera_id is not None:
            return self.commit_take(info, recorder, camera_id, has_rescaled=True)

        space = entry.setup.build_origin_space()
        values: CameraValues = {channel: np.array(row) for channel, row in entry.setup.start_values.items()}
        values.update(space.convert_to_local(values["position"], values["rotation"]))
        camera_id = self._package.cameras.create_replacement(info.camera_name, space, values)
        return self.commit_take(
            replace(info, key_policy="replaceRange"), recorder, camera_id, has_rescaled=False
        )

    def _play_take(self, info: TakeInfo) -> None:
        # The topmost take plays its own keys, which include any hand edits.
        is_topmost = info.is_in_use and not self._library.list_layers_above(info)
        values = {} if is_topmost else self._library.solve_take(info)
        self._review.start_review(self._library.get_camera_id(info), info.frames, values)

    def _change_keys(self, info: TakeInfo, message: Message) -> str | None:
        with self._cameras.edit_keys(self._library.get_camera_id(info), info.channels):
            if message["action"] == "smooth":
                return self._library.smooth_take(info, message["strength"])
            if message["action"] == "use":
                self._library.use_take(info)
                return None
            return self._library.revert_take(info)
