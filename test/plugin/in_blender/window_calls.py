"""Windows, workspaces and preferences."""

import bpy
from addon_calls import get_main_window, import_addon_module
from bpy_extras.object_utils import world_to_camera_view
from mathutils import Vector

CAN_SELECT_TAB = bpy.app.version >= (4, 2, 0)


def list_3d_areas(screens):
    return [area for screen in screens for area in screen.areas if area.type == "VIEW_3D"]


def switch_workspace(name):
    get_main_window().workspace = bpy.data.workspaces[name]


def close_visible_3d_views():
    for area in list_3d_areas([get_main_window().screen]):
        area.type = "CONSOLE"


def delete_other_workspaces():
    window = get_main_window()
    workspaces = [workspace for workspace in bpy.data.workspaces if workspace != window.workspace]
    bpy.data.batch_remove(
        [*workspaces, *(screen for workspace in workspaces for screen in workspace.screens)]
    )


def open_preferences_window():
    with bpy.context.temp_override(window=get_main_window()):
        bpy.ops.screen.userpref_show("INVOKE_DEFAULT")


def close_extra_windows():
    for window in bpy.data.window_managers[0].windows[1:]:
        with bpy.context.temp_override(window=window):
            bpy.ops.wm.window_close()


def disturb_desktop_view():
    space = list_3d_areas([get_main_window().screen])[0].spaces.active
    space.shading.type = "WIREFRAME"
    space.region_3d.view_location = (50, 50, 50)


def dump_view_settings(workspace_name=None):
    screens = bpy.data.workspaces[workspace_name].screens if workspace_name else bpy.data.screens
    return [
        [space.shading.type, space.shading.color_type, space.overlay.show_overlays, space.use_local_camera]
        for space in (area.spaces.active for area in list_3d_areas(screens))
    ]


def get_anti_aliasing():
    return bpy.context.preferences.system.viewport_aa


def change_unrelated_preference():
    bpy.context.preferences.view.show_tooltips_python = True
    bpy.context.preferences.is_dirty = True


def is_player_running():
    return get_main_window().screen.is_animation_playing


def project_point(camera_name, point):
    """Return where Blender's own projection puts `point`, from the top left of the frame, from 0 to 1."""
    get_main_window().view_layer.update()
    x, y, _ = world_to_camera_view(get_main_window().scene, bpy.data.objects[camera_name], Vector(point))
    return [x, 1 - y]


def open_sidebar():
    """Where no tab can be selected, all but the add-on's are removed."""
    for panel in [] if CAN_SELECT_TAB else reversed(bpy.types.Panel.__subclasses__()):
        is_in_sidebar = panel.is_registered and (panel.bl_space_type, panel.bl_region_type) == (
            "VIEW_3D",
            "UI",
        )
        if is_in_sidebar and "dollyhand" not in panel.__module__:
            bpy.utils.unregister_class(panel)
    get_main_window().view_layer.objects.active = None
    [area] = list_3d_areas([get_main_window().screen])
    area.spaces.active.show_region_ui = True


def select_addon_tab():
    [area] = list_3d_areas([get_main_window().screen])
    if CAN_SELECT_TAB:
        next(region for region in area.regions if region.type == "UI").active_panel_category = "Dollyhand"
    area.tag_redraw()


def redraw_window():
    for area in get_main_window().screen.areas:
        area.tag_redraw()


def save_pairing_code(path):
    """Write the icon that the panel shows as a JPEG."""
    [preview] = import_addon_module("blender.ui.qr_icon")._previews.values()
    image = bpy.data.images.new("Code", *preview.image_size)
    image.pixels = preview.image_pixels_float[:]
    image.scale(640, 640)
    image.filepath_raw, image.file_format = path, "JPEG"
    image.save()
