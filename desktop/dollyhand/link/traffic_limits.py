"""Checks of a message against those before it: the rate and the order of timestamps."""

from .messages import InvalidMessageError, Message

MAX_MESSAGES_PER_SECOND = 1000
MAX_BURST_MESSAGES = 4000
MAX_TIME_JUMP_SECONDS = 2 * 3600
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
    def __init__(self) -> None:
        self._latest: dict[str, tuple[float, float]] = {}
        """The `t` and the arrival time of the latest sample of each type."""

    def check_message(self, message: Message, now: float) -> None:
        message_type = message["type"]
        if message_type == "record" and message["action"] == "start":
            self._latest = dict.fromkeys(SAMPLE_TYPES, (message["t"] - MAX_SAMPLE_AGE_SECONDS, now))
        if message_type not in SAMPLE_TYPES:
            return
        t = message["t"]
        latest_t, arrival_time = self._latest.get(message_type, (t, now))
        if t < latest_t:
            raise InvalidMessageError("time-order", f"{message_type}.t went back from {latest_t} to {t}.")
        if t - latest_t > now - arrival_time + MAX_TIME_JUMP_SECONDS:
            raise InvalidMessageError("time-order", f"{message_type}.t jumped from {latest_t} to {t}.")
        self._latest[message_type] = (t, now)
