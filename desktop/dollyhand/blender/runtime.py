"""Builds the session, and runs it from one timer that outlives any exception."""

import logging
from contextlib import suppress
from functools import cache

import bpy

from ..core.package import Package
from ..core.session import Session
from ..core.takes.recovery import RecoveryStore
from ..core.types import CommandError
from ..link.settings import HelperSettings
from ..link.supervisor import LinkSupervisor
from .camera.cameras import BlenderCameras
from .camera.ids import CameraIds
from .diagnostics import DiagnosticLog
from .document import BlenderDocument
from .event_loop import EventLoopWaker
from .keys.take_storage import BlenderTakeStorage
from .picture.picture import BlenderPicture
from .scripts import BlenderScripts
from .storage_paths import get_pairings_path, get_recovery_directory
from .timeline import BlenderTimeline

logger = logging.getLogger("dollyhand")

CONNECTED_INTERVAL_SECONDS = 0.002
WAITING_INTERVAL_SECONDS = 0.15


class Runtime:
    def __init__(self) -> None:
        self.log = DiagnosticLog()
        logger.setLevel(logging.INFO)
        logger.propagate = False
        logger.addHandler(self.log)

        camera_ids = CameraIds()
        self.document = BlenderDocument()
        self.cameras = BlenderCameras(camera_ids, self.document)
        self.timeline = BlenderTimeline(camera_ids)
        self.take_storage = BlenderTakeStorage(camera_ids)
        self.recovery = RecoveryStore(get_recovery_directory())
        self.link = LinkSupervisor(
            HelperSettings(
                f"Blender {bpy.app.version_string}", str(get_pairings_path()), str(self.recovery.directory)
            )
        )
        self._picture = BlenderPicture(self.cameras)
        scripts = BlenderScripts(camera_ids, self.document)
        package = Package(
            self.document, self.cameras, self.timeline, self.take_storage, self._picture, scripts
        )
        self.session = Session(package, self.link, self.recovery)

        self._waker = EventLoopWaker()
        # Timers are told apart by identity, and each access makes a new bound method.
        self._timer = self._run_tick
        self._shown_state: object = None
        self._last_error = ""

    def start_listening(self, address: str, port: int) -> None:
        self.stop_listening()
        self.link.start_listening(address, port)
        self.ensure_timer()

    def stop_listening(self) -> None:
        try:
            self.session.disconnect_phone()
        finally:
            self.link.stop_listening()

    def ensure_timer(self) -> None:
        if not bpy.app.timers.is_registered(self._timer):
            bpy.app.timers.register(self._timer, persistent=True)

    def handle_saved(self) -> None:
        self.session.handle_saved()
        with suppress(CommandError):  # Takes of a newer format have no journals here.
            self.recovery.saved_take_ids = set(self.take_storage.list_takes())

    def prepare_file_load(self) -> None:
        self._waker.set_enabled(False)
        self.session.prepare_file_load()
        self.cameras.forget_cameras()
        self.recovery.discard_saved_takes()

    def close(self) -> None:
        if bpy.app.timers.is_registered(self._timer):
            bpy.app.timers.unregister(self._timer)
        # On quitting, older Blenders free their data before they unregister add-ons; reading it then crashes.
        if bpy.context.window_manager is not None:
            self._waker.set_enabled(False)
            self.stop_listening()
        else:
            self.link.stop_listening()
        self.recovery.discard_saved_takes()
        logger.removeHandler(self.log)

    def _run_tick(self) -> float | None:
        if bpy.app.is_job_running("RENDER"):
            # Changing the scene would change the render. Messages wait, and the phone is told of that.
            self._waker.set_enabled(False)
            self._picture.release_unused_resources(is_streaming=False)
            return WAITING_INTERVAL_SECONDS
        try:
            self.session.run_tick()
            self._waker.set_enabled(self.session.is_animating)
            self._picture.release_unused_resources(self.session.is_animating)
            self._redraw_changed_panels()
        except Exception as error:
            if repr(error) != self._last_error:
                self._last_error = repr(error)
                logger.exception("A tick failed")
            return WAITING_INTERVAL_SECONDS

        if self.session.is_animating:
            return 0.0
        if self.session.is_connected:
            return CONNECTED_INTERVAL_SECONDS
        return WAITING_INTERVAL_SECONDS if self.link.is_running else None

    def _redraw_changed_panels(self) -> None:
        state = (self.link.status, self.session.is_recording, self.take_storage.get_revision())
        if state == self._shown_state:
            return
        self._shown_state = state
        for window in bpy.data.window_managers[0].windows:
            for area in window.screen.areas:
                if area.type in ("VIEW_3D", "PREFERENCES"):
                    area.tag_redraw()


@cache
def get_runtime() -> Runtime:
    return Runtime()
