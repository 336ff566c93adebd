"""Keeps a helper running, and is the 3D package's only way to the phone."""

import logging
import time
from collections import deque
from dataclasses import dataclass, field, replace

from .frame_buffer import Pixels
from .messages import Message
from .process import HelperProcess
from .settings import HelperSettings
from .system_packages import describe_missing_packages

logger = logging.getLogger("dollyhand")

ALIVE_INTERVAL_SECONDS = 0.25
MAX_STARTS = 5
START_WINDOW_SECONDS = 10


@dataclass(frozen=True)
class LinkStatus:
    pairing_url: str = ""
    qr_matrix: list[list[int]] = field(default_factory=list)
    addresses: list[str] = field(default_factory=list)
    port: int = 0
    phone_name: str | None = None
    approval: Message | None = None
    """`phoneName` and `code` of a phone that waits for the artist's answer."""
    failure: str = ""


class LinkSupervisor:
    def __init__(self, settings: HelperSettings) -> None:
        self.status = LinkStatus()
        self._settings = settings
        self._helper: HelperProcess | None = None
        self._start_times: deque[float] = deque(maxlen=MAX_STARTS)
        self._alive_time = 0.0
        self._connection_id = 0

    @property
    def is_running(self) -> bool:
        return self._helper is not None

    def start_listening(self, address: str, port: int) -> None:
        """Return once `status` has the pairing code or the failure."""
        self.status = LinkStatus(failure=describe_missing_packages())
        self._settings = replace(self._settings, address=address, port=port)
        self._start_times.clear()
        if not self.status.failure:
            self._start_helper()
        deadline = time.monotonic() + START_WINDOW_SECONDS
        while self.is_running and not self.status.pairing_url and time.monotonic() < deadline:
            self.poll_events(ALIVE_INTERVAL_SECONDS)

    def stop_listening(self) -> None:
        self._close_helper()
        self.status = LinkStatus()

    def poll_events(self, timeout: float) -> list[Message]:
        """Return the `connected`, `disconnected` and `message` events, waiting up to `timeout` s for one."""
        if self._helper is None:
            return []
        if self.status.phone_name and time.perf_counter() - self._alive_time > ALIVE_INTERVAL_SECONDS:
            self._alive_time = time.perf_counter()
            self._send_command({"type": "alive"})

        events: list[Message] = []
        try:
            while self._helper.connection.poll(timeout):
                timeout = 0
                event = self._helper.connection.recv()
                if not self._consume_event(event):
                    events.append(event)
                if event["type"] == "disconnected":
                    break  # Replies to the events so far must not go to the next connection.
        except (EOFError, OSError):
            events.append({"type": "disconnected"})
            self._restart_helper()
        return events

    def send_message(self, message: Message) -> None:
        self._send_command({"type": "send", "connectionId": self._connection_id, "message": message})

    def send_frame(self, header: Message, pixels: Pixels, jpeg_quality: int) -> None:
        if self._helper is not None:
            self._helper.frame_buffer.get_slot(header["seq"], header["width"], header["height"])[:] = pixels
            self._send_command(
                {
                    "type": "frame",
                    "connectionId": self._connection_id,
                    "message": header,
                    "quality": jpeg_quality,
                }
            )

    def answer_approval(self, code: str, is_allowed: bool) -> None:
        self._send_command({"type": "approve", "code": code, "allowed": is_allowed})

    def disconnect_phone(self, phone_id: str) -> None:
        self._send_command({"type": "revoke", "phoneId": phone_id})

    def _close_helper(self) -> None:
        if self._helper is not None:
            self._helper.close()
            self._helper = None

    def _consume_event(self, event: Message) -> bool:
        if event["type"] == "status":
            self.status = LinkStatus(**event["status"])
            self._settings = replace(self._settings, port=self.status.port)
        elif event["type"] == "failed":
            self._report_failure(event["text"])
        elif event["type"] == "log":
            logger.info("%s", event["text"])
        else:
            self._connection_id = event.get("connectionId", self._connection_id)
            return False
        return True

    def _send_command(self, command: Message) -> None:
        if self._helper is None:
            return
        try:
            self._helper.connection.send(command)
        except OSError as error:
            # The next poll sees the closed pipe and restarts the helper.
            logger.info("Command %s did not reach the helper: %s", command["type"], error)

    def _start_helper(self) -> None:
        self._start_times.append(time.monotonic())
        try:
            self._helper = HelperProcess(self._settings)
        except (EOFError, OSError) as error:
            self._report_failure(f"The helper process could not start: {error}")

    def _restart_helper(self) -> None:
        self._close_helper()
        if self.status.failure:
            return
        if (
            len(self._start_times) == MAX_STARTS
            and time.monotonic() - self._start_times[0] < START_WINDOW_SECONDS
        ):
            self._report_failure("The helper process keeps stopping. Blender's console has its error.")
            return
        logger.info("The helper process exited; restarting it")
        self.status = LinkStatus()
        self._start_helper()

    def _report_failure(self, text: str) -> None:
        logger.warning("%s", text)
        self.status = LinkStatus(failure=text)
