import os
import subprocess
import sys
from contextlib import contextmanager


@contextmanager
def open_virtual_display():
    """On Linux, point DISPLAY at a private Xvfb. Elsewhere Blender opens a real window."""
    if sys.platform != "linux":
        yield
        return
    command = ["Xvfb", "-displayfd", "1", "-screen", "0", "1280x800x24", "-nolisten", "tcp", "-noreset"]
    with subprocess.Popen(command, stdout=subprocess.PIPE, stderr=subprocess.DEVNULL, text=True) as server:
        os.environ["DISPLAY"] = f":{server.stdout.readline().strip()}"
        os.environ["WAYLAND_DISPLAY"] = ""
        try:
            yield
        finally:
            server.terminate()
