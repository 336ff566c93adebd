"""The add-on's preferences: network, script buttons and paired phones."""

import time
import uuid
from pathlib import Path

import bpy

from ...link.pairing_store import PairingStore, PairingStoreError
from ...link.settings import DEFAULT_PORT
from ..storage_paths import get_pairings_path
from .layout import draw_failure

ADDON_MODULE = str(__package__).removesuffix(".blender.ui")
MAX_LABEL_LENGTH = 20


def _make_path_absolute(entry: "ScriptEntry", _context: bpy.types.Context) -> None:
    # A path relative to the open .blend would let that file's author choose what runs.
    if entry.path.startswith("//"):
        entry.path = str(Path(bpy.path.abspath(entry.path)).resolve())


class ScriptEntry(bpy.types.PropertyGroup):
    path: bpy.props.StringProperty(name="File", subtype="FILE_PATH", update=_make_path_absolute)
    label: bpy.props.StringProperty(name="Label", description="The phone shows its first 20 characters")
    use_color: bpy.props.BoolProperty(name="Use Color", description="Give the button a color")
    color: bpy.props.FloatVectorProperty(
        name="Color", subtype="COLOR_GAMMA", min=0, max=1, default=(1, 0.7, 0.24)
    )

    def get_id(self) -> str:
        """Return an id that reveals nothing of the path."""
        return uuid.uuid5(uuid.NAMESPACE_URL, f"{self.path}\n{self.label}").hex[:12]

    def get_label(self) -> str:
        return str(self.label.strip() or Path(self.path).stem or "Script")[:MAX_LABEL_LENGTH]


class Preferences(bpy.types.AddonPreferences):
    bl_idname = ADDON_MODULE

    address: bpy.props.StringProperty(
        name="Address", description="Listen on this address alone. Leave it empty for every network"
    )
    port: bpy.props.IntProperty(
        name="Port",
        description="If it is taken, the next free one is used",
        default=DEFAULT_PORT,
        min=1,
        max=65535,
    )
    scripts: bpy.props.CollectionProperty(type=ScriptEntry)

    def draw(self, context: bpy.types.Context) -> None:
        network = self.layout.box()
        network.label(text="Network", icon="URL")
        row = network.row()
        row.prop(self, "address")
        row.prop(self, "port")
        self._draw_scripts(self.layout.box())
        _draw_paired_phones(self.layout.box(), context)
        self.layout.operator("dollyhand.copy_log", icon="TEXT")

    def _draw_scripts(self, layout: bpy.types.UILayout) -> None:
        layout.label(text="Script Buttons", icon="SCRIPT")
        for index, entry in enumerate(self.scripts):
            split = layout.split(factor=0.4)
            appearance = split.row()
            appearance.prop(entry, "label", text="")
            appearance.prop(entry, "use_color", text="")
            swatch = appearance.row()
            swatch.enabled = entry.use_color
            swatch.ui_units_x = 2
            swatch.prop(entry, "color", text="")

            row = split.row(align=True)
            row.prop(entry, "path", text="")
            for icon, offset in (("TRIA_UP", -1), ("TRIA_DOWN", 1)):
                move = row.operator("dollyhand.move_script", text="", icon=icon)
                move.index, move.offset = index, offset
            row.operator("dollyhand.remove_script", text="", icon="X").index = index
        if not self.scripts:
            layout.label(text="Each script is a button on the phone. It gets the active camera as `camera`.")
        layout.operator("dollyhand.add_script", icon="ADD")


def _draw_paired_phones(layout: bpy.types.UILayout, context: bpy.types.Context) -> None:
    layout.label(text="Paired Phones", icon="LINKED")
    try:
        phones = PairingStore(get_pairings_path()).read_pairings().phones
    except PairingStoreError as error:
        draw_failure(layout, context, str(error))
        return
    if not phones:
        layout.label(text="None yet. Press Start in the 3D Viewport's sidebar, and scan the code.")
    for phone_id, phone in phones.items():
        row = layout.row()
        row.label(text=phone.name, translate=False)
        row.label(text=time.strftime("Paired on %d %b %Y", time.localtime(phone.paired_at)))
        row.operator("dollyhand.revoke_phone").phone_id = phone_id


def get_preferences() -> Preferences:
    preferences: Preferences = bpy.context.preferences.addons[ADDON_MODULE].preferences
    return preferences


CLASSES = (ScriptEntry, Preferences)
