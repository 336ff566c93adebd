import math
import socket
import threading
import time
from contextlib import suppress
from queue import SimpleQueue


class FaultProxy:
    """A loopback TCP proxy that delays, throttles, stalls and cuts."""

    def __init__(self, target_port):
        self.one_way_delay = 0.0
        self.bits_per_second = math.inf
        self.upstream_byte_count = 0
        self._cut_offset = math.inf
        self._stall = (math.inf, 0)
        self._target_port = target_port
        self._listener = socket.create_server(("127.0.0.1", 0))
        self.port = self._listener.getsockname()[1]
        self._start_thread(self._accept_connections)

    def __enter__(self):
        return self

    def __exit__(self, *_):
        self._listener.close()

    def cut_after(self, byte_count):
        """Close the link once this many more bytes have reached the plug-in."""
        self._cut_offset = self.upstream_byte_count + byte_count

    def stall_after(self, byte_count, seconds):
        self._stall = (self.upstream_byte_count + byte_count, seconds)

    def _start_thread(self, target, *args):
        threading.Thread(target=target, args=args, daemon=True).start()

    def _accept_connections(self):
        with suppress(OSError):
            while True:
                phone, _ = self._listener.accept()
                plugin = socket.create_connection(("127.0.0.1", self._target_port))
                for source, target in ((phone, plugin), (plugin, phone)):
                    target.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
                    chunks = SimpleQueue()
                    self._start_thread(self._read_chunks, source, chunks)
                    self._start_thread(self._write_chunks, target, chunks, target is plugin)

    def _read_chunks(self, source, chunks):
        busy_until = 0
        with suppress(OSError):
            while data := source.recv(65536):
                busy_until = max(busy_until, time.monotonic()) + len(data) * 8 / self.bits_per_second
                chunks.put((busy_until + self.one_way_delay, data))
        chunks.put(None)

    def _write_chunks(self, target, chunks, is_upstream):
        with suppress(OSError):
            for due_time, data in iter(chunks.get, None):
                time.sleep(max(0, due_time - time.monotonic()))
                if not is_upstream:
                    target.sendall(data)
                elif not self._forward_upstream(target, data):
                    break
            target.shutdown(socket.SHUT_WR)

    def _forward_upstream(self, target, data):
        stall_offset, stall_seconds = self._stall
        count = min(len(data), min(stall_offset, self._cut_offset) - self.upstream_byte_count)
        self.upstream_byte_count += count
        target.sendall(data[:count])
        if self.upstream_byte_count >= stall_offset:
            self._stall = (math.inf, 0)
            time.sleep(stall_seconds)
        if self.upstream_byte_count >= self._cut_offset:
            self._cut_offset = math.inf
            return False
        return count == len(data) or self._forward_upstream(target, data[count:])
