"""A ring of RGBA frames in a memory-mapped file that both processes open."""

import mmap
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

Pixels = NDArray[np.uint8]
"""Shape (height, width, 4), top row first."""

MAX_FRAME_PIXELS = 1920 * 1080
SLOT_COUNT = 6
SLOT_BYTES = MAX_FRAME_PIXELS * 4


class FrameBuffer:
    def __init__(self, directory: Path) -> None:
        path = directory / "frames"
        if not path.exists():
            with path.open("wb") as new_file:
                new_file.truncate(SLOT_COUNT * SLOT_BYTES)
        with path.open("r+b") as file:
            self._memory = mmap.mmap(file.fileno(), 0)

    def get_slot(self, sequence: int, width: int, height: int) -> Pixels:
        """Return a view of the frame's memory. The view must be dropped before `close`."""
        offset = sequence % SLOT_COUNT * SLOT_BYTES
        return np.frombuffer(self._memory, np.uint8, width * height * 4, offset).reshape(height, width, 4)

    def close(self) -> None:
        self._memory.close()
