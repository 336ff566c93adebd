"""Values at given times, from samples taken at other times. Outside the samples, the nearest one holds."""

import numpy as np

from ..geometry import align_signs, normalize_vectors
from ..types import Array


def interpolate_values(times: Array, sample_times: Array, values: Array) -> Array:
    return np.column_stack([np.interp(times, sample_times, column) for column in values.T])


def interpolate_rotations(times: Array, sample_times: Array, rotations: Array) -> Array:
    """Slerp along the shorter arc. The signs of the result are continuous."""
    rotations = align_signs(rotations, rotations[0])
    fractional_indices = np.interp(times, sample_times, np.arange(len(sample_times)))
    indices = fractional_indices.astype(int)
    fractions = (fractional_indices - indices)[:, None]
    before, after = rotations[indices], rotations[np.minimum(indices + 1, len(rotations) - 1)]
    half_turns = np.arccos(np.clip(np.sum(before * after, axis=1, keepdims=True), -1, 1)) / np.pi
    # Written with sinc, the weights need no special case for equal neighbours.
    before_weights = (1 - fractions) * np.sinc((1 - fractions) * half_turns)
    after_weights = fractions * np.sinc(fractions * half_turns)
    return normalize_vectors(before_weights * before + after_weights * after)
