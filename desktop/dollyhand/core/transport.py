"""Playback by the clock: frames are dropped to keep time, never slowed."""

import math
import time
from enum import Enum, auto

from .package import Timeline
from .types import CommandError, Message


class PlaybackMode(Enum):
    PAUSED = auto()
    PLAYING = auto()
    RECORDING = auto()
    REVIEWING = auto()
    DESKTOP = auto()
    """The artist started playback in the 3D package."""


class Transport:
    def __init__(self, timeline: Timeline) -> None:
        self.mode = PlaybackMode.PAUSED
        self._timeline = timeline
        self._start_time = 0.0
        self._start_frame = 0
        self._last_frame: int | None = None
        self._frame_rate = 0.0

    def start_playback(
        self, mode: PlaybackMode, first_frame: int, last_frame: int | None = None, speed: float = 1.0
    ) -> None:
        """Play from `first_frame`. With `last_frame` playback rests there; without, it loops."""
        self.pause()
        self._timeline.set_frame(first_frame)
        self._timeline.start_playback(speed)
        self.mode = mode
        self._start_time = time.perf_counter()
        self._start_frame, self._last_frame = first_frame, last_frame
        self._frame_rate = self._timeline.get_fps() * speed

    def sync_clock(self, elapsed: float, received_at: float) -> None:
        """Follow the phone, for which `elapsed` s had passed by `received_at`. The quickest report wins."""
        self._start_time = min(self._start_time, received_at - elapsed)

    def pause(self) -> None:
        self.mode = PlaybackMode.PAUSED
        self._timeline.stop_playback()

    def is_past_last_frame(self) -> bool:
        return self._last_frame is not None and self._compute_clock_frame() > self._last_frame

    def advance_playback(self, redraw_desktop: bool) -> None:
        is_toggled = self._timeline.is_playback_toggled()
        if self.mode in (PlaybackMode.PAUSED, PlaybackMode.DESKTOP):
            self.mode = PlaybackMode.DESKTOP if is_toggled else PlaybackMode.PAUSED
        elif is_toggled and self.mode is PlaybackMode.PLAYING:
            self.pause()
        else:
            self._timeline.show_playback_frame(self._compute_shown_frame(), redraw_desktop)

    def execute_command(self, message: Message) -> None:
        action = message["action"]
        first_frame, last_frame = self._timeline.get_range()
        frame = self._timeline.get_frame()
        self.pause()
        if action == "play":
            self.start_playback(
                PlaybackMode.PLAYING, frame if first_frame <= frame <= last_frame else first_frame
            )
        elif action == "start":
            self._timeline.set_frame(first_frame)
        elif action == "step":
            self._timeline.set_frame(self._clamp_frame(frame + message["by"]))
        elif action == "scrub":
            self._timeline.set_frame(self._clamp_frame(message["frame"]))

    def set_range(self, message: Message) -> None:
        frames = message["range"]
        if frames and frames["inFrame"] > frames["outFrame"]:
            raise CommandError("invalid-range", "The in frame must not be after the out frame.")
        self._timeline.set_range((frames["inFrame"], frames["outFrame"]) if frames else None)

    def _clamp_frame(self, frame: int) -> int:
        frames = (*self._timeline.get_range(), *self._timeline.get_scene_range())
        return min(max(frames), max(min(frames), frame))

    def _compute_clock_frame(self) -> int:
        return self._start_frame + math.floor((time.perf_counter() - self._start_time) * self._frame_rate)

    def _compute_shown_frame(self) -> int:
        frame = self._compute_clock_frame()
        if self._last_frame is not None:
            return min(frame, self._last_frame)
        first_frame, last_frame = self._timeline.get_range()
        return first_frame + (frame - first_frame) % (last_frame - first_frame + 1)
