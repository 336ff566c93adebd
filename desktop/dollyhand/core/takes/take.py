"""What is kept of a take. These fields are a stored format: see docs/stored-data.md before changing them."""

from dataclasses import dataclass

from ..types import Array, Channel, KeyPolicy, Message


@dataclass(frozen=True)
class TakeInfo:
    id: str
    camera_name: str
    start_frame: int
    end_frame: int
    frame_rate: float
    """Scene frames for each second on the phone's clock: the scene's rate times the speed."""
    key_policy: KeyPolicy
    channels: list[Channel]
    ended: str
    name: str = ""
    slate: str = ""
    """The shot's name, within which takes are numbered."""
    number: int = 0
    starred: bool = False
    smoothing: float = 0
    layer: int | None = None
    """Order among the takes in use, where a higher layer covers a lower one. None while reverted."""

    @property
    def frames(self) -> range:
        return range(self.start_frame, self.end_frame + 1)

    @property
    def is_in_use(self) -> bool:
        return self.layer is not None

    def describe_take(self) -> Message:
        return {
            "takeId": self.id,
            "cameraName": self.camera_name,
            "startFrame": self.start_frame,
            "endFrame": self.end_frame,
            "keyPolicy": self.key_policy,
            "ended": self.ended,
            "name": self.name or self.camera_name,
            "channels": self.channels,
            "inUse": self.is_in_use,
            "starred": self.starred,
            "smoothing": self.smoothing,
        }

    def build_message(self, notice: str | None = None) -> Message:
        message = {"type": "take", **self.describe_take()}
        return {**message, "notice": notice} if notice else message


@dataclass(frozen=True)
class TakeSamples:
    """Each sample's first column is its time in seconds from the take's start."""

    poses: Array
    """Time, position and rotation, in the parent's space at the origin."""
    raw_poses: Array
    """The same before the stabilizer."""
    focal: Array
    focus: Array
    origin_base: Array
    """The camera's own position and rotation at the origin."""
    base: Array
    """For offsetExisting, the camera's own position and rotation on each frame; otherwise empty."""
    scale_corrections: Array
    """One 3x3 matrix a frame if the parent's scale changes; otherwise empty."""
