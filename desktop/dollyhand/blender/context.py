"""The scene on screen. Undo and file loads invalidate references, so look things up on every use."""

import bpy


def get_window() -> bpy.types.Window:
    # `context.window` is None in a timer after a file load, and may be the Preferences window otherwise.
    return bpy.data.window_managers[0].windows[0]


def get_scene() -> bpy.types.Scene:
    return get_window().scene


def get_view_layer() -> bpy.types.ViewLayer:
    return get_window().view_layer
