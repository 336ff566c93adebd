"""Types shared by both sides of the pipe between the 3D package and the helper.

Events from the helper: `status`, `failed`, `log`, `connected`, `disconnected` and `message`.
Commands to the helper: `alive`, `send`, `frame`, `approve` and `revoke`.
"""

from typing import Any

Message = dict[str, Any]

PROTOCOL_VERSION = 1


class InvalidMessageError(Exception):
    """A message from the phone was refused. The text is fit to show."""

    def __init__(self, code: str, text: str) -> None:
        super().__init__(text)
        self.code = code
