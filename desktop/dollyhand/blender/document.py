"""The open .blend file: its changes and its undo history."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import bpy

from .context import get_scene, get_view_layer, get_window


class BlenderDocument:
    def __init__(self) -> None:
        self.revision = 0
        self.undo_count = 0
        self._is_own_change = False
        self._shown_layer = ("", "")
        self._stamp_before_save: tuple[Path, int] | None = None

    def get_path(self) -> str:
        return str(bpy.data.filepath)

    def evaluate_scene(self) -> int:
        view_layer = get_view_layer()
        view_layer.update()
        shown_layer = (get_scene().name_full, view_layer.name)
        if shown_layer != self._shown_layer:
            self._shown_layer = shown_layer
            self.record_change()
        return self.revision

    def push_undo_step(self, name: str) -> None:
        with bpy.context.temp_override(window=get_window()):
            bpy.ops.ed.undo_push(message=f"Dollyhand: {name}")
        self.record_change()

    def is_undo_history_idle(self) -> bool:
        # In the edit modes a step holds only the edited data, so it would not cover the camera.
        active_object = get_view_layer().objects.active
        is_editing = active_object is not None and active_object.mode not in ("OBJECT", "POSE")
        with bpy.context.temp_override(window=get_window()):
            # A new step would discard what can be redone.
            return not is_editing and not bpy.ops.ed.redo.poll()

    def record_change(self) -> None:
        if not self._is_own_change:
            self.revision += 1

    def record_undo(self) -> None:
        self.undo_count += 1
        self.record_change()

    def record_save_start(self) -> None:
        self._stamp_before_save = self._read_file_stamp()

    def was_written_by_save(self) -> bool:
        """Save Copy and Save Startup File run the save handlers too, but leave the open file unsaved."""
        return self._read_file_stamp() != self._stamp_before_save

    @contextmanager
    def ignore_changes(self) -> Iterator[None]:
        """Keep `revision` as it is for writes that the picture already shows."""
        get_view_layer().update()
        self._is_own_change = True
        try:
            yield
            get_view_layer().update()
        finally:
            self._is_own_change = False

    def _read_file_stamp(self) -> tuple[Path, int] | None:
        path = Path(self.get_path())
        return (path, path.stat().st_mtime_ns) if path.is_file() else None
