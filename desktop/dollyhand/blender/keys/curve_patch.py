"""Replaces a range of one curve's keys in a way that can be undone exactly."""

import numpy as np

from .keyframes import FREE_HANDLE, HANDLE_TYPE_FIELDS, Keys, split_keys

EDITABLE_FIELDS = ["co", "interpolation", "type", *HANDLE_TYPE_FIELDS]
"""Automatic handles are left out: they follow the neighbours, and dragging one changes its type."""


def replace_range(keys: Keys, new_keys: Keys, frames: range) -> tuple[Keys, Keys]:
    """Return the patched keys, and the displaced ones: those inside `frames` and their two neighbours."""
    before, inside, after = split_keys(keys, frames)
    displaced = np.concatenate([before[-1:], inside, after[:1]])
    # Automatic handles would bend towards the new keys, and change the curve outside the range.
    _freeze_handles(before[-1:])
    _freeze_handles(after[:1])
    return np.concatenate([before, new_keys, after]), displaced


def restore_range(keys: Keys, displaced: Keys, frames: range) -> tuple[Keys, Keys]:
    """Undo `replace_range`. Return the restored keys, and those that were inside `frames`."""
    before, removed, after = split_keys(keys, frames)
    neighbour_before, inside, neighbour_after = split_keys(displaced, frames)
    restored = np.concatenate([before, inside, after])
    for original in (neighbour_before, neighbour_after):
        if len(original):
            frozen = original.copy()
            _freeze_handles(frozen)
            # A neighbour that the artist has changed since then stays as they left it.
            fields = [*EDITABLE_FIELDS, "handle_left", "handle_right"]
            restored[restored[fields] == frozen[fields]] = original
    return restored, removed


def has_hand_edits(keys: Keys, written: Keys) -> bool:
    return not np.array_equal(keys[EDITABLE_FIELDS], written[EDITABLE_FIELDS])


def _freeze_handles(keys: Keys) -> None:
    for name in HANDLE_TYPE_FIELDS:
        keys[name] = FREE_HANDLE
