"""A small island village with a van on its ring road, a windmill, a balloon and three cameras."""

import math
import random

import bpy

from shapes import Vector3, add_box, add_cone, add_object, add_sphere, parse_color

FIRST_FRAME, LAST_FRAME = 1001, 1240
ROAD_RADIUS = 7.4
CREAM, RED, NAVY, WOOD = "#FFF6E5", "#FF5340", "#2F4A78", "#B9784A"


def build_demo_scene() -> None:
    scene = bpy.context.scene
    bpy.data.batch_remove(list(bpy.data.objects))
    scene.name = "Harbour Road"
    scene.frame_start, scene.frame_end = FIRST_FRAME, LAST_FRAME
    scene.view_settings.view_transform = "Standard"
    scene.world.color = parse_color("#9AD7F5")
    scene.world.node_tree.nodes["Background"].inputs["Color"].default_value = (*scene.world.color, 1)
    sun = add_object("Sun", bpy.data.lights.new("Sun", "SUN"), (0, 0, 20))
    sun.rotation_euler, sun.data.energy = (0.8, 0.2, -0.6), 2

    _add_landscape()
    _add_village()
    _add_windmill((0.6, 2.6, 0))
    _add_balloon()
    van = _add_van()

    scene.camera = _add_camera("Shot 010", (0, -16, 2.6), (90, 0, 0), 28)
    crane = _add_camera("Shot 020 crane", (-15, -15, 3), (88, 0, -45), 35)
    _animate_property(crane, "location", (13, -17, 11))
    _animate_property(crane, "rotation_euler", (math.radians(66), 0, math.radians(37)))
    _add_camera("Shot 030 on van", (-6, -0.6, 2.6), (82, 0, -68), 22).parent = van
    scene.frame_set(FIRST_FRAME)


def _add_landscape() -> None:
    add_cone("Sea", "#35BDF2", (0, 0, -0.7), (300, 300), 0.1, 24)
    add_cone("Beach", "#FFE3A3", (0, 0, -0.7), (22, 19), 0.5, 18)
    add_cone("Meadow", "#A4E85F", (0, 0, -0.3), (18.5, 18), 0.24, 18)
    add_cone("Road", "#9097AD", (0, 0, -0.1), (ROAD_RADIUS + 1.3,) * 2, 0.07, 48)
    add_cone("Green", "#BFF27A", (0, 0, -0.1), (ROAD_RADIUS - 1.3,) * 2, 0.1, 48)
    for index in range(24):
        angle = index * math.tau / 24
        add_box(
            "Road line", CREAM, _convert_polar(ROAD_RADIUS, angle, -0.03), (0.1, 0.8, 0.01)
        ).rotation_euler.z = angle

    generator = random.Random(7)
    for index in range(17):
        angle = math.radians(-52 + index * 17.7)
        x, y, _ = _convert_polar(generator.uniform(10.5, 15), angle, 0)
        size = generator.uniform(0.9, 1.5)
        color = generator.choice(["#4FD67A", "#7BE35B", "#FF9EC4", "#FFC247"])
        add_cone("Trunk", WOOD, (x, y, -0.1), (0.22, 0.14), 1.8, 6)
        add_sphere("Crown", color, (x, y, 1.3), (size, size, size * 1.2))
    for index in range(9):
        angle = index * math.tau / 9 + 0.3
        color = generator.choice(["#A9A6F5", "#93B8F5"])
        add_cone(
            "Mountain",
            color,
            _convert_polar(95, angle, -1),
            (generator.uniform(24, 34), 0),
            generator.uniform(14, 26),
            7,
        )


def _add_village() -> None:
    houses = (
        ((-3.9, 0.2, 0), "#FFD84D", RED, 2.2, -25),
        ((-1.5, -2.6, 0), "#FF9C8A", NAVY, 1.7, -12),
        ((3.8, -0.9, 0), "#72E0E0", "#FF8A3D", 2.4, 24),
    )
    for location, wall_color, roof_color, height, heading in houses:
        house = add_box("House", wall_color, location, (2.1, 2.1, height))
        house.rotation_euler.z = math.radians(heading)
        add_cone("Roof", roof_color, (0, 0, height), (1.85, 0), 1.25, 4, house).rotation_euler.z = math.pi / 4
        add_box("Door", NAVY, (-0.45, 0, 0), (0.5, 2.16, 1.1), house)
        add_box("Window", CREAM, (0.45, 0, height - 1), (0.55, 2.16, 0.55), house)
        add_box("Side window", CREAM, (0, 0, height - 1), (2.16, 0.6, 0.55), house)


def _add_windmill(location: Vector3) -> None:
    tower = add_cone("Windmill", CREAM, location, (1.45, 0.85), 5.2, 8)
    add_cone("Cap", RED, (0, 0, 5.2), (1.15, 0), 1.3, 8, tower)
    add_box("Mill door", RED, (0, -1.2, 0), (0.7, 0.5, 1.3), tower)
    hub = add_object("Hub", None, (0, -1.4, 5), tower)
    for index in range(4):
        arm = add_box("Arm", WOOD, (0, 0, 0), (0.12, 0.12, 3), hub)
        arm.rotation_euler.y = (index + 0.4) * math.pi / 2
        add_box("Sail", "#FFB23E", (0.36, 0, 0.7), (0.62, 0.04, 2.25), arm)
    _animate_property(hub, "rotation_euler", (0, math.tau, 0))


def _add_balloon() -> None:
    basket = add_box("Balloon", WOOD, (-9, 8, 5.6), (0.5, 0.5, 0.4))
    add_cone("Skirt", CREAM, (0, 0, 0.6), (0.25, 1.05), 1, 12, basket)
    add_sphere("Envelope", "#FF5FA2", (0, 0, 1.1), (1.4, 1.4, 1.45), basket)
    _animate_property(basket, "location", (-4, 9, 8))


def _add_van() -> bpy.types.Object:
    pivot = add_object("Van pivot", None, (0, 0, 0))
    pivot.rotation_euler.z = math.radians(14)
    van = add_box("Van", RED, (0, -ROAD_RADIUS, 0.25), (2.3, 1.05, 0.55), pivot)
    add_box("Cabin", CREAM, (-0.2, 0, 0.55), (1.8, 1, 0.55), van)
    add_box("Front glass", NAVY, (0.4, 0, 0.64), (0.64, 1.03, 0.34), van)
    add_box("Rear glass", NAVY, (-0.58, 0, 0.64), (1.08, 1.03, 0.34), van)
    for x in (-0.7, 0.7):
        add_cone("Wheels", "#30343F", (x, 0.58, 0.02), (0.3, 0.3), 1.16, 14, van).rotation_euler.x = (
            math.pi / 2
        )
        add_cone("Hub caps", CREAM, (x, 0.6, 0.02), (0.13, 0.13), 1.2, 10, van).rotation_euler.x = math.pi / 2
    _animate_property(pivot, "rotation_euler", (0, 0, pivot.rotation_euler.z + math.tau))
    return van


def _add_camera(name: str, location: Vector3, degrees: Vector3, focal_mm: float) -> bpy.types.Object:
    camera = add_object(name, bpy.data.cameras.new(name), location)
    camera.rotation_euler = [math.radians(angle) for angle in degrees]
    camera.data.lens = focal_mm
    return camera


def _animate_property(obj: bpy.types.Object, name: str, last_value: Vector3) -> None:
    """Key a steady move from the present value to `last_value`."""
    first_value = tuple(getattr(obj, name))
    for frame in (FIRST_FRAME, FIRST_FRAME + 4, LAST_FRAME - 4, LAST_FRAME):
        progress = (frame - FIRST_FRAME) / (LAST_FRAME - FIRST_FRAME)
        setattr(obj, name, [a + (b - a) * progress for a, b in zip(first_value, last_value, strict=True)])
        obj.keyframe_insert(name, frame=frame)


def _convert_polar(radius: float, angle: float, z: float) -> Vector3:
    return radius * math.cos(angle), radius * math.sin(angle), z
