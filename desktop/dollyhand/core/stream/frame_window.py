"""Limits the frames in flight, so that a slow link or phone drops frames instead of falling behind."""

import math
from collections import deque

from ...link.frame_buffer import SLOT_COUNT

MIN_WINDOW = 2
MAX_WINDOW = SLOT_COUNT
RATE_WINDOW_SECONDS = 0.5
DELAY_ALLOWANCE_SECONDS = 0.05
"""Wi-Fi's round trip varies. Up to this much over the shortest one is not taken for congestion."""


class FrameWindow:
    def __init__(self) -> None:
        self._sequence = 0
        self._in_flight: deque[tuple[int, float]] = deque()
        self._acknowledgement_times: deque[float] = deque()
        self._min_round_trip = math.inf

    def has_room(self) -> bool:
        """Allow as many frames as fit in a round trip at the present rate, so that few queue."""
        if len(self._in_flight) < MIN_WINDOW:
            return True
        if not self._acknowledgement_times:
            return False
        rate = len(self._acknowledgement_times) / RATE_WINDOW_SECONDS
        return len(self._in_flight) < min(MAX_WINDOW, (self._min_round_trip + DELAY_ALLOWANCE_SECONDS) * rate)

    def add_frame(self, draw_start_time: float) -> int:
        """Return the frame's sequence number."""
        self._sequence += 1
        self._in_flight.append((self._sequence, draw_start_time))
        return self._sequence

    def acknowledge_frame(self, sequence: int, received_at: float) -> None:
        while self._in_flight and self._in_flight[0][0] <= sequence:
            self._min_round_trip = min(self._min_round_trip, received_at - self._in_flight.popleft()[1])
            self._acknowledgement_times.append(received_at)
        while (
            self._acknowledgement_times and self._acknowledgement_times[0] < received_at - RATE_WINDOW_SECONDS
        ):
            self._acknowledgement_times.popleft()
