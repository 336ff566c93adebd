"""The phone's values that an undo step may hold, so that an undo does not make them the resting ones."""

from collections import deque

from ...core.types import Channel
from .properties import PropertyValues

MAX_ENTRIES = 2000


class LiveValueHistory:
    def __init__(self) -> None:
        self._revision = 0
        self._entries: deque[tuple[PropertyValues, PropertyValues]] = deque(maxlen=MAX_ENTRIES)

    def record_values(self, revision: int, written: PropertyValues, base: PropertyValues) -> None:
        """An undo step comes with a change of the document, so only a new `revision` adds an entry."""
        if revision != self._revision and written != base:
            self._entries.appendleft((written, base))
        self._revision = revision

    def find_base(self, channel: Channel, values: tuple[float, ...]) -> tuple[float, ...] | None:
        """Return the base that `values` covered, if the phone wrote them."""
        bases = (
            base[channel] for written, base in self._entries if written[channel] == values != base[channel]
        )
        return next(bases, None)
