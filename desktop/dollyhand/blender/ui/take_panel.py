"""The sidebar's list of takes, and of takes that can be recovered."""

import math
import time

import bpy

from ...core.takes.recovery import RecoveryEntry
from ...core.takes.take import TakeInfo
from ...core.types import CommandError
from ..runtime import get_runtime
from .layout import SidebarPanel, draw_failure, draw_paragraph

PAGE_SIZE = 6


class TakePanel(SidebarPanel, bpy.types.Panel):
    bl_idname = "DOLLYHAND_PT_takes"
    bl_label = "Takes"

    def draw(self, context: bpy.types.Context) -> None:
        layout, runtime = self.layout, get_runtime()
        try:
            takes = list(reversed(runtime.take_storage.list_takes().values()))
        except CommandError as error:
            draw_failure(layout, context, str(error))
            return

        layout.enabled = not runtime.session.is_recording
        if layout.enabled and (entries := runtime.session.takes.list_recoverable_takes()):
            _draw_recovery(layout.box(), entries)
        if not takes:
            draw_paragraph(layout, context, "No takes in this file yet. Press Record on the phone.")
            return

        state = context.window_manager.dollyhand
        listed = [take for take in takes if take.starred or not state.starred_only]
        page_count = max(1, math.ceil(len(listed) / PAGE_SIZE))
        filters = layout.row()
        filters.prop(state, "starred_only")
        if page_count > 1:
            filters.prop(state, "take_page", text=f"Page (of {page_count})")
        first_index = (min(state.take_page, page_count) - 1) * PAGE_SIZE
        for take in listed[first_index : first_index + PAGE_SIZE]:
            _draw_take(layout.box().column(align=True), take)


def _draw_take(layout: bpy.types.UILayout, take: TakeInfo) -> None:
    def add_button(
        row: bpy.types.UILayout, name: str, properties: dict[str, object], **options: object
    ) -> None:
        button = row.operator(f"dollyhand.{name}", **{"text": "", **options})
        for key, value in {"take_id": take.id, **properties}.items():
            setattr(button, key, value)

    title = layout.row(align=True)
    star_icon = "SOLO_ON" if take.starred else "SOLO_OFF"
    add_button(
        title, "edit_take", {"action": "star", "starred": not take.starred}, icon=star_icon, emboss=False
    )
    title.label(text=take.name, translate=False)
    add_button(title, "rename_take", {"take_name": take.name}, icon="GREASEPENCIL", emboss=False)
    add_button(title, "delete_take", {}, icon="TRASH", emboss=False)

    details = f"{take.start_frame} to {take.end_frame}, {'in use' if take.is_in_use else 'reverted'}"
    detail_row = layout.row()
    detail_row.active = take.is_in_use
    detail_row.label(text=details, icon="CHECKMARK" if take.is_in_use else "BLANK1")

    actions = layout.row(align=True)
    add_button(actions, "edit_take", {"action": "play"}, icon="PLAY")
    add_button(actions, "edit_take", {"action": "use"}, text="Use")
    revert = actions.row(align=True)
    revert.enabled = take.is_in_use
    add_button(revert, "edit_take", {"action": "revert"}, text="Revert")
    strength = round(take.smoothing)
    add_button(actions, "smooth_take", {"strength": strength}, text=f"{strength}%" if strength else "Smooth")


def _draw_recovery(layout: bpy.types.UILayout, entries: list[RecoveryEntry]) -> None:
    layout.label(text=f"Never saved ({len(entries)})", icon="RECOVER_LAST")
    for entry in entries[-PAGE_SIZE:]:
        recorded_at = time.strftime("%d %b %H:%M", time.localtime(entry.recorded_at))
        column = layout.column(align=True)
        column.label(text=f"{entry.setup.camera_name}, {recorded_at}", translate=False)
        row = column.row(align=True)
        row.operator("dollyhand.recover_take").take_id = entry.setup.take_id
        row.operator("dollyhand.discard_take", text="", icon="TRASH").take_id = entry.setup.take_id


CLASSES = (TakePanel,)
