import json
import os
import shutil
import subprocess
import tempfile
from functools import partial
from multiprocessing.connection import Listener
from pathlib import Path

import psutil

PROJECT_DIRECTORY = Path(__file__).parents[3]
ZIP_PATH = PROJECT_DIRECTORY / "dist/dollyhand-blender.zip"
AGENT_PATH = PROJECT_DIRECTORY / "test/plugin/in_blender/agent.py"

CAMERA = 'objects["Camera"]'
CAMERA_DATA = 'objects["Camera"].data'
SCENE = "scenes[0]"


class BlenderCallError(Exception):
    pass


class BlenderProcess:
    """A real Blender with a window. Unknown attributes call the functions in `in_blender`."""

    def __init__(self, profile_directory, window_size=(640, 480), extra_modules=()):
        self.profile_directory = Path(profile_directory)
        self.temporary_directory = Path(tempfile.mkdtemp(prefix="blender-"))
        executable = shutil.which(os.environ.get("BLENDER", "blender"))
        # A distribution's Blender takes the first Python on PATH, which must be the system's.
        environment = {**os.environ, "PATH": f"{Path(executable).parent}{os.pathsep}{os.environ['PATH']}"}
        environment.pop("PYTHONPATH", None)
        environment["PYTHONUNBUFFERED"] = "1"
        environment["TMPDIR"] = str(self.temporary_directory)
        for name in ("CONFIG", "SCRIPTS", "EXTENSIONS"):
            directory = self.profile_directory / name.lower()
            directory.mkdir(parents=True, exist_ok=True)
            environment[f"BLENDER_USER_{name}"] = str(directory)

        self.log_path = self.profile_directory / "blender.log"
        with Listener() as listener, self.log_path.open("wb") as log:
            geometry = ["--window-geometry", "0", "0", *map(str, window_size)]
            command = [
                executable,
                "-noaudio",
                *geometry,
                "--python",
                AGENT_PATH,
                "--",
                listener.address,
                *extra_modules,
            ]
            self.process = psutil.Popen(command, env=environment, stdout=log, stderr=subprocess.STDOUT)
            self._connection = listener.accept()

    def __enter__(self):
        return self

    def __exit__(self, *_):
        self.quit()

    def __getattr__(self, name):
        return partial(self._call_function, name)

    def install_and_start(self):
        self.install_zip(str(ZIP_PATH))
        self.reset_scene()
        return self.start_listening()

    def show_sidebar(self):
        self.open_sidebar()
        self.select_addon_tab()

    def read_keys(self, data_path="location", index=0, path=CAMERA):
        return dict(self.read_key_pairs(path, data_path, index))

    def find_helpers(self):
        children = [child for child in self.process.children() if child.status() != psutil.STATUS_ZOMBIE]
        return [child for child in children if child.cmdline()[-1:] == ["link"]]

    def measure_megabytes(self):
        """The resident memory of Blender, then of its helper."""
        return [process.memory_info().rss / 1e6 for process in (self.process, *self.find_helpers())]

    def quit(self):
        self._connection.close()
        try:
            return self.process.wait(20)
        except psutil.TimeoutExpired:
            self.process.kill()
            raise
        finally:
            shutil.rmtree(self.temporary_directory, ignore_errors=True)

    def _call_function(self, function_name, /, *args, **kwargs):
        self._connection.send_bytes(json.dumps([function_name, args, kwargs], default=str).encode())
        reply = json.loads(self._connection.recv_bytes())
        if "error" in reply:
            raise BlenderCallError(reply["error"])
        return reply["result"]
