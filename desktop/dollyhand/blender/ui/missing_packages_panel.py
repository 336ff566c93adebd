"""The whole interface when the add-on cannot load."""

import bpy

from ...link.system_packages import describe_missing_packages
from .layout import SidebarPanel, draw_failure


class MissingPackagesPanel(SidebarPanel, bpy.types.Panel):
    bl_idname = "DOLLYHAND_PT_missing_packages"
    bl_label = "Dollyhand"

    def draw(self, context: bpy.types.Context) -> None:
        draw_failure(
            self.layout, context, describe_missing_packages() or "Restart Blender to load Dollyhand."
        )
