"""A second-order Whittaker smoother: no lag, and both ends pinned."""

import numpy as np

from ..types import Array

STRENGTHS = (0, 50, 75, 90, 100)
CUTOFFS_HZ = (12.0, 4.5, 2.0, 1.25, 0.8)


def smooth_values(values: Array, sample_rate: float, strength: float) -> Array:
    """Smooth each column of `values`, whose rows are `sample_rate` to the second."""
    row_count = len(values)
    if row_count < 3:
        return values
    cutoff_hz = np.exp(np.interp(strength, STRENGTHS, np.log(CUTOFFS_HZ)))
    # Less the line between the ends, an odd reflection is smooth there, so the ends keep value and speed.
    line = np.linspace(values[0], values[-1], row_count)
    residual = values - line
    spectrum = np.fft.rfft(np.concatenate([residual, -residual[-2:0:-1]]), axis=0)
    frequencies = np.fft.rfftfreq(2 * row_count - 2)
    gain = 1 / (1 + (np.sin(np.pi * frequencies) / np.sin(np.pi * cutoff_hz / sample_rate)) ** 4)
    return np.asarray(line + np.fft.irfft(spectrum * gain[:, None], axis=0)[:row_count])
