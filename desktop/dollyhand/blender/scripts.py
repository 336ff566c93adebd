"""The script buttons, which come from the add-on's preferences alone."""

import runpy
import traceback
from pathlib import Path

import bpy

from ..core.types import Message
from .camera.ids import CameraIds
from .context import get_window
from .document import BlenderDocument
from .ui.preferences import ScriptEntry, get_preferences

MAX_ERROR_LENGTH = 500


class BlenderScripts:
    def __init__(self, camera_ids: CameraIds, document: BlenderDocument) -> None:
        self._camera_ids = camera_ids
        self._document = document

    def describe_scripts(self) -> list[Message]:
        return [_describe_script(entry) for entry in get_preferences().scripts]

    def run_script(self, script_id: str, camera_id: str | None) -> str | None:
        entry = next((entry for entry in get_preferences().scripts if entry.get_id() == script_id), None)
        if entry is None:
            return "That script is no longer in the add-on's preferences."
        path, label = Path(entry.path), entry.get_label()
        if not path.is_file():
            return f"The script's file, {path.name}, is missing."

        camera = self._camera_ids.find_object(camera_id) if camera_id else None
        revision = self._document.evaluate_scene()
        try:
            with bpy.context.temp_override(window=get_window()):
                runpy.run_path(str(path), init_globals={"camera": camera}, run_name="__main__")
        except BaseException as error:  # Includes SystemExit, which would otherwise quit Blender.
            traceback.print_exc()
            return _describe_error(error, path)
        finally:
            if self._document.evaluate_scene() != revision:
                self._document.push_undo_step(label)
        return None


def _describe_script(entry: ScriptEntry) -> Message:
    description = {"id": entry.get_id(), "label": entry.get_label()}
    if entry.use_color:
        description["color"] = "#" + bytes(round(component * 255) for component in entry.color).hex()
    return description


def _describe_error(error: BaseException, path: Path) -> str:
    if isinstance(error, SystemExit):
        return f"The script called sys.exit({'' if error.code is None else repr(error.code)})."[
            :MAX_ERROR_LENGTH
        ]
    text = f"{type(error).__name__}: {error}"[:MAX_ERROR_LENGTH]
    is_encoding_error = isinstance(error, SyntaxError | ValueError) and (
        "null bytes" in text or "utf-8" in text.lower()
    )
    return f"{text}. Save {path.name} as UTF-8." if is_encoding_error else text
