"""Gives up anti-aliasing and desktop redraws, then size, while drawing cannot keep the chosen rate."""

import statistics

from .ladder import QualityLadder

SCALES = (1.0, 1.0, 0.75, 0.5)
"""By level. From level 1 on, drawing is fast."""
MIN_PIXELS = 640 * 360
FULL_QUALITY_SAMPLE_COUNT = 3
FAST_SAMPLE_COUNT = 9
OVER_BUDGET_RATIO = 1.1
FAR_OVER_BUDGET_RATIO = 4
HEADROOM_RATIO = 0.5
MIN_SIZE_GAIN = 0.1
MAX_PROBE_DELAY_SECONDS = 60


class DrawQuality:
    def __init__(self) -> None:
        self._ladder = QualityLadder(MAX_PROBE_DELAY_SECONDS)
        self._lowest_level = len(SCALES) - 1
        self._costs: list[float] = []
        self._larger_size_cost: float | None = None

    @property
    def is_fast(self) -> bool:
        return self._ladder.level > 0

    def get_scale(self, full_pixel_count: int) -> float:
        return min(1.0, max(SCALES[self._ladder.level], float((MIN_PIXELS / full_pixel_count) ** 0.5)))

    def record_cost(self, seconds: float, budget_seconds: float, now: float) -> None:
        """Take in the time that one frame took, with the desktop redraw that it caused."""
        self._costs.append(seconds)
        full_quality_count = (
            1 if seconds > budget_seconds * FAR_OVER_BUDGET_RATIO else FULL_QUALITY_SAMPLE_COUNT
        )
        if len(self._costs) < (FAST_SAMPLE_COUNT if self.is_fast else full_quality_count):
            return
        cost = statistics.median(self._costs)
        self._costs.clear()
        larger_size_cost, self._larger_size_cost = self._larger_size_cost, None
        if larger_size_cost is not None and cost > larger_size_cost * (1 - MIN_SIZE_GAIN):
            # The time goes on geometry and not on pixels, so a smaller picture gains nothing.
            self._lowest_level = self._ladder.level = self._ladder.level - 1
        elif cost > budget_seconds * OVER_BUDGET_RATIO and self._ladder.level < self._lowest_level:
            self._larger_size_cost = cost if self.is_fast else None
            self._ladder.step_down(now)
        elif cost < budget_seconds * HEADROOM_RATIO:
            self._ladder.try_step_up(now)
