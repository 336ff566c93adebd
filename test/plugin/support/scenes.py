from support.blender_process import CAMERA

ORIGINAL_KEYS = [(-20, -3), (-10, -2), (1, 0), (25, 2), (50, 5), (70, 6), (90, 10)]


def key_camera_with_curves(blender):
    blender.set_frames(1, 250, 10)
    blender.insert_keys(CAMERA, "location", 0, ORIGINAL_KEYS)


def key_camera_with_ramp(blender):
    """x = 0.1 * frame."""
    blender.set_frames(1, 250, 10)
    blender.insert_linear_keys(CAMERA, "location", 0, [(0, 0), (200, 20)])


def mount_camera_on_car(blender, scale=1):
    """The car drives from x=0 to 10 over frames 1001 to 1049, with the camera 1 above it."""
    blender.add_empty("Car")
    blender.set_properties('objects["Car"]', scale=[scale] * 3)
    blender.insert_linear_keys('objects["Car"]', "location", 0, [(1001, 0), (1049, 10)])
    blender.set_object_property(CAMERA, "parent", "Car")
    blender.set_properties(CAMERA, location=(0, 0, 1 / scale))


def record_constant_x(phone, x, first_frame, last_frame, **options):
    phone.scrub_to(first_frame)
    phone.start_take(**options)
    phone.send_pose((x, 0, 0))
    phone.time += (last_frame - first_frame) / 24
    phone.send_pose((x, 0, 0))
    return phone.stop_take()


def read_x(blender, frame=None, name="Camera"):
    return blender.read_world_pose(name, frame)["position"][0]
