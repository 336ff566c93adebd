"""Dollyhand: a phone as a virtual camera."""

bl_info = {
    "name": "Dollyhand",
    "description": "Use a phone as a virtual camera",
    "author": "Dollyhand",
    "version": (1, 0, 0),
    "blender": (3, 4, 0),
    "location": "3D Viewport > Sidebar > Dollyhand",
    "category": "Camera",
}


# The imports are local so that `core` and `link` can be imported without Blender.
def register() -> None:
    from .blender import registration

    registration.register_addon()


def unregister() -> None:
    from .blender import registration

    registration.unregister_addon()
