"""Entry point of the helper. It reads its settings from stdin and prints the address of its pipe."""

import json
import shutil
import sys
from multiprocessing.connection import Listener

from .settings import HelperSettings


def run_helper() -> None:
    settings = HelperSettings(**json.loads(sys.stdin.readline()))
    with Listener(authkey=settings.pipe_key.encode()) as listener:
        print(json.dumps(listener.address), flush=True)
        connection = listener.accept()

    try:
        # The 3D package blocks until the pipe is connected, so the slow imports come after that.
        from .server import run_server

        run_server(settings, connection)
    finally:
        shutil.rmtree(settings.work_directory, ignore_errors=True)


run_helper()
