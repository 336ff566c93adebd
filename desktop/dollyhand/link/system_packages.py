"""Modules that official Blender builds ship, and that Linux distributions package separately."""

from importlib.util import find_spec

SYSTEM_PACKAGES = {"numpy": "python3-numpy", "OpenImageIO": "python3-openimageio"}


def describe_missing_packages() -> str:
    """Return what to install, fit to show; empty if nothing is missing."""
    missing = [package for module, package in SYSTEM_PACKAGES.items() if find_spec(module) is None]
    if not missing:
        return ""
    return (
        f"Install {' and '.join(missing)} and restart Blender, or use Blender 3.5 or later from blender.org."
    )
