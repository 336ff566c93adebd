"""Takes that no saved file holds yet: a header written here, beside the journal that the helper writes."""

import json
import logging
import time
from contextlib import suppress
from dataclasses import asdict, dataclass
from pathlib import Path

from .recorder import Recorder, TakeSetup
from .take import TakeInfo

logger = logging.getLogger("dollyhand")

FORMAT_VERSION = 1


@dataclass(frozen=True)
class RecoveryEntry:
    journal: str
    file_path: str
    recorded_at: float
    """Unix time."""
    setup: TakeSetup


class RecoveryStore:
    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self._entries: list[RecoveryEntry] | None = None
        self.saved_take_ids: set[str] = set()
        """The takes in the open file's last save."""

    def write_entry(self, journal: str, file_path: str, setup: TakeSetup) -> None:
        header = {"version": FORMAT_VERSION, "file_path": file_path, "recorded_at": time.time()}
        self._invalidate_cache()
        try:
            (self.directory / f"{journal}.json").write_text(json.dumps({**header, "setup": asdict(setup)}))
        except OSError as error:
            logger.warning("The take's recovery header could not be written: %s", error)

    def list_entries(self, file_path: str | None = None) -> list[RecoveryEntry]:
        """Return the entries of the file at `file_path`, or of every file, oldest first."""
        if self._entries is None:
            entries = filter(None, map(_read_entry, self.directory.glob("*.json")))
            self._entries = sorted(entries, key=lambda entry: entry.recorded_at)
        return [entry for entry in self._entries if file_path in (None, entry.file_path)]

    def replay_journal(self, entry: RecoveryEntry) -> tuple[Recorder, TakeInfo | None]:
        recorder = Recorder(entry.setup)
        stop_time = None
        path = self.directory / f"{entry.journal}.jsonl"
        # A journal that was cut off in mid-line is good up to there.
        with suppress(FileNotFoundError, json.JSONDecodeError), path.open("rb") as file:
            for message in map(json.loads, file):
                recorder.add_message(message)
                if message.get("takeId") == entry.setup.take_id:
                    stop_time = message["t"]
        return recorder, recorder.describe_take(stop_time)

    def discard_journal(self, journal: str) -> None:
        self._invalidate_cache()
        for path in self.directory.glob(f"{journal}.json*"):
            try:
                path.unlink()
            except OSError as error:
                logger.warning("A take journal could not be deleted: %s", error)

    def discard_takes(self, take_ids: set[str]) -> None:
        for entry in self.list_entries():
            if entry.setup.take_id in take_ids:
                self.discard_journal(entry.journal)

    def discard_saved_takes(self) -> None:
        """Call when the file closes. Until then an undo could still take a saved take out of it."""
        self.discard_takes(self.saved_take_ids)
        self.saved_take_ids = set()
        self._invalidate_cache()

    def _invalidate_cache(self) -> None:
        self._entries = None


def _read_entry(path: Path) -> RecoveryEntry | None:
    try:
        header = json.loads(path.read_bytes())
        if header["version"] != FORMAT_VERSION:
            return None
        return RecoveryEntry(
            path.stem, header["file_path"], header["recorded_at"], TakeSetup(**header["setup"])
        )
    except (OSError, ValueError, KeyError, TypeError) as error:
        logger.warning("The recovery header %s cannot be read: %s", path.name, error)
        return None
