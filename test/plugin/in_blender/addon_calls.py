"""The add-on as an artist operates it."""

import importlib
import sys
import time

import bpy

from addon_setup import ADDON_MODULE, install_addon


def get_main_window():
    return bpy.data.window_managers[0].windows[0]


def import_addon_module(name):
    return importlib.import_module(f"{ADDON_MODULE}.{name}")


def get_addon_runtime():
    return import_addon_module("blender.runtime").get_runtime()


def run_operator(operator_name, **properties):
    group, name = operator_name.split(".")
    with bpy.context.temp_override(window=get_main_window()):
        return list(getattr(getattr(bpy.ops, group), name)(**properties))


def install_zip(path):
    with bpy.context.temp_override(window=get_main_window()):
        install_addon(path)


def set_addon_enabled(is_enabled):
    run_operator(
        "preferences.addon_enable" if is_enabled else "preferences.addon_disable", module=ADDON_MODULE
    )


def get_addon_directory():
    return sys.modules[ADDON_MODULE].__path__[0]


def start_listening(port=0):
    run_operator("dollyhand.start", address="127.0.0.1", port=port)
    return get_pairing_url()


def get_pairing_url():
    return bpy.data.window_managers[0].dollyhand.pairing_url


def get_status_text():
    return import_addon_module("blender.ui.link_panel").describe_status(get_addon_runtime())[0]


def get_approval():
    return get_addon_runtime().link.status.approval


def get_diagnostic_log():
    return get_addon_runtime().log.build_report()


def list_recoverable_takes():
    return [entry.setup.take_id for entry in get_addon_runtime().session.takes.list_recoverable_takes()]


def set_scripts(scripts):
    entries = bpy.context.preferences.addons[ADDON_MODULE].preferences.scripts
    entries.clear()
    for script in scripts:
        run_operator("dollyhand.add_script", filepath=script["path"])
        for name, value in script.items():
            setattr(entries[-1], name, value)


def list_loaded_modules():
    return list(sys.modules)


def list_addon_types():
    return [name for name in dir(bpy.types) if name.startswith("DOLLYHAND")]


def disable_addon_and_list_leftovers():
    timer = get_addon_runtime()._timer
    set_addon_enabled(False)
    handler_lists = [value for value in bpy.app.handlers if isinstance(value, list)]
    leftovers = [
        repr(each) for handlers in handler_lists for each in handlers if "dollyhand" in each.__module__
    ]
    leftovers += list_addon_types()
    leftovers += ["timer"] if bpy.app.timers.is_registered(timer) else []
    return leftovers + (["property"] if hasattr(bpy.data.window_managers[0], "dollyhand") else [])


def hide_module(name):
    sys.modules[name] = None


def fail_next_focus_pick():
    picture = get_addon_runtime()._picture

    def raise_error(*_):
        del picture.pick_depth
        raise ZeroDivisionError("injected")

    picture.pick_depth = raise_error


def freeze_soon(seconds):
    bpy.app.timers.register(lambda: time.sleep(seconds))


def show_addon_preferences():
    run_operator("preferences.addon_show", module=ADDON_MODULE)


def allow_phone(code):
    run_operator("dollyhand.answer_approval", code=code, allow=True)


def list_take_smoothings():
    return [take.smoothing for take in get_addon_runtime().take_storage.list_takes().values()]
