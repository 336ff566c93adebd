"""One running helper, as the 3D package sees it."""

import json
import os
import secrets
import shutil
import signal
import subprocess
import sys
import tempfile
from contextlib import ExitStack
from dataclasses import asdict, replace
from multiprocessing.connection import Client
from pathlib import Path

from .frame_buffer import FrameBuffer
from .settings import HelperSettings

ADDON_DIRECTORY = Path(__file__).parent.parent
EXIT_TIMEOUT_SECONDS = 3


class HelperProcess:
    def __init__(self, settings: HelperSettings) -> None:
        """Start the helper and connect to it. Raises OSError if that fails."""
        if hasattr(signal, "SIGPIPE"):
            # Python ignores this signal unless it is embedded. A write to a dead helper would be fatal.
            signal.signal(signal.SIGPIPE, signal.SIG_IGN)
        with ExitStack() as resources:
            work_directory = tempfile.mkdtemp(prefix="dollyhand-")
            resources.callback(shutil.rmtree, work_directory, ignore_errors=True)
            settings = replace(settings, work_directory=work_directory, pipe_key=secrets.token_hex(32))

            process = _spawn_process()
            resources.callback(_wait_for_exit, process)
            self.frame_buffer = FrameBuffer(Path(work_directory))
            resources.callback(self.frame_buffer.close)
            address = _exchange_settings(process, settings)
            self.connection = resources.enter_context(Client(address, authkey=settings.pipe_key.encode()))
            self._resources = resources.pop_all()

    def close(self) -> None:
        """Close the pipe, which makes the helper exit, and wait for that."""
        self._resources.close()


def _spawn_process() -> "subprocess.Popen[bytes]":
    # The bundled libraries are on the helper's path alone, so they cannot clash with another add-on's.
    return subprocess.Popen(
        [sys.executable, "-B", "-m", "link"],
        cwd=ADDON_DIRECTORY,
        env={**os.environ, "PYTHONPATH": str(ADDON_DIRECTORY / "vendor")},
        stdin=subprocess.PIPE,
        stdout=subprocess.PIPE,
        start_new_session=True,
        creationflags=getattr(subprocess, "CREATE_NO_WINDOW", 0),
    )


def _exchange_settings(process: "subprocess.Popen[bytes]", settings: HelperSettings) -> str:
    assert process.stdin and process.stdout
    with process.stdin:
        process.stdin.write(json.dumps(asdict(settings)).encode() + b"\n")
    with process.stdout:
        line = process.stdout.readline()
    if not line:
        raise OSError(f"{sys.executable} exited with status {process.wait()}")
    return str(json.loads(line))


def _wait_for_exit(process: "subprocess.Popen[bytes]") -> None:
    try:
        process.wait(EXIT_TIMEOUT_SECONDS)
    except subprocess.TimeoutExpired:
        process.kill()
        process.wait()
