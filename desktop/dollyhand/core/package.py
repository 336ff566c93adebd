"""The interface that a 3D package fills in. Space is right-handed, Z up; a Y-up package converts."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import Protocol

import numpy as np
from numpy.typing import NDArray

from .geometry import ParentSpace
from .takes.take import TakeInfo, TakeSamples
from .types import CameraValues, Channel, Message


@dataclass(frozen=True)
class CameraChanges:
    """What happened to a camera since the last poll, other than through `write_values`."""

    edited_channels: set[Channel]
    is_new_frame: bool


class Camera(Protocol):
    """One camera. Its base is what it would be without the phone: its keys, or its resting values."""

    @property
    def id(self) -> str: ...

    @property
    def name(self) -> str: ...

    def exists(self) -> bool: ...

    def is_in_scene(self) -> bool: ...

    def poll_changes(self) -> CameraChanges: ...

    def get_base(self) -> CameraValues: ...

    def get_keyed_channels(self) -> set[Channel]: ...

    def get_focus_object_name(self) -> str | None: ...

    def get_restrictions(self) -> dict[Channel, str]:
        """For each channel whose keys would be overridden or lost, the reason.

        With a restricted transform, the camera is never moved: it acts as the parent of the phone's camera.
        """

    def get_parent_space(self) -> ParentSpace: ...

    def write_values(self, values: CameraValues) -> None:
        """Show `values` on the desktop, and the base in the channels left out."""

    def reload_base(self) -> None:
        """Evaluate the camera again, after its keys changed."""

    def sample_base(self, frames: range) -> CameraValues:
        """Return the base position and rotation on each frame."""

    def sample_parent_spaces(self, frames: range) -> list[ParentSpace]:
        """Return the parent space on each frame; empty without a parent. May evaluate the whole scene."""

    def create_layer_copy(self, channels: Collection[Channel]) -> str:
        """Add a camera that moves as this one does and accepts keys in `channels`. Return its id."""


class Cameras(Protocol):
    def describe_cameras(self) -> list[Message]:
        """Return the entries of the `cameras` message."""

    def get_default_id(self) -> str | None: ...

    def find_id(self, name: str) -> str | None: ...

    def open_camera(self, camera_id: str) -> Camera: ...

    def set_scene_camera(self, camera_id: str) -> None: ...

    def create_camera(self, template_id: str | None, world_values: CameraValues | None) -> str:
        """Add an unanimated camera with the template's sensor, and return its id."""

    def create_replacement(self, name: str, space: ParentSpace, values: CameraValues) -> str:
        """Add a camera in `space` for a take whose own camera is gone, and return its id."""


class Timeline(Protocol):
    def describe_scene(self) -> Message:
        """Return the fields of the `scene` message."""

    def get_frame(self) -> int: ...

    def get_fps(self) -> float: ...

    def get_scene_range(self) -> tuple[int, int]: ...

    def get_range(self) -> tuple[int, int]:
        """Return the in and out frames, or else the scene's first and last."""

    def set_range(self, frame_range: tuple[int, int] | None) -> None: ...

    def set_frame(self, frame: int) -> None: ...

    def start_playback(self, speed: float) -> None: ...

    def show_playback_frame(self, frame: int, redraw_desktop: bool) -> None: ...

    def stop_playback(self) -> None:
        """Stop playback, whoever started it."""

    def is_playback_toggled(self) -> bool:
        """Whether the artist has started or stopped playback on the desktop."""


class TakeStorage(Protocol):
    """The takes in the open file, and their keys."""

    def list_takes(self) -> dict[str, TakeInfo]: ...

    def add_take(
        self, info: TakeInfo, samples: TakeSamples, camera_id: str, source_camera_id: str
    ) -> None: ...

    def update_take(self, info: TakeInfo) -> None: ...

    def delete_take(self, take_id: str) -> None: ...

    def read_samples(self, take_id: str) -> TakeSamples: ...

    def get_camera_id(self, take_id: str) -> str | None: ...

    def get_source_camera_id(self, take_id: str) -> str | None: ...

    def write_keys(self, take_id: str, values: CameraValues) -> None:
        """Key the take over its range, with its hand edits, and remember what that displaced."""

    def remove_keys(self, take_id: str, is_temporary: bool) -> None:
        """Undo the camera's latest `write_keys`, which is this take's. Hand edits are kept with the take.

        A range that the artist has emptied counts as an edit only if the removal `is_temporary`.
        """

    def has_hand_edits(self, take_id: str) -> bool: ...

    def move_hand_edits(self, take_id: str, new_info: TakeInfo) -> None:
        """Add a copy of the take that alone has its hand edits."""


@dataclass(frozen=True)
class View:
    camera_id: str
    values: CameraValues
    frame: int
    revision: int
    """Rises whenever the artist changes the scene."""


class Picture(Protocol):
    def get_aspect(self) -> float: ...

    def resolve_shading(self, shading: str) -> tuple[str, str | None]:
        """Return the shading that can be drawn, and the reason if it is not `shading`."""

    def draw_view(self, view: View, size: tuple[int, int], shading: str, is_fast: bool) -> NDArray[np.uint8]:
        """Return RGBA rows from the top. `is_fast` gives up anti-aliasing. Raises CommandError."""

    def pick_depth(self, view: View, x: float, y: float) -> tuple[float, str] | None:
        """Return the depth and the name of what is seen at a point of the picture."""

    def release(self) -> None:
        """Free what drawing holds, and put back what it changed."""


class Scripts(Protocol):
    def describe_scripts(self) -> list[Message]: ...

    def run_script(self, script_id: str, camera_id: str | None) -> str | None:
        """Run a script, and return its error's text if it failed."""


class Document(Protocol):
    def get_path(self) -> str:
        """Return the open file's path; empty until it is first saved."""

    def evaluate_scene(self) -> int:
        """Bring the scene up to date, and return `View.revision`."""

    def push_undo_step(self, name: str) -> None: ...

    def is_undo_history_idle(self) -> bool:
        """Whether a step that the artist did not ask for would leave their own undoing undisturbed."""


@dataclass(frozen=True)
class Package:
    document: Document
    cameras: Cameras
    timeline: Timeline
    takes: TakeStorage
    picture: Picture
    scripts: Scripts


class Link(Protocol):
    def poll_events(self, timeout: float) -> list[Message]: ...

    def send_message(self, message: Message) -> None: ...

    def send_frame(self, header: Message, pixels: NDArray[np.uint8], jpeg_quality: int) -> None: ...
