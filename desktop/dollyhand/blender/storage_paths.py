"""Where the add-on keeps its files: in Blender's user config, since its own directory may be read-only."""

from pathlib import Path

import bpy


def get_config_directory() -> Path:
    return Path(bpy.utils.user_resource("CONFIG"))


def get_pairings_path() -> Path:
    return get_config_directory() / "dollyhand" / "pairings.json"


def get_recovery_directory() -> Path:
    return get_config_directory() / "dollyhand" / "recovery"
