"""Handheld traces, and the measures of a keyed move."""

import os
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from scipy import signal
from scipy.spatial.transform import Rotation

TRACKER_TO_SCENE = Rotation.from_euler("x", 90, degrees=True)


@dataclass
class Trace:
    name: str
    times: np.ndarray
    positions: np.ndarray
    rotations: Rotation


def generate_trace(seconds=20, seed=1):
    """A slow walk with a hand's tremor, at 60 Hz."""
    times = np.arange(seconds * 60) / 60
    noise = np.random.default_rng(seed).normal(size=(len(times), 6))
    tremor = signal.sosfiltfilt(signal.butter(2, (2, 8), "band", fs=60, output="sos"), noise, axis=0)
    path = np.sin(times[:, None] * np.array([0.5, 0.3, 0.7, 0.4, 0.2, 0.6]))
    positions = path[:, :3] * (1.5, 2, 0.2) + tremor[:, :3] * 0.004
    angles = path[:, 3:] * (10, 2, 40) + tremor[:, 3:] * 0.4 + (90, 0, 0)
    return Trace("generated", times, positions, Rotation.from_euler("xyz", angles, degrees=True))


def load_traces():
    """The generated trace, and those in the DOLLYHAND_TRACES directory, in scene axes."""
    directory = os.environ.get("DOLLYHAND_TRACES")
    traces = [generate_trace()]
    for path in sorted(Path(directory).glob("*.csv")) if directory else []:
        rows = np.loadtxt(path, delimiter=",", skiprows=1)
        rotations = TRACKER_TO_SCENE * Rotation.from_quat(rows[:, 4:])
        traces.append(Trace(path.stem, rows[:, 0], TRACKER_TO_SCENE.apply(rows[:, 1:4]), rotations))
    return traces


def measure_rms(vectors, rate):
    """The RMS length of the rows, without the first and the last second."""
    return np.sqrt(np.mean(np.sum(vectors[rate:-rate] ** 2, axis=1)))


def measure_judder(keyed, expected, fps):
    steps = np.diff(expected, axis=0)
    return measure_rms(np.diff(keyed, axis=0) - steps, fps) / measure_rms(steps, fps)


def measure_shake(values, rate):
    return measure_rms(
        signal.sosfiltfilt(signal.butter(4, 2, "high", fs=rate, output="sos"), values, axis=0), rate
    )
