"""Draws a camera's frame off screen, from matrices, so that the camera object need not move for each pose."""

import bpy
import gpu
import numpy as np
from mathutils import Matrix, Vector
from numpy.typing import NDArray

from ...core.package import View
from ...core.types import CommandError
from ..camera.cameras import BlenderCameras
from ..context import get_scene, get_view_layer
from .anti_aliasing import AntiAliasing
from .borrowed_view import BorrowedView
from .framing import build_projection_matrix, build_view_matrix, get_render_aspect


class BlenderPicture:
    def __init__(self, cameras: BlenderCameras) -> None:
        self._cameras = cameras
        self._view = BorrowedView()
        self._anti_aliasing = AntiAliasing()
        self._offscreen: gpu.types.GPUOffScreen | None = None

    def get_aspect(self) -> float:
        return get_render_aspect(get_scene())

    def resolve_shading(self, shading: str) -> tuple[str, str | None]:
        engine = get_scene().render.engine
        if shading == "material" and engine == "BLENDER_WORKBENCH":
            return "solid", "Workbench has no Material shading, so this is Solid."
        if shading == "rendered" and not engine.startswith("BLENDER_"):
            return "material", f"{engine.title()} can't be streamed, so this is Material."
        return shading, None

    def draw_view(self, view: View, size: tuple[int, int], shading: str, is_fast: bool) -> NDArray[np.uint8]:
        if is_fast:
            self._anti_aliasing.turn_off()
        else:
            self._anti_aliasing.restore()
        camera = self._cameras.open_camera(view.camera_id).get_object()
        is_moved_by_scene = camera.parent or camera.animation_data or camera.constraints
        if is_moved_by_scene and not camera.evaluated_get(get_view_layer().depsgraph).is_evaluated:
            raise CommandError(
                "hidden-camera", "This camera is disabled in Blender. Pick it again in Cameras."
            )
        # With a second window, a reused buffer draws black, and freeing one whose window has closed hangs.
        is_reusable = len(bpy.data.window_managers[0].windows) == 1
        offscreen = self._ensure_offscreen(size, is_reusable)
        # Only a camera view has depth of field. Outside one, some versions of EEVEE ignore the projection.
        needs_camera_view = camera.data.dof.use_dof or shading in ("material", "rendered")
        try:
            with self._view.borrow_view(shading, camera if needs_camera_view else None) as (space, region, _):
                matrices = self._build_matrices(view)
                offscreen.draw_view3d(
                    get_scene(), get_view_layer(), space, region, *matrices, do_color_management=True
                )
            buffer = offscreen.texture_color.read()
        finally:
            if not is_reusable:
                self._free_offscreen()
        width, height = size
        # Read as a 3-D array, the buffer has wrong strides before 5.0.
        buffer.dimensions = width * height * 4
        return np.frombuffer(buffer, np.uint8).reshape(height, width, 4)[::-1]

    def pick_depth(self, view: View, x: float, y: float) -> tuple[float, str] | None:
        view_matrix, projection = self._build_matrices(view)
        # Unprojecting the far plane itself would lose all precision in single floats.
        near, further = (projection.inverted() @ Vector((2 * x - 1, 1 - 2 * y, z, 1)) for z in (-1, 0))
        camera_to_world = view_matrix.inverted()
        origin = camera_to_world @ (near.xyz / near.w)
        direction = camera_to_world.to_3x3() @ (further.xyz / further.w - near.xyz / near.w)
        is_hit, location, _, _, hit_object, _ = get_scene().ray_cast(
            get_view_layer().depsgraph, origin, direction.normalized()
        )
        return (max(0.0, -(view_matrix @ location).z), hit_object.name) if is_hit else None

    def release_unused_resources(self, is_streaming: bool) -> None:
        self._view.restore_view_if_shown()
        if not is_streaming:
            self._anti_aliasing.restore()
            self._free_offscreen()

    def release(self) -> None:
        self._view.restore_view()
        self.release_unused_resources(is_streaming=False)

    def _build_matrices(self, view: View) -> tuple[Matrix, Matrix]:
        camera = self._cameras.open_camera(view.camera_id)
        projection = build_projection_matrix(camera.get_object(), view.values["focal"].item())
        return build_view_matrix(camera.get_parent_space(), view.values), projection

    def _ensure_offscreen(self, size: tuple[int, int], is_reusable: bool) -> gpu.types.GPUOffScreen:
        if (
            self._offscreen is None
            or not is_reusable
            or (self._offscreen.width, self._offscreen.height) != size
        ):
            self._free_offscreen()
            try:
                self._offscreen = gpu.types.GPUOffScreen(*size)
            except RuntimeError as error:
                raise CommandError("no-picture", f"Blender cannot draw off screen: {error}") from error
        return self._offscreen

    def _free_offscreen(self) -> None:
        if self._offscreen is not None:
            self._offscreen.free()
            self._offscreen = None
