"""The loop between the link and the 3D package: one tick reads messages, plays, publishes and draws."""

import logging
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager

from .camera_control import CameraControl
from .package import Link, Package, View
from .publisher import StatePublisher
from .stream.streamer import Streamer
from .takes.editing import TakeEditor
from .takes.recording import RecordingControl
from .takes.recovery import RecoveryStore
from .takes.review import TakeReview
from .transport import PlaybackMode, Transport
from .types import CommandError, Message

logger = logging.getLogger("dollyhand")

FREQUENT_TYPES = {"pose", "focal", "focus", "heartbeat", "frame-ack"}
"""These only store a value, so the camera need not be synchronized around each."""
REFUSED_IN_TAKE = {
    "create-camera",
    "edit-take",
    "place-camera",
    "reset-origin",
    "restore-camera",
    "run-script",
    "select-camera",
    "set-range",
    "transport",
}
IDLE_POLL_INTERVAL_SECONDS = 0.03


class Session:
    def __init__(self, package: Package, link: Link, recovery: RecoveryStore) -> None:
        self.is_connected = False
        self._package = package
        self._link = link
        self._transport = Transport(package.timeline)
        self._cameras = CameraControl(package, link, self._transport)
        self._publisher = StatePublisher(package, link, self._cameras, self._transport)
        self._review = TakeReview(self._cameras, self._transport, package.timeline)
        self.takes = TakeEditor(package, self._cameras, self._review, recovery)
        self._recording = RecordingControl(
            package, link, self._cameras, self._transport, self.takes, recovery
        )
        self._streamer = Streamer(package.picture, link)
        self._script_results: dict[str, Message] = {}
        self._revision = 0
        self._update_time = 0.0
        self._handlers: dict[str, Callable[[Message], None]] = {
            "config": self._apply_config,
            "create-camera": lambda _: self._cameras.create_camera(),
            "edit-take": lambda message: link.send_message(self.takes.edit_take(message)),
            "focal": self._cameras.receive_lens,
            "focus": self._cameras.receive_lens,
            "get-take-path": lambda message: link.send_message(self.takes.describe_path(message["takeId"])),
            "hold": self._cameras.set_hold,
            "pick-focus": self._pick_focus,
            "place-camera": self._cameras.place_camera,
            "reset-origin": lambda _: self._cameras.reset_origin(),
            "restore-camera": lambda _: self._cameras.restore_camera(),
            "run-script": self._run_script,
            "select-camera": self._select_camera,
            "set-range": self._transport.set_range,
            "take-ack": lambda message: self._recording.acknowledge_take(message["takeId"]),
            "transport": self._transport.execute_command,
        }

    @property
    def is_recording(self) -> bool:
        return self._transport.mode is PlaybackMode.RECORDING

    @property
    def is_animating(self) -> bool:
        """Whether ticks should follow one another with no pause."""
        return self._streamer.is_active or self._transport.mode is not PlaybackMode.PAUSED

    def run_tick(self) -> None:
        wait_seconds = self._streamer.begin_tick()
        events = self._link.poll_events(wait_seconds if self.is_animating else 0)
        now = time.perf_counter()
        is_poll_due = self.is_connected and now - self._update_time > IDLE_POLL_INTERVAL_SECONDS
        if not (events or self.is_animating or is_poll_due):
            return
        self._update_time = now

        try:
            self._sync_scene()
        finally:  # The events may be a take's samples, which no failure may cost.
            for event in events:
                with self._report_errors(event.get("message", {}).get("takeId")):
                    self._handle_event(event)

        redraw_desktop = self._streamer.may_redraw_desktop()
        self._transport.advance_playback(redraw_desktop)
        self._review.update_preview()
        self._cameras.sync_camera()
        if self.is_connected:
            self._streamer.update_stream(self._build_view(), self._cameras.pose_time)
        if redraw_desktop and (self.is_connected or self.is_animating):
            self._cameras.write_to_desktop()
        if self.is_connected:
            self._publisher.publish_state()
        self._streamer.end_tick(now, redraw_desktop)

    @contextmanager
    def run_desktop_command(self) -> Iterator[None]:
        """Wrap a use of `takes` from the 3D package's own interface. Raises CommandError."""
        self._sync_scene()
        self._prepare_command()
        yield
        self._publisher.request_survey()

    def handle_frame_change(self) -> None:
        """Keep the phone's pose on a keyed camera when the package itself advances playback."""
        self._cameras.sync_camera()
        self._cameras.write_to_desktop()

    def handle_undo(self) -> None:
        self._publisher.request_survey()
        if self.is_connected and not self.is_recording:
            self._cameras.request_origin()

    def prepare_save(self) -> None:
        """Leave in the file what the artist expects: the live pose, but nothing of an unfinished take."""
        self._package.picture.release()
        if self.is_connected or self.is_animating:
            self._sync_scene()
            rig = self._cameras.rig
            if rig and self._transport.mode in (PlaybackMode.RECORDING, PlaybackMode.REVIEWING):
                rig.camera.write_values({})
            elif rig:
                rig.write_resting_values()

    def handle_saved(self) -> None:
        self._recording.update_file_path()

    def prepare_file_load(self) -> None:
        self._recording.abandon_take("Another file was opened. Reopen the first one to recover this take.")
        self._review.forget_review()
        if self._transport.mode is not PlaybackMode.PAUSED:
            self._transport.pause()
        self._cameras.forget_cameras()
        self._package.picture.release()
        self._publisher.request_survey()

    def disconnect_phone(self) -> None:
        if not self.is_connected:
            return
        self.is_connected = False
        self._streamer.stop_stream()
        self._sync_scene()
        self._recording.interrupt_take()
        self._review.end_review()
        if self._transport.mode is PlaybackMode.PLAYING:
            self._transport.pause()
        self._cameras.leave_camera()

    def _sync_scene(self) -> None:
        self._revision = self._package.document.evaluate_scene()
        self._recording.check_camera()
        self._cameras.sync_camera()

    def _handle_event(self, event: Message) -> None:
        if event["type"] == "connected":
            self.is_connected = True
            self._cameras.reset_connection()
            self._publisher.reset_connection()
            self._publisher.publish_state()
            self._recording.connect_phone(event["phoneId"])
        elif event["type"] == "disconnected":
            self.disconnect_phone()
        else:
            self._handle_message(event["message"], event["receivedAt"])

    def _handle_message(self, message: Message, received_at: float) -> None:
        message_type = message["type"]
        if message_type not in FREQUENT_TYPES:
            self._sync_scene()
            self._publisher.request_survey()
        if message_type in REFUSED_IN_TAKE:
            self._prepare_command()

        if message_type == "pose":
            self._cameras.receive_pose(message)
            self._streamer.record_pose(received_at)
        elif message_type == "frame-ack":
            self._streamer.acknowledge_frame(message["seq"], received_at)
        elif message_type == "record":
            self._review.end_review()
            self._recording.execute_command(message, received_at)
        elif message_type in self._handlers:
            self._handlers[message_type](message)
        self._recording.receive_sample(message, received_at)

    def _prepare_command(self) -> None:
        if self.is_recording:
            raise CommandError("recording", "Stop the take first.")
        self._review.end_review()

    @contextmanager
    def _report_errors(self, take_id: str | None) -> Iterator[None]:
        try:
            yield
        except CommandError as error:
            self._link.send_message(error.build_message(take_id))
        except Exception as error:
            logger.exception("A message handler failed")
            failure = CommandError("internal", f"The plug-in failed: {type(error).__name__}: {error}")
            self._link.send_message(failure.build_message(take_id))

    def _build_view(self) -> View | None:
        if rig := self._cameras.rig:
            return View(rig.camera.id, rig.solve_values(), self._package.timeline.get_frame(), self._revision)
        return None

    def _apply_config(self, message: Message) -> None:
        self._streamer.apply_config(message)
        self._cameras.apply_config(message)

    def _select_camera(self, message: Message) -> None:
        self._cameras.select_camera(message["id"])
        self._publisher.request_survey("cameras")

    def _pick_focus(self, message: Message) -> None:
        view = self._build_view()
        hit = self._package.picture.pick_depth(view, message["x"], message["y"]) if view else None
        result = {"distance": hit[0], "objectName": hit[1]} if hit else {"distance": None}
        self._link.send_message({"type": "focus-picked", **result})

    def _run_script(self, message: Message) -> None:
        run_id = message["runId"]
        if run_id not in self._script_results:
            self._cameras.write_to_desktop()
            rig = self._cameras.rig
            error = self._package.scripts.run_script(message["id"], rig.camera.id if rig else None)
            self._script_results[run_id] = {"ok": True} if error is None else {"ok": False, "error": error}
        self._link.send_message({"type": "script-result", "runId": run_id, **self._script_results[run_id]})
