"""Draws the newest view when it has changed, a frame is due and the link has room."""

import math
import time

from ...link.frame_buffer import MAX_FRAME_PIXELS
from ..package import Link, Picture, View
from ..types import CommandError, Message
from .desktop_redraw import DesktopRedrawBudget
from .draw_quality import DrawQuality
from .frame_window import FrameWindow
from .link_quality import JPEG_QUALITIES, LinkQuality
from .meter import StreamMeter, StreamReading
from .pose_wait import PoseWait
from .view_change import is_visibly_different

REST_DELAY_SECONDS = 0.5
RETRY_INTERVAL_SECONDS = 0.25
MAX_WAIT_SECONDS = 0.004


class Streamer:
    def __init__(self, picture: Picture, link: Link) -> None:
        self._picture = picture
        self._link = link
        self._config: Message = {}
        self._report: Message = {}
        self._window = FrameWindow()
        self._meter = StreamMeter()
        self._draw_quality = DrawQuality()
        self._link_quality = LinkQuality("medium")
        self._desktop_budget = DesktopRedrawBudget()
        self._pose_wait = PoseWait()
        self._drawn_view: View | None = None
        self._drawn_pose_time: float | None = None
        self._is_drawn_clean = False
        self._is_frame_waiting = False
        self._problem: str | None = None
        self._change_time = -math.inf
        self._due_time = 0.0
        self._has_drawn_moving_frame = False
        self._work_start_time = 0.0
        self._frame_seconds = 0.0
        """What the frame of the last tick took; 0 if it drew none."""

    @property
    def is_active(self) -> bool:
        is_settled = self._is_drawn_clean and self._is_resting(time.perf_counter())
        return bool(self._config) and self._problem is None and not is_settled

    def apply_config(self, message: Message) -> None:
        def has_changed(*names: str) -> bool:
            return any(message.get(name) != self._config.get(name) for name in names)

        if has_changed("streamFps", "maxWidth", "maxHeight", "shading"):
            self._draw_quality = DrawQuality()
            self._drawn_view = None
        if has_changed("streamQuality"):
            self._link_quality = LinkQuality(message["streamQuality"])
            self._drawn_view = None
        self._config = message

    def stop_stream(self) -> None:
        self._config, self._report = {}, {}
        self._window, self._meter = FrameWindow(), StreamMeter()
        self._has_drawn_moving_frame = self._is_frame_waiting = False
        self._picture.release()

    def acknowledge_frame(self, sequence: int, received_at: float) -> None:
        self._window.acknowledge_frame(sequence, received_at)

    def record_pose(self, received_at: float) -> None:
        self._pose_wait.record_pose(received_at)

    def begin_tick(self) -> float:
        """Measure the last tick, with the desktop redraw after it. Return how long to wait for a message."""
        now = time.perf_counter()
        self._desktop_budget.finish_redraw(now)
        self._frame_seconds = now - self._work_start_time if self._has_drawn_moving_frame else 0
        if self._has_drawn_moving_frame:
            self._has_drawn_moving_frame = False
            self._draw_quality.record_cost(self._frame_seconds, self._get_interval(), now)
        if self._is_frame_waiting:
            return min(MAX_WAIT_SECONDS, max(0, self._due_time - now, self._pose_wait.end_time - now))
        return MAX_WAIT_SECONDS

    def end_tick(self, work_start_time: float, has_redrawn_desktop: bool) -> None:
        self._work_start_time = work_start_time
        if has_redrawn_desktop:
            self._desktop_budget.start_redraw(time.perf_counter())

    def may_redraw_desktop(self) -> bool:
        """The desktop follows every frame while that keeps the rate, and otherwise its own budget."""
        is_every_frame = self.is_active and not self._draw_quality.is_fast
        return time.perf_counter() >= (self._due_time if is_every_frame else self._desktop_budget.due_time)

    def update_stream(self, view: View | None, pose_time: float | None) -> None:
        if not self._config:
            return
        now = time.perf_counter()
        self._meter.set_blocked(False, now)
        self._is_frame_waiting = False
        if view is None:
            self._problem, self._drawn_view = "There is no camera in the scene.", None
        else:
            self._update_picture(view, pose_time, now)
        if reading := self._meter.take_reading(now):
            self._link_quality.record_blocked_share(reading.blocked_share, now)
            self._send_report(reading)

    def _update_picture(self, view: View, pose_time: float | None, now: float) -> None:
        if self._drawn_view is None or is_visibly_different(view, self._drawn_view, self._config["maxWidth"]):
            self._change_time = now
        else:
            self._drawn_pose_time = pose_time  # The picture already shows this pose.
            if self._is_drawn_clean or not self._is_resting(now):
                return

        if self._frame_seconds:
            self._pose_wait.plan_wait(self._frame_seconds, 1 / self._config["captureFps"], now)
        if now < max(self._due_time, self._pose_wait.end_time):
            self._is_frame_waiting = True
        elif not self._window.has_room():
            self._meter.set_blocked(True, now)
        else:
            try:
                self._draw_frame(view, pose_time, now)
                self._problem = None
            except CommandError as error:
                self._problem, self._drawn_view = str(error), None
                self._due_time = now + RETRY_INTERVAL_SECONDS

    def _draw_frame(self, view: View, pose_time: float | None, now: float) -> None:
        # Half an interval of slack lets a pose that comes a little early be drawn at once.
        self._due_time = max(self._due_time, now - self._get_interval() / 2) + self._get_interval()
        is_moving = not self._is_resting(now)
        is_fast = is_moving and self._draw_quality.is_fast
        quality = self._link_quality.quality if is_moving else self._config["streamQuality"]
        size = full_size = self._compute_size(1.0)
        if is_moving and not self._config.get("fixedSize"):
            size = self._compute_size(
                min(self._link_quality.scale, self._draw_quality.get_scale(math.prod(size)))
            )

        pixels = self._picture.draw_view(view, size, self._resolve_shading()[0], is_fast)
        header = {
            "type": "frame",
            "seq": self._window.add_frame(now),
            "poseT": pose_time if pose_time != self._drawn_pose_time else None,
            "width": size[0],
            "height": size[1],
            "sceneFrame": view.frame,
        }
        self._link.send_frame(header, pixels, JPEG_QUALITIES[quality])
        self._meter.count_frame()
        is_full_quality = not is_fast and size == full_size and quality == self._config["streamQuality"]
        # An engine's first draw can be incomplete, so it never stays as the resting picture.
        self._is_drawn_clean = is_full_quality and self._drawn_view is not None
        self._drawn_view, self._drawn_pose_time = view, pose_time
        self._has_drawn_moving_frame = is_moving

    def _send_report(self, reading: StreamReading) -> None:
        shading, shading_notice = self._resolve_shading()
        report = {
            "type": "stream",
            "drawFps": round(min(reading.draw_fps, self._config["streamFps"])),
            "quality": self._link_quality.quality,
            "shading": shading,
        }
        if notice := self._problem or shading_notice:
            report["notice"] = notice
        if report != self._report:
            self._report = report
            self._link.send_message(report)

    def _compute_size(self, scale: float) -> tuple[int, int]:
        aspect = self._picture.get_aspect()
        width = min(
            self._config["maxWidth"], self._config["maxHeight"] * aspect, math.sqrt(MAX_FRAME_PIXELS * aspect)
        )
        width = max(1, round(width * scale))
        return width, max(1, min(round(width / aspect), self._config["maxHeight"], MAX_FRAME_PIXELS // width))

    def _resolve_shading(self) -> tuple[str, str | None]:
        return self._picture.resolve_shading(self._config.get("shading", "solid"))

    def _get_interval(self) -> float:
        return float(1 / self._config["streamFps"])

    def _is_resting(self, now: float) -> bool:
        return now - self._change_time > REST_DELAY_SECONDS
