"""Writes a take's messages to disk as they arrive, so that they outlive a frozen or killed 3D package."""

import json
import uuid
from collections.abc import Callable
from pathlib import Path
from typing import BinaryIO

from .messages import Message
from .traffic_limits import SAMPLE_TYPES


class TakeJournals:
    """One file for each `record start`. A refused start leaves the file of the running take untouched."""

    def __init__(self, directory: Path, log: Callable[[str], None]) -> None:
        self._directory = directory
        self._log = log
        self._files: dict[str, BinaryIO | None] = {}

    @property
    def is_recording(self) -> bool:
        return bool(self._files)

    def record_message(self, message: Message) -> None:
        """Append `message` to the open journals. A `record start` gets its journal's name as `journal`."""
        is_record = message["type"] == "record"
        try:
            if is_record and message["action"] == "start":
                message["journal"] = uuid.uuid4().hex
                self._open_journal(message["takeId"], message["journal"])
            elif is_record or message["type"] in SAMPLE_TYPES:
                for file in filter(None, self._files.values()):
                    file.write(json.dumps(message).encode() + b"\n")
        except OSError as error:
            # A full disk costs only the recovery copy; the take itself goes on.
            self._log(f"The take journal could not be written: {error}")
            self._files = dict.fromkeys(self._files)
        if is_record and message["action"] == "stop":
            self.close_journal(message["takeId"])

    def close_journal(self, take_id: str) -> None:
        if file := self._files.pop(take_id, None):
            file.close()

    def close(self) -> None:
        for take_id in list(self._files):
            self.close_journal(take_id)

    def _open_journal(self, take_id: str, name: str) -> None:
        if take_id not in self._files:
            self._files[take_id] = None
            self._directory.mkdir(parents=True, exist_ok=True)
            self._files[take_id] = (self._directory / f"{name}.jsonl").open("wb", buffering=0)
