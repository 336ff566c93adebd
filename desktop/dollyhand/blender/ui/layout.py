"""Parts that the panels share."""

import textwrap

import bpy

CHARACTER_WIDTH_PIXELS = 5.8
PANEL_PADDING_PIXELS = 60


class SidebarPanel:
    bl_space_type = "VIEW_3D"
    bl_region_type = "UI"
    bl_category = "Dollyhand"


def get_region_width(context: bpy.types.Context) -> float:
    """Return the region's width at a UI scale of 1."""
    return float(context.region.width / context.preferences.system.ui_scale)


def draw_paragraph(layout: bpy.types.UILayout, context: bpy.types.Context, text: str) -> None:
    """Labels do not wrap, so this splits `text` into lines that fit."""
    column = layout.column(align=True)
    column.scale_y = 0.8
    line_length = max(12, int((get_region_width(context) - PANEL_PADDING_PIXELS) / CHARACTER_WIDTH_PIXELS))
    for line in textwrap.wrap(text, line_length, break_on_hyphens=False):
        column.label(text=line, translate=False)


def draw_failure(layout: bpy.types.UILayout, context: bpy.types.Context, text: str) -> None:
    box = layout.box()
    box.alert = True
    draw_paragraph(box, context, text)
