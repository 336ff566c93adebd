"""What the helper is started with."""

from dataclasses import dataclass

DEFAULT_PORT = 8765


@dataclass(frozen=True)
class HelperSettings:
    software: str
    pairings_path: str
    journal_directory: str
    address: str = ""
    """The interface to listen on; empty for all of them."""
    port: int = DEFAULT_PORT
    work_directory: str = ""
    """Temporary directory of one helper process. `HelperProcess` fills in this and `pipe_key`."""
    pipe_key: str = ""
