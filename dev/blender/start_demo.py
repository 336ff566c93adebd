"""Run by `npm run dev`: installs the add-on, builds the demo scene, listens, and prints each pairing link."""

import sys
from pathlib import Path

import bpy

DIRECTORY = Path(__file__).parent
sys.path.insert(0, str(DIRECTORY))

from addon_setup import ADDON_MODULE, install_addon  # noqa: E402
from demo_scene import build_demo_scene  # noqa: E402

SCRIPT_COLORS = {"level_camera.py": (0.35, 0.78, 0.98), "snapshot.py": (0.2, 0.78, 0.35)}
printed_links: set[str] = {""}


def print_new_pairing_link() -> float:
    link = bpy.data.window_managers[0].dollyhand.pairing_url
    if link not in printed_links:
        printed_links.add(link)
        print(link, flush=True)
    return 0.2


def start_demo(zip_path: str, address: str, port: str) -> None:
    preferences = bpy.context.preferences
    preferences.view.show_splash = False
    preferences.use_preferences_save = False
    install_addon(zip_path)
    for name, color in SCRIPT_COLORS.items():
        bpy.ops.dollyhand.add_script(filepath=str(DIRECTORY / "scripts" / name))
        entry = preferences.addons[ADDON_MODULE].preferences.scripts[-1]
        entry.use_color, entry.color = True, color

    build_demo_scene()
    for area in bpy.context.screen.areas:
        if area.type == "VIEW_3D":
            area.spaces.active.show_region_ui = True
            area.spaces.active.region_3d.view_distance = 40
    bpy.ops.dollyhand.start(address=address, port=int(port))
    bpy.app.timers.register(print_new_pairing_link, persistent=True)


start_demo(*sys.argv[sys.argv.index("--") + 1 :])
