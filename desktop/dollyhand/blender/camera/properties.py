"""The Blender properties behind each channel."""

from typing import NamedTuple

import bpy

from ...core.types import Channel

PropertyValues = dict[Channel, tuple[float, ...]]
"""Each channel as Blender stores it, so rotation is in the object's own mode."""


class CameraProperty(NamedTuple):
    """One animatable number of a camera object or of its data."""

    data_path: str
    array_index: int = 0
    is_on_data: bool = False

    def get_owner(self, camera: bpy.types.Object) -> bpy.types.ID:
        return camera.data if self.is_on_data else camera

    def read_value(self, camera: bpy.types.Object) -> float:
        if self.is_on_data:
            return float(camera.data.path_resolve(self.data_path))
        return float(getattr(camera, self.data_path)[self.array_index])

    def write_value(self, camera: bpy.types.Object, value: float) -> None:
        if self.is_on_data:
            struct_path, _, name = self.data_path.rpartition(".")
            setattr(camera.data.path_resolve(struct_path) if struct_path else camera.data, name, value)
        else:
            getattr(camera, self.data_path)[self.array_index] = value


def _list_components(data_path: str, count: int) -> tuple[CameraProperty, ...]:
    return tuple(CameraProperty(data_path, index) for index in range(count))


EULER_PROPERTIES = _list_components("rotation_euler", 3)
ROTATION_PROPERTIES = {
    "QUATERNION": _list_components("rotation_quaternion", 4),
    "AXIS_ANGLE": _list_components("rotation_axis_angle", 4),
}
FIXED_PROPERTIES = {
    "position": _list_components("location", 3),
    "focal": (CameraProperty("lens", is_on_data=True),),
    "focus": (
        CameraProperty("dof.focus_distance", is_on_data=True),
        CameraProperty("dof.aperture_fstop", is_on_data=True),
    ),
}


def list_properties(camera: bpy.types.Object, channel: Channel) -> tuple[CameraProperty, ...]:
    if channel == "rotation":
        return ROTATION_PROPERTIES.get(camera.rotation_mode, EULER_PROPERTIES)
    return FIXED_PROPERTIES[channel]
