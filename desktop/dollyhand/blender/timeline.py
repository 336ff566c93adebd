"""Frames, ranges and playback."""

import bpy

from ..core.types import Message
from .camera.ids import CameraIds
from .compat import list_sequencer_strips
from .context import get_scene, get_view_layer, get_window
from .picture.framing import get_render_aspect


class BlenderTimeline:
    """Steps frames itself. Blender's own player runs only for sound, which nothing else can play."""

    def __init__(self, camera_ids: CameraIds) -> None:
        self.is_playing_sound = False
        self._camera_ids = camera_ids
        self._is_desktop_stale = False

    def describe_scene(self) -> Message:
        scene = get_scene()
        description = {
            "name": scene.name,
            "frameStart": scene.frame_start,
            "frameEnd": scene.frame_end,
            "fps": self.get_fps(),
            "unitScale": scene.unit_settings.scale_length,
            "aspect": get_render_aspect(scene),
            "shots": self._describe_shots(scene),
        }
        if scene.use_preview_range:
            description["range"] = {"inFrame": scene.frame_preview_start, "outFrame": scene.frame_preview_end}
        return description

    def get_frame(self) -> int:
        return int(get_scene().frame_current)

    def get_fps(self) -> float:
        render = get_scene().render
        return float(render.fps / render.fps_base)

    def get_scene_range(self) -> tuple[int, int]:
        scene = get_scene()
        return scene.frame_start, scene.frame_end

    def get_range(self) -> tuple[int, int]:
        scene = get_scene()
        if scene.use_preview_range:
            return scene.frame_preview_start, scene.frame_preview_end
        return self.get_scene_range()

    def set_range(self, frame_range: tuple[int, int] | None) -> None:
        scene = get_scene()
        scene.use_preview_range = frame_range is not None
        if frame_range:
            scene.frame_preview_start, scene.frame_preview_end = frame_range

    def set_frame(self, frame: int) -> None:
        if frame != self.get_frame() or self._is_desktop_stale:
            self._is_desktop_stale = False
            get_scene().frame_set(frame)

    def start_playback(self, speed: float) -> None:
        if speed == 1 and _has_sound(get_scene()):
            with bpy.context.temp_override(window=get_window()):
                # `sync` drops frames to keep time, whatever the scene's own sync mode.
                bpy.ops.screen.animation_play(sync=True)
            self.is_playing_sound = True

    def show_playback_frame(self, frame: int, redraw_desktop: bool) -> None:
        if self.is_playback_toggled():
            self.stop_playback()
        if self.is_playing_sound:
            return
        # Only `frame_set` reaches negative frames whatever the preferences say.
        if redraw_desktop or frame < 0 or _has_foreign_frame_handlers():
            self.set_frame(frame)
        elif frame != self.get_frame():
            _set_frame_without_redraw(frame)
            self._is_desktop_stale = True

    def stop_playback(self) -> None:
        self.is_playing_sound = False
        if _is_player_running():
            with bpy.context.temp_override(window=get_window()):
                bpy.ops.screen.animation_cancel(restore_frame=False)
        self.set_frame(self.get_frame())

    def is_playback_toggled(self) -> bool:
        return _is_player_running() != self.is_playing_sound

    def _describe_shots(self, scene: bpy.types.Scene) -> list[Message]:
        markers = {
            m.frame: m
            for m in scene.timeline_markers
            if m.camera and m.camera.type == "CAMERA" and m.camera.name in scene.objects
        }
        in_frames = sorted(markers)
        out_frames = [frame - 1 for frame in in_frames[1:]] + [max([scene.frame_end, *in_frames])]
        return [
            {
                "name": markers[in_frame].name,
                "cameraId": self._camera_ids.get_id(markers[in_frame].camera),
                "inFrame": in_frame,
                "outFrame": out_frame,
            }
            for in_frame, out_frame in zip(in_frames, out_frames, strict=False)
        ]


def _set_frame_without_redraw(frame: int) -> None:
    # Assigning `frame_current` or calling `frame_set` redraws every window. `foreach_set` sends no notifier,
    # and the dependency graph still sees that the time has changed. Frame handlers do not run.
    scene = get_scene()
    scenes = bpy.data.scenes
    scenes.foreach_set(
        "frame_current", [frame if other == scene else other.frame_current for other in scenes]
    )
    get_view_layer().update()


def _has_foreign_frame_handlers() -> bool:
    handlers = [*bpy.app.handlers.frame_change_pre, *bpy.app.handlers.frame_change_post]
    return any(
        not str(getattr(handler, "__module__", "")).startswith(str(__package__)) for handler in handlers
    )


def _is_player_running() -> bool:
    screen = get_window().screen
    return bool(screen.is_animation_playing and not screen.is_scrubbing)


def _has_sound(scene: bpy.types.Scene) -> bool:
    has_strip = any(strip.type == "SOUND" and not strip.mute for strip in list_sequencer_strips(scene))
    return has_strip or any(speaker.sound and not speaker.muted for speaker in bpy.data.speakers)
