"""This desktop's identity and the keys of its paired phones, in a file that only the user can read."""

import json
import tempfile
import uuid
from dataclasses import asdict, dataclass
from pathlib import Path

FORMAT_VERSION = 1


class PairingStoreError(Exception):
    """The file cannot be read. It is never overwritten in that state. The text is fit to show."""


@dataclass(frozen=True)
class PairedPhone:
    name: str
    key: str
    paired_at: float
    """Unix time."""


@dataclass(frozen=True)
class Pairings:
    desktop_id: str
    phones: dict[str, PairedPhone]


class PairingStore:
    """Every call reads the file again, because several Blenders share it."""

    def __init__(self, path: Path) -> None:
        self._path = path

    def read_pairings(self) -> Pairings:
        if not self._path.exists():
            self._write_pairings(Pairings(uuid.uuid4().hex[:16], {}))
        try:
            document = json.loads(self._path.read_bytes())
            if document["version"] != FORMAT_VERSION:
                raise PairingStoreError(f"A newer Dollyhand wrote {self._path}. Update the add-on.")
            phones = {phone_id: PairedPhone(**phone) for phone_id, phone in document["phones"].items()}
            return Pairings(document["desktop_id"], phones)
        except (OSError, ValueError, KeyError, TypeError, AttributeError) as error:
            raise PairingStoreError(f"{self._path} cannot be read. Delete it, then pair again.") from error

    def add_phone(self, phone_id: str, phone: PairedPhone) -> None:
        pairings = self.read_pairings()
        pairings.phones[phone_id] = phone
        self._write_pairings(pairings)

    def remove_phone(self, phone_id: str) -> None:
        pairings = self.read_pairings()
        pairings.phones.pop(phone_id, None)
        self._write_pairings(pairings)

    def _write_pairings(self, pairings: Pairings) -> None:
        self._path.parent.mkdir(parents=True, exist_ok=True)
        # A temporary file has mode 0600 from the start, and replacing with it is atomic.
        with tempfile.NamedTemporaryFile("w", dir=self._path.parent, delete=False) as file:
            json.dump({"version": FORMAT_VERSION, **asdict(pairings)}, file)
        Path(file.name).replace(self._path)
