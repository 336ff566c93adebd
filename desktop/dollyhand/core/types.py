"""The values that the core and a 3D package exchange."""

from typing import Any, Literal, get_args

import numpy as np
from numpy.typing import NDArray

Array = NDArray[np.float64]
Message = dict[str, Any]
Channel = Literal["position", "rotation", "focal", "focus"]
KeyPolicy = Literal["replaceRange", "offsetExisting", "newLayerCamera"]

CameraValues = dict[Channel, Array]
"""A camera's channels in its parent's space, for one frame or with one row a frame.

position: x, y, z. rotation: a quaternion x, y, z, w. focal: millimetres. focus: distance, f-stop.
"""

CHANNELS: tuple[Channel, ...] = get_args(Channel)
TRANSFORM_CHANNELS: tuple[Channel, ...] = ("position", "rotation")
LENS_CHANNELS: tuple[Channel, ...] = ("focal", "focus")


class CommandError(Exception):
    """A command was refused. The text is fit to show."""

    def __init__(self, code: str, text: str) -> None:
        super().__init__(text)
        self.code = code

    def build_message(self, take_id: str | None = None) -> Message:
        message = {"type": "error", "code": self.code, "message": str(self)}
        return {**message, "takeId": take_id} if take_id else message
