"""Builds and changes scenes. Paths start at `bpy.data`, and angles are in degrees."""

import math
import time

import bpy
from addon_calls import get_main_window, import_addon_module, run_operator
from mathutils import Euler

from demo_scene import build_demo_scene
from shapes import add_box


def get_open_scene():
    return get_main_window().scene


def load_factory_scene():
    bpy.ops.wm.read_homefile(use_factory_startup=True)


def load_demo_scene():
    load_factory_scene()
    build_demo_scene()


def reset_scene():
    """The default cube 5 in front of a level 35 mm camera at the origin, on frames 1001 to 1240."""
    load_factory_scene()
    camera = bpy.data.objects["Camera"]
    camera.location, camera.rotation_euler, camera.data.lens = (0, 0, 0), (math.pi / 2, 0, 0), 35
    bpy.data.objects["Cube"].location = (0, 5, 0)
    set_frames(1001, 1240, 1001)
    push_undo_step()


def set_frames(start, end, current):
    scene = get_open_scene()
    scene.frame_start, scene.frame_end = start, end
    scene.frame_set(current)


def get_property(path):
    value = bpy.data.path_resolve(path)
    return value if isinstance(value, str) or not hasattr(value, "__len__") else list(value)


def set_properties(path, **values):
    for name, value in values.items():
        setattr(bpy.data.path_resolve(path), name, value)


def set_object_property(path, name, object_name):
    setattr(bpy.data.path_resolve(path), name, bpy.data.objects[object_name])


def add_empty(name, location=(0, 0, 0), data=None):
    obj = bpy.data.objects.new(name, data)
    obj.location = location
    get_open_scene().collection.objects.link(obj)


def add_camera(name, location=(0, 0, 0), rotation=(90, 0, 0)):
    add_empty(name, location, bpy.data.cameras.new(name))
    bpy.data.objects[name].rotation_euler = Euler(map(math.radians, rotation))


def add_cameras(count):
    for index in range(count):
        add_camera(f"Extra {index:04}")


def add_colored_box(name, color, location, size):
    add_box(name, color, location, size)


def add_linked_duplicate(source_name, name):
    duplicate = bpy.data.objects[source_name].copy()
    duplicate.name = name
    get_open_scene().collection.objects.link(duplicate)


def delete_object(name):
    bpy.data.objects.remove(bpy.data.objects[name])


def list_object_names():
    return sorted(get_open_scene().objects.keys())


def insert_keys(path, data_path, index, keys):
    """Key with auto-clamped handles. `index` is -1 for a property that is not an array."""
    owner = bpy.data.path_resolve(path)
    for frame, value in keys:
        if index < 0:
            setattr(owner, data_path, value)
        else:
            getattr(owner, data_path)[index] = value
        owner.keyframe_insert(data_path, index=index, frame=frame)
    get_open_scene().frame_set(get_open_scene().frame_current)


def list_curves(path):
    animation_data = bpy.data.path_resolve(path).animation_data
    container = import_addon_module("blender.compat").find_curve_container(animation_data)
    return list(container.fcurves) if container else []


def find_test_curve(path, data_path, index):
    return next(c for c in list_curves(path) if (c.data_path, c.array_index) == (data_path, max(0, index)))


def insert_linear_keys(path, data_path, index, keys):
    insert_keys(path, data_path, index, keys)
    for key in find_test_curve(path, data_path, index).keyframe_points:
        key.interpolation = "LINEAR"
    get_open_scene().frame_set(get_open_scene().frame_current)


def edit_key(path, data_path, index, frame, value):
    curve = find_test_curve(path, data_path, index)
    next(key for key in curve.keyframe_points if key.co.x == frame).co.y = value
    curve.update()


def shift_keys(path, first_frame, offset):
    for curve in list_curves(path):
        for key in curve.keyframe_points:
            key.co.x += offset if key.co.x >= first_frame else 0
        curve.update()


def clear_animation(path):
    bpy.data.path_resolve(path).animation_data_clear()


def add_curve_modifier(path, data_path, index, modifier_type):
    find_test_curve(path, data_path, index).modifiers.new(modifier_type)


def push_action_to_nla(path):
    animation_data = bpy.data.path_resolve(path).animation_data
    action = animation_data.action
    animation_data.nla_tracks.new().strips.new("Strip", int(action.frame_range[0]), action)
    animation_data.action = None


def add_track_to_constraint(name, target_name):
    bpy.data.objects[name].constraints.new("TRACK_TO").target = bpy.data.objects[target_name]


def add_driver(path, data_path, index, expression):
    bpy.data.path_resolve(path).driver_add(data_path, index).driver.expression = expression


def parent_to_new_bone(name, armature_name):
    add_empty(armature_name, data=bpy.data.armatures.new(armature_name))
    armature = get_main_window().view_layer.objects.active = bpy.data.objects[armature_name]
    run_operator("object.mode_set", mode="EDIT")
    armature.data.edit_bones.new("Bone").tail = (0, 0, 1)
    run_operator("object.mode_set", mode="OBJECT")
    child = bpy.data.objects[name]
    child.parent, child.parent_type, child.parent_bone = armature, "BONE", "Bone"


def replace_with_linked_copy(name, library_path):
    bpy.data.libraries.write(library_path, {bpy.data.objects[name]}, fake_user=True)
    delete_object(name)
    with bpy.data.libraries.load(library_path, link=True) as (_, linked):
        linked.objects = [name]
    get_open_scene().collection.objects.link(linked.objects[0])


def add_camera_marker(name, frame, camera_name):
    get_open_scene().timeline_markers.new(name, frame=frame).camera = bpy.data.objects[camera_name]


def add_speaker(sound_path):
    speaker = bpy.data.speakers.new("Speaker")
    speaker.sound = bpy.data.sounds.load(sound_path)
    add_empty("Speaker", data=speaker)


def slow_down_frame_changes(seconds):
    bpy.app.handlers.frame_change_pre.append(lambda *_: time.sleep(seconds))


def switch_to_new_scene(name):
    get_main_window().scene = bpy.data.scenes.new(name)


def push_undo_step():
    run_operator("ed.undo_push", message="Test")


def save_file(path, copy=False):
    run_operator("wm.save_as_mainfile", filepath=path, copy=copy)


def open_file(path):
    bpy.ops.wm.open_mainfile(filepath=path)
