import numpy as np
from scipy.spatial.transform import Rotation

from dollyhand.core.takes.solver import solve_take
from dollyhand.core.takes.take import TakeInfo, TakeSamples
from support.traces import measure_rms, measure_shake

FPS = 24


def stabilize_trace(trace, strength):
    """The phone's exponential filter."""
    alpha = 1 - 0.95 * strength / 100
    positions, rotations = [trace.positions[0]], [trace.rotations[0]]
    for position, rotation in zip(trace.positions[1:], trace.rotations[1:], strict=True):
        positions.append(positions[-1] + alpha * (position - positions[-1]))
        rotations.append(rotations[-1] * (rotations[-1].inv() * rotation) ** alpha)
    return np.column_stack([trace.times, positions, Rotation.concatenate(rotations).as_quat()])


def solve_keys(poses, smoothing=0):
    channels = ["position", "rotation"]
    info = TakeInfo(
        "", "", 0, int(poses[-1, 0] * FPS), FPS, "replaceRange", channels, "stop", smoothing=smoothing
    )
    samples = TakeSamples(
        poses, poses, np.ones((1, 2)), np.ones((1, 3)), np.ones(7), np.empty(0), np.empty(0)
    )
    return solve_take(info, samples)


def compare_with_stabilizer(trace, strength):
    """Return how many times less shake and path error the smoothed keys have than the stabilized ones."""
    poses = np.column_stack([trace.times, trace.positions, trace.rotations.as_quat()])
    raw, smoothed, stabilized = (
        solve_keys(poses),
        solve_keys(poses, strength),
        solve_keys(stabilize_trace(trace, strength)),
    )
    ratios = {}
    for channel, expected in raw.items():
        ratios[f"{channel} shake"] = measure_shake(stabilized[channel], FPS) / measure_shake(
            smoothed[channel], FPS
        )
        errors = [measure_rms(keys[channel] - expected, FPS) for keys in (stabilized, smoothed)]
        ratios[f"{channel} error"] = errors[0] / errors[1]
    return ratios
