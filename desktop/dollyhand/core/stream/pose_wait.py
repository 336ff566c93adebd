"""Holds a frame back for a pose that is about to arrive, so that it shows a fresh one."""

TIME_SHARE = 0.06
"""The most of the frame rate that is given up for this."""
MAX_INTERVAL_SHARE = 0.5
LATE_POSE_SECONDS = 0.001


class PoseWait:
    def __init__(self) -> None:
        self.end_time = 0.0
        self._pose_time = 0.0
        self._allowance = 0.0

    def record_pose(self, received_at: float) -> None:
        self._pose_time, self.end_time = received_at, 0.0

    def plan_wait(self, frame_seconds: float, pose_interval: float, now: float) -> None:
        """Decide, just after a frame, whether the next one waits."""
        self._allowance = min(
            pose_interval * MAX_INTERVAL_SHARE, self._allowance + frame_seconds * TIME_SHARE
        )
        remaining = self._pose_time + pose_interval - now
        if 0 < remaining <= self._allowance:
            self._allowance -= remaining
            self.end_time = now + remaining + LATE_POSE_SECONDS
