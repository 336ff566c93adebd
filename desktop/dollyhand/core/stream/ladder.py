"""A quality level that drops at once and climbs back with care."""

FIRST_PROBE_DELAY_SECONDS = 1.0


class QualityLadder:
    """Level 0 is the best. Each climb that fails doubles the wait before the next."""

    def __init__(self, max_probe_delay: float) -> None:
        self.level = 0
        self._max_probe_delay = max_probe_delay
        self._probe_delay = FIRST_PROBE_DELAY_SECONDS
        self._change_time = 0.0
        self._is_probing = False

    def step_down(self, now: float) -> None:
        if self._is_probing:
            self._probe_delay = min(self._max_probe_delay, self._probe_delay * 2)
        self.level += 1
        self._change_time, self._is_probing = now, False

    def try_step_up(self, now: float) -> bool:
        if self._is_probing and now - self._change_time >= FIRST_PROBE_DELAY_SECONDS:
            self._probe_delay, self._is_probing = FIRST_PROBE_DELAY_SECONDS, False
        if self.level == 0 or now - self._change_time < self._probe_delay:
            return False
        self.level -= 1
        self._change_time, self._is_probing = now, True
        return True
