"""A 3D view to draw with. One from a workspace that is off screen gives the stream settings of its own."""

from collections.abc import Iterator
from contextlib import contextmanager
from functools import reduce
from typing import NamedTuple

import bpy

from ...core.types import CommandError

STREAM_SETTINGS: dict[str, object] = {
    "overlay.show_overlays": False,
    "use_local_collections": False,
    "shading.background_type": "WORLD",
    "shading.show_xray": False,
    "shading.show_cavity": False,
    "shading.show_shadows": False,
    "shading.show_object_outline": False,
    "shading.show_backface_culling": False,
    **{
        each.identifier: True
        for each in bpy.types.SpaceView3D.bl_rna.properties
        if each.identifier.startswith("show_object_viewport_")
    },
}
SOLID_SETTINGS: dict[str, object] = {"shading.light": "STUDIO", "shading.color_type": "TEXTURE"}


class View3D(NamedTuple):
    space: bpy.types.SpaceView3D
    region: bpy.types.Region
    is_on_screen: bool


class BorrowedView:
    def __init__(self) -> None:
        self._space_pointer = 0
        self._settings: dict[str, object] = {}
        self._originals: dict[str, object] = {}

    @contextmanager
    def borrow_view(self, shading: str, view_camera: bpy.types.Object | None) -> Iterator[View3D]:
        views = _list_views()
        if not views:
            raise CommandError("no-viewport", "Open a 3D Viewport in one of Blender's workspaces.")
        view = min(views, key=lambda each: (each.space.local_view is not None, each.is_on_screen))

        settings = {
            "shading.type": shading.upper(),
            **STREAM_SETTINGS,
            **(SOLID_SETTINGS if shading == "solid" else {}),
        }
        if view_camera:
            settings["shading.use_dof"] = settings["use_local_camera"] = True
            settings["camera"] = view_camera.name
            settings["region_3d.view_perspective"] = "CAMERA"
        if (view.space.as_pointer(), settings) != (self._space_pointer, self._settings):
            self.restore_view()
            self._apply_settings(view.space, settings)
        try:
            yield view
        finally:
            if view.is_on_screen:
                self.restore_view()

    def restore_view_if_shown(self) -> None:
        """Hand the view back when the artist has switched to its workspace."""
        if self._space_pointer and any(
            area.spaces.active and area.spaces.active.as_pointer() == self._space_pointer
            for window in bpy.data.window_managers[0].windows
            for area in window.screen.areas
        ):
            self.restore_view()

    def restore_view(self) -> None:
        if not self._space_pointer:
            return
        spaces = (space for screen in bpy.data.screens for area in screen.areas for space in area.spaces)
        space = next((space for space in spaces if space.as_pointer() == self._space_pointer), None)
        originals = self._originals
        self._space_pointer, self._settings, self._originals = 0, {}, {}
        if space is not None:
            for path, value in reversed(originals.items()):
                _write_setting(space, path, value)

    def _apply_settings(self, space: bpy.types.SpaceView3D, settings: dict[str, object]) -> None:
        self._space_pointer, self._settings = space.as_pointer(), settings
        for path, value in settings.items():
            original = reduce(getattr, path.split("."), space)
            if isinstance(original, bpy.types.Object):
                original = original.name
            if original != value:
                self._originals[path] = original
                _write_setting(space, path, value)


def _write_setting(space: bpy.types.SpaceView3D, path: str, value: object) -> None:
    *struct_path, name = path.split(".")
    # The camera is kept by name, because undo invalidates references to objects.
    setattr(
        reduce(getattr, struct_path, space),
        name,
        bpy.data.objects.get(value or "") if name == "camera" else value,
    )


def _list_views() -> list[View3D]:
    shown_screens = [window.screen for window in bpy.data.window_managers[0].windows]
    return [
        View3D(area.spaces.active, area.regions[-1], screen in shown_screens)
        for screen in bpy.data.screens
        for area in screen.areas
        if area.type == "VIEW_3D" and area.regions[-1].type == "WINDOW"
    ]
