"""Every application handler of the add-on."""

import bpy
from bpy.app.handlers import persistent

from .runtime import get_runtime


@persistent
def handle_scene_change(*_: object) -> None:
    get_runtime().document.record_change()


@persistent
def handle_frame_change(_scene: bpy.types.Scene, depsgraph: bpy.types.Depsgraph) -> None:
    runtime = get_runtime()
    # Edits that a script makes just before `frame_set` are evaluated with the frame, and reported only here.
    runtime.document.record_change()
    if runtime.timeline.is_playing_sound and depsgraph.mode == "VIEWPORT":
        runtime.session.handle_frame_change()


@persistent
def handle_undo(*_: object) -> None:
    get_runtime().document.record_undo()
    get_runtime().session.handle_undo()


@persistent
def prepare_save(*_: object) -> None:
    get_runtime().document.record_save_start()
    get_runtime().session.prepare_save()


@persistent
def handle_saved(*_: object) -> None:
    if get_runtime().document.was_written_by_save():
        get_runtime().handle_saved()


@persistent
def prepare_file_load(*_: object) -> None:
    get_runtime().prepare_file_load()


HANDLERS = (
    ("depsgraph_update_post", handle_scene_change),
    ("frame_change_post", handle_frame_change),
    ("undo_post", handle_undo),
    ("redo_post", handle_undo),
    ("save_pre", prepare_save),
    ("save_post", handle_saved),
    ("load_pre", prepare_file_load),
    ("load_post", handle_scene_change),
)


def add_handlers() -> None:
    for name, handler in HANDLERS:
        getattr(bpy.app.handlers, name).append(handler)


def remove_handlers() -> None:
    for name, handler in HANDLERS:
        handlers = getattr(bpy.app.handlers, name)
        if handler in handlers:  # Scripts commonly clear a whole list.
            handlers.remove(handler)
