"""Keeps Blender's event loop from sleeping its 5 ms between ticks."""

import bpy

from .context import get_window

TIMER_STEP_SECONDS = 0.001


class EventLoopWaker:
    def __init__(self) -> None:
        self._timer: bpy.types.Timer | None = None
        self._window_pointer = 0

    def set_enabled(self, is_enabled: bool) -> None:
        if self._timer is None and not is_enabled:
            return
        window_manager = bpy.data.window_managers[0]
        if all(window.as_pointer() != self._window_pointer for window in window_manager.windows):
            self._timer = None  # Blender freed it with its window.
        if is_enabled and self._timer is None:
            self._window_pointer = get_window().as_pointer()
            self._timer = window_manager.event_timer_add(TIMER_STEP_SECONDS, window=get_window())
        elif not is_enabled and self._timer is not None:
            window_manager.event_timer_remove(self._timer)
            self._timer = None
