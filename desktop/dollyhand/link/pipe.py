"""The helper's end of the pipe to the 3D package."""

import asyncio
import time
from collections.abc import AsyncIterator
from contextlib import suppress
from multiprocessing.connection import Connection
from queue import SimpleQueue
from threading import Thread

from .messages import Message

BUSY_AFTER_SECONDS = 1.0


class PackagePipe:
    """Threads do the blocking reads and writes, so a frozen 3D package never stalls the socket."""

    def __init__(self, connection: Connection) -> None:
        self._connection = connection
        self._outgoing: SimpleQueue[Message] = SimpleQueue()
        self._last_command_time = time.monotonic()
        Thread(target=self._write_events, daemon=True).start()

    @property
    def is_package_busy(self) -> bool:
        return time.monotonic() - self._last_command_time > BUSY_AFTER_SECONDS

    def send_event(self, event: Message) -> None:
        self._outgoing.put(event)

    def send_log(self, text: str) -> None:
        self.send_event({"type": "log", "text": text})

    async def receive_commands(self) -> AsyncIterator[Message]:
        """Yield commands until the 3D package closes the pipe or dies."""
        loop = asyncio.get_running_loop()
        commands: asyncio.Queue[Message | None] = asyncio.Queue()

        def read_commands() -> None:
            with suppress(EOFError, OSError):
                while True:
                    loop.call_soon_threadsafe(commands.put_nowait, self._connection.recv())
            loop.call_soon_threadsafe(commands.put_nowait, None)

        Thread(target=read_commands, daemon=True).start()
        while command := await commands.get():
            self._last_command_time = time.monotonic()
            yield command

    def _write_events(self) -> None:
        with suppress(OSError):
            while True:
                self._connection.send(self._outgoing.get())
