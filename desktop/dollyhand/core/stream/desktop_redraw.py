"""Rations redraws of the 3D package's own window, which can cost several streamed frames each."""

TIME_SHARE = 0.1
MIN_INTERVAL_SECONDS = 0.05
MAX_INTERVAL_SECONDS = 1.0


class DesktopRedrawBudget:
    def __init__(self) -> None:
        self.due_time = 0.0
        self._start_time: float | None = None

    def start_redraw(self, now: float) -> None:
        self._start_time = now

    def finish_redraw(self, now: float) -> None:
        if self._start_time is not None:
            interval = (now - self._start_time) / TIME_SHARE
            self.due_time = now + min(MAX_INTERVAL_SECONDS, max(MIN_INTERVAL_SECONDS, interval))
            self._start_time = None
