"""Patches and hand edits as bytes. Each array is named `<owner>|<data path>|<index>|<field>`."""

from collections import defaultdict
from typing import Any

from ...core.takes.serialization import pack_arrays, unpack_arrays
from ..camera.properties import CameraProperty
from .take_keys import CurvePatch, HandEdits, Patches

CurveFields = dict[CameraProperty, dict[str, Any]]


def pack_patches(patches: Patches) -> bytes:
    return _pack_curves({camera_property: vars(patch) for camera_property, patch in patches.items()})


def unpack_patches(data: bytes) -> Patches:
    return {camera_property: CurvePatch(**fields) for camera_property, fields in _unpack_curves(data).items()}


def pack_hand_edits(edits: HandEdits) -> bytes:
    return _pack_curves({camera_property: {"keys": keys} for camera_property, keys in edits.items()})


def unpack_hand_edits(data: bytes) -> HandEdits:
    return {camera_property: fields["keys"] for camera_property, fields in _unpack_curves(data).items()}


def _pack_curves(curves: CurveFields) -> bytes:
    return pack_arrays(
        {
            f"{'data' if is_on_data else 'object'}|{data_path}|{index}|{field}": value
            for (data_path, index, is_on_data), fields in curves.items()
            for field, value in fields.items()
        }
    )


def _unpack_curves(data: bytes) -> CurveFields:
    curves: CurveFields = defaultdict(dict)
    for name, value in unpack_arrays(data).items():
        owner, data_path, index, field = name.split("|")
        curves[CameraProperty(data_path, int(index), owner == "data")][field] = value
    return curves
