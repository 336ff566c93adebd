"""Sends the scene's state to the phone, each part when it changes."""

import time

from .camera_control import CameraControl
from .package import Link, Package
from .transport import PlaybackMode, Transport
from .types import CommandError, Message

MIN_SURVEY_INTERVAL_SECONDS = 0.2
MAX_SURVEY_TIME_SHARE = 0.03
"""Listing cameras and takes grows with the file, so large files are surveyed less often."""


class StatePublisher:
    def __init__(self, package: Package, link: Link, cameras: CameraControl, transport: Transport) -> None:
        self._package = package
        self._link = link
        self._cameras = cameras
        self._transport = transport
        self._sent: dict[str, Message] = {}
        self._next_survey_time = 0.0

    def reset_connection(self) -> None:
        self._sent.clear()
        self.request_survey()

    def request_survey(self, repeated_type: str = "") -> None:
        """Survey on the next publish, and send `repeated_type` even if it has not changed."""
        self._sent.pop(repeated_type, None)
        self._next_survey_time = 0.0

    def publish_state(self) -> None:
        start_time = time.perf_counter()
        rig = self._cameras.rig
        active_id = rig.camera.id if rig else None
        is_survey = start_time >= self._next_survey_time or active_id != self._sent["cameras"]["activeId"]
        if is_survey:
            self._publish_message({"type": "scene", **self._package.timeline.describe_scene()})
            self._publish_message(
                {"type": "cameras", "activeId": active_id, "cameras": self._describe_cameras()}
            )
            self._publish_message({"type": "scripts", "scripts": self._package.scripts.describe_scripts()})
        self._publish_playback()
        self._cameras.publish_origin()
        self._publish_lens()
        if is_survey:
            self._publish_takes()
            interval = (time.perf_counter() - start_time) / MAX_SURVEY_TIME_SHARE
            self._next_survey_time = start_time + max(MIN_SURVEY_INTERVAL_SECONDS, interval)

    def _describe_cameras(self) -> list[Message]:
        return [
            {**camera, "moved": True} if self._cameras.is_moved(camera["id"]) else camera
            for camera in self._package.cameras.describe_cameras()
        ]

    def _publish_playback(self) -> None:
        mode = self._transport.mode
        self._publish_message(
            {
                "type": "playback",
                "frame": self._package.timeline.get_frame(),
                "playing": mode is not PlaybackMode.PAUSED,
                "recording": mode is PlaybackMode.RECORDING,
                "reviewing": mode is PlaybackMode.REVIEWING,
            }
        )

    def _publish_lens(self) -> None:
        if rig := self._cameras.rig:
            values = rig.solve_values()
            distance, f_stop = values["focus"].tolist()
            lens = {
                "type": "lens",
                "focalMm": values["focal"].item(),
                "focusDistance": distance,
                "fStop": f_stop,
            }
            focus_object = rig.camera.get_focus_object_name()
            self._publish_message({**lens, "focusObject": focus_object} if focus_object else lens)

    def _publish_takes(self) -> None:
        try:
            takes = [info.describe_take() for info in self._package.takes.list_takes().values()]
            self._publish_message({"type": "takes", "takes": takes})
        except CommandError as error:
            self._publish_message(error.build_message())

    def _publish_message(self, message: Message) -> None:
        if self._sent.get(message["type"]) != message:
            self._sent[message["type"]] = message
            self._link.send_message(message)
