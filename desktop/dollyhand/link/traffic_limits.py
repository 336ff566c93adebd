"""Checks of a message against those before it: the rate and the order of timestamps."""

import math
from collections.abc import Callable

from .messages import Message

MAX_MESSAGES_PER_SECOND = 1000
MAX_BURST_MESSAGES = 4000
MAX_TIME_JUMP_SECONDS = 2 * 3600
LEAP_SECONDS = 5
LEAP_TIMEOUT_SECONDS = 0.25
SAMPLE_TYPES = ("pose", "focal", "focus", "hold")
MAX_SAMPLE_AGE_SECONDS = 1.0
"""A tracker stamps a sample when it is measured, which can be before the Record that overtakes it."""


class RateLimit:
    """A token bucket, deep enough for the burst that follows a stalled network."""

    def __init__(self, now: float) -> None:
        self._tokens = float(MAX_BURST_MESSAGES)
        self._time = now

    def admit_message(self, now: float) -> bool:
        self._tokens = min(MAX_BURST_MESSAGES, self._tokens + (now - self._time) * MAX_MESSAGES_PER_SECOND)
        self._time = now
        if self._tokens < 1:
            return False
        self._tokens -= 1
        return True


class TimestampOrder:
    """Refuses samples whose `t` goes back, or that leap ahead of the ones around them."""

    def __init__(self, refuse: Callable[[str], None]) -> None:
        self._refuse = refuse
        self._latest: dict[str, tuple[float, float]] = {}
        """The `t` and the arrival time of the latest sample of each type."""
        self._leap: tuple[Message, float] | None = None
        """A sample that leapt ahead, with its arrival time. What follows it decides whether it counts."""

    def admit_messages(self, message: Message, now: float) -> list[Message]:
        """Return the messages to act on, in order, now that `message` has arrived."""
        admitted = self._resolve_leap(message, now)
        message_type = message["type"]
        if message_type == "record" and message["action"] == "start":
            self._latest = dict.fromkeys(SAMPLE_TYPES, (message["t"] - MAX_SAMPLE_AGE_SECONDS, now))
        if message_type not in SAMPLE_TYPES:
            return [*admitted, message]

        t = message["t"]
        latest_t, arrival_time = self._latest.get(message_type, (t, now))
        lead = (t - latest_t) - (now - arrival_time)
        if t < latest_t:
            self._refuse(f"{message_type}.t went back from {latest_t} to {t}.")
        elif lead > MAX_TIME_JUMP_SECONDS:
            self._refuse(f"{message_type}.t jumped from {latest_t} to {t}.")
        elif lead > LEAP_SECONDS:
            self._leap = (message, now)
        else:
            self._latest[message_type] = (t, now)
            admitted.append(message)
        return admitted

    def _resolve_leap(self, message: Message, now: float) -> list[Message]:
        if self._leap is None:
            return []
        leap, arrival_time = self._leap
        is_behind = message.get("t", -math.inf) < leap["t"]
        if is_behind and message["type"] in (leap["type"], "record"):
            self._leap = None
            self._refuse(f"{leap['type']}.t jumped to {leap['t']} and back.")
        elif not is_behind or now - arrival_time > LEAP_TIMEOUT_SECONDS:
            self._leap = None
            self._latest[leap["type"]] = (leap["t"], arrival_time)
            return [leap]
        return []
