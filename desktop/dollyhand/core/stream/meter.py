"""Tells a slow link from slow drawing, by how long frames wait for the link."""

import math
from dataclasses import dataclass

INTERVAL_SECONDS = 0.4
FULLY_BLOCKED_SHARE = 0.95


@dataclass(frozen=True)
class StreamReading:
    blocked_share: float
    draw_fps: float
    """The rate in the time that was not spent waiting for the link."""


class StreamMeter:
    def __init__(self) -> None:
        self._start_time = 0.0
        self._frame_count = 0
        self._blocked_seconds = 0.0
        self._blocked_since: float | None = None

    def count_frame(self) -> None:
        self._frame_count += 1

    def set_blocked(self, is_blocked: bool, now: float) -> None:
        if self._blocked_since is not None:
            self._blocked_seconds += now - self._blocked_since
        self._blocked_since = now if is_blocked else None

    def take_reading(self, now: float) -> StreamReading | None:
        """Return a reading once in each interval."""
        elapsed = now - self._start_time
        if elapsed < INTERVAL_SECONDS:
            return None
        share = min(1.0, self._blocked_seconds / elapsed)
        draw_fps = self._frame_count / (elapsed * (1 - share)) if share < FULLY_BLOCKED_SHARE else math.inf
        self._start_time, self._frame_count, self._blocked_seconds = now, 0, 0.0
        return StreamReading(share, draw_fps)
