"""The traffic of one welcomed phone."""

import asyncio
import itertools
import json
import time
from contextlib import suppress

from websockets.asyncio.server import ServerConnection
from websockets.exceptions import ConnectionClosed

from .handshake import Phone
from .journal import TakeJournals
from .messages import InvalidMessageError, Message
from .pipe import PackagePipe
from .traffic_limits import MAX_MESSAGES_PER_SECOND, RateLimit, TimestampOrder
from .validation import MessageValidator, parse_message

SILENCE_TIMEOUT_SECONDS = 3
MAX_QUEUED_MESSAGES = 10_000

_connection_ids = itertools.count(1)


class PhoneConnection:
    def __init__(
        self,
        websocket: ServerConnection,
        phone: Phone,
        pipe: PackagePipe,
        validator: MessageValidator,
        journals: TakeJournals,
    ) -> None:
        self.id = next(_connection_ids)
        self.phone = phone
        self._websocket = websocket
        self._pipe = pipe
        self._validator = validator
        self._journals = journals
        self._outgoing: asyncio.Queue[str | bytes] = asyncio.Queue()
        self._receive_time = time.perf_counter()
        self._rate_limit = RateLimit(self._receive_time)
        self._rate_error_time = 0.0
        self._timestamp_order = TimestampOrder(refuse=lambda text: self._send_error("time-order", text))
        self._deferred_pose: Message | None = None
        self._is_open = True

    async def run(self) -> None:
        """Relay messages until the socket closes."""
        self._pipe.send_event({"type": "connected", "connectionId": self.id, "phoneId": self.phone.id})
        tasks = [asyncio.create_task(self._write_messages()), asyncio.create_task(self._watch_silence())]
        try:
            with suppress(ConnectionClosed):
                async for data in self._websocket:
                    if self._is_open:
                        self._receive_data(data)
        finally:
            for task in tasks:
                task.cancel()
            self.disconnect("the socket closed")

    def send_message(self, message: Message) -> None:
        if message["type"] in ("take", "error") and "takeId" in message:
            self._journals.close_journal(message["takeId"])
        self._outgoing.put_nowait(json.dumps(message))
        if self._outgoing.qsize() > MAX_QUEUED_MESSAGES:
            self.disconnect("it stopped reading")

    def send_frame(self, header: Message, jpeg: bytes) -> None:
        self.send_message(header)
        self._outgoing.put_nowait(jpeg)

    def forward_deferred_pose(self) -> None:
        if self._deferred_pose is not None:
            self._pipe.send_event(self._deferred_pose)
            self._deferred_pose = None

    def disconnect(self, reason: str) -> None:
        if not self._is_open:
            return
        self._is_open = False
        self._deferred_pose = None
        self._journals.close()
        self._websocket.transport.abort()
        self._pipe.send_log(f"{self.phone.name} disconnected: {reason}")
        self._pipe.send_event({"type": "disconnected"})

    def _receive_data(self, data: str | bytes) -> None:
        now = self._receive_time = time.perf_counter()
        if not self._rate_limit.admit_message(now):
            if now - self._rate_error_time > 1:
                self._rate_error_time = now
                self._send_error(
                    "rate-limit", f"Over {MAX_MESSAGES_PER_SECOND} messages a second; some were dropped."
                )
            return
        try:
            message = self._validator.validate_message(parse_message(data))
        except InvalidMessageError as error:
            self._send_error(error.code, str(error))
            return
        for admitted in self._timestamp_order.admit_messages(message, now):
            self._journals.record_message(admitted)
            self._route_message(admitted, now)

    def _route_message(self, message: Message, now: float) -> None:
        # `perf_counter` is system-wide, so the 3D package can compare `receivedAt` with its own clock.
        event = {"type": "message", "message": message, "receivedAt": now}
        is_busy = self._pipe.is_package_busy
        if message["type"] == "heartbeat":
            self.send_message({**message, "busy": True} if is_busy else message)
            if self._journals.is_recording:
                self._pipe.send_event(event)
        elif message["type"] == "pose" and is_busy and not self._journals.is_recording:
            self._deferred_pose = event  # Outside a take only the newest pose matters.
        else:
            self.forward_deferred_pose()
            self._pipe.send_event(event)

    def _send_error(self, code: str, text: str) -> None:
        self.send_message({"type": "error", "code": code, "message": text})

    async def _write_messages(self) -> None:
        with suppress(ConnectionClosed):
            while True:
                await self._websocket.send(await self._outgoing.get())

    async def _watch_silence(self) -> None:
        while (remaining := self._receive_time + SILENCE_TIMEOUT_SECONDS - time.perf_counter()) > 0:
            await asyncio.sleep(remaining)
        self.disconnect(f"no message for {SILENCE_TIMEOUT_SECONDS} s")
