"""A short log for the artist to copy. No key is ever logged."""

import logging
import platform
from collections import deque

import bpy

MAX_LINES = 200


class DiagnosticLog(logging.Handler):
    def __init__(self) -> None:
        super().__init__()
        self.setFormatter(logging.Formatter("%(asctime)s %(message)s", "%H:%M:%S"))
        self._lines: deque[str] = deque(maxlen=MAX_LINES)

    def emit(self, record: logging.LogRecord) -> None:
        self._lines.append(self.format(record))
        if record.levelno >= logging.WARNING:
            print(f"Dollyhand: {self._lines[-1]}", flush=True)

    def build_report(self) -> str:
        return "\n".join(
            [f"Dollyhand in Blender {bpy.app.version_string} on {platform.platform()}", *self._lines]
        )
