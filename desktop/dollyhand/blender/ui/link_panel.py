"""The sidebar panel: status, Start and Stop, the pairing code, and approvals."""

import bpy

from ...link.messages import Message
from ...link.supervisor import LinkStatus
from ...link.system_packages import describe_missing_packages
from ..runtime import Runtime, get_runtime
from .layout import SidebarPanel, draw_failure, draw_paragraph, get_region_width
from .preferences import ADDON_MODULE
from .qr_icon import get_icon_id

ICON_UNIT_PIXELS = 20
QR_PADDING_PIXELS = 50
MAX_QR_SCALE = 16


class LinkPanel(SidebarPanel, bpy.types.Panel):
    bl_idname = "DOLLYHAND_PT_link"
    bl_label = "Dollyhand"

    def draw_header_preset(self, _context: bpy.types.Context) -> None:
        row = self.layout.row(align=True)
        row.operator("dollyhand.copy_log", text="", icon="TEXT", emboss=False)
        row.operator(
            "preferences.addon_show", text="", icon="PREFERENCES", emboss=False
        ).module = ADDON_MODULE

    def draw(self, context: bpy.types.Context) -> None:
        layout, runtime = self.layout, get_runtime()
        status = runtime.link.status
        text, icon = describe_status(runtime)
        layout.label(text=text, icon=icon, translate=False)

        button_row = layout.row()
        button_row.scale_y = 1.4
        if runtime.link.is_running:
            button_row.operator("dollyhand.stop", icon="SNAP_FACE")
        else:
            button_row.operator("dollyhand.start", icon="PLAY")

        if failure := status.failure or describe_missing_packages():
            draw_failure(layout, context, failure)
        elif status.approval:
            _draw_approval(layout.box(), context, status.approval)
        elif status.pairing_url and status.phone_name is None:
            _draw_pairing_code(layout, context, status)


def describe_status(runtime: Runtime) -> tuple[str, str]:
    """Return the status line and its icon."""
    phone_name = runtime.link.status.phone_name
    if not runtime.link.is_running:
        return "Off", "RADIOBUT_OFF"
    if phone_name is None:
        return "Waiting for a phone", "TIME"
    if runtime.session.is_recording:
        return f"Recording from {phone_name}", "REC"
    return f"Connected to {phone_name}", "LINKED"


def _draw_pairing_code(layout: bpy.types.UILayout, context: bpy.types.Context, status: LinkStatus) -> None:
    scale = min(MAX_QR_SCALE, (get_region_width(context) - QR_PADDING_PIXELS) / ICON_UNIT_PIXELS)
    layout.template_icon(icon_value=get_icon_id(status.qr_matrix), scale=scale)
    draw_paragraph(layout, context, "Scan this in the Dollyhand app, or enter the address:")
    column = layout.box().column(align=True)
    for address in status.addresses:
        column.label(text=f"[{address}]:{status.port}" if ":" in address else f"{address}:{status.port}")
    layout.operator("dollyhand.copy_pairing_link", icon="COPYDOWN")


def _draw_approval(layout: bpy.types.UILayout, context: bpy.types.Context, approval: Message) -> None:
    draw_paragraph(layout, context, f"{approval['phoneName']} asks to connect. Allow it only if it shows:")
    code_row = layout.row()
    code_row.alignment = "CENTER"
    code_row.label(text=" ".join(approval["code"]), icon="LOCKED")
    buttons = layout.row()
    buttons.scale_y = 1.4
    for text, is_allowed in (("Allow", True), ("Deny", False)):
        properties = buttons.operator("dollyhand.answer_approval", text=text, depress=is_allowed)
        properties.code, properties.allow = approval["code"], is_allowed


CLASSES = (LinkPanel,)
