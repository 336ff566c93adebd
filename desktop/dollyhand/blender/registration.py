"""Registers the add-on, and removes every trace of it again."""

from contextlib import ExitStack
from importlib.util import find_spec

import bpy

from .compat import drop_main_module_alias
from .ui.missing_packages_panel import MissingPackagesPanel

_cleanup = ExitStack()


def register_addon() -> None:
    if find_spec("numpy") is None:
        _register_classes(MissingPackagesPanel)
        return

    # These import numpy.
    from . import handlers
    from .picture.anti_aliasing import QuitGuardOperator
    from .runtime import get_runtime
    from .ui import (
        link_operators,
        link_panel,
        preferences,
        qr_icon,
        script_operators,
        take_operators,
        take_panel,
    )
    from .ui.window_state import WindowState

    drop_main_module_alias()
    _register_classes(WindowState, QuitGuardOperator)
    for module in (preferences, link_operators, script_operators, take_operators, link_panel, take_panel):
        _register_classes(*module.CLASSES)
    bpy.types.WindowManager.dollyhand = bpy.props.PointerProperty(type=WindowState)
    _cleanup.callback(delattr, bpy.types.WindowManager, "dollyhand")
    _cleanup.callback(qr_icon.free_icon)
    _cleanup.callback(get_runtime.cache_clear)
    _cleanup.callback(get_runtime().close)
    handlers.add_handlers()
    _cleanup.callback(handlers.remove_handlers)


def unregister_addon() -> None:
    _cleanup.close()


def _register_classes(*classes: type) -> None:
    for registered_class in classes:
        bpy.utils.register_class(registered_class)
        _cleanup.callback(bpy.utils.unregister_class, registered_class)
