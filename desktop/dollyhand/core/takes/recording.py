"""The life of a take: start, the ways it ends, and its confirmation."""

import logging
import math
from collections import defaultdict
from dataclasses import dataclass

from ..camera_control import CameraControl
from ..package import Link, Package
from ..rig import Rig
from ..transport import PlaybackMode, Transport
from ..types import CHANNELS, CommandError, Message
from .editing import TakeEditor
from .recorder import Recorder, TakeSetup
from .recovery import RecoveryStore
from .solver import join_transform
from .take import TakeInfo

logger = logging.getLogger("dollyhand")

MAX_TAKE_SECONDS = 3600
RECOVERY_HINT = "Recover it in Blender's Dollyhand panel."


@dataclass(frozen=True)
class RunningTake:
    recorder: Recorder
    rig: Rig
    journal: str


class RecordingControl:
    def __init__(
        self,
        package: Package,
        link: Link,
        cameras: CameraControl,
        transport: Transport,
        editor: TakeEditor,
        recovery: RecoveryStore,
    ) -> None:
        self._package = package
        self._link = link
        self._cameras = cameras
        self._transport = transport
        self._editor = editor
        self._recovery = recovery
        self._take: RunningTake | None = None
        self._phone_id = ""
        self._outcomes: dict[str, Message] = {}
        """The `take` or `error` that ended each take, to answer a late Stop with."""
        self._unacknowledged: defaultdict[str, dict[str, Message]] = defaultdict(dict)
        """For each phone, its confirmations by take id."""

    def connect_phone(self, phone_id: str) -> None:
        self._phone_id = phone_id
        for confirmation in self._unacknowledged[phone_id].values():
            self._link.send_message(confirmation)

    def acknowledge_take(self, take_id: str) -> None:
        self._unacknowledged[self._phone_id].pop(take_id, None)

    def execute_command(self, message: Message, received_at: float) -> None:
        take_id = message["takeId"]
        if message["action"] == "start":
            try:
                self._start_take(message, received_at)
            except CommandError:
                self._recovery.discard_journal(message["journal"])
                raise
        elif self._take and self._take.recorder.setup.take_id == take_id:
            self._finish_take(message["t"])
        elif take_id in self._outcomes:
            self._link.send_message(self._outcomes[take_id])
        else:
            raise CommandError("unknown-take", "That take is not being recorded.")

    def receive_sample(self, message: Message, received_at: float) -> None:
        if self._take is None or "t" not in message or message["type"] == "record":
            return
        recorder = self._take.recorder
        recorder.add_message(message)
        if message["type"] != "heartbeat":
            self._transport.sync_clock(message["t"] - recorder.setup.start_time, received_at)
        if recorder.has_every_sample() or (recorder.has_overrun() and self._transport.is_past_last_frame()):
            self._finish_take(math.inf)

    def check_camera(self) -> None:
        if self._take is None or self._take.rig.camera.is_in_scene():
            return
        if self._take.rig.camera.exists():
            self.interrupt_take()
        else:
            self.abandon_take(f"The camera was deleted in mid-take. {RECOVERY_HINT}")

    def interrupt_take(self) -> None:
        self._finish_take(None)

    def abandon_take(self, notice: str) -> None:
        """End the take without keying it. Its journal stays, for recovery."""
        self._finish_take(None, notice)

    def update_file_path(self) -> None:
        if self._take is not None:
            self._recovery.write_entry(
                self._take.journal, self._package.document.get_path(), self._take.recorder.setup
            )

    def _start_take(self, message: Message, received_at: float) -> None:
        rig = self._cameras.require_rig()
        timeline = self._package.timeline
        start_frame = message.get("frame", timeline.get_frame())
        range_end = timeline.get_range()[1]
        self._check_start(message, rig)
        if start_frame > range_end:
            raise CommandError("out-of-range", f"Frame {start_frame} is after the last frame, {range_end}.")

        speed = message.get("speed", 1)
        frame_rate = timeline.get_fps() * speed
        last_frame = min(range_end, start_frame + math.floor(MAX_TAKE_SECONDS * frame_rate))
        if self._cameras.is_holding and rig.is_origin_stale():
            self._cameras.reset_origin()  # The camera has played its own keys since the phone last had it.
        self._cameras.publish_origin()
        self._cameras.arm_channels(message["keyPolicy"], message["channels"])
        self._transport.start_playback(PlaybackMode.RECORDING, start_frame, last_frame, speed)
        self._transport.sync_clock(0, received_at)
        self._cameras.sync_camera()
        setup = TakeSetup(
            take_id=message["takeId"],
            camera_name=rig.camera.name,
            key_policy=message["keyPolicy"],
            channels=[channel for channel in CHANNELS if channel in message["channels"]],
            epoch=self._cameras.epoch,
            start_time=message["t"],
            start_frame=start_frame,
            last_frame=last_frame,
            frame_rate=frame_rate,
            is_holding=self._cameras.is_holding,
            start_values={channel: values.tolist() for channel, values in rig.solve_phone_values().items()},
            origin_base=join_transform(rig.origin_base).tolist(),
            origin_space={name: value.tolist() for name, value in vars(rig.origin_space).items()},
        )
        self._take = RunningTake(Recorder(setup), rig, message["journal"])
        self.update_file_path()

    def _check_start(self, message: Message, rig: Rig) -> None:
        if self._take is not None:
            raise CommandError("recording", "A take is already being recorded.")
        if message["takeId"] in self._outcomes or message["takeId"] in self._package.takes.list_takes():
            raise CommandError("duplicate-take", "A take with that id has already been recorded.")
        reasons = [reason for c, reason in rig.camera.get_restrictions().items() if c in message["channels"]]
        if reasons and message["keyPolicy"] != "newLayerCamera":
            raise CommandError("restricted-camera", f"{reasons[0]} Record on a new camera instead.")

    def _finish_take(self, stop_time: float | None, abandon_notice: str | None = None) -> None:
        take, self._take = self._take, None
        if take is None:
            return
        self._transport.pause()
        take_id = take.recorder.setup.take_id
        info = take.recorder.describe_take(stop_time)
        if info is None:
            self._recovery.discard_journal(take.journal)
            outcome = CommandError("empty-take", "Nothing was recorded.").build_message(take_id)
        else:
            outcome = info.build_message(abandon_notice) if abandon_notice else self._commit_take(take, info)
            self._unacknowledged[self._phone_id][take_id] = outcome
        self._outcomes[take_id] = outcome
        self._link.send_message(outcome)
        self._cameras.restore_config()

    def _commit_take(self, take: RunningTake, info: TakeInfo) -> Message:
        try:
            if take.rig.camera.is_in_scene():
                self._package.timeline.set_frame(info.end_frame)
                take.rig.sync_camera(is_recording=True)
            has_rescaled = take.rig.compute_scale_correction() is not None or take.rig.has_parent_rescaled
            return self._editor.commit_take(
                info, take.recorder, take.rig.camera.id, has_rescaled
            ).build_message()
        except Exception as error:
            logger.exception("The take could not be keyed")
            return info.build_message(f"The take could not be keyed: {error}. {RECOVERY_HINT}")
