"""The active camera: who has it, when the phone must rebase, and the commands that move it."""

from collections.abc import Collection, Iterator
from contextlib import contextmanager

import numpy as np

from .lens import read_lens_values
from .package import Link, Package
from .rig import Rig
from .transport import PlaybackMode, Transport
from .types import CHANNELS, TRANSFORM_CHANNELS, Channel, CommandError, KeyPolicy, Message


class CameraControl:
    def __init__(self, package: Package, link: Link, transport: Transport) -> None:
        self.rig: Rig | None = None
        self.epoch = 0
        self.is_holding = False
        self.pose_time: float | None = None
        """The `t` of the pose that the camera shows."""
        self._config: Message = {}
        self._package = package
        self._link = link
        self._transport = transport
        self._rigs: dict[str, Rig] = {}
        self._missing_rig: Rig | None = None
        """The operator's camera, while a deletion or a change of scene has taken it away."""
        self._is_offset = False
        self._armed_channels: set[Channel] = set(TRANSFORM_CHANNELS)
        self._pending_pose: Message | None = None
        self._is_origin_pending = False

    def require_rig(self) -> Rig:
        if self.rig is None:
            raise CommandError("no-camera", "There is no camera in the scene.")
        return self.rig

    def get_rig(self, camera_id: str) -> Rig:
        if camera_id not in self._rigs:
            self._rigs[camera_id] = Rig(self._package.cameras.open_camera(camera_id))
        return self._rigs[camera_id]

    def is_moved(self, camera_id: str) -> bool:
        return camera_id in self._rigs and self._rigs[camera_id].is_moved()

    def reset_connection(self) -> None:
        self.is_holding = False
        self.pose_time = None
        self.apply_config({})
        self.reset_origin()

    def forget_cameras(self) -> None:
        self.rig = self._missing_rig = self._pending_pose = None
        self._rigs.clear()

    def sync_camera(self) -> None:
        """Apply the newest pose, and take in what the timeline and the artist have done to the camera."""
        mode = self._transport.mode
        if (
            self._missing_rig
            and mode is not PlaybackMode.RECORDING
            and self._missing_rig.camera.is_in_scene()
        ):
            self._activate_camera(self._missing_rig.camera.id)
            self._missing_rig = None
        if self.rig is None or not self.rig.camera.is_in_scene():
            self._missing_rig = self._missing_rig or self.rig
            self._activate_camera(self._package.cameras.get_default_id())
        if self.rig is None:
            return
        self._apply_pending_pose(self.rig)
        self._sync_rig(self.rig)
        is_stale = mode is PlaybackMode.PAUSED and self.rig.is_origin_stale()
        if is_stale or (self.rig.was_edited and mode is not PlaybackMode.RECORDING):
            self.reset_origin()

    def reset_origin(self) -> None:
        """Raise the epoch, so that poses under way are dropped. `publish_origin` tells the phone."""
        if self.rig is not None:
            self.rig.rebase()
            self._pending_pose = None
            if not self._is_origin_pending:
                self.epoch += 1
            self._is_origin_pending = True

    def request_origin(self) -> None:
        """Reset the origin at the next synchronization, when the camera can be read safely."""
        if self.rig is not None:
            self.rig.was_edited = True

    def publish_origin(self) -> None:
        if self._is_origin_pending and self.rig is not None:
            self._is_origin_pending = False
            self.rig.rebase()
            world = self.rig.solve_world_values()
            position, rotation = world["position"].tolist(), world["rotation"].tolist()
            self._link.send_message(
                {"type": "origin", "epoch": self.epoch, "pos": position, "quat": rotation}
            )

    def write_to_desktop(self) -> None:
        if self.rig is None:
            return
        self.rig.camera.write_values(self.rig.solve_overrides())
        document = self._package.document
        is_looking = self._transport.mode not in (PlaybackMode.RECORDING, PlaybackMode.REVIEWING)
        if (
            is_looking
            and not self.rig.has_undo_step
            and self.rig.is_moved()
            and document.is_undo_history_idle()
        ):
            self.rig.has_undo_step = True
            document.push_undo_step("Move Camera")

    def leave_camera(self) -> None:
        """Write the camera as the phone leaves it. The tracker's noise alone must not change it."""
        if self.rig is not None and not self.rig.is_moved():
            self.rig.release_channels(CHANNELS)
        self.write_to_desktop()

    def arm_channels(self, key_policy: KeyPolicy, channels: Collection[Channel]) -> None:
        self._is_offset = key_policy == "offsetExisting"
        disarmed = self._armed_channels.difference(channels)
        self._armed_channels = set(channels)
        if self.rig is not None:
            self.rig.is_offset = self._is_offset
            self.rig.release_channels(disarmed & self.rig.camera.get_keyed_channels())

    def apply_config(self, message: Message) -> None:
        self._config = message
        if self._transport.mode is PlaybackMode.RECORDING:
            return  # A take keeps the policy and the channels that it started with.
        channels = message.get("channels", TRANSFORM_CHANNELS)
        is_rearmed = any(c in channels and c not in self._armed_channels for c in TRANSFORM_CHANNELS)
        self.arm_channels(message.get("keyPolicy", "replaceRange"), channels)
        if is_rearmed:
            self.reset_origin()

    def restore_config(self) -> None:
        """Go back to the phone's policy and channels after a take."""
        if self.rig is not None and not self.rig.camera.exists():
            self.rig = None
        self.apply_config(self._config)

    def receive_pose(self, message: Message) -> None:
        is_ignored = self.is_holding or self._transport.mode is PlaybackMode.REVIEWING
        if message["epoch"] == self.epoch and not is_ignored:
            self._pending_pose = message

    def receive_lens(self, message: Message) -> None:
        self.require_rig().drive_channels({message["type"]: np.array(read_lens_values(message), dtype=float)})

    def set_hold(self, message: Message) -> None:
        was_holding, self.is_holding = self.is_holding, message["on"]
        if was_holding and not self.is_holding and self._transport.mode is not PlaybackMode.RECORDING:
            self.reset_origin()

    def select_camera(self, camera_id: str) -> None:
        if not self.get_rig(camera_id).camera.is_in_scene():
            raise CommandError("unknown-camera", "That camera is not in the open scene.")
        self.leave_camera()
        self._package.cameras.set_scene_camera(camera_id)
        self._missing_rig = None
        self._activate_camera(camera_id)

    def create_camera(self) -> None:
        """Add a camera at the live pose. The camera that the operator looked through goes back."""
        template_id = self.rig.camera.id if self.rig else None
        world_values = self.rig.solve_world_values() if self.rig else None
        if self.rig is not None:
            self.restore_camera()
        self.select_camera(self._package.cameras.create_camera(template_id, world_values))
        self._package.document.push_undo_step("Add Camera")

    def place_camera(self, message: Message) -> None:
        rig = self.require_rig()
        self.reset_origin()
        rig.drive_channels(
            rig.origin_space.convert_to_local(np.array(message["pos"]), np.array(message["quat"]))
        )
        if "focalMm" in message:
            rig.drive_channels({"focal": np.array([message["focalMm"]], dtype=float)})

    def restore_camera(self) -> None:
        rig = self.require_rig()
        rig.release_channels(CHANNELS)
        rig.camera.write_values({})
        rig.has_undo_step = False
        self.reset_origin()

    @contextmanager
    def edit_keys(self, camera_id: str, channels: Collection[Channel]) -> Iterator[Rig]:
        """Put the camera's base back while its keys change, so no live value is taken for a resting one."""
        rig = self.get_rig(camera_id)
        rig.sync_camera(is_recording=False)
        rig.camera.write_values({})
        try:
            yield rig
        finally:
            rig.camera.reload_base()
            rig.release_channels(channels)
            rig.camera.write_values(rig.solve_overrides())
            rig.has_undo_step = rig.is_moved()
            self.reset_origin()

    def _activate_camera(self, camera_id: str | None) -> None:
        self.rig = None if camera_id is None else self.get_rig(camera_id)
        if self.rig is not None:
            self._sync_rig(self.rig)
            self.reset_origin()
            self.rig.is_offset = self._is_offset

    def _apply_pending_pose(self, rig: Rig) -> None:
        if pose := self._pending_pose:
            self._pending_pose = None
            self.pose_time = pose["t"]
            values = rig.origin_space.convert_to_local(np.array(pose["pos"]), np.array(pose["quat"]))
            rig.drive_channels({c: value for c, value in values.items() if c in self._armed_channels})

    def _sync_rig(self, rig: Rig) -> None:
        mode = self._transport.mode
        is_new_frame = rig.sync_camera(is_recording=mode is PlaybackMode.RECORDING)
        if not is_new_frame and mode is not PlaybackMode.DESKTOP:
            return
        # On a new frame, keyed channels play their keys unless the operator is rehearsing or recording them.
        # An offset goes along with the keys, so it stays.
        kept_channels: set[Channel] = set()
        if mode is PlaybackMode.RECORDING or (mode is PlaybackMode.PLAYING and not self.is_holding):
            kept_channels = self._armed_channels
        elif rig.is_offset:
            kept_channels = self._armed_channels.intersection(TRANSFORM_CHANNELS)
        rig.release_channels(rig.camera.get_keyed_channels() - kept_channels)
