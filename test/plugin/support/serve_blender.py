"""Gives a Node process a listening Blender. Each line on stdin is a call, and each on stdout its result."""

import json
import sys
import tempfile

from support.blender_process import BlenderCallError, BlenderProcess
from support.display import open_virtual_display

with (
    open_virtual_display(),
    tempfile.TemporaryDirectory() as profile,
    BlenderProcess(profile, **json.loads(sys.argv[1])) as blender,
):
    blender.install_and_start()
    for name, *arguments in map(json.loads, sys.stdin):
        try:
            print(json.dumps({"result": getattr(blender, name)(*arguments)}), flush=True)
        except BlenderCallError as error:
            print(json.dumps({"error": str(error)}), flush=True)
