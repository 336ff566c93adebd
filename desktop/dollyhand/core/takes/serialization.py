"""Named arrays as bytes, in numpy's .npz format."""

import io
from collections.abc import Mapping
from typing import Any

import numpy as np
from numpy.typing import NDArray


def pack_arrays(arrays: Mapping[str, Any]) -> bytes:
    buffer = io.BytesIO()
    np.savez(buffer, **arrays)
    return buffer.getvalue()


def unpack_arrays(data: bytes) -> dict[str, NDArray[Any]]:
    # The bytes come from a file that someone else may have made, so they must never be unpickled.
    with np.load(io.BytesIO(data), allow_pickle=False) as archive:
        return dict(archive)
