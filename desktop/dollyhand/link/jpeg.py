"""JPEG encoding of the frames in the shared buffer."""

from pathlib import Path

import OpenImageIO

from .frame_buffer import FrameBuffer


class JpegEncoder:
    def __init__(self, work_directory: Path) -> None:
        self._frame_buffer = FrameBuffer(work_directory)
        # OpenImageIO's Python module writes only to files.
        self._path = work_directory / "frame.jpg"
        self._output = OpenImageIO.ImageOutput.create("jpeg")

    def encode_frame(self, sequence: int, width: int, height: int, quality: int) -> bytes:
        spec = OpenImageIO.ImageSpec(width, height, 4, "uint8")
        spec.attribute("Compression", f"jpeg:{quality}")
        output = self._output
        if not (
            output.open(str(self._path), spec)
            and output.write_image(self._frame_buffer.get_slot(sequence, width, height))
            and output.close()
        ):
            raise OSError(f"JPEG encoding failed: {output.geterror()}")
        jpeg = self._path.read_bytes()
        # Some file systems flush a file to disk when it is overwritten; a new one stays in memory.
        self._path.unlink()
        return jpeg

    def close(self) -> None:
        self._frame_buffer.close()
