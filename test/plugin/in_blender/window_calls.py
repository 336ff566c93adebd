"""Windows, workspaces and preferences."""

import bpy
from addon_calls import get_main_window
from bpy_extras.object_utils import world_to_camera_view
from mathutils import Vector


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
