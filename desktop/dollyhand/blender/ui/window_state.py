"""`bpy.context.window_manager.dollyhand`."""

import bpy

from ..runtime import get_runtime


class WindowState(bpy.types.PropertyGroup):
    # With a getter the value is never stored, so the key cannot reach a saved file.
    pairing_url: bpy.props.StringProperty(
        name="Pairing Link",
        description="The text of the current pairing code; empty until Dollyhand listens",
        get=lambda _: get_runtime().link.status.pairing_url,
    )
    take_page: bpy.props.IntProperty(name="Page", description="Page of the list of takes", default=1, min=1)
    starred_only: bpy.props.BoolProperty(name="Starred Only", description="List only the starred takes")
