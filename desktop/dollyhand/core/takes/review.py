"""Shows a take on its camera without changing any key."""

from ..camera_control import CameraControl
from ..package import Timeline
from ..rig import Rig
from ..transport import PlaybackMode, Transport
from ..types import CameraValues


class TakeReview:
    def __init__(self, cameras: CameraControl, transport: Transport, timeline: Timeline) -> None:
        self._cameras = cameras
        self._transport = transport
        self._timeline = timeline
        self._rig: Rig | None = None
        self._frames = range(0)
        self._values: CameraValues = {}

    def start_review(self, camera_id: str, frames: range, values: CameraValues) -> None:
        """Play `frames` once. Channels that are not in `values` play the camera's keys."""
        self._cameras.select_camera(camera_id)
        self._rig, self._frames, self._values = self._cameras.require_rig(), frames, values
        self._rig.release_channels(self._rig.camera.get_keyed_channels())
        self._transport.start_playback(PlaybackMode.REVIEWING, frames[0], frames[-1])

    def cue_take(self, camera_id: str, frame: int, values: CameraValues) -> None:
        """Hand the camera to the phone at `frame`, with the first row of `values`."""
        self._transport.pause()
        self._timeline.set_frame(frame)
        self._cameras.sync_camera()
        self._cameras.select_camera(camera_id)
        self._cameras.require_rig().drive_channels({channel: rows[0] for channel, rows in values.items()})

    def update_preview(self) -> None:
        if self._rig is None:
            return
        frame = self._timeline.get_frame()
        if self._transport.is_past_last_frame() or self._rig is not self._cameras.rig:
            self.end_review()
            self._timeline.set_frame(self._frames[-1])
        elif frame in self._frames:
            self._rig.preview = {
                channel: rows[frame - self._frames[0]] for channel, rows in self._values.items()
            }

    def end_review(self) -> None:
        rig, self._rig = self._rig, None
        if rig is not None:
            rig.preview = {}
            self._cameras.sync_camera()
            self._transport.pause()
            self._cameras.write_to_desktop()
            self._cameras.reset_origin()

    def forget_review(self) -> None:
        self._rig = None
