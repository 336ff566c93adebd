"""The pairing code as a preview icon, which a panel can show and which is never saved."""

import bpy.utils.previews
import numpy as np

ICON_PIXELS = 512
DARK, LIGHT = (0.0, 0.0, 0.0, 1.0), (1.0, 1.0, 1.0, 1.0)

_previews: bpy.utils.previews.ImagePreviewCollection | None = None


def get_icon_id(matrix: list[list[int]]) -> int:
    global _previews
    if _previews is None:
        _previews = bpy.utils.previews.new()
    modules = np.array(matrix, dtype=bool)
    name = str(hash(modules.tobytes()))
    if name not in _previews:
        _previews.clear()
        scale = max(1, ICON_PIXELS // len(modules))
        is_dark = modules[::-1].repeat(scale, axis=0).repeat(scale, axis=1)
        preview = _previews.new(name)
        preview.image_size = is_dark.shape
        preview.image_pixels_float.foreach_set(
            np.where(is_dark[..., None], DARK, LIGHT).astype(np.float32).ravel()
        )
    return int(_previews[name].icon_id)


def free_icon() -> None:
    global _previews
    if _previews is not None:
        bpy.utils.previews.remove(_previews)
        _previews = None
