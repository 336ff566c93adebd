"""Lowers the JPEG quality, then the size, while frames wait for the link."""

from .ladder import QualityLadder

JPEG_QUALITIES = {"high": 80, "medium": 60, "low": 40}
STEPS = (("high", 1.0), ("medium", 1.0), ("low", 1.0), ("low", 0.75), ("low", 0.5))
CONGESTED_SHARE = 0.3
CLEAR_SHARE = 0.1
MAX_PROBE_DELAY_SECONDS = 8


class LinkQuality:
    def __init__(self, chosen_quality: str) -> None:
        self._steps = STEPS[STEPS.index((chosen_quality, 1.0)) :]
        self._ladder = QualityLadder(MAX_PROBE_DELAY_SECONDS)

    @property
    def quality(self) -> str:
        return self._steps[self._ladder.level][0]

    @property
    def scale(self) -> float:
        return self._steps[self._ladder.level][1]

    def record_blocked_share(self, share: float, now: float) -> None:
        """Take in the share of recent time in which a frame was due but the window was full."""
        if share > CONGESTED_SHARE and self._ladder.level < len(self._steps) - 1:
            self._ladder.step_down(now)
        elif share < CLEAR_SHARE:
            self._ladder.try_step_up(now)
