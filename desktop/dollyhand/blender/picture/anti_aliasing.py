"""Turns viewport anti-aliasing off for a while. It is a preference, so the change must never be saved."""

import time
from collections.abc import Callable
from typing import ClassVar

import bpy

from ..context import get_window
from ..storage_paths import get_config_directory

AUTOSAVE_GAP_INTERVAL_SECONDS = 120
AUTOSAVE_GAP_SECONDS = 0.2


class QuitGuardOperator(bpy.types.Operator):
    """Restores anti-aliasing when Blender quits"""

    # Blender cancels modal operators before it saves preferences on quitting. No handler runs that early.
    bl_idname = "dollyhand.guard_quit"
    bl_label = "Dollyhand Stream"
    bl_options: ClassVar[set[str]] = {"INTERNAL"}

    on_quit: ClassVar[Callable[[], None] | None] = None
    is_running: ClassVar[bool] = False

    def invoke(self, context: bpy.types.Context, _event: bpy.types.Event) -> set[str]:
        QuitGuardOperator.is_running = True
        context.window_manager.modal_handler_add(self)
        return {"RUNNING_MODAL"}

    def modal(self, _context: bpy.types.Context, _event: bpy.types.Event) -> set[str]:
        QuitGuardOperator.is_running = QuitGuardOperator.on_quit is not None
        return {"PASS_THROUGH"} if QuitGuardOperator.is_running else {"CANCELLED", "PASS_THROUGH"}

    def cancel(self, _context: bpy.types.Context) -> None:
        QuitGuardOperator.is_running = False
        if QuitGuardOperator.on_quit is not None:
            QuitGuardOperator.on_quit()


class AntiAliasing:
    def __init__(self) -> None:
        self._original: str | None = None
        self._saved_time = 0.0
        self._guard_start_time = 0.0
        self._gap_end_time = 0.0

    def turn_off(self) -> None:
        now = time.monotonic()
        if self._original is not None:
            # Blender postpones auto-save while a modal operator runs, so the guard leaves it a gap.
            if now - self._guard_start_time > AUTOSAVE_GAP_INTERVAL_SECONDS or self._was_saved():
                self._gap_end_time = now + AUTOSAVE_GAP_SECONDS
                self.restore()
        elif now >= self._gap_end_time and bpy.context.preferences.system.viewport_aa != "OFF":
            self._original = bpy.context.preferences.system.viewport_aa
            self._saved_time, self._guard_start_time = _get_preferences_saved_time(), now
            QuitGuardOperator.on_quit = self.restore
            if not QuitGuardOperator.is_running:
                with bpy.context.temp_override(window=get_window()):
                    bpy.ops.dollyhand.guard_quit("INVOKE_DEFAULT")
            _write_preference("OFF")

    def restore(self) -> None:
        if self._original is None:
            return
        original, self._original = self._original, None
        QuitGuardOperator.on_quit = None
        # Any other value is one that the artist has chosen since.
        if bpy.context.preferences.system.viewport_aa == "OFF":
            _write_preference(original)
            if self._was_saved():
                bpy.ops.wm.save_userpref()

    def _was_saved(self) -> bool:
        return _get_preferences_saved_time() != self._saved_time


def _write_preference(value: str) -> None:
    preferences = bpy.context.preferences
    was_dirty = preferences.is_dirty
    preferences.system.viewport_aa = value
    preferences.is_dirty = was_dirty


def _get_preferences_saved_time() -> float:
    path = get_config_directory() / "userpref.blend"
    return path.stat().st_mtime if path.exists() else 0.0
